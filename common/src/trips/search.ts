// The search rule, and the grid that lets an index answer it.
import { type Instant, MINUTE } from '../core/calendar.ts';
import { integer } from '../core/fields.ts';
import {
  distanceM,
  EARTH_RADIUS_M,
  type LatLng,
  type RouteEnds,
  toRadians,
} from '../core/point.ts';
import { isOfferedTo, type Viewer } from '../trust/visibility.ts';
import { freeSeats, type TripRecord } from './records.ts';

export const SEARCH_RADIUS_M = 2000;
export const SEARCH_WINDOW = { min: 15, default: 30, max: 120 } as const;
export const searchWindowField = integer(SEARCH_WINDOW.min, SEARCH_WINDOW.max);

export interface SearchInput extends RouteEnds {
  /** The wanted departure with its time; Cairo time if it has no offset. */
  date: string;
  /** Minutes either side. */
  window?: number;
}

export interface RideSearch extends RouteEnds {
  wantedAt: Instant;
  windowMinutes: number;
}

function endsOf(route: RouteEnds): [LatLng, LatLng] {
  return [
    { lat: route.fromLat, lng: route.fromLng },
    { lat: route.toLat, lng: route.toLng },
  ];
}

export function goesTheSameWay(a: RouteEnds, b: RouteEnds): boolean {
  const [fromA, toA] = endsOf(a);
  const [fromB, toB] = endsOf(b);
  return (
    distanceM(fromA, fromB) <= SEARCH_RADIUS_M &&
    distanceM(toA, toB) <= SEARCH_RADIUS_M
  );
}

/** Whether search would offer this trip to the viewer, route and time aside. */
export function isFindable(
  trip: TripRecord,
  viewer: Viewer,
  now: Instant,
): boolean {
  return (
    trip.status === 'scheduled' &&
    trip.departAt > now &&
    freeSeats(trip) > 0 &&
    trip.driverId !== viewer.id &&
    isOfferedTo(trip, viewer)
  );
}

/** Closest departure first. */
export function findRides(
  trips: TripRecord[],
  search: RideSearch,
  viewer: Viewer,
  now: Instant,
): TripRecord[] {
  const gap = (trip: TripRecord): number =>
    Math.abs(trip.departAt - search.wantedAt);
  return trips
    .filter(
      (trip) =>
        isFindable(trip, viewer, now) &&
        gap(trip) <= search.windowMinutes * MINUTE &&
        goesTheSameWay(trip, search),
    )
    .sort((a, b) => gap(a) - gap(b) || (a.id < b.id ? -1 : 1));
}

// Cells of 0.04°, about 4.4 × 3.9 km in Cairo. Stored rows depend on these numbers.
const CELLS_PER_DEGREE = 25;
const CELLS_PER_AXIS = 1000;
const RADIUS_DEGREES = SEARCH_RADIUS_M / EARTH_RADIUS_M / toRadians(1);

function gridLine(degrees: number): number {
  return Math.floor(degrees * CELLS_PER_DEGREE);
}

function pack(fromCell: number, toCell: number): number {
  return fromCell * CELLS_PER_AXIS ** 2 + toCell;
}

function cellOf({ lat, lng }: LatLng): number {
  return gridLine(lat) * CELLS_PER_AXIS + gridLine(lng);
}

function cellsAround({ lat, lng }: LatLng): number[] {
  const lngReach = RADIUS_DEGREES / Math.cos(toRadians(lat + RADIUS_DEGREES));
  const cells: number[] = [];
  const lastRow = gridLine(lat + RADIUS_DEGREES);
  const lastColumn = gridLine(lng + lngReach);
  for (let row = gridLine(lat - RADIUS_DEGREES); row <= lastRow; row++) {
    for (
      let column = gridLine(lng - lngReach);
      column <= lastColumn;
      column++
    ) {
      cells.push(row * CELLS_PER_AXIS + column);
    }
  }
  return cells;
}

/** One number for the cells that a route starts and ends in. */
export function cellPairOf(route: RouteEnds): number {
  const [from, to] = endsOf(route);
  return pack(cellOf(from), cellOf(to));
}

/** The cell pair of every route that goes the same way is among these. */
export function cellPairsNear(route: RouteEnds): number[] {
  const [from, to] = endsOf(route);
  const toCells = cellsAround(to);
  return cellsAround(from).flatMap((fromCell) =>
    toCells.map((toCell) => pack(fromCell, toCell)),
  );
}
