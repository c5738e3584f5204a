import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptOnPhone } from './storage';

/** What this phone has already brought to its user's attention. */
interface Told {
  /** Notices, newest first. */
  ids: string[];
  /** They were told that reminders may come late, and let it be. */
  acceptsLateReminders: boolean;
}

export const useTold = create<Told>()(
  persist(
    (): Told => ({ ids: [], acceptsLateReminders: false }),
    keptOnPhone('told'),
  ),
);
