import {
  alertWindows,
  cellPairsNear,
  mayAlert,
  rideAlert,
  type TripRecord,
} from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../core/clock.ts';
import { Database, sqlIds, sqlInstant } from '../core/database/database.ts';
import { Jobs } from '../core/jobs.ts';
import { InboxService } from '../inbox/inbox.service.ts';
import { LedgerService } from '../trips/ledger.service.ts';
import { goesTheSameWaySql } from '../trips/same-way.sql.ts';
import { TripEntity } from '../trips/trip.entity.ts';
import { isOfferedToSql } from '../trust/visibility.sql.ts';

interface Match {
  userId: string;
  routeId: string;
  tripId: string;
}

/** Tells people of new rides on their routes: once for a trip, and once for a whole schedule. */
@Injectable()
export class RideAlertsJob {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly inbox: InboxService,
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

  /** Takes the same few queries for one trip as for a whole top-up. */
  async run(tripIds: string[]): Promise<void> {
    const trips = await this.db.rows<TripRecord>(sql`
      select ${this.db.columns(TripEntity, 't')} from trip t
      where t.id = any(${sqlIds(tripIds)}) and t.status = 'scheduled'
        and t.depart_at > ${sqlInstant(this.clock.now())} and t.seats_taken < t.seats`);
    if (trips.length === 0) return;
    const byId = new Map(trips.map((trip) => [trip.id, trip]));
    await this.db.transact(async () => {
      const matches = await this.claimMatches(trips);
      await this.inbox.send(
        matches.map((match) =>
          rideAlert(byId.get(match.tripId) as TripRecord, match),
        ),
      );
    });
  }

  /**
   * The soonest matching trip of each offer, for each user not yet told of it.
   * The insert decides who tells them, so two runs at once send one notice.
   * `offset 0` keeps the order of the steps: the index and the cheap tests come
   * before the look-ups for each person.
   */
  private claimMatches(trips: TripRecord[]): Promise<Match[]> {
    const probes = trips.flatMap((trip) => {
      const cellPairs = cellPairsNear(trip);
      return alertWindows(trip).map((span) => ({
        ...span,
        id: trip.id,
        cellPairs,
      }));
    });
    return this.db.rows<Match>(sql`
      with found as (
        select distinct on (r.user_id, o.id)
          r.user_id, o.id as offer_id, r.id as route_id, t.id as trip_id
        from json_to_recordset(${JSON.stringify(probes)}::text::json) as p(
          id uuid, "cellPairs" float8[], weekday jsonb,
          earliest text, latest text, "isTripDay" boolean)
        cross join lateral (select * from trip where id = p.id offset 0) t
        cross join lateral (select coalesce(t.schedule_id, t.id) as id) o
        cross join lateral (
          select r.id, r.user_id from saved_route r
          where r.alert and r.cell_pair = any(p."cellPairs")
            and (r.usual_time between p.earliest and p.latest
              or (r.usual_time is null and p."isTripDay"))
            and (r.weekdays = '[]' or r.weekdays @> p.weekday)
            and r.user_id <> t.driver_id and ${goesTheSameWaySql('r', 't')}
          offset 0) r
        where case
          when exists (select from sent_alert where user_id = r.user_id and offer_id = o.id) then false
          when exists (select from seat_request where trip_id = t.id and passenger_id = r.user_id) then false
          else ${isOfferedToSql('t', sql`r.user_id`)} end
        order by r.user_id, o.id, t.depart_at, r.id),
      claimed as (
        insert into sent_alert (user_id, offer_id)
        select user_id, offer_id from found order by user_id, offer_id
        on conflict do nothing returning user_id, offer_id)
      select user_id as "userId", route_id as "routeId", trip_id as "tripId"
      from found join claimed using (user_id, offer_id)`);
  }
}
