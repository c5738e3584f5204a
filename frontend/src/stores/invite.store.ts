import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptOnPhone } from './storage';

/** The code of an opened link, kept through signing in and the reload that a new language needs. */
export const usePendingInvite = create<{ inviteCode: string | null }>()(
  persist(() => ({ inviteCode: null as string | null }), keptOnPhone('invite')),
);
