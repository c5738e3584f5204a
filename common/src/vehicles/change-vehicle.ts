// Changes to a vehicle, which reach its coming trips and its schedules. Started and past trips keep their copy.
import { givenValues } from '../core/patch.ts';
import { refuse, refuseAt, refuseField } from '../problems/refusal.ts';
import type { ScheduleBook } from '../schedules/book.ts';
import { mergeTripNotices } from '../schedules/merge-notices.ts';
import { scheduleStateOn } from '../schedules/timetable.ts';
import { replanTrip } from '../trips/edit-trip.ts';
import { holdsSeat, type TripRecord } from '../trips/records.ts';
import type { VehicleReplaced, VehicleUsage } from './usage.ts';
import {
  presentVehicle,
  toTripVehicle,
  type TripVehicle,
  type VehicleInput,
  type VehicleRecord,
} from './vehicle.ts';

function findVehicle(
  book: ScheduleBook,
  ownerId: string,
  id: string,
): VehicleRecord | undefined {
  return book.vehicles.find(
    (each) => each.id === id && each.ownerId === ownerId,
  );
}

export function ownVehicle(
  book: ScheduleBook,
  ownerId: string,
  id: string,
): VehicleRecord {
  return findVehicle(book, ownerId, id) ?? refuse('not_found');
}

function tripsIn(book: ScheduleBook, vehicleId: string): TripRecord[] {
  return book.ledger
    .trips()
    .filter((t) => t.vehicleId === vehicleId && t.status === 'scheduled')
    .sort((a, b) => a.departAt - b.departAt);
}

/** The book must hold the vehicle's schedules and its trips that have not started. */
export function usageOf(book: ScheduleBook, { id }: TripVehicle): VehicleUsage {
  const trips = tripsIn(book, id);
  const schedules = book
    .schedules()
    .filter(
      (each) =>
        each.vehicleId === id &&
        scheduleStateOn(each, book.today) === 'running',
    );
  const riderIds = trips
    .flatMap((trip) => book.ledger.requestsOn(trip.id).filter(holdsSeat))
    .map(({ passengerId }) => passengerId);
  return {
    trips: trips.length,
    schedules: schedules.filter(
      ({ isReturn, pairedScheduleId }) =>
        !isReturn || !schedules.some(({ id }) => id === pairedScheduleId),
    ).length,
    seats: [...trips, ...schedules].reduce((a, b) => Math.max(a, b.seats), 0),
    riders: new Set(riderIds).size,
  };
}

/** What a rider looks for at the kerb. */
function looksOf(vehicle: TripVehicle): string {
  return JSON.stringify({ ...toTripVehicle(vehicle), seats: 0 });
}

function swapIn(book: ScheduleBook, oldId: string, next: TripVehicle): void {
  const { ledger } = book;
  const vehicle = toTripVehicle(next);
  for (const trip of tripsIn(book, oldId)) {
    if (looksOf(trip.vehicle) === looksOf(vehicle)) {
      ledger.putTrip({ ...trip, vehicle });
    } else {
      const plan = { offer: trip, vehicle, departAt: trip.departAt };
      replanTrip(ledger, trip.id, plan, trip.editedSingly);
    }
  }
  for (const schedule of book.schedules()) {
    if (schedule.vehicleId !== oldId) continue;
    book.putSchedule({ ...schedule, vehicleId: vehicle.id, vehicle });
  }
  mergeTripNotices(ledger);
}

/** Returns the vehicle to save. */
export function changeVehicle(
  book: ScheduleBook,
  ownerId: string,
  id: string,
  patch: Partial<VehicleInput>,
): VehicleRecord {
  const vehicle = { ...ownVehicle(book, ownerId, id), ...givenValues(patch) };
  const usage = usageOf(book, vehicle);
  if (vehicle.seats < usage.seats) refuse('vehicle_in_use', { ...usage });
  swapIn(book, id, vehicle);
  return vehicle;
}

/** Returns the vehicle, which may now be deleted. */
export function checkVehicleUnused(
  book: ScheduleBook,
  ownerId: string,
  id: string,
): VehicleRecord {
  const vehicle = ownVehicle(book, ownerId, id);
  const usage = usageOf(book, vehicle);
  if (usage.trips + usage.schedules > 0) refuse('vehicle_in_use', { ...usage });
  return vehicle;
}

export function replaceVehicle(
  book: ScheduleBook,
  ownerId: string,
  id: string,
  withId: string,
): VehicleReplaced {
  const replaced = usageOf(book, ownVehicle(book, ownerId, id));
  const next = findVehicle(book, ownerId, withId);
  if (!next) refuseAt('vehicleId', 'unknown_vehicle');
  if (withId === id) refuseField('vehicleId', 'same_vehicle');
  if (next.seats < replaced.seats)
    refuse('vehicle_too_small', { min: replaced.seats });
  swapIn(book, id, next);
  return { ...presentVehicle(next), replaced };
}
