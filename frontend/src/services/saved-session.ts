import type { User } from '@carpool/common';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSession } from '../stores/session.store';
import { useSettings } from '../stores/settings.store';
import { tokenStore } from './token-store';

const ACCOUNT_PREFIX = 'account:';

/** An AsyncStorage key for one account's data, which sign-out wipes. */
export function accountKey(userId: string, name: string): string {
  return `${ACCOUNT_PREFIX}${userId}:${name}`;
}

export async function restoreSession(): Promise<void> {
  const [token] = await Promise.all([
    tokenStore.read(),
    useSession.persist.rehydrate(),
  ]);
  // A token with no user is a sign-up left half done, or a keychain that outlived the app.
  const { user } = useSession.getState();
  useSession.setState(token && user ? { token } : { token: null, user: null });
}

export async function saveSession(
  token: string,
  user: User | null,
): Promise<void> {
  await tokenStore.save(token);
  useSession.setState({ token, user });
}

export async function forgetSession(): Promise<void> {
  useSession.setState({ token: null, user: null });
  useSettings.setState({ role: 'passenger' });
  await tokenStore.clear();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => key.startsWith(ACCOUNT_PREFIX)),
  );
}
