// The one notice that a regular gets for a change to a schedule.
import { type LocalDate, weekdayOf } from '../core/calendar.ts';
import {
  newsOfCar,
  type NoticeDetails,
  type TripChange,
} from '../inbox/notice.ts';
import type { ScheduleBook } from '../schedules/book.ts';
import type { KeptTrip } from '../schedules/replies.ts';
import {
  datesIn,
  departTimeOn,
  isScheduleDay,
  isSkipped,
} from '../schedules/timetable.ts';
import { isOfferedTo } from '../trust/visibility.ts';
import { type BookedDays, bookedDaysOf } from './booked-days.ts';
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

interface News {
  details: NoticeDetails;
  /** Of the leg that it is about. */
  change?: ScheduleChange;
}

const settings: Aspect = (s) => [
  Object.values(NAMED).map((aspect) => aspect(s)),
  [s.weekdays, s.startDate, s.endDate, s.active],
  [s.seats, s.fuelCost, s.notes, [...s.circleIds].sort(), s.womenOnly],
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

function datesOf(days: { localDate: LocalDate }[]): LocalDate[] | undefined {
  const dates = [...new Set(days.map(({ localDate }) => localDate))].sort();
  return dates.length ? dates : undefined;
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

/** A skipped day whose booked trip still runs is no day off for its rider. */
function newsOfSkips(
  today: LocalDate,
  seat: StandingSeatRecord,
  change: ScheduleChange,
  { cancelled, kept }: BookedDays,
): News | undefined {
  const { after } = change;
  const isAmong = (days: BookedDays['kept'], date: LocalDate): boolean =>
    days.some((day) => day.scheduleId === after.id && day.localDate === date);
  const dates = toggledDates(today, seat, change).filter(
    (date) => !isAmong(kept, date),
  );
  if (!dates[0]) return undefined;
  if (!isSkipped(after, dates[0]))
    return { change, details: { dates, resumed: true } };
  // The trips' own notice says all of it.
  if (dates.every((date) => isAmong(cancelled, date))) return undefined;
  // The other leg may run on other days.
  const others = cancelled.filter(
    ({ localDate }) => !dates.includes(localDate),
  );
  return {
    change,
    details: {
      dates,
      reason: 'day_skipped',
      cancelledDates: datesOf(others),
      keptDates: datesOf(kept),
    },
  };
}

/** The new time if the rider's days share one, and those days unless it is the usual time. */
function newsOfTimes(
  today: LocalDate,
  seat: StandingSeatRecord,
  change: ScheduleChange,
): NoticeDetails | undefined {
  const { before, after } = change;
  const dates = ridersDates(today, seat, change).filter(
    (date) =>
      !isSkipped(after, date) &&
      departTimeOn(before, date) !== departTimeOn(after, date),
  );
  if (dates.length === 0) return undefined;
  const times = new Set(dates.map((date) => departTimeOn(after, date)));
  return {
    localTime: times.size === 1 ? [...times][0] : undefined,
    dates: before.departTime === after.departTime ? dates : undefined,
  };
}

function newsOfEdit(
  today: LocalDate,
  seat: StandingSeatRecord,
  changes: ScheduleChange[],
  { cancelled, kept }: BookedDays,
): News {
  const changed = (aspect: Aspect): ScheduleChange | undefined =>
    changes.find((change) => differs([change], aspect));
  const [retimed, otherLeg] = changes.flatMap((change) => {
    const times =
      differs([change], NAMED.time) && newsOfTimes(today, seat, change);
    return times ? { change, times } : [];
  });
  const named = (Object.keys(NAMED) as TripChange[]).filter((name) =>
    name === 'time' ? retimed : changed(NAMED[name]),
  );
  const newCar = changed(NAMED.vehicle)?.after.vehicle;
  const active = changed((schedule) => schedule.active)?.after.active;
  const details: NoticeDetails = {
    ...retimed?.times,
    otherLeg: otherLeg?.times,
    changes: named.length > 0 ? named : undefined,
    ...(newCar && newsOfCar(newCar)),
    endDate: changed(({ endDate }) => endDate)?.after.endDate,
    reason: active === false ? 'schedule_paused' : undefined,
    resumed: active || undefined,
    cancelledDates: datesOf(cancelled),
    keptDates: datesOf(kept),
  };
  return { change: retimed?.change ?? changes[0], details };
}

/** Takes the notices that the news stands in for out of the ledger. */
function takeNews(
  { ledger, today }: ScheduleBook,
  seat: StandingSeatRecord,
  changes: ScheduleChange[],
  keptTrips: KeptTrip[],
): News | undefined {
  const rider = ledger.person(seat.passengerId);
  const seen = changes.filter(({ after }) => isOfferedTo(after, rider));
  const booked = bookedDaysOf(ledger, seat, seen, keptTrips);
  const news = differs(seen, settings)
    ? newsOfEdit(today, seat, seen, booked)
    : seen
        .map((change) => newsOfSkips(today, seat, change, booked))
        .find(Boolean);
  if (!news) return undefined;
  ledger.notices = ledger.notices.filter(
    (notice) => !booked.covered.includes(notice),
  );
  return news;
}

/**
 * One notice for each regular, whatever the number of legs: what changed, which of
 * their booked days did not simply follow, and the new dates among `misses`.
 */
export function tellRegulars(
  book: ScheduleBook,
  changes: ScheduleChange[],
  keptTrips: KeptTrip[],
  misses: Miss[],
): void {
  for (const [seat, own] of affectedSeats(book, changes)) {
    const isShutOut = losesSight(book, seat, own);
    const news: News | undefined = isShutOut
      ? { details: { reason: 'unavailable' } }
      : takeNews(book, seat, own, keptTrips);
    const missed = misses.filter((miss) => miss.seat.id === seat.id);
    const unbookedDates = missed.length ? datesOfMisses(missed) : undefined;
    if (!news && !unbookedDates) continue;
    const mustConfirm =
      !isShutOut && needsConfirming(seat) && differs(own, terms);
    const kind = mustConfirm
      ? 'standing_seat_needs_confirming'
      : 'schedule_changed';
    const { after } = (news?.change ?? own[0]) as ScheduleChange;
    const details = { ...news?.details, unbookedDates };
    tellOfSeat(
      book.ledger,
      'rider',
      seat,
      kind,
      details,
      legOn(seat, after.id),
    );
  }
}
