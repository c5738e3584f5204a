// What a block, a left circle or a closed account does to rides. No notice says which it was.
import { refuse } from '../problems/refusal.ts';
import type { ScheduleBook } from '../schedules/book.ts';
import { mergeTripNotices } from '../schedules/merge-notices.ts';
import { removeSchedulesOf } from '../schedules/remove.ts';
import { endStandingSeatsWhere } from '../standing-seats/end.ts';
import type { Ledger } from '../trips/ledger.ts';
import { tell } from '../trips/notify.ts';
import {
  holdsSeat,
  isOver,
  isStillAhead,
  type RequestRecord,
} from '../trips/records.ts';
import { callOffTrip } from '../trips/run-trip.ts';
import { closeRequest } from '../trips/seats.ts';
import { withoutCircle } from './circle.ts';
import { type Audience, isOfferedTo } from './visibility.ts';

function closeWithoutCause(
  ledger: Ledger,
  request: RequestRecord,
  leaverId: string,
): void {
  const closed = closeRequest(ledger, request, 'unavailable');
  const details = { reason: 'unavailable' } as const;
  if (leaverId === request.passengerId) {
    tell(ledger, 'driver', closed, 'request_cancelled', details);
  } else {
    const kind = holdsSeat(request) ? 'rider_removed' : 'request_expired';
    tell(ledger, 'rider', closed, kind, details);
  }
}

function requestsAhead(ledger: Ledger, riderId: string): RequestRecord[] {
  return ledger
    .requestsBy(riderId)
    .filter((request) => isStillAhead(request, ledger.trip(request.tripId)));
}

/** A seat on a trip that has started stays, since the two may be about to meet. */
function cancelSeatsBetween(
  ledger: Ledger,
  blockerId: string,
  blockedId: string,
): void {
  const between = [
    ...requestsAhead(ledger, blockerId).filter(
      ({ driverId }) => driverId === blockedId,
    ),
    ...requestsAhead(ledger, blockedId).filter(
      ({ driverId }) => driverId === blockerId,
    ),
  ];
  for (const request of between) {
    const hasStarted = ledger.trip(request.tripId).status === 'active';
    if (hasStarted && holdsSeat(request)) continue;
    closeWithoutCause(ledger, request, blockerId);
  }
}

/** An active trip bars it. The ledger must hold the user's trips that are not over, driven or asked for. */
export function checkMayDeleteAccount(ledger: Ledger, userId: string): void {
  const ridden = ledger.requestsBy(userId).filter(holdsSeat);
  const isUnderWay = ledger
    .trips()
    .filter(({ status }) => status === 'active')
    .some(
      ({ id, driverId }) =>
        driverId === userId || ridden.some(({ tripId }) => tripId === id),
    );
  if (isUnderWay) refuse('has_active_trip');
}

/** Cancels the trips that a user would drive and the seats that they would take. */
export function withdrawRides(ledger: Ledger, userId: string): void {
  for (const trip of ledger.trips()) {
    if (trip.driverId === userId && trip.status === 'scheduled') {
      callOffTrip(ledger, trip.id, 'driver_cancelled');
    }
  }
  for (const request of requestsAhead(ledger, userId)) {
    closeWithoutCause(ledger, request, userId);
  }
}

/** The book must hold all of the blocker's schedules and unfinished trips. */
export function separate(
  book: ScheduleBook,
  blockerId: string,
  blockedId: string,
): void {
  const pair = [blockerId, blockedId];
  endStandingSeatsWhere(
    book,
    ({ driverId, passengerId }) =>
      pair.includes(driverId) && pair.includes(passengerId),
    blockerId,
  );
  cancelSeatsBetween(book.ledger, blockerId, blockedId);
  mergeTripNotices(book.ledger);
}

/**
 * Someone out of a circle stops offering rides to it, and loses the standing seats
 * that it gave them. Single requests stay, for their drivers to decide.
 */
export function dropCircleFromRides(
  book: ScheduleBook,
  userId: string,
  circleId: string,
): void {
  const { ledger } = book;
  const member = ledger.person(userId);
  const outsider = {
    ...member,
    circleIds: member.circleIds.filter((id) => id !== circleId),
  };
  const isLost = (offer: Audience): boolean =>
    isOfferedTo(offer, member) && !isOfferedTo(offer, outsider);
  endStandingSeatsWhere(
    book,
    (seat, legs) => seat.passengerId === userId && legs.some(isLost),
    userId,
  );

  const isTheirs = (offer: Audience): boolean =>
    offer.driverId === userId && offer.circleIds.includes(circleId);
  const narrowed = <Offer extends Audience>(offer: Offer): Offer => ({
    ...offer,
    circleIds: withoutCircle(offer.circleIds, circleId),
  });
  for (const schedule of book.schedules().filter(isTheirs))
    book.putSchedule(narrowed(schedule));
  for (const trip of ledger.trips().filter(isTheirs)) {
    if (!isOver(trip)) ledger.putTrip(narrowed(trip));
  }
}

export function withdrawFromAllRides(book: ScheduleBook, userId: string): void {
  endStandingSeatsWhere(
    book,
    ({ passengerId }) => passengerId === userId,
    userId,
  );
  removeSchedulesOf(book, userId);
  withdrawRides(book.ledger, userId);
  mergeTripNotices(book.ledger);
}
