// The grid that lets one index find the routes near a route.
import {
  EARTH_RADIUS_M,
  endsOf,
  type LatLng,
  type RouteEnds,
  toRadians,
} from '../core/point.ts';
import { SEARCH_RADIUS_M } from './search.ts';

// Cells of 0.04°, about 4.4 × 3.9 km in Cairo. Stored rows depend on these numbers.
const CELLS_PER_DEGREE = 25;
const CELLS_PER_AXIS = 1000;
/** The search radius, in degrees of latitude. */
export const RADIUS_DEGREES = SEARCH_RADIUS_M / EARTH_RADIUS_M / toRadians(1);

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
