import { describe, expect, it } from '@jest/globals';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import sharp from 'sharp';
import { Database } from '../src/core/database/database.ts';
import { circleOf } from './support/circles.ts';
import {
  CAR,
  client,
  connect,
  MAADI,
  nextEvent,
  signUp,
  signUpDriver,
} from './support/people.ts';
import { HELIOPOLIS, saveCommute } from './support/places.ts';
import {
  idsAt,
  itemsAt,
  makeRegular,
  noticesFromNow,
  until,
  weekly,
} from './support/ties.ts';
import { useServer } from './support/use-server.ts';

const NAME = 'Zubaida';
const JPEG_IN_HEX = '\\xffd8ff';

/** The tables, the job queue's too, in which any of these can be read. */
async function tablesHolding(server, ...needles: string[]) {
  const db = server.app.get(Database);
  const tables = await db.rows(sql`select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by tablename`);
  const found = [];
  for (const { schemaname, tablename } of tables) {
    const rows =
      await db.rows(sql`select from ${sql.id(schemaname, tablename)} whole, unnest(${needles}::text[]) needle
      where strpos(whole::text, needle) > 0 limit 1`);
    if (rows.length) found.push(tablename);
  }
  return found;
}

const withKey = async (call) => {
  const { ok, body, text } = await call.set('Idempotency-Key', randomUUID());
  if (!ok) throw new Error(text);
  return body;
};

/** Someone who drove, rode, wrote and was written to, each time with their name and number. */
async function busyUser(server) {
  const user = await signUpDriver(server, {
    displayName: NAME,
    gender: 'female',
    sharePhone: true,
  });
  const [other, rider] = [await signUpDriver(server), await signUp(server)];
  const words = `${NAME} ${user.phone}`;
  await client(server).ok.post('/auth/otp/request', { phone: user.phone });
  const jpeg = await sharp({
    create: { width: 9, height: 9, channels: 3, background: 'red' },
  })
    .jpeg()
    .toBuffer();
  await user.put('/me/photo').attach('photo', jpeg, 'me.jpg').expect(200);
  await saveCommute(user, { alert: true, label: NAME }, [NAME, user.phone]);
  const circle = await circleOf(user, other, rider);
  await withKey(user.post('/circles', { name: words }));
  await user.ok.put(`/trusted/${other.id}`);
  await withKey(
    user.post('/reports', {
      userId: rider.id,
      reason: 'other',
      message: words,
    }),
  );
  await withKey(
    rider.post('/reports', {
      userId: user.id,
      reason: 'other',
      message: words,
    }),
  );

  const past = await withKey(
    user.post(
      '/trips',
      user.tripInput({ departAt: '2027-01-10T06:20', notes: words }),
    ),
  );
  const declined = await rider.ask(past, { note: words });
  await user.ok.post(`/requests/${declined.id}/decline`, { message: words });
  const seated = await withKey(
    rider.post(`/trips/${past.id}/requests`, { seats: 1 }),
  );
  await withKey(user.post(`/requests/${seated.id}/accept`, { message: words }));
  for (const step of [
    `trips/${past.id}/start`,
    `requests/${seated.id}/pickup`,
    `trips/${past.id}/end`,
  ]) {
    await user.ok.post(`/${step}`);
  }

  await makeRegular(
    user,
    rider,
    await weekly(user, { notes: words, returnTime: '17:00' }),
    { note: words, message: words },
  );
  const joined = await weekly(other, { departTime: '12:00' });
  await makeRegular(other, user, joined, {
    note: words,
    message: words,
    pickup: { ...MAADI, address: words },
  });
  const friday = await other.publish({ departAt: '2027-01-15T10:00' });
  const withdrawn = await user.ask(friday, {
    note: words,
    pickup: { ...MAADI, address: words },
  });
  await user.ok.post(`/requests/${withdrawn.id}/cancel`, { message: words });
  await withKey(
    other.post(`/requests/${(await user.ask(friday)).id}/accept`, {
      message: words,
    }),
  );
  const coming = await user.publish({
    departAt: '2027-01-16T10:00',
    notes: words,
  });
  await rider.ask(coming);
  return { user, other, rider, circle, past, friday, joined, coming };
}

