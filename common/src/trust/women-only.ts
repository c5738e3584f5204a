import { refuseField } from '../problems/refusal.ts';
import type { ScheduleBook } from '../schedules/book.ts';
import { isOpenRequest, isOver } from '../trips/records.ts';
import type { Gender } from '../users/user.ts';

/**
 * Others booked a women-only ride on the word that only women are in the car.
 * The book must hold the user's schedules and unfinished trips.
 */
export function checkGenderChange(
  book: ScheduleBook,
  userId: string,
  gender: Gender,
): void {
  if (gender === 'female') return;
  const { ledger, today } = book;
  const onTrip = ledger
    .trips()
    .filter((trip) => trip.womenOnly && !isOver(trip))
    .some(
      ({ id, driverId }) =>
        driverId === userId ||
        ledger.requestsOf(userId, id).some(isOpenRequest),
    );
  const onSchedule = book
    .schedules()
    .some(
      ({ driverId, womenOnly, endDate }) =>
        driverId === userId && womenOnly && endDate >= today,
    );
  if (onTrip || onSchedule) refuseField('gender', 'women_only_rides_ahead');
}
