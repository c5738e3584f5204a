import { createHmac } from 'node:crypto';
import { mustKeepNumber, type UserRecord } from '@carpool/common';
import { EntityManager } from '@mikro-orm/core';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { AppConfig } from '../core/config.ts';
import { Database, sqlIds } from '../core/database/database.ts';
import { FormerNumberEntity } from './former-number.entity.ts';
import { UserEntity } from './user.entity.ts';

/** Keeps a block or a suspension from being shed by deleting the account. */
@Injectable()
export class FormerNumbersService {
  constructor(
    private readonly em: EntityManager,
    private readonly db: Database,
    private readonly config: AppConfig,
  ) {}

  async userIdOf(phone: string): Promise<string | null> {
    const former = await this.em.findOne(FormerNumberEntity, {
      phoneHash: this.hash(phone),
    });
    return former?.userId ?? null;
  }

  async isKeptFor(userId: string): Promise<boolean> {
    return (await this.em.count(FormerNumberEntity, { userId })) > 0;
  }

  async keepIfNeeded(phone: string, userId: string): Promise<void> {
    await this.em.insert(FormerNumberEntity, {
      phoneHash: this.hash(phone),
      userId,
    });
    await this.forgetUnneeded([userId]);
  }

  /** Drops those of these users' numbers that no block and no suspension needs any more. */
  async forgetUnneeded(userIds: string[]): Promise<void> {
    if (userIds.length === 0) return;
    const accounts = await this.db.rows<
      UserRecord & { isBlocked: boolean }
    >(sql`
      select ${this.db.columns(UserEntity, 'u')},
        exists (select from block where blocked_id = u.id) as "isBlocked"
      from app_user u where u.id = any(${sqlIds(userIds)})`);
    await this.em.nativeDelete(FormerNumberEntity, {
      userId: accounts
        .filter((account) => !mustKeepNumber(account))
        .map(({ id }) => id),
    });
  }

  /** Keyed, since a plain hash of a mobile number is reversed by trying them all. */
  private hash(phone: string): string {
    return createHmac('sha256', this.config.jwtSecret)
      .update(`former number ${phone}`)
      .digest('base64url');
  }
}
