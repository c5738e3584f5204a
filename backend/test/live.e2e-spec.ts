import { HOUR } from '@carpool/common';
import { afterEach, describe, expect, it, jest } from '@jest/globals';
import pg from 'pg';
import { jobsFinished } from './support/jobs.ts';
import { Broadcaster } from '../src/core/broadcaster.ts';
import { LiveAccessService } from '../src/live/live-access.service.ts';
import { LiveRoomsService } from '../src/live/live-rooms.service.ts';
import { connect, nextEvent, signUp, signUpDriver } from './support/people.ts';
import { startServer, useServer } from './support/use-server.ts';

const server = useServer();
const sockets = [];

afterEach(() => {
  for (const socket of sockets.splice(0)) socket.disconnect();
  jest.restoreAllMocks();
});

async function phoneOf(person, trip, at = server) {
  const socket = await connect(at, person);
  sockets.push(socket);
  const pings = [];
  socket.on('ping', (ping) => pings.push(ping));
  const fix = { tripId: trip.id, lat: 29.96, lng: 31.25, ts: 1 };
  return {
    socket,
    pings,
    join: () => socket.emitWithAck('trip:join', { tripId: trip.id }),
    ping: (fields = {}) => socket.emit('ping', { ...fix, ...fields }),
    /** The server answers in order, so all that came before has been dealt with. */
    settle: () => socket.emitWithAck('trip:join', {}),
  };
}

async function settle(...phones) {
  for (const phone of [...phones, ...phones]) await phone.settle();
}

async function bookedTrip(at = server) {
  at.clock.set('2027-01-10T07:10');
  const driver = await signUpDriver(at);
  const rider = await signUp(at);
  const trip = await driver.publish();
  const seat = await driver.seat(rider, trip);
  const start = () => driver.ok.post(`/trips/${trip.id}/start`);
  return { driver, rider, trip, seat, start };
}

async function joinedTrip(at = server) {
  const booked = await bookedTrip(at);
  await booked.start();
  const car = await phoneOf(booked.driver, booked.trip, at);
  const waiting = await phoneOf(booked.rider, booked.trip, at);
  expect([await car.join(), await waiting.join()]).toEqual([
    { ok: true },
    { ok: true },
  ]);
  return { ...booked, car, waiting };
}

/** Lets something happen between the next read of who may see a trip and its use. */
function whileJudging(happen) {
  const access = server.app.get(LiveAccessService);
  const judge = access.judge.bind(access);
  jest.spyOn(access, 'judge').mockImplementationOnce(async (ids) => {
    const outdated = await judge(ids);
    await happen();
    return outdated;
  });
}

async function expectSilence(car, waiting) {
  car.ping();
  waiting.ping();
  await settle(car, waiting);
  expect([car.pings, waiting.pings]).toEqual([[], []]);
}

describe('joining', () => {
  it('admits only the driver and seated riders, and only while the trip runs', async () => {
    const { driver, rider, trip, seat, start } = await bookedTrip();
    const [asker, stranger] = [await signUp(server), await signUp(server)];
    await asker.ask(trip);
    const phones = await Promise.all(
      [driver, rider, asker, stranger].map((person) => phoneOf(person, trip)),
    );
    const answers = () =>
      Promise.all(
        phones.map(async (phone) => (await phone.join()).code ?? 'ok'),
      );
    const outsiders = ['not_found', 'not_found'];

    expect(await answers()).toEqual([
      'trip_not_started',
      'trip_not_started',
      ...outsiders,
    ]);
    await start();
    expect(await answers()).toEqual(['ok', 'ok', ...outsiders]);
    await driver.ok.post(`/requests/${seat.id}/pickup`);
    expect(await answers()).toEqual(['ok', 'ok', ...outsiders]);
    for (const phone of phones) phone.ping();
    await settle(...phones);
    expect(
      phones.map(({ pings }) => pings.map(({ userId }) => userId)),
    ).toEqual([[rider.id], [driver.id], [], []]);
    await driver.ok.post(`/trips/${trip.id}/end`);
    expect(await answers()).toEqual(['trip_ended', 'trip_ended', ...outsiders]);
  });

  it('answers a malformed join, and one too many', async () => {
    const { socket } = await phoneOf(await signUp(server), {});
    socket.emit('trip:join');
    socket.emit('trip:leave', null);
    for (const payload of [null, 'x', { tripId: 7 }, { tripId: 'trip' }]) {
      expect(await socket.emitWithAck('trip:join', payload)).toEqual({
        ok: false,
        code: 'invalid_input',
      });
    }
    const tripId = '00000000-0000-7000-8000-000000000000';
    const answers = await Promise.all(
      Array.from({ length: 41 }, () =>
        socket.emitWithAck('trip:join', { tripId }),
      ),
    );
    expect(answers.slice(-2).map(({ code }) => code)).toEqual([
      'not_found',
      'too_many_requests',
    ]);
  });

  it('refuses a rider who is removed while their join is being checked', async () => {
    const { driver, rider, trip, seat, start } = await bookedTrip();
    await start();
    const [car, waiting] = [
      await phoneOf(driver, trip),
      await phoneOf(rider, trip),
    ];
    await car.join();
    whileJudging(() => driver.ok.post(`/requests/${seat.id}/cancel`));
    expect(await waiting.join()).toEqual({ ok: false, code: 'not_found' });
    await expectSilence(car, waiting);
  });
});

