import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { describe, expect, it } from '@jest/globals';
import { freePort } from '../../../scripts/postgres.ts';
import { postgresProgram } from '../../../scripts/tools.ts';
import { eventually, useCarpool } from '../support/carpool-process.ts';
import { tinyPhoto } from '../support/community.ts';
import { bookASeat, expectBooked } from '../support/main-job.ts';
import { client, newPhone } from '../support/people.ts';
import { query } from '../support/test-server.ts';

const carpool = useCarpool();

async function refusalOf(env) {
  const attempt = carpool.run(['serve'], env);
  expect(await attempt.ended).toBe(1);
  return attempt.output;
}

describe('carpool serve', () => {
  it('names the settings that it lacks', async () => {
    expect(await refusalOf({})).toMatch(
      /DATABASE_URL[^]*JWT_SECRET[^]*SMS_WEBHOOK_URL/,
    );
  });

  it('says that it can’t reach the database, without showing the password', async () => {
    const DATABASE_URL = `postgres://carpool:hunter2@127.0.0.1:${await freePort()}/carpool`;
    const output = await refusalOf({
      ...(await carpool.settings()),
      DATABASE_URL,
    });
    expect(output).toMatch(/DATABASE_URL.*ECONNREFUSED/);
    expect(output).not.toContain('hunter2');
  });

  it('says that its user must own the database', async () => {
    const env = await carpool.settings();
    await query(env.DATABASE_URL, 'create role guest login');
    const DATABASE_URL = env.DATABASE_URL.replace('postgres@', 'guest@');
    expect((await refusalOf({ ...env, DATABASE_URL })).trim()).toMatch(
      /^.*DATABASE_URL.*must own it.*$/,
    );
  });

  it('migrates once when three start together, and refuses a later release’s database', async () => {
    const env = await carpool.settings();
    const servers = await Promise.all(
      [1, 2, 3].map(() => carpool.start(['serve'], env)),
    );
    for (const server of servers) await client(server).ok.get('/health');
    expect(await Promise.all(servers.map((server) => server.stop()))).toEqual([
      0, 0, 0,
    ]);

    await query(
      env.DATABASE_URL,
      `insert into mikro_orm_migrations (name) values ('Migration9999Later')`,
    );
    expect(await refusalOf(env)).toContain('another release');
  });

  it('finishes a request in flight when told to stop, and logs JSON with nothing personal', async () => {
    const server = await carpool.start(['serve'], await carpool.settings());
    const { driver, rider } = await bookASeat(server);

    const { gateway } = carpool;
    const [phone, held] = [newPhone(), Promise.withResolvers()];
    gateway.answer = () => held.promise;
    const inFlight = client(server).ok.post('/auth/otp/request', { phone });
    const code = await eventually(() => gateway.codeFor(phone));
    const stopped = server.stop();
    await eventually(() =>
      expect(client(server).get('/health')).rejects.toThrow(),
    );
    held.resolve(200);
    await expect(inFlight).resolves.toEqual({ phone });
    expect(await stopped).toBe(0);

    const entries = server.output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    expect(entries).toContainEqual(
      expect.objectContaining({ route: '/trips/search', status: 200 }),
    );
    expect(entries.filter(({ level }) => level !== 'info')).toEqual([]);
    const log = JSON.stringify(entries.map((entry) => ({ ...entry, time: 0 })));
    for (const secret of [
      code,
      phone.slice(3),
      driver.token,
      rider.id,
      '29.96',
      'Maadi',
    ]) {
      expect(log).not.toContain(secret);
    }
  });
});

it('restores a backup, taken while running as the operator’s guide says', async () => {
  const [live, spare] = [await carpool.settings(), await carpool.settings()];
  const server = await carpool.start(['serve'], live);
  const { driver, rider, trip } = await bookASeat(server);
  const picture = await tinyPhoto();
  const { photoUrl } = (
    await rider.put('/me/photo').attach('photo', picture, 'me.png').expect(200)
  ).body;
  const photo = await rider.ok.get(photoUrl);
  const notices = await driver.notices();

  const file = join(carpool.folder(), 'carpool.dump');
  execFileSync(postgresProgram('pg_dump'), [
    '--format=custom',
    `--file=${file}`,
    live.DATABASE_URL,
  ]);
  await server.stop();
  execFileSync(postgresProgram('pg_restore'), [
    '--no-owner',
    '--single-transaction',
    `--dbname=${spare.DATABASE_URL}`,
    file,
  ]);

  const restored = await carpool.start(['serve'], {
    ...spare,
    PORT: server.port,
  });
  await expectBooked(rider, trip);
  expect(await rider.ok.get(photoUrl)).toEqual(photo);
  expect(await driver.notices()).toEqual(notices);
  await bookASeat(restored);
  await restored.stop();
});
