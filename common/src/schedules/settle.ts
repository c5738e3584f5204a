import { addDays } from '../core/calendar.ts';
import { bookStandingSeats, isOnHold } from '../standing-seats/booking.ts';
import {
  reviewTerms,
  type ScheduleChange,
} from '../standing-seats/schedule-changes.ts';
import { tellRegulars } from '../standing-seats/schedule-news.ts';
import type { ScheduleBook } from './book.ts';
import { checkRegularsFit, checkRoomToRun } from './check.ts';
import { followSchedule, inDepartureOrder, noEffect } from './effect.ts';
import { remindedOfOnSaving } from './ending.ts';
import { alignTrips, keptTrips } from './kept.ts';
import { mergeTripNotices } from './merge-notices.ts';
import type { ScheduleRecord } from './records.ts';
import type { ScheduleEffect } from './replies.ts';

export interface ScheduleResult {
  schedule: ScheduleRecord;
  effect: ScheduleEffect;
}

function save(book: ScheduleBook, schedule: ScheduleRecord): ScheduleChange {
  const before = book.findSchedule(schedule.id);
  checkRoomToRun(book, schedule);
  checkRegularsFit(book, schedule);
  const after = book.putSchedule({
    ...schedule,
    topUpOn: addDays(book.today, 1),
    remindedOf: remindedOfOnSaving(schedule, before, book.today),
  });
  return { before: before ?? after, after };
}

/**
 * Saves new or changed schedules, with all that follows for their trips and
 * their regulars. The result names the first.
 */
export function settle(
  book: ScheduleBook,
  schedules: [ScheduleRecord, ...ScheduleRecord[]],
  alignTripIds: string[] = [],
): ScheduleResult {
  const effect = noEffect();
  const changes = schedules.map((schedule) => save(book, schedule));
  const saved = changes.map(({ after }) => after);
  const schedule = book.schedule(schedules[0].id);

  for (const each of saved) followSchedule(book, each, effect);
  alignTrips(book, book.withPair(schedule), alignTripIds, effect);
  reviewTerms(book, changes, effect);
  // Terms that were put back release the other leg too.
  const misses = bookStandingSeats(book, book.withPair(schedule));
  effect.kept = keptTrips(book, saved);

  const createdIds = effect.created.map(({ tripId }) => tripId);
  tellRegulars(
    book,
    changes,
    effect.kept,
    misses.filter(
      (miss) => createdIds.includes(miss.trip.id) && !isOnHold(miss),
    ),
  );
  mergeTripNotices(book.ledger);
  return { schedule, effect: inDepartureOrder(effect) };
}
