import { expect, it } from '@jest/globals';
import {
  datesOf,
  jan,
  noticesFrom,
  onDay,
  publishCommute,
  SUN_TO_THU,
  topUpAt,
} from './support/commutes.ts';
import { MAADI, signUp, signUpDriver } from './support/people.ts';
import { useServer } from './support/use-server.ts';

const server = useServer();

const read = (person, seat) => person.ok.get(`/standing-seats/${seat.id}`);
const act = (person, seat, action, body?) =>
  person.post(`/standing-seats/${seat.id}/${action}`, body);
const daysIn = (seat, state) =>
  datesOf(seat.days.filter((day) => day.state === state));
const kindsOf = (notices) => notices.map(({ kind }) => kind);

it('takes 3 requests and 3 accepts to carry three regulars both ways for a month', async () => {
  const { driver, rider, trips, back, askWeekly } = await publishCommute(
    server,
    { returnTime: '17:00' },
  );
  const riders = [rider, await signUp(server), await signUp(server)];
  for (const each of riders) {
    await act(driver, await askWeekly(each, { withReturn: true }), 'accept');
  }

  const ridden = [];
  for (let day = 0; day < 30; day++) {
    const localDate = new Date(Date.UTC(2027, 0, 10 + day))
      .toISOString()
      .slice(0, 10);
    await topUpAt(server, `${localDate}T06:00`);
    const todays = [...(await trips()), ...(await back.trips())].filter(
      (trip) => trip.localDate === localDate,
    );
    for (const trip of todays) {
      server.clock.set(`${localDate}T${trip.localTime}`);
      await driver.ok.post(`/trips/${trip.id}/start`);
      ridden.push(await driver.ok.post(`/trips/${trip.id}/end`));
    }
  }
  expect(
    ridden.map(({ seatsTaken, costShare }) => [seatsTaken, costShare]),
  ).toEqual(Array(44).fill([3, 30]));
  expect(kindsOf(await driver.notices())).toEqual(
    Array(3).fill('standing_seat_received'),
  );
  for (const each of riders) {
    expect(
      kindsOf(await each.notices()).filter((kind) => kind !== 'trip_started'),
    ).toEqual(['standing_seat_accepted']);
  }
});

it('shows a rider what to ask for, and the driver who asked', async () => {
  const { driver, rider, path, askWeekly, seatWeekly, back } =
    await publishCommute(server, {
      returnTime: '17:00',
      skips: [onDay('2027-02-01')],
    });
  await back.edit({ weekdays: [0, 1, 2, 3] });
  const first = await seatWeekly(await signUp(server), {
    seats: 2,
    weekdays: [0, 4],
  });
  const pickup = { ...MAADI, lat: 29.965, address: 'Road 9' };
  const seat = await askWeekly(rider, {
    weekdays: [4, 0],
    withReturn: true,
    pickup,
    note: 'By the kiosk',
  });

  const offer = await rider.ok.get(`${path}/offer`);
  expect(offer).toMatchObject({
    freeByWeekday: [1, 3, 3, 3, 1, 0, 0],
    returnLeg: { departTime: '17:00', weekdays: [0, 1, 2, 3] },
    myStandingSeat: { id: seat.id, status: 'pending' },
  });
  expect(JSON.stringify([offer, seat])).not.toContain('2027-02-01');
  expect(
    (
      await driver.ok.get('/standing-seats', {
        role: 'driver',
        status: 'pending',
      })
    ).items,
  ).toMatchObject([
    {
      id: seat.id,
      pickup,
      ties: { ridesTogether: 0 },
      legs: [
        { weekdays: [0, 4], costShare: 30, highestShare: 60 },
        { weekdays: [0], pickup: { address: 'Smart Village' } },
      ],
    },
  ]);

  await act(driver, seat, 'accept');
  expect((await rider.ok.get('/trips')).items[0].myRequest).toMatchObject({
    status: 'accepted',
    standingSeatId: seat.id,
    pickup,
    note: 'By the kiosk',
  });
  const { weekdays } = await driver.ok.get(`${path}/regulars`);
  expect(weekdays.map(({ seatsTaken }) => seatsTaken)).toEqual([3, 0, 0, 0, 3]);
  expect(
    weekdays[0].regulars.map(({ standingSeatId }) => standingSeatId),
  ).toEqual([first.id, seat.id]);
});

