import { useSession } from '../../stores/session.store';
import type { NotificationContent } from '../device/notification-content';
import { showNotification } from '../device/notifications';
import { mayNotify } from '../device/permissions';

/** `Notifier.notify`, for both versions. */
export async function notifyUser(
  userId: string,
  payload: NotificationContent,
): Promise<void> {
  if (userId === useSession.getState().user?.id && mayNotify()) {
    await showNotification(payload);
  }
}
