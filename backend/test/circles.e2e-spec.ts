import { DAY, HOUR } from '@carpool/common';
import { describe, expect, it } from '@jest/globals';
import {
  idsAt,
  itemsAt,
  makeRegular,
  noticesFromNow,
  weekly,
} from './support/ties.ts';
import { circleOf } from './support/circles.ts';
import { client, signUp, signUpDriver } from './support/people.ts';
import { startServer, useServer } from './support/use-server.ts';

const server = useServer();
const UNKNOWN = '000011112222';
const ids = ({ items }) => items.map(({ id }) => id);

describe('a circle', () => {
  it('is joined by its code, which only its owner sees', async () => {
    const [owner, member] = [await signUp(server), await signUp(server)];
    const circle = await owner.ok.post('/circles', { name: ' B12 ' });
    const { id, inviteCode } = circle;
    expect(circle).toMatchObject({
      name: 'B12',
      ownerId: owner.id,
      memberCount: 1,
    });
    expect(await member.ok.post('/circles/look-up', { inviteCode })).toEqual({
      id,
      name: 'B12',
      memberCount: 1,
      isMember: false,
    });
    expect((await member.ok.get('/circles')).items).toEqual([]);

    const joined = await member.ok.post('/circles/join', { inviteCode });
    expect(joined).toEqual({
      ...circle,
      memberCount: 2,
      inviteCode: undefined,
    });
    const link = `${server.url}/app/join#${inviteCode}`;
    expect(await member.ok.post('/circles/join', { inviteCode: link })).toEqual(
      joined,
    );
    expect((await member.ok.get('/circles')).items).toEqual([joined]);

    const first = await member.ok.get(`/circles/${id}/members`, { limit: 1 });
    const second = await member.ok.get(`/circles/${id}/members`, {
      cursor: first.nextCursor,
    });
    expect([ids(first), ids(second)]).toEqual([[owner.id], [member.id]]);
    expect(first.items[0]).not.toHaveProperty('phone');
  });

  it('is named on a member’s rides, to its other members only', async () => {
    const driver = await signUpDriver(server);
    const [colleague, stranger] = [await signUp(server), await signUp(server)];
    const { id, name } = await circleOf(driver, colleague);
    await Promise.all(
      [driver, colleague, stranger].map((each) => circleOf(each)),
    );
    const trip = await driver.publish();
    const found = async (person) =>
      (await person.search()).find((each) => each.id === trip.id).sharedCircles;
    expect([
      await found(colleague),
      await found(stranger),
      trip.sharedCircles,
    ]).toEqual([[{ id, name }], undefined, undefined]);
  });

  it('is changed by its owner alone, and is absent to outsiders', async () => {
    const [owner, member, outsider] = await Promise.all(
      [1, 2, 3].map(() => signUp(server)),
    );
    const path = `/circles/${(await circleOf(owner, member)).id}`;
    const changes = async (person) => [
      (await person.patch(path, { name: 'Mine' })).status,
      (await person.post(`${path}/renew-code`)).status,
      (await person.delete(`${path}/members/${outsider.id}`)).status,
      (await person.delete(path)).status,
    ];
    expect(await changes(member)).toEqual([403, 403, 403, 403]);
    expect(await changes(outsider)).toEqual([404, 404, 404, 404]);
    await outsider.get(path).expect(404);
    await outsider.get(`${path}/members`).expect(404);
    expect((await owner.ok.patch(path, { name: 'Ours' })).name).toBe('Ours');
    expect(await changes(owner)).toEqual([200, 200, 204, 204]);
    await member.get(path).expect(404);
  });

  it('stops taking its old code once that is renewed', async () => {
    const [owner, late] = [await signUp(server), await signUp(server)];
    const old = await circleOf(owner);
    const { inviteCode } = await owner.ok.post(`/circles/${old.id}/renew-code`);
    const refused = await late.post('/circles/join', {
      inviteCode: old.inviteCode,
    });
    expect([refused.status, refused.body.code]).toEqual([
      404,
      'unknown_invite_code',
    ]);
    await late.ok.post('/circles/join', { inviteCode });
  });

  it('counts toward a limit of 50, made or joined', async () => {
    const [keen, other] = [await signUp(server), await signUp(server)];
    const replies = await Promise.all(
      Array.from({ length: 52 }, () =>
        keen.post('/circles', { name: 'One more' }),
      ),
    );
    expect(replies.filter(({ ok }) => ok)).toHaveLength(50);
    const { inviteCode } = await circleOf(other);
    expect(
      (await keen.post('/circles/join', { inviteCode })).body,
    ).toMatchObject({
      code: 'limit_reached',
      params: { max: 50 },
    });
  });
});

