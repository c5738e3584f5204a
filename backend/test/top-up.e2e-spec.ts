import { AsyncLocalStorage } from 'node:async_hooks';
import { runInThisContext } from 'node:vm';
import { afterAll, beforeAll, describe, expect, it, jest } from '@jest/globals';
import pg from 'pg';
import { TopUpJob } from '../src/schedules/top-up.job.ts';
import {
  datesOf,
  jan,
  noticesFrom,
  onDay,
  publishCommute,
  topUpAt,
} from './support/commutes.ts';
import { startServer, useServer } from './support/use-server.ts';

// Jest's `process.env` is a copy, and only the real one sets the time zone.
const { env } = runInThisContext('process');

describe.each([
  ['UTC', 0],
  ['America/Los_Angeles', 480],
])('Cairo time on a server in %s', (zone, januaryOffset) => {
  const original = env.TZ;
  beforeAll(() => {
    env.TZ = zone;
    expect(new Date('2027-01-10').getTimezoneOffset()).toBe(januaryOffset);
  });
  afterAll(() => {
    if (original === undefined) delete env.TZ;
    else env.TZ = original;
  });
  const server = useServer();

  it('makes 10 trips before the first departure and 9 after it, then adds one a day', async () => {
    const { trips } = await publishCommute(server);
    expect(datesOf(await trips())).toEqual(
      jan(10, 11, 12, 13, 14, 17, 18, 19, 20, 21),
    );
    server.clock.set('2027-01-10T08:00');
    expect(await (await publishCommute(server)).trips()).toHaveLength(9);

    await topUpAt(server, '2027-01-11T00:00');
    const once = await trips();
    expect(datesOf(once)).toEqual(jan(11, 12, 13, 14, 17, 18, 19, 20, 21, 24));
    await server.runTimedJobs();
    expect(await trips()).toEqual(once);
  });

  it.each([
    ['2027-01-10', 0, '00:30', '2027-01-09T22:30', '00:30'],
    ['2027-04-29', 4, '07:30', '2027-04-29T05:30', '07:30'],
    ['2027-04-30', 5, '00:30', '2027-04-29T22:30', '01:30'],
    ['2027-05-02', 0, '07:30', '2027-05-02T04:30', '07:30'],
    ['2027-10-28', 4, '23:30', '2027-10-28T20:30', '23:30'],
  ])(
    'puts %s (weekday %i) at %s on %sZ, once',
    async (localDate, weekday, departTime, utc, localTime) => {
      server.clock.instant =
        Date.parse(`${localDate}T10:00Z`) - 15 * 86_400_000;
      const { trips, edit } = await publishCommute(server, {
        weekdays: [weekday],
        departTime,
        startDate: localDate,
        endDate: localDate,
      });
      expect(await trips()).toEqual([]);
      server.clock.advance(2 * 86_400_000);
      await server.runTimedJobs();
      expect(await trips()).toMatchObject([
        { localDate, localTime, departAt: `${utc}:00.000Z` },
      ]);
      expect((await edit({ departTime })).effect).toMatchObject({
        created: [],
        updated: [],
        cancelled: [],
      });
    },
  );
});

describe('the top-up', () => {
  const server = useServer();

  it('takes as many queries for 20 schedules with regulars as for 2', async () => {
    const queriesAt = async (dateTime) => {
      server.clock.set(dateTime);
      // Queued jobs run meanwhile, so only the top-up's own queries count.
      const inTopUp = new AsyncLocalStorage();
      const send = pg.Client.prototype.query;
      let count = 0;
      const spy = jest.spyOn(pg.Client.prototype, 'query');
      spy.mockImplementation(function (...args) {
        if (inTopUp.getStore()) count++;
        return send.apply(this, args);
      });
      await inTopUp.run(true, () => server.app.get(TopUpJob).run());
      spy.mockRestore();
      return count;
    };
    const addPair = async () => {
      const commute = await publishCommute(server, { returnTime: '17:00' });
      await commute.seatWeekly(commute.rider, { withReturn: true });
      return commute;
    };
    await addPair();
    const forTwo = await queriesAt('2027-01-11T00:05');
    const commutes = await Promise.all(Array.from({ length: 9 }, addPair));
    expect(await queriesAt('2027-01-12T00:05')).toBe(forTwo);
    expect(await commutes[8].back.tripOn('2027-01-25')).toMatchObject({
      seatsTaken: 1,
    });
    expect(await queriesAt('2027-01-12T01:00')).toBe(1);
  });

  it('catches up after three weeks down, on two servers at once', async () => {
    const { rider, trips, seatWeekly } = await publishCommute(server, {
      skips: [onDay('2027-02-02')],
    });
    await seatWeekly(rider);
    const twin = await startServer({ databaseUrl: server.config.databaseUrl });
    try {
      await Promise.all(
        [server, twin].map((each) => topUpAt(each, '2027-01-31T08:00')),
      );
    } finally {
      await twin.close();
    }
    expect(
      (await trips()).map(({ localDate, seatsTaken }) => [
        localDate.slice(5),
        seatsTaken,
      ]),
    ).toEqual(
      [
        '02-01',
        '02-03',
        '02-04',
        '02-07',
        '02-08',
        '02-09',
        '02-10',
        '02-11',
      ].map((day) => [day, 1]),
    );
  });

  it('follows a dated time change, which ends by itself', async () => {
    const { trips } = await publishCommute(server, {
      weekdayTimes: { 4: '06:30' },
      overrides: [
        { from: '2027-02-08', to: '2027-03-08', departTime: '09:00' },
      ],
    });
    await topUpAt(server, '2027-03-04T00:05');
    expect(
      (await trips()).slice(0, 6).map(({ localTime }) => localTime),
    ).toEqual(['09:00', '09:00', '09:00', '07:00', '07:00', '06:30']);
  });

  it('reminds the driver a week before each end date, once for both legs', async () => {
    const { driver, schedule, path, edit } = await publishCommute(server, {
      departTime: '22:00',
      returnTime: '06:00',
      endDate: '2027-01-21',
    });
    const remindersAt = (dateTime) =>
      noticesFrom(driver, () => topUpAt(server, dateTime));
    expect(await remindersAt('2027-01-13T09:00')).toEqual([]);
    expect(await remindersAt('2027-01-14T09:00')).toMatchObject([
      {
        kind: 'schedule_ending',
        scheduleId: schedule.id,
        localDate: '2027-01-21',
      },
    ]);
    expect((await driver.ok.get(path)).endsSoon).toBe(true);
    expect(await remindersAt('2027-01-15T09:00')).toEqual([]);

    await edit({ endDate: '2027-02-28', bothLegs: true });
    expect(await remindersAt('2027-02-24T09:00')).toHaveLength(1);
    await edit({ endDate: '2027-02-25', bothLegs: true });
    expect(await remindersAt('2027-02-25T09:00')).toEqual([]);
  });
});
