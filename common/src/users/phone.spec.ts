import { expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { toArabicDigits } from '../core/digits.ts';
import { formatPhone, phoneField, signInCodeField } from './phone.ts';

it.each([
  '01012345678',
  '1012345678',
  '+20 10 1234 5678',
  '00201012345678',
  '+2001012345678',
  '201012345678',
  '010-1234-5678',
  '(010) 1234.5678',
  '٠١٠١٢٣٤٥٦٧٨',
  '۰۱۰۱۲۳۴۵۶۷۸',
  '010\u200e1234\u200e5678',
])('reads %j', (typed) => {
  expect(phoneField.parse(typed)).toEqual({ value: '+201012345678' });
});

it.each([
  ['0101234567', 'phone_too_short'],
  ['010123456789', 'phone_too_long'],
  ['01312345678', 'phone_unknown_network'],
  ['0223456789', 'phone_landline'],
  ['+966501234567', 'phone_abroad'],
  ['00966501234567', 'phone_abroad'],
  ['010 abc', 'phone_not_digits'],
  [' ', 'required'],
])('refuses %j as %s', (typed, code) => {
  expect(phoneField.parse(typed).fault?.code).toBe(code);
});

it('reads back any number that it shows, in either digits', async () => {
  await fc.assert(
    fc.property(fc.stringMatching(/^\+201[0125]\d{8}$/), (phone) => {
      expect(phoneField.parse(formatPhone(phone)).value).toBe(phone);
      expect(phoneField.parse(toArabicDigits(formatPhone(phone))).value).toBe(
        phone,
      );
    }),
    { seed: 1 },
  );
});

it('shows a number as one left-to-right run', () => {
  expect(formatPhone('+201012345678')).toBe(
    '\u2066+20\u00a010\u00a01234\u00a05678\u2069',
  );
});

it('takes a code in Arabic digits and with a space', () => {
  expect(signInCodeField.parse('٠١٢ ٣٤٥').value).toBe('012345');
  expect(signInCodeField.parse('12345').fault?.code).toBe('code_format');
});
