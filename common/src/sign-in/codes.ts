// How long a one-time code is good for, and how many may be sent.
import { type Instant, MINUTE } from '../core/calendar.ts';

const GOOD_FOR = 5 * MINUTE;
const MAX_TRIES = 5;
const CODES_PER_NUMBER_PER_HOUR = 5;

export interface SentCode {
  /** Null until it is sent, and once it is used or replaced. */
  codeHash: string | null;
  tries: number;
  createdAt: Instant;
}

export interface CodeAttempt<Code extends SentCode> {
  fault?: 'wrong_code' | 'code_expired';
  /** The code as it must now be stored, if the attempt changed it. */
  spent?: Code;
}

/** A right guess uses the code up, and a wrong one costs a try. */
export function tryCode<Code extends SentCode>(
  code: Code | undefined,
  guessHash: string,
  now: Instant,
): CodeAttempt<Code> {
  if (
    !code?.codeHash ||
    code.tries >= MAX_TRIES ||
    now >= code.createdAt + GOOD_FOR
  ) {
    return { fault: 'code_expired' };
  }
  const spent = { ...code, tries: code.tries + 1 };
  return guessHash === code.codeHash
    ? { spent: { ...spent, codeHash: null } }
    : { spent, fault: 'wrong_code' };
}

export interface CodesSent {
  toNumberThisHour: number;
  forAddressThisHour: number;
  toAllToday: number;
}

/** Whose limit one more code would pass. */
export function fullCodeLimit(
  sent: CodesSent,
  limits: { codesPerAddressPerHour: number; codesPerDay: number },
): 'everyone' | 'caller' | undefined {
  if (sent.toAllToday >= limits.codesPerDay) return 'everyone';
  return sent.toNumberThisHour >= CODES_PER_NUMBER_PER_HOUR ||
    sent.forAddressThisHour >= limits.codesPerAddressPerHour
    ? 'caller'
    : undefined;
}
