import type { LiveStatus } from '../device/live-status';
import type { NotificationContent } from '../device/notification-content';

export interface Notifier {
  /** Shows a notification, if this phone is that user's and they want them. */
  notify(userId: string, payload: NotificationContent): Promise<void>;
  updateLiveStatus(tripId: string, state: LiveStatus): Promise<void>;
  endLiveStatus(tripId: string): Promise<void>;
}
