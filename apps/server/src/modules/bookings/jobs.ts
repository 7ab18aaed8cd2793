import type { Dependencies } from '../../dependencies.ts';
import { defineScheduledJob } from '../../infrastructure/jobs/job-queue.ts';
import { releaseAllExpiredHolds } from './holds.ts';
import { sendBookingReminders } from './reminders.ts';

export const releaseExpiredHoldsJob = defineScheduledJob('release-expired-holds', '* * * * *');
export const sendBookingRemindersJob = defineScheduledJob('send-booking-reminders', '*/5 * * * *');

export async function registerBookingsJobs(dependencies: Dependencies): Promise<void> {
  const { jobQueue } = dependencies;
  await jobQueue.registerScheduledJob(releaseExpiredHoldsJob, () =>
    releaseAllExpiredHolds(dependencies),
  );
  await jobQueue.registerScheduledJob(sendBookingRemindersJob, () =>
    sendBookingReminders(dependencies),
  );
}
