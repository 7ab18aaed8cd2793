import type { Dependencies } from '../../dependencies.ts';
import { defineScheduledJob } from '../../infrastructure/jobs/job-queue.ts';
import { syncAllMeterItems } from './meter-billing.ts';

/** Bills a reading that was imported before its month had ended. It runs before the fee run. */
export const billMeterReadingsJob = defineScheduledJob('bill-meter-readings', '0 6 1 * *');

export async function registerConsumptionJobs(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.registerScheduledJob(billMeterReadingsJob, () =>
    syncAllMeterItems(dependencies),
  );
}
