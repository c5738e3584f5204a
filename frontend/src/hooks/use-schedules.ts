import {
  type CalendarDay,
  type ChangedSchedule,
  type EffectReply,
  type Holiday,
  HOUR,
  type KeptTrip,
  type LocalTime,
  type Schedule,
  type ScheduleEffect,
  type ScheduleInput,
  type SchedulePatch,
  type SkipInput,
} from '@carpool/common';
import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { HAS_SERVER } from '../services/backend';
import { KEPT_OFFLINE, RIDE_GROUPS } from '../services/query-cache';
import {
  addReturn,
  alignTrips,
  changeSchedule,
  fetchCalendar,
  fetchHolidays,
  fetchKeptTrips,
  fetchSchedules,
  type For,
  postSchedule,
  previewChange,
  previewSchedule,
  previewSkip,
  removeSchedule,
  restoreDates,
  skipDates,
} from '../services/schedules-service';
import { useWrite, type Write } from './use-write';

export function useSchedules(): UseQueryResult<Schedule[]> {
  return useQuery({
    queryKey: ['schedules', 'mine'],
    queryFn: fetchSchedules,
    meta: KEPT_OFFLINE,
  });
}

/** The days of these months. The last ones stay in view while the next load. */
export function useCalendar(
  id: string,
  months: string[],
): UseQueryResult<CalendarDay[]> {
  return useQuery({
    queryKey: ['schedules', 'calendar', id, months],
    queryFn: async () => {
      const pages = months.map((month) => fetchCalendar(id, month));
      return (await Promise.all(pages)).flatMap(({ days }) => days);
    },
    meta: KEPT_OFFLINE,
    placeholderData: keepPreviousData,
  });
}

/** The trips of both legs that differ from their schedule. */
export function useKeptTrips(id: string): UseQueryResult<KeptTrip[]> {
  return useQuery({
    queryKey: ['schedules', 'kept', id],
    queryFn: () => fetchKeptTrips(id),
    enabled: HAS_SERVER,
  });
}

export function useHolidays(): Holiday[] {
  const { data } = useQuery({
    queryKey: ['holidays'],
    queryFn: fetchHolidays,
    enabled: HAS_SERVER,
    staleTime: HOUR,
  });
  return data ?? [];
}

export type Proposal =
  | { publish: ScheduleInput }
  | { change: For<SchedulePatch> }
  | { skip: For<SkipInput> };

function preview(proposal: Proposal): Promise<EffectReply> {
  if ('publish' in proposal) return previewSchedule(proposal.publish);
  return 'change' in proposal
    ? previewChange(proposal.change)
    : previewSkip(proposal.skip);
}

/**
 * What the server would do. It follows bookings while it shows, and is never reused later.
 * `isPlaceholderData` marks the answer to an earlier proposal.
 */
export function usePreview(
  proposal: Proposal | undefined,
): UseQueryResult<ScheduleEffect> {
  return useQuery({
    queryKey: ['schedules', 'preview', proposal],
    queryFn: async () => (await preview(proposal as Proposal)).effect,
    enabled: HAS_SERVER && proposal !== undefined,
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
  });
}

/** A preview on a tap, for an action that asks first only if it must. */
export function useTrySkip(): Write<For<SkipInput>, EffectReply> {
  return useWrite((input) => previewSkip(input));
}

export function usePublishSchedule(): Write<ScheduleInput, ChangedSchedule> {
  return useWrite(postSchedule, RIDE_GROUPS);
}

export function useChangeSchedule(): Write<
  For<SchedulePatch>,
  ChangedSchedule
> {
  return useWrite(changeSchedule, RIDE_GROUPS);
}

export function useRemoveSchedule(): Write<
  For<{ bothLegs?: boolean }>,
  EffectReply
> {
  return useWrite(removeSchedule, RIDE_GROUPS);
}

export function useAddReturn(): Write<
  For<{ returnTime: LocalTime }>,
  ChangedSchedule
> {
  return useWrite(addReturn, RIDE_GROUPS);
}

export function useSkipDates(): Write<For<SkipInput>, ChangedSchedule> {
  return useWrite(skipDates, RIDE_GROUPS);
}

export function useRestoreDates(): Write<For<SkipInput>, ChangedSchedule> {
  return useWrite(restoreDates, RIDE_GROUPS);
}

export function useAlignTrips(): Write<
  For<{ tripIds: string[] }>,
  EffectReply
> {
  const queries = useQueryClient();
  return useWrite(async (input, key) => {
    const reply = await alignTrips(input, key);
    // Else the schedule would ask about them again until its list is refreshed.
    queries.setQueriesData<KeptTrip[]>(
      { queryKey: ['schedules', 'kept'] },
      (kept) => kept?.filter(({ tripId }) => !input.tripIds.includes(tripId)),
    );
    return reply;
  }, RIDE_GROUPS);
}
