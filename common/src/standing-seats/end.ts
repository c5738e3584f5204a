// Every way in which a standing seat closes.
import type { ScheduleBook } from '../schedules/book.ts';
import { mergeTripNotices } from '../schedules/merge-notices.ts';
import type { ScheduleRecord } from '../schedules/records.ts';
import { closeRequest } from '../trips/seats.ts';
import { bookStandingSeats, openRequestOf } from './booking.ts';
import { tellOfSeat } from './notify.ts';
import type { StandingSeatRecord } from './records.ts';
import type { StandingSeatReason, StandingSeatStatus } from './replies.ts';

export function schedulesOf(
  book: ScheduleBook,
  seat: StandingSeatRecord,
): ScheduleRecord[] {
  return seat.legs.map(({ scheduleId }) => book.schedule(scheduleId));
}

export function closeSeat(
  book: ScheduleBook,
  seat: StandingSeatRecord,
  reason: StandingSeatReason,
  message = '',
): StandingSeatRecord {
  const status = reason === 'declined' ? reason : 'cancelled';
  const decidedAt = book.ledger.now;
  return book.putSeat({ ...seat, status, reason, message, decidedAt });
}

/** Frees its coming seats, which go first to regulars who went without. */
export function endSeat(
  book: ScheduleBook,
  seat: StandingSeatRecord,
  reason: StandingSeatReason,
  byUserId: string,
  message = '',
): StandingSeatRecord {
  const { ledger } = book;
  const ended = closeSeat(book, seat, reason, message);
  const schedules = schedulesOf(book, seat);
  for (const trip of schedules.flatMap(({ id }) => book.comingTripsOf(id))) {
    const request = openRequestOf(ledger, seat, trip.id);
    if (request?.standingSeatId !== seat.id) continue;
    closeRequest(ledger, request, 'standing_seat_ended');
  }
  const side = byUserId === seat.passengerId ? 'driver' : 'rider';
  tellOfSeat(ledger, side, ended, 'standing_seat_ended', {
    reason,
    message: message || undefined,
  });
  return ended;
}

/** Offers freed seats to the regulars, and drops the news of those that they took. */
export function passOnFreedSeats(
  book: ScheduleBook,
  schedules: ScheduleRecord[],
): void {
  const { ledger } = book;
  bookStandingSeats(book, schedules);
  ledger.notices = ledger.notices.filter(({ kind, tripId }) => {
    if (kind !== 'seat_freed' || !tripId) return true;
    const { seats, seatsTaken } = ledger.trip(tripId);
    return seatsTaken < seats;
  });
  mergeTripNotices(ledger);
}

/** For a block, a left circle or a closed account. The other side is not told why. */
export function endStandingSeatsWhere(
  book: ScheduleBook,
  isOver: (seat: StandingSeatRecord, schedules: ScheduleRecord[]) => boolean,
  byUserId: string,
): void {
  // A seat whose schedules are not all in the book is outside this action.
  const inBook = book
    .seats()
    .filter(
      ({ reason, legs }) =>
        !reason && legs.every((leg) => book.findSchedule(leg.scheduleId)),
    );
  for (const seat of inBook) {
    if (isOver(seat, schedulesOf(book, seat))) {
      endSeat(book, seat, 'unavailable', byUserId);
    }
  }
}

/** Takes schedules with no trips to come out of their standing seats. Another leg carries on. */
export function endLegs(
  book: ScheduleBook,
  scheduleIds: Set<string>,
  onlyStatus?: StandingSeatStatus,
): void {
  const seats = new Set([...scheduleIds].flatMap((id) => book.openSeatsOn(id)));
  for (const seat of seats) {
    if (onlyStatus && seat.status !== onlyStatus) continue;
    const gone = seat.legs.find(({ scheduleId }) =>
      scheduleIds.has(scheduleId),
    );
    const left = seat.legs.find(
      ({ scheduleId }) => !scheduleIds.has(scheduleId),
    );
    if (left) book.putSeat({ ...seat, legs: [left] });
    else closeSeat(book, seat, 'schedule_ended');
    const details = { reason: 'schedule_ended' } as const;
    tellOfSeat(
      book.ledger,
      'rider',
      seat,
      'standing_seat_ended',
      details,
      gone,
    );
  }
}
