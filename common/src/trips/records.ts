// A trip and its seat requests as they are stored.
import type { Instant, WallClock } from '../core/calendar.ts';
import type { Point, RoutePoints } from '../core/point.ts';
import type { RequestReason } from '../problems/trips.ts';
import type { Audience } from '../trust/visibility.ts';
import type { PersonRecord } from '../users/user.ts';
import type { TripVehicle } from '../vehicles/vehicle.ts';

export type { RequestReason };

export const TRIP_SCOPES = ['upcoming', 'active', 'past'] as const;
export const REQUEST_STATUSES = [
  'pending',
  'accepted',
  'declined',
  'cancelled',
  'expired',
  'pickedUp',
] as const;
export const HELD_STATUSES = ['accepted', 'pickedUp'] as const;
export const OPEN_STATUSES = ['pending', ...HELD_STATUSES] as const;

export type TripScope = (typeof TRIP_SCOPES)[number];
export type RequestStatus = (typeof REQUEST_STATUSES)[number];
export type TripStatus = 'scheduled' | 'active' | 'completed' | 'cancelled';
export type TripReason =
  'driver_cancelled' | 'not_started' | 'schedule_changed';

/** What a driver offers, on one trip or on every trip of a schedule. */
export interface Offer extends RoutePoints, Audience {
  seats: number;
  fuelCost: number;
  notes: string;
}

export interface TripRecord extends Offer, WallClock {
  id: string;
  vehicleId: string;
  vehicle: TripVehicle;
  scheduleId: string | null;
  /** The driver changed this trip alone, so its schedule leaves it be. */
  editedSingly: boolean;
  departAt: Instant;
  seatsTaken: number;
  status: TripStatus;
  reason: TripReason | null;
  startedAt: Instant | null;
  endedAt: Instant | null;
  createdAt: Instant;
}

export interface ClosedTrip extends TripRecord {
  /** Absent until the closing is written down, and once the driver's account is deleted. */
  driver?: Pick<
    PersonRecord,
    'displayName' | 'gender' | 'photoId' | 'tripsCompleted'
  >;
}

export interface RequestRecord {
  id: string;
  tripId: string;
  passengerId: string;
  /** Copied from the trip, so that lists need no join. */
  driverId: string;
  /** Follows the trip while the request is open. */
  departAt: Instant;
  standingSeatId: string | null;
  seats: number;
  note: string;
  pickup: Point | null;
  /** Lowest is picked up first. */
  pickupOrder: number;
  status: RequestStatus;
  reason: RequestReason | null;
  /** The words of whoever decided last. */
  message: string;
  /** All that a closed request shows, so that it can't be used to follow a driver. */
  tripAtClose: ClosedTrip | null;
  createdAt: Instant;
  decidedAt: Instant | null;
}

export function holdsSeat(request: { status: RequestStatus }): boolean {
  return HELD_STATUSES.some((status) => status === request.status);
}

export function isOpenRequest(request: { status: RequestStatus }): boolean {
  return OPEN_STATUSES.some((status) => status === request.status);
}

export function isOver(trip: { status: TripStatus }): boolean {
  return trip.status === 'completed' || trip.status === 'cancelled';
}

/** Waiting or booked, with the rider not yet in the car. Until then either side may call it off. */
export function isStillAhead(
  request: { status: RequestStatus },
  trip: { status: TripStatus },
): boolean {
  return (
    isOpenRequest(request) && request.status !== 'pickedUp' && !isOver(trip)
  );
}

export function freeSeats(trip: { seats: number; seatsTaken: number }): number {
  return trip.seats - trip.seatsTaken;
}

export function closedRequest(
  request: RequestRecord,
  trip: TripRecord,
  reason: RequestReason,
  at: Instant,
): RequestRecord {
  const expires = ['trip_full', 'trip_departed', 'trip_ended'].includes(reason);
  const status =
    reason === 'declined' ? reason : expires ? 'expired' : 'cancelled';
  return { ...request, status, reason, tripAtClose: trip, decidedAt: at };
}
