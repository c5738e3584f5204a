import { describe, expect, it } from '@jest/globals';
import { connect, nextEvent, signUp, signUpDriver } from './support/people.ts';
import { useServer } from './support/use-server.ts';

describe.each([
  ['PostgreSQL', {}],
  ['the embedded database', { embedded: true }],
])('a booking on %s', (_, options) => {
  const server = useServer(options);

  it('goes from publishing to completion', async () => {
    const driver = await signUpDriver(server);
    const rider = await signUp(server);
    const trip = await driver.publish();
    expect(trip).toMatchObject({
      departAt: '2027-01-10T05:30:00.000Z',
      localDate: '2027-01-10',
      localTime: '07:30',
      costShare: 120,
      costShareIfJoined: 60,
      circleIds: [],
      vehicle: { plateDigits: '1234' },
    });
    expect(await rider.search()).toEqual([trip]);

    const socket = await connect(server, rider);
    const request = await rider.ask(trip, { note: 'Gate 2' });
    expect(
      (await driver.ok.get('/requests', { status: 'pending' })).items,
    ).toMatchObject([
      { id: request.id, note: 'Gate 2', passenger: { gender: 'female' } },
    ]);
    const notice = nextEvent(socket, 'notice');
    await driver.accept(request);
    expect(await notice).toMatchObject({
      kind: 'request_accepted',
      tripId: trip.id,
    });
    socket.disconnect();
    expect((await rider.ok.get('/trips')).items).toMatchObject([
      { seatsTaken: 1, costShare: 60, myRequest: { status: 'accepted' } },
    ]);

    server.clock.set('2027-01-10T07:00');
    await driver.ok.post(`/trips/${trip.id}/start`);
    await driver.ok.post(`/requests/${request.id}/pickup`);
    await driver.ok.post(`/trips/${trip.id}/end`);
    await driver.ok.post(`/trips/${trip.id}/end`);
    expect((await rider.ok.get('/me')).tripsCompleted).toBe(1);
    expect(
      (await rider.ok.get('/trips', { scope: 'past' })).items,
    ).toMatchObject([{ status: 'completed', driver: { tripsCompleted: 1 } }]);
  });

  it('happens once however often its key is sent', async () => {
    const driver = await signUpDriver(server);
    const send = (input) =>
      driver
        .post('/trips', driver.tripInput(input))
        .set('Idempotency-Key', 'k');
    expect((await send({ seats: 5 })).status).toBe(400);
    const replies = await Promise.all([send(), send(), send()]);
    const { items } = await driver.ok.get('/trips');
    expect(items).toHaveLength(1);
    for (const reply of replies) {
      expect([reply.status, reply.body]).toEqual([201, items[0]]);
    }
    expect((await send({ seats: 2 })).body).toMatchObject({
      code: 'key_reused',
      params: { id: items[0].id },
    });
  });

  it('gives 3 seats to exactly 3 of 50 parallel accepts', async () => {
    const driver = await signUpDriver(server);
    const trip = await driver.publish();
    const requests = await Promise.all(
      Array.from({ length: 50 }, async () => (await signUp(server)).ask(trip)),
    );
    const replies = await Promise.all(
      requests.map(({ id }) => driver.post(`/requests/${id}/accept`)),
    );
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(3);
    expect(
      replies.filter(({ body }) => body.code === 'trip_full'),
    ).toHaveLength(47);
    expect((await driver.ok.get(`/trips/${trip.id}`)).seatsTaken).toBe(3);
  });
});
