import type { StandingDay, StandingSeat } from './replies.ts';

/** The days on which a regular has no seat, and hasn't asked for one. */
export function unbookedDays({
  days,
}: Pick<StandingSeat, 'days'>): StandingDay[] {
  return days.filter(
    ({ state, requestId }) => state === 'unbooked' && !requestId,
  );
}

export function needsAttention(seat: StandingSeat): boolean {
  return seat.needsConfirming || unbookedDays(seat).length > 0;
}
