// The one seat rule. Manual, bulk, trusted and standing accepts all end here.
import { type Instant, MINUTE } from '../core/calendar.ts';
import { refuse } from '../problems/refusal.ts';
import { isOfferedTo, type Viewer } from '../trust/visibility.ts';
import type { Ledger } from './ledger.ts';
import { tell } from './notify.ts';
import {
  closedRequest,
  freeSeats,
  holdsSeat,
  isOpenRequest,
  type RequestReason,
  type RequestRecord,
  type TripRecord,
} from './records.ts';

/** A rider can't hold seats on two trips that depart closer than this. */
export const SEAT_CLASH_SPAN = 30 * MINUTE;

function clashingRequests(
  ledger: Ledger,
  riderId: string,
  trip: { id: string; departAt: Instant },
): RequestRecord[] {
  return ledger
    .requestsBy(riderId)
    .filter(
      (other) =>
        other.tripId !== trip.id &&
        Math.abs(other.departAt - trip.departAt) < SEAT_CLASH_SPAN,
    );
}

export function isBookedElsewhere(
  ledger: Ledger,
  riderId: string,
  trip: { id: string; departAt: Instant },
): boolean {
  return clashingRequests(ledger, riderId, trip).some(holdsSeat);
}

export function checkSeatsFit(
  ledger: Ledger,
  trip: TripRecord,
  { passengerId, seats }: Pick<RequestRecord, 'passengerId' | 'seats'>,
): void {
  const free = freeSeats(trip);
  if (seats > free) refuse('not_enough_seats', { free });
  if (isBookedElsewhere(ledger, passengerId, trip)) {
    refuse('rider_double_booked');
  }
}

/** Seats a pending request. It tells only those whom that shuts out. */
export function takeSeats(
  ledger: Ledger,
  request: RequestRecord,
): RequestRecord {
  const trip = ledger.trip(request.tripId);
  checkSeatsFit(ledger, trip, request);

  const orders = ledger.requestsOn(trip.id).map((other) => other.pickupOrder);
  const seated = ledger.putRequest({
    ...request,
    status: 'accepted',
    pickupOrder: Math.max(0, ...orders) + 1,
    decidedAt: ledger.now,
  });
  ledger.putTrip({ ...trip, seatsTaken: trip.seatsTaken + request.seats });
  expirePendingIfFull(ledger, trip.id);

  for (const other of clashingRequests(ledger, request.passengerId, trip)) {
    if (other.status !== 'pending') continue;
    const closed = closeRequest(ledger, other, 'booked_elsewhere');
    tell(ledger, 'driver', closed, 'request_cancelled', {
      reason: 'booked_elsewhere',
    });
  }
  return seated;
}

/** Writes down a closed request, with the driver as its rider could see them then. */
export function putClosed(
  ledger: Ledger,
  closed: RequestRecord,
): RequestRecord {
  const { displayName, gender, photoId, tripsCompleted } = ledger.person(
    closed.driverId,
  );
  const driver = { displayName, gender, photoId, tripsCompleted };
  const tripAtClose = closed.tripAtClose && { ...closed.tripAtClose, driver };
  return ledger.putRequest({ ...closed, tripAtClose });
}

/** Closes an open request and frees its seats. The caller tells its two sides. */
export function closeRequest(
  ledger: Ledger,
  request: RequestRecord,
  reason: RequestReason,
  message = '',
): RequestRecord {
  const before = ledger.trip(request.tripId);
  const trip = holdsSeat(request)
    ? ledger.putTrip({
        ...before,
        seatsTaken: before.seatsTaken - request.seats,
      })
    : before;
  const closed = putClosed(ledger, {
    ...closedRequest(request, trip, reason, ledger.now),
    message,
  });
  announceFreedSeats(ledger, before);
  return closed;
}

export function expirePending(
  ledger: Ledger,
  tripId: string,
  reason: 'trip_full' | 'trip_ended',
): void {
  for (const request of ledger.requestsOn(tripId)) {
    if (request.status !== 'pending') continue;
    const closed = closeRequest(ledger, request, reason);
    tell(ledger, 'rider', closed, 'request_expired', { reason });
  }
}

export function expirePendingIfFull(ledger: Ledger, tripId: string): void {
  if (freeSeats(ledger.trip(tripId)) === 0) {
    expirePending(ledger, tripId, 'trip_full');
  }
}

/** Whether a rider whose request has closed could still be brought back to the trip. */
export function isOpenTo(
  ledger: Ledger,
  trip: TripRecord,
  riderId: string,
): boolean {
  const rider = ledger.person(riderId);
  return !rider.isClosed && isOfferedTo(trip, rider);
}

/** If `before` was full and no longer is, those it shut out may ask again. */
export function announceFreedSeats(ledger: Ledger, before: TripRecord): void {
  const trip = ledger.trip(before.id);
  const takesRequests =
    trip.status === 'scheduled' && trip.departAt > ledger.now;
  if (freeSeats(before) > 0 || freeSeats(trip) === 0 || !takesRequests) return;

  const latestByRider = new Map(
    ledger.requestsOn(trip.id).map((request) => [request.passengerId, request]),
  );
  for (const request of latestByRider.values()) {
    if (
      request.reason === 'trip_full' &&
      isOpenTo(ledger, trip, request.passengerId)
    ) {
      tell(ledger, 'rider', request, 'seat_freed');
    }
  }
}

/** An open request keeps a trip readable after it is hidden from its rider. */
export function mayReadTrip(
  trip: TripRecord,
  viewer: Viewer,
  ownRequests: RequestRecord[],
): boolean {
  return isOfferedTo(trip, viewer) || ownRequests.some(isOpenRequest);
}
