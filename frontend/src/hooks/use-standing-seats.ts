import type {
  ScheduleOffer,
  ScheduleRegulars,
  StandingSeat,
  StandingSeatInput,
  StandingSeatQuery,
} from '@carpool/common';
import {
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { HAS_SERVER } from '../services/backend';
import { KEPT_OFFLINE, RIDE_GROUPS } from '../services/query-cache';
import {
  actOnStandingSeat,
  type DaysOff,
  fetchRegulars,
  fetchScheduleOffer,
  fetchStandingSeat,
  fetchStandingSeats,
  postStandingSeat,
  restoreStandingDays,
  skipStandingDays,
  type StandingSeatDecision,
} from '../services/standing-seats-service';
import { useWrite, type Write } from './use-write';

/** What a rider can ask for every week. Undefined where there is no such thing. */
export function useScheduleOffer(
  scheduleId: string | undefined,
): ScheduleOffer | undefined {
  const { data, isError } = useQuery({
    queryKey: ['standing-seats', 'offer', scheduleId],
    queryFn:
      HAS_SERVER && scheduleId
        ? () => fetchScheduleOffer(scheduleId)
        : skipToken,
    staleTime: 0,
  });
  return isError ? undefined : data;
}

export function useRegulars(
  scheduleId: string,
): UseQueryResult<ScheduleRegulars> {
  return useQuery({
    queryKey: ['standing-seats', 'regulars', scheduleId],
    queryFn: () => fetchRegulars(scheduleId),
  });
}

export function useStandingSeats(
  query: StandingSeatQuery,
  enabled = true,
): UseQueryResult<StandingSeat[]> {
  return useQuery({
    queryKey: ['standing-seats', 'list', query],
    queryFn: () => fetchStandingSeats(query),
    enabled: HAS_SERVER && enabled,
    meta: query.role === 'rider' ? KEPT_OFFLINE : undefined,
  });
}

/** Shows a list's copy of the seat at once, and offline. */
export function useStandingSeat(id: string): UseQueryResult<StandingSeat> {
  const queries = useQueryClient();
  return useQuery({
    queryKey: ['standing-seats', 'one', id],
    queryFn: () => fetchStandingSeat(id),
    placeholderData: () =>
      queries
        .getQueriesData<StandingSeat[]>({
          queryKey: ['standing-seats', 'list'],
        })
        .flatMap(([, seats]) => seats ?? [])
        .find((seat) => seat.id === id),
    staleTime: 0,
  });
}

export function useAskForStandingSeat(): Write<
  StandingSeatInput & { scheduleId: string },
  StandingSeat
> {
  const queries = useQueryClient();
  return useWrite(async (input, key) => {
    const seat = await postStandingSeat(input, key);
    // The trip shows it at once, without waiting for the offer to reload.
    queries.setQueryData<ScheduleOffer>(
      ['standing-seats', 'offer', input.scheduleId],
      (offer) =>
        offer && {
          ...offer,
          myStandingSeat: { id: seat.id, status: seat.status },
        },
    );
    return seat;
  }, RIDE_GROUPS);
}

export function useStandingSeatAction(): Write<
  StandingSeatDecision,
  StandingSeat
> {
  return useWrite(actOnStandingSeat, RIDE_GROUPS);
}

export function useSkipStandingDays(): Write<DaysOff, StandingSeat> {
  return useWrite(skipStandingDays, RIDE_GROUPS);
}

export function useRestoreStandingDays(): Write<DaysOff, StandingSeat> {
  return useWrite(restoreStandingDays, RIDE_GROUPS);
}
