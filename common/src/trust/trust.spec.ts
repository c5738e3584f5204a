import { describe, expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { DAY, HOUR, MINUTE } from '../core/calendar.ts';
import { refusalOf } from '../trips/ledger.ts';
import { checkMaySignIn, mustKeepNumber } from '../users/account.ts';
import { countInviteTry } from './invite-guesses.ts';
import {
  checkMayRemoveMember,
  codeAdmits,
  heirAmong,
  membersHiddenFrom,
  noticesOfRemoval,
  withNewCode,
  withoutMember,
} from './membership.ts';
import { newReport } from './report.ts';
import { checkMayTrust } from './ties.ts';

const NOW = Date.parse('2027-01-10T04:00Z');
const SEEDED = { seed: 5, numRuns: 200 };
const codeOf = (rule) => refusalOf(rule)?.code;
const SALMA = { id: 'salma', phone: '+201000000001' };

describe('reporting someone', () => {
  const report = (earlier, now, reported = SALMA) =>
    newReport(
      'id',
      { id: 'mona', earlier },
      reported,
      { reason: 'money' },
      now,
    );

  it('works 10 times in any 24 hours, and again as soon as the oldest is a day old', () => {
    const earlier = Array.from({ length: 10 }, (_, n) => ({
      createdAt: NOW + n * HOUR,
    }));
    expect(report(earlier.slice(1), NOW + 10 * HOUR).closedAt).toBeNull();
    expect(refusalOf(() => report(earlier, NOW + DAY - 1))).toMatchObject({
      code: 'too_many_reports',
      params: { max: 10 },
    });
    expect(report(earlier, NOW + DAY).createdAt).toBe(NOW + DAY);
  });

  it('is refused for yourself and for a deleted account', () => {
    expect(codeOf(() => report([], NOW, { ...SALMA, id: 'mona' }))).toBe(
      'not_yourself',
    );
    expect(codeOf(() => report([], NOW, { ...SALMA, phone: null }))).toBe(
      'not_found',
    );
  });
});

it.each([
  [undefined, SALMA, []],
  ['not_yourself', { ...SALMA, id: 'karim' }, []],
  ['not_found', { ...SALMA, phone: null }, []],
  ['not_found', SALMA, ['salma']],
])('trusting gives %s for %j with blocks %j', (code, rider, blockedIds) => {
  expect(codeOf(() => checkMayTrust({ id: 'karim', blockedIds }, rider))).toBe(
    code,
  );
});

describe('trying invite codes', () => {
  it('stops at the tenth wrong one, until an hour after the first', () => {
    let count = countInviteTry(null, true, NOW - 30 * MINUTE);
    for (let n = 0; n < 10; n++) count = countInviteTry(count, false, NOW + n);
    expect(codeOf(() => countInviteTry(count, true, NOW + HOUR - 1))).toBe(
      'too_many_guesses',
    );
    expect(countInviteTry(count, false, NOW + HOUR)).toEqual({
      guesses: 1,
      since: NOW + HOUR,
    });
  });

  it('lets through the same wrong ones, whatever right ones come between', async () => {
    const wrongOnesHeard = (tries) => {
      let count = null;
      return tries.filter(
        ({ isRight, at }) =>
          !refusalOf(() => (count = countInviteTry(count, isRight, at))) &&
          !isRight,
      );
    };
    const anyTry = fc.record({
      isRight: fc.constantFrom(false, false, true),
      at: fc.nat(150).map((minutes) => NOW + minutes * MINUTE),
    });
    await fc.assert(
      fc.property(fc.array(anyTry, { minLength: 60 }), (unsorted) => {
        const tries = [...unsorted].sort((a, b) => a.at - b.at);
        const heard = wrongOnesHeard(tries);
        expect(heard).toEqual(
          wrongOnesHeard(tries.filter(({ isRight }) => !isRight)),
        );
        expect(heard.length).toBeLessThanOrEqual(30);
      }),
      SEEDED,
    );
  });
});

describe('a circle', () => {
  const circle = { ownerId: 'owner', name: 'B12', removedIds: [] };
  const mona = { id: 'mona', isBlockedByOwner: false };

  it('keeps out whom its owner blocked, and whom they removed until the code is renewed', () => {
    const after = withoutMember(circle, 'mona');
    expect(codeAdmits(circle, mona)).toBe(true);
    expect(codeAdmits(circle, { ...mona, isBlockedByOwner: true })).toBe(false);
    expect(codeAdmits(after, mona)).toBe(false);
    expect(codeAdmits(withNewCode(after, '482109375560'), mona)).toBe(true);
  });

  it('is left by anyone, but only its owner removes others', () => {
    const removal = (by) =>
      codeOf(() => checkMayRemoveMember(circle, by, 'mona'));
    expect(['mona', 'owner', 'salma'].map(removal)).toEqual([
      undefined,
      undefined,
      'forbidden',
    ]);
    expect(noticesOfRemoval(circle, ['owner', 'mona'])).toMatchObject([
      { userId: 'mona', kind: 'circle_left', details: { circleName: 'B12' } },
    ]);
  });

  it('hides blocked members from all but its owner', () => {
    const hiddenFrom = (id) =>
      membersHiddenFrom(circle, { id, blockedIds: ['salma'] });
    expect([hiddenFrom('mona'), hiddenFrom('owner')]).toEqual([['salma'], []]);
  });

  it('passes to the longest-standing member who can sign in, in whatever order they are listed', async () => {
    const members = [
      { userId: 'suspended', joinedAt: 1, suspendedAt: NOW },
      { userId: 'a', joinedAt: 3, suspendedAt: null },
      { userId: 'b', joinedAt: 2, suspendedAt: null },
      { userId: 'c', joinedAt: 2, suspendedAt: null },
    ];
    await fc.assert(
      fc.property(fc.shuffledSubarray(members), (left) => {
        const inLine = ['b', 'c', 'a', 'suspended'].filter((id) =>
          left.some(({ userId }) => userId === id),
        );
        expect(heirAmong(left)).toBe(inLine[0]);
      }),
      SEEDED,
    );
  });
});

it('keeps a deleted number only for a block or a suspension, and only the suspension bars it', () => {
  const accounts = [
    { phone: null, suspendedAt: null, isBlocked: false },
    { phone: null, suspendedAt: null, isBlocked: true },
    { phone: null, suspendedAt: NOW, isBlocked: false },
  ];
  expect(accounts.map(mustKeepNumber)).toEqual([false, true, true]);
  expect(
    accounts.map((account) => codeOf(() => checkMaySignIn([account]))),
  ).toEqual([undefined, undefined, 'account_suspended']);
});
