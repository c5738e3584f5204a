// Not through expo-location, whose web watch mixes its own ids with the browser's and goes silent.
import { useOwnFix } from '../../stores/live.store';
import { recordOwnFix } from './own-fix';

let watchId: number | undefined;

export async function startLocationFeed(): Promise<void> {
  await stopLocationFeed();
  watchId = navigator.geolocation.watchPosition(
    recordOwnFix,
    () => useOwnFix.setState({ fix: undefined }),
    { enableHighAccuracy: true },
  );
}

export async function stopLocationFeed(): Promise<void> {
  if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
  watchId = undefined;
}
