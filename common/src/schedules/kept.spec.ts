import { expect, it } from '@jest/globals';
import { bookedTripsIn } from './kept.ts';

it('cancels only the booked trips of the skipped shift', () => {
  const nightShift = { id: 'out', pairedDayShift: 1 };
  const kept = ['out', 'back'].flatMap((scheduleId) =>
    ['2027-01-11', '2027-01-12'].map((localDate) => ({
      scheduleId,
      localDate,
      align: 'cancel',
    })),
  );
  const range = { from: '2027-01-11', to: '2027-01-11' };
  expect(bookedTripsIn(kept, nightShift, { range, bothLegs: true })).toEqual([
    kept[0],
    kept[3],
  ]);
  expect(bookedTripsIn(kept, nightShift, { range })).toEqual([kept[0]]);
  expect(bookedTripsIn(kept, nightShift, {})).toEqual([kept[0], kept[1]]);
});
