import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { realtime } from '../services/backend';
import { syncClock } from '../services/clock-service';
import { fetchProfile } from '../services/profile-service';
import { refreshGroups, RIDE_GROUPS } from '../services/query-cache';
import { useSession } from '../stores/session.store';

const BURST_MS = 100;

/** Keeps a signed-in app up to date without the user refreshing. */
export function useServerSync(): void {
  const queries = useQueryClient();
  const token = useSession((session) => session.token);

  useQuery({ queryKey: ['clock'], queryFn: syncClock });
  const { data: user } = useQuery({ queryKey: ['me'], queryFn: fetchProfile });
  useEffect(() => {
    if (user && user.id === useSession.getState().user?.id)
      useSession.setState({ user });
  }, [user]);

  useEffect(() => {
    if (!token) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    // One change to a schedule sends an event for each of its trips.
    const refreshSoon = (): void => {
      timer ??= setTimeout(() => {
        timer = undefined;
        void refreshGroups(queries, [...RIDE_GROUPS, 'inbox', 'me', 'clock']);
      }, BURST_MS);
    };
    const events = [
      'connect',
      'notice',
      'notice:withdrawn',
      'trip:status',
    ] as const;
    const stops = events.map((event) => realtime.on(event, refreshSoon));
    realtime.connect(token);
    return () => {
      clearTimeout(timer);
      for (const stop of stops) stop();
      realtime.disconnect();
    };
  }, [queries, token]);
}
