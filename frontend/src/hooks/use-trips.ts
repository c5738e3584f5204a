import type {
  Page,
  SearchInput,
  Trip,
  TripInput,
  TripScope,
} from '@carpool/common';
import {
  type InfiniteData,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { KEPT_OFFLINE, RIDE_GROUPS } from '../services/query-cache';
import {
  actOnTrip,
  changeTrip,
  fetchMyTrips,
  fetchTrip,
  postTrip,
  searchTrips,
  type TripAction,
} from '../services/trips-service';
import { type Paged, usePaged } from './use-paged';
import { useWrite, type Write } from './use-write';

export function useMyTrips(scope: TripScope): Paged<Trip> {
  return usePaged(
    ['trips', 'mine', scope],
    (cursor) => fetchMyTrips(scope, cursor),
    {
      meta: KEPT_OFFLINE,
    },
  );
}

/** Waits until `search` is given. */
export function useTripSearch(search: SearchInput | undefined): Paged<Trip> {
  return usePaged(
    ['search', 'trips', search],
    (cursor) => searchTrips(search as SearchInput, cursor),
    {
      enabled: search !== undefined,
      staleTime: 0,
    },
  );
}

/** Shows a list's copy of the trip at once, and offline. */
export function useTrip(id: string): UseQueryResult<Trip> {
  const queries = useQueryClient();
  const listed = (): Trip | undefined =>
    [
      ['trips', 'mine'],
      ['search', 'trips'],
    ]
      .flatMap((queryKey) =>
        queries.getQueriesData<InfiniteData<Page<Trip>>>({ queryKey }),
      )
      .flatMap(([, data]) => data?.pages ?? [])
      .flatMap((page) => page.items)
      .find((trip) => trip.id === id);
  return useQuery({
    queryKey: ['trips', 'one', id],
    queryFn: () => fetchTrip(id),
    initialData: listed,
    staleTime: 0,
  });
}

export function usePublishTrip(): Write<TripInput, Trip> {
  return useWrite(postTrip, RIDE_GROUPS);
}

export function useEditTrip(): Write<
  Partial<TripInput> & { id: string },
  Trip
> {
  return useWrite(changeTrip, RIDE_GROUPS);
}

export function useTripAction(): Write<
  { id: string; action: TripAction },
  Trip
> {
  return useWrite(actOnTrip, [...RIDE_GROUPS, 'me']);
}
