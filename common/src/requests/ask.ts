import { integer, noteField } from '../core/fields.ts';
import {
  distanceM,
  type Point,
  type RoutePoints,
  startOf,
} from '../core/point.ts';
import { refuse, refuseField } from '../problems/refusal.ts';
import { barToAsking } from '../trips/ask-again.ts';
import type { Ledger } from '../trips/ledger.ts';
import { tell } from '../trips/notify.ts';
import { MAX_TRIP_SEATS } from '../trips/offer.ts';
import type { RequestRecord } from '../trips/records.ts';
import { checkScheduled, readableTrip } from '../trips/run-trip.ts';
import { SEARCH_RADIUS_M } from '../trips/search.ts';
import { checkSeatsFit, takeSeats } from '../trips/seats.ts';

export const requestFields = {
  seats: integer(1, MAX_TRIP_SEATS),
  note: noteField,
  message: noteField,
};

export interface RequestInput {
  seats: number;
  note?: string;
  pickup?: Point;
}

export function checkPickup(route: RoutePoints, pickup?: Point | null): void {
  if (pickup && distanceM(pickup, startOf(route)) > SEARCH_RADIUS_M) {
    refuseField('pickup', 'pickup_too_far');
  }
}

/** A shown request's own pickup point, or nothing if it is just the trip's start. */
export function chosenPickup(
  { pickup }: { pickup?: Point },
  route: RoutePoints,
): Point | undefined {
  return pickup && distanceM(pickup, startOf(route)) > 0 ? pickup : undefined;
}

/** Adds a pending request that `takeSeats` would seat now. It tells no one. */
export function addRequest(
  ledger: Ledger,
  passengerId: string,
  tripId: string,
  input: RequestInput,
  standingSeatId: string | null = null,
): RequestRecord {
  const trip = readableTrip(ledger, passengerId, tripId);
  if (trip.driverId === passengerId) refuse('own_trip');
  checkScheduled(trip);
  if (trip.departAt <= ledger.now) refuse('trip_departed');
  const bar = barToAsking(ledger.requestsOf(passengerId, tripId));
  if (bar) refuse(bar);
  checkPickup(trip, input.pickup);
  checkSeatsFit(ledger, trip, { passengerId, seats: input.seats });

  return ledger.putRequest({
    id: ledger.newId(),
    tripId,
    passengerId,
    driverId: trip.driverId,
    departAt: trip.departAt,
    standingSeatId,
    seats: input.seats,
    note: input.note ?? '',
    pickup: input.pickup ? { ...input.pickup } : null,
    pickupOrder: 0,
    status: 'pending',
    reason: null,
    message: '',
    tripAtClose: null,
    createdAt: ledger.now,
    decidedAt: null,
  });
}

/** A rider asks for one trip. One whom its driver trusts is seated at once. */
export function askForSeats(
  ledger: Ledger,
  passengerId: string,
  tripId: string,
  input: RequestInput,
): RequestRecord {
  const request = addRequest(ledger, passengerId, tripId, input);
  if (!ledger.person(passengerId).trustedByIds.includes(request.driverId)) {
    tell(ledger, 'driver', request, 'request_received');
    return request;
  }
  const seated = takeSeats(ledger, request);
  tell(ledger, 'driver', seated, 'rider_joined');
  tell(ledger, 'rider', seated, 'request_accepted');
  return seated;
}
