import {
  isAboard,
  isOver,
  Refusal,
  type Trip,
  type TripRider,
} from '@carpool/common';
import type { UseQueryResult } from '@tanstack/react-query';
import { hasOverrun } from '../services/live/rides';
import { type Ride, useRides } from '../stores/live.store';
import { useMe } from './use-me';
import { useNow } from './use-now';
import { useTripRiders } from './use-requests';
import { useTrip } from './use-trips';

export type RideEnding = 'completed' | 'noSeat';

type RideState =
  | { ride: Ride }
  | { ending: RideEnding; trip?: Trip }
  | { waitingFor: UseQueryResult<Trip> | UseQueryResult<TripRider[]> };

function endingOf(
  trip: Trip,
  userId: string,
  now: number,
): RideEnding | undefined {
  if (!isAboard(trip, userId)) return 'noSeat';
  return isOver(trip) || hasOverrun(trip, now) ? 'completed' : undefined;
}

/** A trip as Active Trip shows it: under way, not so, or not yet known. */
export function useRide(tripId: string): RideState {
  const { id: userId } = useMe();
  const { now } = useNow();
  const trip = useTrip(tripId);
  // Only a started trip leads here, so a scheduled one is a cached copy from before its start.
  const started = trip.data?.status === 'scheduled' ? undefined : trip.data;
  const ending = started && endingOf(started, userId, now);
  const riders = useTripRiders(tripId, started !== undefined && !ending);
  // There offline even if this screen was never opened before.
  const followed = useRides(({ rides }) =>
    rides.find((ride) => ride.trip.id === tripId),
  );

  if (trip.error instanceof Refusal && trip.error.status === 404) {
    return { ending: 'noSeat' };
  }
  if (!started) return { waitingFor: trip };
  if (ending) return { ending, trip: started };
  const known = riders.data ?? followed?.riders;
  return known
    ? { ride: { trip: started, riders: known } }
    : { waitingFor: riders };
}
