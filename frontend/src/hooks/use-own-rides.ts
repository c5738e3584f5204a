import type { Schedule, Trip } from '@carpool/common';
import { useMe } from './use-me';
import { useSchedules } from './use-schedules';
import { useMyTrips } from './use-trips';

export interface OwnRides {
  /** Newest first. */
  schedules: Schedule[];
  /** The coming ones that have loaded, soonest first. */
  trips: Trip[];
}

/** What the user already offers as a driver. */
export function useOwnRides(): OwnRides {
  const { id } = useMe();
  return {
    schedules: useSchedules().data ?? [],
    trips: (useMyTrips('upcoming').data ?? []).filter(
      ({ driver, status }) => driver.id === id && status === 'scheduled',
    ),
  };
}
