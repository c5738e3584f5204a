import {
  enableNetworkProviderAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Linking, Platform } from 'react-native';
import { askToConfirm } from '../../stores/confirmation.store';
import {
  type LocationAccess,
  usePermissions,
} from '../../stores/permissions.store';
import { useSettings } from '../../stores/settings.store';
import { i18n } from '../i18n';
import {
  readExactAlarms,
  readNotificationPermission,
  requestExactAlarms,
  requestNotificationPermission,
} from './notifications';

async function readLocationAccess(): Promise<LocationAccess> {
  const { status, ios, android } = await getForegroundPermissionsAsync();
  if (status !== 'granted')
    return status === 'denied' ? 'denied' : 'undetermined';
  if (!(await hasServicesEnabledAsync())) return 'off';
  const isApproximate =
    ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'granted';
}

/** They can change behind the app's back, so call it on each return to the front. */
export async function readPermissions(): Promise<void> {
  const [location, notifications, remindsOnTime] = await Promise.all([
    readLocationAccess(),
    readNotificationPermission(),
    readExactAlarms(),
  ]);
  usePermissions.setState({ location, notifications, remindsOnTime });
}

/** A page can't open the browser's settings, so there it only says where to go. */
async function offerSettings(title: string, reason: string): Promise<void> {
  const place = Platform.OS === 'web' ? 'browser' : 'phone';
  const agreed = await askToConfirm({
    title,
    message: `${reason} ${i18n.t(`live.settings.${place}.hint`)}`,
    action: i18n.t(`live.settings.${place}.action`),
  });
  if (agreed)
    await (place === 'phone' ? Linking.openSettings() : readPermissions());
}

/** Names what the user has to do about it. */
export function locationRemedy(access: LocationAccess | undefined): string {
  if (access === 'off') return i18n.t('live.switchOnLocation');
  return i18n.t(
    access === 'approximate' ? 'live.allowPrecise' : 'live.allowLocation',
  );
}

/** Asks the phone, and points to Settings if it says no. `reason` is what location is for. */
export async function askForLocation(reason: string): Promise<boolean> {
  await requestForegroundPermissionsAsync();
  // Android's page for the app has no such switch, but it has a dialog, which rejects on a no.
  if ((await readLocationAccess()) === 'off') {
    await enableNetworkProviderAsync().catch(() => undefined);
  }
  await readPermissions();
  const { location } = usePermissions.getState();
  if (location !== 'granted')
    void offerSettings(locationRemedy(location), reason);
  return location === 'granted';
}

export async function allowExactReminders(): Promise<void> {
  await requestExactAlarms();
  await readPermissions();
}

export async function turnOnNotifications(): Promise<void> {
  const wasDenied = usePermissions.getState().notifications === 'denied';
  useSettings.setState({ wantsNotifications: true });
  await requestNotificationPermission();
  await readPermissions();
  // Someone who has just said no to the phone is not asked again.
  if (wasDenied && usePermissions.getState().notifications === 'denied') {
    await offerSettings(i18n.t('notices.turnOn'), i18n.t('notices.why'));
  }
}

export function mayNotify(): boolean {
  return (
    useSettings.getState().wantsNotifications &&
    usePermissions.getState().notifications === 'granted'
  );
}
