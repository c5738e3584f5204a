import { DAY } from '@carpool/common';
import { describe, expect, it } from '@jest/globals';
import { circleOf } from './support/circles.ts';
import { signUp, signUpDriver } from './support/people.ts';
import {
  idsAt,
  itemsAt,
  makeRegular,
  noticesFromNow,
  weekly,
} from './support/ties.ts';
import { useServer } from './support/use-server.ts';

const server = useServer();
const pair = async () => [await signUpDriver(server), await signUp(server)];

describe('a trusted rider', () => {
  it('is seated at once, within the seats, until the trust ends', async () => {
    const [driver, rider] = await pair();
    await driver.ok.put(`/trusted/${rider.id}`);
    expect(await driver.ok.put(`/trusted/${rider.id}`)).toMatchObject({
      id: rider.id,
    });
    expect(await idsAt(driver, '/trusted')).toEqual([rider.id]);
    expect(await idsAt(rider, '/trusted')).toEqual([]);

    const trip = await driver.publish({ seats: 1 });
    await rider.post(`/trips/${trip.id}/requests`, { seats: 2 }).expect(409);
    expect((await rider.ask(trip)).status).toBe('accepted');
    await driver.ok.delete(`/trusted/${rider.id}`);
    const later = await driver.publish({ departAt: '2027-01-11T07:30' });
    expect((await rider.ask(later)).status).toBe('pending');
  });

  it.each(['trusted', 'blocks'])(
    '/%s takes neither yourself nor an unknown id',
    async (list) => {
      const person = await signUp(server);
      expect((await person.put(`/${list}/${person.id}`)).body.code).toBe(
        'not_yourself',
      );
      await person
        .put(`/${list}/018f0000-0000-7000-8000-000000000000`)
        .expect(404);
      await person.put(`/${list}/nobody`).expect(404);
    },
  );
});

describe('a block', () => {
  it.each(['driver', 'rider'])(
    'by the %s cancels all that is between the two, and nothing else',
    async (side) => {
      const [driver, rider] = await pair();
      const bystander = await signUp(server);
      const [blocker, blocked] =
        side === 'driver' ? [driver, rider] : [rider, driver];
      const schedule = await weekly(driver);
      await makeRegular(driver, rider, schedule);
      await makeRegular(driver, bystander, schedule);
      const held = await driver.seat(
        rider,
        await driver.publish({ departAt: '2027-01-15T10:00' }),
      );
      const pending = await rider.ask(
        await driver.publish({ departAt: '2027-01-16T10:00' }),
      );
      const elsewhere = await rider.ask(
        await (
          await signUpDriver(server)
        ).publish({ departAt: '2027-01-10T17:00' }),
      );
      await driver.ok.put(`/trusted/${rider.id}`);
      const news = await noticesFromNow(blocked);

      await blocker.ok.put(`/blocks/${blocked.id}`);
      await blocker.ok.put(`/blocks/${blocked.id}`);
      for (const { id } of [held, pending]) {
        expect(await rider.ok.get(`/requests/${id}`)).toMatchObject({
          status: 'cancelled',
          reason: 'unavailable',
        });
      }
      expect((await rider.ok.get(`/requests/${elsewhere.id}`)).status).toBe(
        'pending',
      );
      expect(await itemsAt(rider, '/standing-seats')).toMatchObject([
        { status: 'cancelled' },
      ]);
      const trips = await itemsAt(driver, `/schedules/${schedule.id}/trips`);
      expect(trips.map(({ seatsTaken }) => seatsTaken)).toEqual(
        Array(10).fill(1),
      );
      expect((await driver.ok.get(`/trips/${held.tripId}`)).seatsTaken).toBe(0);
      expect(await idsAt(driver, '/trusted')).toEqual([]);
      await driver.put(`/trusted/${rider.id}`).expect(404);

      expect((await news()).length).toBeLessThanOrEqual(3);
      expect(new Set((await news()).map(({ reason }) => reason))).toEqual(
        new Set(['unavailable']),
      );
      expect(await idsAt(blocker, '/blocks')).toEqual([blocked.id]);
      expect(await idsAt(blocked, '/blocks')).toEqual([]);
    },
  );

  it('is lifted only by whoever made it', async () => {
    const [driver, rider] = await pair();
    const trip = await driver.publish();
    await rider.ask(trip);
    await driver.ok.put(`/blocks/${rider.id}`);
    await rider.ok.delete(`/blocks/${driver.id}`);
    await rider.get(`/trips/${trip.id}`).expect(404);
    await driver.ok.delete(`/blocks/${rider.id}`);
    expect((await rider.ask(trip)).status).toBe('pending');
  });

  it('leaves a seat on a trip that has started', async () => {
    const [driver, rider] = await pair();
    const trip = await driver.publish();
    await driver.seat(rider, trip);
    server.clock.set('2027-01-10T07:10');
    await driver.ok.post(`/trips/${trip.id}/start`);
    await rider.ok.put(`/blocks/${driver.id}`);
    expect((await rider.ok.get(`/trips/${trip.id}`)).myRequest.status).toBe(
      'accepted',
    );
  });

  it('leaves no seat behind when it races with requests', async () => {
    const driver = await signUpDriver(server, {}, { seats: 7 });
    const trip = await driver.publish({ seats: 6 });
    const riders = await Promise.all(
      [1, 2, 3, 4, 5, 6].map(() => signUp(server)),
    );
    await Promise.all(riders.map(({ id }) => driver.ok.put(`/trusted/${id}`)));
    const replies = await Promise.all(
      riders.flatMap((rider) => [
        driver.put(`/blocks/${rider.id}`),
        rider.post(`/trips/${trip.id}/requests`, { seats: 1 }),
      ]),
    );
    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await idsAt(driver, '/blocks')).toHaveLength(6);
    expect((await driver.ok.get(`/trips/${trip.id}`)).seatsTaken).toBe(0);
  });

  it('hides members from each other, and keeps its target out of the blocker’s circles', async () => {
    const [owner, one, other, unwanted] = await Promise.all(
      [1, 2, 3, 4].map(() => signUp(server)),
    );
    const { id, inviteCode } = await circleOf(owner, one, other);
    await one.ok.put(`/blocks/${other.id}`);
    await one.ok.put(`/blocks/${owner.id}`);
    const members = (person) => idsAt(person, `/circles/${id}/members`);
    expect(await members(one)).toEqual([one.id]);
    expect(await members(other)).not.toContain(one.id);
    expect(await members(owner)).toHaveLength(3);

    await owner.ok.put(`/blocks/${unwanted.id}`);
    expect(
      (await unwanted.post('/circles/join', { inviteCode })).body.code,
    ).toBe('unknown_invite_code');
  });
});

describe('a report', () => {
  it('tells its subject nothing, and is limited to 10 a day', async () => {
    const [driver, rider] = await pair();
    const report = {
      userId: driver.id,
      reason: 'unsafe_driving',
      message: 'Ring Road at 150',
    };
    await rider.post('/reports', { ...report, reason: 'dislike' }).expect(400);
    await driver.post('/reports', report).expect(400);
    const replies = await Promise.all(
      Array.from({ length: 12 }, () => rider.post('/reports', report)),
    );
    expect(replies.filter(({ status }) => status === 201)).toHaveLength(10);
    expect(replies.find(({ ok }) => !ok).body).toMatchObject({
      code: 'too_many_reports',
      params: { max: 10 },
    });
    expect(JSON.stringify(await driver.ok.get('/me/export'))).not.toContain(
      rider.id,
    );
    server.clock.advance(DAY);
    expect(await rider.ok.post('/reports', report)).toMatchObject(report);
  });
});
