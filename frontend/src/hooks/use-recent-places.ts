import type { Point } from '@carpool/common';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  addRecentPlace,
  clearRecentPlaces,
  readRecentPlaces,
} from '../services/recent-places';
import { useMe } from './use-me';

interface RecentPlaces {
  /** Latest first. */
  points: Point[];
  remember: (point: Point) => void;
  clear: () => void;
}

const queryKey = ['places', 'recent'];

export function useRecentPlaces(): RecentPlaces {
  const { id } = useMe();
  const queries = useQueryClient();
  const { data = [] } = useQuery({
    queryKey,
    queryFn: () => readRecentPlaces(id),
    networkMode: 'always',
  });
  const reread = (): Promise<void> => queries.invalidateQueries({ queryKey });
  return {
    points: data,
    remember: (point) => void addRecentPlace(id, point).then(reread),
    clear: () => void clearRecentPlaces(id).then(reread),
  };
}
