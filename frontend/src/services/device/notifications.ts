// The phone's own notifications. Nothing here reaches a push service.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Permission } from '../../stores/permissions.store';
import { i18n } from '../i18n';
import type {
  NotificationContent,
  OpenedNotification,
  TimedNotification,
} from './notification-content';

const CHANNEL = 'trips';
/** iOS rounds a date down to the second, and throws if that has passed. */
const SOONEST_MS = 2000;

// Without a handler, nothing shows while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('notices.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Not by `granted`, which Android 13 leaves true for an app whose notifications are switched off. */
function toPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Permission {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export async function readNotificationPermission(): Promise<Permission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

export async function requestNotificationPermission(): Promise<void> {
  // Android 13 shows its prompt only once the app has a channel.
  await ensureChannel();
  await Notifications.requestPermissionsAsync();
}

/** Always true on iOS. Android 14 and later start with no. */
export async function readExactAlarms(): Promise<boolean> {
  return (await Notifications.getExactAlarmPermissionsAsync()).granted;
}

/** Opens the system's own switch, and waits for the user to come back. */
export async function requestExactAlarms(): Promise<void> {
  await Notifications.requestExactAlarmPermissionsAsync();
}

function schedule(
  { id, title, body, destination, noticeId }: NotificationContent,
  trigger: Notifications.NotificationTriggerInput,
): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { destination, noticeId } },
    trigger,
  });
}

export async function showNotification(
  content: NotificationContent,
): Promise<void> {
  await ensureChannel();
  await schedule(content, { channelId: CHANNEL });
}

export function dismissNotification(id: string): Promise<void> {
  return Notifications.dismissNotificationAsync(id);
}

export function dismissAllNotifications(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}

export async function replaceTimedNotifications(
  timed: TimedNotification[],
): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await ensureChannel();
  for (const content of timed) {
    await schedule(content, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: Math.max(content.at, Date.now() + SOONEST_MS),
      channelId: CHANNEL,
    });
  }
}

/** Also tells of the tap that launched the app. Returns the function that stops listening. */
export function onNotificationOpened(
  listener: (opened: OpenedNotification) => void,
): () => void {
  const open = (response: Notifications.NotificationResponse | null): void => {
    const data = response?.notification.request.content.data;
    if (!data?.destination) return;
    Notifications.clearLastNotificationResponse();
    listener(data as OpenedNotification);
  };
  open(Notifications.getLastNotificationResponse());
  const taps = Notifications.addNotificationResponseReceivedListener(open);
  return () => taps.remove();
}
