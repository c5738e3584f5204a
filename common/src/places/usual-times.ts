// When a saved route is taken. It needs no zone data, so phones use it too.
import {
  addDays,
  type LocalDate,
  type LocalTime,
  MINUTE,
  type WallClock,
  wallClockAtOffset,
  weekdayOf,
} from '../core/calendar.ts';
import { routeBetween } from '../core/point.ts';
import type { Trip } from '../trips/present.ts';
import { isOpenRequest } from '../trips/records.ts';
import { goesTheSameWay, SEARCH_WINDOW } from '../trips/search.ts';
import type { SavedRoute } from './saved-route.ts';

/** What the route form offers first. */
export const RUSH_HOURS = { morning: '07:30', evening: '17:00' } as const;

export interface UsualTimes {
  usualTime?: LocalTime | null;
  /** Empty for any day. */
  weekdays: number[];
}

function asIfUtc({ localDate, localTime }: WallClock): number {
  return Date.parse(`${localDate}T${localTime}Z`);
}

/** The clock's reading this many minutes on, or back. */
export function minutesOn(clock: WallClock, minutes: number): WallClock {
  return wallClockAtOffset(asIfUtc(clock), minutes);
}

/** When a search starts out, so that its usual window reaches back to now. */
export function nextHalfHour(now: WallClock): WallClock {
  return minutesOn(now, 30 - (Number(now.localTime.slice(3)) % 30));
}

export function isUsualDay({ weekdays }: UsualTimes, date: LocalDate): boolean {
  return weekdays.length === 0 || weekdays.includes(weekdayOf(date));
}

export function nextUsualDeparture(
  route: UsualTimes,
  now: WallClock,
): WallClock | undefined {
  const { usualTime } = route;
  if (!usualTime) return undefined;
  let localDate = addDays(now.localDate, usualTime > now.localTime ? 0 : 1);
  while (!isUsualDay(route, localDate)) localDate = addDays(localDate, 1);
  return { localDate, localTime: usualTime };
}

/** The usual departure whose search would find a trip that leaves at this time, or else the next one. */
export function usualDepartureAround(
  route: UsualTimes,
  time: WallClock,
): WallClock | undefined {
  return nextUsualDeparture(route, minutesOn(time, -SEARCH_WINDOW.default - 1));
}

function isWithinWindow(a: WallClock, b: WallClock): boolean {
  return Math.abs(asIfUtc(a) - asIfUtc(b)) <= SEARCH_WINDOW.default * MINUTE;
}

/** Whether a trip that leaves then is at the route's time and on its days, where it has those. */
export function suitsUsualTimes(route: UsualTimes, trip: WallClock): boolean {
  const usual = usualDepartureAround(route, trip);
  return usual
    ? isWithinWindow(usual, trip)
    : isUsualDay(route, trip.localDate);
}

/** Those with no departure come last. */
export function soonestFirst<Item extends { departure?: WallClock }>(
  items: Item[],
): Item[] {
  const turnOf = ({ departure }: Item): number =>
    departure ? asIfUtc(departure) : Number.MAX_SAFE_INTEGER;
  return [...items].sort((a, b) => turnOf(a) - turnOf(b));
}

/** A first guess at when the way back is taken. */
export function wayBackTime({ usualTime }: UsualTimes): LocalTime | null {
  if (!usualTime) return null;
  return usualTime < '12:00' ? RUSH_HOURS.evening : RUSH_HOURS.morning;
}

/** Of a user's own trips, whether this one is still on for them. */
export function isPlanned({ status, myRequest }: Trip): boolean {
  return status === 'scheduled' && (!myRequest || isOpenRequest(myRequest));
}

/**
 * Of a user's own trips, the one that already takes them along the route on the day of `departure`.
 * A driver who has a schedule along it has offered it, even if that skips the day.
 */
export function plannedTripOn(
  route: SavedRoute,
  departure: WallClock | undefined,
  ownTrips: Trip[],
): Trip | undefined {
  const ends = routeBetween(route.from, route.to);
  const along = ownTrips.filter(
    (trip) => isPlanned(trip) && goesTheSameWay(trip, ends),
  );
  const thatDay = along.filter(
    (trip) => trip.localDate === departure?.localDate,
  );
  return (
    along.find((trip) => departure && isWithinWindow(trip, departure)) ??
    // A schedule may keep other hours for a while, as in Ramadan.
    thatDay.find((trip) => trip.scheduleId) ??
    along.find((trip) => trip.scheduleId && trip.driverId === route.userId)
  );
}