describe('pings', () => {
  it('relays the parsed fields with the true sender, and asks the database nothing', async () => {
    const { driver, rider, trip, car, waiting } = await joinedTrip();
    await jobsFinished(server);
    const queries = jest.spyOn(pg.Client.prototype, 'query');
    car.ping({
      heading: 90,
      speed: -1,
      userId: rider.id,
      padding: 'x'.repeat(9000),
    });
    await settle(car, waiting);
    expect(waiting.pings).toEqual([
      {
        tripId: trip.id,
        userId: driver.id,
        lat: 29.96,
        lng: 31.25,
        heading: 90,
        ts: 1,
      },
    ]);
    expect(car.pings).toEqual([]);
    // Jobs poll in the background, so only queries about this trip count.
    const sent = queries.mock.calls.map((call) =>
      JSON.stringify([call[0].values, call[1]]),
    );
    expect(sent.filter((values) => values.includes(trip.id))).toEqual([]);
  });

  it('drops malformed ones and stays connected', async () => {
    const { car, waiting } = await joinedTrip();
    for (const payload of [undefined, null, 'ping', [], Buffer.alloc(8)]) {
      car.socket.emit('ping', payload);
    }
    for (const fields of [
      { lat: '29.9' },
      { lat: 91 },
      { lng: null },
      { ts: {} },
      { speed: 'fast' },
      { tripId: [] },
    ]) {
      car.ping(fields);
    }
    car.ping({ ts: 2 });
    await settle(car, waiting);
    expect(waiting.pings.map(({ ts }) => ts)).toEqual([2]);
  });

  it('drops a flood, across all of a user’s sockets, until they slow down', async () => {
    const { driver, trip, car, waiting } = await joinedTrip();
    const spare = await phoneOf(driver, trip);
    await spare.join();
    for (let count = 0; count < 100; count++) [car, spare][count % 2].ping();
    await settle(car, spare, waiting);
    expect(waiting.pings).toHaveLength(20);
    // The limiter reads the machine's clock.
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 10_000);
    for (let count = 0; count < 5; count++) car.ping();
    await settle(car, waiting);
    expect(waiting.pings).toHaveLength(25);
  });

  it('tells the others when a rider stops sharing, and still shows them the car', async () => {
    const { rider, trip, car, waiting } = await joinedTrip();
    const stopped = nextEvent(car.socket, 'sharing:stopped');
    waiting.socket.emit('sharing:stop', { tripId: trip.id });
    expect(await stopped).toEqual({ tripId: trip.id, userId: rider.id });
    car.ping();
    await settle(car, waiting);
    expect(waiting.pings).toHaveLength(1);
  });
});

describe('the stream is cut both ways', () => {
  it.each([
    [
      'the rider cancels',
      ({ rider, seat }) => rider.ok.post(`/requests/${seat.id}/cancel`),
    ],
    [
      'the driver removes the rider',
      ({ driver, seat }) => driver.ok.post(`/requests/${seat.id}/cancel`),
    ],
    [
      'the trip ends',
      ({ driver, trip }) => driver.ok.post(`/trips/${trip.id}/end`),
    ],
    [
      'six hours pass, before any job has run',
      () => server.clock.advance(6 * HOUR),
    ],
    [
      'the rider leaves the room',
      ({ waiting, trip }) => {
        waiting.socket.emit('trip:leave', { tripId: trip.id });
        return waiting.settle();
      },
    ],
    [
      'an eviction was lost, at the next recheck',
      async ({ seat }) => {
        await server.sql(
          `update seat_request set status = 'cancelled', reason = 'removed' where id = $1`,
          [seat.id],
        );
        await server.app.get(LiveRoomsService).recheck();
      },
    ],
  ])('when %s', async (_, cause) => {
    const ride = await joinedTrip();
    await cause(ride);
    await expectSilence(ride.car, ride.waiting);
  });

  it('when the rider signs out', async () => {
    const { rider, waiting } = await joinedTrip();
    const cut = nextEvent(waiting.socket, 'disconnect');
    await rider.ok.post('/auth/sign-out');
    await cut;
    await expect(connect(server, rider)).rejects.toThrow('unauthorized');
  });

  it('but not by a recheck of those still entitled', async () => {
    const { car, waiting } = await joinedTrip();
    await server.app.get(LiveRoomsService).recheck();
    car.ping();
    await settle(car, waiting);
    expect(waiting.pings).toHaveLength(1);
  });
});

