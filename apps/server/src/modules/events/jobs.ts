import type { Dependencies } from '../../dependencies.ts';
import { defineScheduledJob } from '../../infrastructure/jobs/job-queue.ts';
import { sendEventReminders } from './reminders.ts';

export const sendEventRemindersJob = defineScheduledJob('send-event-reminders', '*/5 * * * *');

export async function registerEventsJobs(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.registerScheduledJob(sendEventRemindersJob, () =>
    sendEventReminders(dependencies),
  );
}
