import {
  type ProfileInput,
  refuse,
  refuseField,
  toCairo,
  type UserRecord,
} from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../../core/clock.ts';
import { Database, sqlInstant } from '../../core/database/database.ts';
import type { Caller } from '../../core/http/access.ts';
import { ReportsService } from '../../trust/reports.service.ts';
import { TiesService } from '../../trust/ties.service.ts';
import { FormerNumbersService } from '../../users/former-numbers.service.ts';
import { UsersService } from '../../users/users.service.ts';

@Injectable()
export class ProfilesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly formerNumbers: FormerNumbersService,
    private readonly ties: TiesService,
    private readonly reports: ReportsService,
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
      if (patch.gender === 'male' && (await this.hasWomenOnlyRides(userId))) {
        refuseField('gender', 'women_only_rides_ahead');
      }
      return user;
    });
  }

  /** Others booked those on the word that only women are in the car. */
  private async hasWomenOnlyRides(userId: string): Promise<boolean> {
    const now = this.clock.now();
    const ids = await this.db.ids(sql`
      select id from trip
      where driver_id = ${userId} and depart_at > ${sqlInstant(now)}
        and women_only and status = 'scheduled'
      union all select id from schedule
      where driver_id = ${userId} and women_only and end_date >= ${toCairo(now).localDate}
      union all select r.id from seat_request r join trip t on t.id = r.trip_id
      where r.passenger_id = ${userId} and r.depart_at > ${sqlInstant(now)}
        and r.reason is null and t.women_only
      limit 1`);
    return ids.length > 0;
  }
}
