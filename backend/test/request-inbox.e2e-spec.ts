import { randomUUID } from 'node:crypto';
import { REQUEST_TABS, requestTabOf } from '@carpool/common';
import { describe, expect, it, jest } from '@jest/globals';
import pg from 'pg';
import { circleOf } from './support/circles.ts';
import { jobsFinished } from './support/jobs.ts';
import { MAADI, signUp, signUpDriver } from './support/people.ts';
import {
  askInTurn,
  copyTrip,
  outcomeOf,
  signUpRiders,
} from './support/requests.ts';
import { useServer } from './support/use-server.ts';

const idsOf = (items) => items.map(({ id }) => id);
const list = async (driver, query = {}) =>
  (await driver.ok.get('/requests', query)).items;

async function rideTogether(server, driver, rider, date) {
  const trip = await driver.publish({ departAt: `${date}T07:30` });
  const request = await driver.seat(rider, trip);
  server.clock.set(`${date}T07:30`);
  await driver.ok.post(`/trips/${trip.id}/start`);
  await driver.ok.post(`/requests/${request.id}/pickup`);
  await driver.ok.post(`/trips/${trip.id}/end`);
}

describe.each([
  ['PostgreSQL', {}],
  ['the embedded database', { embedded: true }],
])('the inbox on %s', (_, options) => {
  const server = useServer(options);

  it('says what the driver and each rider have in common', async () => {
    const [driver, friend, other] = await Promise.all(
      [1, 2, 3].map(() => signUpDriver(server)),
    );
    await rideTogether(server, driver, friend, '2027-01-10');
    await rideTogether(server, friend, driver, '2027-01-11');
    await rideTogether(server, friend, other, '2027-01-12');
    const { id, name } = await circleOf(driver, friend);
    await circleOf(friend, other);
    const trip = await driver.publish({ departAt: '2027-01-13T07:30' });
    await askInTurn(server, [friend, other], trip);
    await driver.ok.put(`/trusted/${friend.id}`);

    const items = await list(driver, { tripId: trip.id });
    const from = (rider) =>
      items.find(({ passengerId }) => passengerId === rider.id);
    expect(from(friend)).toMatchObject({
      ridesTogether: 2,
      sharedCircles: [{ id, name }],
      isTrusted: true,
      passenger: { tripsCompleted: 3 },
    });
    expect(from(other)).toMatchObject({
      ridesTogether: 0,
      sharedCircles: [],
      isTrusted: false,
    });
  });

  it('decides each of many alone, accepts first, under an idempotency key too', async () => {
    const driver = await signUpDriver(server);
    const riders = await signUpRiders(server, 5);
    const trip = await driver.publish({ seats: 2 });
    const [gone, first, second, late] = idsOf(
      await askInTurn(server, riders.slice(0, 4), trip),
    );
    await riders[0].ok.post(`/requests/${gone}/cancel`);
    const unwanted = await riders[4].ask(
      await driver.publish({ departAt: '2027-01-11T07:30' }),
    );
    const anothers = await riders[4].ask(
      await (await signUpDriver(server)).publish(),
    );
    const unknown = randomUUID();

    const decide = () =>
      driver
        .post('/requests/decide', {
          decline: [unwanted.id, first],
          accept: [gone, first, anothers.id, unknown, second, late],
          message: 'Not this week',
        })
        .set('Idempotency-Key', 'k')
        .expect(200);
    const { body } = await decide();
    expect(body.items).toEqual([
      { id: gone, status: 'cancelled', code: 'rider_cancelled' },
      { id: first, status: 'accepted' },
      { id: anothers.id, code: 'not_found' },
      { id: unknown, code: 'not_found' },
      { id: second, status: 'accepted' },
      { id: late, status: 'expired', code: 'trip_full' },
      { id: unwanted.id, status: 'declined' },
      { id: first, status: 'accepted', code: 'already_accepted' },
    ]);
    expect((await decide()).body).toEqual(body);
    expect(
      (await driver.notices()).filter(({ readAt }) => !readAt),
    ).toMatchObject([{ kind: 'request_cancelled', requestId: gone }]);
    expect((await driver.ok.get(`/trips/${trip.id}`)).seatsTaken).toBe(2);
    expect(await riders[4].notices()).toMatchObject([
      { kind: 'request_declined', message: 'Not this week' },
    ]);

    const undone = await driver.ok.post('/requests/decide', {
      reopen: [unwanted.id],
    });
    expect(undone.items).toEqual([{ id: unwanted.id, status: 'pending' }]);
    expect(await riders[4].notices()).toEqual([]);
  });

  if (options.embedded) return;

  it('puts each request in the tab that the rule names, as time passes', async () => {
    const driver = await signUpDriver(server);
    const riders = await signUpRiders(server, 3);
    const trips = [];
    for (const day of [12, 10, 11]) {
      const trip = await driver.publish({ departAt: `2027-01-${day}T07:30` });
      const [accepted, declined] = idsOf(await askInTurn(server, riders, trip));
      await driver.ok.post('/requests/decide', {
        accept: [accepted],
        decline: [declined],
      });
      trips.push(trip);
    }
    server.clock.set('2027-01-10T07:00');
    await driver.ok.post(`/trips/${trips[1].id}/start`);

    const sizes = [];
    for (const time of [
      '10T07:29',
      '10T07:30',
      '10T13:00',
      '11T10:29',
      '11T10:30',
    ]) {
      server.clock.set(`2027-01-${time}`);
      const all = await list(driver);
      const tabs = await Promise.all(
        REQUEST_TABS.map((tab) => list(driver, { tab })),
      );
      const inTab = (tab) =>
        all.filter((request) => requestTabOf(request) === tab);
      expect(tabs).toEqual([
        inTab('pending'),
        inTab('accepted'),
        inTab('history').reverse(),
      ]);
      expect(await list(driver, { status: 'pending' })).toEqual(tabs[0]);
      sizes.push(tabs.map(({ length }) => length).join());
    }
    expect(sizes).toEqual(['3,3,3', '2,3,4', '2,2,5', '1,2,6', '1,1,7']);
  });

  it('lists 500 requests soonest first, in as many queries a page as one request takes', async () => {
    const driver = await signUpDriver(server);
    const trip = await driver.publish();
    await askInTurn(server, await signUpRiders(server, 10), trip);
    await copyTrip(server, trip, 49);
    await jobsFinished(server);

    const spy = jest.spyOn(pg.Client.prototype, 'query');
    async function readPage(query) {
      spy.mockClear();
      const page = await driver.ok.get('/requests', {
        tab: 'pending',
        ...query,
      });
      const texts = spy.mock.calls.map(([sent]) => sent.text ?? sent);
      return {
        ...page,
        queries: texts.filter((text) => !text.includes('pgboss')).length,
      };
    }
    const { queries } = await readPage({ limit: 1 });
    const pages = [await readPage({ limit: 100 })];
    while (pages.at(-1).nextCursor) {
      pages.push(
        await readPage({ limit: 100, cursor: pages.at(-1).nextCursor }),
      );
    }
    spy.mockRestore();

    expect(queries).toBeGreaterThan(0);
    expect(pages.map((page) => page.queries)).toEqual(Array(5).fill(queries));
    const items = pages.flatMap((page) => page.items);
    expect(new Set(idsOf(items)).size).toBe(500);
    const departures = items.map((request) => request.trip.departAt);
    expect(departures).toEqual([...departures].sort());
  });

  it('refuses more than 100 decisions, and ids that are not ids', async () => {
    const driver = await signUpDriver(server);
    const ids = (length) => Array.from({ length }, () => randomUUID());
    const decide = (body) => driver.post('/requests/decide', body);
    expect(
      (await decide({ accept: ids(60), decline: ids(41) })).body,
    ).toMatchObject({ code: 'too_many', params: { max: 100 } });
    expect((await decide({ accept: ['x'] })).body.fields.accept.code).toBe(
      'invalid_value',
    );
    expect(
      (await decide({ accept: ids(60), decline: ids(40) })).body.items,
    ).toHaveLength(100);
    expect((await decide({})).body).toEqual({ items: [] });
  });

  it('never oversells when bulk decisions cross each other', async () => {
    const drivers = await Promise.all(
      [1, 2, 3].map(() => signUpDriver(server)),
    );
    const riders = await signUpRiders(server, 10);
    const batches = await Promise.all(
      drivers.map(async (driver) =>
        idsOf(await askInTurn(server, riders, await driver.publish())),
      ),
    );
    await Promise.all(
      drivers.flatMap((driver, index) =>
        [batches[index], batches[index].toReversed()].map((accept) =>
          driver.ok.post('/requests/decide', { accept }),
        ),
      ),
    );
    const seated = await Promise.all(
      drivers.map((driver) => list(driver, { tab: 'accepted' })),
    );
    expect(
      seated.map((items) => [items.length, items[0].trip.seatsTaken]),
    ).toEqual(Array(3).fill([3, 3]));
    expect(
      new Set(seated.flat().map(({ passengerId }) => passengerId)).size,
    ).toBe(9);
  });
});

