import type { NoticeDetails, NoticeKind } from '../inbox/notice.ts';
import type { Ledger } from '../trips/ledger.ts';
import type { StandingSeatRecord } from './records.ts';
import type { StandingSeatRole } from './replies.ts';

/** Tells one side of a standing seat about it; the other side is the actor. */
export function tellOfSeat(
  ledger: Ledger,
  side: StandingSeatRole,
  seat: StandingSeatRecord,
  kind: NoticeKind,
  details: NoticeDetails = {},
  leg = seat.legs[0],
): void {
  const { passengerId, driverId } = seat;
  const { fromAddress, toAddress } = leg.agreed;
  ledger.notices.push({
    userId: side === 'rider' ? passengerId : driverId,
    actorId: side === 'rider' ? driverId : passengerId,
    kind,
    tripId: null,
    details: {
      standingSeatId: seat.id,
      scheduleId: leg.scheduleId,
      fromAddress,
      toAddress,
      ...details,
    },
  });
}
