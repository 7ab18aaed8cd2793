import type { Dependencies } from '../../dependencies.ts';
import { defineScheduledJob } from '../../infrastructure/jobs/job-queue.ts';
import { sendLoanReminders } from './requests/loan-reminders.ts';
import { endOverdueRequests } from './requests/overdue-requests.ts';
import { endOverdueSales } from './sales/paid-sales.ts';
import { releaseExpiredReservations } from './sales/reservations.ts';

export const releaseExpiredReservationsJob = defineScheduledJob(
  'release-expired-reservations',
  '* * * * *',
);
export const payOutDueSalesJob = defineScheduledJob('pay-out-due-sales', '*/15 * * * *');
export const endOverdueRequestsJob = defineScheduledJob(
  'end-overdue-listing-requests',
  '20 * * * *',
);
export const sendLoanRemindersJob = defineScheduledJob('send-loan-reminders', '*/15 * * * *');

export async function registerMarketplaceJobs(dependencies: Dependencies): Promise<void> {
  const { jobQueue } = dependencies;
  await jobQueue.registerScheduledJob(releaseExpiredReservationsJob, () =>
    releaseExpiredReservations(dependencies),
  );
  await jobQueue.registerScheduledJob(payOutDueSalesJob, () => endOverdueSales(dependencies));
  await jobQueue.registerScheduledJob(endOverdueRequestsJob, () =>
    endOverdueRequests(dependencies),
  );
  await jobQueue.registerScheduledJob(sendLoanRemindersJob, () => sendLoanReminders(dependencies));
}
