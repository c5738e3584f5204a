import { expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { fromCairo, toCairo, toInstant } from './cairo-time.ts';
import { HOUR, MINUTE, weekdayOf } from './calendar.ts';

it.each([
  ['2027-01-10T00:30', '2027-01-09T22:30Z', '00:30'],
  ['2027-04-29T07:30', '2027-04-29T05:30Z', '07:30'],
  ['2027-04-30T00:30', '2027-04-29T22:30Z', '01:30'],
  ['2027-04-30T07:30', '2027-04-30T04:30Z', '07:30'],
  ['2027-05-02T07:30', '2027-05-02T04:30Z', '07:30'],
  ['2027-10-28T23:30', '2027-10-28T20:30Z', '23:30'],
  ['2027-10-29T00:00', '2027-10-28T22:00Z', '00:00'],
])('%s in Cairo is %s, shown as %s', (wallClock, utc, localTime) => {
  expect(toInstant(wallClock)).toBe(Date.parse(utc));
  expect(toCairo(Date.parse(utc))).toEqual({
    localDate: wallClock.slice(0, 10),
    localTime,
  });
});

it('keeps an offset that was given', () => {
  expect(toInstant('2027-01-10T07:30:00-08:00')).toBe(
    Date.parse('2027-01-10T15:30Z'),
  );
});

it('counts weekdays from Sunday', () => {
  expect(['2027-01-10', '2027-01-16'].map(weekdayOf)).toEqual([0, 6]);
});

it('finds an instant again from its wall clock, or the first of a repeated hour', async () => {
  const repeated = Date.parse('2027-10-28T21:00Z');
  const nearChange = fc
    .tuple(
      fc.constantFrom(Date.parse('2027-04-29T22:00Z'), repeated),
      fc.integer({ min: -2000, max: 2000 }),
    )
    .map(([change, minutes]) => change + minutes * MINUTE);
  await fc.assert(
    fc.property(nearChange, (instant) => {
      const { localDate, localTime } = toCairo(instant);
      const isSecondPass = instant >= repeated && instant < repeated + HOUR;
      expect(fromCairo(localDate, localTime)).toBe(
        isSecondPass ? instant - HOUR : instant,
      );
    }),
    { seed: 3, numRuns: 2000 },
  );
});
