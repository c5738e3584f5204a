// Invite codes are digits, so that they can be typed on any keyboard and read out in Arabic.
import { type Field, fault, numericField } from '../core/fields.ts';

export const INVITE_CODE_DIGITS = 12;

const SEPARATORS = /[\s.\u2010-\u2015-]/g;
const IN_LINK = /\/join\/?#(\d{12})(?!\d)/;
const IN_MESSAGE = /(?<![\d+])\d{4}[ -]?\d{4}[ -]?\d{4}(?!\d)/;

/** The code follows `#`, which browsers don't send, so it stays out of every log. */
export function invitePath(inviteCode: string): string {
  return `join#${inviteCode}`;
}

export function inviteCodeInLink(text: string): string | undefined {
  return IN_LINK.exec(text)?.[1];
}

/** Takes the code as typed, its link, or the whole message that it came in. */
export const inviteCodeField: Field<string> = numericField(
  { type: 'string', example: '4821 0937 5560' },
  (clean) => {
    const found = inviteCodeInLink(clean) ?? IN_MESSAGE.exec(clean)?.[0];
    const isBare = /^\d*$/.test(clean.replace(SEPARATORS, ''));
    const value = (isBare ? clean : (found ?? '')).replace(SEPARATORS, '');
    return value.length === INVITE_CODE_DIGITS
      ? { value }
      : fault('invite_code_format');
  },
);

/** Grouped, and isolated so that it reads left to right inside Arabic too. */
export function formatInviteCode(inviteCode: string): string {
  return `\u2066${inviteCode.replace(/(\d{4})(?=\d)/g, '$1 ')}\u2069`;
}
