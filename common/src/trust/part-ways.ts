// What a block, a suspension or a deletion does to seats. No notice says which it was.
import type { Ledger } from '../trips/ledger.ts';
import { tell } from '../trips/notify.ts';
import { holdsSeat, isOver, type RequestRecord } from '../trips/records.ts';
import { callOffTrip } from '../trips/run-trip.ts';
import { closeRequest } from '../trips/seats.ts';

function closeWithoutCause(
  ledger: Ledger,
  request: RequestRecord,
  leaverId: string,
): void {
  const closed = closeRequest(ledger, request, 'unavailable');
  const details = { reason: 'unavailable' } as const;
  if (leaverId === request.passengerId) {
    tell(ledger, 'driver', closed, 'request_cancelled', details);
  } else {
    const kind = holdsSeat(request) ? 'rider_removed' : 'request_expired';
    tell(ledger, 'rider', closed, kind, details);
  }
}

/** Waiting or booked, with the rider not yet in the car. */
function requestsAhead(ledger: Ledger, riderId: string): RequestRecord[] {
  return ledger
    .requestsBy(riderId)
    .filter(({ status }) => status === 'pending' || status === 'accepted')
    .filter(({ tripId }) => !isOver(ledger.trip(tripId)));
}

/** A seat on a trip that has started stays, since the two may be about to meet. */
export function cancelSeatsBetween(
  ledger: Ledger,
  blockerId: string,
  blockedId: string,
): void {
  const between = [
    ...requestsAhead(ledger, blockerId).filter(
      ({ driverId }) => driverId === blockedId,
    ),
    ...requestsAhead(ledger, blockedId).filter(
      ({ driverId }) => driverId === blockerId,
    ),
  ];
  for (const request of between) {
    const hasStarted = ledger.trip(request.tripId).status === 'active';
    if (hasStarted && holdsSeat(request)) continue;
    closeWithoutCause(ledger, request, blockerId);
  }
}

/** The ledger must hold the user's trips that are not over, driven or asked for. */
export function isOnActiveTrip(ledger: Ledger, userId: string): boolean {
  const ridden = ledger.requestsBy(userId).filter(holdsSeat);
  return ledger
    .trips()
    .filter(({ status }) => status === 'active')
    .some(
      ({ id, driverId }) =>
        driverId === userId || ridden.some(({ tripId }) => tripId === id),
    );
}

/** Cancels the trips that a user would drive and the seats that they would take. */
export function withdrawRides(ledger: Ledger, userId: string): void {
  for (const trip of ledger.trips()) {
    if (trip.driverId === userId && trip.status === 'scheduled') {
      callOffTrip(ledger, trip.id, 'driver_cancelled');
    }
  }
  for (const request of requestsAhead(ledger, userId)) {
    closeWithoutCause(ledger, request, userId);
  }
}
