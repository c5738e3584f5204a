import {
  DAY,
  type IncomingRequest,
  type RequestTab,
  type StandingSeat,
} from '@carpool/common';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { HAS_SERVER } from '../services/backend';
import { useNow } from './use-now';
import { useDecidedRequests, usePendingRequests } from './use-requests';
import { useStandingSeats } from './use-standing-seats';

interface RequestInbox {
  query: Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & {
    refetch: () => Promise<unknown>;
  };
  requests: IncomingRequest[] | undefined;
  standingSeats: StandingSeat[] | undefined;
}

/** Closed standing seats head the history, so only recent ones are shown. */
const RECENTLY = 7 * DAY;

/** What one tab of the Requests screen lists. Other tabs load when they are opened. */
export function useRequestInbox(tab: RequestTab): RequestInbox {
  const isHistory = tab === 'history';
  const today = useNow().localDate;
  const queries = {
    pending: usePendingRequests(),
    accepted: useDecidedRequests('accepted', tab === 'accepted'),
    history: useDecidedRequests('history', isHistory),
  };
  const weekly = useStandingSeats({
    role: 'driver',
    status: isHistory ? undefined : tab,
  });
  const seats = weekly.data;
  const standingSeats = useMemo(() => {
    const isRecentlyClosed = ({
      reason,
      decidedAt = '',
    }: StandingSeat): boolean =>
      reason !== undefined &&
      Date.parse(today) - Date.parse(decidedAt) < RECENTLY;
    if (isHistory) return seats?.filter(isRecentlyClosed);
    // They come newest first, and whoever asked first should be seen first.
    return seats && [...seats].reverse();
  }, [isHistory, seats, today]);
  const single = queries[tab];
  // Until both have loaded, "No requests waiting" could be untrue.
  const isWhole = !HAS_SERVER || seats !== undefined;
  return {
    requests: isWhole ? single.data : undefined,
    standingSeats,
    query: {
      ...single,
      error: single.error ?? weekly.error,
      isPaused: single.isPaused || weekly.isPaused,
      refetch: () =>
        Promise.all([single.refetch(), HAS_SERVER && weekly.refetch()]),
    },
  };
}
