import type { Dependencies } from '../../dependencies.ts';
import { sendOnboardingMail, sendOnboardingMailJob } from './onboarding.ts';

export async function registerSuppliersJobs(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.registerJob(sendOnboardingMailJob, ({ supplierId }) =>
    sendOnboardingMail(dependencies, supplierId),
  );
}
