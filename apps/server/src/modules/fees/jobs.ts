import type { Dependencies } from '../../dependencies.ts';
import { defineScheduledJob } from '../../infrastructure/jobs/job-queue.ts';
import { enqueueFeeRuns, executeFeeRun, executeFeeRunJob } from './fee-run.ts';

/** The run on the 1st issues next month's invoices. Later runs issue those that are missing. */
export const issueFeeInvoicesJob = defineScheduledJob('issue-fee-invoices', '0 8 * * *');

export async function registerFeesJobs(dependencies: Dependencies): Promise<void> {
  const { jobQueue } = dependencies;
  await jobQueue.registerJob(executeFeeRunJob, ({ associationId }) =>
    executeFeeRun(dependencies, associationId),
  );
  await jobQueue.registerScheduledJob(issueFeeInvoicesJob, () => enqueueFeeRuns(dependencies));
}
