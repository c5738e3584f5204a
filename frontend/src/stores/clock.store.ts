import {
  type Instant,
  type WallClock,
  wallClockAtOffset,
} from '@carpool/common';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptOnPhone } from './storage';

/** What the server last said of the time, since a phone's clock or zone may be wrong. */
interface ServerClock {
  skewMs: number;
  offsetMinutes: number;
}

export interface CairoNow extends WallClock {
  now: Instant;
}

export const useServerClock = create<ServerClock>()(
  persist(() => ({ skewMs: 0, offsetMinutes: 120 }), keptOnPhone('clock')),
);

export function cairoNow(clock = useServerClock.getState()): CairoNow {
  const now = Date.now() + clock.skewMs;
  return { now, ...wallClockAtOffset(now, clock.offsetMinutes) };
}
