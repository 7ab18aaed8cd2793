import type { Clock } from '../../src/infrastructure/clock.ts';

/** Runs at the speed of the system clock, `offsetMs` ahead of it. */
export class OffsetClock implements Clock {
  offsetMs: number;

  constructor(offsetMs: number) {
    this.offsetMs = offsetMs;
  }

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }
}
