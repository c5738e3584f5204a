// A mixed load on two servers, while one is killed ten times and PostgreSQL crashes once.
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { MINUTE, toCairo, toIso, toInstant } from '@carpool/common';
import { afterAll, beforeAll, expect, it } from '@jest/globals';
import { startPostgres } from '../../../scripts/postgres.ts';
import {
  dayFromNow,
  eventually,
  useCarpool,
} from '../support/carpool-process.ts';
import { client, MAADI, signUp, signUpDriver } from '../support/people.ts';
import { saveRoute } from '../support/places.ts';
import { query } from '../support/test-server.ts';

const KILLS = 10;
const DRIVERS = 4;
const RIDERS = 4;
const SEATS = 2;
const MAX_ROUNDS = 150;
const SCHEDULE_EVERY = 10;
const MAX_TRIES = 300;

const carpool = useCarpool();
/** What the servers acknowledged. */
const told = { trips: [], requests: [], schedules: [], places: [] };
const faults = { retries: 0, healthDuringCrash: undefined, areOver: false };
let postgres, env, servers, drivers, riders, watcher;
let calls = 0;
let slots = 0;

/** Calls as the app does: with one key, again until there is an answer. */
async function call(person, method, path, body?) {
  const key = randomUUID();
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    const api = client(servers[calls++ % 2], person.token);
    const reply = await api[method](path, body)
      .set('Idempotency-Key', key)
      .timeout(15_000)
      .catch(() => undefined);
    if (reply?.ok || reply?.status === 409) return reply.body;
    if (reply && reply.status !== 503)
      throw new Error(`${method} ${path} gave ${reply.status}: ${reply.text}`);
    faults.retries++;
    await setTimeout(tries && 100);
  }
  throw new Error(`${method} ${path} was never answered`);
}

/** Four riders race for two seats, and one who got a seat gives it up. */
async function fillATrip(driver) {
  // An hour apart, so that the same riders are free for each.
  const departAt = toIso(
    toInstant(`${dayFromNow(20)}T00:00`) + slots++ * 60 * MINUTE,
  );
  const trip = await call(
    driver,
    'post',
    '/trips',
    driver.tripInput({ departAt, seats: SEATS }),
  );
  const asked = await Promise.all(
    riders.map((rider) =>
      call(rider, 'post', `/trips/${trip.id}/requests`, { seats: 1 }),
    ),
  );
  const decided = await Promise.all(
    asked.map(({ id }) => call(driver, 'post', `/requests/${id}/accept`)),
  );
  const leaver = decided.findIndex(({ status }) => status === 'accepted');
  const left = await call(
    riders[leaver],
    'post',
    `/requests/${asked[leaver].id}/cancel`,
  );
  told.trips.push(trip.id);
  for (const [index, { id }] of asked.entries()) {
    const wasAccepted = decided[index].status === 'accepted';
    const status =
      index === leaver ? left.status : wasAccepted ? 'accepted' : 'expired';
    told.requests.push({ id, status, wasAccepted });
  }
}

async function publishAndEditASchedule(driver) {
  const { id } = await call(driver, 'post', '/schedules', {
    ...driver.offer,
    departTime: '07:00',
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    startDate: dayFromNow(2),
    endDate: dayFromNow(9),
  });
  await call(driver, 'patch', `/schedules/${id}`, { departTime: '08:15' });
  await call(driver, 'post', `/schedules/${id}/skips`, {
    from: dayFromNow(9),
    to: dayFromNow(9),
  });
  told.schedules.push({
    id,
    times: [2, 3, 4, 5, 6, 7, 8].map((day) => `${dayFromNow(day)} 08:15`),
  });
}

async function work(driver) {
  for (let round = 0; round < MAX_ROUNDS && !faults.areOver; round++) {
    await fillATrip(driver);
    told.places.push(
      (
        await call(driver, 'post', '/places', {
          ...MAADI,
          label: `Stop ${round}`,
        })
      ).id,
    );
    if (round % SCHEDULE_EVERY === 0) await publishAndEditASchedule(driver);
    await call(driver, 'get', '/trips', { scope: 'upcoming' });
    await setTimeout(200);
  }
}

