import { ApiError } from '@brf/contract/errors';
import PQueue from 'p-queue';
import { runAsWorkload } from '../database/driver/connection-pools.ts';

/** Less than the size of the background pool, which jobs use too. */
const TOTAL_CONCURRENCY = 4;
const GROUP_CONCURRENCY = 2;
const MAX_WAIT_MS = 10_000;
const RETRY_AFTER_SECONDS = 10;

/** Limits concurrent searches, uploads and generated downloads, per group and in total. */
export class HeavyRequestLimiter {
  readonly #sharedQueue = new PQueue({ concurrency: TOTAL_CONCURRENCY });
  readonly #queuesByGroupId = new Map<string, PQueue>();

  /** Throws SERVER_BUSY, without calling `handleRequest`, if no slot is free within `MAX_WAIT_MS`. */
  async runRequest<Result>(groupId: string, handleRequest: () => Promise<Result>): Promise<Result> {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    const timer = setTimeout(() => {
      controller.abort(new ApiError('SERVER_BUSY', { retryAfterSeconds: RETRY_AFTER_SECONDS }));
    }, MAX_WAIT_MS);

    function startRequest(): Promise<Result> {
      clearTimeout(timer);
      return runAsWorkload('background', handleRequest);
    }
    // The group's slot comes first, so a group has at most `GROUP_CONCURRENCY` entries in the shared queue.
    return this.#getGroupQueue(groupId).add(
      () => this.#sharedQueue.add(startRequest, options),
      options,
    );
  }

  #getGroupQueue(groupId: string): PQueue {
    let queue = this.#queuesByGroupId.get(groupId);
    if (queue === undefined) {
      queue = new PQueue({ concurrency: GROUP_CONCURRENCY });
      queue.addEventListener('idle', () => this.#queuesByGroupId.delete(groupId));
      this.#queuesByGroupId.set(groupId, queue);
    }
    return queue;
  }
}