it('refuses what cannot be asked for', async () => {
  const { driver, rider, path, edit, askWeekly } = await publishCommute(server);
  const codeOf = async (person, input = {}) => {
    const { body } = await person.post(`${path}/standing-seats`, {
      seats: 1,
      weekdays: [0],
      ...input,
    });
    return Object.values(body.fields ?? [body])[0].code;
  };
  expect(await codeOf(driver)).toBe('own_trip');
  expect(await codeOf(rider, { weekdays: [5] })).toBe('not_schedule_weekdays');
  expect(await codeOf(rider, { withReturn: true })).toBe('no_return_leg');
  expect(await codeOf(rider, { seats: 4 })).toBe('weekday_full');
  expect(await codeOf(rider, { pickup: { ...MAADI, lat: 30.1 } })).toBe(
    'pickup_too_far',
  );
  const seat = await askWeekly(rider);
  expect(await codeOf(rider)).toBe('standing_seat_exists');
  await act(driver, seat, 'decline');
  await act(driver, await askWeekly(rider), 'decline');
  expect(await codeOf(rider)).toBe('standing_seat_asked_too_often');
  await edit({ active: false });
  expect(await codeOf(await signUp(server))).toBe('schedule_paused');
});

it('lets each side make only its own decisions, and repeat them', async () => {
  const { driver, rider, askWeekly } = await publishCommute(server);
  const [seat, stranger] = [await askWeekly(rider), await signUp(server)];
  const outcomes = [];
  for (const [person, action] of [
    [stranger, 'accept'],
    [stranger, 'cancel'],
    [rider, 'accept'],
    [driver, 'confirm'],
    [driver, 'accept'],
    [driver, 'accept'],
    [driver, 'decline'],
    [rider, 'cancel'],
    [rider, 'cancel'],
    [driver, 'cancel'],
    [driver, 'accept'],
  ]) {
    const { body } = await act(person, seat, action);
    outcomes.push(body.code ?? body.status);
  }
  expect(outcomes).toEqual([
    'not_found',
    'not_found',
    'forbidden',
    'forbidden',
    'accepted',
    'accepted',
    'already_accepted',
    'cancelled',
    'cancelled',
    'rider_cancelled',
    'rider_cancelled',
  ]);
  expect((await stranger.get(`/standing-seats/${seat.id}`)).status).toBe(404);
  expect(
    (await stranger.ok.get('/standing-seats', { scheduleId: seat.scheduleId }))
      .items,
  ).toEqual([]);
  expect(
    (await driver.notices()).map(({ kind, readAt }) => [kind, Boolean(readAt)]),
  ).toEqual([
    ['standing_seat_ended', false],
    ['standing_seat_received', true],
  ]);
});

it('lets a driver undo a decline within a minute, as if it had never been', async () => {
  const { driver, rider, edit, askWeekly } = await publishCommute(server);
  const seat = await askWeekly(rider);
  await act(driver, seat, 'decline', { message: 'Sorry' });
  await edit({ fuelCost: 150 });
  expect((await act(rider, seat, 'reopen')).status).toBe(403);
  server.clock.set('2027-01-10T06:01');
  for (let tap = 0; tap < 2; tap++) {
    const { body } = await act(driver, seat, 'reopen');
    expect([body.status, body.message, body.needsConfirming]).toEqual([
      'pending',
      undefined,
      true,
    ]);
  }
  expect(await rider.notices()).toEqual([]);

  await act(driver, seat, 'decline');
  await act(driver, await askWeekly(rider), 'decline');
  expect(kindsOf(await rider.notices())).toEqual(
    Array(2).fill('standing_seat_declined'),
  );
});

