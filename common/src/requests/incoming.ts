// A driver's Requests inbox: its tabs, and what accepting would do.
import type { SeatRequest } from '../trips/present.ts';
import { freeSeats, holdsSeat, isOver } from '../trips/records.ts';

export const REQUEST_TABS = ['pending', 'accepted', 'history'] as const;

export type RequestTab = (typeof REQUEST_TABS)[number];

/** What a driver and a rider already have in common. */
export interface RiderTies {
  /** Trips on which either picked the other up. */
  ridesTogether: number;
  sharedCircles: { id: string; name: string }[];
  isTrusted: boolean;
}

export interface IncomingRequest extends SeatRequest, RiderTies {}

export function requestTabOf(request: SeatRequest): RequestTab {
  if (request.status === 'pending') return 'pending';
  return holdsSeat(request) && !isOver(request.trip) ? 'accepted' : 'history';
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
  const seatedIds = new Set<string>();
  for (const { id, tripId, trip, seats } of chosen) {
    const free = freeByTrip.get(tripId) ?? freeSeats(trip);
    if (seats > free) continue;
    freeByTrip.set(tripId, free - seats);
    seatedIds.add(id);
  }
  return pending.filter(
    ({ id, tripId }) => freeByTrip.get(tripId) === 0 && !seatedIds.has(id),
  );
}
