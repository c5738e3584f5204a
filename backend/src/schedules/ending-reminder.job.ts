import {
  type LocalDate,
  nearEnds,
  remindOfEnds,
  toCairo,
} from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../core/clock.ts';
import { Database, sqlIds } from '../core/database/database.ts';
import { Jobs } from '../core/jobs.ts';
import { InboxService } from '../inbox/inbox.service.ts';
import { BookStore } from './book-store.ts';

const BATCH = 500;

/** Sends the reminders that schedules are about to end. */
@Injectable()
export class EndingReminderJob {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly store: BookStore,
    private readonly inbox: InboxService,
    jobs: Jobs,
  ) {
    jobs.every('remind-of-ending-schedules', '0 9 * * *', () => this.run());
  }

  private async run(): Promise<void> {
    const today = toCairo(this.clock.now()).localDate;
    let settled: number;
    do settled = await this.db.transact(() => this.remindSome(today));
    while (settled > 0);
  }

  /** It never waits for a lock, so it stands outside the lock order. */
  private async remindSome(today: LocalDate): Promise<number> {
    const { from, to } = nearEnds(today);
    // The rows of `schedule_reminder_index`.
    const schedules = await this.store.schedulesWhere(sql`
      s.active and s.reminded_of is distinct from s.end_date
      and s.end_date between ${from} and ${to}
      limit ${BATCH} for no key update skip locked`);
    if (schedules.length === 0) return 0;
    const pairedIds = schedules.flatMap((each) => each.pairedScheduleId ?? []);
    const otherLegs = await this.store.schedulesWhere(
      sql`s.id = any(${sqlIds(pairedIds)})`,
    );
    const { settledIds, notices } = remindOfEnds(schedules, otherLegs, today);
    await this.db.rows(sql`
      update schedule set reminded_of = end_date where id = any(${sqlIds(settledIds)})`);
    await this.inbox.send(notices);
    return settledIds.length;
  }
}
