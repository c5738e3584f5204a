// What a change to a schedule means for its regulars.
import { endOf, startOf } from '../core/point.ts';
import type { TripChange } from '../inbox/notice.ts';
import type { ScheduleBook } from '../schedules/book.ts';
import { riderName } from '../schedules/effect.ts';
import type { ScheduleRecord } from '../schedules/records.ts';
import type { ScheduleEffect } from '../schedules/replies.ts';
import { isOfferedTo } from '../trust/visibility.ts';
import { toTripVehicle } from '../vehicles/vehicle.ts';
import { legOn, mapLegs, type StandingSeatRecord } from './records.ts';
import { needsConfirming, termsChanges } from './terms.ts';

export interface ScheduleChange {
  before: ScheduleRecord;
  after: ScheduleRecord;
}

export type Aspect = (schedule: ScheduleRecord) => unknown;

export const NAMED: Record<TripChange, Aspect> = {
  time: (s) => [
    s.departTime,
    Object.entries(s.weekdayTimes),
    s.overrides.map(({ from, to, departTime }) => [from, to, departTime]),
  ],
  route: (s) => [startOf(s), endOf(s)],
  vehicle: (s) => toTripVehicle(s.vehicle),
};
export const terms: Aspect = (s) => [s.fuelCost, NAMED.route(s)];

export function differs(changes: ScheduleChange[], aspect: Aspect): boolean {
  return changes.some(
    ({ before, after }) =>
      JSON.stringify(aspect(before)) !== JSON.stringify(aspect(after)),
  );
}

/** Each open standing seat on the changed schedules, with the changes to its own legs. */
export function affectedSeats(
  book: ScheduleBook,
  changes: ScheduleChange[],
): [StandingSeatRecord, ScheduleChange[]][] {
  const seats = changes.flatMap(({ after }) => book.openSeatsOn(after.id));
  return [...new Set(seats)].map((seat) => [
    seat,
    changes.filter(({ after }) => legOn(seat, after.id)),
  ]);
}

export function losesSight(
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

/** The seat, held to its schedules' terms as they are now. */
export function reviewedSeat(
  book: ScheduleBook,
  seat: StandingSeatRecord,
): StandingSeatRecord {
  return mapLegs(seat, (leg) => {
    const schedule = book.schedule(leg.scheduleId);
    const fuelCost = Math.min(leg.agreed.fuelCost, schedule.fuelCost);
    const agreed = { ...leg.agreed, fuelCost };
    return { ...leg, agreed, toConfirm: termsChanges(leg, schedule) };
  });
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
    const reviewed = book.putSeat(reviewedSeat(book, seat));
    if (needsConfirming(reviewed)) effect.mustConfirm.push(rider);
  }
}
