import { describe, expect, it } from '@jest/globals';
import {
  MAADI,
  signUp,
  signUpDriver,
  SMART_VILLAGE,
} from './support/people.ts';
import {
  HELIOPOLIS,
  northOf,
  saveCommute,
  savePlace,
  saveRoute,
} from './support/places.ts';
import { useServer } from './support/use-server.ts';

const server = useServer();
const items = async (person, path) => (await person.ok.get(path)).items;
const labels = async (person, path) =>
  (await items(person, path)).map(({ label }) => label);

describe('places', () => {
  it('are saved, changed, reordered and deleted', async () => {
    const me = await signUp(server);
    const gym = await savePlace(me, {
      label: ' Gym ',
      lat: '٣٠٫٠٩',
      note: 'Gate 2',
    });
    expect(gym).toMatchObject({
      ...HELIOPOLIS,
      label: 'Gym',
      kind: 'custom',
      note: 'Gate 2',
      userId: me.id,
    });
    const club = await savePlace(me, { label: 'Club' });
    await savePlace(me, { label: 'School' });

    const renamed = await me.ok.patch(`/places/${gym.id}`, { label: 'Pool' });
    expect(renamed).toEqual({ ...gym, label: 'Pool' });
    expect(await me.ok.get(`/places/${gym.id}`)).toEqual(renamed);
    await me.ok.put('/places/order', { ids: [club.id] });
    expect(await labels(me, '/places')).toEqual(['Club', 'Pool', 'School']);
    await me.ok.delete(`/places/${gym.id}`);
    await savePlace(me, { label: 'Last' });
    expect(await labels(me, '/places')).toEqual(['Club', 'School', 'Last']);
  });

  it.each([
    [{ lat: 24.7, lng: 46.7 }, 'lng', 'outside_egypt'],
    [{ label: 'ا'.repeat(31) }, 'label', 'too_long'],
    [{ label: ' \u200f' }, 'label', 'required'],
    [{ kind: 'office' }, 'kind', 'invalid_value'],
  ])('refuse %j', async (input, field, code) => {
    const me = await signUp(server);
    const place = await savePlace(me);
    for (const reply of [
      await me.post('/places', { ...place, ...input }),
      await me.patch(`/places/${place.id}`, input),
    ]) {
      expect([reply.status, reply.body.fields[field].code]).toEqual([
        400,
        code,
      ]);
    }
    expect(await items(me, '/places')).toEqual([place]);
  });

  it('hold one Home, however many are sent at once', async () => {
    const me = await signUp(server);
    const replies = await Promise.all(
      Array.from({ length: 8 }, () =>
        me.post('/places', { ...MAADI, label: 'Home', kind: 'home' }),
      ),
    );
    const [home, ...others] = await items(me, '/places');
    expect(others).toEqual([]);
    expect(replies.filter(({ status }) => status === 409)).toHaveLength(7);
    const { body } = await me.patch(`/places/${(await savePlace(me)).id}`, {
      kind: 'home',
    });
    expect(body).toMatchObject({
      code: 'home_exists',
      params: { placeId: home.id },
    });
  });

  it('name the routes that a deletion would take along', async () => {
    const me = await signUp(server);
    const { home } = await saveCommute(me);
    await saveRoute(me, {
      label: 'Gym run',
      from: SMART_VILLAGE,
      to: HELIOPOLIS,
    });
    const { status, body } = await me.delete(`/places/${home.id}`);
    expect([status, body.code, body.message]).toEqual([
      409,
      'place_in_use',
      'These routes use this place: To work.',
    ]);
    await me.ok.delete(`/places/${home.id}`, { withRoutes: true });
    expect(await labels(me, '/routes')).toEqual(['Gym run']);
    expect(await labels(me, '/places')).toEqual(['Work', 'Heliopolis']);
  });

  it('move their routes, but no published trip', async () => {
    const me = await signUpDriver(server);
    const { home, route } = await saveCommute(me);
    const trip = await me.publish();
    await me.ok.patch(`/places/${home.id}`, HELIOPOLIS);
    expect((await me.ok.get(`/routes/${route.id}`)).from).toMatchObject(
      HELIOPOLIS,
    );
    expect(await me.ok.get(`/trips/${trip.id}`)).toEqual(trip);
    const { body } = await me.patch(`/places/${home.id}`, SMART_VILLAGE);
    expect(body).toMatchObject({
      code: 'route_ends_would_meet',
      params: { routes: ['To work'] },
    });
  });
});

