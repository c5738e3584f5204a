import {
  bookedTripsIn,
  type DateRange,
  type EffectReply,
  type HolidayOffer,
  holidayOffers,
  type Schedule,
} from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/use-now';
import {
  useHolidays,
  useRestoreDates,
  useSkipDates,
  useTrySkip,
} from '../../hooks/use-schedules';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { HolidayList } from './holiday-list';

interface Props {
  schedule: Schedule;
  /** The holiday has booked trips to decide about. */
  onBooked: (range: DateRange) => void;
}

export function HolidaysCard({
  schedule,
  onBooked,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const offers = holidayOffers(schedule, useHolidays(), useNow().localDate);
  const trySkip = useTrySkip();
  const skip = useSkipDates();
  const restore = useRestoreDates();
  if (offers.length === 0) return null;
  const bothLegs = schedule.pairedScheduleId !== undefined;

  function toggle({ range, skipped }: HolidayOffer): void {
    const input = { ...range, id: schedule.id, bothLegs };
    if (skipped) return restore.run(input);
    const isBooked = ({ effect }: EffectReply): boolean =>
      bookedTripsIn(effect.kept, schedule, { range, bothLegs }).length > 0;
    const askIfBooked = (reply: EffectReply): void => {
      if (isBooked(reply)) onBooked(range);
    };
    // A skip tells the regulars at once, so with riders on board the driver is asked first.
    trySkip.run(input, {
      onDone: (reply) =>
        isBooked(reply)
          ? onBooked(range)
          : skip.run(input, { onDone: askIfBooked }),
    });
  }

  return (
    <Card>
      <HolidayList
        offers={offers}
        onToggle={toggle}
        disabled={trySkip.isPending || skip.isPending || restore.isPending}
      />
      {bothLegs && (
        <AppText variant="meta">{t('schedules.holidaysCoverBoth')}</AppText>
      )}
    </Card>
  );
}
