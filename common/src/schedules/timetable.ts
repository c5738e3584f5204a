// On which dates a schedule runs, and at what time. It needs no zone data, so phones use it too.
import {
  addDays,
  daysBetween,
  type LocalDate,
  type LocalTime,
  weekdayOf,
} from '../core/calendar.ts';

/** Trips exist for today and the 13 days after it. */
export const HORIZON_DAYS = 14;

/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export interface TimeOverride extends DateRange {
  departTime: LocalTime;
}

/** By weekday, such as `{ "4": "06:30" }` for Thursdays. */
export type WeekdayTimes = Record<string, LocalTime>;

export interface DepartureTimes {
  departTime: LocalTime;
  weekdayTimes: WeekdayTimes;
  overrides: TimeOverride[];
}

export interface Timetable extends DepartureTimes {
  /** 0 is Sunday. */
  weekdays: number[];
  startDate: LocalDate;
  endDate: LocalDate;
  skips: DateRange[];
  active: boolean;
}

export type ScheduleState = 'running' | 'paused' | 'ended';

export function horizonEnd(today: LocalDate): LocalDate {
  return addDays(today, HORIZON_DAYS - 1);
}

export function isInRange(date: LocalDate, { from, to }: DateRange): boolean {
  return from <= date && date <= to;
}

export function overlap(a: DateRange, b: DateRange): boolean {
  return a.from <= b.to && b.from <= a.to;
}

export function datesIn({ from, to }: DateRange): LocalDate[] {
  const length = Math.max(0, daysBetween(from, to) + 1);
  return Array.from({ length }, (_, days) => addDays(from, days));
}

export function shiftRange({ from, to }: DateRange, days: number): DateRange {
  return { from: addDays(from, days), to: addDays(to, days) };
}

export function shiftWeekdays(weekdays: number[], days: number): number[] {
  return weekdays.map((weekday) => (weekday + days + 7) % 7).sort();
}

/** One of its weekdays between its start and its end, skipped or not. */
export function isScheduleDay(
  timetable: Pick<Timetable, 'weekdays' | 'startDate' | 'endDate'>,
  date: LocalDate,
): boolean {
  return (
    timetable.startDate <= date &&
    date <= timetable.endDate &&
    timetable.weekdays.includes(weekdayOf(date))
  );
}

export function isSkipped(
  { skips }: Pick<Timetable, 'skips'>,
  date: LocalDate,
): boolean {
  return skips.some((skip) => isInRange(date, skip));
}

export function runsOn(timetable: Timetable, date: LocalDate): boolean {
  return (
    timetable.active &&
    isScheduleDay(timetable, date) &&
    !isSkipped(timetable, date)
  );
}

/** A dated change comes first, then the weekday's own time, then the usual one. */
export function departTimeOn(
  times: DepartureTimes,
  date: LocalDate,
): LocalTime {
  return (
    times.overrides.find((range) => isInRange(date, range))?.departTime ??
    times.weekdayTimes[weekdayOf(date)] ??
    times.departTime
  );
}

/** The dated change that covers today and goes on after it, as Ramadan hours do. */
export function changeInForce(
  { overrides }: DepartureTimes,
  today: LocalDate,
): TimeOverride | undefined {
  return overrides.find(({ from, to }) => from <= today && today < to);
}

/** The overrides that give one date a time of its own, cutting it out of any longer change. */
export function withTimeOn(
  times: DepartureTimes,
  date: LocalDate,
  departTime: LocalTime,
): TimeOverride[] {
  const day = { from: date, to: date };
  const overrides = times.overrides.flatMap((override) =>
    withoutRange([override], day).map((rest) => ({ ...override, ...rest })),
  );
  return departTimeOn({ ...times, overrides }, date) === departTime
    ? overrides
    : [...overrides, { ...day, departTime }].sort(byStart);
}

/** A return earlier in the day than the departure is the next morning's. */
export function returnsNextDay(
  departTime: LocalTime,
  returnTime: LocalTime,
): boolean {
  return returnTime < departTime;
}

export function scheduleStateOn(
  { active, endDate }: Pick<Timetable, 'active' | 'endDate'>,
  today: LocalDate,
): ScheduleState {
  if (endDate < today) return 'ended';
  return active ? 'running' : 'paused';
}

export function byStart(a: DateRange, b: DateRange): number {
  return daysBetween(b.from, a.from);
}

/** In order, with those that overlap joined. */
export function joinRanges(ranges: DateRange[]): DateRange[] {
  const joined: DateRange[] = [];
  for (const { from, to } of [...ranges].sort(byStart)) {
    const last = joined.at(-1);
    if (!last || last.to < from) joined.push({ from, to });
    else if (last.to < to) last.to = to;
  }
  return joined;
}

/** Taking days out of the middle of a range splits it. */
export function withoutRange(ranges: DateRange[], gap: DateRange): DateRange[] {
  return ranges.flatMap((range) =>
    overlap(range, gap)
      ? [
          { from: range.from, to: addDays(gap.from, -1) },
          { from: addDays(gap.to, 1), to: range.to },
        ].filter(({ from, to }) => from <= to)
      : [range],
  );
}
