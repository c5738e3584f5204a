// What a driver or a rider can do with a request. Repeating a decision changes nothing.
import { type Instant, MINUTE } from '../core/calendar.ts';
import { refuse } from '../problems/refusal.ts';
import type { Ledger } from '../trips/ledger.ts';
import { tell } from '../trips/notify.ts';
import { freeSeats, holdsSeat, type RequestRecord } from '../trips/records.ts';
import { checkStatus } from '../trips/run-trip.ts';
import {
  closeRequest,
  isBookedElsewhere,
  isOpenTo,
  takeSeats,
} from '../trips/seats.ts';

export const REOPEN_WITHIN = MINUTE;

export function isTooLateToReopen(decidedAt: Instant, now: Instant): boolean {
  return now - decidedAt > REOPEN_WITHIN;
}

type RequestRule = (
  ledger: Ledger,
  userId: string,
  requestId: string,
  message?: string,
) => RequestRecord;

export function isPartyTo(
  request: Pick<RequestRecord, 'driverId' | 'passengerId'>,
  userId: string,
): boolean {
  return request.driverId === userId || request.passengerId === userId;
}

function partysRequest(
  ledger: Ledger,
  userId: string,
  requestId: string,
): RequestRecord {
  const request = ledger.request(requestId);
  return isPartyTo(request, userId) ? request : refuse('not_found');
}

function driversRequest(
  ledger: Ledger,
  userId: string,
  requestId: string,
): RequestRecord {
  const request = partysRequest(ledger, userId, requestId);
  return request.driverId === userId ? request : refuse('forbidden');
}

function checkOpen(request: RequestRecord): void {
  if (request.reason) refuse(request.reason);
}

const accept: RequestRule = (ledger, userId, requestId, message = '') => {
  const request = driversRequest(ledger, userId, requestId);
  if (holdsSeat(request)) return request;
  checkOpen(request);
  const seated = takeSeats(ledger, { ...request, message });
  tell(ledger, 'rider', seated, 'request_accepted', {
    message: message || undefined,
  });
  return seated;
};

const decline: RequestRule = (ledger, userId, requestId, message) => {
  const request = driversRequest(ledger, userId, requestId);
  if (request.status === 'declined') return request;
  checkOpen(request);
  if (holdsSeat(request)) refuse('already_accepted');
  const declined = closeRequest(ledger, request, 'declined', message);
  tell(ledger, 'rider', declined, 'request_declined', {
    message: message || undefined,
  });
  return declined;
};

const reopen: RequestRule = (ledger, userId, requestId) => {
  const request = driversRequest(ledger, userId, requestId);
  if (request.status === 'pending') return request;
  if (holdsSeat(request)) refuse('already_accepted');
  if (request.status !== 'declined') checkOpen(request);
  if (isTooLateToReopen(request.decidedAt ?? 0, ledger.now)) {
    refuse('too_late_to_reopen');
  }

  const { passengerId } = request;
  const trip = ledger.trip(request.tripId);
  checkStatus(trip, 'scheduled', 'active');
  if (trip.departAt <= ledger.now) refuse('trip_departed');
  if (freeSeats(trip) === 0) refuse('trip_full');
  if (!isOpenTo(ledger, trip, passengerId)) refuse('unavailable');
  if (isBookedElsewhere(ledger, passengerId, trip)) refuse('booked_elsewhere');
  const latest = ledger.requestsOf(passengerId, trip.id).at(-1);
  if (latest?.id !== requestId) refuse('already_requested');

  return ledger.putRequest({
    ...request,
    departAt: trip.departAt,
    status: 'pending',
    reason: null,
    message: '',
    tripAtClose: null,
    decidedAt: null,
  });
};

/** The rider withdraws, or the driver removes them. Either works until pickup. */
const cancel: RequestRule = (ledger, userId, requestId, message) => {
  const request = partysRequest(ledger, userId, requestId);
  const byDriver = userId === request.driverId;
  const reason = byDriver ? 'removed' : 'rider_cancelled';
  if (request.reason === reason) return request;
  checkOpen(request);
  if (request.status === 'pickedUp') refuse('already_picked_up');
  checkStatus(ledger.trip(request.tripId), 'scheduled', 'active');
  if (byDriver && !holdsSeat(request)) refuse('not_accepted');

  const closed = closeRequest(ledger, request, reason, message);
  const details = { message: message || undefined };
  if (byDriver) tell(ledger, 'rider', closed, 'rider_removed', details);
  else tell(ledger, 'driver', closed, 'request_cancelled', details);
  return closed;
};

const pickup: RequestRule = (ledger, userId, requestId) => {
  const request = driversRequest(ledger, userId, requestId);
  if (request.status === 'pickedUp') return request;
  checkOpen(request);
  if (!holdsSeat(request)) refuse('not_accepted');
  checkStatus(ledger.trip(request.tripId), 'active');
  return ledger.putRequest({ ...request, status: 'pickedUp' });
};

export const REQUEST_RULES = { accept, decline, reopen, cancel, pickup };

export type RequestAction = keyof typeof REQUEST_RULES;
