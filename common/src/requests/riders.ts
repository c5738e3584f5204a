// The confirmed riders of a trip, and the order in which they are picked up.
import type { Instant } from '../core/calendar.ts';
import type { Point } from '../core/point.ts';
import { refuse } from '../problems/refusal.ts';
import type { Ledger } from '../trips/ledger.ts';
import {
  presentRequest,
  type RequestSource,
  type Trip,
} from '../trips/present.ts';
import { holdsSeat, type RequestStatus } from '../trips/records.ts';
import { checkStatus, ownTrip } from '../trips/run-trip.ts';
import { isAboard } from '../trips/standpoint.ts';
import type { Viewer } from '../trust/visibility.ts';
import type { Person } from '../users/user.ts';

export interface TripRider {
  /** The request's id. */
  id: string;
  passenger: Person;
  seats: number;
  status: RequestStatus;
  pickupOrder: number;
  /** It may be a home, so fellow riders get it only while the trip runs. */
  pickup?: Point;
  /** For the driver and the rider who wrote it. */
  note?: string;
  standingSeatId?: string;
}

function byPickupOrder(
  a: { pickupOrder: number },
  b: { pickupOrder: number },
): number {
  return a.pickupOrder - b.pickupOrder;
}

export function checkMayListRiders(trip: Trip, readerId: string): void {
  if (!isAboard(trip, readerId)) refuse('forbidden');
}

/** `sources` are requests on one trip, whose riders the reader may list. */
export function presentRiders(
  sources: RequestSource[],
  reader: Pick<Viewer, 'id' | 'blockedIds'>,
  now: Instant,
): TripRider[] {
  return sources
    .map((source) => presentRequest(source, reader.id, now))
    .filter(holdsSeat)
    .sort(byPickupOrder)
    .flatMap(({ id, passenger, seats, status, pickupOrder, ...request }) => {
      const rider = { id, passenger, seats, status, pickupOrder };
      const { trip, pickup, note, standingSeatId } = request;
      if ([trip.driverId, passenger.id].includes(reader.id)) {
        return { ...rider, pickup, note, standingSeatId };
      }
      if (reader.blockedIds.includes(passenger.id)) return [];
      return {
        ...rider,
        passenger: { ...passenger, phone: undefined },
        pickup: trip.status === 'active' ? pickup : undefined,
      };
    });
}

/**
 * The list may come from a stale screen: a rider who has left since is passed
 * over, and one who has joined since comes last.
 */
export function reorderPickups(
  ledger: Ledger,
  driverId: string,
  tripId: string,
  requestIds: string[],
): void {
  checkStatus(ownTrip(ledger, driverId, tripId), 'scheduled', 'active');
  const requests = ledger.requestsOn(tripId).sort(byPickupOrder);
  const listed = requestIds.map(
    (id) =>
      requests.find((request) => request.id === id) ?? refuse('not_found'),
  );
  [...new Set([...listed, ...requests])]
    .filter(holdsSeat)
    .forEach((request, index) => {
      if (request.pickupOrder === index + 1) return;
      ledger.putRequest({ ...request, pickupOrder: index + 1 });
    });
}
