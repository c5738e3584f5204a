import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../../core/clock.ts';
import { Database } from '../../core/database/database.ts';
import { ScheduleBooks } from '../../schedules/schedule-books.service.ts';
import { mayBeUnfinishedSql } from '../../core/deadlines.sql.ts';
import type { LedgerScope } from '../../trips/ledger.service.ts';

@Injectable()
export class RideScopes {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly books: ScheduleBooks,
  ) {}

  /** Every schedule and unfinished trip that the user drives or has asked for. */
  async of(userId: string, ...otherIds: string[]): Promise<LedgerScope> {
    const isRecent = mayBeUnfinishedSql(sql`depart_at`, this.clock.now());
    const tripIds = await this.db.ids(sql`
      select id from trip
      where driver_id = ${userId} and ${isRecent}
        and status in ('scheduled', 'active')
      union select trip_id from seat_request
      where passenger_id = ${userId} and ${isRecent} and reason is null`);
    return {
      userIds: [userId, ...otherIds],
      scheduleIds: await this.books.scheduleIdsOf([userId]),
      tripIds,
    };
  }
}
