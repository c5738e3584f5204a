import type { ReactElement } from 'react';
import { useFormat } from '../../hooks/use-format';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { FieldFrame, type FieldProps, useFieldStyles } from './field-frame';
import { Picker } from './picker';
import type { PickerProps } from './picker-props';

type Props = FieldProps & Omit<PickerProps, 'style' | 'children'>;

/** A Cairo date (`YYYY-MM-DD`) or time (`HH:mm`). */
export function DateTimeField({ hint, error, ...picker }: Props): ReactElement {
  const field = useFieldStyles();
  const format = useFormat();
  const isDate = picker.mode === 'date';
  return (
    <FieldFrame label={picker.label} hint={hint} error={error}>
      <Picker {...picker} style={[field.box, Boolean(error) && field.invalid]}>
        <Icon
          name={isDate ? 'calendar-outline' : 'time-outline'}
          colour="textSecondary"
        />
        <AppText grow>
          {isDate ? format.day(picker.value) : format.time(picker.value)}
        </AppText>
      </Picker>
    </FieldFrame>
  );
}
