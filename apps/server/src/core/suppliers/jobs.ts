import type { Dependencies } from '../../dependencies.ts';
import { defineScheduledJob } from '../../infrastructure/jobs/job-queue.ts';
import {
  refreshStartedOnboardings,
  sendOnboardingMail,
  sendOnboardingMailJob,
} from './onboarding.ts';

const refreshSupplierLinksJob = defineScheduledJob('refresh-supplier-links', '35 * * * *');

export async function registerSuppliersJobs(dependencies: Dependencies): Promise<void> {
  const { jobQueue } = dependencies;
  await jobQueue.registerJob(sendOnboardingMailJob, ({ supplierId }) =>
    sendOnboardingMail(dependencies, supplierId),
  );
  await jobQueue.registerScheduledJob(refreshSupplierLinksJob, () =>
    refreshStartedOnboardings(dependencies),
  );
}
