import {
  type DateRange,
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
} from '../../hooks/use-schedules';
import { bookedTripsIn } from '../../utils/commutes';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { HolidayList } from './holiday-list';

interface Props {
  schedule: Schedule;
  /** The holiday is skipped, but has booked trips to decide about. */
  onBooked: (range: DateRange) => void;
}

export function HolidaysCard({
  schedule,
  onBooked,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const offers = holidayOffers(schedule, useHolidays(), useNow().localDate);
  const skip = useSkipDates();
  const restore = useRestoreDates();
  if (offers.length === 0) return null;
  const bothLegs = schedule.pairedScheduleId !== undefined;

  function toggle({ range, skipped }: HolidayOffer): void {
    const input = { ...range, id: schedule.id, bothLegs };
    if (skipped) return restore.run(input);
    skip.run(input, {
      onDone: ({ effect }) => {
        if (bookedTripsIn(effect.kept, schedule, { range, bothLegs }).length)
          onBooked(range);
      },
    });
  }

  return (
    <Card>
      <HolidayList
        offers={offers}
        onToggle={toggle}
        disabled={skip.isPending || restore.isPending}
      />
      {bothLegs && (
        <AppText variant="meta">{t('schedules.holidaysCoverBoth')}</AppText>
      )}
    </Card>
  );
}
