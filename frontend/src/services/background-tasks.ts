// What the system may run with no screen open. Tasks must be defined as the bundle loads.
import { BackgroundTaskResult } from 'expo-background-task';
import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { useOwnFix } from '../stores/live.store';
import { useSession } from '../stores/session.store';
import { CHECK_TASK } from './device/background-check';
import { LOCATION_TASK } from './device/location-feed';
import { recordOwnFix } from './device/own-fix';
import { announceMissed } from './notices/announcer';
import { setReminders } from './notices/reminders';
import { startApp } from './start-app';
import { fetchMyTrips } from './trips-service';

const TIMER_WINDOW_MS = 100;

defineTask<{ locations?: LocationObject[] } | null>(
  LOCATION_TASK,
  async ({ data }) => {
    await startApp();
    // Of a delayed batch, only the latest is still where the phone is. An error brings none.
    const latest = data?.locations?.at(-1);
    if (latest) recordOwnFix(latest);
    else useOwnFix.setState({ fix: undefined });
    // In the background, Android runs timers only during a task, and the socket needs them to reconnect.
    await new Promise((resume) => setTimeout(resume, TIMER_WINDOW_MS));
  },
);

defineTask(CHECK_TASK, async () => {
  await startApp();
  const { user } = useSession.getState();
  if (!user) return BackgroundTaskResult.Success;
  try {
    await announceMissed(user.id);
    await setReminders(user.id, (await fetchMyTrips('upcoming')).items);
    return BackgroundTaskResult.Success;
  } catch {
    return BackgroundTaskResult.Failed;
  }
});
