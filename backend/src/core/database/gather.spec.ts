import { expect, it } from '@jest/globals';
import { gather } from './gather.ts';

it('gives each caller its own answer, and fails only the batch that failed', async () => {
  const batches = [];
  const double = gather(2, async (numbers) => {
    batches.push(numbers);
    if (numbers.includes(2)) throw new Error('two');
    return numbers.map((number) => number * 2);
  });
  const answers = await Promise.all(
    [1, 2, 3, 4, 5].map((number) =>
      double(number).catch(({ message }) => message),
    ),
  );
  expect(answers).toEqual([2, 'two', 6, 8, 10]);
  expect(batches).toEqual([[1], [2], [3, 4, 5]]);
  expect(await double(6)).toBe(12);
});
