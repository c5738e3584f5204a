import {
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
  readNotificationPermission,
  requestNotificationPermission,
} from './notifications';

async function readLocationAccess(): Promise<LocationAccess> {
  const { status } = await getForegroundPermissionsAsync();
  if (status !== 'granted')
    return status === 'denied' ? 'denied' : 'undetermined';
  return (await hasServicesEnabledAsync()) ? 'granted' : 'off';
}

/** They can change behind the app's back, so call it on each return to the front. */
export async function readPermissions(): Promise<void> {
  const [location, notifications] = await Promise.all([
    readLocationAccess(),
    readNotificationPermission(),
  ]);
  usePermissions.setState({ location, notifications });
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

/** Asks the phone, and points to Settings if it says no. `reason` is what location is for. */
export async function askForLocation(reason: string): Promise<boolean> {
  await requestForegroundPermissionsAsync();
  await readPermissions();
  const { location } = usePermissions.getState();
  if (location === 'granted') return true;
  const title =
    location === 'off' ? 'live.switchOnLocation' : 'live.allowLocation';
  void offerSettings(i18n.t(title), reason);
  return false;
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
