// What a shown trip is to its reader.
import type { Instant } from '../core/calendar.ts';
import type { Trip } from './present.ts';
import { freeSeats, holdsSeat, type TripScope } from './records.ts';

/** The reader drives it, or holds a seat on it. */
export function isAboard(
  { driverId, myRequest }: Trip,
  readerId: string,
): boolean {
  return (
    driverId === readerId || (myRequest !== undefined && holdsSeat(myRequest))
  );
}

/** What a seat costs the reader, or would if they joined. */
export function shareFor(trip: Trip, readerId: string): number {
  return isAboard(trip, readerId) || freeSeats(trip) === 0
    ? trip.costShare
    : trip.costShareIfJoined;
}

/** The tab of My Trips for a result of `presentMyTrip`. */
export function scopeOf(trip: Trip, now: Instant): TripScope {
  const isLeftOut = trip.myRequest !== undefined && !holdsSeat(trip.myRequest);
  const untilItsTime = Date.parse(trip.departAt) > now ? 'upcoming' : 'past';
  switch (trip.status) {
    case 'scheduled':
      return isLeftOut ? untilItsTime : 'upcoming';
    case 'cancelled':
      return untilItsTime;
    case 'active':
      return isLeftOut ? 'past' : 'active';
    case 'completed':
      return 'past';
  }
}

/** The reader's own skip, pause or edit of a schedule called it off, so it is no news to them. */
export function isOwnDayOff(trip: Trip, readerId: string): boolean {
  return trip.driverId === readerId && trip.reason === 'schedule_changed';
}