it.each([
  ['too_late_to_reopen', () => server.clock.set('2027-01-10T06:02')],
  ['already_requested', ({ rider, askWeekly }) => askWeekly(rider)],
  ['unavailable', ({ rider, driver }) => rider.ok.put(`/blocks/${driver.id}`)],
  ['schedule_ended', ({ driver, path }) => driver.ok.delete(path)],
])('does not undo a decline when that would be %s', async (code, meanwhile) => {
  const commute = await publishCommute(server);
  const { driver, rider } = commute;
  const seat = await commute.askWeekly(rider);
  await act(driver, seat, 'decline');
  await meanwhile(commute);
  expect((await act(driver, seat, 'reopen')).body.code).toBe(code);
  expect((await read(rider, seat)).status).toBe('declined');
  expect(kindsOf(await rider.notices())).toEqual(['standing_seat_declined']);
});

it('never lets regulars exceed the seats on a weekday, even in a race', async () => {
  const { driver, path, askWeekly, seatWeekly } = await publishCommute(server);
  const seats = [];
  for (let count = 0; count < 8; count++)
    seats.push(await askWeekly(await signUp(server), { weekdays: [0, 1] }));
  const replies = await Promise.all(
    seats.map((seat) => act(driver, seat, 'accept')),
  );
  expect(replies.map(({ body }) => body.code ?? body.status).sort()).toEqual([
    ...Array(3).fill('accepted'),
    ...Array(5).fill('weekday_full'),
  ]);
  expect(
    (await driver.ok.get('/standing-seats', { status: 'pending' })).items[0]
      .fullWeekdays,
  ).toEqual([0, 1]);
  await seatWeekly(await signUp(server), { weekdays: [2] });
  expect((await driver.patch(path, { seats: 2 })).body).toMatchObject({
    code: 'seats_held_by_regulars',
    params: { min: 3 },
  });
});

it('reports the dates that it cannot book, and books them when they come free', async () => {
  const { driver, rider, edit, tripOn, askWeekly } =
    await publishCommute(server);
  const [family, other] = [await signUp(server), await signUpDriver(server)];
  const filling = await driver.seat(family, await tripOn('2027-01-12'), {
    seats: 3,
  });
  for (const date of jan(13, 24, 25)) {
    await other.seat(rider, await other.publish({ departAt: `${date}T07:10` }));
  }
  const single = await rider.ask(await tripOn('2027-01-14'));
  const seat = await askWeekly(rider);

  expect(
    await noticesFrom(rider, () => act(driver, seat, 'accept')),
  ).toMatchObject([
    { kind: 'standing_seat_accepted' },
    { kind: 'standing_seat_unbooked', dates: jan(12, 13) },
  ]);
  expect((await read(rider, seat)).days.slice(2, 5)).toMatchObject([
    { state: 'unbooked', reason: 'not_enough_seats' },
    { state: 'unbooked', reason: 'rider_double_booked' },
    { state: 'booked', requestId: single.id },
  ]);
  await edit({ fuelCost: 150 });
  expect((await read(rider, seat)).days[2].reason).toBe('not_enough_seats');
  await edit({ fuelCost: 120 });

  await family.ok.post(`/requests/${filling.id}/cancel`);
  const unbookedAt = async (dateTime) =>
    (await noticesFrom(rider, () => topUpAt(server, dateTime))).filter(
      ({ kind }) => kind === 'standing_seat_unbooked',
    );
  expect(await unbookedAt('2027-01-11T00:05')).toMatchObject([
    { dates: jan(24), reason: 'rider_double_booked' },
  ]);
  expect(await unbookedAt('2027-01-12T00:05')).toMatchObject([
    { dates: jan(25) },
  ]);
  expect(daysIn(await read(rider, seat), 'unbooked')).toEqual(jan(13, 24, 25));
});

it('gives a last seat to whoever was accepted first', async () => {
  const { driver, rider, tripOn, askWeekly } = await publishCommute(server);
  const [late, family] = [await signUp(server), await signUp(server)];
  const trip = await tripOn('2027-01-12');
  const leaving = await driver.seat(family, trip);
  await driver.seat(await signUp(server), trip, { seats: 2 });
  const [askedFirst, acceptedFirst] = [
    await askWeekly(late),
    await askWeekly(rider),
  ];
  await act(driver, acceptedFirst, 'accept');
  await act(driver, askedFirst, 'accept');
  await family.ok.post(`/requests/${leaving.id}/cancel`);
  await topUpAt(server, '2027-01-11T00:05');
  expect(daysIn(await read(rider, acceptedFirst), 'unbooked')).toEqual([]);
  expect(daysIn(await read(late, askedFirst), 'unbooked')).toEqual(jan(12));
});

