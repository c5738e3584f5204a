// The search rule. `grid.ts` lets an index narrow the trips that it has to judge.
import { type Instant, MINUTE } from '../core/calendar.ts';
import { integer } from '../core/fields.ts';
import { distanceM, endsOf, type RouteEnds } from '../core/point.ts';
import { freeSeats, type TripRecord } from './records.ts';

export const SEARCH_RADIUS_M = 2000;
export const SEARCH_WINDOW = { min: 15, default: 30, max: 120 } as const;
export const searchWindowField = integer(SEARCH_WINDOW.min, SEARCH_WINDOW.max);

export interface SearchInput extends RouteEnds {
  /** The wanted departure with its time; Cairo time if it has no offset. */
  date: string;
  /** Minutes either side. */
  window?: number;
  /** For this search, in place of the user's setting. */
  circlesOnly?: boolean;
}

export interface RideSearch extends RouteEnds {
  wantedAt: Instant;
  windowMinutes: number;
  circlesOnly?: boolean;
}

export function goesTheSameWay(a: RouteEnds, b: RouteEnds): boolean {
  const [fromA, toA] = endsOf(a);
  const [fromB, toB] = endsOf(b);
  return (
    distanceM(fromA, fromB) <= SEARCH_RADIUS_M &&
    distanceM(toA, toB) <= SEARCH_RADIUS_M
  );
}

/** All that the search rule reads of a trip. */
export type SearchedTrip = RouteEnds &
  Pick<TripRecord, 'driverId' | 'status' | 'departAt' | 'seats' | 'seatsTaken'>;

/** Whether a trip that may be suggested to the viewer serves their route, at whatever time. */
export function isFindable(
  trip: SearchedTrip,
  route: RouteEnds,
  viewerId: string,
  now: Instant,
): boolean {
  return (
    trip.status === 'scheduled' &&
    trip.departAt > now &&
    freeSeats(trip) > 0 &&
    trip.driverId !== viewerId &&
    goesTheSameWay(trip, route)
  );
}

export function gapTo(search: RideSearch, trip: SearchedTrip): number {
  return Math.abs(trip.departAt - search.wantedAt);
}

export function answersSearch(
  trip: SearchedTrip,
  search: RideSearch,
  viewerId: string,
  now: Instant,
): boolean {
  return (
    gapTo(search, trip) <= search.windowMinutes * MINUTE &&
    isFindable(trip, search, viewerId, now)
  );
}

/** Of the trips that may be suggested to the viewer, those that they asked for, closest departure first. */
export function findRides<Ride extends SearchedTrip & { id: string }>(
  trips: Ride[],
  search: RideSearch,
  viewerId: string,
  now: Instant,
): Ride[] {
  return trips
    .filter((trip) => answersSearch(trip, search, viewerId, now))
    .sort(
      (a, b) => gapTo(search, a) - gapTo(search, b) || (a.id < b.id ? -1 : 1),
    );
}
