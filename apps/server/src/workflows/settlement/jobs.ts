import { cancelPaymentJob } from '../../core/billing/payments.ts';
import type { Dependencies } from '../../dependencies.ts';
import { defineScheduledJob } from '../../infrastructure/jobs/job-queue.ts';
import { cancelPayment, reconcilePayments } from './reconcile-payments.ts';

export const reconcilePaymentsJob = defineScheduledJob('reconcile-payments', '*/2 * * * *');

export async function registerSettlementJobs(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.registerJob(cancelPaymentJob, ({ paymentId }) =>
    cancelPayment(dependencies, paymentId),
  );
  await dependencies.jobQueue.registerScheduledJob(reconcilePaymentsJob, () =>
    reconcilePayments(dependencies),
  );
}
