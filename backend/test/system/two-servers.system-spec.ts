// The driver uses one server and the riders the other.
import { MINUTE, toIso } from '@carpool/common';
import { afterAll, beforeAll, expect, it } from '@jest/globals';
import { eventually, useCarpool } from '../support/carpool-process.ts';
import { connect, nextEvent, signUp, signUpDriver } from '../support/people.ts';
import { query } from '../support/test-server.ts';

const carpool = useCarpool();
const sockets = [];
let env, here, there;

beforeAll(async () => {
  env = await carpool.settings();
  [here, there] = await Promise.all(
    [1, 2].map(() => carpool.start(['serve'], env)),
  );
});
afterAll(() => sockets.forEach((socket) => socket.disconnect()));

async function listen(server, person) {
  const socket = await connect(server, person);
  sockets.push(socket);
  return socket;
}

const soon = () => ({ departAt: toIso(Date.now() + 10 * MINUTE) });

it('carries pings both ways, until the rider is removed', async () => {
  const driver = await signUpDriver(here);
  const [rider, witness] = [await signUp(there), await signUp(there)];
  const trip = await driver.publish(soon());
  const seat = await driver.seat(rider, trip);
  await driver.seat(witness, trip);
  await driver.ok.post(`/trips/${trip.id}/start`);

  const phones = [
    await listen(here, driver),
    await listen(there, rider),
    await listen(there, witness),
  ];
  const [driverPhone, riderPhone, witnessPhone] = phones;
  for (const phone of phones) {
    expect(await phone.emitWithAck('trip:join', { tripId: trip.id })).toEqual({
      ok: true,
    });
  }
  const ping = (phone, lat) =>
    phone.emit('ping', { tripId: trip.id, lat, lng: 31.25, ts: Date.now() });
  const [driverHeard, riderHeard, witnessHeard] = phones.map((phone) => {
    const heard = [];
    phone.on('ping', ({ userId, lat }) => heard.push([userId, lat]));
    return heard;
  });

  ping(driverPhone, 29.1);
  ping(riderPhone, 29.2);
  await eventually(() => {
    expect(riderHeard).toEqual([[driver.id, 29.1]]);
    expect(driverHeard).toEqual([[rider.id, 29.2]]);
  });

  await driver.ok.post(`/requests/${seat.id}/cancel`);
  ping(driverPhone, 29.3);
  await eventually(() =>
    expect(witnessHeard).toContainEqual([driver.id, 29.3]),
  );
  // Each socket keeps its order, so this answer comes after any ping to or from the rider.
  ping(riderPhone, 29.4);
  expect(
    await riderPhone.emitWithAck('trip:join', { tripId: trip.id }),
  ).toMatchObject({ ok: false });
  ping(witnessPhone, 29.5);
  await eventually(() =>
    expect(driverHeard).toContainEqual([witness.id, 29.5]),
  );
  expect(riderHeard).toHaveLength(1);
  expect(driverHeard).toHaveLength(2);
  expect(
    await query(env.DATABASE_URL, 'select from socket_io_attachments'),
  ).toEqual([]);
});

it('carries notices', async () => {
  const [driver, rider] = [await signUpDriver(here), await signUp(there)];
  const notice = nextEvent(await listen(there, rider), 'notice');
  await driver.seat(rider, await driver.publish(soon()));
  expect(await notice).toMatchObject({ kind: 'request_accepted' });
});

it('cuts the socket of a token that was revoked elsewhere', async () => {
  const person = await signUp(here);
  const cut = nextEvent(await listen(there, person), 'disconnect');
  await person.ok.post('/auth/sign-out');
  expect(await cut).toBe('io server disconnect');
  await expect(connect(there, person)).rejects.toThrow('unauthorized');
});

it('has apps reconnect after it was deaf to the other, and then hears again', async () => {
  const [driver, rider] = [await signUpDriver(here), await signUp(there)];
  const dropped = [await listen(here, driver), await listen(there, rider)].map(
    (socket) => nextEvent(socket, 'disconnect'),
  );
  await query(
    env.DATABASE_URL,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and query like 'LISTEN "socket.io%'`,
  );
  // The reason after which a Socket.IO client reconnects by itself.
  expect(await Promise.all(dropped)).toEqual([
    'transport close',
    'transport close',
  ]);

  const notice = nextEvent(await listen(there, rider), 'notice');
  await driver.seat(rider, await driver.publish(soon()));
  expect(await notice).toMatchObject({ kind: 'request_accepted' });
});
