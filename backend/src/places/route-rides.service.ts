import {
  cellPairsNear,
  fromCairo,
  type Instant,
  nextUsualDeparture,
  routeBetween,
  type RouteRides,
  SEARCH_WINDOW,
  toCairo,
  toIso,
} from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../core/clock.ts';
import { Database, sqlInstant } from '../core/database/database.ts';
import { isFindableSql } from '../trips/findable.sql.ts';
import { PlacesService } from './places.service.ts';

interface CountRow {
  routeId: string;
  wantedAt: Instant | null;
  count: number;
}

/** Runs the search of every saved route of a user in one query, and counts. */
@Injectable()
export class RouteRidesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly saved: PlacesService,
  ) {}

  async count(userId: string): Promise<RouteRides[]> {
    const now = this.clock.now();
    const today = toCairo(now);
    const probes = (await this.saved.routes(userId)).map((route) => {
      const next = nextUsualDeparture(route, today);
      return {
        id: route.id,
        cell_pairs: cellPairsNear(routeBetween(route.from, route.to)),
        usual_at: next && toIso(fromCairo(next.localDate, next.localTime)),
      };
    });
    if (probes.length === 0) return [];

    const reach = sql`make_interval(mins => ${SEARCH_WINDOW.default})`;
    const isFindable = sql`t.depart_at > ${sqlInstant(now)}
      and ${isFindableSql(sql`${userId}::uuid`, 'r', sql`p.cell_pairs`)}`;
    const rows = await this.db.rows<CountRow>(sql`
      with wanted as materialized (
        select p.id, p.cell_pairs, coalesce(p.usual_at, (
          select min(t.depart_at) from trip t where ${isFindable}
            and (r.weekdays = '[]'
              or r.weekdays @> to_jsonb(extract(dow from t.local_date::date)::int)))) as at
        from json_to_recordset(${JSON.stringify(probes)}::text::json)
          as p(id uuid, cell_pairs float8[], usual_at timestamptz)
        join saved_route r on r.id = p.id)
      select r.id as "routeId", round(date_part('epoch', p.at) * 1000) as "wantedAt",
        (select count(*)::int from trip t where ${isFindable}
          and t.depart_at between p.at - ${reach} and p.at + ${reach}) as count
      from wanted p join saved_route r on r.id = p.id
      order by r.created_at, r.id`);
    return rows.map(({ routeId, wantedAt, count }) => ({
      routeId,
      departure: wantedAt === null ? undefined : toCairo(wantedAt),
      count,
    }));
  }
}
