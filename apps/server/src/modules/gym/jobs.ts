import type { Dependencies } from '../../dependencies.ts';
import { defineScheduledJob } from '../../infrastructure/jobs/job-queue.ts';
import { issueAllGymInvoices } from './gym-invoices.ts';

/** The run on the 1st invoices the month. Later runs issue the invoices that are missing. */
export const issueGymInvoicesJob = defineScheduledJob('issue-gym-invoices', '10 8 * * *');

export async function registerGymJobs(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.registerScheduledJob(issueGymInvoicesJob, () =>
    issueAllGymInvoices(dependencies),
  );
}