describe('parting with a circle', () => {
  it('ends a removed rider’s standing seat, and keeps them out until the code is renewed', async () => {
    const [driver, rider] = [await signUpDriver(server), await signUp(server)];
    const { id, inviteCode } = await circleOf(driver, rider);
    const closed = await makeRegular(
      driver,
      rider,
      await weekly(driver, { circleIds: [id] }),
    );
    const open = await makeRegular(
      driver,
      rider,
      await weekly(driver, { departTime: '17:00' }),
    );
    const single = await driver.publish({
      departAt: '2027-01-15T10:00',
      circleIds: [id],
    });
    await driver.seat(rider, single);
    const news = await noticesFromNow(rider);

    await driver.ok.delete(`/circles/${id}/members/${rider.id}`);
    expect(await itemsAt(rider, '/standing-seats')).toMatchObject([
      { id: open.id, status: 'accepted' },
      { id: closed.id, status: 'cancelled' },
    ]);
    expect((await rider.ok.get(`/trips/${single.id}`)).myRequest.status).toBe(
      'accepted',
    );
    expect(await news()).toMatchObject([
      { kind: 'circle_left', circleName: 'Smart Village B12' },
    ]);

    await rider.post('/circles/join', { inviteCode }).expect(404);
    const renewed = await driver.ok.post(`/circles/${id}/renew-code`);
    await rider.ok.post('/circles/join', { inviteCode: renewed.inviteCode });
  });

  it('stops a leaving driver’s offers to it, and opens them to no one else', async () => {
    const driver = await signUpDriver(server);
    const [colleague, neighbour, stranger] = await Promise.all(
      [1, 2, 3].map(() => signUp(server)),
    );
    const [work, home] = [
      await circleOf(colleague, driver),
      await circleOf(neighbour, driver),
    ];
    const schedule = await weekly(driver, { circleIds: [work.id] });
    const both = await driver.publish({ circleIds: [work.id, home.id] });

    await driver.ok.delete(`/circles/${work.id}/members/${driver.id}`);
    await neighbour.get(`/trips/${both.id}`).expect(200);
    await colleague.get(`/trips/${both.id}`).expect(404);
    server.clock.advance(DAY);
    await server.runTimedJobs();
    const tripIds = await idsAt(driver, `/schedules/${schedule.id}/trips`);
    for (const id of [tripIds[0], tripIds.at(-1)]) {
      for (const person of [colleague, neighbour, stranger]) {
        await person.get(`/trips/${id}`).expect(404);
      }
    }

    await driver.ok.patch(`/schedules/${schedule.id}`, {
      circleIds: [home.id],
    });
    await neighbour.get(`/trips/${tripIds[0]}`).expect(200);
  });

  it('passes it to the longest-standing member when its owner leaves', async () => {
    const [owner, second, third] = [
      await signUp(server),
      await signUp(server),
      await signUp(server),
    ];
    const { id, inviteCode } = await circleOf(owner, second, third);
    const leave = (person) =>
      person.ok.delete(`/circles/${id}/members/${person.id}`);
    await leave(owner);
    expect(await second.ok.get(`/circles/${id}`)).toMatchObject({
      ownerId: second.id,
      inviteCode,
      memberCount: 2,
    });
    await Promise.all([leave(second), leave(third)]);
    await owner.post('/circles/join', { inviteCode }).expect(404);
  });

  it('hides its rides when it is deleted, but not from those aboard', async () => {
    const driver = await signUpDriver(server);
    const [owner, aboard, stranger] = await Promise.all(
      [1, 2, 3].map(() => signUp(server)),
    );
    const { id } = await circleOf(owner, driver, aboard);
    const trip = await driver.publish({ circleIds: [id] });
    await driver.seat(aboard, trip);

    await owner.ok.delete(`/circles/${id}`);
    await owner.get(`/trips/${trip.id}`).expect(404);
    await stranger.get(`/trips/${trip.id}`).expect(404);
    await aboard.get(`/trips/${trip.id}`).expect(200);
    expect((await driver.notices())[0].kind).toBe('circle_left');
  });
});

describe('guessing codes', () => {
  it('ends after 10 an hour, at once, on two servers, and with idempotency keys', async () => {
    const { inviteCode } = await circleOf(await signUp(server));
    const guesser = await signUp(server);
    const twin = await startServer({ databaseUrl: server.config.databaseUrl });
    const replies = await Promise.all(
      Array.from({ length: 24 }, (_, n) =>
        client(n % 2 ? twin : server, guesser.token)
          .post(n % 3 ? '/circles/join' : '/circles/look-up', {
            inviteCode: UNKNOWN,
          })
          .set('Idempotency-Key', `guess ${n}`),
      ),
    ).finally(() => twin.close());
    expect(replies.filter(({ status }) => status === 404)).toHaveLength(10);
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(14);

    // The right code too, or the refusals would tell it from the wrong ones.
    await guesser.post('/circles/join', { inviteCode }).expect(429);
    await (
      await signUp(server)
    )
      .post('/circles/join', { inviteCode })
      .expect(200);
    server.clock.advance(HOUR);
    await guesser.post('/circles/join', { inviteCode }).expect(200);
  });

  it('counts neither right codes nor mistyped ones, and a right one forgives nothing', async () => {
    const person = await signUp(server);
    const { inviteCode } = await circleOf(person);
    for (let round = 0; round < 10; round++) {
      await person.post('/circles/join', { inviteCode }).expect(200);
      await person.post('/circles/join', { inviteCode: '123' }).expect(400);
      await person.post('/circles/join', { inviteCode: UNKNOWN }).expect(404);
    }
    await person.post('/circles/join', { inviteCode: UNKNOWN }).expect(429);
  });
});
