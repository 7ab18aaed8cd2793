import type { Dependencies } from '../../dependencies.ts';
import { defineScheduledJob } from '../../infrastructure/jobs/job-queue.ts';
import { sendLoanReminders } from './requests/loan-reminders.ts';
import { payOutDueSales } from './sales/paid-sales.ts';
import { releaseExpiredReservations } from './sales/reservations.ts';

export const releaseExpiredReservationsJob = defineScheduledJob(
  'release-expired-reservations',
  '* * * * *',
);
export const payOutDueSalesJob = defineScheduledJob('pay-out-due-sales', '*/15 * * * *');
export const sendLoanRemindersJob = defineScheduledJob('send-loan-reminders', '*/15 * * * *');

export async function registerMarketplaceJobs(dependencies: Dependencies): Promise<void> {
  const { jobQueue } = dependencies;
  await jobQueue.registerScheduledJob(releaseExpiredReservationsJob, () =>
    releaseExpiredReservations(dependencies),
  );
  await jobQueue.registerScheduledJob(payOutDueSalesJob, () => payOutDueSales(dependencies));
  await jobQueue.registerScheduledJob(sendLoanRemindersJob, () => sendLoanReminders(dependencies));
}
