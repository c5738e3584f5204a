import type { LatLng } from '@carpool/common';
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

/** Indoors, a phone may wait for a fix without end. */
const PATIENCE_MS = 15_000;
/** Without `maximumAge`, the web version returns its first fix for ever. */
const FRESH_FIX = { accuracy: Accuracy.High, maximumAge: 0 };

/** One foreground fix. It asks for permission if that is still open. */
export async function currentLocation(): Promise<
  LatLng | 'denied' | 'unavailable'
> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
    const { coords } = await Promise.race([
      getCurrentPositionAsync(FRESH_FIX),
      new Promise<never>((_, reject) => {
        timer = setTimeout(reject, PATIENCE_MS);
      }),
    ]);
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
