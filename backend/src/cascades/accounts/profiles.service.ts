import {
  checkGenderChange,
  type ProfileInput,
  refuse,
  type UserRecord,
} from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Database } from '../../core/database/database.ts';
import type { Caller } from '../../core/http/access.ts';
import { ScheduleBooks } from '../../schedules/schedule-books.service.ts';
import { ReportsService } from '../../trust/reports.service.ts';
import { TiesService } from '../../trust/ties.service.ts';
import { FormerNumbersService } from '../../users/former-numbers.service.ts';
import { UsersService } from '../../users/users.service.ts';
import { RideScopes } from '../relationships/ride-scopes.ts';

@Injectable()
export class ProfilesService {
  constructor(
    private readonly db: Database,
    private readonly users: UsersService,
    private readonly formerNumbers: FormerNumbersService,
    private readonly ties: TiesService,
    private readonly reports: ReportsService,
    private readonly books: ScheduleBooks,
    private readonly scopes: RideScopes,
  ) {}

  /** Blocks and reports against the number's deleted account pass to the new one. */
  create(
    { phone, sessionId }: Caller,
    profile: ProfileInput,
  ): Promise<UserRecord> {
    return this.db.transact(async () => {
      const user = await this.users.create(phone, profile);
      // The number may be free only because its account was deleted while this call waited.
      const sessionIds = await this.db.ids(
        sql`select id from session where id = ${sessionId}`,
      );
      if (sessionIds.length === 0) refuse('unauthorized');
      await this.users.checkMaySignIn(phone);
      const formerId = await this.formerNumbers.userIdOf(phone);
      if (formerId) {
        await this.ties.carryBlocksOver(formerId, user.id);
        await this.reports.carryOver(formerId, user.id);
      }
      return user;
    });
  }

  update(userId: string, patch: Partial<ProfileInput>): Promise<UserRecord> {
    return this.db.transact(async () => {
      const user = await this.users.update(userId, patch);
      if (patch.gender) {
        await this.books.preview(await this.scopes.of(userId), (book) =>
          checkGenderChange(book, userId, user.gender),
        );
      }
      return user;
    });
  }
}
