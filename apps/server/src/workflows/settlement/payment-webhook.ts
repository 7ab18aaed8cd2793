import type { FastifyInstance } from 'fastify';
import { checkAccountJob } from '../../core/billing/payees/payee-status.ts';
import { getPaymentProvider } from '../../core/billing/payees/payees.ts';
import type { Dependencies } from '../../dependencies.ts';
import { registerWebhook } from '../../infrastructure/http/webhooks.ts';
import {
  PAYMENT_WEBHOOK_PATH,
  type ProviderEvent,
} from '../../integrations/payment-provider/payment-provider.ts';
import { reconcileAccountJob } from './reconcile-charges.ts';
import { settleChargeJob } from './settle-charge.ts';
import { settlePayment } from './settle-payment.ts';

async function handleEvent(dependencies: Dependencies, event: ProviderEvent): Promise<void> {
  const { database, jobQueue } = dependencies;
  switch (event.subject) {
    case 'payment':
      await settlePayment(dependencies, event.reference);
      break;
    case 'charge':
      await jobQueue.enqueueJob(database, settleChargeJob, {
        chargeReference: event.reference,
        accountId: event.accountId,
      });
      break;
    case 'account':
      await jobQueue.enqueueJob(database, checkAccountJob, { accountId: event.accountId });
      break;
    case 'bankPayout':
      await jobQueue.enqueueJob(database, reconcileAccountJob, { accountId: event.accountId });
  }
}

/** A webhook only names a payment, a charge or an account. Its status and amounts are then read from the provider. */
export function registerPaymentWebhook(app: FastifyInstance, dependencies: Dependencies): void {
  registerWebhook(app, PAYMENT_WEBHOOK_PATH, {
    getVerifier: () => getPaymentProvider(dependencies),
    handleEvent: (event) => handleEvent(dependencies, event),
  });
}
