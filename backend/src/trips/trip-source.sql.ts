import type {
  CircleName,
  PersonRecord,
  RequestRecord,
  TripRecord,
  TripSource,
} from '@carpool/common';
import { sql } from 'kysely';
import type { Database, Sql } from '../core/database/database.ts';
import { sharedCirclesSql } from '../trust/shared-circles.sql.ts';
import { personSql } from '../users/person.sql.ts';
import { SeatRequestEntity } from './seat-request.entity.ts';
import { TripEntity } from './trip.entity.ts';

export type TripRow = TripRecord & {
  driver: PersonRecord;
  sharedCircles: CircleName[] | null;
  /** Oldest first. */
  myRequests: RequestRecord[] | null;
};

/** Selects a `TripRow` for each trip `t`: all that showing it to the reader takes. */
export function tripRowColumns(
  db: Database,
  readerId: Sql | string,
  now: Sql,
): Sql {
  return sql`${db.columns(TripEntity, 't')},
    (select ${personSql('u', now)} from app_user u where u.id = t.driver_id) as driver,
    ${sharedCirclesSql(sql`${readerId}`, sql`t.driver_id`)} as "sharedCircles",
    (select json_agg(${db.object(SeatRequestEntity, 'mine')} order by mine.created_at, mine.id)
      from seat_request mine
      where mine.trip_id = t.id and mine.passenger_id = ${readerId}) as "myRequests"`;
}

export function toTripSource(row: TripRow): TripSource {
  return {
    trip: row,
    driver: row.driver,
    sharedCircles: row.sharedCircles ?? undefined,
    myRequest: row.myRequests?.at(-1),
    earlierRequests: row.myRequests?.slice(0, -1),
  };
}
