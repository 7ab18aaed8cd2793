import { expect, test } from 'vitest';
import { countResults } from '../../../test/results.ts';
import type { runBehaviour } from '../../../test/worker-tasks.ts';
import { defineWorkerTask } from './worker-pool.ts';

const moduleUrl = new URL('../../../test/worker-tasks.ts', import.meta.url);
const runTask = defineWorkerTask<typeof runBehaviour>(moduleUrl, 'runBehaviour');
const runShortTask = defineWorkerTask<typeof runBehaviour>(moduleUrl, 'runBehaviour', {
  timeoutMs: 500,
});

test('runs a task off the main thread', async () => {
  expect(await runTask('reportThread')).toEqual({ isMainThread: false });
});

test('an ApiError keeps its code, status and details', async () => {
  await expect(runTask('throwApiError')).rejects.toMatchObject({
    code: 'CELL_INVALID',
    status: 400,
    details: { rowNumber: 2 },
  });
});

test('another error is not reported as a refusal', async () => {
  await expect(runTask('throwTypeError')).rejects.toThrow(TypeError);
});

test('refuses a task that exceeds its timeout', async () => {
  await expect(runShortTask('loopForever')).rejects.toMatchObject({
    code: 'FILE_TOO_COMPLEX',
    details: { timeoutMs: 500 },
  });
});

test('refuses a task that exceeds the heap limit', async () => {
  await expect(runTask('exhaustHeap')).rejects.toMatchObject({
    code: 'FILE_TOO_COMPLEX',
    details: { maxHeapMb: 192 },
  });
});

test('a waiting task runs after every thread has been terminated', async () => {
  const results = await countResults([
    runShortTask('loopForever'),
    runShortTask('loopForever'),
    runTask('reportThread'),
  ]);

  expect(results).toEqual({ FILE_TOO_COMPLEX: 2, OK: 1 });
});

test('refuses tasks beyond 2 running and 16 waiting', async () => {
  const results = await countResults(Array.from({ length: 20 }, () => runTask('reportThread')));

  expect(results).toEqual({ OK: 18, SERVER_BUSY: 2 });
});
