import { HOUR } from '@carpool/common';
import { describe, expect, it } from '@jest/globals';
import { circleOf } from './support/circles.ts';
import { client, signUp } from './support/people.ts';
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

  it('is changed by its owner alone, and is absent to outsiders', async () => {
    const [owner, member, outsider] = await Promise.all(
      [1, 2, 3].map(() => signUp(server)),
    );
    const path = `/circles/${(await circleOf(owner, member)).id}`;
    const changes = async (person) => [
      (await person.patch(path, { name: 'Mine' })).status,
      (await person.post(`${path}/renew-code`)).status,
    ];
    expect(await changes(member)).toEqual([403, 403]);
    expect(await changes(outsider)).toEqual([404, 404]);
    await outsider.get(path).expect(404);
    await outsider.get(`${path}/members`).expect(404);
    expect(await changes(owner)).toEqual([200, 200]);
    expect((await member.ok.get(path)).name).toBe('Mine');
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
