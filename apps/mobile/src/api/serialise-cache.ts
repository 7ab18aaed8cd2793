import { getSessionEndpoint } from '@brf/contract/core/accounts';
import { getHomeEndpoint } from '@brf/contract/workflows/home';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { z } from 'zod';

const MAX_QUERY_COUNT = 100;
const MAX_CHARACTER_COUNT = 1_000_000;
/** The first screen needs these queries, so they are stored regardless of age. */
const START_PATHS: unknown[] = [getSessionEndpoint.path, getHomeEndpoint.path];

type PersistedQuery = PersistedClient['clientState']['queries'][number];

const pagedDataSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

/** A restored list refetches its pages one after another, so only the first is stored. */
function dropLaterPages(query: PersistedQuery): PersistedQuery {
  const pagedData = pagedDataSchema.safeParse(query.state.data).data;
  if (pagedData === undefined) {
    return query;
  }
  const data = { pages: pagedData.pages.slice(0, 1), pageParams: pagedData.pageParams.slice(0, 1) };
  return { ...query, state: { ...query.state, data } };
}

function getPriority({ queryKey, state }: PersistedQuery): number {
  return START_PATHS.includes(queryKey[0]) ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
}

/** Serialises the most recently fetched queries that fit within the limits. */
export function serialiseCache(client: PersistedClient): string {
  const candidates = client.clientState.queries.map(dropLaterPages);
  candidates.sort((first, second) => getPriority(second) - getPriority(first));

  const queries: PersistedQuery[] = [];
  let characterCount = 0;
  for (const query of candidates.slice(0, MAX_QUERY_COUNT)) {
    characterCount += JSON.stringify(query).length;
    if (characterCount > MAX_CHARACTER_COUNT) {
      break;
    }
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