describe('routes', () => {
  it('reuse a place within 50 m, and the first route for the same pair', async () => {
    const me = await signUp(server);
    const home = await savePlace(me, { ...MAADI, label: 'Home' });
    const [route, again] = await Promise.all(
      [1, 2].map(() => saveRoute(me, { from: northOf(MAADI, 45) })),
    );
    expect(route.fromPlaceId).toBe(home.id);
    expect(again).toEqual(route);
    const further = await saveRoute(me, { from: northOf(MAADI, 55) });
    expect(further.toPlaceId).toBe(route.toPlaceId);
    expect(await labels(me, '/places')).toEqual([
      'Home',
      'Smart Village',
      'Maadi',
    ]);
  });

  it('are reversed, cleared of their time, and deleted without their places', async () => {
    const me = await signUp(server);
    const { home, work, route } = await saveCommute(me, {
      usualTime: '٧:٣٠',
      weekdays: [4, 0],
    });
    expect(route).toMatchObject({
      usualTime: '07:30',
      weekdays: [0, 4],
      alert: false,
    });
    const path = `/routes/${route.id}`;
    expect(
      await me.ok.patch(path, { fromPlaceId: work.id, toPlaceId: home.id }),
    ).toMatchObject({ from: work, to: home, usualTime: '07:30' });
    const cleared = await me.ok.patch(path, {
      usualTime: null,
      weekdays: null,
    });
    expect([cleared.usualTime, cleared.weekdays]).toEqual([undefined, []]);

    const forth = await saveRoute(me, { label: 'Forth' });
    const { body } = await me.patch(path, { from: MAADI, to: SMART_VILLAGE });
    expect(body).toMatchObject({
      code: 'route_exists',
      params: { routeId: forth.id },
    });
    await me.ok.delete(path);
    expect(await labels(me, '/routes')).toEqual(['Forth']);
    expect(await labels(me, '/places')).toEqual(['Home', 'Work']);
  });

  it.each([
    [{ from: MAADI, to: northOf(MAADI, 20) }, 'to', 'same_start_and_end'],
    [{ from: MAADI }, 'toPlaceId', 'required'],
    [{ from: MAADI, to: { ...MAADI, lat: 51.5 } }, 'to.lat', 'outside_egypt'],
    [
      { from: MAADI, to: HELIOPOLIS, usualTime: '25:00' },
      'usualTime',
      'invalid_time',
    ],
  ])('refuse %j and leave no place behind', async (input, field, code) => {
    const me = await signUp(server);
    const { status, body } = await me.post('/routes', { label: 'x', ...input });
    expect([status, body.fields[field].code]).toEqual([400, code]);
    expect(await items(me, '/places')).toEqual([]);
  });
});

it("answers 404 for someone else's places and routes", async () => {
  const [owner, other] = [await signUp(server), await signUp(server)];
  const { home, work, route } = await saveCommute(owner);
  const mine = await saveRoute(other);
  const replies = await Promise.all([
    ...[`/places/${home.id}`, `/routes/${route.id}`].flatMap((path) => [
      other.get(path),
      other.patch(path, { label: 'Mine' }),
      other.delete(path, { withRoutes: true }),
    ]),
    other.put('/places/order', { ids: [work.id, home.id] }),
    other.post('/routes', { label: 'x', fromPlaceId: home.id, to: HELIOPOLIS }),
    other.patch(`/routes/${mine.id}`, { toPlaceId: work.id }),
  ]);
  expect(replies.map(({ status }) => status)).toEqual(Array(9).fill(404));
  expect(await items(owner, '/routes')).toEqual([route]);
  expect(await items(other, '/routes')).toEqual([mine]);
});
