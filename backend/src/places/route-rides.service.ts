import {
  cellPairsNear,
  type CountedTrip,
  countRides,
  type FirstRide,
  firstRide,
  type Instant,
  MOST_RIDES_COUNTED,
  routeBetween,
  type RouteEnds,
  type RouteRides,
  type SearchInput,
  type Span,
  spanFromDayOf,
  spansToCount,
  toCairo,
  toInstant,
  toIso,
} from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../core/clock.ts';
import { Database, sqlInstant } from '../core/database/database.ts';
import { isCandidateSql } from '../trips/candidates.sql.ts';
import { PlacesService } from './places.service.ts';

interface Probe {
  ends: RouteEnds;
  spans: Span[];
  circlesOnly?: boolean;
}

/** With room for the few candidates that the rule turns down, such as the viewer's own trips. */
const ROWS_A_ROUTE = 2 * MOST_RIDES_COUNTED;

/** Looks along whole routes, where search looks at one time. */
@Injectable()
export class RouteRidesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly saved: PlacesService,
  ) {}

  async count(userId: string): Promise<RouteRides[]> {
    const now = this.clock.now();
    const routes = await this.saved.routes(userId);
    const probes = routes.map((route) => ({
      ends: routeBetween(route.from, route.to),
      spans: spansToCount(route, now),
    }));
    const trips = await this.candidates(userId, probes, now);
    return routes.map((route, n) => countRides(route, trips[n] ?? [], now));
  }

  async first(userId: string, search: SearchInput): Promise<FirstRide> {
    const now = this.clock.now();
    const probe = {
      ends: search,
      spans: [spanFromDayOf(toInstant(search.date))],
      circlesOnly: search.circlesOnly,
    };
    const [trips = []] = await this.candidates(userId, [probe], now);
    const at = firstRide(search, trips, userId, now);
    return { departure: at === undefined ? undefined : toCairo(at) };
  }

  /**
   * For each probe, the soonest trips near its ends and within its spans, in one query.
   * The sum in the order keeps the planner from walking the whole country's trips by time.
   */
  private async candidates(
    viewerId: string,
    probes: Probe[],
    now: Instant,
  ): Promise<CountedTrip[][]> {
    if (probes.length === 0) return [];
    const given = probes.map(({ ends, spans, circlesOnly }, position) => ({
      position,
      from_lat: ends.fromLat,
      from_lng: ends.fromLng,
      to_lat: ends.toLat,
      to_lng: ends.toLng,
      cell_pairs: cellPairsNear(ends),
      circles_only: circlesOnly,
      spans: `{${spans.map((span) => `[${span.map(toIso).join()}]`).join()}}`,
    }));
    const rows = await this.db.rows<{ trips: CountedTrip[] }>(sql`
      select (select coalesce(json_agg(found), '[]') from (
        select t.id, t.driver_id as "driverId", t.status, t.seats, t.seats_taken as "seatsTaken",
          t.from_lat as "fromLat", t.from_lng as "fromLng", t.to_lat as "toLat", t.to_lng as "toLng",
          round(date_part('epoch', t.depart_at) * 1000) as "departAt"
        from trip t
        where t.depart_at between greatest(lower(p.spans), ${sqlInstant(now)}) and upper(p.spans)
          and t.depart_at <@ p.spans
          and ${isCandidateSql(sql`${viewerId}::uuid`, 'p', sql`p.cell_pairs`, sql`p.circles_only`)}
        order by t.depart_at + interval '0' limit ${ROWS_A_ROUTE}) found) as trips
      from json_to_recordset(${JSON.stringify(given)}::text::json) as p(
        position int, from_lat float8, from_lng float8, to_lat float8, to_lng float8,
        cell_pairs float8[], circles_only boolean, spans tstzmultirange)
      order by p.position`);
    return rows.map(({ trips }) => trips);
  }
}
