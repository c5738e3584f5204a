// The one planning function. Publishing, previews, edits and top-ups all use it.
import { fromCairo, toCairo } from '../core/cairo-time.ts';
import type { Instant, LocalDate } from '../core/calendar.ts';
import { differencesFrom, type TripDifference } from '../trips/differences.ts';
import type { TripPlan } from '../trips/offer.ts';
import type { TripRecord } from '../trips/records.ts';
import type { ScheduleRecord } from './records.ts';
import {
  datesIn,
  departTimeOn,
  horizonEnd,
  isSkipped,
  runsOn,
} from './timetable.ts';

export interface StrayTrip {
  trip: TripRecord;
  /** What the schedule wants on its date, if it runs then. */
  wanted?: TripPlan;
  differences: TripDifference[];
}

export interface SchedulePlan {
  create: TripPlan[];
  update: Required<StrayTrip>[];
  cancel: StrayTrip[];
  keep: StrayTrip[];
}

function wantedOn(
  schedule: ScheduleRecord,
  date: LocalDate,
): TripPlan | undefined {
  if (!runsOn(schedule, date)) return undefined;
  const departAt = fromCairo(date, departTimeOn(schedule, date));
  return { offer: schedule, vehicle: schedule.vehicle, departAt };
}

/** A trip edited alone is its driver's own work, which only a skip or a pause overrules. */
function isProtected(schedule: ScheduleRecord, trip: TripRecord): boolean {
  const calledOff = !schedule.active || isSkipped(schedule, trip.localDate);
  return trip.seatsTaken > 0 || (trip.editedSingly && !calledOff);
}

/**
 * What it takes for `trips` to follow their schedule at `now`. With `from`, no
 * trip is created before that date, so earlier ones need not be given.
 */
export function planSchedule(
  schedule: ScheduleRecord,
  trips: TripRecord[],
  now: Instant,
  from?: LocalDate,
): SchedulePlan {
  const plan: SchedulePlan = { create: [], update: [], cancel: [], keep: [] };
  const live = trips.filter(({ status }) => status !== 'cancelled');

  for (const trip of live) {
    if (trip.status !== 'scheduled' || trip.departAt <= now) continue;
    const wanted = wantedOn(schedule, trip.localDate);
    const differences: TripDifference[] = wanted
      ? differencesFrom(trip, wanted)
      : ['date'];
    if (differences.length === 0) continue;
    if (isProtected(schedule, trip)) {
      plan.keep.push({ trip, wanted, differences });
    } else if (wanted && wanted.departAt > now) {
      plan.update.push({ trip, wanted, differences });
    } else {
      plan.cancel.push({ trip, wanted, differences });
    }
  }

  const today = toCairo(now).localDate;
  const taken = new Set(live.map(({ localDate }) => localDate));
  const first = from && from > today ? from : today;
  for (const date of datesIn({ from: first, to: horizonEnd(today) })) {
    const wanted = taken.has(date) ? undefined : wantedOn(schedule, date);
    if (wanted && wanted.departAt > now) plan.create.push(wanted);
  }
  return plan;
}
