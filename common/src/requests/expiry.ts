// Whom an accept would shut out, so that the driver can be warned first.
import { weekdayOf } from '../core/calendar.ts';
import type { StandingSeat } from '../standing-seats/replies.ts';
import type { SeatRequest } from '../trips/present.ts';
import { freeSeats } from '../trips/records.ts';
import { SEAT_CLASH_SPAN } from '../trips/seats.ts';

function clashes(a: SeatRequest, b: SeatRequest): boolean {
  return (
    a.passengerId === b.passengerId &&
    Math.abs(Date.parse(a.trip.departAt) - Date.parse(b.trip.departAt)) <
      SEAT_CLASH_SPAN
  );
}

/**
 * The pending requests that would expire, their trip being full, if `chosen`
 * were accepted in order. That includes chosen ones which come too late.
 */
export function expiredByAccepting<Request extends SeatRequest>(
  chosen: Request[],
  pending: Request[],
): Request[] {
  const freeByTrip = new Map<string, number>();
  const closed = new Map<string, 'expired' | 'otherwise'>();
  for (const request of chosen) {
    const free =
      (freeByTrip.get(request.tripId) ?? freeSeats(request.trip)) -
      request.seats;
    if (closed.has(request.id) || free < 0) continue;
    freeByTrip.set(request.tripId, free);
    for (const other of pending.filter(({ id }) => !closed.has(id))) {
      if (clashes(request, other)) closed.set(other.id, 'otherwise');
      else if (free === 0 && other.tripId === request.tripId)
        closed.set(other.id, 'expired');
    }
  }
  return pending.filter(({ id }) => closed.get(id) === 'expired');
}

/** Other riders' pending requests on trips whose last seats a standing seat would take. */
export function expiredByStandingSeat(
  seat: StandingSeat,
  pending: SeatRequest[],
): SeatRequest[] {
  return pending.filter(
    ({ passengerId, trip }) =>
      passengerId !== seat.passengerId &&
      freeSeats(trip) === seat.seats &&
      seat.legs.some(
        ({ schedule, weekdays }) =>
          schedule.id === trip.scheduleId &&
          weekdays.includes(weekdayOf(trip.localDate)),
      ),
  );
}
