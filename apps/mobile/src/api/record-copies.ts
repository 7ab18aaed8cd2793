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
import type { ApiClient } from './api-client.ts';
import { isRecord, listRecords, mapRecords } from './cached-records.ts';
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

type RecordFilter = (record: { id: string }) => boolean;

function hasRecord({ state }: Query, isMatch: RecordFilter): boolean {
  return listRecords(state.data).some(isMatch);
}

function hasTopic({ meta }: Query, topic: Topic): boolean {
  return meta?.topics.includes(topic) ?? false;
}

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
function dropRecords(query: Query, isOutdated: RecordFilter): void {
  query.setState({
    data: mapRecords(query.state.data, (record) => (isOutdated(record) ? undefined : record)),
  });
}

/**
 * An open screen keeps the record during its refetch, so that it does not lose a comment that is being typed.
 * One failure drops every outdated copy, because `useRecordQuery` would otherwise restore one from another.
 */
function dropUnlessRefetched(queryCache: QueryCache, topic: Topic, isOutdated: RecordFilter): void {
  const refetchedQueries = new Set<Query>();
  const unsubscribe = queryCache.subscribe((event) => {
    if (event.type !== 'updated') {
      return;
    }
    if (event.action.type === 'success' && !event.action.manual) {
      refetchedQueries.add(event.query);
    }
    const outdatedQueries = queryCache.findAll({
      predicate: (query) =>
        hasTopic(query, topic) && !refetchedQueries.has(query) && hasRecord(query, isOutdated),
    });
    const hasFailed = event.action.type === 'error' && outdatedQueries.includes(event.query);
    if (hasFailed || outdatedQueries.length === 0) {
      unsubscribe();
      outdatedQueries.forEach((query) => dropRecords(query, isOutdated));
    }
  });
}

/** Refetches every query that contains the corrected record. One that cannot be refetched loses the record. */
export async function replaceRecordCopies(
  queryClient: QueryClient,
  apiClient: ApiClient,
  change: Change,
): Promise<void> {
  const { topic, recordId, affectsAllRecords = false } = change;
  const isOutdated: RecordFilter = ({ id }) => affectsAllRecords || id === recordId;
  const queryCache = queryClient.getQueryCache();
  // A request in flight may have been answered before the change.
  const queries = queryCache.findAll({
    type: 'inactive',
    predicate: (query) =>
      hasTopic(query, topic) &&
      (hasRecord(query, isOutdated) || query.state.fetchStatus === 'fetching'),
  });
  await queryClient.cancelQueries({ predicate: (query) => queries.includes(query) });

  for (const query of queries) {
    dropRecords(query, isOutdated);
    void refetchOffScreen(queryClient, apiClient, query);
  }
  dropUnlessRefetched(queryCache, topic, isOutdated);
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
      predicate: (query) => topics.some((topic) => hasTopic(query, topic)),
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
      const missingId = state.data.id;
      for (const query of findRelatedQueries(meta?.topics)) {
        dropRecords(query, ({ id }) => id === missingId);
      }
    }
  });
}
