import type { Instant } from '../core/calendar.ts';
import type { NoticeKind } from '../inbox/notice.ts';
import type { Ledger } from './ledger.ts';
import { holdsSeat } from './records.ts';

/** Unread notices that are no longer news, and are to be marked read. */
export interface OutdatedNotices {
  userId: string;
  tripId: string;
  kind: NoticeKind;
  /** None is older, which bounds the search. */
  since: Instant;
}

/** That a trip has started is no news once it is over, or once its reader's seat is gone. */
export function outdatedNotices(ledger: Ledger): OutdatedNotices[] {
  const { trips, requests } = ledger.changes();
  const arrived = trips
    .filter(({ after }) => after.status === 'completed')
    .flatMap(({ after }) => ledger.requestsOn(after.id).filter(holdsSeat));
  const unseated = requests
    .filter(
      ({ before, after }) => before && holdsSeat(before) && !holdsSeat(after),
    )
    .map(({ after }) => after);
  return [...arrived, ...unseated].flatMap(({ passengerId, tripId }) => {
    const { startedAt: since } = ledger.trip(tripId);
    return since === null
      ? []
      : { userId: passengerId, tripId, kind: 'trip_started', since };
  });
}
