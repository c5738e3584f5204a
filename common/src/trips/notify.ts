import type { NoticeDetails, NoticeKind } from '../inbox/notice.ts';
import type { Ledger } from './ledger.ts';
import type { RequestRecord, TripRecord } from './records.ts';

export function describeTrip(trip: TripRecord): NoticeDetails {
  const { localDate, localTime, fromAddress, toAddress } = trip;
  return { localDate, localTime, fromAddress, toAddress };
}

/** Tells one side of a request about it; the other side is the actor. */
export function tell(
  ledger: Ledger,
  side: 'rider' | 'driver',
  request: RequestRecord,
  kind: NoticeKind,
  details: NoticeDetails = {},
): void {
  const { passengerId, driverId } = request;
  ledger.notices.push({
    userId: side === 'rider' ? passengerId : driverId,
    actorId: side === 'rider' ? driverId : passengerId,
    kind,
    tripId: request.tripId,
    details: {
      ...describeTrip(ledger.trip(request.tripId)),
      requestId: request.id,
      standingSeatId: request.standingSeatId ?? undefined,
      ...details,
    },
  });
}
