// What searching a route would find: the count on its tile, and its first ride.
import { fromCairo, toCairo } from '../core/cairo-time.ts';
import {
  addDays,
  DAY,
  type Instant,
  MINUTE,
  type WallClock,
} from '../core/calendar.ts';
import { routeBetween, type RouteEnds } from '../core/point.ts';
import { HORIZON_DAYS } from '../schedules/timetable.ts';
import {
  findRides,
  isFindable,
  SEARCH_WINDOW,
  type SearchedTrip,
} from '../trips/search.ts';
import type { SavedRoute } from './saved-route.ts';
import {
  isUsualDay,
  nextUsualDeparture,
  usualDepartureAround,
} from './usual-times.ts';

/** A count stops here, and then means "at least". */
export const MOST_RIDES_COUNTED = 50;

const REACH = SEARCH_WINDOW.default * MINUTE;
const BEYOND_ANY_TRIP = 367 * DAY;

/** An item of `GET /routes/rides`: what searching the route at `departure` finds. */
export interface RouteRides {
  routeId: string;
  /** The usual departure that is due. Without a usual time, the soonest ride's, if there is one. */
  departure?: WallClock;
  count: number;
}

/** The reply of `GET /routes/first-ride`. */
export interface FirstRide {
  departure?: WallClock;
}

export type CountedTrip = SearchedTrip & { id: string };
export type Span = [earliest: Instant, latest: Instant];

/** Every trip from the start of this instant's day on. */
export function spanFromDayOf(at: Instant): Span {
  return [fromCairo(toCairo(at).localDate, '00:00'), at + BEYOND_ANY_TRIP];
}

/** `trips` are those that may be suggested to the viewer. */
export function firstRide(
  ends: RouteEnds,
  trips: CountedTrip[],
  viewerId: string,
  now: Instant,
): Instant | undefined {
  return trips
    .filter((trip) => isFindable(trip, ends, viewerId, now))
    .map(({ departAt }) => departAt)
    .sort((a, b) => a - b)[0];
}

/** For someone running late, the departure that has just passed. Then the next. */
function usualDepartures(route: SavedRoute, now: Instant): Instant[] {
  const clock = toCairo(now);
  return [usualDepartureAround(route, clock), nextUsualDeparture(route, clock)]
    .filter((usual) => usual !== undefined)
    .map(({ localDate, localTime }) => fromCairo(localDate, localTime));
}

/** Every ride that the count could rest on leaves within one of these. */
export function spansToCount(route: SavedRoute, now: Instant): Span[] {
  if (route.usualTime) {
    return usualDepartures(route, now).map((at) => [at - REACH, at + REACH]);
  }
  const today = toCairo(now).localDate;
  const days = Array.from({ length: HORIZON_DAYS }, (_, n) => addDays(today, n))
    .filter((date) => isUsualDay(route, date))
    .map((date): Span => [
      fromCairo(date, '00:00') - REACH,
      fromCairo(date, '23:59') + REACH + MINUTE,
    ]);
  // No schedule reaches further, so the rides from there on are few.
  const beyond = fromCairo(addDays(today, HORIZON_DAYS), '00:00');
  return [...days, [beyond - REACH, now + BEYOND_ANY_TRIP]];
}

/** `trips` are those that may be suggested to the route's owner. */
export function countRides(
  route: SavedRoute,
  trips: CountedTrip[],
  now: Instant,
): RouteRides {
  const ends = routeBetween(route.from, route.to);
  const onItsDays = (): CountedTrip[] =>
    trips.filter(({ departAt }) =>
      isUsualDay(route, toCairo(departAt).localDate),
    );
  const times = route.usualTime
    ? usualDepartures(route, now)
    : [firstRide(ends, onItsDays(), route.userId, now)].filter(
        (at) => at !== undefined,
      );
  const counts = times.map((wantedAt) => {
    const search = { ...ends, wantedAt, windowMinutes: SEARCH_WINDOW.default };
    const { length } = findRides(trips, search, route.userId, now);
    return {
      departure: toCairo(wantedAt),
      count: Math.min(length, MOST_RIDES_COUNTED),
    };
  });
  const due = counts.find(({ count }) => count > 0) ?? counts.at(-1);
  return { routeId: route.id, count: 0, ...due };
}
