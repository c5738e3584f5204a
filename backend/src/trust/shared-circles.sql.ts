import { sql } from 'kysely';
import type { Sql } from '../core/database/database.ts';
import { circleIdsOf } from './visibility.sql.ts';

/** The `CircleName`s that the reader has in common with someone else, or null. */
export function sharedCirclesSql(readerId: Sql, otherId: Sql): Sql {
  return sql`(select json_agg(json_build_object('id', c.id, 'name', c.name) order by c.name)
    from circle_member theirs join circle c on c.id = theirs.circle_id
    where theirs.user_id = ${otherId} and ${otherId} <> ${readerId}
      and theirs.circle_id = any(${circleIdsOf(readerId)}))`;
}
