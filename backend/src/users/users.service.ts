import {
  checkMaySignIn,
  givenValues,
  type Instant,
  isClosedAccount,
  newUser,
  type ProfileInput,
  refuse,
  type UserRecord,
} from '@carpool/common';
import {
  EntityManager,
  UniqueConstraintViolationException,
} from '@mikro-orm/core';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../core/clock.ts';
import {
  Database,
  type Sql,
  sqlIds,
  sqlInstant,
} from '../core/database/database.ts';
import { newId } from '../core/ids.ts';
import { actingUserId } from './acting-user.ts';
import { FormerNumbersService } from './former-numbers.service.ts';
import { tripsCompletedSql } from './person.sql.ts';
import { UserEntity } from './user.entity.ts';

@Injectable()
export class UsersService {
  constructor(
    private readonly em: EntityManager,
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly formerNumbers: FormerNumbersService,
  ) {}

  async create(phone: string, profile: ProfileInput): Promise<UserRecord> {
    const user = newUser(newId(), phone, profile, this.clock.now());
    try {
      await this.em.insert(UserEntity, user);
    } catch (error) {
      if (error instanceof UniqueConstraintViolationException) {
        refuse('profile_exists');
      }
      throw error;
    }
    return user;
  }

  async findByPhone(phone: string): Promise<UserRecord | undefined> {
    return (await this.select(sql`u.phone = ${phone}`))[0];
  }

  /** Call it in the transaction that opens the session, which a suspension then waits for. */
  async checkMaySignIn(phone: string): Promise<void> {
    checkMaySignIn(
      await this.db.rows<UserRecord>(sql`
        select ${this.db.columns(UserEntity, 'u')} from app_user u
        where phone = ${phone} or id = ${await this.formerNumbers.userIdOf(phone)}
        for share`),
    );
  }

  async get(id: string): Promise<UserRecord> {
    return (await this.byIds([id])).get(id) ?? refuse('not_found');
  }

  async byIds(ids: string[]): Promise<Map<string, UserRecord>> {
    if (ids.length === 0) return new Map();
    const users = await this.select(sql`u.id = any(${sqlIds(ids)})`);
    return new Map(users.map((user) => [user.id, user]));
  }

  update(id: string, patch: Partial<ProfileInput>): Promise<UserRecord> {
    return this.db.transact(async () => {
      await this.lock([id]);
      const stored = await this.em.findOneOrFail(UserEntity, id);
      await this.db.save(UserEntity, [{ ...stored, ...givenValues(patch) }]);
      return this.get(id);
    });
  }

  async setSuspended(id: string, suspendedAt: Instant | null): Promise<void> {
    await this.em.nativeUpdate(UserEntity, id, { suspendedAt });
  }

  /**
   * The first step of the lock order. A user's lock guards all that they own and
   * the seats that they hold. It lets rows that refer to them be written.
   * A call whose own account was deleted or suspended on its way ends here.
   */
  async lock(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    const users = await this.db.rows<UserRecord>(sql`
      select ${this.db.columns(UserEntity, 'u')}
      from app_user u where id = any(${sqlIds(ids)})
      order by id for no key update`);
    const acting = users.find(({ id }) => id === actingUserId());
    if (acting && isClosedAccount(acting)) refuse('unauthorized');
  }

  /** For something that one user does about another. Returns the other. */
  async lockWithOther(userId: string, otherId: string): Promise<UserRecord> {
    await this.lock([userId, otherId]);
    return this.get(otherId);
  }

  /** Adds one for each time that an id is listed. The users must be locked. */
  async countCompletedTrips(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await this.db.rows(sql`
      update app_user u set trips_completed = u.trips_completed + done.trips
      from (select id, count(*) trips from unnest(${sqlIds(ids)}) id group by id) done
      where u.id = done.id`);
  }

  /** For showing. Their counts run ahead of the stored ones, so they must not be saved. */
  private async select(condition: Sql): Promise<UserRecord[]> {
    const now = sqlInstant(this.clock.now());
    const rows = await this.db.rows<{
      user: UserRecord;
      tripsCompleted: number;
    }>(sql`
      select ${this.db.object(UserEntity, 'u')} as user,
        ${tripsCompletedSql('u', now)} as "tripsCompleted"
      from app_user u where ${condition}`);
    return rows.map(({ user, tripsCompleted }) => ({
      ...user,
      tripsCompleted,
    }));
  }
}
