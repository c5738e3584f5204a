// Which rows a rule about some schedules needs locked and loaded.
import {
  DAY,
  DAY_DROPPING_REASONS,
  HORIZON_DAYS,
  type Instant,
  toCairo,
} from '@carpool/common';
import { sql } from 'kysely';
import { type Sql, sqlIds, sqlInstant } from '../core/database/database.ts';

export interface ScheduleRows {
  scheduleIds: string[];
  userIds: string[];
  tripIds: string[];
}

/** For a standing seat `ss`. */
export function hasLegOn(scheduleIds: Sql): Sql {
  return sql`(ss.schedule_id = any(${scheduleIds})
    or ss.return_schedule_id = any(${scheduleIds}))`;
}

/** Selects `ScheduleRows` for the schedules in `chosen`, each with the first date of its trips. */
function rowsOf(chosen: Sql, now: Instant): Sql {
  return sql`with chosen as (${chosen}),
    seats as (select ss.passenger_id, ss.driver_id from standing_seat ss
      where ss.reason is null and ${hasLegOn(sql`array(select id from chosen)`)})
    select array(select id from chosen) as "scheduleIds",
      array(select passenger_id from seats) as "userIds",
      array(
        select t.id from chosen cross join lateral (
          select id from trip
          where schedule_id = chosen.id and status <> 'cancelled'
            and local_date >= chosen.first_date
          order by local_date) t
        union
        select r.trip_id from seats cross join lateral (
          select trip_id from seat_request
          where passenger_id = seats.passenger_id and driver_id = seats.driver_id
            and depart_at > ${sqlInstant(now - 2 * DAY)}
            and reason = any(${DAY_DROPPING_REASONS}::text[])
          order by depart_at) r
      ) as "tripIds"`;
}

/**
 * The schedules with their other legs, regulars and trips from today on, and
 * the trips whose dates those regulars dropped. With `driverId`, only theirs.
 */
export function wholeSchedulesSql(
  ids: string[],
  now: Instant,
  driverId?: string,
): Sql {
  return rowsOf(
    sql`select distinct leg as id, ${toCairo(now).localDate}::text as first_date
      from schedule s, unnest(array[s.id, s.paired_schedule_id]) leg
      where s.id = any(${sqlIds(ids)}) and leg is not null
        and ${driverId ? sql`s.driver_id = ${driverId}` : sql`true`}`,
    now,
  );
}

/** A top-up reads the trips that it made before only where regulars may still want them. */
export function dueSchedulesSql(ids: string[], now: Instant): Sql {
  const today = toCairo(now).localDate;
  return rowsOf(
    sql`select s.id, case
        when exists (select from standing_seat where schedule_id = s.id and reason is null)
          or exists (select from standing_seat where return_schedule_id = s.id and reason is null)
        then ${today}
        else to_char(s.top_up_on::date + ${HORIZON_DAYS - 1}::int, 'YYYY-MM-DD')
        end as first_date
      from schedule s where s.id = any(${sqlIds(ids)})`,
    now,
  );
}
