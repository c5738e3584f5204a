import {
  endOf,
  type FirstRide,
  type RoutePoints,
  type RouteRides,
  type SavedRoute,
  savedRouteBetween,
  type SavedRouteInput,
  type SearchInput,
  startOf,
} from '@carpool/common';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { HAS_SERVER } from '../services/backend';
import {
  deleteRoute,
  fetchFirstRide,
  fetchRouteRides,
  fetchSavedRoutes,
  saveRoute,
  type Saving,
} from '../services/places-service';
import { KEPT_OFFLINE } from '../services/query-cache';
import { SAVED_GROUPS } from './use-places';
import { useWrite, type Write } from './use-write';

const RECOUNT_MS = 60_000;
const queryKey = ['routes', 'saved'];

export function useSavedRoutes(): UseQueryResult<SavedRoute[]> {
  return useQuery({ queryKey, queryFn: fetchSavedRoutes, meta: KEPT_OFFLINE });
}

/** The saved route between these ends, if there is one. */
export function useSavedRouteAlong(route: RoutePoints): SavedRoute | undefined {
  const { data = [] } = useSavedRoutes();
  return savedRouteBetween(data, startOf(route), endOf(route));
}

/** The ride counts of all routes, from one call. They are kept fresh only while wanted. */
export function useRouteRides(isWanted: boolean): RouteRides[] | undefined {
  const { data, isPaused, isError } = useQuery({
    queryKey: ['search', 'route-rides'],
    queryFn: fetchRouteRides,
    enabled: HAS_SERVER && isWanted,
    staleTime: 0,
    refetchInterval: RECOUNT_MS,
  });
  return isPaused || isError ? undefined : data;
}

/** For a search that found nothing: when the first ride between its ends leaves. */
export function useFirstRide(search: SearchInput): UseQueryResult<FirstRide> {
  return useQuery({
    queryKey: ['search', 'first-ride', search],
    queryFn: () => fetchFirstRide(search),
    enabled: HAS_SERVER,
    staleTime: 0,
    retry: false,
  });
}

export function useSaveRoute(): Write<Saving<SavedRouteInput>, SavedRoute> {
  const queries = useQueryClient();
  return useWrite(async (input, key) => {
    const saved = await saveRoute(input, key);
    // Its own screen shows the change without waiting for the list.
    queries.setQueryData<SavedRoute[]>(queryKey, (routes) =>
      routes?.map((route) => (route.id === saved.id ? saved : route)),
    );
    return saved;
  }, SAVED_GROUPS);
}

export function useDeleteRoute(): Write<string, SavedRoute> {
  return useWrite(deleteRoute, SAVED_GROUPS);
}
