import type { Ledger } from './ledger.ts';
import { isOpenRequest, type TripStatus } from './records.ts';

/** The `trip:status` socket event. */
export interface TripStatusEvent {
  tripId: string;
  status: TripStatus;
  seatsTaken: number;
}

/** Who hears of each changed trip: its driver, and whoever had an open request. */
export function statusAudiences(
  ledger: Ledger,
): { userIds: string[]; event: TripStatusEvent }[] {
  const { trips, requests } = ledger.changes();
  const added = new Set(
    trips.filter(({ before }) => !before).map(({ after }) => after.id),
  );
  const ridersByTrip = new Map(
    trips.map(({ after }) => [after.id, [] as string[]]),
  );
  for (const { after } of requests) {
    const riderIds = ridersByTrip.get(after.tripId) ?? [];
    // It closed at departure, and is only now written down: what came since is not its rider's to know.
    if (after.reason !== 'trip_departed') riderIds.push(after.passengerId);
    ridersByTrip.set(after.tripId, riderIds);
  }
  return [...ridersByTrip]
    .filter(([tripId]) => !added.has(tripId))
    .map(([tripId, changedRiderIds]) => {
      const { driverId, status, seatsTaken } = ledger.trip(tripId);
      const riderIds = ledger
        .requestsOn(tripId)
        .filter(isOpenRequest)
        .map(({ passengerId }) => passengerId);
      return {
        userIds: [...new Set([driverId, ...riderIds, ...changedRiderIds])],
        event: { tripId, status, seatsTaken },
      };
    });
}
