import type { RiderTies } from '@carpool/common';
import { sql } from 'kysely';
import { type Database, type Sql, sqlIds } from '../core/database/database.ts';
import { sharedCirclesSql } from '../trust/shared-circles.sql.ts';

/** What each rider has in common with the driver, in one query. */
export async function loadRiderTies(
  db: Database,
  driverId: string,
  riderIds: string[],
): Promise<Map<string, RiderTies>> {
  const rides = (passenger: Sql, driver: Sql): Sql => sql`(
    select count(*) from seat_request
    where passenger_id = ${passenger} and driver_id = ${driver} and status = 'pickedUp')`;
  const [rider, driver] = [sql`rider.id`, sql`${driverId}`];
  const rows = await db.rows<RiderTies & { id: string }>(sql`
    select rider.id,
      (${rides(rider, driver)} + ${rides(driver, rider)})::int as "ridesTogether",
      coalesce(${sharedCirclesSql(driver, rider)}, '[]') as "sharedCircles",
      exists (select from trusted_rider
        where driver_id = ${driver} and rider_id = rider.id) as "isTrusted"
    from unnest(${sqlIds(new Set(riderIds))}) as rider(id)`);
  return new Map(rows.map(({ id, ...ties }) => [id, ties]));
}
