import { describe, expect, it } from '@jest/globals';
import {
  datesOf,
  jan,
  noticesFrom,
  onDay,
  publishCommute,
  scheduleInput,
  topUpAt,
} from './support/commutes.ts';
import { signUpDriver } from './support/people.ts';
import { useServer } from './support/use-server.ts';

describe('the embedded database', () => {
  const server = useServer({ embedded: true });

  it('runs a commute from publishing to its reminder', async () => {
    const { driver, rider, path, trips, edit, align, seatWeekly } =
      await publishCommute(server, {
        returnTime: '17:00',
        endDate: '2027-01-31',
      });
    await seatWeekly(rider, { withReturn: true });
    await align((await edit({ departTime: '07:15' })).effect.kept);
    await topUpAt(server, '2027-01-24T00:05');
    expect(
      (await trips()).map((trip) => [
        trip.localDate,
        trip.localTime,
        trip.seatsTaken,
      ]),
    ).toEqual(jan(24, 25, 26, 27, 28, 31).map((date) => [date, '07:15', 1]));
    expect(
      (await driver.notices()).filter(({ kind }) => kind === 'schedule_ending'),
    ).toHaveLength(1);
    expect((await driver.ok.get(`${path}/calendar`)).days[27].holiday.id).toBe(
      'january-25-2027',
    );
    expect((await driver.ok.get('/schedules')).items).toHaveLength(2);
  });
});

