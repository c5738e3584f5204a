import type { Instant } from '../core/calendar.ts';
import type { NoticeDetails, NoticeKind } from '../inbox/notice.ts';
import type { Ledger } from './ledger.ts';
import { holdsSeat } from './records.ts';

/** Unread notices that are no longer news, and are to be marked read. */
export interface OutdatedNotices {
  userId: string;
  kind: NoticeKind;
  /** Their details include these. */
  about: Pick<NoticeDetails, 'requestId' | 'standingSeatId'>;
  /** None is older, which bounds the search. */
  since: Instant;
}

/** That someone asked is no news once the request has stopped waiting. */
function outdatedAskings(ledger: Ledger): OutdatedNotices[] {
  return ledger
    .changes()
    .requests.filter(
      ({ before, after }) =>
        before?.status === 'pending' && after.status !== 'pending',
    )
    .map(({ after }) => ({
      userId: after.driverId,
      kind: 'request_received',
      about: { requestId: after.id },
      since: after.createdAt,
    }));
}

/** That a trip has started is no news once it is over, or once its reader's seat is gone. */
function outdatedStarts(ledger: Ledger): OutdatedNotices[] {
  const { trips, requests } = ledger.changes();
  const arrived = trips
    .filter(({ after }) => after.status === 'completed')
    .flatMap(({ after }) => ledger.requestsOn(after.id).filter(holdsSeat));
  const unseated = requests
    .filter(
      ({ before, after }) => before && holdsSeat(before) && !holdsSeat(after),
    )
    .map(({ after }) => after);
  return [...arrived, ...unseated].flatMap(({ id, passengerId, tripId }) => {
    const { startedAt: since } = ledger.trip(tripId);
    return since === null
      ? []
      : {
          userId: passengerId,
          kind: 'trip_started',
          about: { requestId: id },
          since,
        };
  });
}

export function outdatedNotices(ledger: Ledger): OutdatedNotices[] {
  return [...outdatedAskings(ledger), ...outdatedStarts(ledger)];
}
