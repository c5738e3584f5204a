import { sql } from 'kysely';
import { Database } from '../../src/core/database/database.ts';
import { until } from './ties.ts';

/** Waits until every queued job has run, on either database. */
export function jobsFinished(server) {
  const unfinished = sql`select id from pgboss.job where state < 'completed'`;
  const db = server.app.get(Database);
  return until(async () => (await db.ids(unfinished)).length === 0);
}
