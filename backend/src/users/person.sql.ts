// A user as they are shown, with the deadlines that have passed applied.
import { sql } from 'kysely';
import type { Sql } from '../core/database/database.ts';
import { unrecordedCompletionsSql } from '../core/deadlines.sql.ts';

export function tripsCompletedSql(alias: string, now: Sql): Sql {
  const user = sql.raw(alias);
  return sql`(${user}.trips_completed
    + cardinality(array_positions(${unrecordedCompletionsSql(now)}, ${user}.id)))`;
}

/** A `PersonRecord` as one JSON value. */
export function personSql(alias: string, now: Sql): Sql {
  const user = sql.raw(alias);
  return sql`json_build_object('id', ${user}.id, 'displayName', ${user}.display_name,
    'gender', ${user}.gender, 'photoId', ${user}.photo_id,
    'phone', ${user}.phone, 'sharePhone', ${user}.share_phone,
    'tripsCompleted', ${tripsCompletedSql(alias, now)})`;
}
