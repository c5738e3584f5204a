import {
  useIsRestoring,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { realtime } from '../services/backend';
import { syncClock } from '../services/clock-service';
import { fetchProfile } from '../services/profile-service';
import {
  type QueryGroup,
  refreshGroups,
  RIDE_GROUPS,
} from '../services/query-cache';
import { useSession } from '../stores/session.store';

const BURST_MS = 100;
const ON_NEWS: QueryGroup[] = [...RIDE_GROUPS, 'inbox', 'me'];
const GROUPS_BY_EVENT = {
  connect: [...ON_NEWS, 'clock', 'trust', 'places', 'routes', 'vehicles'],
  notice: [...ON_NEWS, 'trust'],
  'notice:withdrawn': ON_NEWS,
  'trip:status': ON_NEWS,
} satisfies Record<string, QueryGroup[]>;

/** Keeps a signed-in app up to date without the user refreshing. */
export function useServerSync(): void {
  const queries = useQueryClient();
  const isRestoring = useIsRestoring();

  useQuery({ queryKey: ['clock'], queryFn: syncClock });
  const { data: user } = useQuery({ queryKey: ['me'], queryFn: fetchProfile });
  useEffect(() => {
    if (user && user.id === useSession.getState().user?.id)
      useSession.setState({ user });
  }, [user]);

  useEffect(() => {
    if (isRestoring) return undefined;
    // What the phone kept is out of date however young it is, as no socket was listening.
    void queries.invalidateQueries(undefined, { cancelRefetch: false });

    let timer: ReturnType<typeof setTimeout> | undefined;
    const due = new Set<QueryGroup>();
    // One change to a schedule sends an event for each of its trips.
    const refreshSoon = (groups: QueryGroup[]): void => {
      for (const group of groups) due.add(group);
      timer ??= setTimeout(() => {
        timer = undefined;
        void refreshGroups(queries, [...due]);
        due.clear();
      }, BURST_MS);
    };
    const stops = Object.entries(GROUPS_BY_EVENT).map(([event, groups]) =>
      realtime.on(event as keyof typeof GROUPS_BY_EVENT, () =>
        refreshSoon(groups),
      ),
    );
    return () => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    };
  }, [queries, isRestoring]);
}
