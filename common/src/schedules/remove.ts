import { endLegs } from '../standing-seats/end.ts';
import type { Ledger } from '../trips/ledger.ts';
import type { ScheduleBook } from './book.ts';
import { dropTrip, inDepartureOrder, noEffect } from './effect.ts';
import { mergeTripNotices } from './merge-notices.ts';
import type { ScheduleRecord } from './records.ts';
import type { ScheduleEffect } from './replies.ts';

/** The notice that a standing seat has ended names its cancelled days, in place of their own. */
function tellEndsOnce(ledger: Ledger): void {
  for (const ended of ledger.notices.filter(
    ({ kind }) => kind === 'standing_seat_ended',
  )) {
    const covered = ledger.notices.filter(
      ({ kind, details }) =>
        kind === 'trip_cancelled' &&
        details.standingSeatId === ended.details.standingSeatId,
    );
    if (covered.length === 0) continue;
    const dates = covered.flatMap(({ details }) => details.localDate ?? []);
    ended.details.cancelledDates = [...new Set(dates)].sort();
    ledger.notices = ledger.notices.filter(
      (notice) => !covered.includes(notice),
    );
  }
}

function removeAll(
  book: ScheduleBook,
  schedules: ScheduleRecord[],
): ScheduleEffect {
  const effect = noEffect();
  for (const { id } of schedules) {
    for (const trip of book.comingTripsOf(id)) {
      dropTrip(book.ledger, trip, effect);
    }
  }
  endLegs(book, new Set(schedules.map(({ id }) => id)));
  for (const { id } of schedules) book.removeSchedule(id);
  for (const { pairedScheduleId } of schedules) {
    const left = book.findSchedule(pairedScheduleId);
    if (!left) continue;
    const alone = {
      pairedScheduleId: null,
      pairedDayShift: 0,
      isReturn: false,
    };
    book.putSchedule({ ...left, ...alone });
  }
  return inDepartureOrder(effect);
}

/** Cancels its coming trips, booked or not, and ends its standing seats. Past trips stay. */
export function removeSchedule(
  book: ScheduleBook,
  driverId: string,
  id: string,
  bothLegs = false,
): ScheduleEffect {
  const schedule = book.ownSchedule(driverId, id);
  const effect = removeAll(
    book,
    bothLegs ? book.withPair(schedule) : [schedule],
  );
  tellEndsOnce(book.ledger);
  mergeTripNotices(book.ledger);
  return effect;
}

export function removeSchedulesOf(book: ScheduleBook, driverId: string): void {
  const own = book.schedules().filter((each) => each.driverId === driverId);
  removeAll(book, own);
  mergeTripNotices(book.ledger);
}
