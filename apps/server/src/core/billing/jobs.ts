import type { Dependencies } from '../../dependencies.ts';
import { defineScheduledJob } from '../../infrastructure/jobs/job-queue.ts';
import { sendOverdueReminders } from './invoices/send-reminders.ts';
import { checkAccount, checkAccountJob, refreshPayeeStatuses } from './payees/payee-status.ts';
import { executeTransfer } from './transfers/execute-transfer.ts';
import { executeTransferJob } from './transfers/transfers.ts';

export const sendOverdueRemindersJob = defineScheduledJob('send-overdue-reminders', '0 9 * * *');
export const refreshOnboardingsJob = defineScheduledJob('refresh-onboardings', '20 * * * *');

export async function registerBillingJobs(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.registerJob(executeTransferJob, ({ transferId }, attempt) =>
    executeTransfer(dependencies, transferId, attempt),
  );
  await dependencies.jobQueue.registerScheduledJob(sendOverdueRemindersJob, () =>
    sendOverdueReminders(dependencies),
  );
  await dependencies.jobQueue.registerScheduledJob(refreshOnboardingsJob, () =>
    refreshPayeeStatuses(dependencies),
  );
  await dependencies.jobQueue.registerJob(checkAccountJob, ({ accountId }) =>
    checkAccount(dependencies, accountId),
  );
}
