import {
  addDays,
  goesTheSameWay,
  routeBetween,
  toInstant,
  weekdayOf,
} from '@carpool/common';
import { describe, expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { jobsFinished } from './support/jobs.ts';
import { RideAlertsJob } from '../src/places/ride-alerts.job.ts';
import {
  MAADI,
  signUp,
  signUpDriver,
  SMART_VILLAGE,
} from './support/people.ts';
import {
  HELIOPOLIS,
  northOf,
  saveCommute,
  saveRoute,
} from './support/places.ts';
import { useServer } from './support/use-server.ts';

const COMMUTE_ENDS = {
  fromLat: MAADI.lat,
  fromLng: MAADI.lng,
  toLat: SMART_VILLAGE.lat,
  toLng: SMART_VILLAGE.lng,
};

async function alertsOf(server, person) {
  await jobsFinished(server);
  return (await person.notices()).filter(({ kind }) => kind === 'ride_alert');
}

async function watcher(server, route = {}, profile = {}) {
  const person = await signUp(server, profile);
  return {
    ...person,
    ...(await saveCommute(person, { alert: true, ...route })),
  };
}

describe.each([
  ['PostgreSQL', {}],
  ['the embedded database', { embedded: true }],
])('on %s', (_, options) => {
  const server = useServer(options);

  it('counts the rides that each route’s search finds', async () => {
    const driver = await signUpDriver(server);
    const me = await signUp(server);
    const { route } = await saveCommute(me, { weekdays: [1] });
    const anyTime = await saveRoute(me, {
      from: northOf(MAADI, 500),
      weekdays: [2],
    });
    const quiet = await saveRoute(me, { to: HELIOPOLIS });
    for (const day of [
      '10T07:30',
      '11T07:00',
      '11T08:00',
      '11T08:01',
      '12T17:00',
    ]) {
      await driver.publish({ departAt: `2027-01-${day}` });
    }
    const full = await driver.publish({
      departAt: '2027-01-11T07:30',
      seats: 1,
    });
    await driver.seat(await signUp(server), full);

    expect(await me.search({ date: '2027-01-11T07:30' })).toHaveLength(2);
    expect((await me.ok.get('/routes/rides')).items).toEqual([
      {
        routeId: route.id,
        count: 2,
        departure: { localDate: '2027-01-11', localTime: '07:30' },
      },
      {
        routeId: anyTime.id,
        count: 1,
        departure: { localDate: '2027-01-12', localTime: '17:00' },
      },
      { routeId: quiet.id, count: 0 },
    ]);
    const firstRide = (person, date) =>
      person.ok.get('/routes/first-ride', { ...COMMUTE_ENDS, date });
    expect(await firstRide(me, '2027-01-11T20:30')).toEqual({
      departure: { localDate: '2027-01-11', localTime: '07:00' },
    });
    expect(await firstRide(me, '2027-01-13T07:30')).toEqual({});
    expect(await firstRide(driver, '2027-01-11T20:30')).toEqual({});
    await saveCommute(driver);
    expect((await driver.ok.get('/routes/rides')).items).toMatchObject([
      { count: 0 },
    ]);
    await jobsFinished(server);
  });

  it('sends one alert for a ride, whatever is repeated', async () => {
    const driver = await signUpDriver(server);
    await saveCommute(driver, { alert: true });
    const me = await watcher(server);
    await saveRoute(me, { from: northOf(MAADI, 500), alert: true });
    const silent = await watcher(server, { alert: false });
    const trip = await driver.publish();
    const job = server.app.get(RideAlertsJob);
    await Promise.all([job.run([trip.id]), job.run([trip.id])]);
    await driver.ok.patch(`/trips/${trip.id}`, {
      departAt: '2027-01-10T07:40',
    });

    expect(await alertsOf(server, me)).toMatchObject([
      {
        tripId: trip.id,
        routeId: me.route.id,
        localTime: '07:30',
        fromAddress: 'Maadi',
        actor: { id: driver.id },
      },
    ]);
    expect(await alertsOf(server, driver)).toEqual([]);
    expect(await alertsOf(server, silent)).toEqual([]);
  });
});

describe('alerts', () => {
  const server = useServer();

  it('come once for a schedule, however often it is topped up', async () => {
    const driver = await signUpDriver(server);
    const me = await watcher(server, { weekdays: [2] });
    const schedule = await driver.ok.post('/schedules', {
      ...driver.offer,
      departTime: '07:30',
      weekdays: [0, 1, 2, 3, 4],
      endDate: '2027-03-01',
    });
    const first = await alertsOf(server, me);
    expect(first).toMatchObject([
      { scheduleId: schedule.id, localDate: '2027-01-12' },
    ]);
    for (const day of ['13', '20']) {
      server.clock.set(`2027-01-${day}T06:00`);
      await server.runTimedJobs();
    }
    expect(
      (await driver.ok.get(`/schedules/${schedule.id}/trips`)).items.at(-1)
        .localDate,
    ).toBe('2027-02-02');
    expect(await alertsOf(server, me)).toEqual(first);
  });

  it('and counts leave out rides that you may not see', async () => {
    const driver = await signUpDriver(server, { gender: 'female' });
    const route = { usualTime: '09:30' };
    const outsider = await watcher(server, route);
    const man = await watcher(server, route, { gender: 'male' });
    const blocked = await watcher(server, route);
    const member = await watcher(server, route);
    const circle = await driver.ok.post('/circles', { name: 'Office' });
    for (const person of [man, blocked, member]) {
      await person.ok.post('/circles/join', { inviteCode: circle.inviteCode });
    }
    await driver.ok.put(`/blocks/${blocked.id}`);
    const trip = await driver.publish({
      departAt: '2027-01-10T09:30',
      circleIds: [circle.id],
      womenOnly: true,
    });
    const seen = async (person) => [
      (await alertsOf(server, person)).length,
      (await person.ok.get('/routes/rides')).items[0].count,
    ];
    expect(await seen(member)).toEqual([1, 1]);
    for (const person of [outsider, man, blocked])
      expect(await seen(person)).toEqual([0, 0]);

    await driver.ok.patch(`/trips/${trip.id}`, { circleIds: [] });
    expect(await seen(outsider)).toEqual([1, 1]);
    expect(await seen(member)).toEqual([1, 1]);
  });

  it('and counts keep to a rider’s circles, if she asks', async () => {
    const [colleague, stranger] = [
      await signUpDriver(server),
      await signUpDriver(server),
    ];
    const me = await watcher(server, { usualTime: '11:30' });
    const { inviteCode } = await colleague.ok.post('/circles', {
      name: 'Office',
    });
    await me.ok.post('/circles/join', { inviteCode });
    await me.ok.patch('/me', { circlesOnly: true });
    await stranger.publish({ departAt: '2027-01-10T11:20' });
    const trip = await colleague.publish({ departAt: '2027-01-10T11:40' });

    expect(await alertsOf(server, me)).toMatchObject([{ tripId: trip.id }]);
    expect((await me.ok.get('/routes/rides')).items).toMatchObject([
      { count: 1 },
    ]);
    expect(
      await me.ok.get('/routes/first-ride', {
        ...COMMUTE_ENDS,
        date: '2027-01-10T18:00',
      }),
    ).toMatchObject({ departure: { localTime: '11:40' } });
  });

  it('reach every batch of routes, but no one who has asked for the ride', async () => {
    const driver = await signUpDriver(server);
    const trip = await driver.publish({ departAt: '2027-01-10T13:30' });
    await jobsFinished(server);
    const people = await Promise.all(
      Array.from({ length: 5 }, () => watcher(server, { usualTime: '13:30' })),
    );
    await people[0].ask(trip);
    await server.app.get(RideAlertsJob).run([trip.id], 2);
    const alerts = await Promise.all(
      people.map((person) => alertsOf(server, person)),
    );
    expect(alerts.map(({ length }) => length)).toEqual([0, 1, 1, 1, 1]);
  });

  it('follow a place that moves', async () => {
    const driver = await signUpDriver(server);
    const me = await watcher(server);
    await me.ok.patch(`/places/${me.home.id}`, HELIOPOLIS);
    await driver.publish();
    const trip = await driver.publish(routeBetween(HELIOPOLIS, SMART_VILLAGE));
    expect(await alertsOf(server, me)).toMatchObject([{ tripId: trip.id }]);
  });

  it('go to exactly the routes whose search finds the ride, across midnight too', async () => {
    const around = (point) =>
      fc
        .tuple(
          fc.integer({ min: -12, max: 12 }),
          fc.integer({ min: -12, max: 12 }),
        )
        .map(([north, east]) => ({
          ...point,
          lat: point.lat + north / 1000,
          lng: point.lng + east / 1000,
        }));
    const ends = { from: around(MAADI), to: around(HELIOPOLIS) };
    const time = fc.constantFrom('23:20', '23:40', '23:50', '00:10', '00:21');
    const draw = (shape, numRuns) =>
      fc.sample(fc.record(shape), { numRuns, seed: 5 });
    const routes = await draw(
      {
        ...ends,
        usualTime: fc.option(time),
        weekdays: fc.subarray([0, 1, 2, 3]),
      },
      20,
    );
    const rides = await draw(
      { time, date: fc.constantFrom('2027-01-11', '2027-01-12'), ...ends },
      20,
    );
    const people = await Promise.all(routes.map(() => signUp(server)));
    await Promise.all(
      people.map((person, i) =>
        saveRoute(person, { ...routes[i], alert: true }),
      ),
    );
    const driver = await signUpDriver(server);
    const trips = await Promise.all(
      rides.map(({ from, to, date, time }) =>
        driver.publish({
          ...routeBetween(from, to),
          departAt: `${date}T${time}`,
        }),
      ),
    );

    const finds = ({ from, to, usualTime, weekdays }, trip) =>
      goesTheSameWay(routeBetween(from, to), trip) &&
      [-1, 0, 1]
        .map((days) => addDays(trip.localDate, days))
        .filter(
          (date) => !weekdays.length || weekdays.includes(weekdayOf(date)),
        )
        .map((date) => toInstant(`${date}T${usualTime ?? trip.localTime}`))
        .some(
          (wanted) =>
            Math.abs(wanted - Date.parse(trip.departAt)) <= 30 * 60_000,
        );
    const expected = routes.map((route) =>
      trips
        .filter((trip) => finds(route, trip))
        .map(({ id }) => id)
        .sort(),
    );
    const sent = await Promise.all(
      people.map(async (person) =>
        (await alertsOf(server, person)).map(({ tripId }) => tripId).sort(),
      ),
    );
    expect(sent).toEqual(expected);
    expect(expected.flat().length).toBeGreaterThan(30);
    expect(expected.flat().length).toBeLessThan(300);
  });
});
