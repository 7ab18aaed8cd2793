import { ApiError } from '@brf/contract/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { checkAccountJob } from '../../core/billing/payee-status.ts';
import { getPaymentProvider } from '../../core/billing/payees.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  PAYMENT_WEBHOOK_PATH,
  type PaymentProvider,
  type ProviderEvent,
} from '../../integrations/payment-provider/payment-provider.ts';
import { reconcileAccountJob } from './reconcile-charges.ts';
import { settleChargeJob } from './settle-charge.ts';
import { settlePayment } from './settle-payment.ts';

function readEvent(
  provider: PaymentProvider,
  { body, headers }: FastifyRequest<{ Body: Buffer }>,
): ProviderEvent | null {
  try {
    return provider.verifyWebhook(body, headers);
  } catch (cause) {
    throw new ApiError('INVALID_INPUT', { issues: ['signature: Invalid'] }, { cause });
  }
}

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
  app.register(async (scope) => {
    // The signature covers the exact bytes of the body.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
      done(null, body),
    );
    scope.post<{ Body: Buffer }>(PAYMENT_WEBHOOK_PATH, async (request, reply) => {
      const event = readEvent(getPaymentProvider(dependencies), request);
      if (event !== null) {
        await handleEvent(dependencies, event);
      }
      return reply.code(204).send();
    });
  });
}
