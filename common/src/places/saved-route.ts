import type { Instant, LocalTime } from '../core/calendar.ts';
import { flagField, integer, setOf, timeField } from '../core/fields.ts';
import {
  type LatLng,
  type Point,
  routeBetween,
  type RouteEnds,
} from '../core/point.ts';
import { goesTheSameWay } from '../trips/search.ts';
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

export function savedRouteBetween(
  routes: SavedRoute[],
  from: LatLng,
  to: LatLng,
): SavedRoute | undefined {
  return routes.find(
    (route) => isSameSpot(route.from, from) && isSameSpot(route.to, to),
  );
}

/** A saved route whose search would find a trip between these ends. */
export function savedRouteServedBy(
  routes: SavedRoute[],
  trip: RouteEnds,
): SavedRoute | undefined {
  return routes.find(({ from, to }) =>
    goesTheSameWay(trip, routeBetween(from, to)),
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
