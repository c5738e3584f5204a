// What the Requests inbox asks of the database, for a request `r` on a trip `t`.
import type { Instant, RequestTab } from '@carpool/common';
import { sql } from 'kysely';
import { type Sql, sqlInstant } from '../core/database/database.ts';
import { mayBeUnfinishedSql, tripStatusSql } from '../trips/deadlines.sql.ts';

/** The twin of `requestTabOf`. Its bounds on departure let an index skip years of history. */
export function isInTabSql(tab: RequestTab, now: Instant): Sql {
  const pending = sql`(r.status = 'pending' and r.depart_at > ${sqlInstant(now)})`;
  const accepted = sql`(r.status in ('accepted', 'pickedUp')
    and ${mayBeUnfinishedSql(sql`r.depart_at`, now)}
    and ${tripStatusSql(now)} in ('scheduled', 'active'))`;
  const history = sql`not (${pending} or ${accepted})`;
  return { pending, accepted, history }[tab];
}
