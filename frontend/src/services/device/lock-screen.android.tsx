import { AUTO_COMPLETE_AFTER } from '@carpool/common';
import { Column, Text } from '@expo/ui/jetpack-compose';
import {
  AndroidImportance,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { createCustomNotification } from 'expo-widgets';
import { i18n } from '../i18n';
import {
  LIVE_STATUS_URL,
  type LiveStatus,
  type LockScreen,
} from './live-status';

const CHANNEL = 'trip-status';

// The layout is run apart from the app, from its source text: it sees only its props and @expo/ui.
const notification = createCustomNotification(
  'TripStatus',
  (trip: LiveStatus, system) => {
    'widget';
    const color = system.colorScheme === 'dark' ? '#f2f2f2' : '#000000';
    const headline = [trip.status, trip.time, trip.seats]
      .filter(Boolean)
      .join(' | ');
    return {
      collapsed: (
        <Column>
          <Text color={color} style={{ fontWeight: 'bold' }} maxLines={1}>
            {headline}
          </Text>
          <Text color={color} maxLines={1}>
            {trip.next}
          </Text>
        </Column>
      ),
    };
  },
);

/** An ongoing notification. Posting with the same id replaces it without a sound. */
export const lockScreen: LockScreen = {
  async show(status) {
    // The library's own channel is of low importance, which a lock screen may hide.
    await setNotificationChannelAsync(CHANNEL, {
      name: i18n.t('live.title'),
      importance: AndroidImportance.DEFAULT,
      sound: null,
      showBadge: false,
    });
    await notification.post(status, {
      id: 'trip',
      channelId: CHANNEL,
      title: status.status,
      text: status.next,
      ongoing: true,
      url: LIVE_STATUS_URL,
      // In case the app is killed and never ends it.
      timeoutAfter: AUTO_COMPLETE_AFTER,
    });
  },
  clear: () => notification.cancelAll(),
};
