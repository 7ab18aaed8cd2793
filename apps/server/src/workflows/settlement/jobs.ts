import { cancelPaymentJob } from '../../core/billing/payments.ts';
import type { Dependencies } from '../../dependencies.ts';
import { defineScheduledJob } from '../../infrastructure/jobs/job-queue.ts';
import { reconcileCharges } from './reconcile-charges.ts';
import { cancelPayment, reconcilePayments } from './reconcile-payments.ts';
import { settleCharge, settleChargeJob } from './settle-charge.ts';

export const reconcilePaymentsJob = defineScheduledJob('reconcile-payments', '*/2 * * * *');
export const reconcileChargesJob = defineScheduledJob('reconcile-charges', '*/10 * * * *');

export async function registerSettlementJobs(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.registerJob(cancelPaymentJob, ({ paymentId }) =>
    cancelPayment(dependencies, paymentId),
  );
  await dependencies.jobQueue.registerScheduledJob(reconcilePaymentsJob, () =>
    reconcilePayments(dependencies),
  );
  await dependencies.jobQueue.registerJob(settleChargeJob, ({ chargeReference }) =>
    settleCharge(dependencies, chargeReference),
  );
  await dependencies.jobQueue.registerScheduledJob(reconcileChargesJob, () =>
    reconcileCharges(dependencies),
  );
}
