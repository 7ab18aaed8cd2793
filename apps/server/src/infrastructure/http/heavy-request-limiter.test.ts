import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { HeavyRequestLimiter } from './heavy-request-limiter.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Starts one request per entry of `groupIds`. A result is `done` or an error code. */
function startRequests(groupIds: string[], durationMs: number) {
  const limiter = new HeavyRequestLimiter();
  const startedGroupIds: string[] = [];
  const results = groupIds.map((groupId) =>
    limiter
      .runRequest(groupId, () => {
        startedGroupIds.push(groupId);
        return new Promise((resolve) => setTimeout(resolve, durationMs, 'done'));
      })
      .catch(({ code }) => code),
  );
  return { startedGroupIds, results: Promise.all(results) };
}

test("a group's waiting requests do not delay another group", async () => {
  const { startedGroupIds } = startRequests([...Array(30).fill('busy'), 'other'], 1000);

  await vi.advanceTimersByTimeAsync(0);

  expect(startedGroupIds).toEqual(['busy', 'busy', 'other']);
});

test('two busy groups leave a slot for a third', async () => {
  const { startedGroupIds } = startRequests(['a', 'a', 'b', 'b', 'c'], 1000);

  await vi.advanceTimersByTimeAsync(0);

  expect(startedGroupIds).toEqual(['a', 'a', 'b', 'c']);
});

test('a released slot goes to the group that has had none', async () => {
  const { startedGroupIds } = startRequests(['a', 'b', 'c', 'd', 'a', 'b', 'c', 'd', 'e'], 1000);

  await vi.advanceTimersByTimeAsync(1000);

  expect(startedGroupIds.slice(0, 5)).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('runs at most four requests in total', async () => {
  const { startedGroupIds } = startRequests(['a', 'b', 'c', 'd', 'e'], 1000);

  await vi.advanceTimersByTimeAsync(0);

  expect(startedGroupIds).toEqual(['a', 'b', 'c', 'd']);
});

test('a waiting request runs when a slot is released', async () => {
  const { results } = startRequests(['a', 'a', 'a'], 9000);

  await vi.runAllTimersAsync();

  expect(await results).toEqual(['done', 'done', 'done']);
});

test.each([
  { limit: 'group', groupIds: ['a', 'a', 'a'] },
  { limit: 'total', groupIds: ['a', 'b', 'c', 'd', 'e'] },
])(
  'a request that waits 10 seconds at the $limit limit is refused and never runs',
  async ({ groupIds }) => {
    const { results, startedGroupIds } = startRequests(groupIds, 11_000);

    await vi.runAllTimersAsync();

    expect(startedGroupIds).toEqual(groupIds.slice(0, -1));
    expect(await results).toEqual([...startedGroupIds.map(() => 'done'), 'SERVER_BUSY']);
  },
);
