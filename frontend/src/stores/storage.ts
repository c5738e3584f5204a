import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** Raise it, with a migration, when the shape of anything kept on the phone changes. */
export const CACHE_VERSION = 1;

/** Options for a zustand store that survives restarts. `startApp` loads it. */
export function keptOnPhone<State>(name: string): PersistOptions<State> {
  return {
    name,
    version: CACHE_VERSION,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  };
}
