import {
  type Instant,
  mayReadTrip,
  type Page,
  presentMyTrip,
  presentTrip,
  refuse,
  requestAsOf,
  type Trip,
  type TripScope,
} from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../core/clock.ts';
import { Database, type Sql, sqlInstant } from '../core/database/database.ts';
import { byInstant, toPage } from '../core/http/page.dto.ts';
import { ViewersService } from '../trust/viewers.service.ts';
import {
  mayBeUnfinishedSql,
  mayHaveStartedSql,
  tripStatusSql,
} from './deadlines.sql.ts';
import type { MyTripsDto } from './dto/trip.dto.ts';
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

/** Follows `scopeOf` in common. `isAboard` is false for a rider with no seat. */
function isInScope(
  scope: TripScope,
  departAt: Sql,
  isAboard: Sql,
  now: Instant,
): Sql {
  const byTime = sql`case when ${departAt} > ${sqlInstant(now)} then 'upcoming' else 'past' end`;
  return sql`${withinReach(scope, departAt, now)} and ${scope} = case
    when not ${isAboard} then ${byTime}
    else case ${tripStatusSql(now)} when 'scheduled' then 'upcoming'
      when 'active' then 'active' when 'completed' then 'past' else ${byTime} end end`;
}

@Injectable()
export class TripReadsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly viewers: ViewersService,
  ) {}

  async get(readerId: string, id: string): Promise<Trip> {
    const [row] = await this.db.rows<TripRow>(sql`
      select ${tripRowColumns(this.db, readerId)} from trip t where t.id = ${id}`);
    if (!row) refuse('not_found');
    const now = this.clock.now();
    const own = (row.myRequests ?? []).map((each) =>
      requestAsOf(each, row, now),
    );
    if (!mayReadTrip(row, await this.viewers.get(readerId), own))
      refuse('not_found');
    return presentTrip(toTripSource(row), now);
  }

  async listMine(userId: string, query: MyTripsDto): Promise<Page<Trip>> {
    const now = this.clock.now();
    const { scope } = query;
    const direction = scope === 'past' ? 'desc' : 'asc';
    const driving = byInstant(query, 't.depart_at', 't.id', direction);
    const riding = byInstant(query, 'r.depart_at', 'r.trip_id', direction);
    const both = byInstant(query, 'listed.depart_at', 'listed.id', direction);
    const holdsSeat = sql`(r.status in ('accepted', 'pickedUp'))`;

    const rows = await this.db.rows<TripRow>(sql`
      select ${tripRowColumns(this.db, userId)} from (
        (select t.id, t.depart_at from trip t
          where t.driver_id = ${userId} and ${driving.afterCursor}
            and ${isInScope(scope, sql`t.depart_at`, sql`true`, now)}
          ${driving.orderAndLimit})
        union all
        (select r.trip_id, r.depart_at from seat_request r join trip t on t.id = r.trip_id
          where r.passenger_id = ${userId} and ${riding.afterCursor}
            and ${isInScope(scope, sql`r.depart_at`, holdsSeat, now)}
            and not exists (select from seat_request later
              where later.trip_id = r.trip_id and later.passenger_id = r.passenger_id
                and (later.created_at, later.id) > (r.created_at, r.id))
          ${riding.orderAndLimit})
      ) listed join trip t on t.id = listed.id
      ${both.orderAndLimit}`);
    return toPage(
      rows,
      query,
      (row) => ({ key: (row.myRequests?.at(-1) ?? row).departAt, id: row.id }),
      (row) => presentMyTrip(toTripSource(row), now),
    );
  }
}
