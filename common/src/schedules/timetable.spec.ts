import { expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { addDays } from '../core/calendar.ts';
import { extendedEndDate } from './ending.ts';
import { holidayOffers, holidayToAskAbout } from './holidays.ts';
import {
  datesIn,
  departTimeOn,
  joinRanges,
  withoutRange,
  withTimeOn,
} from './timetable.ts';

const range = fc.tuple(fc.nat(40), fc.nat(8)).map(([start, length]) => ({
  from: addDays('2027-02-10', start),
  to: addDays('2027-02-10', start + length),
}));

it('joins and splits ranges without gaining or losing a date', async () => {
  await fc.assert(
    fc.property(fc.array(range), range, (ranges, gap) => {
      const dates = [...new Set(ranges.flatMap(datesIn))].sort();
      const joined = joinRanges(ranges);
      expect(joined.flatMap(datesIn)).toEqual(dates);
      expect(withoutRange(joined, gap).flatMap(datesIn)).toEqual(
        dates.filter((date) => !datesIn(gap).includes(date)),
      );
    }),
    { seed: 3 },
  );
});

it.each([
  ['2027-01-14', '2027-04-15'],
  ['2026-12-01', '2027-04-11'],
  ['2027-12-01', '2028-01-10'],
])('extends an end of %s to %s', (endDate, extended) => {
  expect(extendedEndDate(endDate, '2027-01-10')).toBe(extended);
});

it('offers only holidays that are still to come on the schedule’s days', () => {
  const timetable = {
    weekdays: [0, 1, 2, 3, 4],
    startDate: '2027-01-01',
    endDate: '2027-05-31',
    skips: [{ from: '2027-04-25', to: '2027-04-25' }],
  };
  const holidays = [
    ['holiday', '2027-01-25', '2027-01-25'],
    ['ramadan', '2027-02-08', '2027-03-11'],
    ['holiday', '2027-03-09', '2027-03-12'],
    ['holiday', '2027-04-25', '2027-04-25'],
    ['holiday', '2027-05-01', '2027-05-01'],
    ['holiday', '2027-06-30', '2027-06-30'],
  ].map(([kind, from, to]) => ({ kind, from, to }));
  expect(holidayOffers(timetable, holidays, '2027-03-10')).toMatchObject([
    {
      range: { from: '2027-03-10', to: '2027-03-12' },
      dates: ['2027-03-10', '2027-03-11'],
      skipped: false,
    },
    { dates: ['2027-04-25'], skipped: true },
  ]);
});

it.each(['07:00', '11:00'])(
  'gives one day of Ramadan the time %s, and leaves the rest',
  (time) => {
    const times = {
      departTime: '07:00',
      weekdayTimes: {},
      overrides: [
        { from: '2027-02-08', to: '2027-03-08', departTime: '09:00' },
      ],
    };
    const changed = {
      ...times,
      overrides: withTimeOn(times, '2027-02-15', time),
    };
    const dates = ['2027-02-14', '2027-02-15', '2027-02-16', '2027-03-09'];
    expect(dates.map((date) => departTimeOn(changed, date))).toEqual([
      '09:00',
      time,
      '09:00',
      '07:00',
    ]);
  },
);

it.each([
  ['2027-03-01', {}, undefined],
  ['2027-03-02', {}, '2027-03-09'],
  ['2027-03-10', {}, '2027-03-10'],
  ['2027-03-02', { active: false }, undefined],
  [
    '2027-03-02',
    { skips: [{ from: '2027-03-07', to: '2027-03-11' }] },
    undefined,
  ],
])(
  'on %s, asks a schedule with %j about Eid from %s',
  (today, fields, from) => {
    const timetable = {
      active: true,
      weekdays: [0, 1, 2, 3, 4],
      startDate: '2027-01-10',
      endDate: '2027-04-01',
      skips: [],
      ...fields,
    };
    const eid = { kind: 'holiday', from: '2027-03-09', to: '2027-03-11' };
    expect(holidayToAskAbout(timetable, [eid], today)?.range.from).toBe(from);
  },
);
