// What a phone brings to its user's attention, and when.
import { DAY, type Instant } from '../core/calendar.ts';
import { startOpensAt } from '../trips/deadlines.ts';
import type { Trip } from '../trips/present.ts';
import { holdsSeat } from '../trips/records.ts';
import type { Notice } from './notice.ts';

const MOST_AT_ONCE = 5;

export interface DepartureReminder {
  trip: Trip;
  at: Instant;
}

/** One for each booked trip still to leave, due when its driver may start it. */
export function departureReminders(
  trips: Trip[],
  now: Instant,
): DepartureReminder[] {
  return trips
    .filter(({ status }) => status === 'scheduled')
    .filter(({ departAt }) => Date.parse(departAt) > now)
    .filter(({ myRequest, seatsTaken }) =>
      myRequest ? holdsSeat(myRequest) : seatsTaken > 0,
    )
    .map((trip) => ({
      trip,
      at: startOpensAt(Date.parse(trip.departAt)),
    }));
}

/** Of an inbox page, the few that are still news to this phone, oldest first. */
export function missedNotices(
  newestFirst: Notice[],
  toldIds: string[],
  now: Instant,
): Notice[] {
  return newestFirst
    .filter(
      ({ readAt, createdAt }) => !readAt && now - Date.parse(createdAt) < DAY,
    )
    .slice(0, MOST_AT_ONCE)
    .filter(({ id }) => !toldIds.includes(id))
    .reverse();
}
