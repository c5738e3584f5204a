import {
  type AlertCandidate,
  cellPairsNear,
  dueAlerts,
  mayAlert,
  type NewRide,
  offerIdOf,
  rideAlert,
  usualTimesNear,
  type WatchedRoute,
} from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../core/clock.ts';
import { Database, sqlIds } from '../core/database/database.ts';
import { Jobs } from '../core/jobs.ts';
import { InboxService } from '../inbox/inbox.service.ts';
import { hasEndsNearSql } from '../trips/candidates.sql.ts';
import { LedgerService } from '../trips/ledger.service.ts';
import { TripEntity } from '../trips/trip.entity.ts';
import { ViewersService } from '../trust/viewers.service.ts';
import { circleIdsOf } from '../trust/visibility.sql.ts';
import { SavedRouteEntity } from './saved-route.entity.ts';
import { SentAlertEntity } from './sent-alert.entity.ts';

type NearbyRoute = WatchedRoute & { tripIds: string[] };

const ROUTES_AT_ONCE = 1000;

/** Tells people of new rides on their routes: once for a trip, and once for a whole schedule. */
@Injectable()
export class RideAlertsJob {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly inbox: InboxService,
    private readonly viewers: ViewersService,
    ledgers: LedgerService,
    jobs: Jobs,
  ) {
    const queue = jobs.define<{ tripIds: string[] }>('ride-alerts', (job) =>
      this.run(job.tripIds),
    );
    ledgers.onChanges(async ({ trips }) => {
      const tripIds = trips.filter(mayAlert).map(({ after }) => after.id);
      if (tripIds.length) await queue({ tripIds });
    });
  }

  /** Takes the same few queries for each batch of routes, be it for one trip or a whole top-up. */
  async run(tripIds: string[], batchSize = ROUTES_AT_ONCE): Promise<void> {
    const rides = await this.db.rows<NewRide>(sql`
      select ${this.db.columns(TripEntity, 't')},
        ${circleIdsOf(sql`t.driver_id`)} as "driverCircleIds",
        array(select passenger_id from seat_request where trip_id = t.id) as "askedByIds"
      from trip t where t.id = any(${sqlIds(tripIds)})`);
    let afterId: string | undefined;
    do {
      const routes = await this.routesNear(rides, batchSize, afterId);
      if (routes.length) await this.tell(await this.pair(rides, routes));
      afterId = routes[batchSize - 1]?.id;
    } while (afterId);
  }

  /**
   * The watched routes that the index puts near a ride, whose owner has not been told of its offer.
   * `offset 0` keeps the index before the look-up for each person.
   */
  private routesNear(
    rides: NewRide[],
    limit: number,
    afterId?: string,
  ): Promise<NearbyRoute[]> {
    const probes = rides.flatMap((ride) =>
      usualTimesNear(ride).map((times) => ({
        ...times,
        trip_id: ride.id,
        offer_id: offerIdOf(ride),
        from_lat: ride.fromLat,
        from_lng: ride.fromLng,
        to_lat: ride.toLat,
        to_lng: ride.toLng,
        cell_pairs: cellPairsNear(ride),
      })),
    );
    return this.db.rows<NearbyRoute>(sql`
      select ${this.db.columns(SavedRouteEntity, 'r')}, near.trip_ids as "tripIds"
      from (
        select r.id, array_agg(distinct p.trip_id) as trip_ids
        from json_to_recordset(${JSON.stringify(probes)}::text::json) as p(
          trip_id uuid, offer_id uuid, earliest text, latest text, cell_pairs float8[],
          from_lat float8, from_lng float8, to_lat float8, to_lng float8)
        cross join lateral (
          select r.id, r.user_id from saved_route r
          where r.alert and r.cell_pair = any(p.cell_pairs)
            and (r.usual_time is null or r.usual_time between p.earliest and p.latest)
            and ${hasEndsNearSql('r', 'p')}
          offset 0) r
        where ${afterId ? sql`r.id > ${afterId}` : sql`true`}
          and not exists (select from sent_alert where user_id = r.user_id and offer_id = p.offer_id offset 0)
        group by r.id order by r.id limit ${limit}) near
      join saved_route r using (id) order by r.id`);
  }

  private async pair(
    rides: NewRide[],
    routes: NearbyRoute[],
  ): Promise<AlertCandidate[]> {
    const owners = await this.viewers.load(routes.map(({ userId }) => userId));
    const ownerById = new Map(owners.map((owner) => [owner.id, owner]));
    const rideById = new Map(rides.map((ride) => [ride.id, ride]));
    return routes.flatMap((route) =>
      route.tripIds.flatMap((tripId) => {
        const [ride, owner] = [
          rideById.get(tripId),
          ownerById.get(route.userId),
        ];
        return ride && owner ? { ride, route, owner } : [];
      }),
    );
  }

  /** The insert decides who tells them, so two runs at once send one notice. */
  private async tell(candidates: AlertCandidate[]): Promise<void> {
    const due = dueAlerts(candidates, this.clock.now());
    if (due.length === 0) return;
    await this.db.transact(async () => {
      const claimed = await this.db.rows<SentAlertEntity>(sql`
        insert into sent_alert (user_id, offer_id)
        select * from unnest(
          ${sqlIds(due.map(({ owner }) => owner.id))},
          ${sqlIds(due.map(({ ride }) => offerIdOf(ride)))})
        order by 1, 2
        on conflict do nothing returning ${this.db.columns(SentAlertEntity, 'sent_alert')}`);
      const keys = new Set(claimed.map((row) => row.userId + row.offerId));
      await this.inbox.send(
        due
          .filter(({ owner, ride }) => keys.has(owner.id + offerIdOf(ride)))
          .map(rideAlert),
      );
    });
  }
}
