import type { Dependencies } from '../../dependencies.ts';
import { defineScheduledJob } from '../../infrastructure/jobs/job-queue.ts';
import { deleteExpiredConnectionAttempts } from './connections/attempts.ts';
import { syncConnection, syncDueConnections } from './connections/sync-connection.ts';
import { syncConnectionJob } from './connections/sync-job.ts';
import { deleteExpiredGuestAccesses } from './guests/guest-accesses.ts';
import { deleteOldKeypadCodes } from './guests/keypad-codes.ts';
import { deleteOldLockEvents } from './operation/lock-events.ts';

export const deleteOldLockDataJob = defineScheduledJob('delete-old-lock-data', '20 * * * *');
export const syncDueConnectionsJob = defineScheduledJob('sync-due-lock-connections', '*/5 * * * *');

export async function registerLocksJobs(dependencies: Dependencies): Promise<void> {
  const { jobQueue } = dependencies;
  await jobQueue.registerJob(syncConnectionJob, ({ connectionId }) =>
    syncConnection(dependencies, connectionId),
  );
  await jobQueue.registerScheduledJob(syncDueConnectionsJob, async () => {
    await syncDueConnections(dependencies);
    await deleteExpiredConnectionAttempts(dependencies);
  });
  await jobQueue.registerScheduledJob(deleteOldLockDataJob, async () => {
    await deleteOldLockEvents(dependencies);
    await deleteExpiredGuestAccesses(dependencies);
    await deleteOldKeypadCodes(dependencies);
  });
}
