import { randomInt } from 'node:crypto';
import {
  checkRoomFor,
  type Circle,
  checkRunsCircle,
  type CircleMember,
  type CircleRecord,
  codeAdmits,
  heirAmong,
  type Invitation,
  INVITE_CODE_DIGITS,
  type Membership,
  membersHiddenFrom,
  type Page,
  presentCircle,
  presentPerson,
  refuse,
  withNewCode,
  withoutMember,
} from '@carpool/common';
import { EntityManager } from '@mikro-orm/core';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../core/clock.ts';
import {
  Database,
  type Sql,
  sqlIds,
  sqlInstant,
} from '../core/database/database.ts';
import type { PageDto } from '../core/http/page.dto.ts';
import { newId } from '../core/ids.ts';
import { UsersService } from '../users/users.service.ts';
import { CircleMemberEntity } from './circle-member.entity.ts';
import { CircleEntity } from './circle.entity.ts';
import { pageOfPeople } from './people-lists.ts';
import { ViewersService } from './viewers.service.ts';
import { circleIdsOf } from './visibility.sql.ts';

type CircleRow = CircleRecord & {
  memberCount: number;
  isMember: boolean;
  isBlockedByOwner: boolean;
};

function newInviteCode(): string {
  return String(randomInt(10 ** INVITE_CODE_DIGITS)).padStart(
    INVITE_CODE_DIGITS,
    '0',
  );
}

/** Leaving or deleting a circle also reaches rides: see cascades. */
@Injectable()
export class CirclesService {
  constructor(
    private readonly em: EntityManager,
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly viewers: ViewersService,
  ) {}

  async list(userId: string): Promise<Circle[]> {
    const circles = await this.select(
      userId,
      sql`c.id = any(${circleIdsOf(sql`${userId}`)})`,
    );
    return circles.map((circle) => presentCircle(circle, userId));
  }

  async get(userId: string, id: string): Promise<Circle> {
    return presentCircle(await this.joined(userId, id), userId);
  }

  async members(
    userId: string,
    id: string,
    page: PageDto,
  ): Promise<Page<CircleMember>> {
    const hiddenIds = membersHiddenFrom(
      await this.joined(userId, id),
      await this.viewers.get(userId),
    );
    const ties = sql`select user_id, created_at from circle_member
      where circle_id = ${id} and user_id <> all(${sqlIds(hiddenIds)})`;
    return pageOfPeople(this.db, ties, page, presentPerson, this.clock.now());
  }

  create(ownerId: string, name: string): Promise<Circle> {
    return this.db.transact(async () => {
      await this.users.lock([ownerId]);
      const id = newId();
      await this.em.insert(CircleEntity, {
        id,
        ownerId,
        name,
        inviteCode: newInviteCode(),
        removedIds: [],
        createdAt: this.clock.now(),
      });
      return this.addMember(ownerId, id);
    });
  }

  /** The circle that a code would let this user into. */
  async findByCode(
    userId: string,
    inviteCode: string,
  ): Promise<CircleRow | undefined> {
    const circles = await this.select(
      userId,
      sql`c.invite_code = ${inviteCode}`,
    );
    return circles.find(({ isBlockedByOwner, ...circle }) =>
      codeAdmits(circle, { id: userId, isBlockedByOwner }),
    );
  }

  async lookUp(userId: string, inviteCode: string): Promise<Invitation> {
    const { id, name, memberCount, isMember } =
      (await this.findByCode(userId, inviteCode)) ??
      refuse('unknown_invite_code');
    return { id, name, memberCount, isMember };
  }

  join(userId: string, inviteCode: string): Promise<Circle> {
    return this.db.transact(async () => {
      await this.users.lock([userId]);
      await this.db.rows(
        sql`select from circle where invite_code = ${inviteCode} for share`,
      );
      const { id, isMember } = await this.lookUp(userId, inviteCode);
      return isMember ? this.get(userId, id) : this.addMember(userId, id);
    });
  }

