import { ApiError } from '@brf/contract/errors';
import { runAsWorkload } from '../database/driver/connection-pools.ts';

/** Less than the size of the background pool, which jobs use too. */
const SLOT_COUNT = 4;
const MAX_WAIT_MS = 10_000;
const RETRY_AFTER_SECONDS = 10;

interface Group {
  runningCount: number;
  /** One per waiting request, in arrival order. */
  startCallbacks: Set<() => void>;
}

/** Limits concurrent searches, uploads and generated downloads, per group and in total. */
export class HeavyRequestLimiter {
  /** The group that has waited longest for a slot is first. */
  readonly #groupsById = new Map<string, Group>();
  #freeSlotCount = SLOT_COUNT;

  /** Throws SERVER_BUSY, without calling `handleRequest`, if it gets no slot within `MAX_WAIT_MS`. */
  async runRequest<Result>(groupId: string, handleRequest: () => Promise<Result>): Promise<Result> {
    const group = this.#groupsById.get(groupId) ?? { runningCount: 0, startCallbacks: new Set() };
    this.#groupsById.set(groupId, group);
    await this.#waitForSlot(group);
    try {
      return await runAsWorkload('background', handleRequest);
    } finally {
      group.runningCount -= 1;
      this.#freeSlotCount += 1;
      // Moves the group to the end, for round-robin order.
      this.#groupsById.delete(groupId);
      this.#groupsById.set(groupId, group);
      this.#assignSlots();
    }
  }

  async #waitForSlot(group: Group): Promise<void> {
    const { promise, resolve, reject } = Promise.withResolvers<void>();
    const timer = setTimeout(() => {
      group.startCallbacks.delete(resolve);
      reject(new ApiError('SERVER_BUSY', { retryAfterSeconds: RETRY_AFTER_SECONDS }));
    }, MAX_WAIT_MS);
    group.startCallbacks.add(resolve);
    this.#assignSlots();
    await promise;
    clearTimeout(timer);
  }

  /** A group gets a second slot only if that leaves one for another group, and never a third. */
  #canStartRequest({ runningCount }: Group): boolean {
    return runningCount < 2 && this.#freeSlotCount > runningCount;
  }

  #assignSlots(): void {
    for (const [groupId, group] of this.#groupsById) {
      for (const startRequest of group.startCallbacks) {
        if (!this.#canStartRequest(group)) {
          break;
        }
        group.startCallbacks.delete(startRequest);
        group.runningCount += 1;
        this.#freeSlotCount -= 1;
        startRequest();
      }
      if (group.runningCount === 0 && group.startCallbacks.size === 0) {
        this.#groupsById.delete(groupId);
      }
    }
  }
}
