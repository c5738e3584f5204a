import type { Instant } from '@carpool/common';

/** The one source of time. SQL's `now()` is never used. */
export class Clock {
  now(): Instant {
    return Date.now();
  }
}
