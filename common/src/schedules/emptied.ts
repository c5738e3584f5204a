// A trip is kept from an edit, a skip or a pause for its riders' sake. Once the last has left, it follows.
import type { Instant } from '../core/calendar.ts';
import { bookStandingSeats } from '../standing-seats/booking.ts';
import type { Change } from '../trips/ledger.ts';
import type { TripRecord } from '../trips/records.ts';
import type { ScheduleBook } from './book.ts';
import { changeTrips, noEffect } from './effect.ts';
import { mergeTripNotices } from './merge-notices.ts';
import { planSchedule } from './plan.ts';
import type { ScheduleRecord } from './records.ts';

export function hasEmptied({ before, after }: Change<TripRecord>): boolean {
  return (
    after.scheduleId !== null &&
    after.status === 'scheduled' &&
    after.seatsTaken === 0 &&
    (before?.seatsTaken ?? 0) > 0
  );
}

/** Whether any of its trips among these is left to move or cancel. */
export function hasTripsToFollow(
  schedule: ScheduleRecord,
  trips: TripRecord[],
  now: Instant,
): boolean {
  const own = trips.filter(({ scheduleId }) => scheduleId === schedule.id);
  const { update, cancel } = planSchedule(schedule, own, now);
  return update.length + cancel.length > 0;
}

export function followWithEmptiedTrips(book: ScheduleBook): void {
  const { ledger } = book;
  for (const schedule of book.schedules()) {
    const plan = planSchedule(schedule, book.tripsOf(schedule.id), ledger.now);
    changeTrips(ledger, plan, noEffect());
  }
  bookStandingSeats(book, book.schedules());
  mergeTripNotices(ledger);
}
