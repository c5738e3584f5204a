import {
  type HolidayOffer,
  holidayOffers,
  joinRanges,
  returnsNextDay,
  withoutRange,
} from '@carpool/common';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useNow } from '../../hooks/use-now';
import { useRideField } from '../../hooks/use-ride-field';
import type { RideForm } from '../../hooks/use-ride-form';
import { useScheduleWords } from '../../hooks/use-schedule-words';
import {
  type Proposal,
  useHolidays,
  usePreview,
} from '../../hooks/use-schedules';
import { firstWeeks } from '../../utils/commutes';
import {
  type RideValues,
  toReturnTimetable,
  toScheduleInput,
  toTimetable,
} from '../../utils/ride-values';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { Fact } from '../ui/fact';
import { Column } from '../ui/layout';
import { DayGrid } from './day-grid';
import { HolidayList } from './holiday-list';

/** Seats, cost and notes don't change which trips there are, so typing them asks nothing of the server. */
function toProposal(values: RideValues): Proposal | undefined {
  const { from, to, vehicleId, weekdays } = values;
  if (!from || !to || !vehicleId || !weekdays.length) return undefined;
  const ride = {
    ...values,
    from,
    to,
    vehicleId,
    seats: 1,
    fuelCost: 0,
    notes: '',
  };
  return { publish: toScheduleInput(ride) };
}

/** What publishing would do, in words and on a small calendar. */
export function PublishPreview({
  form,
}: {
  form: RideForm;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useScheduleWords();
  const now = useNow();
  const holidays = useHolidays();
  const values = useWatch({ control: form.control }) as RideValues;
  const skips = useRideField(form, 'skips');
  const proposal = toProposal(values);
  const effect = usePreview(proposal).data;
  if (values.weekdays.length === 0) return null;

  const timetable = {
    ...toTimetable(values),
    skips: skips.value,
    active: true,
  };
  const back = toReturnTimetable(values);
  const toggle = ({ range, skipped }: HolidayOffer): void =>
    skips.onChange(
      skipped
        ? withoutRange(skips.value, range)
        : joinRanges([...skips.value, range]),
    );

  return (
    <Card testID="publish-preview">
      <AppText role="heading" variant="title">
        {words.pattern(timetable)}
      </AppText>
      <Column gap="xs">
        {words.otherTimes(timetable).map((line) => (
          <Fact key={line} icon="time-outline" text={line} />
        ))}
        {values.returnTime && (
          <Fact
            icon="return-down-back"
            text={t(
              returnsNextDay(values.time, values.returnTime)
                ? 'schedules.backNextDayAt'
                : 'schedules.backAt',
              {
                time: format.time(values.returnTime),
              },
            )}
          />
        )}
        {back &&
          words
            .otherTimes(back)
            .map((line) => (
              <Fact key={line} icon="return-down-back" text={line} />
            ))}
        <Fact
          icon="calendar-outline"
          text={words.range({ from: values.date, to: values.endDate })}
        />
      </Column>
      <DayGrid
        days={firstWeeks(timetable, holidays, now)}
        today={now.localDate}
      />
      <AppText variant="meta" colour="text">
        {proposal && effect
          ? t('schedules.willPublish', { count: effect.created.length })
          : t('schedules.horizon')}
      </AppText>
      <HolidayList
        offers={holidayOffers(timetable, holidays, now.localDate)}
        onToggle={toggle}
      />
    </Card>
  );
}