it('keeps fellow riders with a block between them from each other, not from the driver', async () => {
  const { driver, rider, trip, start } = await bookedTrip();
  const [blocked, third] = [await signUp(server), await signUp(server)];
  for (const each of [blocked, third]) await driver.seat(each, trip);
  await rider.ok.put(`/blocks/${blocked.id}`);
  await start();
  await rider.ok.put(`/blocks/${driver.id}`);
  const people = [driver, rider, blocked, third];
  const phones = await Promise.all(people.map((each) => phoneOf(each, trip)));
  for (const phone of phones) await phone.join();
  const whoSeesWhom = async () => {
    for (const phone of phones) phone.ping();
    await settle(...phones);
    return phones.map(({ pings }) =>
      pings
        .splice(0)
        .map(({ userId }) => people.findIndex(({ id }) => id === userId))
        .sort(),
    );
  };

  expect(await whoSeesWhom()).toEqual([
    [1, 2, 3],
    [0, 3],
    [0, 3],
    [0, 1, 2],
  ]);

  // This block commits while a recheck holds what it read before.
  whileJudging(() => third.ok.put(`/blocks/${blocked.id}`));
  await server.app.get(LiveRoomsService).recheck();
  expect(await whoSeesWhom()).toEqual([[1, 2, 3], [0, 3], [0], [0, 1]]);

  await third.ok.put(`/blocks/${rider.id}`);
  await driver.ok.put(`/blocks/${third.id}`);
  expect(await whoSeesWhom()).toEqual([[1, 2, 3], [0], [0], [0]]);

  await third.ok.delete(`/blocks/${rider.id}`);
  await server.app.get(LiveRoomsService).recheck();
  expect(await whoSeesWhom()).toEqual([[1, 2, 3], [0, 3], [0], [0, 1]]);
});

it('relays, blocks and evicts across two servers', async () => {
  const second = await startServer({ databaseUrl: server.config.databaseUrl });
  try {
    second.clock.set('2027-01-10T07:10');
    const fellow = await signUp(server);
    const { driver, rider, trip, seat, start } = await bookedTrip();
    await driver.seat(fellow, trip);
    await start();
    const [car, near, waiting] = [
      await phoneOf(driver, trip),
      await phoneOf(fellow, trip),
      await phoneOf(rider, trip, second),
    ];
    for (const phone of [car, near, waiting]) await phone.join();
    const deliver = (from, userId, phone) => {
      from.app.get(Broadcaster).toUsers([userId], 'marker', {});
      return nextEvent(phone.socket, 'marker');
    };
    // Each server learns of the other from any message that it hears.
    await deliver(server, rider.id, waiting);
    await deliver(second, driver.id, car);
    const heard = [
      nextEvent(car.socket, 'ping'),
      nextEvent(waiting.socket, 'ping'),
    ];
    car.ping();
    waiting.ping();
    await Promise.all(heard);
    await deliver(second, fellow.id, near);

    await fellow.ok.put(`/blocks/${rider.id}`);
    near.pings.length = 0;
    for (const phone of [near, waiting]) phone.ping();
    await settle(near, waiting);
    await deliver(server, rider.id, waiting);
    await deliver(second, fellow.id, near);
    expect(near.pings).toEqual([]);
    expect(waiting.pings.map(({ userId }) => userId)).toEqual([driver.id]);

    await driver.ok.post(`/requests/${seat.id}/cancel`);
    car.ping();
    await settle(car);
    await deliver(server, rider.id, waiting);
    expect(waiting.pings).toHaveLength(1);
  } finally {
    await second.close();
  }
});

it('relays and evicts on the embedded database', async () => {
  const local = await startServer({ embedded: true });
  try {
    const { rider, seat, car, waiting } = await joinedTrip(local);
    car.ping();
    await settle(car, waiting);
    expect(waiting.pings.splice(0)).toHaveLength(1);
    await rider.ok.post(`/requests/${seat.id}/cancel`);
    await expectSilence(car, waiting);
  } finally {
    await local.close();
  }
});
