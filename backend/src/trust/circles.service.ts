import { randomInt } from 'node:crypto';
import {
  checkRoomFor,
  type Circle,
  type CircleRecord,
  type Invitation,
  INVITE_CODE_DIGITS,
  type ListedPerson,
  type Page,
  presentCircle,
  refuse,
} from '@carpool/common';
import { EntityManager } from '@mikro-orm/core';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../core/clock.ts';
import { Database, type Sql, sqlInstant } from '../core/database/database.ts';
import type { PageDto } from '../core/http/page.dto.ts';
import { newId } from '../core/ids.ts';
import { UsersService } from '../users/users.service.ts';
import { CircleMemberEntity } from './circle-member.entity.ts';
import { CircleEntity } from './circle.entity.ts';
import { pageOfPeople } from './people-lists.ts';
import { blockedIdsOf, circleIdsOf } from './visibility.sql.ts';

type CircleRow = CircleRecord & { memberCount: number; isMember: boolean };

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
  ) {}

  async list(userId: string): Promise<Circle[]> {
    const circles = await this.select(
      userId,
      sql`c.id = any(${circleIdsOf(sql`${userId}`)})`,
    );
    return circles.map((circle) => presentCircle(circle, userId));
  }

  async get(userId: string, id: string): Promise<Circle> {
    const [circle] = await this.select(userId, sql`c.id = ${id}`);
    return circle?.isMember
      ? presentCircle(circle, userId)
      : refuse('not_found');
  }

  /** A block hides two members from each other, but no one from the owner, who may need to remove them. */
  async members(
    userId: string,
    id: string,
    page: PageDto,
  ): Promise<Page<ListedPerson>> {
    const { ownerId } = await this.get(userId, id);
    const ties = sql`select user_id, created_at from circle_member
      where circle_id = ${id}
        and (${ownerId === userId} or user_id <> all(${blockedIdsOf(sql`${userId}`)}))`;
    return pageOfPeople(this.db, ties, page);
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

  /** To someone whom its owner removed or blocked, a code is like any unknown one. */
  async lookUp(userId: string, inviteCode: string): Promise<Invitation> {
    const [circle] = await this.select(
      userId,
      sql`c.invite_code = ${inviteCode} and ${userId} <> all(c.removed_ids)
        and not exists (select from block where blocker_id = c.owner_id and blocked_id = ${userId})`,
    );
    const { id, name, memberCount, isMember } =
      circle ?? refuse('unknown_invite_code');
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
    return this.change(userId, id, sql`name = ${name}`);
  }

  renewCode(userId: string, id: string): Promise<Circle> {
    return this.change(
      userId,
      id,
      sql`invite_code = ${newInviteCode()}, removed_ids = '{}'`,
    );
  }

  /** Taken after users, schedules and trips. */
  async lock(userId: string, id: string): Promise<Circle> {
    await this.db.rows(sql`select from circle where id = ${id} for update`);
    return this.get(userId, id);
  }

  async lockOwn(userId: string, id: string): Promise<Circle> {
    const circle = await this.lock(userId, id);
    return circle.ownerId === userId ? circle : refuse('forbidden');
  }

  /** An owner's circle passes to its longest-standing member, or ends with them. It must be locked. */
  async leave(userId: string, { id, ownerId }: Circle): Promise<void> {
    await this.em.nativeDelete(CircleMemberEntity, { circleId: id, userId });
    if (ownerId !== userId) return;
    const [heirId] = await this.db.ids(sql`
      select m.user_id as id from circle_member m join app_user u on u.id = m.user_id
      where m.circle_id = ${id}
      order by u.suspended_at is not null, m.created_at, m.user_id limit 1`);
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
  async expel(userId: string, id: string): Promise<boolean> {
    const wasMember = await this.em.nativeDelete(CircleMemberEntity, {
      circleId: id,
      userId,
    });
    if (!wasMember) return false;
    await this.db.rows(sql`
      update circle set removed_ids = removed_ids || ${userId}::uuid where id = ${id}`);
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

  private change(userId: string, id: string, columns: Sql): Promise<Circle> {
    return this.db.transact(async () => {
      await this.lockOwn(userId, id);
      await this.db.rows(sql`update circle set ${columns} where id = ${id}`);
      return this.get(userId, id);
    });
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
        exists (select from circle_member where circle_id = c.id and user_id = ${readerId}) as "isMember"
      from circle c where ${condition} order by c.id`);
  }
}
