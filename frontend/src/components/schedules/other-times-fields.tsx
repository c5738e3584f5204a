import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/use-now';
import { useRideField } from '../../hooks/use-ride-field';
import type { RideForm } from '../../hooks/use-ride-form';
import { AppText } from '../ui/app-text';
import { TimeChangesField } from './time-changes-field';
import { WeekdayTimesField } from './weekday-times-field';

interface Props {
  form: RideForm;
  /** The last dated change was put in for the driver to check, so it is all that shows open. */
  hasPreset?: boolean;
}

/** The exceptions to a schedule's usual time. */
export function OtherTimesFields({ form, hasPreset }: Props): ReactElement {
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
      {!hasPreset && (
        <WeekdayTimesField
          {...weekdayTimes}
          weekdays={weekdays}
          usualTime={time}
        />
      )}
      <TimeChangesField
        opensLast={hasPreset}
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
