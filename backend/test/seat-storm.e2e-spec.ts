import { MINUTE } from '@carpool/common';
import { expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { TopUpJob } from '../src/schedules/top-up.job.ts';
import { onDay, publishCommute } from './support/commutes.ts';
import { signUp } from './support/people.ts';
import { query } from './support/test-server.ts';
import { startServer } from './support/use-server.ts';

const OPERATIONS = 2000;
const AT_ONCE = 12;
/** Close enough together that the drivers compete for the same riders. */
const TIMES = ['07:00', '07:20', '07:45'];
const WEIGHTS = {
  ask: 32,
  accept: 26,
  cancel: 12,
  remove: 3,
  edit: 5,
  align: 3,
  skip: 2,
  askWeekly: 4,
  decideWeekly: 5,
  cancelTrip: 1,
  topUp: 3,
};

const FAULTS = {
  miscounted: `select t.id from trip t where t.seats_taken > t.seats or t.seats_taken <> (
    select coalesce(sum(seats), 0) from seat_request where trip_id = t.id and status in ('accepted', 'pickedUp'))`,
  doubleBooked: `with held as (
      select r.id, r.passenger_id, t.depart_at from seat_request r join trip t on t.id = r.trip_id where r.status = 'accepted')
    select a.id from held a join held b on a.passenger_id = b.passenger_id and a.id < b.id
    where abs(extract(epoch from a.depart_at - b.depart_at)) < 1800`,
  tooManyRegulars: `select s.id from standing_seat ss, jsonb_array_elements(ss.legs) leg,
      jsonb_array_elements(leg -> 'weekdays') weekday, schedule s
    where ss.status = 'accepted' and s.id = (leg ->> 'scheduleId')::uuid
    group by s.id, weekday having sum(ss.seats) > s.seats`,
};

async function storm(server) {
  const commutes = await Promise.all(
    [0, 1, 2, 3].map((index) =>
      publishCommute(server, {
        departTime: TIMES[index % 3],
        returnTime: '17:00',
      }),
    ),
  );
  const riders = await Promise.all(
    Array.from({ length: 16 }, () => signUp(server)),
  );
  const [requests, seats, replies] = [[], [], []];
  const of = (list, number) => list[number % list.length];
  const recent = (list, number) => of(list.slice(-25), number);
  const trips = new Map();
  const refresh = async (commute) =>
    trips.set(commute, (await commute.trips()).slice(-6));
  await Promise.all(commutes.map(refresh));

  const remember = async (list, parties, call) => {
    const reply = await call;
    if (reply.ok) list.push({ ...parties, id: reply.body.id });
    return reply;
  };
  const onRequest =
    (side, action) =>
    ({ a }) => {
      const request = recent(requests, a);
      return request?.[side].post(`/requests/${request.id}/${action}`);
    };
  const operations = {
    ask: ({ commute, driver, rider, a, b }) =>
      remember(
        requests,
        { driver, rider },
        rider.post(`/trips/${of(trips.get(commute), a).id}/requests`, {
          seats: b % 5 ? 1 : 2,
        }),
      ),
    accept: onRequest('driver', 'accept'),
    cancel: onRequest('rider', 'cancel'),
    remove: onRequest('driver', 'cancel'),
    edit: ({ commute, driver, a, b }) =>
      driver.patch(commute.path, {
        departTime: of(TIMES, a),
        seats: 2 + (b % 3),
        fuelCost: a % 7 ? 120 : 130,
        bothLegs: b % 2 === 0,
      }),
    align: async ({ commute, driver }) => {
      const { items } = await driver.ok.get(`${commute.path}/kept`);
      const tripIds = items
        .filter(({ align }) => align !== 'none')
        .map(({ tripId }) => tripId);
      return driver.post(`${commute.path}/align`, { tripIds });
    },
    skip: ({ commute, driver, a, b }) =>
      driver[b % 2 ? 'post' : 'delete'](
        `${commute.path}/skips`,
        onDay(of(trips.get(commute), a).localDate),
      ),
    askWeekly: ({ commute, driver, rider, a, b }) =>
      remember(
        seats,
        { driver, rider },
        rider.post(`${commute.path}/standing-seats`, {
          seats: 1,
          weekdays: [a % 5, b % 5],
          withReturn: true,
        }),
      ),
    decideWeekly: ({ a, b }) => {
      const seat = recent(seats, a);
      const [side, action] = of(
        [
          ['driver', 'accept'],
          ['driver', 'accept'],
          ['rider', 'confirm'],
          ['rider', 'cancel'],
        ],
        b,
      );
      return seat?.[side].post(`/standing-seats/${seat.id}/${action}`);
    },
    cancelTrip: ({ commute, driver, a }) =>
      driver.post(`/trips/${of(trips.get(commute), a).id}/cancel`),
    topUp: async ({ commute }) => {
      server.clock.advance(8 * 60 * MINUTE);
      await server.app.get(TopUpJob).run();
      await refresh(commute);
    },
  };

  const kind = fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  );
  const queue = await fc.sample(
    fc.noBias(fc.tuple(kind, fc.nat(), fc.nat(), fc.nat(), fc.nat())),
    { seed: 4, numRuns: OPERATIONS },
  );
  const work = async () => {
    for (let next = queue.pop(); next; next = queue.pop()) {
      const [name, c, r, a, b] = next;
      const commute = of(commutes, c);
      const reply = await operations[name]({
        commute,
        driver: commute.driver,
        rider: of(riders, r),
        a,
        b,
      });
      if (reply)
        replies.push({ name, status: reply.status, code: reply.body.code });
    }
  };
  await Promise.all(Array.from({ length: AT_ONCE }, work));
  return replies;
}

it('oversells and double-books nothing in 2,000 concurrent operations', async () => {
  const server = await startServer();
  const { databaseUrl } = server.config;
  const replies = await storm(server).finally(() => server.close());

  expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
  for (const [fault, sql] of Object.entries(FAULTS)) {
    expect([fault, await query(databaseUrl, sql)]).toEqual([fault, []]);
  }
  // The server retries a deadlock, so only PostgreSQL's own count, complete once it has disconnected, shows one.
  expect(
    await query(
      databaseUrl,
      'select deadlocks::int from pg_stat_database where datname = current_database()',
    ),
  ).toEqual([{ deadlocks: 0 }]);

  // The storm must have met the refusals that keep seats safe, and got work done.
  expect(replies.map(({ code }) => code)).toEqual(
    expect.arrayContaining([
      'not_enough_seats',
      'rider_double_booked',
      'trip_full',
      'booked_elsewhere',
    ]),
  );
  const done = replies.filter(({ status }) => status < 300);
  expect(new Set(done.map(({ name }) => name)).size).toBe(
    Object.keys(WEIGHTS).length - 1,
  );
  expect(done.length).toBeGreaterThan(OPERATIONS / 4);
}, 300_000);
