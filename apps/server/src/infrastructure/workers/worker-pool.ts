import { ApiError } from '@brf/contract/errors';
import { Piscina } from 'piscina';
import { createBoundedQueue } from './bounded-queue.ts';
import { handleTaskRequest, type TaskRequest, type TaskResponse } from './worker-entry.ts';

const THREAD_COUNT = 2;
const MAX_HEAP_MB = 192;
const DEFAULT_TIMEOUT_MS = 30_000;

// An idle thread does not keep the process alive.
const pool = new Piscina<TaskRequest>({
  filename: new URL('worker-entry.ts', import.meta.url).href,
  name: handleTaskRequest.name,
  minThreads: 0,
  maxThreads: THREAD_COUNT,
  // A thread returns its memory only when it exits.
  idleTimeout: 2000,
  resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB, maxYoungGenerationSizeMb: 16 },
});

// Tasks wait here instead of in the pool, so that waiting does not count towards the timeout.
const runQueued = createBoundedQueue({ concurrency: THREAD_COUNT, maxWaitingCount: 16 });

function isOutOfMemory(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY';
}

async function runInWorker<Output>(
  request: TaskRequest,
  timeoutMs: number,
): Promise<TaskResponse<Output>> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    return await pool.run(request, { signal });
  } catch (cause) {
    if (isOutOfMemory(cause)) {
      throw new ApiError('FILE_TOO_COMPLEX', { maxHeapMb: MAX_HEAP_MB }, { cause });
    }
    throw signal.aborted ? new ApiError('FILE_TOO_COMPLEX', { timeoutMs }, { cause }) : cause;
  }
}

/**
 * Returns a function that calls the export `exportName` of `moduleUrl` on a worker thread. Import
 * `Task` as a type, so that the main thread does not load the task's libraries.
 *
 * - Arguments and output are cloned, so they are plain data, and a Buffer arrives as a Uint8Array.
 * - The output must be bounded, because the main thread decodes it.
 * - The heap limit and the timeout stop only JavaScript. A task must bound the input of each call
 *   to native code or WebAssembly.
 */
export function defineWorkerTask<Task extends (...taskArguments: never[]) => unknown>(
  moduleUrl: URL,
  exportName: string,
  { timeoutMs = DEFAULT_TIMEOUT_MS } = {},
): (...taskArguments: Parameters<Task>) => Promise<Awaited<ReturnType<Task>>> {
  return async (...taskArguments): Promise<Awaited<ReturnType<Task>>> => {
    const request = { moduleUrl: moduleUrl.href, exportName, taskArguments };
    const response = await runQueued(() =>
      runInWorker<Awaited<ReturnType<Task>>>(request, timeoutMs),
    );
    if ('refusal' in response) {
      throw new ApiError(response.refusal.code, response.refusal.details);
    }
    return response.output;
  };
}
