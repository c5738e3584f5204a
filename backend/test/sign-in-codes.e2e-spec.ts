import { DAY, HOUR, MINUTE } from '@carpool/common';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
} from '@jest/globals';
import { pino } from 'pino';
import { freePort } from '../../scripts/postgres.ts';
import { client, newPhone } from './support/people.ts';
import { startGateway } from './support/sms-gateway.ts';
import { NO_LIMITS } from './support/test-server.ts';
import { startServer } from './support/use-server.ts';

const limits = { ...NO_LIMITS, codesPerAddressPerHour: 12, codesPerDay: 20 };
let gateway, servers, codeDelivery, phone;

beforeAll(async () => {
  gateway = await startGateway();
  codeDelivery = { kind: 'webhook', token: 'gateway-token' };
  const log = pino({ level: 'silent' });
  const options = { codeDelivery, limits, log, trustProxy: 1 };
  const first = await startServer(options);
  const { databaseUrl } = first.config;
  servers = [first, await startServer({ ...options, databaseUrl })];
});
afterAll(async () => {
  gateway.close();
  for (const server of servers) await server.close();
});
beforeEach(() => {
  Object.assign(codeDelivery, { url: gateway.url, timeoutMs: 20_000 });
  gateway.answer = async () => 200;
  phone = newPhone();
  wait(DAY);
});

const wait = (ms) => servers.forEach(({ clock }) => clock.advance(ms));
let calls = 0;
/** Calls go to the two servers in turn. */
const post = (path, body) => client(servers[calls++ % 2]).post(path, body);
const ask = (number = phone) => post('/auth/otp/request', { phone: number });
const enter = (code) => post('/auth/otp/verify', { phone, code });
const otherThan = (code, step = 1) =>
  String((Number(code) + step) % 1e6).padStart(6, '0');
const atOnce = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, i) => call(i)));
const countOf = (replies, status) =>
  replies.filter((reply) => reply.status === status).length;

async function freshCode() {
  await ask().expect(200);
  return gateway.codeFor(phone);
}

