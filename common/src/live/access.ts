// Who may see a trip's live positions, and who stops being allowed to.
import type { Instant } from '../core/calendar.ts';
import type { ProblemCode } from '../problems/catalogue.ts';
import { sharingEndsAt } from '../trips/deadlines.ts';
import type { LedgerChanges } from '../trips/ledger.ts';
import {
  holdsSeat,
  type RequestRecord,
  type TripRecord,
} from '../trips/records.ts';
import { type Viewer } from '../trust/visibility.ts';

/** The acknowledgement of `trip:join`. */
export interface JoinAnswer {
  ok: boolean;
  code?: ProblemCode;
}

export type LiveTrip = Pick<TripRecord, 'driverId' | 'status' | 'startedAt'>;
export type LiveSeat = Pick<RequestRecord, 'passengerId' | 'status'>;

/** Why the user may not join the trip's room. An outsider learns nothing of the trip. */
export function liveRefusal(
  trip: LiveTrip,
  requests: LiveSeat[],
  userId: string,
  now: Instant,
): ProblemCode | undefined {
  const isAboard =
    trip.driverId === userId ||
    requests.some((seat) => seat.passengerId === userId && holdsSeat(seat));
  if (!isAboard) return 'not_found';
  if (trip.status === 'cancelled') return 'trip_cancelled';
  if (trip.startedAt === null) return 'trip_not_started';
  return trip.status === 'active' && now < sharingEndsAt(trip.startedAt)
    ? undefined
    : 'trip_ended';
}

/** Fellow riders with a block between them don't see each other. A driver and a rider must, to meet. */
export function seeEachOtherOnTrip(
  driverId: string,
  viewer: Pick<Viewer, 'id' | 'blockedIds'>,
  otherId: string,
): boolean {
  return (
    viewer.id === driverId ||
    otherId === driverId ||
    !viewer.blockedIds.includes(otherId)
  );
}

/** One rider who loses a trip's stream or, without `userId`, everyone on it. */
export interface CutOff {
  tripId: string;
  userId?: string;
}

export function cutOffsIn({ trips, requests }: LedgerChanges): CutOff[] {
  const statuses = new Map(trips.map(({ after }) => [after.id, after.status]));
  const ended = trips
    .filter(({ before }) => before?.status === 'active')
    .filter(({ after }) => after.status !== 'active')
    .map(({ after }) => ({ tripId: after.id }));
  const unseated = requests
    .filter(
      ({ before, after }) => before && holdsSeat(before) && !holdsSeat(after),
    )
    // A trip that never started has no room to empty.
    .filter(
      ({ after }) => (statuses.get(after.tripId) ?? 'active') === 'active',
    )
    .map(({ after }) => ({ tripId: after.tripId, userId: after.passengerId }));
  return [...ended, ...unseated];
}
