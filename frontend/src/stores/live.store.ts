import type { Fix, Instant, Trip, TripRider } from '@carpool/common';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptOnPhone } from './storage';

/** An active trip that the user drives or holds a seat on. */
export interface Ride {
  trip: Trip;
  riders: TripRider[];
}

interface Rides {
  /** The one that started last comes first. */
  rides: Ride[];
  /** Trips on which the user chose to stop sharing. */
  hiddenOn: string[];
}

export const NO_RIDES: Rides = { rides: [], hiddenOn: [] };

/** Kept, so that a phone that restarts with no network still knows when to stop. */
export const useRides = create<Rides>()(
  persist(() => NO_RIDES, keptOnPhone('rides')),
);

export interface Position extends Fix {
  /** By this phone's clock, as the sender's may be wrong. */
  arrivedAt: Instant;
}

export type Positions = Record<string, Position | undefined>;

/** By trip, then by user. In memory only. */
export const usePositions = create<Record<string, Positions | undefined>>(
  () => ({}),
);

/** Without a fix, the user's marker goes. */
export function setPosition(tripId: string, userId: string, fix?: Fix): void {
  usePositions.setState((trips) => ({
    [tripId]: {
      ...trips[tripId],
      [userId]: fix && { ...fix, arrivedAt: Date.now() },
    },
  }));
}

/** The phone's own latest fix, while the location feed runs. */
export const useOwnFix = create<{ fix?: Fix }>(() => ({}));