describe('schedules', () => {
  const server = useServer();

  it('previews without saving, then publishes the same trips', async () => {
    const driver = await signUpDriver(server);
    const input = scheduleInput(driver, {
      weekdayTimes: { '٤': '٦:٣٠' },
      skips: [onDay('2027-01-12')],
    });
    const { effect } = await driver.ok.post('/schedules/preview', input);
    expect((await driver.ok.get('/schedules')).items).toEqual([]);
    expect(effect.created[3]).toMatchObject({
      localDate: '2027-01-14',
      localTime: '06:30',
    });
    expect(effect.created[3].tripId).toBeUndefined();

    const schedule = await driver.ok.post('/schedules', input);
    expect(datesOf(schedule.effect.created)).toEqual(datesOf(effect.created));
    expect(datesOf((await driver.ok.get('/trips')).items)).toEqual(
      jan(10, 11, 13, 14, 17, 18, 19, 20, 21),
    );
    expect((await driver.ok.get('/schedules')).items).toMatchObject([
      {
        id: schedule.id,
        state: 'running',
        nextTrip: { localDate: '2027-01-10' },
        upcoming: { trips: 9, seats: 27, seatsTaken: 0 },
      },
    ]);
  });

  it('publishes once when the reply is lost', async () => {
    const driver = await signUpDriver(server);
    const send = () =>
      driver
        .post('/schedules', scheduleInput(driver))
        .set('Idempotency-Key', 'k');
    const [first, second] = await Promise.all([send(), send()]);
    expect(second.body).toEqual(first.body);
    expect((await driver.ok.get('/trips')).items).toHaveLength(10);
  });

  it('puts bad input beside its field and saves nothing', async () => {
    const driver = await signUpDriver(server);
    const ramadan = {
      from: '2027-02-08',
      to: '2027-03-08',
      departTime: '09:00',
    };
    for (const [input, field, code] of [
      [{ weekdays: [] }, 'weekdays', 'required'],
      [{ weekdays: [7] }, 'weekdays', 'out_of_range'],
      [{ endDate: '2027-01-09' }, 'endDate', 'date_in_the_past'],
      [{ endDate: '2028-01-11' }, 'endDate', 'too_far_ahead'],
      [
        { startDate: '2027-03-01', endDate: '2027-02-01' },
        'endDate',
        'ends_before_start',
      ],
      [{ weekdays: [5], endDate: '2027-01-14' }, 'endDate', 'no_days_in_range'],
      [
        { overrides: [ramadan, { ...ramadan, from: ramadan.to }] },
        'overrides',
        'overrides_overlap',
      ],
      [
        { overrides: [{ ...ramadan, departTime: '25:00' }] },
        'overrides',
        'invalid_time',
      ],
      [{ overrides: ['soon'] }, 'overrides', 'invalid_value'],
      [{ weekdayTimes: { 9: '07:00' } }, 'weekdayTimes', 'out_of_range'],
      [
        { skips: [{ from: '2027-02-02', to: '2027-02-01' }] },
        'skips',
        'ends_before_start',
      ],
      [{ skips: Array(101).fill(onDay('2027-02-01')) }, 'skips', 'too_many'],
      [{ returnTime: '7:00' }, 'returnTime', 'return_at_departure'],
      [{ seats: 5 }, 'seats', 'more_seats_than_vehicle'],
    ]) {
      const { status, body } = await driver.post(
        '/schedules',
        scheduleInput(driver, input),
      );
      expect([status, body.fields]).toMatchObject([400, { [field]: { code } }]);
    }
    expect((await driver.ok.get('/schedules')).items).toEqual([]);
    expect((await driver.ok.get('/trips')).items).toEqual([]);
  });

  it('allows 20 running schedules, counting returns and resumed ones', async () => {
    const driver = await signUpDriver(server);
    const publish = (input) =>
      driver.post(
        '/schedules',
        scheduleInput(driver, { weekdays: [0], ...input }),
      );
    const paused = (await publish({ active: false })).body;
    for (let pairs = 0; pairs < 9; pairs++)
      await publish({ returnTime: '17:00' });
    expect((await publish({})).status).toBe(201);
    expect((await publish({ returnTime: '17:00' })).body.code).toBe(
      'limit_reached',
    );
    expect((await publish({})).status).toBe(201);
    expect(
      (await driver.patch(`/schedules/${paused.id}`, { active: true })).body,
    ).toMatchObject({ code: 'limit_reached', params: { max: 20 } });
  });

  it('answers 404 to everyone but its driver', async () => {
    const { path, trips } = await publishCommute(server);
    const other = await publishCommute(server);
    const tripIds = [(await trips())[0].id];
    const stranger = other.driver;
    const day = onDay('2027-01-11');
    const replies = await Promise.all([
      ...['', '/trips', '/kept', '/calendar', '/regulars'].map((tail) =>
        stranger.get(path + tail),
      ),
      stranger.patch(path, { active: false }),
      stranger.delete(path),
      stranger.post(`${path}/preview`, {}),
      stranger.post(`${path}/return`, { returnTime: '17:00' }),
      stranger.post(`${path}/skips`, day),
      stranger.post(`${path}/skips/preview`, day),
      stranger.delete(`${path}/skips`, day),
      stranger.post(`${path}/align`, { tripIds }),
      stranger.post(`${other.path}/align`, { tripIds }),
    ]);
    expect(new Set(replies.map(({ status }) => status))).toEqual(
      new Set([404]),
    );
    expect(await trips()).toHaveLength(10);
  });

  it('edits empty trips in place, and moves booked ones only when asked', async () => {
    const { driver, rider, path, trips, edit, align } =
      await publishCommute(server);
    const before = await trips();
    const [, monday, tuesday, , thursday] = before;
    await driver.seat(rider, monday);
    await driver.seat(rider, thursday);
    await driver.ok.patch(`/trips/${tuesday.id}`, { notes: 'Back gate' });

    const patch = { departTime: '07:20', weekdays: [0, 1, 2, 3, 6] };
    const preview = await driver.ok.post(`${path}/preview`, patch);
    const { effect } = await edit(patch);
    expect({ ...effect, created: 0 }).toEqual({
      ...preview.effect,
      created: 0,
    });
    expect(datesOf(effect.created)).toEqual(jan(16, 23));
    expect(datesOf(effect.cancelled)).toEqual(jan(21));
    expect(effect.updated[0]).toMatchObject({
      tripId: before[0].id,
      localTime: '07:20',
    });
    expect(effect.kept).toMatchObject([
      {
        tripId: monday.id,
        localTime: '07:00',
        align: 'move',
        toLocalTime: '07:20',
        riders: [{ displayName: 'Mona', seats: 1 }],
      },
      {
        tripId: tuesday.id,
        editedSingly: true,
        differences: ['time', 'notes'],
        riders: [],
      },
      { tripId: thursday.id, align: 'cancel', differences: ['date'] },
    ]);
    expect((await driver.ok.get(`${path}/kept`)).items).toEqual(effect.kept);
    expect((await driver.ok.get(path)).keptTrips).toBe(2);

    expect(await noticesFrom(rider, () => align(effect.kept))).toMatchObject([
      { kind: 'trip_changed', localTime: '07:20', changes: ['time'] },
      { kind: 'trip_cancelled', tripId: thursday.id },
    ]);
    expect((await driver.ok.get(`${path}/kept`)).items).toEqual([]);
    expect(await rider.ok.get(`/trips/${monday.id}`)).toMatchObject({
      localTime: '07:20',
      myRequest: { status: 'accepted' },
    });
  });

  it('aligns within the limits on booked trips', async () => {
    const { driver, rider, path, trips, tripOn, edit, align } =
      await publishCommute(server);
    const [, monday, tuesday] = await trips();
    await driver.seat(rider, monday, { seats: 2 });
    await driver.seat(rider, tuesday);
    const other = await signUpDriver(server);
    await other.seat(
      rider,
      await other.publish({ departAt: '2027-01-12T08:10' }),
    );

    const { kept } = (
      await edit({ departTime: '08:00', fuelCost: 200, seats: 1 })
    ).effect;
    expect(kept[1]).toMatchObject({
      align: 'none',
      refusal: { code: 'move_double_books', params: { names: ['Mona'] } },
    });
    const both = await driver.post(`${path}/align`, {
      tripIds: [monday.id, tuesday.id],
    });
    expect([both.status, both.body.code]).toEqual([409, 'move_double_books']);
    expect((await tripOn('2027-01-11')).localTime).toBe('07:00');

    const { effect } = await align([kept[0]]);
    expect(await tripOn('2027-01-11')).toMatchObject({
      localTime: '08:00',
      fuelCost: 120,
      seats: 2,
    });
    expect(effect.kept[0]).toMatchObject({
      differences: ['seats', 'cost'],
      align: 'none',
    });
  });

  it('keeps a cancelled day cancelled through edits and top-ups, until it is restored', async () => {
    const { driver, path, tripOn, edit } = await publishCommute(server);
    const { id } = await tripOn('2027-01-13');
    await driver.ok.post(`/trips/${id}/cancel`);
    await edit({ departTime: '07:45', skips: [] });
    await edit({ active: false });
    await edit({ active: true });
    await topUpAt(server, '2027-01-11T00:05');
    expect(await tripOn('2027-01-13')).toBeUndefined();

    await driver.ok.delete(`${path}/skips`, onDay('2027-01-13'));
    expect((await driver.ok.post(`/trips/${id}/cancel`)).status).toBe(
      'cancelled',
    );
    expect((await driver.ok.get(path)).skips).toEqual([]);
    expect((await tripOn('2027-01-13')).localTime).toBe('07:45');
  });

  it('skips leave on both legs, naming the riders first and telling each once', async () => {
    const { driver, rider, path, trips, tripOn, skip, back } =
      await publishCommute(server, { returnTime: '17:00' });
    await driver.seat(rider, await tripOn('2027-01-18'));
    await driver.seat(rider, await back.tripOn('2027-01-19'));
    const leave = { from: '2027-01-17', to: '2027-01-28', bothLegs: true };
    const { effect } = await driver.ok.post(`${path}/skips/preview`, leave);
    expect(effect.cancelled).toHaveLength(8);
    expect(effect.kept).toMatchObject(
      jan(18, 19).map((localDate) => ({
        localDate,
        align: 'cancel',
        riders: [{ id: rider.id }],
      })),
    );

    const alignTripIds = effect.kept.map(({ tripId }) => tripId);
    const notices = await noticesFrom(rider, () =>
      skip({ ...leave, alignTripIds }),
    );
    expect(notices).toMatchObject([
      { kind: 'trip_cancelled', dates: jan(18, 19) },
    ]);
    expect(notices[0].fromAddress).toBeUndefined();

    const { skips } = await driver.ok.delete(
      `${path}/skips`,
      onDay('2027-01-26'),
    );
    expect(skips).toEqual([
      { from: '2027-01-17', to: '2027-01-25' },
      { from: '2027-01-27', to: '2027-01-28' },
    ]);
    await topUpAt(server, '2027-01-18T00:05');
    expect(datesOf(await trips())).toEqual(jan(26, 31));
    expect(datesOf(await back.trips())).toEqual(jan(31));
  });

  it('moves an overnight return a day on, in later changes to both legs too', async () => {
    const { driver, skip, edit, back } = await publishCommute(server, {
      departTime: '22:00',
      returnTime: '06:30',
      weekdays: [4, 6],
      skips: [onDay('2027-01-14')],
      endDate: '2028-01-10',
      weekdayTimes: { 4: '21:00' },
    });
    expect(await driver.ok.get(back.path)).toMatchObject({
      isReturn: true,
      fromAddress: 'Smart Village',
      weekdays: [0, 5],
      startDate: '2027-01-11',
      endDate: '2028-01-11',
      skips: [onDay('2027-01-15')],
      pairedDayShift: -1,
    });
    await skip({ ...onDay('2027-01-21'), bothLegs: true });
    await edit({
      fuelCost: 90,
      departTime: '22:30',
      toAddress: 'Gate 3',
      bothLegs: true,
    });
    expect(await back.trips()).toMatchObject([
      {
        localDate: '2027-01-17',
        localTime: '06:30',
        fuelCost: 90,
        fromAddress: 'Gate 3',
      },
    ]);
  });

  it('adds a return later, and deletes one leg or both', async () => {
    const { driver, rider, path, tripOn } = await publishCommute(server);
    const addReturn = () =>
      driver.post(`${path}/return`, { returnTime: '17:00' });
    const { pairedScheduleId, effect } = (await addReturn()).body;
    expect(effect.created).toHaveLength(10);
    expect((await addReturn()).body.code).toBe('already_has_return');
    await driver.ok.delete(`/schedules/${pairedScheduleId}`);
    expect((await addReturn()).status).toBe(201);

    await driver.seat(rider, await tripOn('2027-01-11'));
    expect(
      await noticesFrom(rider, () =>
        driver.ok.delete(path, { bothLegs: true }),
      ),
    ).toMatchObject([{ kind: 'trip_cancelled' }]);
    expect((await driver.ok.get('/schedules')).items).toEqual([]);
    expect(
      await server.sql(
        `select from trip where driver_id = $1 and status <> 'cancelled'`,
        [driver.id],
      ),
    ).toEqual([]);
  });

  it('gives a day whose trip was never started a new one at a later time', async () => {
    const { edit } = await publishCommute(server);
    server.clock.set('2027-01-10T10:30');
    expect((await edit({ departTime: '17:00' })).effect.created).toMatchObject([
      { localDate: '2027-01-10' },
    ]);
  });

  it('marks each kind of day on the calendar', async () => {
    const { driver, rider, path, tripOn, skip } = await publishCommute(server, {
      overrides: [
        { from: '2027-01-20', to: '2027-01-26', departTime: '09:00' },
      ],
    });
    await driver.seat(rider, await tripOn('2027-01-11'));
    await driver.seat(rider, await tripOn('2027-01-13'));
    await skip({ from: '2027-01-13', to: '2027-01-14' });
    await driver.ok.patch(`/trips/${(await tripOn('2027-01-17')).id}`, {
      departAt: '2027-01-17T06:00',
    });
    server.clock.set('2027-01-10T07:05');

    const { days, horizonEnd } = await driver.ok.get(`${path}/calendar`, {
      month: '2027-01',
    });
    expect([days.length, horizonEnd]).toEqual([31, '2027-01-23']);
    expect(
      [10, 11, 12, 13, 14, 15, 17, 20, 25, 27].map((day) => days[day - 1]),
    ).toMatchObject([
      { state: 'past', trip: { localTime: '07:00' } },
      {
        state: 'booked',
        changed: false,
        trip: { riders: [{ displayName: 'Mona' }] },
      },
      { state: 'empty', changed: false },
      { state: 'booked', skipped: true },
      { state: 'skipped' },
      { state: 'off' },
      { state: 'empty', changed: true, localTime: '06:00' },
      { state: 'empty', changed: true, localTime: '09:00' },
      { state: 'later', changed: true },
      { state: 'later', changed: false, localTime: '07:00' },
    ]);
    expect(
      (await driver.get(`${path}/calendar`, { month: '2027-13' })).status,
    ).toBe(400);
  });

  it('never moves a trip that an accept booked first', async () => {
    const { driver, rider, trips, edit } = await publishCommute(server);
    for (const [index, trip] of (await trips()).slice(1).entries()) {
      const request = await rider.ask(trip);
      const [accepted, { effect }] = await Promise.all([
        driver.accept(request),
        edit({ departTime: `08:0${index}` }),
      ]);
      const { localTime } = await rider.ok.get(`/trips/${trip.id}`);
      const moved = effect.updated.find(({ tripId }) => tripId === trip.id);
      expect(moved ? moved.riders : []).toEqual([]);
      expect(accepted.trip.localTime).toBe(localTime);
    }
  });
});
