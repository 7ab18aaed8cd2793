import type { Dependencies } from '../../dependencies.ts';
import { defineScheduledJob } from '../../infrastructure/jobs/job-queue.ts';
import { enqueueGymRuns, executeGymRun, executeGymRunJob } from './gym-invoices.ts';

/** The run on the 1st invoices the month. Later runs issue the invoices that are missing. */
export const issueGymInvoicesJob = defineScheduledJob('issue-gym-invoices', '10 8 * * *');

export async function registerGymJobs(dependencies: Dependencies): Promise<void> {
  const { jobQueue } = dependencies;
  await jobQueue.registerJob(executeGymRunJob, ({ associationId }) =>
    executeGymRun(dependencies, associationId),
  );
  await jobQueue.registerScheduledJob(issueGymInvoicesJob, () => enqueueGymRuns(dependencies));
}
