import type { QueryState } from '../../ui/feedback/query-view.tsx';
import type { PagedQueryState } from '../../ui/lists/paged-list.tsx';

/** Lets `PagedList` and `SearchSheet` show a list that the server returns in one response. */
export function createUnpagedQuery<Item>(
  query: QueryState<unknown>,
  items: Item[] | undefined,
): PagedQueryState<Item> {
  return {
    data: items,
    error: query.error,
    refetch: query.refetch,
    hasNextPage: false,
    isFetchingNextPage: false,
    fetchNextPage: query.refetch,
  };
}
