import type { Dependencies } from '../../dependencies.ts';
import { defineScheduledJob } from '../../infrastructure/jobs/job-queue.ts';
import { announceEmailChange, announceEmailChangeJob } from './change-email.ts';
import { deleteExpiredData } from './delete-expired-data.ts';

export const deleteExpiredDataJob = defineScheduledJob('delete-expired-data', '50 * * * *');

export async function registerPersonalDataJobs(dependencies: Dependencies): Promise<void> {
  const { jobQueue } = dependencies;
  await jobQueue.registerJob(announceEmailChangeJob, (change) =>
    announceEmailChange(dependencies, change),
  );
  await jobQueue.registerScheduledJob(deleteExpiredDataJob, () => deleteExpiredData(dependencies));
}
