import { describe, expect, it } from '@jest/globals';
import { Settings } from './settings.ts';

const GOOD = {
  DATABASE_URL: 'postgres://carpool:hunter2@127.0.0.1/carpool',
  JWT_SECRET: 'x'.repeat(32),
  SMS_WEBHOOK_URL: 'http://127.0.0.1:9/send',
};

const read = (env) =>
  Settings.read(
    (settings) => ({
      ...settings.database(),
      sms: settings.smsGateway(),
      limits: settings.limits(),
      port: settings.port(),
      trustProxy: settings.trustProxy(),
      logLevel: settings.logLevel('info'),
    }),
    env,
  );

describe('settings', () => {
  it('have safe defaults, also where a variable is set but empty', () => {
    expect(read({ ...GOOD, PORT: '', SMS_WEBHOOK_TOKEN: '' })).toMatchObject({
      port: 3000,
      trustProxy: false,
      sms: { kind: 'webhook', token: undefined },
      limits: { callsPerMinute: 600, codesPerAddressPerHour: 300 },
    });
  });

  it('name all that is missing at once', () => {
    expect(() => read({})).toThrow(
      /DATABASE_URL is not set[^]*JWT_SECRET is not set[^]*SMS_WEBHOOK_URL is not set/,
    );
  });

  it.each([
    ['DATABASE_URL', 'mysql://carpool:hunter2@127.0.0.1/carpool'],
    ['JWT_SECRET', 'hunter2'],
    ['SMS_WEBHOOK_URL', 'hunter2.invalid/send'],
    ['SMS_WEBHOOK_URL', 'http://carpool:hunter2@127.0.0.1/send'],
    ['SMS_WEBHOOK_TOKEN', 'hunter2\nmore'],
    ['PORT', '70000'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
    ['CODES_PER_DAY', 'many'],
    ['TRUST_PROXY', 'nginx'],
    ['LOG_LEVEL', 'loud'],
  ])('refuse a wrong %s by name, without repeating it', (name, value) => {
    const attempt = () => read({ ...GOOD, [name]: value });
    expect(attempt).toThrow(`${name} must be`);
    expect(attempt).not.toThrow('hunter2');
  });

  it('take a database on a Unix socket', () => {
    const DATABASE_URL = 'postgres://carpool@/carpool?host=/run/postgresql';
    expect(read({ ...GOOD, DATABASE_URL }).databaseUrl).toBe(DATABASE_URL);
  });

  it.each([
    ['true', 1],
    ['2', 2],
    ['loopback, 10.0.0.0/8', 'loopback, 10.0.0.0/8'],
  ])('read TRUST_PROXY=%s', (TRUST_PROXY, expected) => {
    expect(read({ ...GOOD, TRUST_PROXY }).trustProxy).toBe(expected);
  });
});
