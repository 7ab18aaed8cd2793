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
  useQueryClient,
  type InfiniteData,
  type Query,
  type QueryClient,
  type QueryFilters,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { z } from 'zod';
import type { ApiClient } from './api-client.ts';
import { useApiClient } from './api-context.tsx';
import { findCachedRecord } from './cached-records.ts';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly Topic[]; inputValues: unknown[] };
  }
}

interface QueryOptions {
  enabled?: boolean;
  refetchInterval?: number | false;
}

export type PagedEndpoint<Item> = JsonEndpoint & { output: z.ZodType<Page<Item>> };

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
  await queryClient.cancelQueries({ ...filters, type: 'active' });
  await queryClient.invalidateQueries(filters);
}

function isAffected({ meta }: Query, changes: Change[]): boolean {
  return (
    meta !== undefined &&
    changes.some(
      ({ topic, id }) =>
        meta.topics.includes(topic) && (id === undefined || meta.inputValues.includes(id)),
    )
  );
}

function hasSeveralPages({ state: { data } }: Query): boolean {
  return (
    data instanceof Object && 'pages' in data && Array.isArray(data.pages) && data.pages.length > 1
  );
}

/** Does not wait for a list with several loaded pages, because they are refetched in sequence. */
export function refetchChanges(queryClient: QueryClient, changes: Change[]): Promise<void> {
  void refetchQueries(queryClient, {
    predicate: (query) => isAffected(query, changes) && hasSeveralPages(query),
  });
  return refetchQueries(queryClient, {
    predicate: (query) => isAffected(query, changes) && !hasSeveralPages(query),
  });
}

export function getQueryOptions<E extends JsonEndpoint>(
  apiClient: ApiClient,
  endpoint: E,
  input: EndpointInput<E>,
): { queryKey: unknown[]; queryFn: () => Promise<EndpointOutput<E>>; meta: Query['meta'] } {
  return {
    queryKey: getQueryKey(endpoint, input),
    queryFn: () => apiClient.callEndpoint(endpoint, input),
    meta: getQueryMeta(endpoint, input),
  };
}

interface PagedQueryOptions<Item> {
  queryKey: unknown[];
  queryFn: (context: { pageParam: string }) => Promise<Page<Item>>;
  initialPageParam: string;
  getNextPageParam: (page: Page<Item>) => string | null;
  meta: Query['meta'];
}

export function getPagedQueryOptions<Item>(
  apiClient: ApiClient,
  endpoint: PagedEndpoint<Item>,
  input: EndpointInput<BaseEndpoint>,
): PagedQueryOptions<Item> {
  return {
    queryKey: getQueryKey(endpoint, input),
    queryFn: ({ pageParam }) =>
      apiClient.callEndpoint(endpoint, { ...input, cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    meta: getQueryMeta(endpoint, input),
  };
}

/** Reads a GET endpoint. The result is cached on the phone and refetched when one of its topics changes. */
export function useEndpointQuery<E extends JsonEndpoint & { method: 'GET' }>(
  endpoint: E,
  input: EndpointInput<E>,
  options: QueryOptions = {},
): UseQueryResult<EndpointOutput<E>> {
  const apiClient = useApiClient();
  return useQuery({ ...getQueryOptions(apiClient, endpoint, input), ...options });
}

/** Like `useEndpointQuery`, but starts from the record's copy in a cached list or on Home, so it opens offline. */
export function useRecordQuery<E extends JsonEndpoint & { method: 'GET' }>(
  endpoint: E & { output: z.ZodType<EndpointOutput<E>> },
  input: EndpointInput<E>,
  recordId: string,
): UseQueryResult<EndpointOutput<E>> {
  const queryClient = useQueryClient();
  return useQuery({
    ...getQueryOptions<E>(useApiClient(), endpoint, input),
    initialData: () => findCachedRecord<EndpointOutput<E>>(queryClient, endpoint.output, recordId),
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
    ...getPagedQueryOptions<Item>(apiClient, endpoint, input),
    select: flattenPages<Item>,
    ...options,
  });
}
