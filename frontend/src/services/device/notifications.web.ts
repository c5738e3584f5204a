// The browser's notifications, which last only while the page is open.
import { DAY } from '@carpool/common';
import type { Permission } from '../../stores/permissions.store';
import type {
  NotificationContent,
  OpenedNotification,
  TimedNotification,
} from './notification-content';

// iOS has no `Notification` in a browser tab, and Android's throws outside a service worker.
const IS_SUPPORTED =
  'Notification' in globalThis && !/Android/.test(navigator.userAgent);
// A longer timer would overflow and fire at once.
const LONGEST_TIMER_MS = 24 * DAY;

const shown = new Map<string, Notification>();
const listeners = new Set<(opened: OpenedNotification) => void>();
let timers: ReturnType<typeof setTimeout>[] = [];

export async function readNotificationPermission(): Promise<Permission> {
  if (!IS_SUPPORTED) return 'denied';
  const { permission } = Notification;
  return permission === 'default' ? 'undetermined' : permission;
}

export async function requestNotificationPermission(): Promise<void> {
  if (IS_SUPPORTED) await Notification.requestPermission();
}

export async function readExactAlarms(): Promise<boolean> {
  return true;
}

export async function requestExactAlarms(): Promise<void> {}

export async function showNotification(
  content: NotificationContent,
): Promise<void> {
  const { id, title, body } = content;
  const notification = new Notification(title, { body, tag: id });
  notification.onclick = () => {
    window.focus();
    notification.close();
    for (const listener of listeners) listener(content);
  };
  shown.set(id, notification);
}

export async function dismissNotification(id: string): Promise<void> {
  shown.get(id)?.close();
  shown.delete(id);
}

export async function dismissAllNotifications(): Promise<void> {
  await Promise.all([...shown.keys()].map(dismissNotification));
}

export async function replaceTimedNotifications(
  timed: TimedNotification[],
): Promise<void> {
  timers.forEach(clearTimeout);
  const now = Date.now();
  timers = timed
    .filter(({ at }) => at - now < LONGEST_TIMER_MS)
    .map((content) => setTimeout(showNotification, content.at - now, content));
}

export function onNotificationOpened(
  listener: (opened: OpenedNotification) => void,
): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
