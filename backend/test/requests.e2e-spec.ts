import { MINUTE } from '@carpool/common';
import { describe, expect, it } from '@jest/globals';
import { MAADI, signUp, signUpDriver } from './support/people.ts';
import { askInTurn, outcomeOf, signUpRiders } from './support/requests.ts';
import { useServer } from './support/use-server.ts';

const server = useServer();

async function setUp(riderCount = 1, input = {}) {
  const driver = await signUpDriver(server);
  const riders = await signUpRiders(server, riderCount);
  return {
    driver,
    riders,
    rider: riders[0],
    trip: await driver.publish(input),
  };
}

const ask = (rider, trip, input = {}) =>
  rider.post(`/trips/${trip.id}/requests`, { seats: 1, ...input });
const act = (person, action, { id }, body = {}) =>
  person.post(`/requests/${id}/${action}`, body);
const read = (person, { id }) => person.ok.get(`/requests/${id}`);
const seatsTaken = async (driver, { id }) =>
  (await driver.ok.get(`/trips/${id}`)).seatsTaken;
const kindsOf = async (person) =>
  (await person.notices()).map(({ kind }) => kind);

describe('asking', () => {
  it('is refused for your own trip, twice, for too many seats, and after departure', async () => {
    const { driver, riders, rider, trip } = await setUp(2);
    expect(await outcomeOf(ask(driver, trip))).toEqual([409, 'own_trip']);
    expect((await ask(rider, trip, { seats: 4 })).body).toMatchObject({
      code: 'not_enough_seats',
      params: { free: 3 },
    });
    expect((await ask(rider, trip, { seats: '٢' })).body.seats).toBe(2);
    expect(await outcomeOf(ask(rider, trip))).toEqual([
      409,
      'already_requested',
    ]);
    server.clock.set('2027-01-10T07:30');
    expect(await outcomeOf(ask(riders[1], trip))).toEqual([
      409,
      'trip_departed',
    ]);
  });

  it('names each bad field', async () => {
    const { rider, trip } = await setUp();
    const { status, body } = await ask(rider, trip, {
      seats: 0,
      note: 'x'.repeat(201),
      pickup: { ...MAADI, lat: 50 },
    });
    expect(status).toBe(400);
    expect(body.fields).toMatchObject({
      seats: { code: 'out_of_range' },
      note: { code: 'too_long' },
      'pickup.lat': { code: 'outside_egypt' },
    });
  });

  it('takes a pickup within 2 km of the start, which is the default', async () => {
    const { riders, trip } = await setUp(2);
    const north = (degrees) => ({
      pickup: { ...MAADI, lat: MAADI.lat + degrees, address: 'Gate 2' },
    });
    expect(
      (await ask(riders[0], trip, north(0.0181))).body.fields.pickup.code,
    ).toBe('pickup_too_far');
    expect(await riders[0].ask(trip, north(0.0179))).toMatchObject(
      north(0.0179),
    );
    expect((await riders[1].ask(trip)).pickup).toEqual(MAADI);
  });

  it('makes one request however often its key is sent', async () => {
    const { driver, rider, trip } = await setUp();
    const replies = await Promise.all(
      [1, 2, 3].map(() => ask(rider, trip).set('Idempotency-Key', 'k')),
    );
    expect(replies.map(({ status }) => status)).toEqual([201, 201, 201]);
    expect(await kindsOf(driver)).toEqual(['request_received']);
  });

  it('seats a trusted rider at once, through the same seat check', async () => {
    const { driver, riders, trip } = await setUp(2);
    for (const { id } of riders) await driver.ok.put(`/trusted/${id}`);
    expect((await riders[0].ask(trip, { seats: 2 })).status).toBe('accepted');
    expect(await outcomeOf(ask(riders[1], trip, { seats: 2 }))).toEqual([
      409,
      'not_enough_seats',
    ]);
    expect(await kindsOf(driver)).toEqual(['rider_joined']);
  });

  it('is allowed once more after a decline, and no more', async () => {
    const { driver, rider, trip } = await setUp();
    for (const mayAskAgain of [true, false]) {
      const [request] = await askInTurn(server, [rider], trip);
      await act(driver, 'decline', request).expect(200);
      expect([
        await rider.ok.get(`/trips/${trip.id}`),
        ...(await rider.ok.get('/trips')).items,
      ]).toMatchObject([{ mayAskAgain }, { mayAskAgain }]);
    }
    expect(await outcomeOf(ask(rider, trip))).toEqual([409, 'asked_too_often']);
  });
});

