import { notifyPayeeJob } from '../../core/billing/payees/payee-notices.ts';
import { cancelPaymentJob } from '../../core/billing/payments.ts';
import type { Dependencies } from '../../dependencies.ts';
import { defineScheduledJob } from '../../infrastructure/jobs/job-queue.ts';
import { notifyPayee } from './notify-payee.ts';
import { reconcileAccount, reconcileAccountJob, reconcileCharges } from './reconcile-charges.ts';
import { cancelPayment, reconcilePayments } from './reconcile-payments.ts';
import { settleCharge, settleChargeJob } from './settle-charge.ts';

export const reconcilePaymentsJob = defineScheduledJob('reconcile-payments', '*/2 * * * *');
export const reconcileChargesJob = defineScheduledJob('reconcile-charges', '40 * * * *');

export async function registerSettlementJobs(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.registerJob(cancelPaymentJob, ({ paymentId }) =>
    cancelPayment(dependencies, paymentId),
  );
  await dependencies.jobQueue.registerScheduledJob(reconcilePaymentsJob, () =>
    reconcilePayments(dependencies),
  );
  await dependencies.jobQueue.registerJob(settleChargeJob, ({ chargeReference, accountId }) =>
    settleCharge(dependencies, { reference: chargeReference, accountId }),
  );
  await dependencies.jobQueue.registerJob(reconcileAccountJob, ({ accountId }) =>
    reconcileAccount(dependencies, accountId),
  );
  await dependencies.jobQueue.registerJob(notifyPayeeJob, (notice) =>
    notifyPayee(dependencies, notice),
  );
  await dependencies.jobQueue.registerScheduledJob(reconcileChargesJob, () =>
    reconcileCharges(dependencies),
  );
}
