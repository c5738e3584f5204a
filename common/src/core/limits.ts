import { refuse } from '../problems/refusal.ts';

export const LIMITS = {
  bodyBytes: 64 * 1024,
  photoBytes: 15 * 1024 * 1024,
  page: 100,
  defaultPage: 50,
  bulkDecision: 100,
  vehicles: 10,
  places: 200,
  routes: 100,
  activeSchedules: 20,
  circles: 50,
  scheduleRanges: 100,
  noteLength: 200,
  addressLength: 200,
} as const;

/** Refuses one more of something that a user already has `count` of. */
export function checkRoomFor(kind: keyof typeof LIMITS, count: number): void {
  const max = LIMITS[kind];
  if (count >= max) refuse('limit_reached', { max, of: kind });
}