describe('deciding', () => {
  it('is for the driver alone, and a stranger learns nothing', async () => {
    const { rider, trip } = await setUp();
    const request = await rider.ask(trip);
    const stranger = await signUp(server);
    for (const action of ['accept', 'decline', 'reopen', 'pickup']) {
      await act(rider, action, request).expect(403);
      await act(stranger, action, request).expect(404);
    }
    await act(stranger, 'cancel', request).expect(404);
    await stranger.get(`/requests/${request.id}`).expect(404);
    expect(
      (await stranger.ok.get('/requests', { tripId: trip.id })).items,
    ).toEqual([]);
    expect((await read(rider, request)).status).toBe('pending');
  });

  it('gives the last seat to one of two accepts at once', async () => {
    const { driver, riders, trip } = await setUp(2, { seats: 1 });
    const requests = await askInTurn(server, riders, trip);
    const outcomes = await Promise.all(
      requests.map((request) => outcomeOf(act(driver, 'accept', request))),
    );
    expect(outcomes.sort()).toEqual([
      [200, undefined],
      [409, 'trip_full'],
    ]);
    expect(await seatsTaken(driver, trip)).toBe(1);
  });

  it('counts the seats and tells the rider once when one accept comes twice at once', async () => {
    const { driver, rider, trip } = await setUp();
    const request = await rider.ask(trip);
    await Promise.all([driver.accept(request), driver.accept(request)]);
    expect(await seatsTaken(driver, trip)).toBe(1);
    expect(await kindsOf(rider)).toEqual(['request_accepted']);
  });

  it('gives one seat when two drivers accept a rider for the same time at once', async () => {
    const [{ rider, ...first }, second] = [await setUp(), await setUp(0)];
    const offers = [first, second];
    const requests = [
      await rider.ask(first.trip),
      await rider.ask(second.trip),
    ];
    const outcomes = await Promise.all(
      offers.map(({ driver }, index) =>
        outcomeOf(act(driver, 'accept', requests[index])),
      ),
    );
    expect(outcomes.sort()).toEqual([
      [200, undefined],
      [409, 'booked_elsewhere'],
    ]);
    const taken = await Promise.all(
      offers.map(({ driver, trip }) => seatsTaken(driver, trip)),
    );
    expect(taken.sort()).toEqual([0, 1]);
  });

  it('cancels what clashes with the new seat, and leaves later legs alone', async () => {
    const { driver, rider, trip } = await setUp(1, {
      departAt: '2027-01-10T07:00',
    });
    const at = (time) => driver.publish({ departAt: `2027-01-10T${time}` });
    const others = [];
    for (const time of ['07:29', '07:30', '08:30'])
      others.push(await rider.ask(await at(time)));
    await driver.seat(rider, trip);
    expect(
      await Promise.all(others.map((request) => read(rider, request))),
    ).toMatchObject([
      { status: 'cancelled', reason: 'booked_elsewhere' },
      { status: 'pending' },
      { status: 'pending' },
    ]);
    expect(await outcomeOf(ask(rider, await at('06:31')))).toEqual([
      409,
      'rider_double_booked',
    ]);
  });

  it('keeps a request that no longer fits pending until the trip is full', async () => {
    const { driver, riders, trip } = await setUp(3);
    const large = await riders[0].ask(trip, { seats: 2 });
    await driver.seat(riders[1], trip, { seats: 2 });
    expect(await outcomeOf(act(driver, 'accept', large))).toEqual([
      409,
      'not_enough_seats',
    ]);
    expect((await read(driver, large)).status).toBe('pending');
    await driver.seat(riders[2], trip);
    expect(await read(driver, large)).toMatchObject({
      status: 'expired',
      reason: 'trip_full',
    });
  });

  it('goes on after the start until departure, when the rest expire', async () => {
    const { driver, riders, trip } = await setUp(3);
    const [first, second] = await askInTurn(server, riders.slice(0, 2), trip);
    server.clock.set('2027-01-10T07:10');
    await driver.ok.post(`/trips/${trip.id}/start`);
    expect(await outcomeOf(ask(riders[2], trip))).toEqual([
      409,
      'trip_already_started',
    ]);
    await driver.accept(first);
    server.clock.set('2027-01-10T07:30');
    expect(await outcomeOf(act(driver, 'accept', second))).toEqual([
      409,
      'trip_departed',
    ]);
  });

  it('undoes a decline for a minute, and withdraws its notice', async () => {
    const { driver, rider, trip } = await setUp();
    const request = await rider.ask(trip);
    await act(driver, 'decline', request, { message: 'Not today' }).expect(200);
    await act(driver, 'decline', request).expect(200);
    expect(await rider.notices()).toMatchObject([
      { kind: 'request_declined', message: 'Not today' },
    ]);
    server.clock.advance(MINUTE);
    const { body } = await act(driver, 'reopen', request);
    expect([body.status, body.message]).toEqual(['pending', undefined]);
    expect(await rider.notices()).toEqual([]);

    await act(driver, 'decline', request);
    server.clock.advance(MINUTE + 1);
    expect(await outcomeOf(act(driver, 'reopen', request))).toEqual([
      409,
      'too_late_to_reopen',
    ]);
  });

  it('does not undo a decline once the rider has asked again', async () => {
    const { driver, rider, trip } = await setUp();
    const request = await rider.ask(trip);
    await act(driver, 'decline', request);
    await askInTurn(server, [rider], trip);
    expect(await outcomeOf(act(driver, 'reopen', request))).toEqual([
      409,
      'already_requested',
    ]);
  });
});

