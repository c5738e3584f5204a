import { expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { MINUTE } from '../core/calendar.ts';
import { tryCode } from './codes.ts';

it('lets in only the first right guess, within five tries and five minutes', async () => {
  const guess = fc.record({
    hash: fc.constantFrom('right', 'wrong', 'also wrong', 'still wrong'),
    wait: fc.constantFrom(0, 0, 1, MINUTE),
  });
  await fc.assert(
    fc.property(fc.array(guess, { maxLength: 9, size: 'max' }), (guesses) => {
      let code = { codeHash: 'right', tries: 0, createdAt: 0 };
      let now = 0;
      const first = guesses.findIndex(({ hash }) => hash === 'right');
      guesses.forEach(({ hash, wait }, turn) => {
        now += wait;
        const { fault, spent } = tryCode(code, hash, now);
        code = spent ?? code;
        expect(!fault).toBe(turn === first && turn < 5 && now < 5 * MINUTE);
      });
    }),
    { seed: 3, numRuns: 500 },
  );
});
