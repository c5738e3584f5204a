// A regular's own days off, within the 14 days or beyond them.
import { weekdayOf } from '../core/calendar.ts';
import { refuse, refuseField } from '../problems/refusal.ts';
import { isPartyTo, REQUEST_RULES } from '../requests/decide.ts';
import type { ScheduleBook } from '../schedules/book.ts';
import {
  checkSkipCount,
  checkWithinAYear,
  comingSkips,
} from '../schedules/check.ts';
import { mergeTripNotices } from '../schedules/merge-notices.ts';
import {
  type DateRange,
  isInRange,
  runsOn,
  shiftRange,
  withoutRange,
} from '../schedules/timetable.ts';
import { tell } from '../trips/notify.ts';
import type { TripRecord } from '../trips/records.ts';
import {
  bookStandingSeats,
  droppedDates,
  obstacleTo,
  openRequestOf,
  seatOn,
} from './booking.ts';
import { passOnFreedSeats, schedulesOf } from './end.ts';
import { type LegRecord, mapLegs, type StandingSeatRecord } from './records.ts';
import { dayShiftOf } from './terms.ts';

/** `range` is in the first leg's dates. */
export type DaysOffRule = (
  book: ScheduleBook,
  userId: string,
  seatId: string,
  range: DateRange,
) => StandingSeatRecord;

function tripsIn(
  book: ScheduleBook,
  seat: StandingSeatRecord,
  range: DateRange,
): { leg: LegRecord; trip: TripRecord }[] {
  return seat.legs.flatMap((leg) =>
    book
      .comingTripsOf(leg.scheduleId)
      .filter(
        ({ localDate }) =>
          isInRange(
            localDate,
            shiftRange(range, dayShiftOf(book, seat, leg)),
          ) && leg.weekdays.includes(weekdayOf(localDate)),
      )
      .map((trip) => ({ leg, trip })),
  );
}

function changeSkips(
  [book, userId, seatId, range]: Parameters<DaysOffRule>,
  change: (skips: DateRange[], range: DateRange) => DateRange[],
): StandingSeatRecord {
  const seat = book.seat(seatId);
  if (!isPartyTo(seat, userId)) refuse('not_found');
  if (userId !== seat.passengerId) refuse('forbidden');
  if (seat.status !== 'accepted') refuse(seat.reason ?? 'not_accepted');
  if (range.to < range.from) refuseField('to', 'ends_before_start');
  return book.putSeat(
    mapLegs(seat, (leg) => {
      const { skips: before = [] } = leg;
      const skips = comingSkips(
        change(before, shiftRange(range, dayShiftOf(book, seat, leg))),
        book.today,
      );
      checkSkipCount(skips, before);
      return { ...leg, skips };
    }),
  );
}

/** Frees the seats that are booked on those days, and books none of the rest. */
export const skipStandingDays: DaysOffRule = (book, userId, seatId, range) => {
  const { ledger } = book;
  const seat = changeSkips([book, userId, seatId, range], (skips, added) => [
    ...skips,
    added,
  ]);
  checkWithinAYear('to', range.to, book.today);
  for (const { trip } of tripsIn(book, seat, range)) {
    const request = openRequestOf(ledger, seat, trip.id);
    if (request) REQUEST_RULES.cancel(ledger, userId, request.id);
  }
  passOnFreedSeats(book, schedulesOf(book, seat));
  return seat;
};

/** Takes back days that the rider gave up, where there is still room. Those that the driver took stay dropped. */
export const restoreStandingDays: DaysOffRule = (
  book,
  userId,
  seatId,
  range,
) => {
  const { ledger } = book;
  const seat = changeSkips([book, userId, seatId, range], withoutRange);
  for (const { leg, trip } of tripsIn(book, seat, range)) {
    const wasGivenUp =
      droppedDates(book, seat, leg.scheduleId).get(trip.localDate) ===
        'rider_cancelled' &&
      runsOn(book.schedule(leg.scheduleId), trip.localDate) &&
      !openRequestOf(ledger, seat, trip.id);
    if (wasGivenUp && !obstacleTo(book, seat, leg, trip)) {
      tell(
        ledger,
        'driver',
        seatOn(ledger, seat, leg, trip.id),
        'rider_joined',
      );
    }
  }
  bookStandingSeats(book, schedulesOf(book, seat));
  mergeTripNotices(ledger);
  return seat;
};