it('survives a pause, without the day that its rider dropped', async () => {
  const { rider, edit, align, seatWeekly } = await publishCommute(server);
  const seat = await seatWeekly(rider);
  await rider.ok.post(`/requests/${seat.days[3].requestId}/cancel`);
  const notices = await noticesFrom(rider, async () =>
    align((await edit({ active: false })).effect.kept),
  );
  expect(notices).toMatchObject([
    {
      kind: 'schedule_changed',
      reason: 'schedule_paused',
      keptDates: jan(10, 11, 12, 14, 17, 18, 19, 20, 21),
    },
    { kind: 'trip_cancelled', dates: jan(10, 11, 12, 14, 17, 18, 19, 20, 21) },
  ]);
  expect(daysIn(await read(rider, seat), 'no_trip')).toHaveLength(9);

  expect(await noticesFrom(rider, () => edit({ active: true }))).toMatchObject([
    { kind: 'schedule_changed', resumed: true },
  ]);
  await topUpAt(server, '2027-01-11T00:05');
  const resumed = await read(rider, seat);
  expect(daysIn(resumed, 'skipped')).toEqual(jan(13));
  expect(daysIn(resumed, 'booked')).toEqual(
    jan(11, 12, 14, 17, 18, 19, 20, 21, 24),
  );
});

it('lets its rider take leave past the 14 days, and take days back', async () => {
  const { driver, rider, edit, tripOn, seatWeekly } = await publishCommute(
    server,
    { departTime: '22:00', returnTime: '06:30', seats: 1 },
  );
  const seat = await seatWeekly(rider, { withReturn: true });
  const path = `/standing-seats/${seat.id}/skips`;
  const leave = { from: '2027-01-20', to: '2027-01-26' };
  const shiftsIn = async (state) =>
    (await read(rider, seat)).days
      .filter((day) => day.state === state)
      .map(({ firstLegDate }) => firstLegDate);

  expect((await driver.post(path, leave)).status).toBe(403);
  expect(
    await noticesFrom(driver, () => rider.ok.post(path, leave)),
  ).toMatchObject([{ kind: 'request_cancelled', dates: jan(20, 21, 22) }]);
  expect([
    (await read(rider, seat)).skips,
    (await read(driver, seat)).skips,
  ]).toEqual([[leave], []]);
  await topUpAt(server, '2027-01-15T07:00');
  expect(await shiftsIn('skipped')).toEqual(
    jan(20, 20, 21, 21, 24, 24, 25, 25, 26, 26),
  );
  expect(await shiftsIn('booked')).toEqual(
    jan(17, 17, 18, 18, 19, 19, 27, 27, 28),
  );

  await driver.seat(await signUp(server), await tripOn('2027-01-21'));
  expect(
    await noticesFrom(driver, () =>
      rider.ok.delete(`${path}?from=2027-01-20&to=2027-01-24`),
    ),
  ).toMatchObject([{ kind: 'rider_joined' }]);
  expect(await shiftsIn('skipped')).toEqual(jan(21, 25, 25, 26, 26));

  const { effect } = await edit({ active: false });
  await edit({ alignTripIds: effect.kept.map(({ tripId }) => tripId) });
  await edit({ active: true });
  expect(await shiftsIn('skipped')).toEqual(jan(21, 25, 25, 26, 26));
});

it('does not give a rider back a day that the driver took', async () => {
  const { driver, rider, seatWeekly } = await publishCommute(server);
  const seat = await seatWeekly(rider);
  await driver.ok.post(`/requests/${seat.days[1].requestId}/cancel`);
  const path = `/standing-seats/${seat.id}/skips`;
  await rider.ok.post(path, onDay('2027-01-11'));
  const { days } = await rider.ok.delete(
    `${path}?from=2027-01-11&to=2027-01-11`,
  );
  expect(days[1]).toMatchObject({ state: 'skipped', reason: 'removed' });
});

