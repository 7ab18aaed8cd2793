import { act, renderHook } from '@testing-library/react-native';
import { useLocalPages } from './use-local-pages.ts';

function renderPages(itemCount: number) {
  const query = { data: {}, error: null, refetch: async () => {} };
  return renderHook(() => useLocalPages(query, Array.from({ length: itemCount })));
}

test('returns only the first page of a long list', async () => {
  const { result } = await renderPages(2000);

  expect(result.current).toMatchObject({ data: { length: 50 }, hasNextPage: true });
});

test('fetchNextPage appends the remaining items', async () => {
  const { result } = await renderPages(60);

  await act(() => result.current.fetchNextPage({ cancelRefetch: false }));

  expect(result.current).toMatchObject({ data: { length: 60 }, hasNextPage: false });
});
