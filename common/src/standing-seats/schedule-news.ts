// The one notice that a regular gets for a change to a schedule.
import { type LocalDate, weekdayOf } from '../core/calendar.ts';
import type { NoticeDetails, TripChange } from '../inbox/notice.ts';
import type { ScheduleBook } from '../schedules/book.ts';
import {
  datesIn,
  departTimeOn,
  horizonEnd,
  isScheduleDay,
  isSkipped,
} from '../schedules/timetable.ts';
import { isOfferedTo } from '../trust/visibility.ts';
import { toPlate } from '../vehicles/plate.ts';
import { datesOfMisses, type Miss } from './booking.ts';
import { tellOfSeat } from './notify.ts';
import { legOn, type LegRecord, type StandingSeatRecord } from './records.ts';
import {
  affectedSeats,
  type Aspect,
  differs,
  losesSight,
  NAMED,
  type ScheduleChange,
  terms,
} from './schedule-changes.ts';
import { needsConfirming } from './terms.ts';

const settings: Aspect = (s) => [
  Object.values(NAMED).map((aspect) => aspect(s)),
  [s.weekdays, s.startDate, s.endDate, s.active],
  [s.seats, s.fuelCost, s.notes, [...s.circleIds].sort(), s.womenOnly],
];
const usualTimes: Aspect = (s) => [
  s.departTime,
  Object.entries(s.weekdayTimes),
];

/** The rider's own coming days, skipped or not. */
function ridersDates(
  today: LocalDate,
  seat: StandingSeatRecord,
  { after }: ScheduleChange,
): LocalDate[] {
  const { weekdays } = legOn(seat, after.id) as LegRecord;
  return datesIn({ from: today, to: after.endDate }).filter(
    (date) => isScheduleDay(after, date) && weekdays.includes(weekdayOf(date)),
  );
}

/** Those that were skipped or restored. */
function toggledDates(
  today: LocalDate,
  seat: StandingSeatRecord,
  change: ScheduleChange,
): LocalDate[] {
  const { before, after } = change;
  if (before.skips === after.skips) return [];
  return ridersDates(today, seat, change).filter(
    (date) => isSkipped(before, date) !== isSkipped(after, date),
  );
}

function newsOfSkips(
  book: ScheduleBook,
  seat: StandingSeatRecord,
  change: ScheduleChange,
): NoticeDetails | undefined {
  const dates = toggledDates(book.today, seat, change);
  if (!dates[0]) return undefined;
  if (!isSkipped(change.after, dates[0])) return { dates };
  const heardAlready =
    dates.every((date) => date <= horizonEnd(book.today)) &&
    book.ledger.notices.some(
      ({ userId, kind }) =>
        userId === seat.passengerId && kind === 'trip_cancelled',
    );
  return heardAlready ? undefined : { dates, reason: 'day_skipped' };
}

/** The new time if the rider's days share one, and for a dated change, those days. */
function newsOfTimes(
  today: LocalDate,
  seat: StandingSeatRecord,
  change: ScheduleChange,
): NoticeDetails {
  const { before, after } = change;
  const dates = ridersDates(today, seat, change).filter(
    (date) =>
      !isSkipped(after, date) &&
      departTimeOn(before, date) !== departTimeOn(after, date),
  );
  const times = new Set(dates.map((date) => departTimeOn(after, date)));
  return {
    localTime: times.size === 1 ? [...times][0] : undefined,
    dates: dates.length && !differs([change], usualTimes) ? dates : undefined,
  };
}

function newsOfEdit(
  today: LocalDate,
  seat: StandingSeatRecord,
  changes: ScheduleChange[],
): NoticeDetails {
  const changed = (aspect: Aspect): ScheduleChange | undefined =>
    changes.find((change) => differs([change], aspect));
  const named = (Object.keys(NAMED) as TripChange[]).filter((name) =>
    changed(NAMED[name]),
  );
  const retimed = changed(NAMED.time);
  const newCar = changed(NAMED.vehicle)?.after.vehicle;
  const paused = changes.some(
    ({ before, after }) => before.active && !after.active,
  );
  return {
    ...(retimed && newsOfTimes(today, seat, retimed)),
    changes: named.length > 0 ? named : undefined,
    plate: newCar && toPlate(newCar),
    endDate: changed(({ endDate }) => endDate)?.after.endDate,
    reason: paused ? 'schedule_paused' : undefined,
  };
}

function newsFor(
  book: ScheduleBook,
  seat: StandingSeatRecord,
  changes: ScheduleChange[],
): NoticeDetails | undefined {
  if (losesSight(book, seat, changes)) return { reason: 'unavailable' };
  const rider = book.ledger.person(seat.passengerId);
  const seen = changes.filter(({ after }) => isOfferedTo(after, rider));
  if (differs(seen, settings)) return newsOfEdit(book.today, seat, seen);
  return seen.map((change) => newsOfSkips(book, seat, change)).find(Boolean);
}

/** One notice for each regular, whatever the number of legs, and of new dates among `misses`. */
export function tellRegulars(
  book: ScheduleBook,
  changes: ScheduleChange[],
  misses: Miss[],
): void {
  for (const [seat, own] of affectedSeats(book, changes)) {
    const news = newsFor(book, seat, own);
    const missed = misses.filter((miss) => miss.seat.id === seat.id);
    const unbookedDates = missed.length ? datesOfMisses(missed) : undefined;
    if (!news && !unbookedDates) continue;
    const mustConfirm =
      news?.reason !== 'unavailable' &&
      needsConfirming(seat) &&
      differs(own, terms);
    const kind = mustConfirm
      ? 'standing_seat_needs_confirming'
      : 'schedule_changed';
    // The leg that the driver edited comes first, and only its times can have changed.
    const leg = own.map(({ after }) => legOn(seat, after.id))[0];
    tellOfSeat(
      book.ledger,
      'rider',
      seat,
      kind,
      { ...news, unbookedDates },
      leg,
    );
  }
}
