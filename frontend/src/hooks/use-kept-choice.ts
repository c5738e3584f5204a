import { awaitsDecision, type KeptTrip } from '@carpool/common';
import { useState } from 'react';

export interface KeptChoice {
  trips: KeptTrip[];
  /** Those that are to follow their schedule. */
  tripIds: string[];
  setTicked: (tripId: string, isTicked: boolean) => void;
}

/** A trip that the driver changed alone, or has `leftBefore`, is meant to differ, so it starts unticked. */
export function useKeptChoice(
  trips: KeptTrip[],
  leftBefore: KeptTrip[] = [],
): KeptChoice {
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const startsTicked = (trip: KeptTrip): boolean =>
    awaitsDecision(trip) &&
    !leftBefore.some(({ tripId }) => tripId === trip.tripId);
  return {
    trips,
    tripIds: trips
      .filter(
        (trip) =>
          trip.align !== 'none' && (ticks[trip.tripId] ?? startsTicked(trip)),
      )
      .map(({ tripId }) => tripId),
    setTicked: (tripId, isTicked) => setTicks({ ...ticks, [tripId]: isTicked }),
  };
}
