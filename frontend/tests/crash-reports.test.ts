// The real Sentry SDK, reporting to a mock of its server on loopback.
import { createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';
import * as Sentry from '@sentry/react-native';
import { waitFor } from '@testing-library/react-native';
import { api } from '../src/services/api';
import { reportError } from '../src/services/crash-reports';
import { startSentry } from '../src/services/sentry';
import { scrub } from '../src/utils/scrub';

jest.mock('../src/services/backend', () =>
  jest.requireActual('./support/fake-server'),
);

const TOKEN = 'eyJhbGciOiJIUzI1NiJ9.eyJzaWQiOiIxIn0.c2lnbmF0dXJl';
const received = [];
const mock = createServer(async (call, reply) => {
  received.push(await text(call));
  reply.end('{}');
});

beforeAll(async () => {
  await new Promise((done) => mock.listen(0, '127.0.0.1', done));
  // With no native module the SDK sends by `fetch`, which jest-expo has replaced with a dummy.
  globalThis.fetch = (url, { method, body }) =>
    new Promise((resolve, reject) => {
      request(url, { method, agent: false }, ({ statusCode }) =>
        resolve({ status: statusCode, headers: new Map() }),
      )
        .on('error', reject)
        .end(body);
    });
});
afterAll(async () => {
  mock.close();
  await Sentry.close();
});

it('reports unhandled errors and failed calls, scrubbed, and carries on when Sentry is gone', async () => {
  ErrorUtils.setGlobalHandler(() => undefined);
  reportError(new Error('Before there is a DSN'));
  startSentry(`http://key@127.0.0.1:${mock.address().port}/1`);

  Sentry.addBreadcrumb({ message: 'GET /geo/reverse?lat=29.96012' });
  ErrorUtils.getGlobalHandler()(
    new Error(`No road at 29.96012,31.25734 for +201012345678 with ${TOKEN}`),
    false,
  );
  const path = '/trips/0198c0de-0000-7000-8000-000000000000';
  for (let tries = 0; tries < 2; tries++) {
    await expect(api.get(path, { lat: 29.96012 })).rejects.toThrow();
  }
  await waitFor(() => expect(received).toHaveLength(2), { timeout: 15_000 });
  const events = received.map((envelope) =>
    JSON.parse(envelope.split('\n')[2]),
  );
  expect(
    events.map(({ exception }) => exception.values[0].value).sort(),
  ).toEqual([
    'GET /trips/:id failed: no answer',
    'No road at [coordinate],[coordinate] for [number] with [token]',
  ]);
  expect(received.join()).not.toMatch(
    /29\.96012|31\.25734|1012345678|eyJhbGci/,
  );

  await new Promise((done) => mock.close(done));
  reportError(new Error('Nobody is listening'));
  await new Promise(setImmediate);
  await expect(Sentry.flush()).resolves.toBe(true);
});

it.each([
  ['010-1234-5678', '[number]'],
  ['+20 10 1234 5678', '[number]'],
  ['٠١٠١٢٣٤٥٦٧٨', '[number]'],
  ['code 482913', 'code [number]'],
  ['at ٢٩٫٩٦٠', 'at [coordinate]'],
  ['/geo/search?q=Road+9&lat=30', '/geo/search?[query]'],
  ['Bearer local-token', '[token]'],
  ['Status 503 after 2 tries', 'Status 503 after 2 tries'],
])('scrubs %s', (dirty, clean) => expect(scrub(dirty)).toBe(clean));
