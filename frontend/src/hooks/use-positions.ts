import type { Instant } from '@carpool/common';
import { useEffect, useState } from 'react';
import { type Positions, usePositions } from '../stores/live.store';

const NOBODY: Positions = {};
const TICK_MS = 1000;

/** Everyone's position on a trip, and the phone's time to age them by. It redraws often, so call it in a leaf. */
export function useTripPositions(tripId: string): {
  positions: Positions;
  now: Instant;
} {
  const positions = usePositions((trips) => trips[tripId] ?? NOBODY);
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return { positions, now };
}
