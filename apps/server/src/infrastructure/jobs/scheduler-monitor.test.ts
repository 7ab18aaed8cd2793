import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { MINUTE_MS } from '../clock.ts';
import { createLogger } from '../logger.ts';
import { startSchedulerMonitor } from './scheduler-monitor.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function collectReports(
  minuteCount: number,
  options: Partial<Parameters<typeof startSchedulerMonitor>[0]>,
) {
  const reports: string[] = [];
  const stopMonitor = startSchedulerMonitor({
    logger: createLogger({
      level: 'error',
      monitoring: {
        reportError: ({ message }) => reports.push(message),
        flushReports: async () => {},
      },
      destination: { write: () => {} },
    }),
    assertCanRunJobs: async () => {},
    listLatestScheduledJobIds: async () => ['daily', randomUUID()],
    ...options,
  });
  await vi.advanceTimersByTimeAsync(minuteCount * MINUTE_MS);
  stopMonitor();
  return reports;
}

test('reports nothing while jobs are scheduled', async () => {
  expect(await collectReports(20, {})).toEqual([]);
});

test('reports a scheduler that has created no job for five minutes', async () => {
  const reports = await collectReports(6, { listLatestScheduledJobIds: async () => ['unchanged'] });

  expect(reports).toEqual(['The scheduler has created no job for 5 minutes']);
});

test('reports why jobs are refused', async () => {
  const reports = await collectReports(1, {
    assertCanRunJobs: () => Promise.reject(new Error('The clocks disagree')),
  });

  expect(reports).toEqual(['The clocks disagree']);
});
