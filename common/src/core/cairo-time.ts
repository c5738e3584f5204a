// Zone arithmetic, for the server: old phones lack Egypt's current summer time.
import { tzOffset } from '@date-fns/tz';
import {
  DAY,
  HOUR,
  type Instant,
  type LocalDate,
  type LocalTime,
  MINUTE,
  toIso,
  type WallClock,
  wallClockAtOffset,
} from './calendar.ts';

/** The reply of `GET /clock`, from which the app knows today's Cairo date. */
export interface CairoClock extends WallClock {
  now: string;
  offsetMinutes: number;
}

// Asking Intl is slow, and the clock changes only on the hour.
const offsetByHour = new Map<number, number>();
const HOURS_REMEMBERED = 20_000;

function cairoOffsetMinutes(instant: Instant): number {
  const hour = Math.floor(instant / HOUR);
  const offset =
    offsetByHour.get(hour) ?? tzOffset('Africa/Cairo', new Date(instant));
  if (offsetByHour.size >= HOURS_REMEMBERED) offsetByHour.clear();
  offsetByHour.set(hour, offset);
  return offset;
}

export function toCairo(instant: Instant): WallClock {
  return wallClockAtOffset(instant, cairoOffsetMinutes(instant));
}

export function cairoClockAt(now: Instant): CairoClock {
  return {
    now: toIso(now),
    ...toCairo(now),
    offsetMinutes: cairoOffsetMinutes(now),
  };
}

/** A time that the clock skips moves on an hour; one that repeats is the first. */
export function fromCairo(date: LocalDate, time: LocalTime): Instant {
  const asIfUtc = Date.parse(`${date}T${time}Z`);
  const before = cairoOffsetMinutes(asIfUtc - DAY);
  const early = asIfUtc - before * MINUTE;
  const after = cairoOffsetMinutes(early);
  const late = asIfUtc - after * MINUTE;
  return after === before || cairoOffsetMinutes(late) !== after ? early : late;
}

/** Reads what the `dateTime` field accepts. Without an offset it is Cairo time. */
export function toInstant(dateTime: string): Instant {
  return /(Z|[+-]\d\d:\d\d)$/.test(dateTime)
    ? Date.parse(dateTime)
    : fromCairo(dateTime.slice(0, 10), dateTime.slice(11));
}
