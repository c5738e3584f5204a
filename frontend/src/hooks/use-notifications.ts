import { useEffect } from 'react';
import { Linking } from 'react-native';
import { reportError } from '../services/crash-reports';
import { LIVE_STATUS_URL } from '../services/device/live-status';
import { onNotificationOpened } from '../services/device/notifications';
import { setReminders } from '../services/notices/reminders';
import { useServerClock } from '../stores/clock.store';
import { useRides } from '../stores/live.store';
import { usePermissions } from '../stores/permissions.store';
import { useLanguage, useSettings } from '../stores/settings.store';
import { useOpenNotice } from './use-inbox';
import { useMe } from './use-me';
import { useMyTrips } from './use-trips';

/** Whether notices reach the user as notifications. */
export function useNotificationsOn(): boolean {
  const isWanted = useSettings((settings) => settings.wantsNotifications);
  const permission = usePermissions(({ notifications }) => notifications);
  return isWanted && permission === 'granted';
}

export function useMayRemindLate(): boolean {
  const isExact = usePermissions(({ remindsOnTime }) => remindsOnTime);
  return useNotificationsOn() && isExact === false;
}

/** Keeps a reminder waiting for each booked departure. */
export function useDepartureReminders(): void {
  const { id } = useMe();
  const upcoming = useMyTrips('upcoming').data;
  const isOn = useNotificationsOn();
  // Android keeps an alarm as inexact as it was set.
  const isExact = usePermissions(({ remindsOnTime }) => remindsOnTime);
  const language = useLanguage();
  const skewMinutes = useServerClock(({ skewMs }) =>
    Math.round(skewMs / 60_000),
  );
  useEffect(() => {
    if (upcoming) setReminders(id, upcoming).catch(reportError);
  }, [id, upcoming, isOn, isExact, language, skewMinutes]);
}

/** Opens the right screen for a tap on a notification or on the live status. */
export function useNotificationTaps(): void {
  const open = useOpenNotice();
  useEffect(() => {
    const openRide = ({ url }: { url?: string | null }): void => {
      const tripId = useRides.getState().rides[0]?.trip.id;
      if (url !== LIVE_STATUS_URL || !tripId) return;
      open({ destination: { name: 'ActiveTrip', params: { tripId } } });
    };
    let stopTaps: (() => void) | undefined;
    // A tap that launched the app must wait for the navigator's first render.
    const timer = setTimeout(() => {
      stopTaps = onNotificationOpened(open);
      void Linking.getInitialURL().then((url) => openRide({ url }));
    });
    const links = Linking.addEventListener('url', openRide);
    return () => {
      clearTimeout(timer);
      stopTaps?.();
      links.remove();
    };
  }, [open]);
}
