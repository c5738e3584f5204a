// A real server on loopback with its own database and a clock that tests move.
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { toInstant } from '@carpool/common';
import pg from 'pg';

/** Sunday 10 January 2027, an hour and a half before the usual test trip. */
export const START = '2027-01-10T06:00';

export const NO_LIMITS = {
  callsPerMinute: 1e9,
  codesPerAddressPerHour: 1e9,
  codesPerDay: 1e9,
};

class TestClock {
  instant = toInstant(START);

  now() {
    return this.instant;
  }

  /** Takes Cairo time, such as `2027-01-10T07:30`. */
  set(dateTime: string) {
    this.instant = toInstant(dateTime);
  }

  advance(ms: number) {
    this.instant += ms;
  }
}

export async function query(databaseUrl: string, text: string, values = []) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabase(
  postgresUrl = process.env.TEST_POSTGRES_URL,
) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await query(postgresUrl, `create database ${name}`);
  return new URL(`/${name}`, postgresUrl).href;
}

/** `backend` is the source in API tests, and the build in browser tests. */
export async function launch(backend, { embedded = false, ...overrides } = {}) {
  const clock = new TestClock();
  const config = {
    databaseUrl: embedded ? undefined : await createDatabase(),
    dataDir: mkdtempSync(join(tmpdir(), 'carpool-test-')),
    jwtSecret: 'a secret that only tests use, 32 or longer',
    codeDelivery: { kind: 'fixed', code: '000000' },
    limits: NO_LIMITS,
    runsTimedJobs: false,
    ...overrides,
  };
  const app = await backend.createApp(config, clock);
  await app.listen(0, '127.0.0.1');
  return {
    app,
    config,
    clock,
    url: await app.getUrl(),
    sql: (text: string, values?) => query(config.databaseUrl, text, values),
    runTimedJobs: () => app.get(backend.Jobs).runTimedNow(),
    async close() {
      await app.close();
      if (!overrides.dataDir) rmSync(config.dataDir, { recursive: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof launch>>;
