// The points that an account last picked. They stay on the phone.
import { isSameSpot, type Point, toPoint } from '@carpool/common';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSession } from '../stores/session.store';
import { accountKey } from './saved-session';

const KEPT = 8;

const keyOf = (userId: string): string => accountKey(userId, 'recent-places');

export async function readRecentPlaces(userId: string): Promise<Point[]> {
  return JSON.parse((await AsyncStorage.getItem(keyOf(userId))) ?? '[]');
}

export async function addRecentPlace(
  userId: string,
  point: Point,
): Promise<void> {
  const others = (await readRecentPlaces(userId)).filter(
    (other) => !isSameSpot(other, point),
  );
  // Sign-out may have wiped the account's keys meanwhile.
  if (useSession.getState().user?.id !== userId) return;
  await AsyncStorage.setItem(
    keyOf(userId),
    JSON.stringify([toPoint(point), ...others].slice(0, KEPT)),
  );
}

export function clearRecentPlaces(userId: string): Promise<void> {
  return AsyncStorage.removeItem(keyOf(userId));
}
