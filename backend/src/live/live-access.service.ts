import {
  type Instant,
  liveRefusal,
  type LiveSeat,
  type LiveTrip,
  type ProblemCode,
  sharingEndsAt,
  type Viewer,
} from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../core/clock.ts';
import { Database, sqlIds } from '../core/database/database.ts';
import { blockedIdsOf } from '../trust/visibility.sql.ts';

/** What lets a socket stay in a trip's room. */
export interface Pass {
  until: Instant;
  driverId: string;
  holder: Pick<Viewer, 'id' | 'blockedIds'>;
}

type Access =
  | { refusal: ProblemCode; pass?: undefined }
  | { refusal?: undefined; pass: Pass };

type Row = LiveTrip & {
  id: string;
  seats: (LiveSeat & { blockedIds: string[] })[];
};

export type Judge = (tripId: string, userId: string) => Access;

@Injectable()
export class LiveAccessService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** Reads the trips once, and gives a function that judges any user on any of them. */
  async judge(tripIds: Iterable<string>): Promise<Judge> {
    const rows = await this.db.rows<Row>(sql`
      select t.id, t.driver_id as "driverId", t.status,
        round(date_part('epoch', t.started_at) * 1000) as "startedAt",
        (select coalesce(json_agg(json_build_object(
            'passengerId', r.passenger_id, 'status', r.status,
            'blockedIds', ${blockedIdsOf(sql`r.passenger_id`)})), '[]')
          from seat_request r where r.trip_id = t.id) as seats
      from trip t where t.id = any(${sqlIds(tripIds)})`);
    const trips = new Map(rows.map((row) => [row.id, row]));
    return (tripId, userId) => {
      const trip = trips.get(tripId);
      if (!trip) return { refusal: 'not_found' };
      const refusal = liveRefusal(trip, trip.seats, userId, this.clock.now());
      if (refusal) return { refusal };
      const until = sharingEndsAt(trip.startedAt as Instant);
      const seat = trip.seats.find(({ passengerId }) => passengerId === userId);
      const holder = { id: userId, blockedIds: seat?.blockedIds ?? [] };
      return { pass: { until, driverId: trip.driverId, holder } };
    };
  }
}
