// A driver's Requests inbox.
import type { SeatRequest } from '../trips/present.ts';
import { holdsSeat, isOver } from '../trips/records.ts';
import type { CircleName } from '../trust/circle.ts';

export const REQUEST_TABS = ['pending', 'accepted', 'history'] as const;

export type RequestTab = (typeof REQUEST_TABS)[number];

/** What a driver and a rider already have in common. */
export interface RiderTies {
  /** Trips on which either picked the other up. */
  ridesTogether: number;
  sharedCircles: CircleName[];
  isTrusted: boolean;
}

export interface IncomingRequest extends SeatRequest, RiderTies {}

export function requestTabOf(request: SeatRequest): RequestTab {
  if (request.status === 'pending') return 'pending';
  return holdsSeat(request) && !isOver(request.trip) ? 'accepted' : 'history';
}
