// An account's standing: deleted, suspended, and what outlasts it.
import { refuse } from '../problems/refusal.ts';
import type { UserRecord } from './user.ts';

type Standing = Pick<UserRecord, 'phone' | 'suspendedAt'>;

export function isDeleted({ phone }: Pick<UserRecord, 'phone'>): boolean {
  return phone === null;
}

export function isSuspended({
  suspendedAt,
}: Pick<UserRecord, 'suspendedAt'>): boolean {
  return suspendedAt !== null;
}

export function isClosedAccount(account: Standing): boolean {
  return isDeleted(account) || isSuspended(account);
}

/** `accounts` are the number's present one, and its deleted one if that was kept. */
export function checkMaySignIn(accounts: Standing[]): void {
  if (accounts.some(isSuspended)) refuse('account_suspended');
}

/** Deleting an account must shed neither a block nor a suspension. Nothing else keeps its number. */
export function mustKeepNumber(
  account: Pick<UserRecord, 'suspendedAt'> & { isBlocked: boolean },
): boolean {
  return account.isBlocked || isSuspended(account);
}
