import { expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { costShare } from './cost-share.ts';

it.each([
  [120, 0, 120],
  [120, 1, 60],
  [120, 2, 40],
  [120, 3, 30],
  [100, 2, 34],
  [2000, 6, 286],
  [0, 3, 0],
])(
  'shares %i EGP with %i seats taken as %i a seat',
  (fuelCost, taken, share) => {
    expect(costShare(fuelCost, taken)).toBe(share);
  },
);

it('is the least whole sum that covers the fuel when everyone pays it', async () => {
  await fc.assert(
    fc.property(fc.nat(2000), fc.nat(6), (fuelCost, taken) => {
      const share = costShare(fuelCost, taken);
      expect(Number.isInteger(share)).toBe(true);
      expect(share * (taken + 1)).toBeGreaterThanOrEqual(fuelCost);
      expect((share - 1) * (taken + 1)).toBeLessThan(fuelCost);
    }),
    { seed: 1 },
  );
});
