import type { Change, Topic } from '@brf/contract/protocol/changes';
import type {
  BaseEndpoint,
  EndpointInput,
  EndpointOutput,
  JsonEndpoint,
} from '@brf/contract/protocol/endpoint';
import type { Page } from '@brf/contract/protocol/pagination';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type Query,
  type QueryClient,
  type QueryFilters,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { z } from 'zod';
import { useApiClient } from './api-context.tsx';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly Topic[]; inputValues: unknown[] };
  }
}

interface QueryOptions {
  enabled?: boolean;
  refetchInterval?: number | false;
}

type PagedEndpoint<Item> = JsonEndpoint & { output: z.ZodType<Page<Item>> };

/** With partial `input`, the key matches every query of the endpoint that has those values. */
export function getQueryKey<E extends BaseEndpoint>(
  endpoint: E,
  input: Partial<EndpointInput<E>> = {},
): unknown[] {
  return [endpoint.path, input];
}

function getQueryMeta(endpoint: BaseEndpoint, input: object): Query['meta'] {
  return { topics: endpoint.topics ?? [], inputValues: Object.values(input) };
}

export async function refetchQueries(
  queryClient: QueryClient,
  filters: QueryFilters,
): Promise<void> {
  // A request in flight may have been answered before the change.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

export function refetchChanges(queryClient: QueryClient, changes: Change[]): Promise<void> {
  return refetchQueries(queryClient, {
    predicate: ({ meta }) =>
      meta !== undefined &&
      changes.some(
        ({ topic, id }) =>
          meta.topics.includes(topic) && (id === undefined || meta.inputValues.includes(id)),
      ),
  });
}

/** Reads a GET endpoint. The result is cached on the phone and refetched when one of its topics changes. */
export function useEndpointQuery<E extends JsonEndpoint & { method: 'GET' }>(
  endpoint: E,
  input: EndpointInput<E>,
  options: QueryOptions = {},
): UseQueryResult<EndpointOutput<E>> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: getQueryKey(endpoint, input),
    queryFn: () => apiClient.callEndpoint(endpoint, input),
    meta: getQueryMeta(endpoint, input),
    ...options,
  });
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Reads a paginated GET endpoint. `data` holds the items of every loaded page. */
export function usePagedQuery<E extends JsonEndpoint & { method: 'GET' }, Item>(
  endpoint: E & PagedEndpoint<Item>,
  input: EndpointInput<E>,
  options: QueryOptions = {},
): UseInfiniteQueryResult<Item[]> {
  const apiClient = useApiClient();
  return useInfiniteQuery({
    queryKey: getQueryKey<E>(endpoint, input),
    queryFn: ({ pageParam }) =>
      apiClient.callEndpoint<PagedEndpoint<Item>>(endpoint, {
        ...input,
        cursor: pageParam || undefined,
      }),
    initialPageParam: '',
    getNextPageParam: (page: Page<Item>) => page.nextCursor,
    select: flattenPages<Item>,
    meta: getQueryMeta(endpoint, input),
    ...options,
  });
}
