import type { User } from '@carpool/common';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptOnPhone } from './storage';

interface Session {
  token: string | null;
  /** Null until the profile is saved. */
  user: User | null;
}

export const useSession = create<Session>()(
  persist((): Session => ({ token: null, user: null }), {
    ...keptOnPhone('session'),
    // The token is kept in the secure store instead.
    partialize: ({ user }) => ({ token: null, user }),
  }),
);
