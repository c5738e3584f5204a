// What a rider's screen may offer, before the server has the last word.
import type { Instant } from '../core/calendar.ts';
import { shiftWeekdays } from '../schedules/timetable.ts';
import type { OfferedLeg, ScheduleOffer } from '../standing-seats/replies.ts';
import type { Trip } from '../trips/present.ts';
import { freeSeats, isOpenRequest } from '../trips/records.ts';

/** `again` is the rider's last request once more, which fits the free seats. */
export type AskOption = 'ask' | 'again' | 'full' | 'closed' | 'asked';

export function askOptionFor(trip: Trip, now: Instant): AskOption {
  const { myRequest: last } = trip;
  if (last && isOpenRequest(last)) return 'asked';
  const isAhead =
    trip.status === 'scheduled' && Date.parse(trip.departAt) > now;
  if (!isAhead || trip.mayAskAgain === false) return 'closed';
  if (freeSeats(trip) === 0) return 'full';
  return last && last.seats <= freeSeats(trip) ? 'again' : 'ask';
}

export function weekdaysWithRoom(leg: OfferedLeg, seats: number): number[] {
  return leg.weekdays.filter((day) => (leg.freeByWeekday[day] ?? 0) >= seats);
}

export function mayAskWeekly(offer: ScheduleOffer): boolean {
  return (
    offer.state === 'running' &&
    !offer.myStandingSeat &&
    weekdaysWithRoom(offer, 1).length > 0
  );
}

/** The return leg runs on some of these weekdays, and has room on all of those. */
export function hasRoomToReturn(
  { returnLeg }: ScheduleOffer,
  weekdays: number[],
  seats: number,
): boolean {
  if (!returnLeg) return false;
  const days = shiftWeekdays(weekdays, returnLeg.dayShift).filter((day) =>
    returnLeg.weekdays.includes(day),
  );
  const withRoom = weekdaysWithRoom(returnLeg, seats);
  return days.length > 0 && days.every((day) => withRoom.includes(day));
}
