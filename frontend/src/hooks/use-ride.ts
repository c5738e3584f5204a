import { isAboard, Refusal, type Trip, type TripRider } from '@carpool/common';
import type { UseQueryResult } from '@tanstack/react-query';
import { hasOverrun } from '../services/live/rides';
import { type Ride, useRides } from '../stores/live.store';
import { useMe } from './use-me';
import { useNow } from './use-now';
import { useTripRiders } from './use-requests';
import { useTrip } from './use-trips';

export type RideEnding = 'scheduled' | 'completed' | 'cancelled' | 'noSeat';

type RideState =
  | { ride: Ride }
  | { ending: RideEnding; trip?: Trip }
  | { waitingFor: UseQueryResult<Trip> | UseQueryResult<TripRider[]> };

function endingOf(
  trip: Trip,
  userId: string,
  now: number,
): RideEnding | undefined {
  if (trip.status === 'cancelled') return trip.status;
  if (!isAboard(trip, userId)) return 'noSeat';
  if (trip.status !== 'active') return trip.status;
  return hasOverrun(trip, now) ? 'completed' : undefined;
}

/** A trip as Active Trip shows it: under way, not so, or not yet known. */
export function useRide(tripId: string): RideState {
  const { id: userId } = useMe();
  const { now } = useNow();
  const trip = useTrip(tripId);
  const ending = trip.data && endingOf(trip.data, userId, now);
  const riders = useTripRiders(tripId, trip.data !== undefined && !ending);
  // There offline even if this screen was never opened before.
  const followed = useRides(({ rides }) =>
    rides.find((ride) => ride.trip.id === tripId),
  );

  if (trip.error instanceof Refusal && trip.error.status === 404) {
    return { ending: 'noSeat' };
  }
  // Just after Start, the cached trip is still the scheduled one.
  const isCatchingUp = ending === 'scheduled' && trip.isFetching;
  if (!trip.data || isCatchingUp) return { waitingFor: trip };
  if (ending) return { ending, trip: trip.data };
  const known = riders.data ?? followed?.riders;
  return known
    ? { ride: { trip: trip.data, riders: known } }
    : { waitingFor: riders };
}
