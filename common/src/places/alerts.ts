// Ride alerts: the search rule turned around, from a trip to the routes that want it.
import type { Instant, LocalTime, WallClock } from '../core/calendar.ts';
import type { RouteEnds } from '../core/point.ts';
import type { NoticeDraft } from '../inbox/notice.ts';
import type { Change } from '../trips/ledger.ts';
import type { TripRecord } from '../trips/records.ts';
import { isFindable, SEARCH_WINDOW } from '../trips/search.ts';
import { isSuggestedTo, type Viewer } from '../trust/visibility.ts';
import { minutesOn, suitsUsualTimes, type UsualTimes } from './usual-times.ts';

/** A saved route with its alert on. */
export interface WatchedRoute extends RouteEnds, UsualTimes {
  id: string;
  userId: string;
}

export interface NewRide extends TripRecord {
  driverCircleIds: string[];
  /** Whoever has asked for a seat knows of it already. */
  askedByIds: string[];
}

export interface AlertCandidate {
  ride: NewRide;
  route: WatchedRoute;
  owner: Viewer;
}

/** The usual times that could suit a trip: one span, or two across midnight. */
export function usualTimesNear(
  trip: WallClock,
): { earliest: LocalTime; latest: LocalTime }[] {
  const earliest = minutesOn(trip, -SEARCH_WINDOW.default).localTime;
  const latest = minutesOn(trip, SEARCH_WINDOW.default).localTime;
  return earliest < latest
    ? [{ earliest, latest }]
    : [
        { earliest, latest: '23:59' },
        { earliest: '00:00', latest },
      ];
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

/** What a user is told of once: a whole schedule, or a one-off trip. */
export function offerIdOf(trip: TripRecord): string {
  return trip.scheduleId ?? trip.id;
}

function isDue({ ride, route, owner }: AlertCandidate, now: Instant): boolean {
  return (
    !owner.isClosed &&
    !ride.askedByIds.includes(owner.id) &&
    isSuggestedTo(ride, owner, ride.driverCircleIds) &&
    isFindable(ride, route, owner.id, now) &&
    suitsUsualTimes(route, ride)
  );
}

/** For each user and offer, the soonest ride that one of their routes would find. */
export function dueAlerts(
  candidates: AlertCandidate[],
  now: Instant,
): AlertCandidate[] {
  const soonest = new Map<string, AlertCandidate>();
  for (const candidate of candidates.filter((one) => isDue(one, now))) {
    const key = `${candidate.owner.id} ${offerIdOf(candidate.ride)}`;
    if (candidate.ride.departAt < (soonest.get(key)?.ride.departAt ?? Infinity))
      soonest.set(key, candidate);
  }
  return [...soonest.values()];
}

export function rideAlert({ ride: trip, route }: AlertCandidate): NoticeDraft {
  const { localDate, localTime, fromAddress, toAddress } = trip;
  return {
    userId: route.userId,
    kind: 'ride_alert',
    actorId: trip.driverId,
    tripId: trip.id,
    details: {
      localDate,
      localTime,
      fromAddress,
      toAddress,
      routeId: route.id,
      scheduleId: trip.scheduleId ?? undefined,
    },
  };
}
