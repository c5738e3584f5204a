// What time alone does to trips and requests, whether or not a job has recorded it.
import { HOUR, type Instant, MINUTE } from '../core/calendar.ts';
import {
  closedRequest,
  isOpenRequest,
  type RequestRecord,
  type TripRecord,
} from './records.ts';

export const START_OPENS_BEFORE = 30 * MINUTE;
export const CANCEL_UNSTARTED_AFTER = 3 * HOUR;
export const AUTO_COMPLETE_AFTER = 6 * HOUR;
/** This long after its departure a trip is over, however late it started. */
export const OVER_AFTER = CANCEL_UNSTARTED_AFTER + AUTO_COMPLETE_AFTER;

export function startOpensAt(departAt: Instant): Instant {
  return departAt - START_OPENS_BEFORE;
}

/** When a started trip completes and its sharing stops, even if nobody ends it. */
export function sharingEndsAt(startedAt: Instant): Instant {
  return startedAt + AUTO_COMPLETE_AFTER;
}

/** Returns the same object when no deadline has passed. */
export function tripAsOf(trip: TripRecord, now: Instant): TripRecord {
  const abandonedAt = trip.departAt + CANCEL_UNSTARTED_AFTER;
  if (trip.status === 'scheduled' && now >= abandonedAt) {
    return {
      ...trip,
      status: 'cancelled',
      reason: 'not_started',
      seatsTaken: 0,
      endedAt: abandonedAt,
    };
  }
  const endedAt = sharingEndsAt(trip.startedAt ?? now);
  if (trip.status === 'active' && now >= endedAt) {
    return { ...trip, status: 'completed', endedAt };
  }
  return trip;
}

/** Returns the same object when no deadline has passed. */
export function requestAsOf(
  request: RequestRecord,
  storedTrip: TripRecord,
  now: Instant,
): RequestRecord {
  const trip = tripAsOf(storedTrip, now);
  if (request.status === 'pending' && now >= trip.departAt) {
    // As it stood at departure: nothing later may show through.
    const atDeparture: TripRecord = {
      ...storedTrip,
      status: 'scheduled',
      reason: null,
      startedAt: null,
      endedAt: null,
    };
    return closedRequest(request, atDeparture, 'trip_departed', trip.departAt);
  }
  if (isOpenRequest(request) && trip.status === 'cancelled') {
    return closedRequest(request, trip, 'trip_cancelled', trip.endedAt ?? now);
  }
  return request;
}
