import {
  type LatLng,
  type Page,
  type Place,
  placeAt,
  type PlaceInput,
  placeOfKind,
  type Point,
} from '@carpool/common';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  deletePlace,
  fetchPlaces,
  putPlaceOrder,
  savePlace,
  type Saving,
} from '../services/places-service';
import { KEPT_OFFLINE, type QueryGroup } from '../services/query-cache';
import { useWrite, type Write } from './use-write';

/** A route shows its places, may create them, and has a count of rides. */
export const SAVED_GROUPS: QueryGroup[] = ['places', 'routes', 'search'];

const CITY_DEGREES = 0.15;
const queryKey = ['places', 'saved'];

export function usePlaces(): UseQueryResult<Place[]> {
  return useQuery({ queryKey, queryFn: fetchPlaces, meta: KEPT_OFFLINE });
}

/** The saved place at this point, if there is one. */
export function useSavedPlaceAt(point?: Point | null): Place | undefined {
  const { data = [] } = usePlaces();
  return point ? placeAt(data, point) : undefined;
}

export function useHome(): Place | undefined {
  return placeOfKind(usePlaces().data ?? [], 'home');
}

/** Where a map with nothing on it starts: the city around Home, if there is one. */
export function useHomeCity(): LatLng[] {
  const home = useHome();
  if (!home) return [];
  return [-CITY_DEGREES, CITY_DEGREES].map((step) => ({
    lat: home.lat + step,
    lng: home.lng + step,
  }));
}

export function useSavePlace(): Write<Saving<PlaceInput>, Place> {
  return useWrite(savePlace, SAVED_GROUPS);
}

export function useDeletePlace(): Write<
  { id: string; withRoutes: boolean },
  Place
> {
  return useWrite(deletePlace, SAVED_GROUPS);
}

export function useOrderPlaces(): Write<string[], Page<Place>> {
  const queries = useQueryClient();
  return useWrite(
    async (ids) => {
      const page = await putPlaceOrder(ids);
      queries.setQueryData(queryKey, page.items);
      return page;
    },
    ['places'],
  );
}
