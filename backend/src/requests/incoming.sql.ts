// What the Requests inbox asks of the database, for a request `r` on a trip `t`.
import {
  AUTO_COMPLETE_AFTER,
  CANCEL_UNSTARTED_AFTER,
  type Instant,
  type RequestTab,
} from '@carpool/common';
import { sql } from 'kysely';
import { type Sql, sqlInstant } from '../core/database/database.ts';
import { tripStatusSql } from '../trips/deadlines.sql.ts';

/** The twin of `requestTabOf`. Its bounds on departure let an index skip years of history. */
export function isInTabSql(tab: RequestTab, now: Instant): Sql {
  const longestLife = CANCEL_UNSTARTED_AFTER + AUTO_COMPLETE_AFTER;
  const pending = sql`(r.status = 'pending' and r.depart_at > ${sqlInstant(now)})`;
  const accepted = sql`(r.status in ('accepted', 'pickedUp')
    and r.depart_at > ${sqlInstant(now - longestLife)}
    and ${tripStatusSql(now)} in ('scheduled', 'active'))`;
  const history = sql`not (${pending} or ${accepted})`;
  return { pending, accepted, history }[tab];
}