async function breakThings() {
  for (let kill = 1; kill <= KILLS; kill++) {
    await setTimeout(300 + 50 * kill);
    await servers[1].stop('SIGKILL');
    servers[1] = await servers[1].startAgain();
    if (kill !== KILLS / 2) continue;
    postgres.crash();
    faults.healthDuringCrash = (await client(servers[0]).get('/health')).status;
    await setTimeout(1000);
    postgres.start();
  }
}

const sql = (text, values?) => query(env.DATABASE_URL, text, values);
const idsOf = async (text, values?) =>
  (await sql(text, values)).map(({ id }) => id).sort();
const sorted = (records) => records.map(({ id }) => id).sort();

beforeAll(async () => {
  postgres = await startPostgres([]);
  env = await carpool.settings(postgres.url);
  servers = await Promise.all([1, 2].map(() => carpool.start(['serve'], env)));
  const several = (length, make) =>
    Promise.all(Array.from({ length }, () => make(servers[0])));
  drivers = await several(DRIVERS, signUpDriver);
  riders = await several(RIDERS, signUp);
  watcher = await signUp(servers[0]);
  await saveRoute(watcher, { alert: true });
  await Promise.all([
    breakThings().finally(() => (faults.areOver = true)),
    ...drivers.map(work),
  ]);
}, 600_000);
afterAll(() => postgres.stop());

it('was under load during the faults, reported the crash, and recovered unaided', async () => {
  expect(faults.retries).toBeGreaterThan(KILLS);
  expect(faults.healthDuringCrash).toBe(503);
  for (const server of servers) await client(server).ok.get('/health');
});

it('has every acknowledged write, once', async () => {
  expect(await idsOf('select id from trip where schedule_id is null')).toEqual(
    told.trips.toSorted(),
  );
  expect(await idsOf('select id from schedule')).toEqual(
    sorted(told.schedules),
  );
  expect(
    await idsOf('select id from place where user_id <> $1', [watcher.id]),
  ).toEqual(told.places.toSorted());
  const statuses = (requests) =>
    Object.fromEntries(requests.map(({ id, status }) => [id, status]));
  expect(statuses(await sql('select id, status from seat_request'))).toEqual(
    statuses(told.requests),
  );
});

it('sold each seat once', async () => {
  expect(told.requests.filter(({ wasAccepted }) => wasAccepted)).toHaveLength(
    told.trips.length * SEATS,
  );
  expect(
    await sql(`
      select distinct t.seats_taken, sum(r.seats)::int as held
      from trip t join seat_request r on r.trip_id = t.id and r.status = 'accepted'
      group by t.id`),
  ).toEqual([{ seats_taken: SEATS - 1, held: SEATS - 1 }]);
});

it('gives each schedule one trip a day, as last edited', async () => {
  for (const { id, times } of told.schedules) {
    const trips = await sql(
      `select depart_at from trip where schedule_id = $1 and status = 'scheduled' order by 1`,
      [id],
    );
    const clocks = trips.map((trip) => toCairo(trip.depart_at.getTime()));
    expect(
      clocks.map(({ localDate, localTime }) => `${localDate} ${localTime}`),
    ).toEqual(times);
  }
});

it('lost no notice, and sent none twice', async () => {
  const about = (kind) =>
    idsOf(`select details->>'requestId' as id from notice where kind = $1`, [
      kind,
    ]);
  expect(await about('request_received')).toEqual(sorted(told.requests));
  expect(await about('request_accepted')).toEqual(
    sorted(told.requests.filter(({ wasAccepted }) => wasAccepted)),
  );
});

it('finishes the jobs that the killed server had taken', () =>
  eventually(async () => {
    const offers = await idsOf(
      `select coalesce(t.schedule_id, t.id) as id from notice n join trip t on t.id = n.trip_id
       where n.kind = 'ride_alert' and n.user_id = $1`,
      [watcher.id],
    );
    // A one-off trip may be full at the moment that its alert is worked out.
    expect(offers).toEqual(expect.arrayContaining(sorted(told.schedules)));
    expect(new Set(offers).size).toBe(offers.length);
    expect(
      await sql(
        `select state from pgboss.job where name = 'ride-alerts' and state <> 'completed'`,
      ),
    ).toEqual([]);
  }, 120_000));
