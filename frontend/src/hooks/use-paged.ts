import type { Page } from '@carpool/common';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { QueryGroup } from '../services/query-cache';

/** `data` is the items of all pages loaded so far. */
export type Paged<Item> = UseInfiniteQueryResult<Item[]>;

function allItems<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}

export function usePaged<Item>(
  queryKey: [QueryGroup, ...unknown[]],
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
  options: {
    enabled?: boolean;
    staleTime?: number;
    meta?: Record<string, unknown>;
  } = {},
): Paged<Item> {
  return useInfiniteQuery({
    ...options,
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: allItems<Item>,
  });
}
