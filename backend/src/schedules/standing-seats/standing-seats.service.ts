import {
  actOnStandingSeat,
  askForStandingSeat,
  type DateRange,
  type DaysOffRule,
  isPartyTo,
  type Page,
  type People,
  presentRegulars,
  presentScheduleOffer,
  presentStandingSeat,
  refuse,
  type ScheduleBook,
  type ScheduleOffer,
  type ScheduleRegulars,
  type SeatDecision,
  type StandingSeat,
  type StandingSeatAction,
  type StandingSeatInput,
  type StandingSeatRecord,
} from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Database, sqlIds } from '../../core/database/database.ts';
import { byInstant, toPage } from '../../core/http/page.dto.ts';
import { loadRiderTies } from '../../trips/rider-ties.ts';
import { UsersService } from '../../users/users.service.ts';
import { hasLegOn } from '../book-scope.sql.ts';
import { BookStore } from '../book-store.ts';
import type { StandingSeatsDto } from '../dto/standing-seat.dto.ts';
import { type BookScope, ScheduleBooks } from '../schedule-books.service.ts';

type Presenter = (seat: StandingSeatRecord) => StandingSeat;

function scopeOf(userId: string, seats: StandingSeatRecord[]): BookScope {
  return {
    userIds: [userId, ...seats.map(({ passengerId }) => passengerId)],
    standingSeatIds: seats.map(({ id }) => id),
    // A declined seat may be open again by the time that it is read for the rule.
    scheduleIds: seats
      .filter(({ status }) => status !== 'cancelled')
      .flatMap(({ legs }) => legs.map(({ scheduleId }) => scheduleId)),
  };
}

@Injectable()
export class StandingSeatsService {
  constructor(
    private readonly db: Database,
    private readonly users: UsersService,
    private readonly store: BookStore,
    private readonly books: ScheduleBooks,
  ) {}

  ask(
    riderId: string,
    scheduleId: string,
    input: StandingSeatInput,
  ): Promise<StandingSeat> {
    const scope = async (): Promise<BookScope> => ({
      userIds: [riderId],
      scheduleIds: [scheduleId],
      standingSeatIds: await this.db.ids(sql`
        select id from standing_seat where passenger_id = ${riderId} and status = 'declined'`),
    });
    return this.books.run(scope, (book) =>
      this.present(
        book,
        riderId,
        askForStandingSeat(book, riderId, scheduleId, input),
      ),
    );
  }

  async act(
    userId: string,
    id: string,
    action: StandingSeatAction,
    decision: SeatDecision,
  ): Promise<StandingSeat> {
    return this.books.run(await this.scopeOfOwn(userId, id), (book) =>
      this.present(
        book,
        userId,
        actOnStandingSeat(book, userId, id, action, decision),
      ),
    );
  }

  async changeDaysOff(
    userId: string,
    id: string,
    rule: DaysOffRule,
    range: DateRange,
  ): Promise<StandingSeat> {
    return this.books.run(await this.scopeOfOwn(userId, id), (book) =>
      this.present(book, userId, rule(book, userId, id, range)),
    );
  }

  async get(userId: string, id: string): Promise<StandingSeat> {
    return this.books.preview(await this.scopeOfOwn(userId, id), (book) =>
      this.present(book, userId, book.seat(id)),
    );
  }

  async list(
    userId: string,
    query: StandingSeatsDto,
  ): Promise<Page<StandingSeat>> {
    const { role, status, scheduleId } = query;
    const paging = byInstant(query, 'ss.created_at', 'ss.id', 'desc');
    const sides = {
      driver: sql`ss.driver_id = ${userId}`,
      rider: sql`ss.passenger_id = ${userId}`,
    };
    const conditions = [
      role ? sides[role] : sql`(${sides.driver} or ${sides.rider})`,
      status ? sql`ss.status = ${status}` : sql`true`,
      scheduleId ? hasLegOn(sqlIds([scheduleId])) : sql`true`,
      paging.afterCursor,
    ];
    const seats = await this.store.seatsWhere(
      sql`${sql.join(conditions, sql` and `)} ${paging.orderAndLimit}`,
    );
    return this.books.preview(scopeOf(userId, seats), async (book) => {
      const present = await this.presenter(book, userId, seats);
      return toPage(
        seats,
        query,
        ({ createdAt, id }) => ({ key: createdAt, id }),
        ({ id }) => present(book.seat(id)),
      );
    });
  }

  offer(riderId: string, scheduleId: string): Promise<ScheduleOffer> {
    const scope = { userIds: [riderId], scheduleIds: [scheduleId] };
    return this.books.preview(scope, async (book) => {
      const people = await this.users.byIds([
        book.schedule(scheduleId).driverId,
      ]);
      return presentScheduleOffer(book, riderId, scheduleId, people);
    });
  }

  regulars(driverId: string, scheduleId: string): Promise<ScheduleRegulars> {
    const scope = { driverId, scheduleIds: [scheduleId] };
    return this.books.preview(scope, async (book) => {
      const schedule = book.ownSchedule(driverId, scheduleId);
      const seats = book.openSeatsOn(scheduleId);
      const present = await this.presenter(book, driverId, seats);
      return presentRegulars(book, schedule, seats.map(present));
    });
  }

  private async scopeOfOwn(userId: string, id: string): Promise<BookScope> {
    const [seat] = await this.store.seatsWhere(sql`ss.id = ${id}`);
    if (!seat || !isPartyTo(seat, userId)) refuse('not_found');
    return scopeOf(userId, [seat]);
  }

  private async present(
    book: ScheduleBook,
    readerId: string,
    seat: StandingSeatRecord,
  ): Promise<StandingSeat> {
    return (await this.presenter(book, readerId, [seat]))(seat);
  }

  private async presenter(
    book: ScheduleBook,
    readerId: string,
    seats: StandingSeatRecord[],
  ): Promise<Presenter> {
    const people: People = await this.users.byIds(
      seats.flatMap(({ driverId, passengerId }) => [driverId, passengerId]),
    );
    const riderIds = seats
      .filter(({ driverId }) => driverId === readerId)
      .map(({ passengerId }) => passengerId);
    const ties = await loadRiderTies(this.db, readerId, riderIds);
    return (seat) => ({
      ...presentStandingSeat(book, seat, people, readerId),
      ties: ties.get(seat.passengerId),
    });
  }
}
