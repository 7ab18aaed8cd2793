import { ApiError } from '@brf/contract/errors';
import PQueue from 'p-queue';

const RETRY_AFTER_SECONDS = 10;

interface QueueLimits {
  concurrency: number;
  /** Each waiting operation holds its input in memory. */
  maxWaitingCount: number;
}

type RunQueued = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs operations in arrival order, and throws SERVER_BUSY beyond the limits. */
export function createBoundedQueue({ concurrency, maxWaitingCount }: QueueLimits): RunQueued {
  const queue = new PQueue({ concurrency });
  return async (operation) => {
    if (queue.size >= maxWaitingCount) {
      throw new ApiError('SERVER_BUSY', { retryAfterSeconds: RETRY_AFTER_SECONDS });
    }
    return queue.add(operation);
  };
}
