import {
  addDays,
  type Instant,
  type LocalTime,
  type WallClock,
  weekdayOf,
} from '../core/calendar.ts';
import { flagField, integer, setOf, timeField } from '../core/fields.ts';
import type { LatLng, Point } from '../core/point.ts';
import { isSameSpot, type Place, placeFields } from './place.ts';

export const savedRouteFields = {
  label: placeFields.label,
  usualTime: timeField,
  weekdays: setOf(integer(0, 6), { max: 7 }),
  alert: flagField,
};

/** Each end is a saved place's id, or a point. Null clears the time or the days. */
export interface SavedRouteInput {
  label: string;
  fromPlaceId?: string;
  toPlaceId?: string;
  from?: Point;
  to?: Point;
  usualTime?: LocalTime | null;
  weekdays?: number[] | null;
  alert?: boolean;
}

interface SavedRouteCore {
  id: string;
  userId: string;
  label: string;
  fromPlaceId: string;
  toPlaceId: string;
  /** Empty for any day. */
  weekdays: number[];
  alert: boolean;
}

export interface SavedRouteRecord extends SavedRouteCore {
  usualTime: LocalTime | null;
  createdAt: Instant;
}

export interface SavedRoute extends SavedRouteCore {
  usualTime?: LocalTime;
  from: Place;
  to: Place;
  createdAt: string;
}

/** An item of `GET /routes/rides`: what searching the route at `departure` finds. */
export interface RouteRides {
  routeId: string;
  /** The next usual departure. Without a usual time, the soonest ride's, if there is one. */
  departure?: WallClock;
  count: number;
}

export function nextUsualDeparture(
  { usualTime, weekdays }: { usualTime?: LocalTime | null; weekdays: number[] },
  now: WallClock,
): WallClock | undefined {
  if (!usualTime) return undefined;
  let localDate = addDays(now.localDate, usualTime > now.localTime ? 0 : 1);
  while (weekdays.length && !weekdays.includes(weekdayOf(localDate))) {
    localDate = addDays(localDate, 1);
  }
  return { localDate, localTime: usualTime };
}

export function savedRouteBetween(
  routes: SavedRoute[],
  from: LatLng,
  to: LatLng,
): SavedRoute | undefined {
  return routes.find(
    (route) => isSameSpot(route.from, from) && isSameSpot(route.to, to),
  );
}

export function routesThrough<Route extends SavedRouteCore>(
  routes: Route[],
  placeId: string,
): Route[] {
  return routes.filter(({ fromPlaceId, toPlaceId }) =>
    [fromPlaceId, toPlaceId].includes(placeId),
  );
}
