// Publishing: what a driver may offer, and the trip that comes of it.
import { toCairo, toInstant } from '../core/cairo-time.ts';
import { aYearAfter, type Instant } from '../core/calendar.ts';
import {
  flagField,
  idField,
  integer,
  noteField,
  setOf,
} from '../core/fields.ts';
import { LIMITS } from '../core/limits.ts';
import {
  distanceM,
  endOf,
  routeBetween,
  type RoutePoints,
  startOf,
} from '../core/point.ts';
import { refuseAt, refuseField } from '../problems/refusal.ts';
import type { Viewer } from '../trust/visibility.ts';
import {
  toTripVehicle,
  type TripVehicle,
  type VehicleRecord,
} from '../vehicles/vehicle.ts';
import type { Ledger } from './ledger.ts';
import type { Offer, TripRecord } from './records.ts';

export const MAX_TRIP_SEATS = 6;
/** Two points closer than this count as one place. */
export const SAME_PLACE_M = 50;

export const offerFields = {
  vehicleId: idField,
  seats: integer(1, MAX_TRIP_SEATS),
  fuelCost: integer(0, 2000),
  notes: noteField,
  circleIds: setOf(idField, { max: LIMITS.circles }),
  womenOnly: flagField,
};

export interface OfferInput extends RoutePoints {
  vehicleId: string;
  seats: number;
  fuelCost: number;
  notes?: string;
  circleIds?: string[];
  womenOnly?: boolean;
}

export interface TripInput extends OfferInput {
  /** ISO 8601; Cairo time if it has no offset. */
  departAt: string;
}

/** Picks the offer out of a form, a trip or a schedule. */
export function toOffer(
  driverId: string,
  input: Omit<OfferInput, 'vehicleId'>,
): Offer {
  return {
    ...routeBetween(startOf(input), endOf(input)),
    driverId,
    seats: input.seats,
    fuelCost: input.fuelCost,
    notes: input.notes ?? '',
    circleIds: input.circleIds ?? [],
    womenOnly: input.womenOnly ?? false,
  };
}

export function checkSeatsInVehicle(
  seats: number,
  vehicle: { seats: number },
): void {
  if (seats > vehicle.seats) {
    refuseField('seats', 'more_seats_than_vehicle', { max: vehicle.seats });
  }
}

/**
 * Returns the car to ride in. An audience that `current` already has stands,
 * so that leaving a circle doesn't bar other edits.
 */
export function checkOffer(
  offer: Offer,
  driver: Viewer,
  vehicle: VehicleRecord | null | undefined,
  current?: Offer,
): TripVehicle {
  if (vehicle?.ownerId !== driver.id) refuseAt('vehicleId', 'unknown_vehicle');
  checkSeatsInVehicle(offer.seats, vehicle);
  if (distanceM(startOf(offer), endOf(offer)) < SAME_PLACE_M) {
    refuseField('toAddress', 'same_start_and_end');
  }
  if (offer.womenOnly && !current?.womenOnly && driver.gender !== 'female') {
    refuseField('womenOnly', 'women_drivers_only');
  }
  const allowed = [...driver.circleIds, ...(current?.circleIds ?? [])];
  if (offer.circleIds.some((id) => !allowed.includes(id))) {
    refuseAt('circleIds', 'unknown_circle');
  }
  return toTripVehicle(vehicle);
}

export function checkDeparture(departAt: Instant, now: Instant): void {
  if (departAt <= now) refuseField('departAt', 'in_the_past');
  if (toCairo(departAt).localDate > aYearAfter(toCairo(now).localDate)) {
    refuseField('departAt', 'too_far_ahead');
  }
}

/** Everything about a trip that its driver or its schedule decides. */
export interface TripPlan {
  offer: Offer;
  vehicle: TripVehicle;
  departAt: Instant;
}

export function plannedFields({
  offer,
  vehicle,
  departAt,
}: TripPlan): Offer &
  Pick<
    TripRecord,
    'vehicle' | 'vehicleId' | 'departAt' | 'localDate' | 'localTime'
  > {
  return {
    ...toOffer(offer.driverId, offer),
    ...toCairo(departAt),
    departAt,
    vehicle,
    vehicleId: vehicle.id,
  };
}

/** Adds a trip whose plan was already checked. */
export function addTrip(
  ledger: Ledger,
  plan: TripPlan,
  scheduleId: string | null = null,
): TripRecord {
  return ledger.putTrip({
    ...plannedFields(plan),
    id: ledger.newId(),
    scheduleId,
    editedSingly: false,
    seatsTaken: 0,
    status: 'scheduled',
    reason: null,
    startedAt: null,
    endedAt: null,
    createdAt: ledger.now,
  });
}

export function publishTrip(
  ledger: Ledger,
  driverId: string,
  input: TripInput,
  chosenVehicle: VehicleRecord | null | undefined,
): TripRecord {
  const offer = toOffer(driverId, input);
  const vehicle = checkOffer(offer, ledger.person(driverId), chosenVehicle);
  const departAt = toInstant(input.departAt);
  checkDeparture(departAt, ledger.now);
  return addTrip(ledger, { offer, vehicle, departAt });
}
