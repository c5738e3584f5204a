// Where one feature's change meets another's rows, on both databases.
import { describe, expect, it } from '@jest/globals';
import { jan, noticesFrom, onDay, publishCommute } from './support/commutes.ts';
import { connect, nextEvent, signUp, signUpDriver } from './support/people.ts';
import { outcomeOf } from './support/requests.ts';
import { until } from './support/ties.ts';
import { useServer } from './support/use-server.ts';

const [MONDAY] = jan(11);

describe.each(['PostgreSQL', 'PGlite'])('on %s', (database) => {
  const server = useServer({ embedded: database === 'PGlite' });

  it('a kept trip follows its schedule once its last rider has left', async () => {
    const { driver, rider, tripOn, edit, skip } = await publishCommute(server);
    const other = await signUp(server);
    const trips = await Promise.all(jan(11, 12, 13, 14).map(tripOn));
    const [, , shared, own] = trips;
    const seats = [];
    for (const trip of trips) seats.push(await driver.seat(rider, trip));
    await driver.seat(other, shared);
    await driver.ok.patch(`/trips/${own.id}`, { notes: 'Back gate' });
    await skip(onDay(MONDAY));
    await edit({ departTime: '08:00' });

    for (const { id } of seats.reverse())
      await rider.ok.post(`/requests/${id}/cancel`);
    await until(async () => !(await tripOn(MONDAY)));
    expect(
      await Promise.all(trips.map(({ id }) => driver.ok.get(`/trips/${id}`))),
    ).toMatchObject([
      { status: 'cancelled', reason: 'schedule_changed' },
      { status: 'scheduled', localTime: '08:00' },
      { status: 'scheduled', localTime: '07:00' },
      { status: 'scheduled', localTime: '07:00' },
    ]);
  });

  it('a trip saved unchanged still follows later edits', async () => {
    const { driver, tripOn, edit } = await publishCommute(server);
    const trip = await tripOn(MONDAY);
    await driver.ok.patch(`/trips/${trip.id}`, {
      ...driver.offer,
      departAt: trip.departAt,
    });
    expect((await edit({ departTime: '08:00' })).effect.kept).toEqual([]);
  });

  it('a regular hears of a date that an edit adds and cannot book', async () => {
    const { rider, edit, seatWeekly } = await publishCommute(server, {
      endDate: MONDAY,
    });
    await seatWeekly(rider);
    const other = await signUpDriver(server);
    await other.seat(
      rider,
      await other.publish({ departAt: '2027-01-13T07:10' }),
    );
    expect(
      await noticesFrom(rider, () => edit({ endDate: '2027-01-14' })),
    ).toMatchObject([
      {
        kind: 'schedule_changed',
        endDate: '2027-01-14',
        unbookedDates: jan(13),
      },
    ]);
  });

  it('that a trip has started is read once it is over', async () => {
    const [driver, rider] = [await signUpDriver(server), await signUp(server)];
    const trip = await driver.publish({ departAt: '2027-01-10T06:20' });
    await driver.seat(rider, trip);
    const unread = async () =>
      (await rider.notices())
        .filter(({ readAt }) => !readAt)
        .map(({ kind }) => kind);
    await driver.ok.post(`/trips/${trip.id}/start`);
    expect(await unread()).toEqual(['trip_started', 'request_accepted']);
    await driver.ok.post(`/trips/${trip.id}/end`);
    expect(await unread()).toEqual(['request_accepted']);
  });

  it('a decline is not undone for an account deleted since', async () => {
    const [driver, rider] = [await signUpDriver(server), await signUp(server)];
    const { id } = await rider.ask(await driver.publish());
    await driver.ok.post(`/requests/${id}/decline`);
    await rider.ok.delete('/me');
    expect(await outcomeOf(driver.post(`/requests/${id}/reopen`))).toEqual([
      409,
      'unavailable',
    ]);
  });

  it('a request that lapsed on a hidden trip opens no way to it', async () => {
    const driver = await signUpDriver(server, { gender: 'female' });
    const rider = await signUp(server, { gender: 'male' });
    const trip = await driver.publish();
    const path = `/trips/${trip.id}`;
    await rider.ask(trip);
    await driver.ok.patch(path, { womenOnly: true });
    await rider.ok.get(path);
    server.clock.set('2027-01-10T07:31');
    await driver.ok.post(`${path}/start`);

    for (const call of [
      () => rider.get(path),
      () => rider.patch(path, { seats: 1 }),
      () => rider.post(`${path}/requests`, { seats: 1 }),
      () => rider.post(`${path}/start`),
      () => rider.post(`${path}/end`),
      () => rider.post(`${path}/cancel`),
      () => rider.get(`${path}/riders`),
      () => rider.put(`${path}/riders/order`, { requestIds: [] }),
    ]) {
      expect(await outcomeOf(call())).toEqual([404, 'not_found']);
    }

    const socket = await connect(server, rider);
    const statuses = [];
    socket.on('trip:status', (event) => statuses.push(event));
    await Promise.all([nextEvent(socket, 'notice'), server.runTimedJobs()]);
    // The answer comes behind all that the job sent.
    const answer = await socket.emitWithAck('trip:join', { tripId: trip.id });
    socket.disconnect();
    expect([answer.code, statuses]).toEqual(['not_found', []]);
    expect(
      (await rider.ok.get('/trips', { scope: 'past' })).items,
    ).toMatchObject([
      { status: 'scheduled', myRequest: { status: 'expired' } },
    ]);
  });
});
