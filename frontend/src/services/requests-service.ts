import {
  type BulkAction,
  type BulkResult,
  chosenPickup,
  type IncomingRequest,
  LIMITS,
  type Page,
  type RequestAction,
  type RequestInput,
  type RequestTab,
  type SeatRequest,
  type TripRider,
} from '@carpool/common';
import { api } from './api';

export interface RequestDecision {
  id: string;
  action: RequestAction;
  message?: string;
}

export interface BulkDecision {
  ids: string[];
  action: BulkAction;
  message?: string;
}

export interface PickupOrder {
  tripId: string;
  requestIds: string[];
}

export function fetchPendingRequests(): Promise<IncomingRequest[]> {
  return api.getAll('/requests', { tab: 'pending' });
}

export function fetchRequestPage(
  tab: RequestTab,
  cursor?: string,
): Promise<Page<IncomingRequest>> {
  return api.get('/requests', { tab, cursor });
}

export function postRequest(
  { tripId, ...input }: RequestInput & { tripId: string },
  key: string,
): Promise<SeatRequest> {
  return api.post(`/trips/${tripId}/requests`, input, key);
}

/** Asks for what an earlier request asked for. */
export async function repeatRequest(
  id: string,
  key: string,
): Promise<SeatRequest> {
  const earlier = await api.get<SeatRequest>(`/requests/${id}`);
  const { tripId, seats, note } = earlier;
  return postRequest(
    { tripId, seats, note, pickup: chosenPickup(earlier, earlier.trip) },
    key,
  );
}

// Repeating a decision changes nothing, so these need no idempotency key.

export function actOnRequest({
  id,
  action,
  message,
}: RequestDecision): Promise<SeatRequest> {
  return api.post(`/requests/${id}/${action}`, { message });
}

export async function actOnRequests({
  ids,
  action,
  message,
}: BulkDecision): Promise<BulkResult[]> {
  const results: BulkResult[] = [];
  for (let from = 0; from < ids.length; from += LIMITS.bulkDecision) {
    const { items } = await api.post<Page<BulkResult>>('/requests/decide', {
      [action]: ids.slice(from, from + LIMITS.bulkDecision),
      message,
    });
    results.push(...items);
  }
  return results;
}

export async function fetchRiders(tripId: string): Promise<TripRider[]> {
  return (await api.get<Page<TripRider>>(`/trips/${tripId}/riders`)).items;
}

export async function putPickupOrder({
  tripId,
  requestIds,
}: PickupOrder): Promise<TripRider[]> {
  const path = `/trips/${tripId}/riders/order`;
  return (await api.put<Page<TripRider>>(path, { requestIds })).items;
}
