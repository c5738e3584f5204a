// Narrows the rows that the search rule has to judge. It may let too many through, never too few.
import { RADIUS_DEGREES } from '@carpool/common';
import { sql } from 'kysely';
import type { Sql } from '../core/database/database.ts';
import { isSuggestedToSql } from '../trust/visibility.sql.ts';

const REACH = sql.lit(RADIUS_DEGREES * 1.001);

/** Both aliases have `from_lat` and its kin. The map is taken as flat, at its most shrunken. */
export function hasEndsNearSql(alias: string, other: string): Sql {
  const ends = ['from', 'to'].map((end) => {
    const [lat, lng, otherLat, otherLng] = [alias, other].flatMap((row) =>
      ['lat', 'lng'].map((axis) => sql.raw(`${row}.${end}_${axis}`)),
    );
    return sql`(${lat} - ${otherLat}) ^ 2
      + ((${lng} - ${otherLng}) * cosd(${otherLat} + ${REACH})) ^ 2 <= ${REACH}::float8 ^ 2`;
  });
  return sql.join(ends, sql` and `);
}

/**
 * The trips `t` near the route that `wanted` names, whose `cellPairsNear` are given, that may be
 * suggested to the viewer. The caller bounds the departure, which the index needs too.
 */
export function isCandidateSql(
  viewerId: Sql,
  wanted: string,
  cellPairs: Sql,
  circlesOnly?: Sql,
): Sql {
  return sql`t.cell_pair = any(${cellPairs}) and t.status = 'scheduled' and t.seats_taken < t.seats
    and ${hasEndsNearSql('t', wanted)} and ${isSuggestedToSql('t', viewerId, circlesOnly)}`;
}
