import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptOnPhone } from './storage';

const REMEMBERED = 40;

/** The latest questions about a holiday to which the driver said that nothing changes. */
export const useAnswered = create<{ keys: string[] }>()(
  persist((): { keys: string[] } => ({ keys: [] }), keptOnPhone('answered')),
);

export function markAnswered(key: string): void {
  useAnswered.setState(({ keys }) => ({
    keys: [...keys, key].slice(-REMEMBERED),
  }));
}
