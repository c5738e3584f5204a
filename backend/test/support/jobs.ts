import { until } from './ties.ts';

/** Waits for queued jobs, whose queries a spy would count too. */
export function jobsFinished(server) {
  const unfinished = `select from pgboss.job where state < 'completed'`;
  return until(async () => (await server.sql(unfinished)).length === 0);
}
