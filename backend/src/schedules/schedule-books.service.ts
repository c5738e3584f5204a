import {
  type Instant,
  type Ledger,
  ScheduleBook,
  toCairo,
  topUpSchedules,
} from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../core/clock.ts';
import { Database, type Sql, sqlIds } from '../core/database/database.ts';
import { type LedgerScope, LedgerService } from '../trips/ledger.service.ts';
import {
  dueSchedulesSql,
  type ScheduleRows,
  wholeSchedulesSql,
} from './book-scope.sql.ts';
import { type BookContents, BookStore } from './book-store.ts';

export type BookScope = LedgerScope & BookContents;

type ScopeSource = BookScope | (() => Promise<BookScope>);
type Rule<Result> = (book: ScheduleBook) => Result | Promise<Result>;
type RowsQuery = (ids: string[], now: Instant, driverId?: string) => Sql;

/** `LedgerService` for rules that reach schedules and standing seats as well. */
@Injectable()
export class ScheduleBooks {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly ledgers: LedgerService,
    private readonly store: BookStore,
  ) {}

  /** Each schedule in the scope brings its other leg, its trips and its regulars. */
  run<Result>(source: ScopeSource, rule: Rule<Result>): Promise<Result> {
    return this.runWith(wholeSchedulesSql, source, rule);
  }

  /** The rule's answer, with nothing locked or saved. */
  async preview<Result>(
    source: ScopeSource,
    rule: Rule<Result>,
  ): Promise<Result> {
    const scope = await this.widen(wholeSchedulesSql, source);
    return this.ledgers.preview(scope, async (ledger) =>
      rule(await this.open(ledger, scope)),
    );
  }

  topUp(scheduleIds: string[]): Promise<void> {
    return this.runWith(dueSchedulesSql, { scheduleIds }, topUpSchedules);
  }

  /** The schedules that these users drive, or hold an open standing seat on. */
  scheduleIdsOf(userIds: string[]): Promise<string[]> {
    return this.db.ids(sql`
      select id from schedule where driver_id = any(${sqlIds(userIds)})
      union select schedule_id from standing_seat
        where passenger_id = any(${sqlIds(userIds)}) and reason is null`);
  }

  /** For a deleted account, once its standing seats have ended and its schedules are gone. */
  async erase(userId: string): Promise<void> {
    await this.db.rows(sql`
      delete from standing_seat where passenger_id = ${userId} or driver_id = ${userId}`);
  }

  private runWith<Result>(
    rowsOf: RowsQuery,
    source: ScopeSource,
    rule: Rule<Result>,
  ): Promise<Result> {
    // The last scope asked for is the one read under the locks.
    let scope: BookScope;
    return this.ledgers.run(
      async () => (scope = await this.widen(rowsOf, source)),
      async (ledger) => {
        const book = await this.open(ledger, scope);
        const result = await rule(book);
        await this.store.save(book.changes());
        return result;
      },
    );
  }

  private async widen(
    rowsOf: RowsQuery,
    source: ScopeSource,
  ): Promise<BookScope> {
    const scope = typeof source === 'function' ? await source() : source;
    const { driverId, scheduleIds = [], userIds = [], tripIds = [] } = scope;
    const [rows] = (await this.db.rows(
      rowsOf(scheduleIds, this.clock.now(), driverId),
    )) as [ScheduleRows];
    return {
      ...scope,
      scheduleIds: rows.scheduleIds,
      userIds: [...userIds, ...rows.userIds, ...(driverId ? [driverId] : [])],
      tripIds: [...tripIds, ...rows.tripIds],
    };
  }

  private async open(ledger: Ledger, scope: BookScope): Promise<ScheduleBook> {
    const today = toCairo(ledger.now).localDate;
    return new ScheduleBook(ledger, await this.store.load(scope, today));
  }
}
