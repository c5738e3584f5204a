// What a change to a schedule did to the days that a regular had already booked.
import { type LocalDate, weekdayOf } from '../core/calendar.ts';
import type { NoticeDraft, TripChange } from '../inbox/notice.ts';
import type { KeptTrip } from '../schedules/replies.ts';
import { departTimeOn, runsOn } from '../schedules/timetable.ts';
import type { TripDifference } from '../trips/differences.ts';
import type { Ledger } from '../trips/ledger.ts';
import type { TripRecord } from '../trips/records.ts';
import { legOn, type StandingSeatRecord } from './records.ts';
import { differs, NAMED, type ScheduleChange } from './schedule-changes.ts';

type Day = Pick<TripRecord, 'scheduleId' | 'localDate'>;

export interface BookedDays {
  /** The notices of single trips that the news of the change itself can stand in for. */
  covered: NoticeDraft[];
  cancelled: Day[];
  /** Those that the change would have moved or cancelled, had the driver asked for it. */
  kept: Day[];
}

/** What the change means for a trip on that date. */
function differencesOn(
  change: ScheduleChange,
  date: LocalDate,
): TripDifference[] {
  const { before, after } = change;
  if (!runsOn(after, date)) return runsOn(before, date) ? ['date'] : [];
  return (Object.keys(NAMED) as TripChange[]).filter((name) =>
    name === 'time'
      ? departTimeOn(before, date) !== departTimeOn(after, date)
      : differs([change], NAMED[name]),
  );
}

/** Only the seat's own weekdays count, as its screen shows no others. */
export function bookedDaysOf(
  ledger: Ledger,
  seat: StandingSeatRecord,
  changes: ScheduleChange[],
  keptTrips: KeptTrip[],
): BookedDays {
  function meaningFor({ scheduleId, localDate }: Day): TripDifference[] {
    const change = changes.find(({ after }) => after.id === scheduleId);
    const weekdays = change && legOn(seat, change.after.id)?.weekdays;
    return change && weekdays?.includes(weekdayOf(localDate))
      ? differencesOn(change, localDate)
      : [];
  }
  const tripOf = ({ tripId }: NoticeDraft): Day =>
    ledger.trip(tripId as string);

  // A trip may also catch up on an earlier edit, which this one's news would not tell.
  const covered = ledger.notices.filter((notice) => {
    const { userId, kind, details } = notice;
    if (userId !== seat.passengerId) return false;
    if (kind !== 'trip_changed' && kind !== 'trip_cancelled') return false;
    const meaning = meaningFor(tripOf(notice));
    return kind === 'trip_cancelled'
      ? meaning.length > 0
      : details.changes?.every((name) => meaning.includes(name));
  });
  return {
    covered,
    cancelled: covered
      .filter(({ kind }) => kind === 'trip_cancelled')
      .map(tripOf),
    kept: keptTrips.filter(
      (trip) =>
        trip.riders.some(({ id }) => id === seat.passengerId) &&
        meaningFor(trip).some((name) => trip.differences.includes(name)),
    ),
  };
}
