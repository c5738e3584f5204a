// Sends the phone's position to its rides, and runs the location feed only while there is one to send it to.
import { type Fix, isPingDue } from '@carpool/common';
import pLimit from 'p-limit';
import { setPosition, useOwnFix, useRides } from '../../stores/live.store';
import { usePermissions } from '../../stores/permissions.store';
import { realtime } from '../backend';
import { startLocationFeed, stopLocationFeed } from '../device/location-feed';
import { dropOverrunRides } from './rides';

const TICK_MS = 1000;

const inTurn = pLimit(1);

function sharedTripIds(): string[] {
  const { rides, hiddenOn } = useRides.getState();
  if (usePermissions.getState().location !== 'granted') return [];
  return rides
    .map(({ trip }) => trip.id)
    .filter((id) => !hiddenOn.includes(id));
}

export function endLocationFeed(): Promise<void> {
  return inTurn(async () => {
    await stopLocationFeed();
    useOwnFix.setState({ fix: undefined });
  });
}

/** A rider's choice, for one trip. */
export function setSharing(
  tripId: string,
  userId: string,
  isOn: boolean,
): void {
  const others = useRides.getState().hiddenOn.filter((id) => id !== tripId);
  useRides.setState({ hiddenOn: isOn ? others : [...others, tripId] });
  if (isOn) return;
  realtime.stopSharing(tripId);
  setPosition(tripId, userId);
}

/** Returns the function that stops it. */
export function sharePosition(userId: string): () => void {
  let last: Fix | undefined;
  let timer: ReturnType<typeof setInterval> | undefined;
  /** Unknown at first, as an earlier run of the app may have left it on. */
  let isFeedOn: boolean | undefined;

  function tick(): void {
    dropOverrunRides();
    const { fix } = useOwnFix.getState();
    const now = Date.now();
    if (!fix || !isPingDue(fix, last, now)) return;
    last = { ...fix, ts: now };
    for (const tripId of sharedTripIds()) {
      realtime.ping({ ...last, tripId });
      setPosition(tripId, userId, last);
    }
  }

  function adjust(): void {
    clearInterval(timer);
    if (useRides.getState().rides.length) timer = setInterval(tick, TICK_MS);
    const isWanted = sharedTripIds().length > 0;
    if (isWanted === isFeedOn) return;
    isFeedOn = isWanted;
    last = undefined;
    (isWanted ? inTurn(startLocationFeed) : endLocationFeed()).catch(() => {
      // Android refuses from the background. Coming to the front reads the permissions, which tries again.
      isFeedOn = undefined;
    });
  }

  dropOverrunRides();
  adjust();
  const stops = [
    useRides.subscribe(adjust),
    usePermissions.subscribe(adjust),
    // Timers may sleep in the background; fixes keep coming.
    useOwnFix.subscribe(tick),
  ];
  return () => {
    clearInterval(timer);
    stops.forEach((stop) => stop());
  };
}
