import { DAY, MINUTE } from '@carpool/common';
import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { pino } from 'pino';
import { client, signIn, signUp, signUpDriver } from './support/people.ts';
import { NO_LIMITS } from './support/test-server.ts';
import { startServer, useServer } from './support/use-server.ts';

const lines = [];
const limits = { ...NO_LIMITS, callsPerMinute: 8 };
const server = useServer({
  limits,
  log: pino(
    { base: undefined, timestamp: false },
    { write: (line) => lines.push(line) },
  ),
});

afterEach(() => jest.restoreAllMocks());

it('sends security headers that work on plain http, and keeps replies out of caches', async () => {
  const { headers } = await client(server).get('/nowhere').expect(404);
  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'content-security-policy': expect.stringContaining("script-src 'self';"),
  });
  expect(headers['content-security-policy']).not.toContain('upgrade-insecure');
  expect(headers).not.toHaveProperty('x-powered-by');
});

it('limits a user’s calls over all their devices, and no one else’s', async () => {
  // The limiter reads `Date.now()` itself.
  jest.spyOn(Date, 'now').mockImplementation(() => server.clock.now());
  const [mona, other] = [await signUp(server), await signUp(server)];
  const tablet = await signIn(server, mona.phone);
  server.clock.advance(MINUTE);
  for (let i = 0; i < limits.callsPerMinute; i++) await mona.ok.get('/me');
  server.clock.advance(15_000);
  const { body } = await tablet
    .get('/me')
    .expect(429)
    .expect('Retry-After', '45');
  expect(body.code).toBe('too_many_requests');
  await other.ok.get('/me');
  server.clock.advance(45_000);
  await mona.ok.get('/me');
});

it('keeps a retry’s stored answer unreadable', async () => {
  const person = await signIn(server);
  const save = () =>
    person
      .post('/me', { displayName: 'Salma', gender: 'female', language: 'ar' })
      .set('Idempotency-Key', 'one-tap')
      .expect(201);
  expect((await save()).text).toBe((await save()).text);
  const rows = await server.sql('select * from idempotency_key');
  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toMatch(
    new RegExp(`Salma|${person.phone.slice(1)}`),
  );
});

it('looks sessions up in its own database, with another server in the process', async () => {
  const user = await signUp(server);
  const other = await startServer();
  try {
    await user.get('/me').expect(200);
    await client(other, user.token).get('/me').expect(401);
  } finally {
    await other.close();
  }
});

it('forgets the number of someone who never saved a profile', async () => {
  const [unfinished, member] = [await signIn(server), await signUp(server)];
  server.clock.advance(7 * DAY);
  await server.runTimedJobs();
  await unfinished.get('/me').expect(401);
  await member.ok.get('/me');
});

describe('the log', () => {
  it('has a route’s pattern, and nothing from its URL', async () => {
    const rider = await signUp(server);
    lines.length = 0;
    await rider.search();
    await rider.get(`/trips/${rider.id}`);
    await rider.get(`/${rider.phone}`);
    const ms = expect.any(Number);
    expect(lines.map((line) => JSON.parse(line))).toEqual([
      { level: 30, method: 'GET', route: '/trips/search', status: 200, ms },
      { level: 30, method: 'GET', route: '/trips/:id', status: 404, ms },
      { level: 30, method: 'GET', status: 404, ms },
    ]);
  });

  it('names a database’s error without the row that it quotes', async () => {
    const driver = await signUpDriver(server);
    await server.sql('alter table trip add constraint no_trips check (false)');
    await server.sql(
      'alter table app_user add constraint no_users check (false) not valid',
    );
    lines.length = 0;
    // One is raw SQL and one the ORM's, whose errors differ.
    await driver.post('/trips', driver.tripInput()).expect(500);
    await expect(signUp(server)).rejects.toThrow('500');
    const log = lines.join('');
    expect(log).toMatch(/"constraint":"no_trips"[^]*"constraint":"no_users"/);
    expect(log).not.toMatch(/Maadi|Mona|29\.96|\+2010/);
  });
});
