import pLimit from 'p-limit';
import { lockScreen } from '../device/lock-screen';
import type { Notifier } from './notifier';
import { notifyUser } from './notify-user';

export function createPhoneNotifier(): Notifier {
  const inTurn = pLimit(1);
  /** Unknown after a restart, when any trip's end clears what is left. */
  let shownTripId: string | undefined;
  return {
    notify: notifyUser,
    updateLiveStatus: (tripId, state) =>
      inTurn(() => {
        shownTripId = tripId;
        return lockScreen.show(state);
      }),
    endLiveStatus: (tripId) =>
      inTurn(async () => {
        if ((shownTripId ?? tripId) !== tripId) return;
        shownTripId = undefined;
        await lockScreen.clear();
      }),
  };
}
