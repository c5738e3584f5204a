// A trip's life after publishing: start, end, cancel, and its deadlines.
import type { Instant } from '../core/calendar.ts';
import { refuse } from '../problems/refusal.ts';
import { startOpensAt } from './deadlines.ts';
import type { Ledger } from './ledger.ts';
import { describeTrip, tell } from './notify.ts';
import {
  closedRequest,
  holdsSeat,
  isOpenRequest,
  type TripReason,
  type TripRecord,
  type TripStatus,
} from './records.ts';
import { expirePending, mayReadTrip, putClosed } from './seats.ts';

export function readableTrip(
  ledger: Ledger,
  userId: string,
  tripId: string,
): TripRecord {
  const trip = ledger.trip(tripId);
  const own = ledger.requestsOf(userId, tripId);
  return mayReadTrip(trip, ledger.person(userId), own)
    ? trip
    : refuse('not_found');
}

export function ownTrip(
  ledger: Ledger,
  driverId: string,
  tripId: string,
): TripRecord {
  const trip = readableTrip(ledger, driverId, tripId);
  return trip.driverId === driverId ? trip : refuse('forbidden');
}

const REFUSAL_IN_STATUS = {
  scheduled: 'trip_not_started',
  active: 'trip_already_started',
  completed: 'trip_ended',
  cancelled: 'trip_cancelled',
} as const satisfies Record<TripStatus, string>;

export function checkStatus(trip: TripRecord, ...allowed: TripStatus[]): void {
  if (!allowed.includes(trip.status)) refuse(REFUSAL_IN_STATUS[trip.status]);
}

export function checkScheduled(trip: TripRecord): void {
  checkStatus(trip, 'scheduled');
}

export function isTimeToStart(departAt: Instant, now: Instant): boolean {
  return now >= startOpensAt(departAt);
}

/** The ledger must hold the driver's active trips. */
export function startTrip(
  ledger: Ledger,
  driverId: string,
  tripId: string,
): TripRecord {
  const trip = ownTrip(ledger, driverId, tripId);
  if (trip.status === 'active') return trip;
  checkScheduled(trip);
  if (!isTimeToStart(trip.departAt, ledger.now)) refuse('too_early_to_start');
  const isDriving = ledger
    .trips()
    .some((other) => other.driverId === driverId && other.status === 'active');
  if (isDriving) refuse('another_trip_active');

  for (const request of ledger.requestsOn(tripId).filter(holdsSeat)) {
    tell(ledger, 'rider', request, 'trip_started');
  }
  return ledger.putTrip({ ...trip, status: 'active', startedAt: ledger.now });
}

function countCompletion(ledger: Ledger, trip: TripRecord): void {
  const riders = ledger
    .requestsOn(trip.id)
    .filter((request) => request.status === 'pickedUp')
    .map((request) => request.passengerId);
  ledger.completedBy.push(trip.driverId, ...riders);
}

export function endTrip(
  ledger: Ledger,
  driverId: string,
  tripId: string,
): TripRecord {
  const trip = ownTrip(ledger, driverId, tripId);
  if (trip.status === 'completed') return trip;
  checkStatus(trip, 'active');
  countCompletion(ledger, trip);
  ledger.putTrip({ ...trip, status: 'completed', endedAt: ledger.now });
  expirePending(ledger, tripId, 'trip_ended');
  return ledger.trip(tripId);
}

/** Cancels a scheduled trip with its open requests, and tells those riders. */
export function callOffTrip(
  ledger: Ledger,
  tripId: string,
  reason: TripReason,
): TripRecord {
  const trip = ledger.trip(tripId);
  checkScheduled(trip);
  const open = ledger.requestsOn(tripId).filter(isOpenRequest);
  const cancelled = ledger.putTrip({
    ...trip,
    status: 'cancelled',
    reason,
    seatsTaken: 0,
    endedAt: ledger.now,
  });
  for (const request of open) {
    putClosed(
      ledger,
      closedRequest(request, cancelled, 'trip_cancelled', ledger.now),
    );
    tell(ledger, 'rider', request, 'trip_cancelled');
  }
  return cancelled;
}

export function cancelTrip(
  ledger: Ledger,
  driverId: string,
  tripId: string,
): TripRecord {
  const trip = ownTrip(ledger, driverId, tripId);
  return trip.status === 'cancelled'
    ? trip
    : callOffTrip(ledger, tripId, 'driver_cancelled');
}

/** Writes down what time has already done to a trip, and tells those concerned. */
export function recordDeadlines(ledger: Ledger, tripId: string): void {
  for (const request of ledger.requestsOn(tripId)) {
    if (request === ledger.recordedRequest(request.id)) continue;
    putClosed(ledger, request);
    if (request.status === 'expired') {
      tell(ledger, 'rider', request, 'request_expired', {
        reason: 'trip_departed',
      });
    } else {
      tell(ledger, 'rider', request, 'trip_cancelled', {
        reason: 'not_started',
      });
    }
  }

  const trip = ledger.trip(tripId);
  const recorded = ledger.recordedTrip(tripId);
  if (trip === recorded) return;
  ledger.putTrip(trip);
  if (trip.status === 'completed') {
    countCompletion(ledger, trip);
  } else if (recorded.seatsTaken > 0) {
    ledger.notices.push({
      userId: trip.driverId,
      actorId: null,
      kind: 'trip_cancelled',
      tripId,
      details: { ...describeTrip(trip), reason: 'not_started' },
    });
  }
}
