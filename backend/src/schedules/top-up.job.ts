import { type LocalDate, toCairo } from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../core/clock.ts';
import { Database } from '../core/database/database.ts';
import { Jobs } from '../core/jobs.ts';
import { ScheduleBooks } from './schedule-books.service.ts';

/** Small enough that a batch holds its locks, and the event loop, only briefly. */
const BATCH = 200;

interface Due {
  id: string;
  topUpOn: LocalDate;
}

/** Keeps every schedule's trips 14 days ahead. A run with nothing due is one query. */
@Injectable()
export class TopUpJob {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly books: ScheduleBooks,
    jobs: Jobs,
  ) {
    // Hourly, since Cairo's midnight is skipped once a year.
    jobs.every('top-up-schedules', '0 * * * *', () => this.run());
  }

  async run(): Promise<void> {
    let failure: PromiseRejectedResult | undefined;
    for (
      let due = await this.due();
      due.length;
      due = await this.due(due.at(-1))
    ) {
      const ids = due.map(({ id }) => id);
      // Two at a time: one is planned while the other waits for the database.
      const batches = [ids.slice(0, BATCH), ids.slice(BATCH)];
      const outcomes = await Promise.allSettled(
        batches
          .filter((batch) => batch.length)
          .map((batch) => this.books.topUp(batch)),
      );
      // One bad batch must not leave all later schedules without trips.
      failure ??= outcomes.find((outcome) => outcome.status === 'rejected');
    }
    if (failure) throw failure.reason;
  }

  private due(after?: Due): Promise<Due[]> {
    const isNext = after
      ? sql`(top_up_on, id) > (${after.topUpOn}, ${after.id}::uuid)`
      : sql`true`;
    return this.db.rows(sql`
      select id, top_up_on as "topUpOn" from schedule
      where top_up_on <= ${toCairo(this.clock.now()).localDate} and ${isNext}
      order by top_up_on, id limit ${2 * BATCH}`);
  }
}