describe.each([
  ['PostgreSQL', {}],
  ['the embedded database', { embedded: true }],
])('deleting an account on %s', (_, options) => {
  const server = useServer(options);

  it('withdraws its rides, keeps others’ history, and leaves no name, number or photo', async () => {
    const { user, other, rider, circle, past, friday, joined, coming } =
      await busyUser(server);
    const traces = () =>
      tablesHolding(server, NAME, user.phone.slice(3), JPEG_IN_HEX);
    expect(await traces()).toEqual(
      expect.arrayContaining([
        'app_user',
        'circle',
        'notice',
        'photo',
        'place',
        'report',
        'schedule',
        'seat_request',
        'session',
        'standing_seat',
        'trip',
      ]),
    );
    const cut = nextEvent(await connect(server, user), 'disconnect');
    const news = await noticesFromNow(rider);

    await user.delete('/me').expect(204);
    expect(await traces()).toEqual([]);
    await cut;
    await user.get('/me').expect(401);

    expect(await rider.ok.get(`/trips/${past.id}`)).toMatchObject({
      status: 'completed',
      driver: { displayName: '' },
      myRequest: { status: 'pickedUp' },
    });
    expect((await rider.ok.get(`/trips/${coming.id}`)).status).toBe(
      'cancelled',
    );
    expect((await news()).map(({ kind }) => kind).sort()).toEqual([
      'standing_seat_ended',
      'trip_cancelled',
    ]);
    expect(
      await itemsAt(rider, '/standing-seats', { status: 'accepted' }),
    ).toEqual([]);
    expect((await other.ok.get(`/trips/${friday.id}`)).seatsTaken).toBe(0);
    expect(await other.ok.get(`/circles/${circle.id}`)).toMatchObject({
      ownerId: other.id,
      memberCount: 2,
    });

    server.clock.set('2027-01-12T06:00');
    await server.runTimedJobs();
    const theirs = await itemsAt(other, `/schedules/${joined.id}/trips`);
    expect(theirs.filter(({ seatsTaken }) => seatsTaken)).toEqual([]);
    expect(await rider.search({ date: '2027-01-25T07:30' })).toEqual([]);
    // Only history refers to the nameless row now.
    const history = ['app_user', 'notice', 'report', 'seat_request', 'trip'];
    expect(
      (await tablesHolding(server, user.id)).filter(
        (table) => !history.includes(table),
      ),
    ).toEqual([]);

    const again = await signUp(server, { phone: user.phone });
    expect(again.id).not.toBe(user.id);
    expect(await itemsAt(again, '/trips', { scope: 'past' })).toEqual([]);
    await user.get('/me').expect(401);
  });
});

