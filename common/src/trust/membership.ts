// Who gets into a circle, who runs it, and who sees whom in it.
import type { Instant } from '../core/calendar.ts';
import type { NoticeDraft } from '../inbox/notice.ts';
import { refuse } from '../problems/refusal.ts';
import { isSuspended } from '../users/account.ts';
import type { CircleRecord } from './circle.ts';
import type { Viewer } from './visibility.ts';

type Owned = Pick<CircleRecord, 'ownerId'>;

export interface Membership {
  userId: string;
  joinedAt: Instant;
  suspendedAt: Instant | null;
}

/** To someone whom its owner removed or blocked, a circle's code is like any unknown one. */
export function codeAdmits(
  circle: Pick<CircleRecord, 'removedIds'>,
  user: { id: string; isBlockedByOwner: boolean },
): boolean {
  return !user.isBlockedByOwner && !circle.removedIds.includes(user.id);
}

export function withoutMember(
  circle: CircleRecord,
  memberId: string,
): CircleRecord {
  return { ...circle, removedIds: [...circle.removedIds, memberId] };
}

/** Only its owner hands the new code out, so it bars no one. */
export function withNewCode(
  circle: CircleRecord,
  inviteCode: string,
): CircleRecord {
  return { ...circle, inviteCode, removedIds: [] };
}

export function checkRunsCircle({ ownerId }: Owned, userId: string): void {
  if (ownerId !== userId) refuse('forbidden');
}

/** Anyone may leave, and the owner may remove anyone. */
export function checkMayRemoveMember(
  circle: Owned,
  userId: string,
  memberId: string,
): void {
  if (userId !== memberId) checkRunsCircle(circle, userId);
}

/**
 * Who runs a circle once its owner has left: the longest-standing member who can
 * sign in, or failing that any. With no one, the circle ends.
 */
export function heirAmong(members: Membership[]): string | undefined {
  const [heir] = [...members].sort(
    (a, b) =>
      Number(isSuspended(a)) - Number(isSuspended(b)) ||
      a.joinedAt - b.joinedAt ||
      (a.userId < b.userId ? -1 : 1),
  );
  return heir?.userId;
}

/** A block hides two members from each other, but no one from the owner, who may need to remove them. */
export function membersHiddenFrom(
  { ownerId }: Owned,
  reader: Pick<Viewer, 'id' | 'blockedIds'>,
): string[] {
  return ownerId === reader.id ? [] : reader.blockedIds;
}

/** For the members whom its owner put out, one by one or by deleting it. */
export function noticesOfRemoval(
  { ownerId, name }: Pick<CircleRecord, 'ownerId' | 'name'>,
  memberIds: string[],
): NoticeDraft[] {
  return memberIds
    .filter((userId) => userId !== ownerId)
    .map((userId) => ({
      userId,
      actorId: ownerId,
      kind: 'circle_left',
      tripId: null,
      details: { circleName: name },
    }));
}