describe('a stale screen', () => {
  it.each([
    [
      'trip_cancelled',
      'rider',
      'cancel',
      ({ driver, trip }) => driver.ok.post(`/trips/${trip.id}/cancel`),
    ],
    [
      'declined',
      'rider',
      'cancel',
      ({ driver, request }) => act(driver, 'decline', request),
    ],
    [
      'declined',
      'driver',
      'accept',
      ({ driver, request }) => act(driver, 'decline', request),
    ],
    [
      'rider_cancelled',
      'driver',
      'accept',
      ({ rider, request }) => act(rider, 'cancel', request),
    ],
    [
      'already_accepted',
      'driver',
      'decline',
      ({ driver, request }) => driver.accept(request),
    ],
    [
      'unavailable',
      'driver',
      'accept',
      ({ driver, rider }) => rider.ok.put(`/blocks/${driver.id}`),
    ],
  ])(
    'is told %s when the %s taps %s',
    async (code, side, action, meanwhile) => {
      const people = await setUp();
      const request = await people.rider.ask(people.trip);
      await meanwhile({ ...people, request });
      expect(await outcomeOf(act(people[side], action, request))).toEqual([
        409,
        code,
      ]);
    },
  );
});

describe('giving a seat up', () => {
  it('tells those whom the full trip shut out, who can then ask again', async () => {
    const { driver, riders, trip } = await setUp(2, { seats: 1 });
    const [seated] = await askInTurn(server, riders, trip);
    await driver.accept(seated);
    server.clock.advance(1);
    await act(riders[0], 'cancel', seated).expect(200);
    expect(await seatsTaken(driver, trip)).toBe(0);
    expect(await kindsOf(riders[1])).toEqual(['seat_freed', 'request_expired']);
    expect((await riders[1].ask(trip)).status).toBe('pending');
  });

  it('bars a removed rider from that trip', async () => {
    const { driver, rider, trip } = await setUp();
    const request = await driver.seat(rider, trip);
    const { body } = await act(driver, 'cancel', request, {
      message: 'I need the seat',
    });
    expect(body).toMatchObject({
      status: 'cancelled',
      reason: 'removed',
      trip: { seatsTaken: 0 },
    });
    expect(await rider.notices()).toContainEqual(
      expect.objectContaining({
        kind: 'rider_removed',
        message: 'I need the seat',
      }),
    );
    expect(await outcomeOf(ask(rider, trip))).toEqual([409, 'removed']);
  });

  it('works until pickup', async () => {
    const { driver, riders, trip } = await setUp(2);
    const [first, second] = [
      await driver.seat(riders[0], trip),
      await driver.seat(riders[1], trip),
    ];
    expect(await outcomeOf(act(driver, 'pickup', first))).toEqual([
      409,
      'trip_not_started',
    ]);
    server.clock.set('2027-01-10T07:35');
    await driver.ok.post(`/trips/${trip.id}/start`);
    await act(driver, 'pickup', first).expect(200);
    expect(await outcomeOf(act(riders[0], 'cancel', first))).toEqual([
      409,
      'already_picked_up',
    ]);
    await act(riders[1], 'cancel', second).expect(200);
  });

  it('leaves the rider the trip as it stood then', async () => {
    const { driver, rider, trip } = await setUp();
    const request = await rider.ask(trip);
    await act(rider, 'cancel', request);
    await driver.ok.patch(`/trips/${trip.id}`, {
      departAt: '2027-01-10T09:00',
    });
    expect((await read(rider, request)).trip.localTime).toBe('07:30');
    expect((await read(driver, request)).trip.localTime).toBe('09:00');
  });
});
