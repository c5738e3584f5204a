// The candidates for `findRides` in common, in its order, from one index: cell pair, then time.
import { sql } from 'kysely';
import type { Database, Sql } from '../core/database/database.ts';
import { isCandidateSql } from '../trips/candidates.sql.ts';
import { tripRowColumns } from '../trips/trip-source.sql.ts';

export const SEARCH_PARAMETERS = {
  viewerId: 'uuid',
  fromLat: 'float8',
  fromLng: 'float8',
  toLat: 'float8',
  toLng: 'float8',
  wantedAt: 'float8',
  cellPairs: 'float8[]',
  circlesOnly: 'boolean',
  earliest: 'float8',
  latest: 'float8',
  afterGap: 'float8',
  afterId: 'uuid',
  rowLimit: 'int',
  now: 'float8',
};

export type SearchParameter = keyof typeof SEARCH_PARAMETERS;

export function searchSql(
  db: Database,
  given: Record<SearchParameter, Sql>,
): Sql {
  const { viewerId } = given;
  const gap = sql`abs(round(date_part('epoch', t.depart_at) * 1000) - ${given.wantedAt})`;
  return sql`
    select ${tripRowColumns(db, viewerId, sql`to_timestamp(${given.now} / 1000)`)}
    from trip t, (select ${given.fromLat} from_lat, ${given.fromLng} from_lng,
      ${given.toLat} to_lat, ${given.toLng} to_lng) wanted
    where ${isCandidateSql(viewerId, 'wanted', given.cellPairs, given.circlesOnly)}
      and t.depart_at between to_timestamp(${given.earliest} / 1000) and to_timestamp(${given.latest} / 1000)
      and (${gap}, t.id) > (${given.afterGap}, ${given.afterId})
    order by ${gap}, t.id limit ${given.rowLimit}`;
}
