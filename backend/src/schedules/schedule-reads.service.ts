import {
  daysOfMonth,
  type KeptTrip,
  keptTrips,
  type Page,
  presentCalendar,
  presentSchedule,
  presentTrip,
  refuse,
  type Schedule,
  type ScheduleBook,
  type ScheduleCalendar,
  type ScheduleRecord,
  toCairo,
  type Trip,
} from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../core/clock.ts';
import { Database, sqlInstant } from '../core/database/database.ts';
import { byInstant, type PageDto, toPage } from '../core/http/page.dto.ts';
import {
  toTripSource,
  type TripRow,
  tripRowColumns,
} from '../trips/trip-source.sql.ts';
import { BookStore } from './book-store.ts';
import { HolidaysService } from './holidays/holidays.service.ts';
import { ScheduleBooks } from './schedule-books.service.ts';

@Injectable()
export class ScheduleReadsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly store: BookStore,
    private readonly books: ScheduleBooks,
    private readonly holidays: HolidaysService,
  ) {}

  async list(driverId: string, page: PageDto): Promise<Page<Schedule>> {
    const paging = byInstant(page, 's.created_at', 's.id', 'desc');
    const schedules = await this.store.schedulesWhere(
      sql`s.driver_id = ${driverId} and ${paging.afterCursor} ${paging.orderAndLimit}`,
    );
    const scheduleIds = schedules.map(({ id }) => id);
    return this.books.preview({ scheduleIds, withRiders: true }, (book) =>
      toPage(
        schedules,
        page,
        ({ createdAt, id }) => ({ key: createdAt, id }),
        (schedule) => presentSchedule(book, schedule),
      ),
    );
  }

  get(driverId: string, id: string): Promise<Schedule> {
    return this.read(driverId, id, presentSchedule);
  }

  kept(driverId: string, id: string): Promise<Page<KeptTrip>> {
    return this.read(driverId, id, (book, schedule) => ({
      items: keptTrips(book, book.withPair(schedule)),
    }));
  }

  async calendar(
    driverId: string,
    id: string,
    month = toCairo(this.clock.now()).localDate.slice(0, 7),
  ): Promise<ScheduleCalendar> {
    const days = daysOfMonth(month);
    const holidays = await this.holidays.within(days);
    const tripIds = await this.db.ids(sql`
      select id from trip
      where schedule_id = ${id} and driver_id = ${driverId} and status <> 'cancelled'
        and local_date between ${days.from} and ${days.to}`);
    return this.read(
      driverId,
      id,
      (book, schedule) => presentCalendar(book, schedule, month, holidays),
      tripIds,
    );
  }

  async trips(
    driverId: string,
    id: string,
    page: PageDto,
  ): Promise<Page<Trip>> {
    const own = await this.db.ids(
      sql`select id from schedule where id = ${id} and driver_id = ${driverId}`,
    );
    if (own.length === 0) refuse('not_found');
    const now = this.clock.now();
    const paging = byInstant(page, 't.depart_at', 't.id', 'asc');
    const rows = await this.db.rows<TripRow>(sql`
      select ${tripRowColumns(this.db, driverId, sqlInstant(now))} from trip t
      where t.schedule_id = ${id} and t.status <> 'cancelled'
        and t.local_date >= ${toCairo(now).localDate}
        and t.depart_at > ${sqlInstant(now)} and ${paging.afterCursor}
      ${paging.orderAndLimit}`);
    return toPage(
      rows,
      page,
      (row) => ({ key: row.departAt, id: row.id }),
      (row) => presentTrip(toTripSource(row), now),
    );
  }

  private read<Reply>(
    driverId: string,
    id: string,
    present: (book: ScheduleBook, schedule: ScheduleRecord) => Reply,
    tripIds: string[] = [],
  ): Promise<Reply> {
    return this.books.preview(
      { driverId, scheduleIds: [id], tripIds, withRiders: true },
      (book) => present(book, book.ownSchedule(driverId, id)),
    );
  }
}
