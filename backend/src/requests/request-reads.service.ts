import {
  isPartyTo,
  type Page,
  presentRequest,
  refuse,
  type RequestSource,
  type SeatRequest,
} from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../core/clock.ts';
import { Database, type Sql } from '../core/database/database.ts';
import { byInstant, toPage } from '../core/http/page.dto.ts';
import { requestStatusSql } from '../trips/deadlines.sql.ts';
import { SeatRequestEntity } from '../trips/seat-request.entity.ts';
import { TripEntity } from '../trips/trip.entity.ts';
import { UserEntity } from '../users/user.entity.ts';
import type { IncomingRequestsDto } from './dto/request.dto.ts';

@Injectable()
export class RequestReadsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async get(readerId: string, id: string): Promise<SeatRequest> {
    const [source] = await this.select(sql`r.id = ${id}`);
    if (!source || !isPartyTo(source.request, readerId)) refuse('not_found');
    return presentRequest(source, readerId, this.clock.now());
  }

  async listIncoming(
    driverId: string,
    query: IncomingRequestsDto,
  ): Promise<Page<SeatRequest>> {
    const now = this.clock.now();
    const { tripId, status } = query;
    const paging = byInstant(query, 'r.depart_at', 'r.id', 'asc');
    const sources = await this.select(sql`
      r.driver_id = ${driverId} and ${paging.afterCursor}
      and ${tripId ? sql`r.trip_id = ${tripId}` : sql`true`}
      and ${status ? sql`${requestStatusSql(now)} = ${status}` : sql`true`}
      ${paging.orderAndLimit}`);
    return toPage(
      sources,
      query,
      ({ request }) => ({ key: request.departAt, id: request.id }),
      (source) => presentRequest(source, driverId, now),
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
