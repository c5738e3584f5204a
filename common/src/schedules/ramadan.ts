// Ramadan hours, which are an ordinary dated time change with a preset.
import {
  daysBetween,
  type LocalDate,
  type LocalTime,
} from '../core/calendar.ts';
import { DAYS_OF_NOTICE } from './holidays.ts';
import {
  type DateRange,
  overlap,
  type TimeOverride,
  type Timetable,
} from './timetable.ts';

/** How far the sighting of the moon can move Ramadan. */
const SIGHTING_DAYS = 2;

/** The usual office day in Ramadan: in later, and home before iftar. */
function ramadanTimeFor(usualTime: LocalTime): LocalTime {
  if (usualTime >= '05:00' && usualTime < '09:00') return '09:00';
  return usualTime > '15:00' && usualTime <= '19:00' ? '15:00' : usualTime;
}

export function ramadanHours(
  { from, to }: DateRange,
  usualTime: LocalTime,
): TimeOverride {
  return { from, to, departTime: ramadanTimeFor(usualTime) };
}

export function isRamadanHours(change: DateRange, ramadan: DateRange): boolean {
  return [
    daysBetween(ramadan.from, change.from),
    daysBetween(ramadan.to, change.to),
  ].every((days) => Math.abs(days) <= SIGHTING_DAYS);
}

/** From a week before Ramadan to its first day, for a schedule that runs in it with no time change. */
export function isTimeToSetRamadanHours(
  { active, startDate, endDate, overrides }: Timetable,
  ramadan: DateRange,
  today: LocalDate,
): boolean {
  const daysLeft = daysBetween(today, ramadan.from);
  return (
    active &&
    daysLeft >= 0 &&
    daysLeft <= DAYS_OF_NOTICE &&
    overlap({ from: startDate, to: endDate }, ramadan) &&
    !overrides.some((change) => overlap(change, ramadan))
  );
}
