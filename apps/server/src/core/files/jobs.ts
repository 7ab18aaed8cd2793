import type { Dependencies } from '../../dependencies.ts';
import { defineScheduledJob } from '../../infrastructure/jobs/job-queue.ts';
import { deleteUnusedFiles } from './files.ts';

export const deleteUnusedFilesJob = defineScheduledJob('delete-unused-files', '*/10 * * * *');

export async function registerFilesJobs(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.registerScheduledJob(deleteUnusedFilesJob, () =>
    deleteUnusedFiles(dependencies),
  );
}
