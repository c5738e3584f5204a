import type { StandingDay, StandingSeat } from './replies.ts';

/** The days on which a regular has no seat, and hasn't asked for one. */
export function unbookedDays({
  days,
}: Pick<StandingSeat, 'days'>): StandingDay[] {
  return days.filter(
    ({ state, requestId }) => state === 'unbooked' && !requestId,
  );
}

/** Both legs of one date count once. */
export function countDates(days: StandingDay[]): number {
  return new Set(days.map(({ firstLegDate }) => firstLegDate)).size;
}

/** For an unbooked day: whether a request for that trip alone could get the seat. */
export function mayAskSingly({ tripId, reason }: StandingDay): boolean {
  return (
    tripId !== undefined &&
    reason !== 'not_enough_seats' &&
    reason !== 'rider_double_booked'
  );
}

/** The rider gave this day up, and its trip still runs. */
export function mayTakeBack({
  state,
  reason,
  tripId,
  requestId,
}: StandingDay): boolean {
  return (
    state === 'skipped' &&
    reason === 'rider_cancelled' &&
    tripId !== undefined &&
    !requestId
  );
}

export function needsAttention(seat: StandingSeat): boolean {
  return seat.needsConfirming || unbookedDays(seat).length > 0;
}
