// The real Sentry SDK, reporting to a mock of its server on loopback.
import * as Sentry from '@sentry/react-native';
import { waitFor } from '@testing-library/react-native';
import { api } from '../src/services/api';
import { reportError } from '../src/services/crash-reports';
import { startSentry } from '../src/services/sentry';
import { scrub } from '../src/utils/scrub';
import { startSentryMock } from './support/sentry-mock';

jest.mock('../src/services/backend', () =>
  jest.requireActual('./support/fake-server'),
);

// Loading the SDK starts a 5-second timer that `close` leaves running, and Jest's worker could not exit.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers();
  const sdk = jest.requireActual('@sentry/react-native');
  jest.useRealTimers();
  return sdk;
});

const TOKEN = 'eyJhbGciOiJIUzI1NiJ9.eyJzaWQiOiIxIn0.c2lnbmF0dXJl';
let mock;

beforeAll(async () => {
  mock = await startSentryMock();
});
afterAll(async () => {
  await mock.close();
  await Sentry.close();
});

it('reports unhandled errors, rejections and failed calls, scrubbed, and carries on when Sentry is gone', async () => {
  ErrorUtils.setGlobalHandler(() => undefined);
  reportError(new Error('Before there is a DSN'));
  const track = jest.fn();
  globalThis.HermesInternal = {
    hasPromise: () => true,
    enablePromiseRejectionTracker: track,
  };
  startSentry(mock.dsn);
  track.mock.lastCall[0].onUnhandled(1, new Error('Code 482913 was refused'));

  Sentry.addBreadcrumb({ message: 'GET /geo/reverse?lat=29.96012' });
  ErrorUtils.getGlobalHandler()(
    new Error(`No road at 29.96012,31.25734 for +201012345678 with ${TOKEN}`),
    false,
  );
  const path = '/trips/0198c0de-0000-7000-8000-000000000000';
  for (let tries = 0; tries < 2; tries++) {
    await expect(api.get(path, { lat: 29.96012 })).rejects.toThrow();
  }
  await waitFor(() => expect(mock.envelopes).toHaveLength(3), {
    timeout: 15_000,
  });
  expect(mock.messages()).toEqual([
    'Code [number] was refused',
    'GET /trips/:id failed: no answer',
    'No road at [coordinate],[coordinate] for [number] with [token]',
  ]);
  expect(mock.envelopes.join()).not.toMatch(
    /29\.96012|31\.25734|1012345678|eyJhbGci/,
  );

  await mock.close();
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
