import { expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { addDays, MINUTE } from '../core/calendar.ts';
import { toInstant } from '../core/cairo-time.ts';
import { departuresOf, firstClash } from './clash.ts';

const date = fc.nat(20).map((days) => addDays('2027-01-10', days));
const time = fc.constantFrom(
  '00:05',
  '07:00',
  '07:29',
  '07:30',
  '17:00',
  '23:50',
);
const timetable = fc.record({
  active: fc.constantFrom(true, true, false),
  departTime: time,
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
  weekdayTimes: fc.record({ 4: time }, { requiredKeys: [] }),
  overrides: fc.constant([]),
  skips: fc.array(date.map((day) => ({ from: day, to: day }))),
  startDate: date,
  endDate: fc.constant('2027-01-31'),
});
const instant = ({ localDate, localTime }) =>
  toInstant(`${localDate}T${localTime}`);

it('finds a ride under 30 minutes from the first departure that has one, across midnight too', async () => {
  const seen = { clash: 0, none: 0 };
  await fc.assert(
    fc.property(
      timetable,
      fc.array(fc.record({ localDate: date, localTime: time }), {
        maxLength: 3,
      }),
      fc.array(timetable, { maxLength: 2 }),
      (draft, trips, schedules) => {
        const taken = [...trips, ...schedules.flatMap(departuresOf)].map(
          instant,
        );
        const takenNear = (at) =>
          taken.filter((other) => Math.abs(other - instant(at)) < 30 * MINUTE);
        const first = departuresOf(draft).find((at) => takenNear(at).length);
        const clash = firstClash(
          departuresOf(draft).reverse(),
          trips,
          schedules,
        );
        if (first) expect(takenNear(first)).toContain(instant(clash));
        else expect(clash).toBeUndefined();
        seen[first ? 'clash' : 'none']++;
      },
    ),
    { seed: 2027, numRuns: 300 },
  );
  expect(Math.min(seen.clash, seen.none)).toBeGreaterThan(30);
});