describe('deleting an account', () => {
  const server = useServer();
  const keptNumbers = async ({ id }) =>
    (await server.sql('select from former_number where user_id = $1', [id]))
      .length;

  it('waits for the end of an active trip, as its driver or its rider', async () => {
    const [driver, rider] = [await signUpDriver(server), await signUp(server)];
    const trip = await driver.publish({ departAt: '2027-01-10T06:20' });
    await driver.seat(rider, trip);
    await driver.ok.post(`/trips/${trip.id}/start`);
    for (const person of [driver, rider]) {
      expect((await person.delete('/me').expect(409)).body.code).toBe(
        'has_active_trip',
      );
    }
    server.clock.set('2027-01-10T12:00');
    await Promise.all(
      [driver, rider].map((person) => person.delete('/me').expect(204)),
    );
    await server.runTimedJobs();
  });

  it('sheds no block, however often the number signs up again', async () => {
    const driver = await signUpDriver(server);
    const trip = await driver.publish();
    let pest = await signUp(server);
    await driver.ok.put(`/blocks/${pest.id}`);
    for (let life = 0; life < 2; life++) {
      await pest.ok.delete('/me');
      expect(await tablesHolding(server, pest.phone.slice(3))).toEqual([]);
      pest = await signUp(server, { phone: pest.phone });
      await pest.get(`/trips/${trip.id}`).expect(404);
    }
    expect(await idsAt(driver, '/blocks')).toEqual([pest.id]);
    await driver.ok.delete(`/blocks/${pest.id}`);
    await pest.get(`/trips/${trip.id}`).expect(200);
  });

  it('keeps the number’s hash only while a block needs it', async () => {
    const [liked, disliked, one, other] = await Promise.all(
      [1, 2, 3, 4].map(() => signUp(server)),
    );
    await liked.ok.put(`/blocks/${one.id}`);
    for (const blocker of [one, other])
      await blocker.ok.put(`/blocks/${disliked.id}`);
    for (const person of [liked, disliked]) await person.ok.delete('/me');
    expect(await keptNumbers(liked)).toBe(0);
    await one.ok.delete(`/blocks/${disliked.id}`);
    expect(await keptNumbers(disliked)).toBe(1);
    await other.ok.delete('/me');
    expect(await keptNumbers(disliked)).toBe(0);
  });

  it('refuses the calls that were on their way, so that none brings data back', async () => {
    const user = await signUpDriver(server, { displayName: NAME });
    const other = await signUpDriver(server);
    const { home } = await saveCommute(user);
    const [trip, schedule, { inviteCode }] = [
      await other.publish(),
      await weekly(other),
      await circleOf(other),
    ];
    const jpeg = await sharp({
      create: { width: 9, height: 9, channels: 3, background: 'red' },
    })
      .jpeg()
      .toBuffer();
    const writes = [
      user.post('/me', user.user),
      user.patch('/me', { displayName: NAME }),
      user.put('/me/photo').attach('photo', jpeg, 'me.jpg'),
      user.post('/vehicles', { ...CAR, make: NAME }),
      user.patch(`/vehicles/${user.vehicle.id}`, { make: NAME }),
      user.post('/places', { ...HELIOPOLIS, label: NAME }),
      user.patch(`/places/${home.id}`, { label: NAME }),
      user.post('/trips', user.tripInput({ notes: NAME })),
      user.post('/schedules', {
        ...user.offer,
        departTime: '07:30',
        weekdays: [1],
        endDate: '2027-03-01',
        notes: NAME,
      }),
      user.post(`/trips/${trip.id}/requests`, { seats: 1, note: NAME }),
      user.post(`/schedules/${schedule.id}/standing-seats`, {
        seats: 1,
        weekdays: [1],
        note: NAME,
      }),
      user.post('/circles', { name: NAME }).set('Idempotency-Key', 'late'),
      user.post('/circles/join', { inviteCode }),
      user.put(`/trusted/${other.id}`),
      user.put(`/blocks/${other.id}`),
      user.post('/reports', {
        userId: other.id,
        reason: 'other',
        message: NAME,
      }),
    ];

    // The deletion's last step writes to `former_number`, so this holds it just short of its commit.
    const gate = new pg.Client(server.config.databaseUrl);
    await gate.connect();
    await gate.query('begin; lock table former_number in share mode');
    const waiting = (count) => async () =>
      (
        await server.sql(
          `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
        )
      ).length >= count;
    const deletion = Promise.resolve(user.delete('/me'));
    await until(waiting(1));
    const replies = Promise.all(writes);
    await until(waiting(8));
    await gate.end();

    expect((await deletion).status).toBe(204);
    expect((await replies).map(({ status }) => status)).toEqual(
      writes.map(() => 401),
    );
    expect(
      await tablesHolding(server, NAME, user.phone.slice(3), JPEG_IN_HEX),
    ).toEqual([]);
  });
});
