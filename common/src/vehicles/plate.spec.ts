import { expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import {
  formatPlate,
  plateDigitsField,
  plateField,
  plateLettersField,
} from './plate.ts';

it.each([
  ['بطص١٢٣٤', 'بطص', '1234', 'ب ط ص ١٢٣٤'],
  ['ب ط ص 1234', 'بطص', '1234', 'ب ط ص ١٢٣٤'],
  ['1234 بطص', 'بطص', '1234', 'ب ط ص ١٢٣٤'],
  ['\u200fﺏ ﻁ ﺹ ۱۲۳۴', 'بطص', '1234', 'ب ط ص ١٢٣٤'],
  ['هـ هـ هـ 123', 'ههه', '123', 'هـ هـ هـ ١٢٣'],
  ['ا ي 1234', 'أى', '1234', 'أ ى ١٢٣٤'],
  ['بطص 0123', 'بطص', '0123', 'ب ط ص ٠١٢٣'],
])('stores and shows %j', (typed, plateLetters, plateDigits, shown) => {
  expect(plateField.parse(typed).value).toEqual({ plateLetters, plateDigits });
  expect(formatPlate({ plateLetters, plateDigits }, 'ar')).toBe(shown);
});

it.each([
  ['بطص 12a', 'plate_character'],
  ['ABC 123', 'plate_character'],
  ['بطص-123', 'plate_character'],
  ['بطص 12345', 'plate_digits'],
  ['بطص', 'plate_digits'],
  ['بطصع 123', 'plate_letters'],
  ['123', 'plate_letters'],
])('refuses %j as %s', (typed, code) => {
  expect(plateField.parse(typed).fault?.code).toBe(code);
});

it('keeps letters and digits to their own fields', () => {
  expect(plateDigitsField.parse('١٢٣٤').value).toBe('1234');
  expect(plateDigitsField.parse('ب12').fault?.code).toBe('plate_digits');
  expect(plateLettersField.parse('ب1').fault?.code).toBe('plate_letters');
});

it('reads back any plate that it shows', async () => {
  await fc.assert(
    fc.property(
      fc.stringMatching(/^[ء-غف-ي]{1,3}\d{1,4}$/),
      fc.constantFrom('en', 'ar'),
      (typed, language) => {
        const plate = plateField.parse(typed).value;
        expect(plateField.parse(formatPlate(plate, language)).value).toEqual(
          plate,
        );
      },
    ),
    { seed: 2 },
  );
});
