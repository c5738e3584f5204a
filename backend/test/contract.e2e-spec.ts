// The app's own client code, run against both the server and the in-memory stand-in.
import { afterEach, beforeEach, describe, expect, it } from '@jest/globals';
import { createLocalBackend } from '../../frontend/src/services/local/local-backend.ts';
import { createServerBackend } from '../../frontend/src/services/seams.ts';
import {
  CAR,
  COMMUTE,
  MAADI,
  newPhone,
  SMART_VILLAGE,
} from './support/people.ts';
import { useServer } from './support/use-server.ts';

const server = useServer();
const ignore = () => undefined;

describe.each([
  [
    'the server',
    (credentials) => createServerBackend(server.url, credentials, ignore),
  ],
  [
    'the stand-in',
    (credentials) =>
      createLocalBackend(credentials, ignore, () => server.clock.now()),
  ],
])('%s', (_, createBackend) => {
  let backend;
  let token;
  beforeEach(() => {
    token = null;
    backend = createBackend(() => ({ token, language: 'en' }));
  });
  afterEach(() => backend.realtime.disconnect());

  function call(route: string, data?: object) {
    const [method, path] = route.split(' ');
    return backend.client({
      method,
      path,
      [['GET', 'DELETE'].includes(method) ? 'query' : 'body']: data,
    });
  }
  const list = async (path: string, query?: object) =>
    (await call(`GET ${path}`, query)).items;
  const refusal = (reply) =>
    reply.then(
      () => 'no refusal',
      ({ status, body }) => [
        status,
        body.code,
        ...Object.keys(body.fields ?? {}),
      ],
    );
  const heard = (event) =>
    new Promise((resolve) => backend.realtime.on(event, resolve));

  /** One phone, so people take turns. */
  async function signInAs(phone: string) {
    await call('POST /auth/otp/request', { phone });
    const reply = await call('POST /auth/otp/verify', {
      phone,
      code: '000000',
    });
    token = reply.token;
    return reply;
  }

  async function join(gender = 'female') {
    const phone = newPhone();
    await signInAs(phone);
    await call('POST /me', { displayName: 'Mona', gender, language: 'en' });
    return phone;
  }

  async function offer() {
    const driver = await join('male');
    const vehicle = await call('POST /vehicles', CAR);
    const input = {
      ...COMMUTE,
      vehicleId: vehicle.id,
      seats: 3,
      fuelCost: 120,
    };
    const publish = (more = {}) =>
      call('POST /trips', { ...input, departAt: '2027-01-10T07:30', ...more });
    return { driver, vehicle, input, publish };
  }

  it('signs in, keeps a profile, and signs out', async () => {
    const phone = newPhone();
    expect(await refusal(call('GET /trips'))).toEqual([401, 'unauthorized']);
    expect(
      await refusal(call('POST /auth/otp/verify', { phone, code: '123456' })),
    ).toEqual([400, 'wrong_code', 'code']);
    expect(await signInAs(phone)).toEqual({
      token: expect.any(String),
      isNew: true,
    });
    expect(await refusal(call('GET /trips'))).toEqual([
      403,
      'profile_required',
    ]);

    await call('POST /me', {
      displayName: ' Mona ',
      gender: 'female',
      language: 'ar',
    });
    await call('PATCH /me', { theme: 'dark' });
    await call('POST /auth/sign-out');
    expect(await refusal(call('GET /me'))).toEqual([401, 'unauthorized']);
    expect(await signInAs(phone)).toMatchObject({
      isNew: false,
      user: { displayName: 'Mona', theme: 'dark', phone },
    });

    await call('DELETE /me');
    expect((await signInAs(phone)).isNew).toBe(true);
    expect(await call('GET /clock')).toMatchObject({
      localTime: '06:00',
      offsetMinutes: 120,
    });
  });

  it('keeps vehicles, private to their owner', async () => {
    const { vehicle, publish } = await offer();
    const path = `/vehicles/${vehicle.id}`;
    expect(await call(`PATCH ${path}`, { plateDigits: '٩٩' })).toMatchObject({
      plateDigits: '99',
      make: 'Hyundai',
    });
    expect(
      await refusal(call(`PATCH ${path}`, { plateDigits: '12a' })),
    ).toEqual([400, 'invalid_input', 'plateDigits']);
    expect(await refusal(publish({ seats: 5 }))).toEqual([
      400,
      'invalid_input',
      'seats',
    ]);
    const trip = await publish();
    expect(await refusal(call(`DELETE ${path}`))).toEqual([
      409,
      'vehicle_in_use',
    ]);
    await call(`POST /trips/${trip.id}/cancel`);
    const spare = await call('POST /vehicles', CAR);
    await call(`DELETE ${path}`);
    expect(await list('/vehicles')).toEqual([spare]);
    await join();
    expect(await refusal(call(`DELETE /vehicles/${spare.id}`))).toEqual([
      404,
      'not_found',
    ]);
  });

  it('books seats until the trip is full', async () => {
    const { driver, publish } = await offer();
    const trip = await publish({ seats: 2 });
    const requests = [];
    for (const seats of [1, 1, 1, 2]) {
      await join();
      const found = await list('/trips/search', {
        ...COMMUTE,
        date: '2027-01-10T08:00',
        window: 30,
      });
      expect(found).toContainEqual(trip);
      requests.push(await call(`POST /trips/${trip.id}/requests`, { seats }));
    }
    expect(
      await refusal(call(`POST /trips/${trip.id}/requests`, { seats: 1 })),
    ).toEqual([409, 'already_requested']);
    await call(`POST /requests/${requests[3].id}/cancel`);

    await signInAs(driver);
    await call(`POST /requests/${requests[0].id}/decline`);
    await call(`POST /requests/${requests[0].id}/reopen`);
    await call(`POST /requests/${requests[0].id}/accept`);
    expect(await call(`GET /trips/${trip.id}`)).toMatchObject({
      seatsTaken: 1,
      costShare: 60,
    });
    await call(`POST /requests/${requests[1].id}/accept`);
    expect(
      await refusal(call(`POST /requests/${requests[2].id}/accept`)),
    ).toEqual([409, 'trip_full']);
    expect((await list('/requests')).map(({ status }) => status)).toEqual([
      'accepted',
      'accepted',
      'expired',
      'cancelled',
    ]);
    expect(await list(`/trips/${trip.id}/riders`)).toHaveLength(2);
  });

  it('runs a trip, with its room and its events', async () => {
    const { driver, publish } = await offer();
    const trip = await publish();
    const rider = await join();
    const request = await call(`POST /trips/${trip.id}/requests`, { seats: 1 });
    await signInAs(driver);
    await call(`POST /requests/${request.id}/accept`);
    const connected = heard('connect');
    backend.realtime.connect(token);
    await connected;
    expect(await backend.realtime.join(trip.id)).toEqual({
      ok: false,
      code: 'trip_not_started',
    });

    server.clock.set('2027-01-10T07:10');
    const status = heard('trip:status');
    await call(`POST /trips/${trip.id}/start`);
    expect(await status).toEqual({
      tripId: trip.id,
      status: 'active',
      seatsTaken: 1,
    });
    expect(await backend.realtime.join(trip.id)).toEqual({ ok: true });
    await call(`POST /requests/${request.id}/pickup`);
    await call(`POST /trips/${trip.id}/end`);

    expect((await signInAs(rider)).user.tripsCompleted).toBe(1);
    expect(await list('/trips', { scope: 'past' })).toMatchObject([
      { id: trip.id, myRequest: { status: 'pickedUp' } },
    ]);
    const notices = await list('/inbox');
    expect(notices.map(({ kind }) => kind)).toEqual([
      'trip_started',
      'request_accepted',
    ]);
    expect(notices[1].readAt).toBeUndefined();
    await call('POST /inbox/read');
    expect((await list('/inbox')).every(({ readAt }) => readAt)).toBe(true);
  });

  it('generates a schedule’s trips 14 days ahead, and tops them up', async () => {
    const { input } = await offer();
    const schedule = await call('POST /schedules', {
      ...input,
      departTime: '07:00',
      weekdays: [0, 1, 2, 3, 4],
      endDate: '2027-01-31',
    });
    const days = async () =>
      (await list('/trips')).map(({ localDate }) => Number(localDate.slice(8)));
    expect(await days()).toEqual([10, 11, 12, 13, 14, 17, 18, 19, 20, 21]);
    server.clock.set('2027-01-11T06:00');
    await server.runTimedJobs();
    expect(await days()).toEqual([11, 12, 13, 14, 17, 18, 19, 20, 21, 24]);
    expect(
      (await call(`PATCH /schedules/${schedule.id}`, { active: false })).effect
        .cancelled,
    ).toHaveLength(10);
    expect(await list('/schedules')).toMatchObject([
      { id: schedule.id, state: 'paused' },
    ]);
  });

  it('keeps places and routes', async () => {
    await join();
    const home = await call('POST /places', {
      ...MAADI,
      label: 'Home',
      kind: 'home',
    });
    const route = await call('POST /routes', {
      label: 'To work',
      from: MAADI,
      to: SMART_VILLAGE,
    });
    expect(route.fromPlaceId).toBe(home.id);
    await call(`PATCH /places/${home.id}`, { note: 'Gate 2' });
    await call(`PATCH /routes/${route.id}`, { usualTime: '٧:٣٠' });
    expect(await list('/places')).toMatchObject([
      { note: 'Gate 2' },
      { address: 'Smart Village' },
    ]);
    expect(await list('/routes')).toMatchObject([{ usualTime: '07:30' }]);
    expect(await refusal(call(`DELETE /places/${home.id}`))).toEqual([
      409,
      'place_in_use',
    ]);
    await call(`DELETE /routes/${route.id}`);
    await call(`DELETE /places/${home.id}`);
    expect(await list('/places')).toHaveLength(1);
  });

  it('finds places and draws a line between them', async () => {
    await join();
    expect((await backend.geo.search('Maadi'))[0].name).toBe('Maadi');
    expect((await backend.geo.reverse(SMART_VILLAGE)).address).toContain(
      'Smart Village',
    );
    expect(await backend.geo.route(COMMUTE)).toMatchObject({
      approximate: true,
      distanceM: expect.closeTo(25_900, -3),
    });
  });
});
