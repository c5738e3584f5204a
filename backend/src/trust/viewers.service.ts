import {
  isClosedAccount,
  refuse,
  type UserRecord,
  type Viewer,
} from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Database, sqlIds } from '../core/database/database.ts';
import { UserEntity } from '../users/user.entity.ts';
import { blockedIdsOf, circleIdsOf } from './visibility.sql.ts';

@Injectable()
export class ViewersService {
  constructor(private readonly db: Database) {}

  async load(userIds: Iterable<string>): Promise<Viewer[]> {
    const id = sql`u.id`;
    const users = await this.db.rows<UserRecord & Viewer>(sql`
      select ${this.db.columns(UserEntity, 'u')},
        ${circleIdsOf(id)} as "circleIds",
        ${blockedIdsOf(id)} as "blockedIds",
        array(select driver_id from trusted_rider where rider_id = u.id) as "trustedByIds"
      from app_user u where u.id = any(${sqlIds(userIds)})`);
    return users.map((user) => ({ ...user, isClosed: isClosedAccount(user) }));
  }

  async get(userId: string): Promise<Viewer> {
    return (await this.load([userId]))[0] ?? refuse('not_found');
  }
}
