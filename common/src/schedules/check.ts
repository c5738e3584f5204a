// What a schedule must satisfy before it is saved.
import { addDays, aYearAfter, type LocalDate } from '../core/calendar.ts';
import { checkRoomFor, LIMITS } from '../core/limits.ts';
import { refuse, refuseField } from '../problems/refusal.ts';
import { regularSeatsOn } from '../standing-seats/terms.ts';
import type { ScheduleBook } from './book.ts';
import type { ScheduleRecord } from './records.ts';
import {
  type DateRange,
  datesIn,
  isScheduleDay,
  joinRanges,
  scheduleStateOn,
  type Timetable,
} from './timetable.ts';

type Span = Pick<Timetable, 'weekdays' | 'startDate' | 'endDate'>;

export function checkWithinAYear(
  field: string,
  date: LocalDate,
  today: LocalDate,
): void {
  if (date < today) refuseField(field, 'date_in_the_past');
  if (date > aYearAfter(today)) refuseField(field, 'too_far_ahead');
}

/** An end date that `current` already has stands, so an ended schedule can still be edited. */
export function checkSpan(span: Span, today: LocalDate, current?: Span): void {
  const { startDate, endDate } = span;
  const isNewEnd = endDate !== current?.endDate;
  if (isNewEnd) checkWithinAYear('endDate', endDate, today);
  if (endDate < startDate) {
    refuseField(isNewEnd ? 'endDate' : 'startDate', 'ends_before_start');
  }
  if (current) return;
  const from = startDate < today ? today : startDate;
  const firstWeek = datesIn({ from, to: addDays(from, 6) });
  if (!firstWeek.some((date) => isScheduleDay(span, date))) {
    refuseField('endDate', 'no_days_in_range');
  }
}

/** Those that are over no longer count against the limit. */
export function comingSkips(skips: DateRange[], today: LocalDate): DateRange[] {
  return joinRanges(skips.filter(({ to }) => to >= today));
}

export function checkSkipCount(after: DateRange[], before: DateRange[]): void {
  if (after.length > Math.max(LIMITS.scheduleRanges, before.length)) {
    checkRoomFor('scheduleRanges', after.length);
  }
}

/** The book must hold the driver's running schedules. */
export function checkRoomToRun(
  book: ScheduleBook,
  schedule: ScheduleRecord,
): void {
  const isRunning = (each?: ScheduleRecord): boolean =>
    each?.driverId === schedule.driverId &&
    scheduleStateOn(each, book.today) === 'running';
  if (isRunning(schedule) && !isRunning(book.findSchedule(schedule.id))) {
    checkRoomFor('activeSchedules', book.schedules().filter(isRunning).length);
  }
}

export function checkRegularsFit(
  book: ScheduleBook,
  { id, weekdays, seats }: ScheduleRecord,
): void {
  const min = Math.max(...weekdays.map((day) => regularSeatsOn(book, id, day)));
  if (seats < min) refuse('seats_held_by_regulars', { min });
}
