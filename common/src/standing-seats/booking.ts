// Turns standing seats into ordinary accepted requests, through the one seat rule.
import { type LocalDate, weekdayOf } from '../core/calendar.ts';
import type { ProblemCode } from '../problems/catalogue.ts';
import { addRequest } from '../requests/ask.ts';
import type { ScheduleBook } from '../schedules/book.ts';
import type { ScheduleRecord } from '../schedules/records.ts';
import {
  datesIn,
  horizonEnd,
  isSkipped,
  runsOn,
} from '../schedules/timetable.ts';
import { type Ledger, refusalOf } from '../trips/ledger.ts';
import {
  holdsSeat,
  isOpenRequest,
  type RequestRecord,
  type TripRecord,
} from '../trips/records.ts';
import { checkSeatsFit, takeSeats } from '../trips/seats.ts';
import { isOfferedTo } from '../trust/visibility.ts';
import { tellOfSeat } from './notify.ts';
import {
  DAY_DROPPING_REASONS,
  firstAcceptedFirst,
  legOn,
  type LegRecord,
  type StandingSeatRecord,
} from './records.ts';
import { needsConfirming, regularsOf, termsChanges } from './terms.ts';

/** A date that could not be booked. */
export interface Miss {
  seat: StandingSeatRecord;
  leg: LegRecord;
  trip: TripRecord;
  reason: ProblemCode;
  /** The rider's day before it was missed for the same reason. */
  isRepeat: boolean;
}

/** The whole standing seat is held back, which one notice can say for all its dates. */
export function isOnHold({ reason }: Miss): boolean {
  return reason === 'needs_confirming' || reason === 'unavailable';
}

export function openRequestOf(
  ledger: Ledger,
  { passengerId }: StandingSeatRecord,
  tripId: string,
): RequestRecord | undefined {
  return ledger.requestsOf(passengerId, tripId).find(isOpenRequest);
}

/** Cancelled trips count too, or a pause would bring a dropped day back. */
export function droppedDates(
  book: ScheduleBook,
  seat: StandingSeatRecord,
  scheduleId: string,
): Map<LocalDate, ProblemCode> {
  const dropped = new Map<LocalDate, ProblemCode>();
  for (const request of book.ledger.requestsBy(seat.passengerId)) {
    const { reason, tripAtClose: trip, decidedAt, standingSeatId } = request;
    if (!reason || trip?.scheduleId !== scheduleId) continue;
    if ((decidedAt ?? 0) < (seat.decidedAt ?? 0)) continue;
    if (DAY_DROPPING_REASONS.includes(reason))
      dropped.set(trip.localDate, reason);
    // The rider had taken the day back.
    else if (standingSeatId === seat.id) dropped.delete(trip.localDate);
  }
  const { skips = [] } = legOn(seat, scheduleId) as LegRecord;
  for (const date of datesIn({
    from: book.today,
    to: horizonEnd(book.today),
  })) {
    if (isSkipped({ skips }, date) && !dropped.has(date))
      dropped.set(date, 'rider_cancelled');
  }
  return dropped;
}

export function obstacleTo(
  book: ScheduleBook,
  seat: StandingSeatRecord,
  leg: LegRecord,
  trip: TripRecord,
): ProblemCode | undefined {
  const rider = book.ledger.person(seat.passengerId);
  const offers = [book.schedule(leg.scheduleId), trip];
  if (!offers.every((offer) => isOfferedTo(offer, rider))) return 'unavailable';
  if (needsConfirming(seat)) return 'needs_confirming';
  if (termsChanges(leg, trip).length > 0) return 'trip_differs';
  return refusalOf(() => checkSeatsFit(book.ledger, trip, seat))?.code;
}

export function seatOn(
  ledger: Ledger,
  seat: StandingSeatRecord,
  leg: LegRecord,
  tripId: string,
): RequestRecord {
  const { id, passengerId, seats, note } = seat;
  // A request that the rider already made for that day is answered, not doubled.
  const pending = openRequestOf(ledger, seat, tripId);
  const input = { seats, note, pickup: leg.pickup ?? undefined };
  return takeSeats(
    ledger,
    pending
      ? { ...pending, seats, standingSeatId: id }
      : addRequest(ledger, passengerId, tripId, input, id),
  );
}

function bookLeg(
  book: ScheduleBook,
  seat: StandingSeatRecord,
  leg: LegRecord,
): Miss[] {
  const { ledger } = book;
  const schedule = book.schedule(leg.scheduleId);
  const dropped = droppedDates(book, seat, schedule.id);
  const misses: Miss[] = [];
  let lastReason: ProblemCode | undefined;

  for (const trip of book.comingTripsOf(schedule.id)) {
    const date = trip.localDate;
    const isWanted =
      leg.weekdays.includes(weekdayOf(date)) && !dropped.has(date);
    if (!isWanted || !runsOn(schedule, date)) continue;
    const own = openRequestOf(ledger, seat, trip.id);
    const reason =
      own && holdsSeat(own)
        ? undefined
        : (obstacleTo(book, seat, leg, trip) ??
          refusalOf(() => seatOn(ledger, seat, leg, trip.id))?.code);
    if (reason) {
      misses.push({ seat, leg, trip, reason, isRepeat: reason === lastReason });
    }
    lastReason = reason;
  }
  return misses;
}

/** Seats the regulars of those schedules on every coming trip that they can be. */
export function bookStandingSeats(
  book: ScheduleBook,
  schedules: ScheduleRecord[],
): Miss[] {
  return schedules
    .flatMap(({ id }) => regularsOf(book, id).map((seat) => ({ seat, id })))
    .sort((a, b) => firstAcceptedFirst(a.seat, b.seat))
    .flatMap(({ seat, id }) =>
      bookLeg(book, seat, legOn(seat, id) as LegRecord),
    );
}

export function datesOfMisses(misses: Miss[]): LocalDate[] {
  return [...new Set(misses.map(({ trip }) => trip.localDate))].sort();
}

/** One notice for each standing seat, however many dates it missed. */
export function reportMisses(ledger: Ledger, misses: Miss[]): void {
  const bySeat = new Map<string, [Miss, ...Miss[]]>();
  for (const miss of misses) {
    const others = bySeat.get(miss.seat.id);
    if (others) others.push(miss);
    else bySeat.set(miss.seat.id, [miss]);
  }
  for (const missed of bySeat.values()) {
    const [{ seat, leg, reason }] = missed;
    const dates = datesOfMisses(missed);
    const isShared = missed.every((miss) => miss.reason === reason);
    const details = { dates, reason: isShared ? reason : undefined };
    tellOfSeat(ledger, 'rider', seat, 'standing_seat_unbooked', details, leg);
  }
}
