import {
  type Instant,
  type LedgerState,
  type RequestRecord,
  SEAT_CLASH_SPAN,
  type TripRecord,
} from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Database, sqlIds, sqlInstant } from '../core/database/database.ts';
import { ViewersService } from '../trust/viewers.service.ts';
import { SeatRequestEntity } from './seat-request.entity.ts';
import { TripEntity } from './trip.entity.ts';

@Injectable()
export class LedgerLoader {
  constructor(
    private readonly db: Database,
    private readonly viewers: ViewersService,
  ) {}

  /** The trips with all their requests, and the users with their coming seats. */
  async load(
    userIds: string[],
    tripIds: string[],
    now: Instant,
  ): Promise<LedgerState> {
    const requests = await this.db.rows<RequestRecord>(sql`
      select ${this.db.columns(SeatRequestEntity, 'r')} from seat_request r
      where r.trip_id = any(${sqlIds(tripIds)})
        or (r.passenger_id = any(${sqlIds(userIds)}) and r.reason is null
          and r.depart_at > ${sqlInstant(now - SEAT_CLASH_SPAN)})`);
    const allTripIds = new Set([...tripIds, ...requests.map((r) => r.tripId)]);
    const trips = await this.db.rows<TripRecord>(sql`
      select ${this.db.columns(TripEntity, 't')} from trip t
      where t.id = any(${sqlIds(allTripIds)})`);
    const people = await this.viewers.load(
      new Set([
        ...userIds,
        ...requests.flatMap((r) => [r.passengerId, r.driverId]),
      ]),
    );
    return { people, trips, requests };
  }
}
