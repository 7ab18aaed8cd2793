import { ApiError } from '@brf/contract/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { getPaymentProvider } from '../../core/billing/payees.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  PAYMENT_WEBHOOK_PATH,
  type PaymentProvider,
  type ProviderEvent,
} from '../../integrations/payment-provider/payment-provider.ts';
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

/** A webhook only names a payment or a charge. Its status and amounts are then read from the provider. */
export function registerPaymentWebhook(app: FastifyInstance, dependencies: Dependencies): void {
  app.register(async (scope) => {
    // The signature covers the exact bytes of the body.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
      done(null, body),
    );
    scope.post<{ Body: Buffer }>(PAYMENT_WEBHOOK_PATH, async (request, reply) => {
      const event = readEvent(getPaymentProvider(dependencies), request);
      if (event?.subject === 'payment') {
        await settlePayment(dependencies, event.reference);
      } else if (event?.subject === 'charge') {
        await dependencies.jobQueue.enqueueJob(dependencies.database, settleChargeJob, {
          chargeReference: event.reference,
        });
      }
      return reply.code(204).send();
    });
  });
}
