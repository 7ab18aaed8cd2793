import type { Dependencies } from '../../dependencies.ts';
import { defineScheduledJob } from '../../infrastructure/jobs/job-queue.ts';
import { endExpiredOffices } from './offices.ts';

export const endExpiredOfficesJob = defineScheduledJob('end-expired-offices', '5 * * * *');

export async function registerMembershipsJobs(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.registerScheduledJob(endExpiredOfficesJob, () =>
    endExpiredOffices(dependencies),
  );
}
