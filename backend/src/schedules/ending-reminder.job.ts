import {
  addDays,
  type LocalDate,
  type NoticeDraft,
  REMIND_DAYS_BEFORE_END,
  type ScheduleRecord,
  toCairo,
} from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../core/clock.ts';
import { Database } from '../core/database/database.ts';
import { Jobs } from '../core/jobs.ts';
import { InboxService } from '../inbox/inbox.service.ts';
import { ScheduleEntity } from './schedule.entity.ts';

const BATCH = 500;

function reminderOf(schedule: ScheduleRecord): NoticeDraft {
  const { id, driverId, endDate, fromAddress, toAddress } = schedule;
  return {
    userId: driverId,
    actorId: null,
    kind: 'schedule_ending',
    tripId: null,
    details: { scheduleId: id, localDate: endDate, fromAddress, toAddress },
  };
}

/** Reminds a driver once for each end date, and once for two legs that end together. */
@Injectable()
export class EndingReminderJob {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly inbox: InboxService,
    jobs: Jobs,
  ) {
    jobs.every('remind-of-ending-schedules', '0 9 * * *', () => this.run());
  }

  private async run(): Promise<void> {
    const today = toCairo(this.clock.now()).localDate;
    let marked: number;
    do marked = await this.db.transact(() => this.remindSome(today));
    while (marked > 0);
  }

  /** It never waits for a lock, so it stands outside the lock order. */
  private async remindSome(today: LocalDate): Promise<number> {
    const ending = await this.db.rows<
      ScheduleRecord & { isCovered: boolean }
    >(sql`
      update schedule s set reminded_of = s.end_date
      where s.id = any(array(
        select id from schedule
        where active and reminded_of is distinct from end_date
          and end_date between ${today} and ${addDays(today, REMIND_DAYS_BEFORE_END)}
        limit ${BATCH} for no key update skip locked))
      returning ${this.db.columns(ScheduleEntity, 's')},
        s.is_return and exists (select from schedule outbound
          where outbound.id = s.paired_schedule_id and outbound.active
            and outbound.end_date::date = s.end_date::date + s.paired_day_shift
        ) as "isCovered"`);
    await this.inbox.send(ending.filter((s) => !s.isCovered).map(reminderOf));
    return ending.length;
  }
}
