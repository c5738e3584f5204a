import { refuse, type Viewer } from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Database, sqlIds } from '../core/database/database.ts';
import { isClosedSql } from '../users/users.service.ts';
import { blockedIdsOf, circleIdsOf } from './visibility.sql.ts';

@Injectable()
export class ViewersService {
  constructor(private readonly db: Database) {}

  load(userIds: Iterable<string>): Promise<Viewer[]> {
    const id = sql`u.id`;
    return this.db.rows<Viewer>(sql`
      select u.id, u.display_name as "displayName", u.gender, u.circles_only as "circlesOnly",
        ${isClosedSql('u')} as "isClosed",
        ${circleIdsOf(id)} as "circleIds",
        ${blockedIdsOf(id)} as "blockedIds",
        array(select driver_id from trusted_rider where rider_id = u.id) as "trustedByIds"
      from app_user u where u.id = any(${sqlIds(userIds)})`);
  }

  async get(userId: string): Promise<Viewer> {
    return (await this.load([userId]))[0] ?? refuse('not_found');
  }
}
