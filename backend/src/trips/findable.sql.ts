import { sql } from 'kysely';
import type { Sql } from '../core/database/database.ts';
import { isOfferedToSql } from '../trust/visibility.sql.ts';
import { goesTheSameWaySql } from './same-way.sql.ts';

/**
 * The twin of `isFindable` for a trip `t` along the route that `wanted` names, whose
 * `cellPairsNear` are given. The caller bounds the departure, which the index needs too.
 */
export function isFindableSql(
  viewerId: Sql,
  wanted: string,
  cellPairs: Sql,
): Sql {
  return sql`t.cell_pair = any(${cellPairs})
    and t.status = 'scheduled' and t.seats_taken < t.seats and t.driver_id <> ${viewerId}
    and ${goesTheSameWaySql('t', wanted)} and ${isOfferedToSql('t', viewerId)}`;
}
