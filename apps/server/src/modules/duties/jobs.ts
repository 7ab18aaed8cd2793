import type { Dependencies } from '../../dependencies.ts';
import { defineScheduledJob } from '../../infrastructure/jobs/job-queue.ts';
import { sendDutyReminders } from './reminders.ts';

export const remindDutiesJob = defineScheduledJob('remind-duties', '15 7 * * *');

export async function registerDutiesJobs(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.registerScheduledJob(remindDutiesJob, () =>
    sendDutyReminders(dependencies),
  );
}
