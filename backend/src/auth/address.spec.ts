import { expect, it } from '@jest/globals';
import { addressOf } from './address.ts';

it.each([
  ['203.0.113.7', '::ffff:203.0.113.7', true],
  ['203.0.113.7', '203.0.113.8', false],
  ['2001:db8:1:2:3:4:5:6', '2001:0DB8:1:2::9', true],
  ['2001:db8:1:2::9', '2001:db8:1:3::9', false],
  ['unknown', 'unknown', true],
])('counts %s and %s together: %s', (ip, other, isSame) => {
  expect(addressOf({ ip }) === addressOf({ ip: other })).toBe(isSame);
});
