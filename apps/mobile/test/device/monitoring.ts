import type { Monitoring } from '../../src/device/monitoring.ts';

export class FakeMonitoring implements Monitoring {
  readonly errors: unknown[] = [];

  reportError = (error: unknown) => void this.errors.push(error);
}
