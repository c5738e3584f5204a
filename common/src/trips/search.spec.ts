import { expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { distanceM, EGYPT } from '../core/point.ts';
import { cellPairOf, cellPairsNear } from './grid.ts';
import { goesTheSameWay } from './search.ts';

it('measures a degree of latitude', () => {
  expect(distanceM({ lat: 30, lng: 31 }, { lat: 31, lng: 31 })).toBeCloseTo(
    111_195,
    0,
  );
});

it('has every matching route in one of the cell pairs that it looks in', async () => {
  const between = (min, max) =>
    fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => value / 1e5);
  const [lat, lng, nudge] = [
    between(EGYPT.south, EGYPT.north),
    between(EGYPT.west, 37),
    between(-0.022, 0.022),
  ];
  await fc.assert(
    fc.property(
      fc.tuple(lat, lng, lat, lng),
      fc.tuple(nudge, nudge, nudge, nudge),
      (ends, nudges) => {
        const route = ([fromLat, fromLng, toLat, toLng]) => ({
          fromLat,
          fromLng,
          toLat,
          toLng,
        });
        const [wanted, offered] = [
          route(ends),
          route(ends.map((value, index) => value + nudges[index])),
        ];
        fc.pre(goesTheSameWay(wanted, offered));
        expect(cellPairsNear(wanted)).toContain(cellPairOf(offered));
      },
    ),
    { seed: 5, numRuns: 3000 },
  );
});
