import { aYearAfter, returnsNextDay } from '@carpool/common';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/use-now';
import { useRideField } from '../../hooks/use-ride-field';
import type { RideForm } from '../../hooks/use-ride-form';
import { HAS_SERVER } from '../../services/backend';
import { USUAL_RETURN_TIME } from '../../utils/ride-values';
import { DateTimeField } from '../form/date-time-field';
import { SwitchField } from '../form/switch-field';
import { WeekdaysField } from '../form/weekdays-field';
import { OtherTimesFields } from './other-times-fields';

interface Props {
  form: RideForm;
  /** Only a new schedule takes its return here. */
  offersReturn?: boolean;
}

/** When a schedule runs: its days, its end, its return, and the exceptions to its time. */
export function RepeatFields({ form, offersReturn }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useNow().localDate;
  const [date, time] = useWatch({
    control: form.control,
    name: ['date', 'time'],
  });
  const weekdays = useRideField(form, 'weekdays');
  const endDate = useRideField(form, 'endDate');
  const back = useRideField(form, 'returnTime');
  const firstDate = date < today ? today : date;

  return (
    <>
      <WeekdaysField label={t('schedules.weekdays')} {...weekdays} />
      <DateTimeField
        mode="date"
        label={t('schedules.endDate')}
        min={firstDate}
        max={aYearAfter(today)}
        {...endDate}
      />
      {offersReturn && HAS_SERVER && (
        <SwitchField
          label={t('schedules.addReturn')}
          hint={t('schedules.addReturnHint')}
          value={back.value !== null}
          onChange={(isOn) => {
            back.onChange(isOn ? USUAL_RETURN_TIME : null);
            // Left in, a fault in them would hold the form up unseen.
            if (!isOn) form.setValue('returnOverrides', []);
          }}
        />
      )}
      {back.value !== null && (
        <DateTimeField
          mode="time"
          label={t('schedules.returnTime')}
          hint={
            returnsNextDay(time, back.value)
              ? t('schedules.nextDay')
              : undefined
          }
          {...back}
          value={back.value}
        />
      )}
      <OtherTimesFields folded form={form} />
      <OtherTimesFields folded ofReturn form={form} />
    </>
  );
}
