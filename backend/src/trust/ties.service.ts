import {
  checkMayTrust,
  checkSomeoneElse,
  type ListedPerson,
  type Page,
  presentName,
  type UserRecord,
} from '@carpool/common';
import { EntityManager } from '@mikro-orm/core';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../core/clock.ts';
import { Database, sqlInstant } from '../core/database/database.ts';
import type { PageDto } from '../core/http/page.dto.ts';
import { FormerNumbersService } from '../users/former-numbers.service.ts';
import { UsersService } from '../users/users.service.ts';
import { BlockEntity } from './block.entity.ts';
import { pageOfPeople } from './people-lists.ts';
import { TrustedRiderEntity } from './trusted-rider.entity.ts';
import { ViewersService } from './viewers.service.ts';

/** Trust and blocks between two people. */
@Injectable()
export class TiesService {
  constructor(
    private readonly em: EntityManager,
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly viewers: ViewersService,
    private readonly formerNumbers: FormerNumbersService,
  ) {}

  trusted(driverId: string, page: PageDto): Promise<Page<ListedPerson>> {
    const ties = sql`select rider_id as user_id, created_at
      from trusted_rider where driver_id = ${driverId}`;
    return pageOfPeople(this.db, ties, page, presentName, this.clock.now());
  }

  blocked(blockerId: string, page: PageDto): Promise<Page<ListedPerson>> {
    const ties = sql`select blocked_id as user_id, created_at
      from block where blocker_id = ${blockerId}`;
    return pageOfPeople(this.db, ties, page, presentName, this.clock.now());
  }

  trust(driverId: string, riderId: string): Promise<UserRecord> {
    return this.db.transact(async () => {
      const rider = await this.users.lockWithOther(driverId, riderId);
      checkMayTrust(await this.viewers.get(driverId), rider);
      await this.db.rows(sql`
        insert into trusted_rider (driver_id, rider_id, created_at)
        values (${driverId}, ${riderId}, ${sqlInstant(this.clock.now())})
        on conflict do nothing`);
      return rider;
    });
  }

  async untrust(driverId: string, riderId: string): Promise<void> {
    await this.em.nativeDelete(TrustedRiderEntity, { driverId, riderId });
  }

  /** It ends trust both ways. The seats between them are the caller's to cancel. */
  async block(blockerId: string, blockedId: string): Promise<UserRecord> {
    checkSomeoneElse(blockerId, blockedId);
    const blocked = await this.users.lockWithOther(blockerId, blockedId);
    await this.db.rows(sql`
      insert into block (blocker_id, blocked_id, created_at)
      values (${blockerId}, ${blockedId}, ${sqlInstant(this.clock.now())})
      on conflict do nothing`);
    await this.untrust(blockerId, blockedId);
    await this.untrust(blockedId, blockerId);
    return blocked;
  }

  async unblock(blockerId: string, blockedId: string): Promise<void> {
    await this.em.nativeDelete(BlockEntity, { blockerId, blockedId });
    await this.formerNumbers.forgetUnneeded([blockedId]);
  }

  /** For a number that signed up again. */
  async carryBlocksOver(formerId: string, userId: string): Promise<void> {
    await this.db.rows(
      sql`update block set blocked_id = ${userId} where blocked_id = ${formerId}`,
    );
    await this.formerNumbers.forgetUnneeded([formerId]);
  }

  /** Removes all of a user's ties, but for the blocks that others hold against them. */
  async removeAllOf(userId: string): Promise<void> {
    await this.em.nativeDelete(TrustedRiderEntity, {
      $or: [{ driverId: userId }, { riderId: userId }],
    });
    const freedIds = await this.db.ids(
      sql`delete from block where blocker_id = ${userId} returning blocked_id as id`,
    );
    await this.formerNumbers.forgetUnneeded(freedIds);
  }
}