describe('a trip’s riders', () => {
  const server = useServer();
  const GATE = { ...MAADI, lat: MAADI.lat + 0.005, address: 'Gate 2' };

  async function setUp() {
    const driver = await signUpDriver(server);
    const riders = await signUpRiders(server, 3);
    await riders[0].ok.patch('/me', { sharePhone: true });
    const trip = await driver.publish();
    const ids = [];
    for (const rider of riders.slice(0, 2)) {
      ids.push(
        (await driver.seat(rider, trip, { pickup: GATE, note: 'Blue door' }))
          .id,
      );
    }
    const waiting = await riders[2].ask(trip);
    const path = `/trips/${trip.id}/riders`;
    return { driver, riders, trip, ids, waiting, path };
  }

  it('show phones and notes to the driver only, and pickups to the others once under way', async () => {
    const { driver, riders, trip, path } = await setUp();
    const firstSeenBy = async (person) => {
      const [{ passenger, note, pickup }] = (await person.ok.get(path)).items;
      return [passenger.phone, note, pickup];
    };
    expect(await firstSeenBy(driver)).toEqual([
      riders[0].phone,
      'Blue door',
      GATE,
    ]);
    expect(
      (await driver.ok.get(path)).items[1].passenger.phone,
    ).toBeUndefined();
    expect(await firstSeenBy(riders[1])).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
    server.clock.set('2027-01-10T07:00');
    await driver.ok.post(`/trips/${trip.id}/start`);
    expect(await firstSeenBy(riders[1])).toEqual([undefined, undefined, GATE]);
    await driver.ok.post(`/trips/${trip.id}/end`);
    expect(await firstSeenBy(driver)).toEqual([undefined, 'Blue door', GATE]);
    expect(await firstSeenBy(riders[1])).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
  });

  it('are hidden from anyone without a seat, and from someone they blocked', async () => {
    const { driver, riders, ids, path } = await setUp();
    await riders[2].get(path).expect(403);
    const blocked = await signUp(server);
    await driver.ok.put(`/blocks/${blocked.id}`);
    await blocked.get(path).expect(404);
    await riders[0].ok.put(`/blocks/${riders[1].id}`);
    expect(idsOf((await riders[1].ok.get(path)).items)).toEqual([ids[1]]);
  });

  it('are reordered by the driver alone, even from a stale list', async () => {
    const { driver, riders, trip, ids, waiting, path } = await setUp();
    const reorder = (person, requestIds) =>
      person.put(`${path}/order`, { requestIds });
    await reorder(riders[0], ids).expect(403);
    await reorder(driver, [randomUUID()]).expect(404);
    await driver.accept(waiting);
    expect(idsOf((await reorder(driver, ids.toReversed())).body.items)).toEqual(
      [ids[1], ids[0], waiting.id],
    );
    await riders[0].ok.post(`/requests/${ids[0]}/cancel`);
    expect(
      idsOf((await reorder(driver, [waiting.id, ...ids])).body.items),
    ).toEqual([waiting.id, ids[1]]);
    await driver.ok.post(`/trips/${trip.id}/cancel`);
    expect(await outcomeOf(reorder(driver, ids))).toEqual([
      409,
      'trip_cancelled',
    ]);
  });
});
