// A position on its way from one phone to the others. It is never stored.
import type { Instant } from '../core/calendar.ts';
import { distanceM, type LatLng } from '../core/point.ts';

export const PING_EVERY_MS = 10_000;
export const PING_EVERY_M = 50;
export const MARKER_STALE_AFTER = 60_000;
/** Metres a second. Any slower is walking or waiting. */
export const DRIVING_SPEED = 2;
const SIGNAL_LOST_AFTER = 30_000;

export interface Fix extends LatLng {
  /** Degrees clockwise from north. */
  heading?: number;
  /** Metres a second. */
  speed?: number;
  ts: Instant;
}

export interface Ping extends Fix {
  tripId: string;
}

function isBetween(value: unknown, min: number, max: number): value is number {
  return typeof value === 'number' && value >= min && value <= max;
}

function isReading(value: unknown): boolean {
  return value == null || typeof value === 'number';
}

/** Only a ping's own fields, or undefined if it is malformed. */
export function parsePing(raw: unknown): Ping | undefined {
  if (typeof raw !== 'object' || raw === null) return undefined;
  const { tripId, lat, lng, heading, speed, ts } = raw as Record<
    string,
    unknown
  >;
  const isSound =
    typeof tripId === 'string' &&
    isBetween(lat, -90, 90) &&
    isBetween(lng, -180, 180) &&
    isBetween(ts, 0, Number.MAX_SAFE_INTEGER) &&
    isReading(heading) &&
    isReading(speed);
  if (!isSound) return undefined;
  // Phones give -1 for a heading or speed that they don't know.
  return {
    tripId: tripId.toLowerCase(),
    lat,
    lng,
    heading: isBetween(heading, 0, 360) ? heading : undefined,
    speed: isBetween(speed, 0, 100) ? speed : undefined,
    ts,
  };
}

/** `last` is the previous ping, whose `ts` is when it was sent. */
export function isPingDue(
  fix: Fix,
  last: Fix | undefined,
  now: Instant,
): boolean {
  // A phone at rest may give no new fix. One that fell silent while moving is somewhere else by now.
  const wasMoving = (fix.speed ?? 0) >= DRIVING_SPEED;
  if (wasMoving && now - fix.ts > SIGNAL_LOST_AFTER) return false;
  return (
    !last ||
    Math.abs(now - last.ts) >= PING_EVERY_MS ||
    distanceM(last, fix) >= PING_EVERY_M
  );
}
