import type {
  BulkResult,
  IncomingRequest,
  RequestInput,
  RequestTab,
  SeatRequest,
  Trip,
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
  fetchPendingRequests,
  fetchRequestPage,
  fetchRiders,
  type PickupOrder,
  postRequest,
  putPickupOrder,
  repeatRequest,
  type RequestDecision,
} from '../services/requests-service';
import { useSession } from '../stores/session.store';
import { inAskingOrder } from '../utils/request-rows';
import { type Paged, usePaged } from './use-paged';
import { useWrite, type Write } from './use-write';

/** Loaded whole: the count, Select all and the warning of who would lose out need every one. */
export function usePendingRequests(
  enabled = true,
): UseQueryResult<IncomingRequest[]> {
  return useQuery({
    queryKey: ['requests', 'pending'],
    queryFn: fetchPendingRequests,
    enabled,
  });
}

/** The pending requests on one of the reader's own trips, whoever asked first leading. */
export function useWaitingFor(tripId: string): IncomingRequest[] {
  const { data = [] } = usePendingRequests();
  return inAskingOrder(data.filter((request) => request.tripId === tripId));
}

export function useDecidedRequests(
  tab: Exclude<RequestTab, 'pending'>,
  enabled: boolean,
): Paged<IncomingRequest> {
  return usePaged(
    ['requests', tab],
    (cursor) => fetchRequestPage(tab, cursor),
    { enabled },
  );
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

/** A rider's trip shows their request at once, without waiting to reload. */
function showOnTrip(queries: QueryClient, request: SeatRequest): void {
  if (request.passengerId !== useSession.getState().user?.id) return;
  queries.setQueryData<Trip>(
    ['trips', 'one', request.tripId],
    (trip) => trip && { ...trip, ...request.trip, myRequest: request },
  );
}

function useAsking<Input>(
  send: (input: Input, key: string) => Promise<SeatRequest>,
): Write<Input, SeatRequest> {
  const queries = useQueryClient();
  return useWrite(async (input: Input, key) => {
    const request = await send(input, key);
    showOnTrip(queries, request);
    return request;
  }, RIDE_GROUPS);
}

export function useAskForSeats(): Write<
  RequestInput & { tripId: string },
  SeatRequest
> {
  return useAsking(postRequest);
}

/** Takes the id of the earlier request. */
export function useAskAgain(): Write<string, SeatRequest> {
  return useAsking(repeatRequest);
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
    showOnTrip(queries, request);
    return request;
  }, RIDE_GROUPS);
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
