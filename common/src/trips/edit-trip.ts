import { toCairo, toInstant } from '../core/cairo-time.ts';
import { givenValues } from '../core/patch.ts';
import { newsOfCar } from '../inbox/notice.ts';
import { refuse, refuseField } from '../problems/refusal.ts';
import type { VehicleRecord } from '../vehicles/vehicle.ts';
import { changesBetween, differencesFrom } from './differences.ts';
import type { Ledger } from './ledger.ts';
import { tell } from './notify.ts';
import {
  checkDeparture,
  checkOffer,
  plannedFields,
  toOffer,
  type TripInput,
  type TripPlan,
} from './offer.ts';
import { holdsSeat, isOpenRequest, type TripRecord } from './records.ts';
import { checkScheduled, ownTrip, recordDeadlines } from './run-trip.ts';
import {
  announceFreedSeats,
  expirePendingIfFull,
  isBookedElsewhere,
} from './seats.ts';

export function checkBookedLimits(
  ledger: Ledger,
  before: TripRecord,
  after: TripRecord,
): void {
  if (before.seatsTaken === 0) return;
  if (after.seats < before.seatsTaken) {
    refuse('seats_already_taken', { min: before.seatsTaken });
  }
  if (after.fuelCost > before.fuelCost) refuse('cost_cannot_rise');
  if (after.departAt === before.departAt) return;
  const names = ledger
    .requestsOn(before.id)
    .filter(holdsSeat)
    .filter(({ passengerId }) => isBookedElsewhere(ledger, passengerId, after))
    .map(({ passengerId }) => ledger.person(passengerId).displayName);
  if (names.length) refuse('move_double_books', { names });
}

/** Gives a scheduled trip a checked plan. Riders keep their requests and are told. */
export function replanTrip(
  ledger: Ledger,
  tripId: string,
  plan: TripPlan,
  editedSingly: boolean,
): TripRecord {
  const before = ledger.trip(tripId);
  checkScheduled(before);
  const after = { ...before, ...plannedFields(plan), editedSingly };
  checkBookedLimits(ledger, before, after);

  // A later departure must not revive requests that had already expired.
  recordDeadlines(ledger, tripId);
  ledger.putTrip(after);
  expirePendingIfFull(ledger, tripId);
  announceFreedSeats(ledger, before);

  const changes = changesBetween(before, after);
  if (changes.length === 0) return after;

  const newCar = changes.includes('vehicle') && newsOfCar(after.vehicle);
  for (const request of ledger.requestsOn(tripId).filter(isOpenRequest)) {
    ledger.putRequest({ ...request, departAt: after.departAt });
    tell(ledger, 'rider', request, 'trip_changed', { changes, ...newCar });
  }
  return after;
}

/** A driver's edit of one trip. `chosenVehicle` is the one it will have. */
export function editTrip(
  ledger: Ledger,
  driverId: string,
  tripId: string,
  patch: Partial<TripInput>,
  chosenVehicle: VehicleRecord | null | undefined,
): TripRecord {
  const trip = ownTrip(ledger, driverId, tripId);
  checkScheduled(trip);
  const offer = toOffer(driverId, { ...trip, ...givenValues(patch) });
  const vehicle = checkOffer(
    offer,
    ledger.person(driverId),
    chosenVehicle,
    trip,
  );
  const departAt = patch.departAt ? toInstant(patch.departAt) : trip.departAt;
  if (departAt !== trip.departAt) checkDeparture(departAt, ledger.now);
  if (trip.scheduleId && toCairo(departAt).localDate !== trip.localDate) {
    refuseField('departAt', 'schedule_date_fixed');
  }
  const plan = { offer, vehicle, departAt };
  // Saving a form unchanged must not take the trip out of its schedule's later edits.
  if (differencesFrom(trip, plan).length === 0) return trip;
  return replanTrip(ledger, tripId, plan, trip.scheduleId !== null);
}
