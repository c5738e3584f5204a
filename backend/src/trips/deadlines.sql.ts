// The SQL twin of `tripAsOf` and `requestAsOf`, for a trip `t` and a request `r`.
import {
  AUTO_COMPLETE_AFTER,
  CANCEL_UNSTARTED_AFTER,
  type Instant,
  OVER_AFTER,
  START_OPENS_BEFORE,
} from '@carpool/common';
import { sql } from 'kysely';
import { type Sql, sqlInstant } from '../core/database/database.ts';

export function isAbandonedSql(now: Instant): Sql {
  return sql`(t.status = 'scheduled'
    and t.depart_at <= ${sqlInstant(now - CANCEL_UNSTARTED_AFTER)})`;
}

export function hasOverrunSql(now: Instant): Sql {
  return sql`(t.status = 'active'
    and t.started_at <= ${sqlInstant(now - AUTO_COMPLETE_AFTER)})`;
}

export function hasLapsedSql(now: Instant): Sql {
  return sql`(r.status = 'pending' and r.depart_at <= ${sqlInstant(now)})`;
}

export function tripStatusSql(now: Instant): Sql {
  return sql`(case when ${isAbandonedSql(now)} then 'cancelled'
    when ${hasOverrunSql(now)} then 'completed' else t.status end)`;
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