  rename(userId: string, id: string, name: string): Promise<Circle> {
    return this.change(userId, id, (circle) => ({ ...circle, name }));
  }

  renewCode(userId: string, id: string): Promise<Circle> {
    return this.change(userId, id, (circle) =>
      withNewCode(circle, newInviteCode()),
    );
  }

  /** Taken after users, schedules and trips. */
  async lock(userId: string, id: string): Promise<CircleRecord> {
    await this.db.rows(sql`select from circle where id = ${id} for update`);
    return this.joined(userId, id);
  }

  async lockOwn(userId: string, id: string): Promise<CircleRecord> {
    const circle = await this.lock(userId, id);
    checkRunsCircle(circle, userId);
    return circle;
  }

  /** The circle must be locked. */
  async leave(
    userId: string,
    { id, ownerId }: Pick<CircleRecord, 'id' | 'ownerId'>,
  ): Promise<void> {
    await this.em.nativeDelete(CircleMemberEntity, { circleId: id, userId });
    if (ownerId !== userId) return;
    const heirId = heirAmong(
      await this.db.rows<Membership>(sql`
        select m.user_id as "userId",
          date_part('epoch', m.created_at) * 1000 as "joinedAt",
          date_part('epoch', u.suspended_at) * 1000 as "suspendedAt"
        from circle_member m join app_user u on u.id = m.user_id
        where m.circle_id = ${id}`),
    );
    if (heirId)
      await this.em.nativeUpdate(CircleEntity, id, { ownerId: heirId });
    else await this.remove(id);
  }

  async leaveAll(userId: string): Promise<void> {
    await this.db.rows(sql`
      select from circle where id = any(${circleIdsOf(sql`${userId}`)})
      order by id for update`);
    for (const circle of await this.list(userId))
      await this.leave(userId, circle);
  }

  /** Returns false for someone who was no member. The circle must be locked. */
  async expel(userId: string, circle: CircleRecord): Promise<boolean> {
    const wasMember = await this.em.nativeDelete(CircleMemberEntity, {
      circleId: circle.id,
      userId,
    });
    if (!wasMember) return false;
    await this.db.save(CircleEntity, [withoutMember(circle, userId)]);
    return true;
  }

  /** Returns the ids of its members. */
  async remove(id: string): Promise<string[]> {
    const memberIds = await this.db.ids(
      sql`delete from circle_member where circle_id = ${id} returning user_id as id`,
    );
    await this.em.nativeDelete(CircleEntity, id);
    return memberIds;
  }

  private change(
    userId: string,
    id: string,
    rule: (circle: CircleRecord) => CircleRecord,
  ): Promise<Circle> {
    return this.db.transact(async () => {
      await this.db.save(CircleEntity, [rule(await this.lockOwn(userId, id))]);
      return this.get(userId, id);
    });
  }

  /** To an outsider, a circle is absent. */
  private async joined(userId: string, id: string): Promise<CircleRow> {
    const [circle] = await this.select(userId, sql`c.id = ${id}`);
    return circle?.isMember ? circle : refuse('not_found');
  }

  private async addMember(userId: string, id: string): Promise<Circle> {
    checkRoomFor(
      'circles',
      await this.em.count(CircleMemberEntity, { userId }),
    );
    await this.db.rows(sql`
      insert into circle_member (circle_id, user_id, created_at)
      values (${id}, ${userId}, ${sqlInstant(this.clock.now())})`);
    return this.get(userId, id);
  }

  private select(readerId: string, condition: Sql): Promise<CircleRow[]> {
    return this.db.rows(sql`
      select ${this.db.columns(CircleEntity, 'c')},
        (select count(*)::int from circle_member where circle_id = c.id) as "memberCount",
        exists (select from circle_member where circle_id = c.id and user_id = ${readerId}) as "isMember",
        exists (select from block where blocker_id = c.owner_id and blocked_id = ${readerId}) as "isBlockedByOwner"
      from circle c where ${condition} order by c.id`);
  }
}
