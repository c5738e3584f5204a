// What the Requests inbox asks of the database, for a request `r` on a trip `t`.
import {
  AUTO_COMPLETE_AFTER,
  CANCEL_UNSTARTED_AFTER,
  type Instant,
  type RequestTab,
} from '@carpool/common';
import { sql } from 'kysely';
import { type Sql, sqlIds, sqlInstant } from '../core/database/database.ts';
import { tripStatusSql } from '../trips/deadlines.sql.ts';

/** The twin of `requestTabOf`. Its bounds on departure let an index skip years of history. */
export function isInTabSql(tab: RequestTab, now: Instant): Sql {
  const longestLife = CANCEL_UNSTARTED_AFTER + AUTO_COMPLETE_AFTER;
  const pending = sql`(r.status = 'pending' and r.depart_at > ${sqlInstant(now)})`;
  const accepted = sql`(r.status in ('accepted', 'pickedUp')
    and r.depart_at > ${sqlInstant(now - longestLife)}
    and ${tripStatusSql(now)} in ('scheduled', 'active'))`;
  const history = sql`not (${pending} or ${accepted})`;
  return { pending, accepted, history }[tab];
}

/** Selects each rider's `id` with their `RiderTies` to the driver. */
export function riderTiesSql(
  driverId: string,
  riderIds: Iterable<string>,
): Sql {
  const rides = (passenger: Sql, driver: Sql): Sql => sql`(
    select count(*) from seat_request
    where passenger_id = ${passenger} and driver_id = ${driver} and status = 'pickedUp')`;
  const [rider, driver] = [sql`rider.id`, sql`${driverId}`];
  return sql`
    select rider.id,
      (${rides(rider, driver)} + ${rides(driver, rider)})::int as "ridesTogether",
      (select coalesce(json_agg(json_build_object('id', c.id, 'name', c.name) order by c.name), '[]')
        from circle_member theirs
        join circle_member mine on mine.circle_id = theirs.circle_id and mine.user_id = ${driver}
        join circle c on c.id = theirs.circle_id
        where theirs.user_id = rider.id) as "sharedCircles",
      exists (select from trusted_rider
        where driver_id = ${driver} and rider_id = rider.id) as "isTrusted"
    from unnest(${sqlIds(riderIds)}) as rider(id)`;
}
