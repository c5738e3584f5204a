// What a regular agreed to, and the room that regulars take.
import type { LocalDate } from '../core/calendar.ts';
import { distanceM, endOf, routeBetween, startOf } from '../core/point.ts';
import type { ScheduleBook } from '../schedules/book.ts';
import type { ScheduleRecord } from '../schedules/records.ts';
import { scheduleStateOn } from '../schedules/timetable.ts';
import type { Offer } from '../trips/records.ts';
import { SEARCH_RADIUS_M } from '../trips/search.ts';
import {
  firstAcceptedFirst,
  legOn,
  type LegRecord,
  type StandingSeatRecord,
} from './records.ts';
import type { ScheduleOutline, TermsChange } from './replies.ts';

const END_MAY_MOVE_M = 500;

export function outlineOf(
  schedule: ScheduleRecord,
  today: LocalDate,
): ScheduleOutline {
  return {
    id: schedule.id,
    ...routeBetween(startOf(schedule), endOf(schedule)),
    departTime: schedule.departTime,
    weekdayTimes: schedule.weekdayTimes,
    overrides: schedule.overrides,
    weekdays: schedule.weekdays,
    startDate: schedule.startDate,
    endDate: schedule.endDate,
    seats: schedule.seats,
    fuelCost: schedule.fuelCost,
    state: scheduleStateOn(schedule, today),
  };
}

/** Measured from what was agreed, so that small moves can't add up unnoticed. */
export function termsChanges(
  { agreed, pickup }: LegRecord,
  offer: Offer,
): TermsChange[] {
  const changes: TermsChange[] = [];
  if (offer.fuelCost > agreed.fuelCost) changes.push('cost');
  const moved = [startOf, endOf].map((end) =>
    distanceM(end(agreed), end(offer)),
  );
  if (Math.max(...moved) > END_MAY_MOVE_M) changes.push('route');
  if (pickup && distanceM(pickup, startOf(offer)) > SEARCH_RADIUS_M) {
    changes.push('pickup');
  }
  return changes;
}

export function needsConfirming(seat: StandingSeatRecord): boolean {
  return seat.legs.some(({ toConfirm }) => toConfirm.length > 0);
}

export function termsKeyOf(outlines: ScheduleOutline[]): string {
  return outlines
    .flatMap((o) => [o.fuelCost, o.fromLat, o.fromLng, o.toLat, o.toLng])
    .join('_');
}

/** The accepted standing seats on a schedule, or on one of its weekdays, in turn. */
export function regularsOf(
  book: ScheduleBook,
  scheduleId: string,
  weekday?: number,
): StandingSeatRecord[] {
  return book
    .openSeatsOn(scheduleId)
    .filter(
      (seat) =>
        seat.status === 'accepted' &&
        (weekday === undefined ||
          legOn(seat, scheduleId)?.weekdays.includes(weekday)),
    )
    .sort(firstAcceptedFirst);
}

export function regularSeatsOn(
  book: ScheduleBook,
  scheduleId: string,
  weekday: number,
): number {
  const regulars = regularsOf(book, scheduleId, weekday);
  return regulars.reduce((sum, { seats }) => sum + seats, 0);
}

/** The days from the first leg's date to this leg's: 1 for an overnight ride back. */
export function dayShiftOf(
  book: ScheduleBook,
  { legs: [first] }: Pick<StandingSeatRecord, 'legs'>,
  leg: LegRecord,
): number {
  return leg.scheduleId === first.scheduleId
    ? 0
    : book.schedule(first.scheduleId).pairedDayShift;
}

/** The weekdays, as the first leg counts them, on which a pending seat would not fit. */
export function fullWeekdays(
  book: ScheduleBook,
  { legs, seats }: Pick<StandingSeatRecord, 'legs' | 'seats'>,
): number[] {
  const full = legs.flatMap((leg) => {
    const { id, seats: offered } = book.schedule(leg.scheduleId);
    const shift = dayShiftOf(book, { legs }, leg);
    return leg.weekdays
      .filter((day) => regularSeatsOn(book, id, day) + seats > offered)
      .map((day) => (day - shift + 7) % 7);
  });
  return [...new Set(full)].sort();
}
