// What either side can do with a standing seat. Repeating a decision changes nothing.
import { refuse } from '../problems/refusal.ts';
import { isPartyTo, REOPEN_WITHIN } from '../requests/decide.ts';
import type { ScheduleBook } from '../schedules/book.ts';
import { mergeTripNotices } from '../schedules/merge-notices.ts';
import type { ScheduleRecord } from '../schedules/records.ts';
import { isOfferedTo } from '../trust/visibility.ts';
import { checkWeekdaysFit } from './ask.ts';
import { bookStandingSeats, reportMisses } from './booking.ts';
import { closeSeat, endSeat, passOnFreedSeats, schedulesOf } from './end.ts';
import { tellOfSeat } from './notify.ts';
import { mapLegs, type StandingSeatRecord } from './records.ts';
import type { StandingSeatAction } from './replies.ts';
import { reviewedSeat } from './schedule-changes.ts';
import { needsConfirming, outlineOf, termsKeyOf } from './terms.ts';

export interface SeatDecision {
  message?: string;
  termsKey?: string;
}

type SeatRule = (
  book: ScheduleBook,
  userId: string,
  seat: StandingSeatRecord,
  decision: SeatDecision,
) => StandingSeatRecord;

function stillOffered(
  book: ScheduleBook,
  seat: StandingSeatRecord,
): ScheduleRecord[] {
  if (seat.reason) refuse(seat.reason);
  const rider = book.ledger.person(seat.passengerId);
  const schedules = schedulesOf(book, seat);
  const isOffered = schedules.every((each) => isOfferedTo(each, rider));
  return isOffered ? schedules : refuse('unavailable');
}

function bookAndReport(book: ScheduleBook, seat: StandingSeatRecord): void {
  const misses = bookStandingSeats(book, schedulesOf(book, seat));
  if (needsConfirming(seat)) {
    tellOfSeat(book.ledger, 'rider', seat, 'standing_seat_needs_confirming');
  } else {
    const own = misses.filter((miss) => miss.seat.id === seat.id);
    reportMisses(book.ledger, own);
  }
  mergeTripNotices(book.ledger);
}

const accept: SeatRule = (book, userId, seat, { message = '' }) => {
  if (userId !== seat.driverId) refuse('forbidden');
  if (seat.status === 'accepted') return seat;
  if (stillOffered(book, seat).every(({ endDate }) => endDate < book.today)) {
    refuse('schedule_ended');
  }
  checkWeekdaysFit(book, seat);
  const accepted = book.putSeat({
    ...seat,
    status: 'accepted',
    message,
    turn: Math.max(...book.seats().map(({ turn }) => turn)) + 1,
    decidedAt: book.ledger.now,
  });
  tellOfSeat(book.ledger, 'rider', accepted, 'standing_seat_accepted', {
    message: message || undefined,
  });
  bookAndReport(book, accepted);
  return accepted;
};

const decline: SeatRule = (book, userId, seat, { message }) => {
  if (userId !== seat.driverId) refuse('forbidden');
  if (seat.status === 'declined') return seat;
  if (seat.reason) refuse(seat.reason);
  if (seat.status === 'accepted') refuse('already_accepted');
  const declined = closeSeat(book, seat, 'declined', message);
  tellOfSeat(book.ledger, 'rider', declined, 'standing_seat_declined', {
    message: message || undefined,
  });
  return declined;
};

const reopen: SeatRule = (book, userId, seat) => {
  if (userId !== seat.driverId) refuse('forbidden');
  if (seat.status === 'pending') return seat;
  if (seat.reason !== 'declined') refuse(seat.reason ?? 'already_accepted');
  if (book.ledger.now - (seat.decidedAt ?? 0) > REOPEN_WITHIN)
    refuse('too_late_to_reopen');

  // A closed seat is passed over by all that happens to its schedules and its rider.
  const { passengerId, legs } = seat;
  for (const { scheduleId } of legs) {
    if (!book.findSchedule(scheduleId)) refuse('schedule_ended');
    if (
      book
        .openSeatsOn(scheduleId)
        .some((open) => open.passengerId === passengerId)
    )
      refuse('already_requested');
  }
  const reopened = reviewedSeat(book, {
    ...seat,
    status: 'pending',
    reason: null,
    message: '',
    decidedAt: null,
  });
  if (book.ledger.person(passengerId).isClosed) refuse('unavailable');
  stillOffered(book, reopened);
  return book.putSeat(reopened);
};

const cancel: SeatRule = (book, userId, seat, { message }) => {
  const reason = userId === seat.driverId ? 'removed' : 'rider_cancelled';
  if (seat.reason === reason) return seat;
  if (seat.reason) refuse(seat.reason);
  const ended = endSeat(book, seat, reason, userId, message);
  passOnFreedSeats(book, schedulesOf(book, seat));
  return ended;
};

const confirm: SeatRule = (book, userId, seat, { termsKey }) => {
  if (userId !== seat.passengerId) refuse('forbidden');
  const outlines = stillOffered(book, seat).map((each) =>
    outlineOf(each, book.today),
  );
  if (termsKey && termsKey !== termsKeyOf(outlines)) refuse('terms_changed');
  const confirmed = book.putSeat(
    mapLegs(seat, (leg) => ({
      ...leg,
      pickup: leg.toConfirm.includes('pickup') ? null : leg.pickup,
      agreed: outlineOf(book.schedule(leg.scheduleId), book.today),
      toConfirm: [],
    })),
  );
  // The rider sees in the reply which dates were missed, so there is no notice.
  bookStandingSeats(book, schedulesOf(book, seat));
  mergeTripNotices(book.ledger);
  return confirmed;
};

const SEAT_RULES = { accept, decline, reopen, cancel, confirm };

export function actOnStandingSeat(
  book: ScheduleBook,
  userId: string,
  seatId: string,
  action: StandingSeatAction,
  decision: SeatDecision = {},
): StandingSeatRecord {
  const seat = book.seat(seatId);
  if (!isPartyTo(seat, userId)) refuse('not_found');
  return SEAT_RULES[action](book, userId, seat, decision);
}
