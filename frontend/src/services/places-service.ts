import type {
  FirstRide,
  Page,
  Place,
  PlaceInput,
  RouteRides,
  SavedRoute,
  SavedRouteInput,
  SearchInput,
} from '@carpool/common';
import { api } from './api';

/** With an id it changes what is saved, and without one it adds. */
export type Saving<Input> =
  (Input & { id?: undefined }) | (Partial<Input> & { id: string });

export function fetchPlaces(): Promise<Place[]> {
  return api.getAll('/places');
}

export function savePlace(
  { id, ...input }: Saving<PlaceInput>,
  key: string,
): Promise<Place> {
  return id
    ? api.patch(`/places/${id}`, input)
    : api.post('/places', input, key);
}

export function deletePlace({
  id,
  withRoutes,
}: {
  id: string;
  withRoutes: boolean;
}): Promise<Place> {
  return api.delete(`/places/${id}`, { withRoutes });
}

export function putPlaceOrder(ids: string[]): Promise<Page<Place>> {
  return api.put('/places/order', { ids });
}

export function fetchSavedRoutes(): Promise<SavedRoute[]> {
  return api.getAll('/routes');
}

export async function fetchRouteRides(): Promise<RouteRides[]> {
  return (await api.get<Page<RouteRides>>('/routes/rides')).items;
}

export function fetchFirstRide(search: SearchInput): Promise<FirstRide> {
  return api.get('/routes/first-ride', { ...search });
}

export function saveRoute(
  { id, ...input }: Saving<SavedRouteInput>,
  key: string,
): Promise<SavedRoute> {
  return id
    ? api.patch(`/routes/${id}`, input)
    : api.post('/routes', input, key);
}

export function deleteRoute(id: string): Promise<SavedRoute> {
  return api.delete(`/routes/${id}`);
}
