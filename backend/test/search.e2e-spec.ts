import { expect, it } from '@jest/globals';
import {
  distanceM,
  findRides,
  isSuggestedTo,
  MINUTE,
  toInstant,
  toIso,
} from '@carpool/common';
import * as fc from 'fast-check';
import { circleOf } from './support/circles.ts';
import { COMMUTE, signUp, signUpDriver } from './support/people.ts';
import { useServer } from './support/use-server.ts';

const server = useServer();
const times = (trips) => trips.map(({ localTime }) => localTime);

it('takes the window inclusively and across midnight, closest first', async () => {
  const [driver, rider] = [await signUpDriver(server), await signUp(server)];
  for (const at of [
    '20T23:19',
    '20T23:20',
    '20T23:55',
    '21T00:10',
    '21T00:21',
  ]) {
    await driver.publish({ departAt: `2027-01-${at}` });
  }
  expect(times(await rider.search({ date: '2027-01-20T23:50' }))).toEqual([
    '23:55',
    '00:10',
    '23:20',
  ]);
  expect(
    times(await rider.search({ date: '2027-01-20T21:50:00Z', window: 15 })),
  ).toEqual(['23:55']);
  const { body } = await rider.get('/trips/search', {
    ...COMMUTE,
    date: '2027-01-20',
    window: 121,
  });
  expect(Object.keys(body.fields).sort()).toEqual(['date', 'window']);
});

it('leaves out your own, full, cancelled, started and departed trips', async () => {
  const [driver, rider] = [
    await signUpDriver(server),
    await signUpDriver(server),
  ];
  const at = (time, input = {}) =>
    driver.publish({ departAt: `2027-01-10T${time}`, ...input });
  await rider.publish();
  await driver.seat(await signUp(server), await at('07:31', { seats: 1 }));
  await driver.ok.post(`/trips/${(await at('07:32')).id}/cancel`);
  const started = await at('07:33');
  await at('07:10');
  await rider.ask(await at('07:34'));
  server.clock.set('2027-01-10T07:10');
  await driver.ok.post(`/trips/${started.id}/start`);
  expect(await rider.search()).toMatchObject([
    { localTime: '07:34', myRequest: { status: 'pending' } },
  ]);
});

it('draws the line at 2 km in every direction, and fills a page past near misses', async () => {
  const [driver, rider] = [await signUpDriver(server), await signUp(server)];
  const start = { lat: COMMUTE.fromLat, lng: COMMUTE.fromLng };
  const startingAt = (metres, bearing) => {
    const step = (size) => ({
      lat: start.lat + size * Math.cos(bearing),
      lng: start.lng + size * Math.sin(bearing),
    });
    let size = 0.02;
    for (let turn = 0; turn < 3; turn++)
      size *= metres / distanceM(start, step(size));
    return { fromLat: step(size).lat, fromLng: step(size).lng };
  };
  const inside = [];
  for (let eighth = 0; eighth < 8; eighth++) {
    const publish = (metres, time) =>
      driver.publish({
        ...startingAt(metres, (eighth * Math.PI) / 4),
        departAt: `2027-01-25T${time}`,
      });
    await publish(2000.5, '07:30');
    inside.push((await publish(1999.5, `07:4${eighth}`)).id);
  }
  const search = (more) =>
    rider.ok.get('/trips/search', {
      ...COMMUTE,
      date: '2027-01-25T07:30',
      ...more,
    });
  const first = await search({ limit: 3 });
  const rest = await search({ cursor: first.nextCursor });
  expect(first.items.map(({ id }) => id)).toEqual(inside.slice(0, 3));
  expect(rest.items.map(({ id }) => id)).toEqual(inside.slice(3));
});

it('offers someone who rides only with her circles their drivers alone', async () => {
  const rider = await signUp(server);
  const [colleague, stranger] = [
    await signUpDriver(server),
    await signUpDriver(server),
  ];
  const [hers, other] = [
    await circleOf(colleague, rider),
    await circleOf(stranger, colleague),
  ];
  const at = (driver, time, input = {}) =>
    driver.publish({ departAt: `2027-01-26T${time}`, ...input });
  const offers = [
    [await at(colleague, '07:30'), [hers.id, other.id]],
    [
      await at(colleague, '07:31', { circleIds: [hers.id] }),
      [hers.id, other.id],
    ],
    [
      await at(colleague, '07:32', { circleIds: [other.id] }),
      [hers.id, other.id],
    ],
    [await at(stranger, '07:33'), [other.id]],
  ];
  for (const [circlesOnly, expected] of [
    [true, ['07:30', '07:31']],
    [false, ['07:30', '07:31', '07:33']],
  ]) {
    const me = await rider.ok.patch('/me', { circlesOnly });
    const viewer = { ...me, circleIds: [hers.id], blockedIds: [] };
    const byRule = offers.filter(([trip, circleIds]) =>
      isSuggestedTo(trip, viewer, circleIds),
    );
    expect(times(byRule.map(([trip]) => trip))).toEqual(expected);
    expect(times(await rider.search({ date: '2027-01-26T07:30' }))).toEqual(
      expected,
    );
    await rider.ok.get(`/trips/${offers[3][0].id}`);
    const once = { date: '2027-01-26T07:30', circlesOnly: !circlesOnly };
    expect(await rider.search(once)).toHaveLength(circlesOnly ? 3 : 2);
  }
});

it('gives what the pure rule gives, page by page', async () => {
  const [driver, rider] = [await signUpDriver(server), await signUp(server)];
  const noon = toInstant('2027-02-01T12:00');
  const near = (degrees) =>
    fc.integer({ min: -1300, max: 1300 }).map((nudge) => degrees + nudge / 1e5);
  const journey = fc.record({
    fromLat: near(COMMUTE.fromLat),
    fromLng: near(COMMUTE.fromLng),
    toLat: near(COMMUTE.toLat),
    toLng: near(COMMUTE.toLng),
    at: fc
      .integer({ min: -12, max: 12 })
      .map((steps) => noon + steps * 5 * MINUTE),
  });
  const trips = await Promise.all(
    (await fc.sample(journey, { seed: 7, numRuns: 120 })).map(
      async ({ at, ...ends }) => ({
        ...(await driver.publish({ ...ends, departAt: toIso(at) })),
        departAt: at,
      }),
    ),
  );

  let found = 0;
  for (const { at, ...ends } of await fc.sample(journey, {
    seed: 8,
    numRuns: 30,
  })) {
    const ids = [];
    let cursor;
    do {
      const page = await rider.ok.get('/trips/search', {
        ...ends,
        date: toIso(at),
        limit: 10,
        cursor,
      });
      ids.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    } while (cursor);
    const search = { ...ends, wantedAt: at, windowMinutes: 30 };
    expect(ids).toEqual(
      findRides(trips, search, rider.id, server.clock.now()).map(
        ({ id }) => id,
      ),
    );
    found += ids.length;
  }
  expect(found).toBeGreaterThan(300);

  // A long list is sent compressed.
  await rider
    .get('/trips/search', { ...COMMUTE, date: toIso(noon), window: 120 })
    .set('Accept-Encoding', 'gzip')
    .expect('Content-Encoding', 'gzip');
});
