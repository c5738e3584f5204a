import {
  useDepartureReminders,
  useNotificationTaps,
} from '../hooks/use-notifications';
import { usePlaces } from '../hooks/use-places';
import { useSavedRoutes } from '../hooks/use-saved-routes';
import { useServerSync } from '../hooks/use-server-sync';
import { useMyTrips } from '../hooks/use-trips';
import { useVehicles } from '../hooks/use-vehicles';

/** Loads these lists before anyone opens them, so that they are there offline. */
function useOfflineLists(): void {
  useMyTrips('upcoming');
  useMyTrips('active');
  useMyTrips('past');
  usePlaces();
  useSavedRoutes();
  useVehicles();
}

/** What the screens need for as long as someone is signed in, whichever one shows. */
export function SignedInTasks(): null {
  useServerSync();
  useOfflineLists();
  useDepartureReminders();
  useNotificationTaps();
  return null;
}
