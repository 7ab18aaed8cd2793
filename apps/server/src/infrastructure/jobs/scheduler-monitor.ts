import type { Logger } from 'pino';
import { MINUTE_MS } from '../clock.ts';

/** Some jobs are scheduled every minute. */
const MAX_IDLE_MINUTES = 5;

interface MonitorOptions {
  logger: Logger;
  assertCanRunJobs: () => Promise<void>;
  listLatestScheduledJobIds: () => Promise<string[]>;
}

/**
 * Logs an error every minute while jobs are refused or none is scheduled, and returns a function
 * that stops the monitor. It counts timer intervals, which a change of the clock does not affect.
 */
export function startSchedulerMonitor({
  logger,
  assertCanRunJobs,
  listLatestScheduledJobIds,
}: MonitorOptions): () => void {
  let previousJobIds = new Set<string>();
  let idleMinutes = 0;

  async function checkScheduler(): Promise<void> {
    await assertCanRunJobs();
    const jobIds = new Set(await listLatestScheduledJobIds());
    idleMinutes = jobIds.isSubsetOf(previousJobIds) ? idleMinutes + 1 : 0;
    previousJobIds = jobIds;
    if (idleMinutes >= MAX_IDLE_MINUTES) {
      throw new Error(`The scheduler has created no job for ${idleMinutes} minutes`);
    }
  }

  const timer = setInterval(() => {
    checkScheduler().catch((error: unknown) =>
      logger.error({ err: error }, 'Scheduler check failed'),
    );
  }, MINUTE_MS);
  return () => clearInterval(timer);
}
