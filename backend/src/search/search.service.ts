import {
  cellPairsNear,
  EARTH_RADIUS_M,
  MINUTE,
  type Page,
  presentTrip,
  SEARCH_RADIUS_M,
  toInstant,
  type Trip,
} from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../core/clock.ts';
import { Database, type Sql, sqlInstant } from '../core/database/database.ts';
import { toPage } from '../core/http/page.dto.ts';
import {
  toTripSource,
  type TripRow,
  tripRowColumns,
} from '../trips/trip-source.sql.ts';
import { isOfferedToSql } from '../trust/visibility.sql.ts';
import type { SearchDto } from './dto/search.dto.ts';

const RADIUS_HAVERSINE = Math.sin(SEARCH_RADIUS_M / EARTH_RADIUS_M / 2) ** 2;

function isNear(end: 'from' | 'to', lat: number, lng: number): Sql {
  const [tripLat, tripLng] = [`t.${end}_lat`, `t.${end}_lng`].map(sql.raw);
  return sql`sin(radians(${tripLat} - ${lat}) / 2) ^ 2
    + cos(radians(${lat})) * cos(radians(${tripLat})) * sin(radians(${tripLng} - ${lng}) / 2) ^ 2
    <= ${RADIUS_HAVERSINE}`;
}

/** Answers `findRides` in common from one index: cell pair, then time. */
@Injectable()
export class SearchService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async find(userId: string, query: SearchDto): Promise<Page<Trip>> {
    const now = this.clock.now();
    const wantedAt = toInstant(query.date);
    const reach = query.window * MINUTE;
    const gap = sql`abs(round(date_part('epoch', t.depart_at) * 1000) - ${wantedAt})`;
    const { cursor } = query;

    const rows = await this.db.rows<TripRow>(sql`
      select ${tripRowColumns(this.db, userId)} from trip t
      where t.cell_pair = any(${cellPairsNear(query)}::float8[])
        and t.depart_at between ${sqlInstant(Math.max(wantedAt - reach, now + 1))}
          and ${sqlInstant(wantedAt + reach)}
        and t.status = 'scheduled' and t.seats_taken < t.seats and t.driver_id <> ${userId}
        and ${isNear('from', query.fromLat, query.fromLng)}
        and ${isNear('to', query.toLat, query.toLng)}
        and ${isOfferedToSql('t', sql`${userId}::uuid`)}
        and ${cursor ? sql`(${gap}, t.id) > (${cursor.key}, ${cursor.id}::uuid)` : sql`true`}
      order by ${gap}, t.id limit ${query.limit + 1}`);
    return toPage(
      rows,
      query,
      ({ departAt, id }) => ({ key: Math.abs(departAt - wantedAt), id }),
      (row) => presentTrip(toTripSource(row), now),
    );
  }
}
