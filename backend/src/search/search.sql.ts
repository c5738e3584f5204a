// Answers `findRides` in common from one index: cell pair, then time.
import { sql } from 'kysely';
import type { Database, Sql } from '../core/database/database.ts';
import { goesTheSameWaySql } from '../trips/same-way.sql.ts';
import { tripRowColumns } from '../trips/trip-source.sql.ts';
import { isOfferedToSql } from '../trust/visibility.sql.ts';

export const SEARCH_PARAMETERS = [
  'viewerId',
  'fromLat',
  'fromLng',
  'toLat',
  'toLng',
  'wantedAt',
  'cellPairs',
  'earliest',
  'latest',
  'afterGap',
  'afterId',
  'rowLimit',
] as const;

export type SearchParameter = (typeof SEARCH_PARAMETERS)[number];

export function searchSql(
  db: Database,
  given: Record<SearchParameter, Sql>,
): Sql {
  const viewerId = sql`${given.viewerId}::uuid`;
  const gap = sql`abs(round(date_part('epoch', t.depart_at) * 1000) - ${given.wantedAt})`;
  // A value behind a subquery is hidden from the planner, which then keeps one plan for all searches.
  const opaque = (value: Sql, type: string): Sql =>
    sql`(select ${value}::${sql.raw(type)})`;
  return sql`
    select ${tripRowColumns(db, viewerId)} from trip t, (select ${given.fromLat}::float8 from_lat, ${given.fromLng}::float8 from_lng,
      ${given.toLat}::float8 to_lat, ${given.toLng}::float8 to_lng) wanted
    where t.cell_pair = any(${opaque(given.cellPairs, 'float8[]')}::float8[])
      and t.depart_at between ${opaque(given.earliest, 'timestamptz')} and ${opaque(given.latest, 'timestamptz')}
      and t.status = 'scheduled' and t.seats_taken < t.seats and t.driver_id <> ${viewerId}
      and ${goesTheSameWaySql('t', 'wanted')}
      and ${isOfferedToSql('t', viewerId)}
      and (${gap}, t.id) > (${given.afterGap}::float8, ${given.afterId}::uuid)
    order by ${gap}, t.id limit ${opaque(given.rowLimit, 'int')}`;
}
