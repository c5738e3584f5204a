import type { LiveStatus } from '../device/live-status';
import type { Notifier } from './notifier';
import { notifyUser } from './notify-user';

export interface LocalNotifier extends Notifier {
  /** In order. One with no `state` is an end. */
  liveStatusCalls: { tripId: string; state?: LiveStatus }[];
}

/** Shows notifications, and only records what the lock screen would show. */
export function createLocalNotifier(): LocalNotifier {
  const liveStatusCalls: LocalNotifier['liveStatusCalls'] = [];
  return {
    liveStatusCalls,
    notify: notifyUser,
    updateLiveStatus: async (tripId, state) =>
      void liveStatusCalls.push({ tripId, state }),
    endLiveStatus: async (tripId) => void liveStatusCalls.push({ tripId }),
  };
}
