// Carries out plans, and keeps an account of what they did.
import type { WallClock } from '../core/calendar.ts';
import { replanTrip } from '../trips/edit-trip.ts';
import type { Ledger } from '../trips/ledger.ts';
import type { TripPlan } from '../trips/offer.ts';
import { holdsSeat, type TripRecord } from '../trips/records.ts';
import { callOffTrip, recordDeadlines } from '../trips/run-trip.ts';
import type { ScheduleBook } from './book.ts';
import { planSchedule, type SchedulePlan } from './plan.ts';
import type { ScheduleRecord } from './records.ts';
import type {
  ChangedTrip,
  RiderName,
  ScheduleEffect,
  SeatedRider,
} from './replies.ts';

export function noEffect(): ScheduleEffect {
  return {
    created: [],
    updated: [],
    cancelled: [],
    kept: [],
    mustConfirm: [],
    shutOut: [],
  };
}

export function byDeparture(a: WallClock, b: WallClock): number {
  return a.localDate + a.localTime < b.localDate + b.localTime ? -1 : 1;
}

export function inDepartureOrder(effect: ScheduleEffect): ScheduleEffect {
  const { created, updated, cancelled, kept } = effect;
  for (const list of [created, updated, cancelled, kept])
    list.sort(byDeparture);
  return effect;
}

/** The trips that a preview would create never get their ids. */
export function asPreview(effect: ScheduleEffect): ScheduleEffect {
  const created = effect.created.map((trip) => ({
    ...trip,
    tripId: undefined,
  }));
  return { ...effect, created };
}

export function riderName(ledger: Ledger, id: string): RiderName {
  const { displayName, gender } = ledger.person(id);
  return { id, displayName, gender };
}

export function seatedRiders(ledger: Ledger, tripId: string): SeatedRider[] {
  return ledger
    .requestsOn(tripId)
    .filter(holdsSeat)
    .sort((a, b) => a.pickupOrder - b.pickupOrder)
    .map(({ passengerId, seats }) => ({
      ...riderName(ledger, passengerId),
      seats,
    }));
}

export function changedTrip(ledger: Ledger, trip: TripRecord): ChangedTrip {
  return {
    scheduleId: trip.scheduleId as string,
    tripId: trip.id,
    localDate: trip.localDate,
    localTime: trip.localTime,
    riders: seatedRiders(ledger, trip.id),
  };
}

export function moveTrip(
  ledger: Ledger,
  trip: TripRecord,
  plan: TripPlan,
  effect: ScheduleEffect,
): void {
  const moved = replanTrip(ledger, trip.id, plan, false);
  effect.updated.push(changedTrip(ledger, moved));
}

export function dropTrip(
  ledger: Ledger,
  trip: TripRecord,
  effect: ScheduleEffect,
): void {
  effect.cancelled.push(changedTrip(ledger, trip));
  callOffTrip(ledger, trip.id, 'schedule_changed');
}

/** The part of a plan that concerns the trips which exist. */
export function changeTrips(
  ledger: Ledger,
  plan: SchedulePlan,
  effect: ScheduleEffect,
): void {
  for (const { trip } of plan.cancel) dropTrip(ledger, trip, effect);
  for (const { trip, wanted } of plan.update) {
    moveTrip(ledger, trip, wanted, effect);
  }
}

export function followSchedule(
  book: ScheduleBook,
  schedule: ScheduleRecord,
  effect: ScheduleEffect,
): void {
  const { ledger } = book;
  const trips = book.tripsOf(schedule.id);
  const plan = planSchedule(schedule, trips, ledger.now);
  // A trip that only the clock has cancelled holds its date until that is written down.
  for (const { id, status } of trips) {
    if (status === 'cancelled') recordDeadlines(ledger, id);
  }
  changeTrips(ledger, plan, effect);
  for (const wanted of plan.create) {
    const { id, localDate, localTime } = book.addTrip(schedule.id, wanted);
    const scheduleId = schedule.id;
    effect.created.push({ scheduleId, tripId: id, localDate, localTime });
  }
}
