import {
  followWithEmptiedTrips,
  hasEmptied,
  hasTripsToFollow,
} from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../core/clock.ts';
import { sqlIds } from '../core/database/database.ts';
import { Jobs } from '../core/jobs.ts';
import { LedgerService } from '../trips/ledger.service.ts';
import { BookStore } from './book-store.ts';
import { ScheduleBooks } from './schedule-books.service.ts';

/**
 * Makes a kept trip follow its schedule once its last rider has left. It is a job
 * because that rider's call holds the trip's lock, and a schedule's comes first.
 */
@Injectable()
export class EmptiedTripsJob {
  constructor(
    books: ScheduleBooks,
    store: BookStore,
    clock: Clock,
    ledgers: LedgerService,
    jobs: Jobs,
  ) {
    const queue = jobs.define<{ scheduleIds: string[] }>(
      'follow-emptied-trips',
      (scope) => books.run(scope, followWithEmptiedTrips),
    );
    ledgers.onChanges(async ({ trips }) => {
      const emptied = trips.filter(hasEmptied).map(({ after }) => after);
      if (emptied.length === 0) return;
      const ids = sqlIds(emptied.map(({ scheduleId }) => scheduleId as string));
      const scheduleIds = (await store.schedulesWhere(sql`s.id = any(${ids})`))
        .filter((schedule) => hasTripsToFollow(schedule, emptied, clock.now()))
        .map(({ id }) => id);
      if (scheduleIds.length) await queue({ scheduleIds });
    });
  }
}
