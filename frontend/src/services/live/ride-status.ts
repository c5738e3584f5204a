// A ride in words, for the lock screen and the top of Active Trip.
import {
  MARKER_STALE_AFTER,
  MINUTE,
  nextStopFor,
  wallClockAtOffset,
} from '@carpool/common';
import { cairoNow, useServerClock } from '../../stores/clock.store';
import {
  type Position,
  type Ride,
  usePositions,
  useRides,
} from '../../stores/live.store';
import { usePermissions } from '../../stores/permissions.store';
import { useSettings } from '../../stores/settings.store';
import { formatTime } from '../../utils/format';
import { formatAddress } from '../addresses';
import type { LiveStatus } from '../device/live-status';
import { i18n } from '../i18n';
import { notifier } from '../notices/chosen-notifier';

const TICK_MS = 10_000;

export function isStale(position: Position, now: number): boolean {
  return now - position.arrivedAt >= MARKER_STALE_AFTER;
}

/** `car` is the driver's position. A stale one gives no minutes. */
export function wordNextStop(
  { trip, riders }: Ride,
  userId: string,
  car: Position | undefined,
  now: number,
): { next: string; minutes?: number } {
  const known = car && !isStale(car, now) ? car : undefined;
  const { rider, point, minutes } = nextStopFor(userId, trip, riders, known);
  const own = rider?.passenger.id === userId ? 'ownPickup' : 'pickup';
  const next = i18n.t(`live.next.${rider ? own : 'destination'}`, {
    name: rider?.passenger.displayName,
    address: formatAddress(point.address),
  });
  return { next, minutes };
}

function timeIn(minutes: number): string {
  const { offsetMinutes } = useServerClock.getState();
  const at = wallClockAtOffset(
    cairoNow().now + minutes * MINUTE,
    offsetMinutes,
  );
  return formatTime(at.localTime, useSettings.getState().language);
}

function liveStatusOf(ride: Ride, userId: string): LiveStatus {
  const { id, driverId, seatsTaken, seats } = ride.trip;
  const car = usePositions.getState()[id]?.[driverId];
  const { next, minutes } = wordNextStop(ride, userId, car, Date.now());
  const time = minutes ? timeIn(minutes) : '';
  return {
    status: i18n.t('trips.status.active'),
    next,
    time,
    eta: time && i18n.t('live.etaAt', { time }),
    seats: i18n.t('trips.seatsTaken', { taken: seatsTaken, seats }),
    isRtl: i18n.language === 'ar',
  };
}

/** Keeps the lock screen on the latest ride. Returns the function that stops it. */
export function showRideStatus(userId: string): () => void {
  let tripId = useRides.getState().rides[0]?.trip.id;
  let shown: string | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  // Either system refuses if the user has switched the feature off, which is theirs to do.
  const ignoreRefusal = (): void => undefined;

  function update(): void {
    clearTimeout(timer);
    const [ride] = useRides.getState().rides;
    if (tripId && tripId !== ride?.trip.id) {
      notifier.endLiveStatus(tripId).catch(ignoreRefusal);
      shown = undefined;
    }
    tripId = ride?.trip.id;
    if (!ride) return;
    timer = setTimeout(update, TICK_MS);
    const status = liveStatusOf(ride, userId);
    if (shown === JSON.stringify(status)) return;
    shown = JSON.stringify(status);
    notifier.updateLiveStatus(ride.trip.id, status).catch(ignoreRefusal);
  }

  update();
  const stops = [
    useRides.subscribe(update),
    usePositions.subscribe(update),
    // Read on each return to the front, the only place where iOS starts a Live Activity.
    usePermissions.subscribe(() => {
      shown = undefined;
      update();
    }),
  ];
  return () => {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}