it('tells its rider once for each edit, and of skips on their own days only', async () => {
  const { rider, edit, skip, seatWeekly } = await publishCommute(server, {
    returnTime: '17:00',
  });
  await seatWeekly(rider, { weekdays: [0, 1], withReturn: true });
  const told = (action) => noticesFrom(rider, action);
  expect(
    await told(() =>
      edit({ departTime: '07:10', notes: 'No smoking', bothLegs: true }),
    ),
  ).toMatchObject([
    { kind: 'schedule_changed', changes: ['time'], localTime: '07:10' },
  ]);
  const overrides = [
    { from: '2027-03-01', to: '2027-03-07', departTime: '09:00' },
  ];
  expect(await told(() => edit({ overrides }))).toMatchObject([
    { localTime: '09:00', dates: ['2027-03-01', '2027-03-07'] },
  ]);
  const ramadan = (departTime) => [{ ...overrides[0], departTime }];
  expect(
    await told(() =>
      edit({ overrides: ramadan('09:30'), pairedOverrides: ramadan('15:00') }),
    ),
  ).toMatchObject([{ localTime: '09:30', otherLeg: { localTime: '15:00' } }]);
  expect(await told(() => edit({ departTime: '07:10' }))).toEqual([]);
  expect(await told(() => edit({ weekdayTimes: { 4: '06:30' } }))).toEqual([
    expect.not.objectContaining({ changes: ['time'] }),
  ]);
  expect(await told(() => skip(onDay('2027-02-02')))).toEqual([]);
  // Its booked trip still runs.
  expect(await told(() => skip(onDay('2027-01-11')))).toEqual([]);
  expect(
    await told(() =>
      skip({ from: '2027-02-07', to: '2027-02-11', bothLegs: true }),
    ),
  ).toMatchObject([
    {
      kind: 'schedule_changed',
      reason: 'day_skipped',
      dates: ['2027-02-07', '2027-02-08'],
    },
  ]);
});

it('books no new date on either leg after a rise in cost, until its rider confirms', async () => {
  const { rider, edit, seatWeekly } = await publishCommute(server, {
    returnTime: '17:00',
  });
  const seat = await seatWeekly(rider, { withReturn: true });
  const notices = await noticesFrom(rider, async () => {
    expect((await edit({ fuelCost: 150 })).effect.mustConfirm).toMatchObject([
      { id: rider.id },
    ]);
  });
  expect(kindsOf(notices)).toEqual(['standing_seat_needs_confirming']);
  await topUpAt(server, '2027-01-11T00:05');
  const held = await read(rider, seat);
  expect(held.legs[0]).toMatchObject({
    toConfirm: ['cost'],
    agreed: { fuelCost: 120 },
    schedule: { fuelCost: 150 },
  });
  expect(daysIn(held, 'unbooked')).toEqual(jan(24, 24));

  await edit({ fuelCost: 400 });
  expect(
    (await act(rider, seat, 'confirm', { termsKey: held.termsKey })).body.code,
  ).toBe('terms_changed');
  const { termsKey } = await read(rider, seat);
  const { body } = await act(rider, seat, 'confirm', { termsKey });
  expect([body.needsConfirming, daysIn(body, 'unbooked')]).toEqual([false, []]);
});

it('adds up small moves of an end, and lets go of a pickup left out of reach', async () => {
  const { rider, edit, seatWeekly } = await publishCommute(server);
  const seat = await seatWeekly(rider, { pickup: { ...MAADI, lat: 29.947 } });
  const afterMoveTo = async (fromLat) => {
    await edit({ fromLat });
    return (await read(rider, seat)).legs[0].toConfirm;
  };
  expect(await afterMoveTo(29.9625)).toEqual([]);
  expect(await afterMoveTo(29.9648)).toEqual(['route']);
  expect(await afterMoveTo(29.96)).toEqual([]);
  expect(await afterMoveTo(29.98)).toEqual(['route', 'pickup']);
  expect((await act(rider, seat, 'confirm')).body.pickup.lat).toBe(29.98);
});

