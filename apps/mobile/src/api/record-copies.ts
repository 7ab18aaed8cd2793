import { listNotificationsEndpoint } from '@brf/contract/core/notifications';
import { hasErrorCode } from '@brf/contract/errors';
import {
  listContactsEndpoint,
  listEmergencyContactsEndpoint,
} from '@brf/contract/modules/contacts';
import { listDocumentsEndpoint } from '@brf/contract/modules/documents';
import {
  getPostEndpoint,
  listCommentsEndpoint,
  listNewsEndpoint,
  listPostsEndpoint,
} from '@brf/contract/modules/forum';
import {
  getListingEndpoint,
  listListingsEndpoint,
  listOwnListingsEndpoint,
} from '@brf/contract/modules/marketplace';
import {
  getListingThreadEndpoint,
  listListingThreadsEndpoint,
} from '@brf/contract/modules/marketplace/threads';
import type { Change, Topic } from '@brf/contract/protocol/changes';
import type { JsonEndpoint } from '@brf/contract/protocol/endpoint';
import { getHomeEndpoint } from '@brf/contract/workflows/home';
import {
  replaceEqualDeep,
  type Query,
  type QueryCache,
  type QueryClient,
} from '@tanstack/react-query';
import { ApiClient } from './api-client.ts';
import { hasRecord, isRecord, listRecords, mapRecords } from './cached-records.ts';
import {
  getPagedQueryOptions,
  getQueryOptions,
  refetchChanges,
  type PagedEndpoint,
} from './queries.ts';

/**
 * A restored query has only its path, so a corrected record is refetched off screen only for these
 * endpoints. Any other query loses the record until its screen opens.
 */
const OFFLINE_LISTS: PagedEndpoint<unknown>[] = [
  listCommentsEndpoint,
  listContactsEndpoint,
  listDocumentsEndpoint,
  listListingsEndpoint,
  listListingThreadsEndpoint,
  listNewsEndpoint,
  listNotificationsEndpoint,
  listOwnListingsEndpoint,
  listPostsEndpoint,
];
const OFFLINE_DETAILS: JsonEndpoint[] = [
  getListingEndpoint,
  getListingThreadEndpoint,
  getHomeEndpoint,
  getPostEndpoint,
  listEmergencyContactsEndpoint,
];

async function refetchOffScreen(
  queryClient: QueryClient,
  apiClient: ApiClient,
  { queryKey: [path, input] }: Query,
): Promise<void> {
  const listEndpoint = OFFLINE_LISTS.find((endpoint) => endpoint.path === path);
  const detailEndpoint = OFFLINE_DETAILS.find((endpoint) => endpoint.path === path);
  if (listEndpoint) {
    await queryClient.prefetchInfiniteQuery(
      getPagedQueryOptions(apiClient, listEndpoint, Object(input)),
    );
  } else if (detailEndpoint) {
    await queryClient.prefetchQuery(getQueryOptions(apiClient, detailEndpoint, Object(input)));
  }
}

// Unlike `setQueryData`, `setState` keeps the query's error, which can be what hides its data.
function dropRecord(query: Query, recordId: string): void {
  query.setState({
    data: mapRecords(query.state.data, (record) => (record.id === recordId ? undefined : record)),
  });
}

/** An open screen keeps the record during its refetch, so that it does not lose a comment that is being typed. */
function dropUnlessRefetched(queryCache: QueryCache, query: Query, recordId: string): void {
  const unsubscribe = queryCache.subscribe((event) => {
    if (event.query !== query) {
      return;
    }
    const action = event.type === 'updated' ? event.action : undefined;
    if (action?.type === 'success' && !action.manual) {
      unsubscribe();
    } else if (action?.type === 'error' || !query.isActive()) {
      unsubscribe();
      dropRecord(query, recordId);
    }
  });
}

/** Refetches every query that contains the corrected record. One that cannot be refetched loses the record. */
export async function replaceRecordCopies(
  queryClient: QueryClient,
  apiClient: ApiClient,
  change: Change & { recordId: string },
): Promise<void> {
  const { topic, recordId } = change;
  const queryCache = queryClient.getQueryCache();
  // A request in flight may have been answered before the change.
  const queries = queryCache.findAll({
    predicate: (query) =>
      query.meta !== undefined &&
      query.meta.topics.includes(topic) &&
      (hasRecord(query, recordId) || query.state.fetchStatus === 'fetching'),
  });
  await queryClient.cancelQueries({
    type: 'inactive',
    predicate: (query) => queries.includes(query),
  });

  for (const query of queries) {
    if (query.isActive()) {
      dropUnlessRefetched(queryCache, query, recordId);
    } else {
      dropRecord(query, recordId);
      void refetchOffScreen(queryClient, apiClient, query);
    }
  }
  await refetchChanges(queryClient, [change]);
}

/** A summary and a detail are views of one record if one has every field of the other. */
function mergeRecord(copy: object, latest: object): object {
  const sharedFields = Object.entries(latest).filter(([name]) => name in copy);
  const isSameRecord =
    sharedFields.length === Math.min(Object.keys(copy).length, Object.keys(latest).length);
  return isSameRecord ? { ...copy, ...Object.fromEntries(sharedFields) } : copy;
}

/** Applies each response to the copies off screen. This covers the changes that were made while the socket was closed. */
export function subscribeToResponses(queryCache: QueryCache): () => void {
  function findRelatedQueries(topics: readonly Topic[] = []): Query[] {
    return queryCache.findAll({
      type: 'inactive',
      predicate: ({ meta }) =>
        meta !== undefined && meta.topics.some((topic) => topics.includes(topic)),
    });
  }

  return queryCache.subscribe((event) => {
    if (event.type !== 'updated') {
      return;
    }
    const {
      action,
      query: { meta, state },
    } = event;
    if (action.type === 'success' && !action.manual) {
      const recordsById = new Map(listRecords(state.data).map((record) => [record.id, record]));
      for (const query of findRelatedQueries(meta?.topics)) {
        const data = replaceEqualDeep(
          query.state.data,
          mapRecords(query.state.data, (copy) => mergeRecord(copy, recordsById.get(copy.id) ?? {})),
        );
        if (data !== query.state.data) {
          query.setState({ data });
        }
      }
    }
    if (
      action.type === 'error' &&
      hasErrorCode(action.error, 'NOT_FOUND') &&
      isRecord(state.data)
    ) {
      for (const query of findRelatedQueries(meta?.topics)) {
        dropRecord(query, state.data.id);
      }
    }
  });
}
