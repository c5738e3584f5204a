import { expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { toArabicDigits } from '../core/digits.ts';
import {
  formatInviteCode,
  inviteCodeField,
  invitePath,
} from './invite-code.ts';

it.each([
  '048210937556',
  ' 0482 1093 7556\n',
  '0482-1093-7556',
  '048 210 937 556',
  '٠٤٨٢ ١٠٩٣ ٧٥٥٦',
  '۰۴۸۲۱۰۹۳۷۵۵۶',
  '\u200f0482\u200e1093\u00a07556\u200f',
  'https://rides.example/app/join#048210937556',
  'sharedride://join#048210937556',
  'Join “Tower 1234 5678 9012”. Type the code 0482 1093 7556 or open this link:\nhttps://rides.example/app/join#048210937556',
  'كود دايرة مبنى 12: 0482 1093 7556',
  'الكود 048210937556، ورقمي +201012345678',
])('reads the code in %j', (typed) => {
  expect(inviteCodeField.parse(typed)).toEqual({ value: '048210937556' });
});

it.each([
  '0482 1093 755',
  '0482 1093 7556 1',
  '0482 1093 755O',
  '+201012345678',
  'https://rides.example/app/join#0482109375561',
  'hello',
])('refuses %j, naming the format', (typed) => {
  expect(inviteCodeField.parse(typed).fault?.code).toBe('invite_code_format');
});

it('reads back any code as it is shown or linked', async () => {
  const codes = fc.stringMatching(/^\d{12}$/);
  await fc.assert(
    fc.property(codes, (code) => {
      const shown = formatInviteCode(code);
      for (const typed of [
        shown,
        toArabicDigits(shown),
        `http://10.0.0.1:3000/app/${invitePath(code)}`,
      ]) {
        expect(inviteCodeField.parse(typed).value).toBe(code);
      }
    }),
    { seed: 4 },
  );
});