it('frees only its own coming seats when it ends, and shows nothing new after that', async () => {
  const { driver, rider, trips, tripOn, edit, seatWeekly } =
    await publishCommute(server);
  await driver.seat(rider, await tripOn('2027-01-14'));
  const seat = await seatWeekly(rider, { weekdays: [0, 1] });
  const today = await tripOn('2027-01-10');
  server.clock.set('2027-01-10T06:45');
  await driver.ok.post(`/trips/${today.id}/start`);

  expect(
    await noticesFrom(rider, () =>
      act(driver, seat, 'cancel', { message: 'New office' }),
    ),
  ).toMatchObject([
    { kind: 'standing_seat_ended', reason: 'removed', message: 'New office' },
  ]);
  await topUpAt(server, '2027-01-10T06:50');
  expect(
    datesOf((await trips()).filter(({ seatsTaken }) => seatsTaken)),
  ).toEqual(jan(10, 14));
  expect(
    await noticesFrom(rider, () =>
      edit({ toAddress: 'Secret', departTime: '09:00' }),
    ),
  ).toEqual([]);
  expect(JSON.stringify(await read(rider, seat))).not.toMatch(/Secret|09:00/);
  expect((await read(rider, seat)).driver).toEqual({
    id: driver.id,
    displayName: 'Karim',
    gender: 'male',
  });
});

it('keeps a hidden schedule or leg hidden, from regulars too', async () => {
  const { driver, path, back, edit, tripOn, seatWeekly, askWeekly } =
    await publishCommute(server, { returnTime: '17:00' }, { gender: 'female' });
  const [regular, asker, stranger] = await Promise.all(
    [1, 2, 3].map(() => signUp(server, { gender: 'male' })),
  );
  const [seat, pending] = [await seatWeekly(regular), await askWeekly(asker)];
  const ask = (input) =>
    stranger.post(`${path}/standing-seats`, {
      seats: 1,
      weekdays: SUN_TO_THU,
      ...input,
    });
  await back.edit({ womenOnly: true });
  expect((await stranger.ok.get(`${path}/offer`)).returnLeg).toBeUndefined();
  expect((await ask({ withReturn: true })).body.fields.withReturn.code).toBe(
    'no_return_leg',
  );

  const { effect } = await edit({
    womenOnly: true,
    toAddress: 'Secret',
    departTime: '09:09',
  });
  expect(effect.shutOut).toHaveLength(2);
  expect([
    (await stranger.get(`${path}/offer`)).status,
    (await ask({ weekdays: [6] })).status,
  ]).toEqual([404, 404]);
  expect((await act(driver, pending, 'accept')).body.code).toBe('unavailable');
  await topUpAt(server, '2027-01-11T00:05');
  expect((await tripOn('2027-01-24')).seatsTaken).toBe(0);
  const shown = await read(regular, seat);
  expect(shown.days.at(-1)).toMatchObject({
    state: 'unbooked',
    reason: 'unavailable',
  });
  expect(
    JSON.stringify([
      shown,
      await regular.notices(),
      await read(asker, pending),
    ]),
  ).not.toMatch(/Secret|09:09/);
});

it('outlasts a late extension, carries on with one leg, and ends with its schedule', async () => {
  const { driver, rider, back, edit, seatWeekly, askWeekly } =
    await publishCommute(server, {
      returnTime: '17:00',
      endDate: '2027-01-11',
    });
  const [seat, asker] = [
    await seatWeekly(rider, { withReturn: true }),
    await signUp(server),
  ];
  const pending = await askWeekly(asker);
  await topUpAt(server, '2027-01-13T00:05');
  expect(await read(asker, pending)).toMatchObject({
    status: 'cancelled',
    reason: 'schedule_ended',
  });

  await edit({ endDate: '2027-01-14', bothLegs: true });
  expect(
    await noticesFrom(rider, () => driver.ok.delete(back.path)),
  ).toMatchObject([
    {
      kind: 'standing_seat_ended',
      fromAddress: 'Smart Village',
      cancelledDates: jan(13, 14),
    },
  ]);
  const alone = await read(rider, seat);
  expect([alone.withReturn, daysIn(alone, 'booked')]).toEqual([
    false,
    jan(13, 14),
  ]);

  await topUpAt(server, '2027-01-29T00:05');
  expect(await read(rider, seat)).toMatchObject({
    status: 'cancelled',
    reason: 'schedule_ended',
  });
});
