import { expect, it } from '@jest/globals';
import { describeError } from './logs.ts';

it.each([
  ['No road near 29.96,31.257', 'No road near #.#,#.#'],
  [
    'Unexpected token in "{"note":"Flat on\nRoad 9"}" here',
    'Unexpected token in … here',
  ],
])('masks what an error quotes: %s', (message, expected) => {
  const described = describeError(new RangeError(message));
  expect(described).toMatchObject({ type: 'RangeError', message: expected });
  expect(JSON.stringify(described)).toContain('logs.spec.ts');
  expect(JSON.stringify(described)).not.toMatch(/29\.96|Road 9/);
});
