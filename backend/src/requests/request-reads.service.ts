import {
  holdsSeat,
  type IncomingRequest,
  isPartyTo,
  type Page,
  presentRequest,
  presentRiders,
  refuse,
  type RequestSource,
  type RiderTies,
  type SeatRequest,
  type TripRider,
} from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../core/clock.ts';
import { Database, type Sql } from '../core/database/database.ts';
import { byInstant, toPage } from '../core/http/page.dto.ts';
import { requestStatusSql } from '../trips/deadlines.sql.ts';
import { loadRiderTies } from '../trips/rider-ties.ts';
import { SeatRequestEntity } from '../trips/seat-request.entity.ts';
import { TripEntity } from '../trips/trip.entity.ts';
import { TripReadsService } from '../trips/trip-reads.service.ts';
import { ViewersService } from '../trust/viewers.service.ts';
import { UserEntity } from '../users/user.entity.ts';
import type { IncomingRequestsDto } from './dto/request.dto.ts';
import { isInTabSql } from './incoming.sql.ts';

@Injectable()
export class RequestReadsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly trips: TripReadsService,
    private readonly viewers: ViewersService,
  ) {}

  async get(readerId: string, id: string): Promise<SeatRequest> {
    const [source] = await this.select(sql`r.id = ${id}`);
    if (!source || !isPartyTo(source.request, readerId)) refuse('not_found');
    return presentRequest(source, readerId, this.clock.now());
  }

  /** Two queries, however long the page. */
  async listIncoming(
    driverId: string,
    query: IncomingRequestsDto,
  ): Promise<Page<IncomingRequest>> {
    const now = this.clock.now();
    const { tripId, status, tab } = query;
    const direction = tab === 'history' ? 'desc' : 'asc';
    const paging = byInstant(query, 'r.depart_at', 'r.id', direction);
    const sources = await this.select(sql`
      r.driver_id = ${driverId} and ${paging.afterCursor}
      and ${tripId ? sql`r.trip_id = ${tripId}` : sql`true`}
      and ${status ? sql`${requestStatusSql(now)} = ${status}` : sql`true`}
      and ${status === 'pending' ? isInTabSql(status, now) : sql`true`}
      and ${tab ? isInTabSql(tab, now) : sql`true`}
      ${paging.orderAndLimit}`);
    const tiesByRider = await loadRiderTies(
      this.db,
      driverId,
      sources.map(({ passenger }) => passenger.id),
    );
    return toPage(
      sources,
      query,
      ({ request }) => ({ key: request.departAt, id: request.id }),
      (source) => ({
        ...presentRequest(source, driverId, now),
        ...(tiesByRider.get(source.passenger.id) as RiderTies),
      }),
    );
  }

  async listRiders(readerId: string, tripId: string): Promise<TripRider[]> {
    const { driverId, myRequest } = await this.trips.get(readerId, tripId);
    const isAboard =
      driverId === readerId || (myRequest && holdsSeat(myRequest));
    if (!isAboard) refuse('forbidden');
    return presentRiders(
      await this.select(sql`r.trip_id = ${tripId} and r.reason is null`),
      await this.viewers.get(readerId),
      this.clock.now(),
    );
  }

  private select(condition: Sql): Promise<RequestSource[]> {
    return this.db.rows(sql`
      select ${this.db.object(SeatRequestEntity, 'r')} as request,
        ${this.db.object(TripEntity, 't')} as trip,
        ${this.db.object(UserEntity, 'u')} as passenger
      from seat_request r
      join trip t on t.id = r.trip_id
      join app_user u on u.id = r.passenger_id
      where ${condition}`);
  }
}
