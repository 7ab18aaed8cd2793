import type { Dependencies } from '../../dependencies.ts';
import { defineScheduledJob } from '../../infrastructure/jobs/job-queue.ts';
import {
  enqueueBoardSummaries,
  sendBoardSummary,
  sendBoardSummaryJob,
  startBoardSummary,
  startBoardSummaryJob,
} from './weekly-summary.ts';

export const enqueueBoardSummariesJob = defineScheduledJob('enqueue-board-summaries', '0 6 * * 1');

export async function registerBoardJobs(dependencies: Dependencies): Promise<void> {
  const { jobQueue } = dependencies;
  await jobQueue.registerJob(sendBoardSummaryJob, (officer) =>
    sendBoardSummary(dependencies, officer),
  );
  await jobQueue.registerJob(startBoardSummaryJob, ({ associationId }) =>
    startBoardSummary(dependencies, associationId),
  );
  await jobQueue.registerScheduledJob(enqueueBoardSummariesJob, () =>
    enqueueBoardSummaries(dependencies),
  );
}
