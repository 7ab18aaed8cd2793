import { ApiError } from '@brf/contract/errors';
import pLimit from 'p-limit';

interface QueueLimits {
  concurrency: number;
  /** Each waiting operation holds its input in memory. */
  maxWaitingCount: number;
}

type RunQueued = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs operations in arrival order, and throws FILE_QUEUE_FULL beyond the limits. */
export function createBoundedQueue({ concurrency, maxWaitingCount }: QueueLimits): RunQueued {
  const limit = pLimit(concurrency);
  return async (operation) => {
    if (limit.activeCount + limit.pendingCount >= concurrency + maxWaitingCount) {
      throw new ApiError('FILE_QUEUE_FULL', { maxWaitingCount });
    }
    return limit(operation);
  };
}
