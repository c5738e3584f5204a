import {
  useDepartureReminders,
  useNotificationTaps,
} from '../hooks/use-notifications';
import { useServerSync } from '../hooks/use-server-sync';
import { useMyTrips } from '../hooks/use-trips';

/** Loads these lists before anyone opens them, so that they are there offline. */
function useOfflineLists(): void {
  useMyTrips('upcoming');
  useMyTrips('active');
  useMyTrips('past');
}

/** What the screens need for as long as someone is signed in, whichever one shows. */
export function SignedInTasks(): null {
  useServerSync();
  useOfflineLists();
  useDepartureReminders();
  useNotificationTaps();
  return null;
}
