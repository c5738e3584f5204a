import { aYearAfter, returnsNextDay } from '@carpool/common';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/use-now';
import { useRideField } from '../../hooks/use-ride-field';
import type { RideForm } from '../../hooks/use-ride-form';
import { useScheduleWords } from '../../hooks/use-schedule-words';
import { HAS_SERVER } from '../../services/backend';
import { USUAL_RETURN_TIME } from '../../utils/ride-values';
import { DateTimeField } from '../form/date-time-field';
import { SwitchField } from '../form/switch-field';
import { WeekdaysField } from '../form/weekdays-field';
import { Disclosure } from '../offer/disclosure';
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
  const weekdayTimes = useRideField(form, 'weekdayTimes');
  const overrides = useRideField(form, 'overrides');
  const otherTimes = useScheduleWords().otherTimes({
    weekdays: weekdays.value,
    weekdayTimes: weekdayTimes.value,
    overrides: overrides.value,
  });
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
          onChange={(isOn) => back.onChange(isOn ? USUAL_RETURN_TIME : null)}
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
      <Disclosure
        icon="time-outline"
        label={t('schedules.otherTimes')}
        detail={
          otherTimes.length
            ? otherTimes.join('\n')
            : t('schedules.otherTimesHint')
        }
        hasError={Boolean(weekdayTimes.error ?? overrides.error)}
      >
        <OtherTimesFields form={form} />
      </Disclosure>
    </>
  );
}
