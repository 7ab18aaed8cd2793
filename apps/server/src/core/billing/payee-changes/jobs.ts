import type { Dependencies } from '../../../dependencies.ts';
import { defineScheduledJob } from '../../../infrastructure/jobs/job-queue.ts';
import { sendPayeeChangeMail, sendPayeeChangeMailJob } from './announce-payee-change.ts';
import { applyDuePayeeChanges } from './payee-changes.ts';

export const applyPayeeChangesJob = defineScheduledJob('apply-payee-changes', '*/10 * * * *');

export async function registerPayeeChangesJobs(dependencies: Dependencies): Promise<void> {
  const { jobQueue } = dependencies;
  await jobQueue.registerScheduledJob(applyPayeeChangesJob, () =>
    applyDuePayeeChanges(dependencies),
  );
  await jobQueue.registerJob(sendPayeeChangeMailJob, (mail) =>
    sendPayeeChangeMail(dependencies, mail),
  );
}
