// The SQL twin of `goesTheSameWay` in common.
import {
  EARTH_RADIUS_M,
  type RouteEnds,
  SEARCH_RADIUS_M,
} from '@carpool/common';
import { sql } from 'kysely';
import type { Sql } from '../core/database/database.ts';

const RADIUS_HAVERSINE = Math.sin(SEARCH_RADIUS_M / EARTH_RADIUS_M / 2) ** 2;

/** The alias of a table with `from_lat` and its kin, or the values themselves. */
type Ends = string | RouteEnds;

function pointOf(ends: Ends, end: 'from' | 'to'): (Sql | number)[] {
  return typeof ends === 'string'
    ? [sql.raw(`${ends}.${end}_lat`), sql.raw(`${ends}.${end}_lng`)]
    : [ends[`${end}Lat`], ends[`${end}Lng`]];
}

export function goesTheSameWaySql(alias: string, other: Ends): Sql {
  const [starts, ends] = (['from', 'to'] as const).map((end) => {
    const [lat, lng] = pointOf(alias, end);
    const [otherLat, otherLng] = pointOf(other, end);
    return sql`sin(radians(${lat} - ${otherLat}) / 2) ^ 2
      + cos(radians(${otherLat})) * cos(radians(${lat})) * sin(radians(${lng} - ${otherLng}) / 2) ^ 2
      <= ${sql.lit(RADIUS_HAVERSINE)}::float8`;
  });
  return sql`(${starts} and ${ends})`;
}
