// Server data in memory, and the part of it that stays readable offline.
import { DAY, Refusal } from '@carpool/common';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { useSession } from '../stores/session.store';
import { CACHE_VERSION } from '../stores/storage';
import { accountKey } from './saved-session';

/** The first part of a query key. Writes and socket events refresh whole groups. */
export type QueryGroup =
  | 'me'
  | 'clock'
  | 'trips'
  | 'search'
  | 'requests'
  | 'schedules'
  | 'standing-seats'
  | 'vehicles'
  | 'places'
  | 'routes'
  | 'trust'
  | 'inbox'
  | 'geo';

/** All that a change of seats or trips can make stale. */
export const RIDE_GROUPS: QueryGroup[] = [
  'trips',
  'search',
  'requests',
  'schedules',
  'standing-seats',
];

/** A query's `meta`, to keep its data on the phone. */
export const KEPT_OFFLINE = { keptOffline: true };

/** A query's `refetchInterval`, for what has no Retry: a link can die and return with the phone never going offline. */
export function untilLoaded({
  state,
}: {
  state: { data: unknown };
}): number | false {
  return state.data === undefined && 3000;
}

export async function refreshGroups(
  client: QueryClient,
  groups: QueryGroup[],
): Promise<void> {
  await Promise.all(
    groups.map((group) => client.invalidateQueries({ queryKey: [group] })),
  );
}

export function createQueryCache(
  userId: string | undefined,
): Pick<PersistQueryClientProviderProps, 'client' | 'persistOptions'> {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 15_000,
        gcTime: DAY,
        retry: (failures, error) =>
          failures < 1 && !(error instanceof Refusal && error.status < 500),
      },
      // A write fails at once, and is never sent later behind the user's back.
      mutations: { networkMode: 'always' },
    },
  });
  const persister = createAsyncStoragePersister({
    key: accountKey(userId ?? '', 'queries'),
    storage: {
      ...AsyncStorage,
      // Saving is throttled, so one may come due after sign-out has wiped the cache.
      setItem: async (key, value) => {
        if (userId && useSession.getState().user?.id === userId) {
          await AsyncStorage.setItem(key, value);
        }
      },
    },
  });
  return {
    client,
    persistOptions: {
      persister,
      maxAge: Infinity,
      buster: String(CACHE_VERSION),
      dehydrateOptions: {
        // A failed refresh leaves the last good data in place, which is still worth keeping.
        shouldDehydrateQuery: ({ meta, state }) =>
          Boolean(meta?.keptOffline) && state.data !== undefined,
        shouldDehydrateMutation: () => false,
      },
    },
  };
}
