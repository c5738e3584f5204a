// What one person may do about another.
import { refuse } from '../problems/refusal.ts';
import { isDeleted } from '../users/account.ts';
import type { UserRecord } from '../users/user.ts';
import type { Viewer } from './visibility.ts';

export function checkSomeoneElse(userId: string, otherId: string): void {
  if (userId === otherId) refuse('not_yourself');
}

/** A block, whoever made it, answers as if the rider did not exist. */
export function checkMayTrust(
  driver: Pick<Viewer, 'id' | 'blockedIds'>,
  rider: Pick<UserRecord, 'id' | 'phone'>,
): void {
  checkSomeoneElse(driver.id, rider.id);
  if (isDeleted(rider) || driver.blockedIds.includes(rider.id)) {
    refuse('not_found');
  }
}
