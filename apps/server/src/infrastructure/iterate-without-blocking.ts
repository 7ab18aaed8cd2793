import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { splitIntoBatches } from './database/batches.ts';

/** Returns to the event loop between batches, so that a long loop does not stall other requests. */
export async function* iterateWithoutBlocking<Item>(items: readonly Item[]): AsyncGenerator<Item> {
  for (const batch of splitIntoBatches(items)) {
    await yieldToEventLoop();
    yield* batch;
  }
}
