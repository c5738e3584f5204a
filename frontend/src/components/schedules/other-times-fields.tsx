import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/use-now';
import { useRideField } from '../../hooks/use-ride-field';
import type { RideForm } from '../../hooks/use-ride-form';
import { useScheduleWords } from '../../hooks/use-schedule-words';
import {
  type RideValues,
  toReturnTimetable,
  toTimetable,
} from '../../utils/ride-values';
import { Disclosure } from '../offer/disclosure';
import { TimeChangesField } from './time-changes-field';
import { WeekdayTimesField } from './weekday-times-field';

interface Props {
  form: RideForm;
  /** Those of the return that a new schedule is published with. It shows nothing while there is none. */
  ofReturn?: boolean;
  folded?: boolean;
}

/** The exceptions to a schedule's usual time. */
export function OtherTimesFields({
  form,
  ofReturn,
  folded,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const today = useNow().localDate;
  const values = useWatch({ control: form.control }) as RideValues;
  const weekdayTimes = useRideField(
    form,
    ofReturn ? 'returnWeekdayTimes' : 'weekdayTimes',
  );
  const overrides = useRideField(
    form,
    ofReturn ? 'returnOverrides' : 'overrides',
  );
  const timetable = ofReturn ? toReturnTimetable(values) : toTimetable(values);
  if (!timetable) return null;

  const { weekdays, departTime, startDate } = timetable;
  const fields = (
    <>
      <WeekdayTimesField
        {...weekdayTimes}
        weekdays={weekdays}
        usualTime={departTime}
      />
      <TimeChangesField
        {...overrides}
        firstDate={startDate < today ? today : startDate}
        usualTime={departTime}
      />
    </>
  );
  return folded ? (
    <Disclosure
      icon={ofReturn ? 'return-down-back' : 'time-outline'}
      label={t(
        ofReturn ? 'schedules.otherReturnTimes' : 'schedules.otherTimes',
      )}
      detail={
        words.otherTimes(timetable).join('\n') ||
        t(
          ofReturn
            ? 'schedules.otherReturnTimesHint'
            : 'schedules.otherTimesHint',
        )
      }
      hasError={Boolean(weekdayTimes.error ?? overrides.error)}
    >
      {fields}
    </Disclosure>
  ) : (
    fields
  );
}
