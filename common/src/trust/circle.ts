import { type Instant, toIso } from '../core/calendar.ts';
import { text } from '../core/fields.ts';
import type { NamedPerson, Person } from '../users/user.ts';
import { inviteCodeField } from './invite-code.ts';

export const circleFields = { name: text(50), inviteCode: inviteCodeField };

export interface CircleRecord {
  id: string;
  ownerId: string;
  name: string;
  inviteCode: string;
  /** Those whom the owner removed. The present code no longer admits them. */
  removedIds: string[];
  createdAt: Instant;
}

export type CircleName = Pick<CircleRecord, 'id' | 'name'>;

/** What a code shows before its holder joins. */
export interface Invitation {
  id: string;
  name: string;
  memberCount: number;
  isMember: boolean;
}

export interface Circle {
  id: string;
  ownerId: string;
  name: string;
  memberCount: number;
  /** For its owner only. */
  inviteCode?: string;
  createdAt: string;
}

export interface CircleMember extends Person {
  since: string;
}

/** Someone trusted or blocked. Anyone can list anyone, so it shows no more than a name. */
export interface ListedPerson extends NamedPerson {
  since: string;
}

export function presentCircle(
  circle: CircleRecord & { memberCount: number },
  readerId: string,
): Circle {
  return {
    id: circle.id,
    ownerId: circle.ownerId,
    name: circle.name,
    memberCount: circle.memberCount,
    inviteCode: circle.ownerId === readerId ? circle.inviteCode : undefined,
    createdAt: toIso(circle.createdAt),
  };
}

/** A circle with no members. An empty list would offer the ride to everyone. */
export const NO_CIRCLE = '00000000-0000-0000-0000-000000000000';

/** An offer's circles once its driver is out of one of them. */
export function withoutCircle(circleIds: string[], circleId: string): string[] {
  const rest = circleIds.filter((id) => id !== circleId);
  return rest.length > 0 ? rest : [NO_CIRCLE];
}
