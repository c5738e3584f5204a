import { expect, it } from '@jest/globals';
import {
  isRamadanHours,
  isTimeToSetRamadanHours,
  ramadanHours,
} from './ramadan.ts';

const RAMADAN = { from: '2027-02-08', to: '2027-03-08' };

it('suggests a later start and an earlier return to office hours only', () => {
  expect(
    ['07:00', '10:00', '17:00', '22:00'].map(
      (time) => ramadanHours(RAMADAN, time).departTime,
    ),
  ).toEqual(['09:00', '10:00', '15:00', '22:00']);
});

it('knows Ramadan hours after the sighting has moved them', () => {
  expect(
    ['2027-02-10', '2027-02-11'].map((from) =>
      isRamadanHours({ ...RAMADAN, from }, RAMADAN),
    ),
  ).toEqual([true, false]);
});

it.each([
  ['2027-01-31', {}, false],
  ['2027-02-01', {}, true],
  ['2027-02-08', {}, true],
  ['2027-02-09', {}, false],
  ['2027-02-01', { active: false }, false],
  ['2027-02-01', { endDate: '2027-02-07' }, false],
  [
    '2027-02-01',
    { overrides: [{ from: '2027-03-08', to: '2027-03-20' }] },
    false,
  ],
])('on %s, asks a schedule with %j: %s', (today, fields, asks) => {
  const schedule = {
    active: true,
    startDate: '2027-01-10',
    endDate: '2027-04-01',
    overrides: [],
    ...fields,
  };
  expect(isTimeToSetRamadanHours(schedule, RAMADAN, today)).toBe(asks);
});
