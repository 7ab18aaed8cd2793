import { getHomeEndpoint } from '@brf/contract/workflows/home';
import { dehydrate, QueryClient } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { serialiseCache } from './serialise-cache.ts';

/** Later entries count as fetched more recently. Returns the data that is stored, by path. */
function storeQueries(entries: [path: string, data: unknown][]) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  entries.forEach(([path, data], index) =>
    queryClient.setQueryData([path], data, { updatedAt: index + 1 }),
  );
  const stored: PersistedClient = JSON.parse(
    serialiseCache({ timestamp: 0, buster: '', clientState: dehydrate(queryClient) }),
  );
  return new Map(
    stored.clientState.queries.map(({ queryKey, state }) => [queryKey[0], state.data]),
  );
}

function createEntries(entryCount: number, data: string) {
  return Array.from({ length: entryCount }, (_value, index): [string, string] => [
    `/v1/${index}`,
    data,
  ]);
}

test('the stored cache holds at most 100 queries', () => {
  expect(storeQueries(createEntries(150, '')).size).toBe(100);
});

test('the stored cache holds at most 1,000,000 characters', () => {
  expect(storeQueries(createEntries(5, 'x'.repeat(300_000))).size).toBe(3);
});

test('the stored cache keeps Home when it is the oldest query', () => {
  const dataByPath = storeQueries([[getHomeEndpoint.path, 'Home'], ...createEntries(150, '')]);

  expect(dataByPath.get(getHomeEndpoint.path)).toBe('Home');
});

test('the stored cache holds only the first page of a list', () => {
  const dataByPath = storeQueries([['/v1/posts', { pages: [1, 2], pageParams: ['', 'cursor'] }]]);

  expect(dataByPath.get('/v1/posts')).toEqual({ pages: [1], pageParams: [''] });
});
