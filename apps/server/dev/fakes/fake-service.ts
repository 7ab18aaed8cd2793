import { setTimeout as sleep } from 'node:timers/promises';

export interface FakeBehaviour {
  delayMs: number;
  isFailing: boolean;
}

/** The state that every fake shares: what it has received, and how it responds. */
export class FakeService<Request> {
  readonly requests: Request[] = [];
  behaviour: FakeBehaviour = { delayMs: 0, isFailing: false };

  /** Waits for the configured delay, then throws if the service is set to fail. */
  async applyBehaviour(): Promise<void> {
    const { delayMs, isFailing } = this.behaviour;
    await sleep(delayMs);
    if (isFailing) {
      throw new Error(`${this.constructor.name} is set to fail`);
    }
  }

  resetBehaviour(): void {
    this.behaviour = { delayMs: 0, isFailing: false };
  }
}
