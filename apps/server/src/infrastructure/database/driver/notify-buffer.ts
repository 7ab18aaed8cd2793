import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';

const RETRY_DELAY_MS = 500;

/** Sends NOTIFY payloads one statement at a time. Those that arrive meanwhile share the next one. */
export class NotifyBuffer {
  readonly #sendPayloads: (payloads: string[]) => Promise<void>;
  readonly #logger: Logger;
  #pendingPayloads = new Set<string>();
  #activeFlush: Promise<void> | null = null;
  #isClosing = false;

  constructor(sendPayloads: (payloads: string[]) => Promise<void>, logger: Logger) {
    this.#sendPayloads = sendPayloads;
    this.#logger = logger;
  }

  addPayloads(payloads: string[]): void {
    for (const payload of payloads) {
      this.#pendingPayloads.add(payload);
    }
    if (this.#pendingPayloads.size > 0) {
      this.#activeFlush ??= this.#flushPayloads();
    }
  }

  /** Waits for the pending payloads, but no longer retries them. */
  async close(): Promise<void> {
    this.#isClosing = true;
    await this.#activeFlush;
  }

  async #flushPayloads(): Promise<void> {
    while (this.#pendingPayloads.size > 0) {
      const payloads = [...this.#pendingPayloads];
      this.#pendingPayloads.clear();
      try {
        await this.#sendPayloads(payloads);
      } catch (error) {
        this.#logger.warn({ err: error, payloadCount: payloads.length }, 'NOTIFY failed');
        if (!this.#isClosing) {
          this.#pendingPayloads = new Set([...payloads, ...this.#pendingPayloads]);
          await sleep(RETRY_DELAY_MS);
        }
      }
    }
    this.#activeFlush = null;
  }
}
