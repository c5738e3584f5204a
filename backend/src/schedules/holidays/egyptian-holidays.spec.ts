import { expect, it } from '@jest/globals';
import { egyptianHolidays } from './egyptian-holidays.ts';

const datesOf = (year, slug) =>
  egyptianHolidays(year)
    .filter(({ id }) => id.startsWith(slug))
    .map(({ id, from, to }) => [id, from, to]);

it.each([
  [2024, '2024-05-06'],
  [2025, '2025-04-21'],
  [2026, '2026-04-13'],
  [2027, '2027-05-03'],
])(
  'puts Sham El Nessim of %i on %s, the day after Coptic Easter',
  (year, date) => {
    expect(datesOf(year, 'sham')[0][1]).toBe(date);
  },
);

it('ends Ramadan the day before Eid, after 29 days or 30', () => {
  expect(datesOf(2024, 'ramadan')).toEqual([
    ['ramadan-1445', '2024-03-11', '2024-04-09'],
  ]);
  expect(datesOf(2027, 'ramadan')).toEqual([
    ['ramadan-1448', '2027-02-08', '2027-03-08'],
  ]);
  expect(datesOf(2027, 'eid')).toEqual([
    ['eid-al-fitr-1448', '2027-03-09', '2027-03-11'],
    ['eid-al-adha-1448', '2027-05-15', '2027-05-18'],
  ]);
});

it('has both Ramadans of 2030', () => {
  expect(datesOf(2030, 'ramadan').map(([id]) => id)).toEqual([
    'ramadan-1451',
    'ramadan-1452',
  ]);
});

it('expects a national day on the Thursday of its week, unless it falls on a weekend', () => {
  const days = egyptianHolidays(2027)
    .filter(({ id }) =>
      /^(jan|sinai|labour|july|islamic|mawlid|coptic|sham)/.test(id),
    )
    .map(({ id, from, estimated }) => [id, from, estimated]);
  expect(days).toEqual([
    ['coptic-christmas-2027', '2027-01-07', false],
    ['january-25-2027', '2027-01-28', true],
    ['sinai-liberation-2027', '2027-04-29', true],
    ['labour-day-2027', '2027-05-01', false],
    ['july-23-2027', '2027-07-23', false],
    ['sham-el-nessim-2027', '2027-05-03', false],
    ['islamic-new-year-1449', '2027-06-10', true],
    ['mawlid-1449', '2027-08-14', true],
  ]);
});
