// What a change to a schedule means for its regulars.
import { type LocalDate, weekdayOf } from '../core/calendar.ts';
import { endOf, startOf } from '../core/point.ts';
import type { NoticeDetails, TripChange } from '../inbox/notice.ts';
import type { ScheduleBook } from '../schedules/book.ts';
import { riderName } from '../schedules/effect.ts';
import type { ScheduleRecord } from '../schedules/records.ts';
import type { ScheduleEffect } from '../schedules/replies.ts';
import {
  datesIn,
  horizonEnd,
  isScheduleDay,
  isSkipped,
} from '../schedules/timetable.ts';
import { isOfferedTo } from '../trust/visibility.ts';
import { toTripVehicle } from '../vehicles/vehicle.ts';
import { tellOfSeat } from './notify.ts';
import {
  legOn,
  type LegRecord,
  mapLegs,
  type StandingSeatRecord,
} from './records.ts';
import { needsConfirming, termsChanges } from './terms.ts';

export interface ScheduleChange {
  before: ScheduleRecord;
  after: ScheduleRecord;
}

type Aspect = (schedule: ScheduleRecord) => unknown;

const NAMED: Record<TripChange, Aspect> = {
  time: (s) => [
    s.departTime,
    Object.entries(s.weekdayTimes),
    s.overrides.map(({ from, to, departTime }) => [from, to, departTime]),
  ],
  route: (s) => [startOf(s), endOf(s)],
  vehicle: (s) => toTripVehicle(s.vehicle),
};
const settings: Aspect = (s) => [
  Object.values(NAMED).map((aspect) => aspect(s)),
  [s.weekdays, s.startDate, s.endDate, s.active],
  [s.seats, s.fuelCost, s.notes, [...s.circleIds].sort(), s.womenOnly],
];
const terms: Aspect = (s) => [s.fuelCost, NAMED.route(s)];

function differs(changes: ScheduleChange[], aspect: Aspect): boolean {
  return changes.some(
    ({ before, after }) =>
      JSON.stringify(aspect(before)) !== JSON.stringify(aspect(after)),
  );
}

/** Each open standing seat on the changed schedules, with the changes to its own legs. */
function affectedSeats(
  book: ScheduleBook,
  changes: ScheduleChange[],
): [StandingSeatRecord, ScheduleChange[]][] {
  const seats = changes.flatMap(({ after }) => book.openSeatsOn(after.id));
  return [...new Set(seats)].map((seat) => [
    seat,
    changes.filter(({ after }) => legOn(seat, after.id)),
  ]);
}

function losesSight(
  book: ScheduleBook,
  { passengerId }: StandingSeatRecord,
  changes: ScheduleChange[],
): boolean {
  const rider = book.ledger.person(passengerId);
  return changes.some(
    ({ before, after }) =>
      isOfferedTo(before, rider) && !isOfferedTo(after, rider),
  );
}

function reviewedLeg(leg: LegRecord, schedule: ScheduleRecord): LegRecord {
  const fuelCost = Math.min(leg.agreed.fuelCost, schedule.fuelCost);
  const agreed = { ...leg.agreed, fuelCost };
  return { ...leg, agreed, toConfirm: termsChanges(leg, schedule) };
}

/** Puts standing seats on hold after a rise in cost or a moved end, or takes them off it. */
export function reviewTerms(
  book: ScheduleBook,
  changes: ScheduleChange[],
  effect: ScheduleEffect,
): void {
  for (const [seat, own] of affectedSeats(book, changes)) {
    const rider = riderName(book.ledger, seat.passengerId);
    if (losesSight(book, seat, own)) effect.shutOut.push(rider);
    if (!differs(own, terms)) continue;
    const reviewed = book.putSeat(
      mapLegs(seat, (leg) => reviewedLeg(leg, book.schedule(leg.scheduleId))),
    );
    if (needsConfirming(reviewed)) effect.mustConfirm.push(rider);
  }
}

/** The rider's own days that were skipped or restored. */
function toggledDates(
  today: LocalDate,
  seat: StandingSeatRecord,
  { before, after }: ScheduleChange,
): LocalDate[] {
  if (before.skips === after.skips) return [];
  const { weekdays } = legOn(seat, after.id) as LegRecord;
  return datesIn({ from: today, to: after.endDate }).filter(
    (date) =>
      isSkipped(before, date) !== isSkipped(after, date) &&
      isScheduleDay(after, date) &&
      weekdays.includes(weekdayOf(date)),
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

function newsOfEdit(changes: ScheduleChange[]): NoticeDetails {
  const named = (Object.keys(NAMED) as TripChange[]).filter((change) =>
    differs(changes, NAMED[change]),
  );
  const newCar = changes.find((change) => differs([change], NAMED.vehicle));
  const paused = changes.some(
    ({ before, after }) => before.active && !after.active,
  );
  return {
    changes: named.length > 0 ? named : undefined,
    plate: newCar && {
      plateLetters: newCar.after.vehicle.plateLetters,
      plateDigits: newCar.after.vehicle.plateDigits,
    },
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
  if (differs(seen, settings)) return newsOfEdit(seen);
  return seen.map((change) => newsOfSkips(book, seat, change)).find(Boolean);
}

/** One notice for each regular, whatever the number of legs and dates. */
export function tellRegulars(
  book: ScheduleBook,
  changes: ScheduleChange[],
): void {
  for (const [seat, own] of affectedSeats(book, changes)) {
    const news = newsFor(book, seat, own);
    if (!news) continue;
    const mustConfirm =
      news.reason !== 'unavailable' &&
      needsConfirming(seat) &&
      differs(own, terms);
    const kind = mustConfirm
      ? 'standing_seat_needs_confirming'
      : 'schedule_changed';
    const leg = seat.legs.find(({ scheduleId }) =>
      own.some(({ after }) => after.id === scheduleId),
    );
    tellOfSeat(book.ledger, 'rider', seat, kind, news, leg);
  }
}
