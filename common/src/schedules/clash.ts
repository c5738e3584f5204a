// Whether a driver who is about to publish already drives at that time.
import { MINUTE, type WallClock, wallClockAtOffset } from '../core/calendar.ts';
import { SEAT_CLASH_SPAN } from '../trips/seats.ts';
import { datesIn, departTimeOn, runsOn, type Timetable } from './timetable.ts';

export interface Clash<Ride> extends WallClock {
  ride: Ride;
}

/** As if Cairo had no summer time, which is near enough for two times on one day. */
function instantOf({ localDate, localTime }: WallClock): number {
  return Date.parse(`${localDate}T${localTime}Z`);
}

export function departuresOf(timetable: Timetable): WallClock[] {
  return datesIn({ from: timetable.startDate, to: timetable.endDate })
    .filter((date) => runsOn(timetable, date))
    .map((localDate) => ({
      localDate,
      localTime: departTimeOn(timetable, localDate),
    }));
}

/** The soonest of the driver's trips and schedules that leaves within 30 minutes of a `wanted` departure. */
export function firstClash<Trip extends WallClock, Schedule extends Timetable>(
  wanted: WallClock[],
  trips: Trip[],
  schedules: Schedule[],
): Clash<Trip | Schedule> | undefined {
  for (const at of wanted.map(instantOf).sort((a, b) => a - b)) {
    const dateAt = (gap: number): string =>
      wallClockAtOffset(at, gap / MINUTE).localDate;
    const dates = datesIn({
      from: dateAt(-SEAT_CLASH_SPAN),
      to: dateAt(SEAT_CLASH_SPAN),
    });
    const near = dates.flatMap((localDate): Clash<Trip | Schedule>[] => [
      ...schedules
        .filter((ride) => runsOn(ride, localDate))
        .map((ride) => ({
          ride,
          localDate,
          localTime: departTimeOn(ride, localDate),
        })),
      ...trips
        .filter((ride) => ride.localDate === localDate)
        .map((ride) => ({ ride, localDate, localTime: ride.localTime })),
    ]);
    const clash = near.find(
      (each) => Math.abs(instantOf(each) - at) < SEAT_CLASH_SPAN,
    );
    if (clash) return clash;
  }
  return undefined;
}