describe('a sign-in code', () => {
  it('goes to the gateway, and works once, typed in Arabic digits too', async () => {
    const code = await freshCode();
    expect(gateway.sentTo(phone)).toMatchObject([
      { authorization: 'Bearer gateway-token' },
    ]);
    const typed = code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
    const replies = await atOnce(6, () => enter(typed));
    expect([countOf(replies, 200), countOf(replies, 400)]).toEqual([1, 5]);
  });

  it('fits one SMS segment, in the language asked for or else the profile’s', async () => {
    const textFor = async (language) => {
      await ask().set('Accept-Language', language).expect(200);
      return gateway.sentTo(phone).at(-1).text;
    };
    const english = await textFor('fr, en-GB;q=0.8');
    expect(english).toMatch(/^[A-Za-z\d .']{1,160}$/);
    const arabic = await textFor('ar-EG');
    expect(arabic).toMatch(/^\p{Script=Arabic}[^]{1,69}$/u);
    expect(arabic.match(/\p{Nd}+/gu)).toEqual([
      expect.stringMatching(/^\d{6}$/),
    ]);

    const { token } = (await enter(gateway.codeFor(phone))).body;
    await client(servers[0], token).ok.post('/me', {
      displayName: 'Mona',
      gender: 'female',
      language: 'en',
    });
    expect(await textFor('*')).toContain('Shared Ride');
  });

  it('is refused beside its field when wrong, and then still works', async () => {
    const code = await freshCode();
    const { body } = await enter(otherThan(code)).expect(400);
    expect(body).toMatchObject({
      code: 'wrong_code',
      fields: { code: { code: 'wrong_code' } },
    });
    await enter(code).expect(200);
  });

  it('is never 000000 unasked', () => enter('000000').expect(400));

  it('allows five tries, however many come at once', async () => {
    const code = await freshCode();
    const replies = await atOnce(40, (i) => enter(otherThan(code, i + 1)));
    expect(
      replies.filter(({ body }) => body.code === 'wrong_code'),
    ).toHaveLength(5);
    expect((await enter(code)).body.code).toBe('code_expired');
  });

  it('lasts five minutes', async () => {
    const code = await freshCode();
    wait(5 * MINUTE - 1);
    expect((await enter(otherThan(code))).body.code).toBe('wrong_code');
    wait(1);
    expect((await enter(code)).body.code).toBe('code_expired');
  });

  it('is replaced by the next', async () => {
    const first = await freshCode();
    await enter(await freshCode()).expect(200);
    await enter(first).expect(400);
  });

  it('is stored without its number or digits, and forgotten after a day', async () => {
    const code = await freshCode();
    const stored = () =>
      servers[0].sql(
        'select phone_hash, address_hash, code_hash from sign_in_code',
      );
    expect(JSON.stringify(await stored())).not.toMatch(
      new RegExp(`${phone.slice(3)}|${code}|127\\.0`),
    );
    wait(DAY);
    await servers[0].runTimedJobs();
    expect(await stored()).toEqual([]);
  });
});

describe('limits on codes', () => {
  it('give a number five an hour', async () => {
    const replies = await atOnce(11, () => ask());
    expect([countOf(replies, 200), countOf(replies, 429)]).toEqual([5, 6]);
    expect(gateway.sentTo(phone)).toHaveLength(5);
    wait(HOUR);
    await ask().expect(200);
  });

  it('count by address, which a client can’t forge, and then for the day', async () => {
    const from = (addresses) =>
      ask(newPhone()).set('X-Forwarded-For', addresses);
    expect(
      countOf(await atOnce(15, (i) => from(`192.0.2.${i}, 203.0.113.1`)), 200),
    ).toBe(12);
    expect(countOf(await atOnce(15, (i) => from(`198.51.100.${i}`)), 200)).toBe(
      8,
    );
    wait(DAY);
    await from('203.0.113.1').expect(200);
  });
});

describe('a gateway that fails', () => {
  it.each([500, 302])(
    'with %i costs the user neither a send nor their last code',
    async (status) => {
      const code = await freshCode();
      gateway.answer = async () => status;
      for (let i = 0; i < 6; i++) {
        expect((await ask().expect(503)).body.code).toBe('sms_failed');
      }
      await enter(code).expect(200);
    },
  );

  it('by being down gives the same clear error', async () => {
    codeDelivery.url = `http://127.0.0.1:${await freePort()}/send`;
    expect((await ask().expect(503)).body.code).toBe('sms_failed');
  });

  it('by stalling still counts, and a late text still works', async () => {
    codeDelivery.timeoutMs = 1000;
    gateway.answer = () => new Promise(() => undefined);
    expect(countOf(await atOnce(4, () => ask()), 503)).toBe(4);
    await ask().expect(503);
    await ask().expect(429);
    await enter(gateway.codeFor(phone)).expect(200);
  });
});

it('leaves a deleted account’s number in no table', async () => {
  const { token } = (await enter(await freshCode())).body;
  const person = client(servers[0], token);
  await person
    .post('/me', { displayName: 'Mona', gender: 'female', language: 'en' })
    .set('Idempotency-Key', 'one-tap')
    .expect(201);
  const tablesWithIt = async () =>
    (
      await servers[0].sql(
        `select table_name from information_schema.tables
         where table_schema in ('public', 'pgboss') and strpos(
           query_to_xml(format('table %I.%I', table_schema, table_name), false, false, '')::text, $1) > 0
         order by 1`,
        [phone.slice(3)],
      )
    ).map(({ table_name }) => table_name);
  expect(await tablesWithIt()).toEqual(['app_user', 'session']);
  await person.ok.delete('/me');
  expect(await tablesWithIt()).toEqual([]);
});
