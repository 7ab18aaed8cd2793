import { useState } from 'react';
import type { QueryState } from '../../ui/feedback/query-view.tsx';
import type { PagedQueryState } from '../../ui/lists/paged-list.tsx';

const PAGE_SIZE = 50;

/** Pages a list that the server returns in one response, for `PagedList` and `SearchSheet`. */
export function useLocalPages<Item>(
  query: QueryState<unknown>,
  items: Item[] | undefined,
): PagedQueryState<Item> {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return {
    data: items?.slice(0, visibleCount),
    error: query.error,
    refetch: query.refetch,
    hasNextPage: items !== undefined && items.length > visibleCount,
    isFetchingNextPage: false,
    fetchNextPage: async () => setVisibleCount(visibleCount + PAGE_SIZE),
  };
}
