// The SQL twin of `isOfferedTo` and `isSuggestedTo` in common, and the ties that they rest on.
import { sql } from 'kysely';
import type { Sql } from '../core/database/database.ts';

export function circleIdsOf(userId: Sql): Sql {
  return sql`array(select circle_id from circle_member where user_id = ${userId})`;
}

export function blockedIdsOf(userId: Sql): Sql {
  return sql`array(
    select blocked_id from block where blocker_id = ${userId}
    union all select blocker_id from block where blocked_id = ${userId})`;
}

/** `alias` names a trip or a schedule; `viewerId` is a value or a column. */
export function isOfferedToSql(alias: string, viewerId: Sql): Sql {
  const offer = sql.raw(alias);
  return sql`(${offer}.driver_id = ${viewerId} or (
    ${offer}.driver_id <> all(${blockedIdsOf(viewerId)})
    and (not ${offer}.women_only
      or (select gender from app_user where id = ${viewerId}) = 'female')
    and (${offer}.circle_ids = '{}'
      or ${offer}.circle_ids && ${circleIdsOf(viewerId)})))`;
}

/** Where `circlesOnly` is null, the viewer's setting holds. */
export function isSuggestedToSql(
  alias: string,
  viewerId: Sql,
  circlesOnly: Sql = sql`null`,
): Sql {
  return sql`(${isOfferedToSql(alias, viewerId)}
    and (not coalesce(${circlesOnly}, (select circles_only from app_user where id = ${viewerId}))
      or ${circleIdsOf(sql.raw(`${alias}.driver_id`))} && ${circleIdsOf(viewerId)}))`;
}
