// `npm run stored-sample -- <name>`: keeps a database of this release for later ones to open.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { startPostgres } from '../../../scripts/postgres.ts';
import { postgresProgram } from '../../../scripts/tools.ts';
import { Jobs } from '../../dist/core/jobs.js';
import { createApp } from '../../dist/create-app.js';
import { buildCommunity, viewsOf } from '../support/community.ts';
import { signUp } from '../support/people.ts';
import { launch } from '../support/test-server.ts';

const [name] = process.argv.slice(2);
if (!name)
  throw new Error('Name the sample, as in: npm run stored-sample -- format-1');
const NOW = '2027-01-10T08:30';

/** Adds history: a completed trip, a regular, a skip, trust, a block and a report. */
async function liveAMorning(server) {
  const { driver, rider, regular, trip, request, schedule, standingSeat } =
    await buildCommunity(server);
  await driver.accept(request);
  await driver.ok.post(`/standing-seats/${standingSeat.id}/accept`);
  await driver.ok.post(`/schedules/${schedule.id}/skips`, {
    from: '2027-01-13',
    to: '2027-01-14',
  });
  server.clock.set('2027-01-10T07:30');
  await driver.ok.post(`/trips/${trip.id}/start`);
  await driver.ok.post(`/requests/${request.id}/pickup`);
  server.clock.set(NOW);
  await driver.ok.post(`/trips/${trip.id}/end`);
  await driver.ok.put(`/trusted/${rider.id}`);
  const pest = await signUp(server, { displayName: 'Blocked' });
  await pest.ask(await driver.publish({ departAt: '2027-01-11T12:00' }));
  await driver.ok.post('/reports', {
    userId: pest.id,
    reason: 'other',
    message: 'A sample report',
  });
  await driver.ok.put(`/blocks/${pest.id}`);
  return [driver, rider, regular];
}

const postgres = await startPostgres();
try {
  process.env.TEST_POSTGRES_URL = postgres.url;
  const server = await launch({ createApp, Jobs });
  const people = await liveAMorning(server);
  const views = await viewsOf(people);
  await server.close();

  const dump = execFileSync(
    postgresProgram('pg_dump'),
    ['--no-owner', '--no-privileges', '--inserts', server.config.databaseUrl],
    { encoding: 'utf8' },
  );
  // Comments, and commands that only psql understands.
  const statements = dump
    .replace(/^(--|\\).*\n/gm, '')
    .replace(/\n{2,}/g, '\n');
  const answers = { now: NOW, phones: people.map(({ phone }) => phone), views };
  writeFileSync(join(import.meta.dirname, `${name}.sql`), statements);
  writeFileSync(
    join(import.meta.dirname, `${name}.json`),
    `${JSON.stringify(answers)}\n`,
  );
  console.log(`Wrote ${name}.sql and ${name}.json in ${import.meta.dirname}`);
} finally {
  postgres.stop();
}
