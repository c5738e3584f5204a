// Arithmetic on Cairo calendar dates. It needs no zone data, so phones use it too.

/** Epoch milliseconds. */
export type Instant = number;
/** `YYYY-MM-DD` in Cairo. */
export type LocalDate = string;
/** `HH:mm` in Cairo. */
export type LocalTime = string;

export interface WallClock {
  localDate: LocalDate;
  localTime: LocalTime;
}

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function toIso(instant: Instant): string {
  return new Date(instant).toISOString();
}

export function optionalIso(instant: Instant | null): string | undefined {
  return instant === null ? undefined : toIso(instant);
}

export function wallClockAtOffset(
  instant: Instant,
  offsetMinutes: number,
): WallClock {
  const iso = toIso(instant + offsetMinutes * MINUTE);
  return { localDate: iso.slice(0, 10), localTime: iso.slice(11, 16) };
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return toIso(Date.parse(date) + days * DAY).slice(0, 10);
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

/** 29 February gives 1 March. */
export function aYearAfter(date: LocalDate): LocalDate {
  const day = new Date(date);
  return toIso(day.setUTCFullYear(day.getUTCFullYear() + 1)).slice(0, 10);
}

/** 0 is Sunday. */
export function weekdayOf(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function isLocalDate(text: string): boolean {
  return (
    /^[12]\d{3}-\d\d-\d\d$/.test(text) &&
    !Number.isNaN(Date.parse(text)) &&
    addDays(text, 0) === text
  );
}
