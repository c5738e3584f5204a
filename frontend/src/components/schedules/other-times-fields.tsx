import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/use-now';
import { useRideField } from '../../hooks/use-ride-field';
import type { RideForm } from '../../hooks/use-ride-form';
import { AppText } from '../ui/app-text';
import { TimeChangesField } from './time-changes-field';
import { WeekdayTimesField } from './weekday-times-field';

/** The exceptions to a schedule's usual time. */
export function OtherTimesFields({ form }: { form: RideForm }): ReactElement {
  const { t } = useTranslation();
  const today = useNow().localDate;
  const [date, time, weekdays, returnTime] = useWatch({
    control: form.control,
    name: ['date', 'time', 'weekdays', 'returnTime'],
  });
  const weekdayTimes = useRideField(form, 'weekdayTimes');
  const overrides = useRideField(form, 'overrides');
  return (
    <>
      <WeekdayTimesField
        {...weekdayTimes}
        weekdays={weekdays}
        usualTime={time}
      />
      <TimeChangesField
        {...overrides}
        firstDate={date < today ? today : date}
        usualTime={time}
      />
      {returnTime !== null && (
        <AppText variant="meta">{t('schedules.returnHasOwnTimes')}</AppText>
      )}
    </>
  );
}
