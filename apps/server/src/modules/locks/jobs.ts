import type { Dependencies } from '../../dependencies.ts';
import { defineScheduledJob } from '../../infrastructure/jobs/job-queue.ts';
import { deleteExpiredGuestAccesses } from './guests/guest-accesses.ts';
import { deleteOldLockEvents } from './operation/lock-events.ts';

export const deleteOldLockDataJob = defineScheduledJob('delete-old-lock-data', '20 * * * *');

export async function registerLocksJobs(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.registerScheduledJob(deleteOldLockDataJob, async () => {
    await deleteOldLockEvents(dependencies);
    await deleteExpiredGuestAccesses(dependencies);
  });
}
