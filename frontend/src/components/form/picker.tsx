import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useIsRtl } from '../../stores/settings.store';
import { useScheme } from '../../styles/theme';
import { dateOnDevice, timeOnDevice } from '../../utils/format';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { Tappable } from '../ui/tappable';
import type { PickerProps } from './picker-props';

const SATURDAY = 6;

/** The platform's picker: a dialog on Android, a sheet on iOS. */
export function Picker({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  style,
  children,
}: PickerProps): ReactElement {
  const { t } = useTranslation();
  const scheme = useScheme();
  const locale = useIsRtl() ? 'ar-EG' : 'en-EG';
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const options = {
    mode,
    value: mode === 'date' ? dateOnDevice(value) : timeOnDevice(value),
    minimumDate: min ? dateOnDevice(min) : undefined,
    maximumDate: max ? dateOnDevice(max) : undefined,
    onValueChange: (_: unknown, picked: Date) =>
      onChange(format(picked, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm')),
  };
  const open = (): void =>
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open({ ...options, firstDayOfWeek: SATURDAY })
      : setOpen(true);

  return (
    <>
      <Tappable accessibilityHint={label} onPress={open} style={style}>
        {children}
      </Tappable>
      <Sheet isOpen={isOpen} onClose={close} title={label}>
        <DateTimePicker
          {...options}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale={locale}
          themeVariant={scheme}
        />
        <Button label={t('common.done')} onPress={close} />
      </Sheet>
    </>
  );
}
