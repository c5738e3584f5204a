import { DAY, GENDERS, isOfferedTo } from '@carpool/common';
import { describe, expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import sharp from 'sharp';
import { Database, sqlIds } from '../src/core/database/database.ts';
import { RideAlertsJob } from '../src/places/ride-alerts.job.ts';
import { ViewersService } from '../src/trust/viewers.service.ts';
import { isOfferedToSql } from '../src/trust/visibility.sql.ts';
import { circleOf } from './support/circles.ts';
import { signUp, signUpDriver } from './support/people.ts';
import { saveCommute } from './support/places.ts';
import { idsAt, itemsAt, makeRegular, until, weekly } from './support/ties.ts';
import { useServer } from './support/use-server.ts';

const server = useServer();
const ABSENT = '018f0000-0000-7000-8000-000000000000';

/** Each makes `outsider` unwelcome, and gives the audience to publish with. */
const WAYS_TO_HIDE = {
  'a circle': async ({ driver, insider, outsider }) => {
    await circleOf(driver, outsider);
    return { circleIds: [(await circleOf(driver, insider)).id] };
  },
  'women only': async ({ outsider }) => {
    await outsider.ok.patch('/me', { gender: 'male' });
    return { womenOnly: true };
  },
  'the driver’s block': async ({ driver, insider, outsider }) => {
    const { id } = await circleOf(driver, insider, outsider);
    await driver.ok.put(`/blocks/${outsider.id}`);
    return { circleIds: [id] };
  },
  'the rider’s block': async ({ driver, outsider }) => {
    await outsider.ok.put(`/blocks/${driver.id}`);
    return {};
  },
};

describe.each(Object.keys(WAYS_TO_HIDE))('a ride hidden by %s', (way) => {
  it('is absent by search, id, request, standing seat and alert', async () => {
    const driver = await signUpDriver(server, { gender: 'female' });
    const [insider, outsider] = [await signUp(server), await signUp(server)];
    await driver.ok.put(`/trusted/${outsider.id}`);
    const audience = await WAYS_TO_HIDE[way]({ driver, insider, outsider });
    for (const person of [insider, outsider])
      await saveCommute(person, { alert: true });
    const trip = await driver.publish(audience);
    const schedule = await weekly(driver, audience);
    const generated = await idsAt(driver, `/schedules/${schedule.id}/trips`);

    const theirs = async (person) =>
      (await person.search()).filter(({ driverId }) => driverId === driver.id);
    expect(await theirs(insider)).toHaveLength(2);
    expect(await theirs(outsider)).toEqual([]);

    const alerts = async (person) =>
      (await person.notices()).filter(
        ({ kind, tripId }) =>
          kind === 'ride_alert' && [trip.id, ...generated].includes(tripId),
      );
    await server.app.get(RideAlertsJob).run([trip.id, ...generated]);
    await until(async () => (await alerts(insider)).length === 2);
    expect(await alerts(outsider)).toEqual([]);

    const seat = { seats: 1, weekdays: [1] };
    const calls = (tripId, scheduleId) => [
      ['get', `/trips/${tripId}`],
      ['get', `/trips/${tripId}/riders`],
      ['post', `/trips/${tripId}/requests`, seat],
      ['post', `/trips/${tripId}/requests`, { seats: 6 }],
      ['patch', `/trips/${tripId}`, { seats: 1 }],
      ['post', `/trips/${tripId}/start`],
      ['post', `/trips/${tripId}/end`],
      ['post', `/trips/${tripId}/cancel`],
      ['get', `/schedules/${scheduleId}`],
      ['get', `/schedules/${scheduleId}/offer`],
      ['get', `/schedules/${scheduleId}/trips`],
      ['get', `/schedules/${scheduleId}/regulars`],
      ['post', `/schedules/${scheduleId}/standing-seats`, seat],
    ];
    const answers = (list) =>
      Promise.all(
        list.map(async ([method, path, body]) => {
          const reply = await outsider[method](path, body);
          return [reply.status, reply.body];
        }),
      );
    const toAbsent = await answers(calls(ABSENT, ABSENT));
    expect(new Set(toAbsent.map(([status]) => status))).toEqual(new Set([404]));
    expect(await answers(calls(trip.id, schedule.id))).toEqual(toAbsent);
    expect(await answers(calls(generated[0], schedule.id))).toEqual(toAbsent);

    await insider.ask(trip);
    await insider.ok.post(`/schedules/${schedule.id}/standing-seats`, seat);
  });
});

it('books no new date for a regular whom the schedule no longer admits', async () => {
  const [driver, rider] = [await signUpDriver(server), await signUp(server)];
  const schedule = await weekly(driver);
  await makeRegular(driver, rider, schedule);
  await driver.ok.patch(`/schedules/${schedule.id}`, {
    circleIds: [(await circleOf(driver)).id],
  });

  server.clock.advance(DAY);
  await server.runTimedJobs();
  const newest = (await itemsAt(driver, `/schedules/${schedule.id}/trips`)).at(
    -1,
  );
  expect(newest).toMatchObject({ localDate: '2027-01-24', seatsTaken: 0 });
  await rider.get(`/trips/${newest.id}`).expect(404);
  const heard = [
    await rider.notices(),
    await itemsAt(rider, '/standing-seats'),
  ];
  expect(JSON.stringify(heard)).not.toContain(newest.id);
});

it('lets no one follow a driver through a closed request', async () => {
  const [driver, rider] = [await signUpDriver(server), await signUp(server)];
  const trip = await driver.publish();
  const request = await rider.ask(trip);
  await driver.ok.put(`/blocks/${rider.id}`);
  await driver.ok.patch(`/trips/${trip.id}`, {
    departAt: '2027-01-10T09:45',
    toAddress: 'New office',
  });

  const seen = [
    await itemsAt(rider, '/trips'),
    await rider.ok.get(`/requests/${request.id}`),
    await rider.notices(),
    await rider.ok.get('/me/export'),
  ];
  expect(seen[0]).toMatchObject([{ id: trip.id, localTime: '07:30' }]);
  expect(JSON.stringify(seen)).not.toMatch(/09:45|07:45:00|New office/);
});

it.each([
  ['a decline', (driver, { id }) => driver.ok.post(`/requests/${id}/decline`)],
  [
    'a cancelled trip',
    (driver, { tripId }) => driver.ok.post(`/trips/${tripId}/cancel`),
  ],
  [
    'a departure',
    () => (server.clock.set('2027-01-10T07:30'), server.runTimedJobs()),
  ],
])(
  'shows the driver as they stood at %s, until their account is deleted',
  async (_, close) => {
    const [driver, rider] = [await signUpDriver(server), await signUp(server)];
    const jpeg = await sharp({
      create: { width: 8, height: 8, channels: 3, background: 'red' },
    })
      .jpeg()
      .toBuffer();
    const setPhoto = () =>
      driver.put('/me/photo').attach('photo', jpeg, 'me.jpg');
    const { photoUrl } = (await setPhoto()).body;
    await close(driver, await rider.ask(await driver.publish()));
    server.clock.set('2027-01-10T09:00');
    const shown = async () =>
      (await itemsAt(rider, '/trips', { scope: 'past' }))[0].driver;
    const then = {
      id: driver.id,
      displayName: 'Karim',
      gender: 'male',
      tripsCompleted: 0,
    };
    expect(await shown()).toEqual({ ...then, photoUrl });

    const later = await driver.publish({ departAt: '2027-01-10T09:15' });
    await driver.ok.post(`/trips/${later.id}/start`);
    await driver.ok.post(`/trips/${later.id}/end`);
    await driver.ok.patch('/me', { displayName: 'Kimo' });
    await setPhoto().expect(200);
    expect(await shown()).toEqual(then);
    const listed = [
      await rider.ok.put(`/trusted/${driver.id}`),
      await itemsAt(rider, '/trusted'),
      await rider.ok.put(`/blocks/${driver.id}`),
      await rider.ok.get('/me/export'),
    ];
    expect(JSON.stringify(listed)).not.toMatch(/"tripsCompleted":1|photoUrl/);

    await driver.ok.delete('/me');
    expect((await shown()).displayName).toBe('');
  },
);

it('decides who sees an offer alike in SQL and in the pure rule', async () => {
  const db = server.app.get(Database);
  const people = await Promise.all([0, 1, 2, 3].map(() => signUp(server)));
  const userIds = people.map(({ id }) => id);
  const circleIds = await Promise.all(
    [0, 1, 2].map(async () => (await circleOf(people[0])).id),
  );
  const [user, circle] = [
    fc.constantFrom(...userIds),
    fc.constantFrom(...circleIds),
  ];
  const worlds = fc.record({
    genders: fc.tuple(...userIds.map(() => fc.constantFrom(...GENDERS))),
    members: fc.array(fc.tuple(circle, user), { maxLength: 8 }),
    blocks: fc.array(
      fc.tuple(user, user).filter(([a, b]) => a !== b),
      { maxLength: 4 },
    ),
    offers: fc.array(
      fc.record({
        driverId: user,
        circleIds: fc.subarray([...circleIds, ABSENT]),
        womenOnly: fc.boolean(),
      }),
      { minLength: 8 },
    ),
  });
  const pairs = (rows) => sql`select *, 'epoch'::timestamptz
    from unnest(${sqlIds(rows.map(([a]) => a))}, ${sqlIds(rows.map(([, b]) => b))}) on conflict do nothing`;
  const outcomes = new Set();

  await fc.assert(
    fc.property(worlds, ({ genders, members, blocks, offers }) =>
      db.transact(async () => {
        await db.rows(sql`update app_user u set gender = g.gender
          from unnest(${sqlIds(userIds)}, ${genders}::text[]) g(id, gender) where u.id = g.id`);
        await db.rows(
          sql`delete from circle_member where user_id = any(${sqlIds(userIds)})`,
        );
        await db.rows(
          sql`delete from block where blocker_id = any(${sqlIds(userIds)})`,
        );
        await db.rows(
          sql`insert into circle_member (circle_id, user_id, created_at) ${pairs(members)}`,
        );
        await db.rows(
          sql`insert into block (blocker_id, blocked_id, created_at) ${pairs(blocks)}`,
        );

        const viewers = await server.app.get(ViewersService).load(userIds);
        const rows = await db.rows(sql`
          select o.n::int, viewer.id, ${isOfferedToSql('o', sql`viewer.id`)} as offered
          from rows from (json_to_recordset(${JSON.stringify(offers)}::json)
            as ("driverId" uuid, "circleIds" uuid[], "womenOnly" boolean))
            with ordinality o(driver_id, circle_ids, women_only, n),
            unnest(${sqlIds(userIds)}) viewer(id)`);
        expect(rows).toHaveLength(offers.length * userIds.length);
        for (const { n, id, offered } of rows) {
          const viewer = viewers.find((each) => each.id === id);
          expect(offered).toBe(isOfferedTo(offers[n - 1], viewer));
          outcomes.add(offered);
        }
      }),
    ),
    { seed: 7, numRuns: 100 },
  );
  expect(outcomes).toEqual(new Set([true, false]));
});
