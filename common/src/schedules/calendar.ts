// A schedule day by day, published or not.
import { addDays, type LocalDate, type WallClock } from '../core/calendar.ts';
import type { TripRecord } from '../trips/records.ts';
import type { ScheduleBook } from './book.ts';
import { type Holiday, holidayOn } from './holidays.ts';
import { strayTrips } from './kept.ts';
import { presentScheduledTrip } from './present.ts';
import type { ScheduleRecord } from './records.ts';
import type { CalendarDay, DayState, ScheduleCalendar } from './replies.ts';
import {
  type DateRange,
  datesIn,
  departTimeOn,
  horizonEnd,
  isInRange,
  isScheduleDay,
  isSkipped,
  type Timetable,
} from './timetable.ts';

export function daysOfMonth(month: string): DateRange {
  const from = `${month}-01`;
  return { from, to: addDays(`${addDays(from, 31).slice(0, 7)}-01`, -1) };
}

function hasDatedTime({ overrides }: Timetable, date: LocalDate): boolean {
  return overrides.some((range) => isInRange(date, range));
}

function stateOfDay(
  { today, ledger }: ScheduleBook,
  schedule: ScheduleRecord,
  date: LocalDate,
  trip?: TripRecord,
): DayState {
  if (trip?.status === 'scheduled' && trip.departAt > ledger.now) {
    return trip.seatsTaken > 0 ? 'booked' : 'empty';
  }
  if (trip) return 'past';
  if (!isScheduleDay(schedule, date)) return 'off';
  if (date < today) return 'past';
  if (isSkipped(schedule, date)) return 'skipped';
  if (!schedule.active) return 'paused';
  return date === today ? 'past' : 'later';
}

/** The book must hold that month's trips. */
export function presentCalendar(
  book: ScheduleBook,
  schedule: ScheduleRecord,
  month: string,
  holidays: Holiday[],
): ScheduleCalendar {
  const tripByDate = new Map(
    book
      .tripsOf(schedule.id)
      .filter(({ status }) => status !== 'cancelled')
      .map((trip) => [trip.localDate, trip]),
  );
  const strayDates = strayTrips(book, schedule).map((s) => s.trip.localDate);
  const days = datesIn(daysOfMonth(month)).map((localDate) => {
    const trip = tripByDate.get(localDate);
    const state = stateOfDay(book, schedule, localDate, trip);
    const isAhead = state !== 'off' && state !== 'past';
    return {
      localDate,
      state,
      localTime:
        trip?.localTime ??
        (isAhead ? departTimeOn(schedule, localDate) : undefined),
      changed:
        isAhead &&
        (hasDatedTime(schedule, localDate) || strayDates.includes(localDate)),
      skipped: isAhead && isSkipped(schedule, localDate),
      holiday: holidayOn(holidays, localDate),
      trip: trip && presentScheduledTrip(book.ledger, trip),
    };
  });
  return { month, today: book.today, horizonEnd: horizonEnd(book.today), days };
}

/** The days that a schedule would have if it were published at `now`. */
export function draftCalendar(
  timetable: Timetable,
  range: DateRange,
  holidays: Holiday[],
  now: WallClock,
): CalendarDay[] {
  const today = now.localDate;
  return datesIn(range).map((localDate) => {
    const localTime = departTimeOn(timetable, localDate);
    const isAhead = localDate + localTime > today + now.localTime;
    const isOn = isAhead && isScheduleDay(timetable, localDate);
    const skipped = isOn && isSkipped(timetable, localDate);
    const running = localDate <= horizonEnd(today) ? 'empty' : 'later';
    return {
      localDate,
      localTime,
      skipped,
      state: skipped ? 'skipped' : isOn ? running : 'off',
      changed: isOn && !skipped && hasDatedTime(timetable, localDate),
      holiday: holidayOn(holidays, localDate),
    };
  });
}
