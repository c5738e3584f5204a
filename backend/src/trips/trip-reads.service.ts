import {
  type Instant,
  isOwnDayOff,
  mayReadTrip,
  type Page,
  presentMyTrip,
  presentTrip,
  refuse,
  requestAsOf,
  scopeOf,
  type Trip,
  type TripScope,
} from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../core/clock.ts';
import { Database, type Sql, sqlInstant } from '../core/database/database.ts';
import {
  mayBeUnfinishedSql,
  mayHaveStartedSql,
} from '../core/deadlines.sql.ts';
import { byInstant, type PageDto } from '../core/http/page.dto.ts';
import { ViewersService } from '../trust/viewers.service.ts';
import type { MyTripsDto } from './dto/trip.dto.ts';
import { siftedPage } from './sifted-page.ts';
import {
  toTripSource,
  type TripRow,
  tripRowColumns,
} from './trip-source.sql.ts';

/** The departures that a tab can hold, so that an index skips years of others. */
function withinReach(scope: TripScope, departAt: Sql, now: Instant): Sql {
  const notLongGone = mayBeUnfinishedSql(departAt, now);
  const mayHaveStarted = mayHaveStartedSql(departAt, now);
  return {
    upcoming: notLongGone,
    active: sql`${notLongGone} and ${mayHaveStarted}`,
    past: mayHaveStarted,
  }[scope];
}

@Injectable()
export class TripReadsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly viewers: ViewersService,
  ) {}

  async get(readerId: string, id: string): Promise<Trip> {
    const now = this.clock.now();
    const [row] = await this.db.rows<TripRow>(sql`
      select ${tripRowColumns(this.db, readerId, sqlInstant(now))}
      from trip t where t.id = ${id}`);
    if (!row) refuse('not_found');
    const own = (row.myRequests ?? []).map((each) =>
      requestAsOf(each, row, now),
    );
    if (!mayReadTrip(row, await this.viewers.get(readerId), own))
      refuse('not_found');
    return presentTrip(toTripSource(row), now);
  }

  listMine(userId: string, query: MyTripsDto): Promise<Page<Trip>> {
    const now = this.clock.now();
    const { scope, hideDaysOff } = query;
    return siftedPage(query, {
      fetch: (page) => this.drivenOrAskedFor(userId, scope, page, now),
      cursorOf: (row) => ({
        key: (row.myRequests?.at(-1) ?? row).departAt,
        id: row.id,
      }),
      present: (row) => presentMyTrip(toTripSource(row), now),
      belongs: (trip) =>
        scopeOf(trip, now) === scope &&
        !(hideDaysOff && isOwnDayOff(trip, userId)),
    });
  }

  private drivenOrAskedFor(
    userId: string,
    scope: TripScope,
    page: PageDto,
    now: Instant,
  ): Promise<TripRow[]> {
    const direction = scope === 'past' ? 'desc' : 'asc';
    const driving = byInstant(page, 't.depart_at', 't.id', direction);
    const riding = byInstant(page, 'r.depart_at', 'r.trip_id', direction);
    const both = byInstant(page, 'listed.depart_at', 'listed.id', direction);
    return this.db.rows(sql`
      select ${tripRowColumns(this.db, userId, sqlInstant(now))} from (
        (select t.id, t.depart_at from trip t
          where t.driver_id = ${userId} and ${driving.afterCursor}
            and ${withinReach(scope, sql`t.depart_at`, now)}
          ${driving.orderAndLimit})
        union all
        (select r.trip_id, r.depart_at from seat_request r
          where r.passenger_id = ${userId} and ${riding.afterCursor}
            and ${withinReach(scope, sql`r.depart_at`, now)}
            and not exists (select from seat_request later
              where later.trip_id = r.trip_id and later.passenger_id = r.passenger_id
                and (later.created_at, later.id) > (r.created_at, r.id))
          ${riding.orderAndLimit})
      ) listed join trip t on t.id = listed.id
      ${both.orderAndLimit}`);
  }
}
