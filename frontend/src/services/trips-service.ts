import type {
  Page,
  SearchInput,
  Trip,
  TripInput,
  TripScope,
} from '@carpool/common';
import { api } from './api';

export type TripAction = 'start' | 'end' | 'cancel';

export function fetchMyTrips(
  scope: TripScope,
  cursor?: string,
): Promise<Page<Trip>> {
  return api.get('/trips', { scope, cursor, hideDaysOff: true });
}

export function fetchTrip(id: string): Promise<Trip> {
  return api.get(`/trips/${id}`);
}

export function searchTrips(
  search: SearchInput,
  cursor?: string,
): Promise<Page<Trip>> {
  return api.get('/trips/search', { ...search, cursor });
}

export function postTrip(input: TripInput, key: string): Promise<Trip> {
  return api.post('/trips', input, key);
}

export function changeTrip({
  id,
  ...patch
}: Partial<TripInput> & { id: string }): Promise<Trip> {
  return api.patch(`/trips/${id}`, patch);
}

export function actOnTrip({
  id,
  action,
}: {
  id: string;
  action: TripAction;
}): Promise<Trip> {
  return api.post(`/trips/${id}/${action}`);
}
