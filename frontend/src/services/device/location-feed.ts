// Location updates that go on while the phone is locked. `background-tasks.ts` receives them.
import {
  Accuracy,
  ActivityType,
  hasStartedLocationUpdatesAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
} from 'expo-location';
import { i18n } from '../i18n';

export const LOCATION_TASK = 'trip-location';
const FIX_EVERY_MS = 2000;

/**
 * Android refuses unless the app is in front. Started there, both systems keep
 * it going with only the "while using the app" permission.
 */
export function startLocationFeed(): Promise<void> {
  return startLocationUpdatesAsync(LOCATION_TASK, {
    accuracy: Accuracy.High,
    // The system can only wait for both a time and a distance; a ping needs either.
    timeInterval: FIX_EVERY_MS,
    distanceInterval: 0,
    activityType: ActivityType.AutomotiveNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: i18n.t('live.service.title'),
      notificationBody: i18n.t('live.service.body'),
    },
  });
}

export async function stopLocationFeed(): Promise<void> {
  if (await hasStartedLocationUpdatesAsync(LOCATION_TASK)) {
    await stopLocationUpdatesAsync(LOCATION_TASK);
  }
}
