import type {
  BulkResult,
  IncomingRequest,
  RequestInput,
  SeatRequest,
  TripRider,
} from '@carpool/common';
import {
  type QueryClient,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { KEPT_OFFLINE, RIDE_GROUPS } from '../services/query-cache';
import {
  actOnRequest,
  actOnRequests,
  type BulkDecision,
  cancelRequests,
  fetchOpenRequests,
  fetchRequestHistory,
  fetchRiders,
  type PickupOrder,
  postRequest,
  putPickupOrder,
  repeatRequest,
  type RequestDecision,
} from '../services/requests-service';
import { type Paged, usePaged } from './use-paged';
import { useWrite, type Write } from './use-write';

/** Loaded whole, as grouping, counting and selecting all need every one. */
export function useOpenRequests(
  tab: 'pending' | 'accepted',
  enabled = true,
): UseQueryResult<IncomingRequest[]> {
  return useQuery({
    queryKey: ['requests', tab],
    queryFn: () => fetchOpenRequests(tab),
    enabled,
  });
}

export function useRequestHistory(enabled: boolean): Paged<IncomingRequest> {
  return usePaged(['requests', 'history'], fetchRequestHistory, { enabled });
}

/** Confirmed riders in pickup order. Only the driver and those riders may ask. */
export function useTripRiders(
  tripId: string,
  enabled = true,
): UseQueryResult<TripRider[]> {
  return useQuery({
    queryKey: ['requests', 'riders', tripId],
    queryFn: () => fetchRiders(tripId),
    enabled,
    meta: KEPT_OFFLINE,
  });
}

export function useAskForSeats(): Write<
  RequestInput & { tripId: string },
  SeatRequest
> {
  return useWrite(postRequest, RIDE_GROUPS);
}

/** Takes the id of the earlier request. */
export function useAskAgain(): Write<string, SeatRequest> {
  return useWrite(repeatRequest, RIDE_GROUPS);
}

/** A decided card leaves at once, without waiting for the list to reload. */
function dropDecided(queries: QueryClient, results: BulkResult[]): void {
  const ids = new Set(
    results.filter(({ status }) => status !== 'pending').map(({ id }) => id),
  );
  queries.setQueryData<IncomingRequest[]>(['requests', 'pending'], (pending) =>
    pending?.filter(({ id }) => !ids.has(id)),
  );
}

export function useRequestAction(): Write<RequestDecision, SeatRequest> {
  const queries = useQueryClient();
  return useWrite(async (decision: RequestDecision) => {
    const request = await actOnRequest(decision);
    dropDecided(queries, [request]);
    return request;
  }, RIDE_GROUPS);
}

export function useCancelRequests(): Write<string[], SeatRequest[]> {
  return useWrite(cancelRequests, RIDE_GROUPS);
}

export function useBulkDecision(): Write<BulkDecision, BulkResult[]> {
  const queries = useQueryClient();
  return useWrite(async (decision: BulkDecision) => {
    const results = await actOnRequests(decision);
    dropDecided(queries, results);
    return results;
  }, RIDE_GROUPS);
}

export function useReorderPickups(): Write<PickupOrder, TripRider[]> {
  const queries = useQueryClient();
  return useWrite(
    async (order: PickupOrder) => {
      const riders = await putPickupOrder(order);
      queries.setQueryData(['requests', 'riders', order.tripId], riders);
      return riders;
    },
    ['requests'],
  );
}
