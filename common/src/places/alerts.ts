// Ride alerts: the search rule turned around, from a trip to the routes that want it.
import {
  type LocalTime,
  type WallClock,
  wallClockAtOffset,
  weekdayOf,
} from '../core/calendar.ts';
import type { NoticeDraft } from '../inbox/notice.ts';
import type { Change } from '../trips/ledger.ts';
import type { TripRecord } from '../trips/records.ts';
import { SEARCH_WINDOW } from '../trips/search.ts';

/** The usual times on one weekday at which a search would find a trip. */
export interface AlertWindow {
  weekday: number;
  earliest: LocalTime;
  latest: LocalTime;
  /** Routes with no usual time go by the trip's own day. */
  isTripDay: boolean;
}

/** One window, or two where it spans midnight. */
export function alertWindows(trip: WallClock): AlertWindow[] {
  const asIfUtc = Date.parse(`${trip.localDate}T${trip.localTime}Z`);
  const first = wallClockAtOffset(asIfUtc, -SEARCH_WINDOW.default);
  const last = wallClockAtOffset(asIfUtc, SEARCH_WINDOW.default);
  return [...new Set([first.localDate, last.localDate])].map((date) => ({
    weekday: weekdayOf(date),
    earliest: date === first.localDate ? first.localTime : '00:00',
    latest: date === last.localDate ? last.localTime : '23:59',
    isTripDay: date === trip.localDate,
  }));
}

const WHAT_MATCHES = [
  'departAt',
  'fromLat',
  'fromLng',
  'toLat',
  'toLng',
  'womenOnly',
  'circleIds',
] as const;

/** A new trip, or one changed so that other routes or people may now find it. */
export function mayAlert({ before, after }: Change<TripRecord>): boolean {
  return (
    after.status === 'scheduled' &&
    (!before ||
      WHAT_MATCHES.some((name) => String(before[name]) !== String(after[name])))
  );
}

export function rideAlert(
  trip: TripRecord,
  { userId, routeId }: { userId: string; routeId: string },
): NoticeDraft {
  const { localDate, localTime, fromAddress, toAddress } = trip;
  return {
    userId,
    kind: 'ride_alert',
    actorId: trip.driverId,
    tripId: trip.id,
    details: {
      localDate,
      localTime,
      fromAddress,
      toAddress,
      routeId,
      scheduleId: trip.scheduleId ?? undefined,
    },
  };
}
