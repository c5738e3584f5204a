import { endLegs } from '../standing-seats/end.ts';
import type { ScheduleBook } from './book.ts';
import { dropTrip, inDepartureOrder, noEffect } from './effect.ts';
import { mergeTripNotices } from './merge-notices.ts';
import type { ScheduleRecord } from './records.ts';
import type { ScheduleEffect } from './replies.ts';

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
  mergeTripNotices(book.ledger);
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
  return removeAll(book, bothLegs ? book.withPair(schedule) : [schedule]);
}

export function removeSchedulesOf(book: ScheduleBook, driverId: string): void {
  const own = book.schedules().filter((each) => each.driverId === driverId);
  removeAll(book, own);
}
