import {
  checkMayListRiders,
  HELD_STATUSES,
  type IncomingRequest,
  type Instant,
  isPartyTo,
  type Page,
  presentRequest,
  presentRiders,
  refuse,
  type RequestSource,
  type RequestTab,
  requestTabOf,
  type RiderTies,
  type SeatRequest,
  type TripRider,
} from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../core/clock.ts';
import { Database, type Sql, sqlInstant } from '../core/database/database.ts';
import {
  mayBeUnfinishedSql,
  mayHaveStartedSql,
  requestStatusSql,
} from '../core/deadlines.sql.ts';
import { byInstant } from '../core/http/page.dto.ts';
import { loadRiderTies } from '../trips/rider-ties.ts';
import { SeatRequestEntity } from '../trips/seat-request.entity.ts';
import { siftedPage } from '../trips/sifted-page.ts';
import { TripEntity } from '../trips/trip.entity.ts';
import { TripReadsService } from '../trips/trip-reads.service.ts';
import { ViewersService } from '../trust/viewers.service.ts';
import { personSql } from '../users/person.sql.ts';
import type { IncomingRequestsDto } from './dto/request.dto.ts';

/** The rows that a tab can hold, so that an index skips years of others. `requestTabOf` decides. */
function withinReach(tab: RequestTab, now: Instant): Sql {
  const departAt = sql`r.depart_at`;
  const notLongGone = mayBeUnfinishedSql(departAt, now);
  return {
    pending: sql`r.status = 'pending' and ${notLongGone}`,
    accepted: sql`r.status = any(${HELD_STATUSES}) and ${notLongGone}`,
    history: sql`(r.reason is not null or ${mayHaveStartedSql(departAt, now)})`,
  }[tab];
}

@Injectable()
export class RequestReadsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly trips: TripReadsService,
    private readonly viewers: ViewersService,
  ) {}

  async get(readerId: string, id: string): Promise<SeatRequest> {
    const now = this.clock.now();
    const [source] = await this.select(sql`r.id = ${id}`, now);
    if (!source || !isPartyTo(source.request, readerId)) refuse('not_found');
    return presentRequest(source, readerId, now);
  }

  async listIncoming(
    driverId: string,
    query: IncomingRequestsDto,
  ): Promise<Page<IncomingRequest>> {
    const now = this.clock.now();
    const { tripId, status } = query;
    const tab = query.tab ?? (status === 'pending' ? status : undefined);
    const direction = tab === 'history' ? 'desc' : 'asc';
    const narrowed = sql`r.driver_id = ${driverId}
      and ${tripId ? sql`r.trip_id = ${tripId}` : sql`true`}
      and ${status ? sql`${requestStatusSql(now)} = ${status}` : sql`true`}
      and ${tab ? withinReach(tab, now) : sql`true`}`;
    const { items, nextCursor } = await siftedPage(query, {
      fetch: (page) => {
        const paging = byInstant(page, 'r.depart_at', 'r.id', direction);
        // Ids first: the planner may sort a whole history, and must not join all of it.
        const ids = sql`array(
          select r.id from seat_request r left join trip t on t.id = r.trip_id
          where ${narrowed} and ${paging.afterCursor} ${paging.orderAndLimit})`;
        return this.select(
          sql`r.id = any(${ids}) ${paging.orderAndLimit}`,
          now,
        );
      },
      cursorOf: ({ request }) => ({ key: request.departAt, id: request.id }),
      present: (source) => presentRequest(source, driverId, now),
      belongs: (request) => !tab || requestTabOf(request) === tab,
    });
    const tiesByRider = await loadRiderTies(
      this.db,
      driverId,
      items.map(({ passengerId }) => passengerId),
    );
    return {
      items: items.map((request) => ({
        ...request,
        ...(tiesByRider.get(request.passengerId) as RiderTies),
      })),
      nextCursor,
    };
  }

  async listRiders(readerId: string, tripId: string): Promise<TripRider[]> {
    checkMayListRiders(await this.trips.get(readerId, tripId), readerId);
    const now = this.clock.now();
    return presentRiders(
      await this.select(sql`r.trip_id = ${tripId} and r.reason is null`, now),
      await this.viewers.get(readerId),
      now,
    );
  }

  private select(condition: Sql, now: Instant): Promise<RequestSource[]> {
    return this.db.rows(sql`
      select ${this.db.object(SeatRequestEntity, 'r')} as request,
        ${this.db.object(TripEntity, 't')} as trip,
        ${personSql('u', sqlInstant(now))} as passenger
      from seat_request r
      join trip t on t.id = r.trip_id
      join app_user u on u.id = r.passenger_id
      where ${condition}`);
  }
}
