import type { Dependencies } from '../../dependencies.ts';
import { defineScheduledJob } from '../../infrastructure/jobs/job-queue.ts';
import { completeDueMoveOuts } from './complete-move-out.ts';

export const completeMoveOutsJob = defineScheduledJob('complete-move-outs', '* * * * *');

export async function registerMoveOutJobs(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.registerScheduledJob(completeMoveOutsJob, () =>
    completeDueMoveOuts(dependencies),
  );
}
