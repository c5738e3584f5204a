import { recordDeadlines } from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../core/clock.ts';
import { Database, sqlInstant } from '../core/database/database.ts';
import {
  hasLapsedSql,
  hasOverrunSql,
  isAbandonedSql,
} from '../core/deadlines.sql.ts';
import { Jobs } from '../core/jobs.ts';
import { LedgerService } from './ledger.service.ts';

const BATCH = 100;

/** Records passed deadlines and sends their notices. Reads don't wait for it. */
@Injectable()
export class DeadlinesJob {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly ledgers: LedgerService,
    jobs: Jobs,
  ) {
    jobs.every('record-deadlines', '* * * * *', () => this.run());
  }

  private async run(): Promise<void> {
    for (let due = await this.due(); due.length; due = await this.due()) {
      const tripIds = due.map(({ id }) => id);
      const userIds = due.map(({ driverId }) => driverId);
      await this.ledgers.run(
        { userIds, tripIds, withRiders: true },
        (ledger) => {
          for (const id of tripIds) recordDeadlines(ledger, id);
        },
      );
    }
  }

  private due(): Promise<{ id: string; driverId: string }[]> {
    const now = this.clock.now();
    return this.db.rows(sql`
      select t.id, t.driver_id as "driverId" from trip t where ${isAbandonedSql(now)}
      union all select t.id, t.driver_id from trip t where ${hasOverrunSql(sqlInstant(now))}
      union all select r.trip_id, r.driver_id from seat_request r where ${hasLapsedSql(now)}
      limit ${BATCH}`);
  }
}
