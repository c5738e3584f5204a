import {
  DAY,
  type IncomingRequest,
  type RequestTab,
  type StandingSeat,
} from '@carpool/common';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useNow } from './use-now';
import type { Paged } from './use-paged';
import { useOpenRequests, useRequestHistory } from './use-requests';
import { useStandingSeats } from './use-standing-seats';

interface RequestInbox {
  query: UseQueryResult<IncomingRequest[]> | Paged<IncomingRequest>;
  standingSeats: StandingSeat[] | undefined;
}

/** Closed standing seats head the history, so only recent ones are shown. */
const RECENTLY = 7 * DAY;

/** What one tab of the Requests screen lists. Other tabs load when they are opened. */
export function useRequestInbox(tab: RequestTab): RequestInbox {
  const isHistory = tab === 'history';
  const today = useNow().localDate;
  const queries = {
    pending: useOpenRequests('pending'),
    accepted: useOpenRequests('accepted', tab === 'accepted'),
    history: useRequestHistory(isHistory),
  };
  const { data: seats } = useStandingSeats({
    role: 'driver',
    status: isHistory ? undefined : tab,
  });
  const standingSeats = useMemo(() => {
    const isRecentlyClosed = ({
      reason,
      decidedAt = '',
    }: StandingSeat): boolean =>
      reason !== undefined &&
      Date.parse(today) - Date.parse(decidedAt) < RECENTLY;
    return isHistory ? seats?.filter(isRecentlyClosed) : seats;
  }, [isHistory, seats, today]);
  return { query: queries[tab], standingSeats };
}
