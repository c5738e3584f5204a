import type { ProblemCode } from '../problems/catalogue.ts';
import { isOpenRequest, type RequestRecord } from './records.ts';

/** Why a rider's own requests on a trip, oldest first, bar another. */
export function barToAsking(own: RequestRecord[]): ProblemCode | undefined {
  if (own.some(isOpenRequest)) return 'already_requested';
  if (own.some(({ reason }) => reason === 'removed')) return 'removed';
  const firstDecline = own.findIndex(({ status }) => status === 'declined');
  // A try that a full trip cut short is not used up.
  const askedSince = own
    .slice(firstDecline + 1)
    .some(({ reason }) => reason !== 'trip_full');
  return firstDecline >= 0 && askedSince ? 'asked_too_often' : undefined;
}
