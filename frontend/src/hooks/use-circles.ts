import type { Circle, CircleMember } from '@carpool/common';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { HAS_SERVER } from '../services/backend';
import {
  deleteCircle,
  fetchCircles,
  fetchMembers,
  joinCircle,
  type Membership,
  removeMember,
  renewInviteCode,
  saveCircle,
} from '../services/circles-service';
import { KEPT_OFFLINE, RIDE_GROUPS } from '../services/query-cache';
import { type Paged, usePaged } from './use-paged';
import { useWrite, type Write } from './use-write';

const CIRCLES = ['trust', 'circles'];

export function useCircles(): UseQueryResult<Circle[]> {
  return useQuery({
    queryKey: CIRCLES,
    queryFn: fetchCircles,
    enabled: HAS_SERVER,
    staleTime: 0,
    meta: KEPT_OFFLINE,
  });
}

export function useMembers(circleId: string): Paged<CircleMember> {
  return usePaged(
    ['trust', 'members', circleId],
    (cursor) => fetchMembers(circleId, cursor),
    { staleTime: 0 },
  );
}

/** Lists the reply at once, so that the circle's screen can open on it. */
function useCircleWrite<Input>(
  send: (input: Input, key: string) => Promise<Circle>,
): Write<Input, Circle> {
  const queries = useQueryClient();
  return useWrite(
    async (input: Input, key) => {
      const circle = await send(input, key);
      queries.setQueryData<Circle[]>(CIRCLES, (circles = []) => [
        ...circles.filter(({ id }) => id !== circle.id),
        circle,
      ]);
      return circle;
    },
    ['trust', 'search'],
  );
}

export function useSaveCircle(): Write<{ id?: string; name: string }, Circle> {
  return useCircleWrite(saveCircle);
}

export function useJoinCircle(): Write<string, Circle> {
  return useCircleWrite(joinCircle);
}

export function useRenewInviteCode(): Write<string, Circle> {
  return useCircleWrite(renewInviteCode);
}

export function useRemoveMember(): Write<Membership, void> {
  return useWrite(removeMember, ['trust', ...RIDE_GROUPS]);
}

export function useDeleteCircle(): Write<string, void> {
  return useWrite(deleteCircle, ['trust', ...RIDE_GROUPS]);
}
