import { addDays, type LocalDate } from '../core/calendar.ts';
import {
  bookStandingSeats,
  isOnHold,
  reportMisses,
} from '../standing-seats/booking.ts';
import { endLegs } from '../standing-seats/end.ts';
import type { ScheduleBook } from './book.ts';
import { mergeTripNotices } from './merge-notices.ts';
import { planSchedule } from './plan.ts';
import type { ScheduleRecord } from './records.ts';
import { horizonEnd } from './timetable.ts';

/** Regulars keep their seats this long past the end, in case the driver extends it late. */
const GRACE_DAYS = 14;

function idsOf(schedules: ScheduleRecord[]): Set<string> {
  return new Set(schedules.map(({ id }) => id));
}

/**
 * Adds the dates that have come within the horizon, and seats the regulars. For
 * a schedule with none, the book needs only its trips from `horizonEnd(topUpOn)` on.
 */
export function topUpSchedules(book: ScheduleBook): void {
  const { ledger, today } = book;
  const due = book
    .schedules()
    .filter(({ topUpOn }) => topUpOn !== null && topUpOn <= today);
  const tomorrow = addDays(today, 1);
  const graceStart = addDays(today, -GRACE_DAYS);

  const createdIds = new Set<string>();
  for (const schedule of due) {
    const { id, topUpOn, endDate } = schedule;
    const from = horizonEnd(topUpOn as LocalDate);
    const plan = planSchedule(schedule, book.tripsOf(id), ledger.now, from);
    for (const trip of plan.create) createdIds.add(book.addTrip(id, trip).id);
    const next = endDate < graceStart ? null : tomorrow;
    book.putSchedule({ ...schedule, topUpOn: next });
  }

  const ended = due.filter(({ endDate }) => endDate < today);
  endLegs(book, idsOf(ended), 'pending');
  endLegs(book, idsOf(ended.filter(({ endDate }) => endDate < graceStart)));

  const misses = bookStandingSeats(book, due).filter(
    (miss) =>
      createdIds.has(miss.trip.id) && !(miss.isRepeat && isOnHold(miss)),
  );
  reportMisses(ledger, misses);
  mergeTripNotices(ledger);
}
