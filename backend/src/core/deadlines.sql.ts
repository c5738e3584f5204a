// The SQL twin of `tripAsOf` and `requestAsOf`, for a trip `t` and a request `r`.
import {
  AUTO_COMPLETE_AFTER,
  CANCEL_UNSTARTED_AFTER,
  type Instant,
  OVER_AFTER,
  START_OPENS_BEFORE,
} from '@carpool/common';
import { sql } from 'kysely';
import { type Sql, sqlInstant } from './database/database.ts';

export function isAbandonedSql(now: Instant): Sql {
  return sql`(t.status = 'scheduled'
    and t.depart_at <= ${sqlInstant(now - CANCEL_UNSTARTED_AFTER)})`;
}

/** `now` is SQL here, so that a prepared query can read it from a parameter. */
export function hasOverrunSql(now: Sql): Sql {
  return sql`(t.status = 'active'
    and t.started_at <= ${now} - ${sql.lit(AUTO_COMPLETE_AFTER)} * interval '1 ms')`;
}

/** The user ids that `recordDeadlines` has yet to count a completed trip for, once for each trip. */
export function unrecordedCompletionsSql(now: Sql): Sql {
  return sql`array(
    select unnest(t.driver_id || array(
      select passenger_id from seat_request where trip_id = t.id and status = 'pickedUp'))
    from trip t where ${hasOverrunSql(now)})`;
}

export function hasLapsedSql(now: Instant): Sql {
  return sql`(r.status = 'pending' and r.depart_at <= ${sqlInstant(now)})`;
}

export function requestStatusSql(now: Instant): Sql {
  return sql`(case when ${hasLapsedSql(now)} then 'expired'
    when r.reason is null and ${isAbandonedSql(now)} then 'cancelled'
    else r.status end)`;
}

// Bounds on a departure, which let an index skip years of other trips.

export function mayBeUnfinishedSql(departAt: Sql, now: Instant): Sql {
  return sql`${departAt} > ${sqlInstant(now - OVER_AFTER)}`;
}

export function mayHaveStartedSql(departAt: Sql, now: Instant): Sql {
  return sql`${departAt} <= ${sqlInstant(now + START_OPENS_BEFORE)}`;
}
