import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptOnPhone } from './storage';

/** The latest notices that this phone announced, so that none is announced twice. */
export const useTold = create<{ ids: string[] }>()(
  persist((): { ids: string[] } => ({ ids: [] }), keptOnPhone('told')),
);
