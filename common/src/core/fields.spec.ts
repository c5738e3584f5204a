import { expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import {
  dateField,
  dateTimeField,
  flagField,
  idField,
  integer,
  pointFields,
  text,
  timeField,
  weekdaysField,
} from './fields.ts';

const cost = integer(0, 2000);
const label = text(3);

it.each([
  [cost, '١٢٠', 120],
  [cost, ' ۱۲۰\u200f', 120],
  [cost, '1,200', 1200],
  [cost, '120.0', 120],
  [label, ' 🚗🚗🚗 ', '🚗🚗🚗'],
  [label, '<b>', '<b>'],
  [pointFields.lat, '٣٠٫٥', 30.5],
  [timeField, '٧:٣٠', '07:30'],
  [dateField, '٢٠٢٨-٠٢-٢٩', '2028-02-29'],
  [weekdaysField, ['٤', 4, 0], [4, 0]],
])('case %#: reads what people type', (field, typed, value) => {
  expect(field.parse(typed)).toEqual({ value });
});

it.each([
  [cost, '12.5', 'not_a_whole_number'],
  // A thousand and two hundred, or one and a fifth: not ours to guess.
  [cost, '1.200', 'not_a_whole_number'],
  [cost, '1.000', 'not_a_whole_number'],
  [cost, 2001, 'out_of_range'],
  [cost, '', 'required'],
  [cost, [1], 'invalid_value'],
  [label, 'abcd', 'too_long'],
  [label, ' \u200f', 'required'],
  [label, 'a\0', 'invalid_characters'],
  [label, '\ud83d', 'invalid_characters'],
  [pointFields.lat, 48.8, 'outside_egypt'],
  [timeField, '24:00', 'invalid_time'],
  [dateField, '2027-02-29', 'invalid_date'],
  [dateTimeField, '2027-01-10', 'invalid_date_time'],
  [weekdaysField, [], 'required'],
  [weekdaysField, [7], 'out_of_range'],
])('case %#: names what is wrong', (field, typed, code) => {
  expect(field.parse(typed).fault?.code).toBe(code);
});

it('answers any input, and takes its own answer unchanged', async () => {
  const fields = [
    cost,
    label,
    pointFields.lng,
    timeField,
    dateField,
    dateTimeField,
    weekdaysField,
    flagField,
    idField,
  ];
  await fc.assert(
    fc.property(fc.constantFrom(...fields), fc.jsonValue(), (field, raw) => {
      const { value, fault } = field.parse(raw);
      if (fault) expect(fault.message).not.toMatch(/undefined|{{/);
      else expect(field.parse(value)).toEqual({ value });
    }),
    { seed: 4, numRuns: 2000 },
  );
});
