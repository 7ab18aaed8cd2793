import { ApiError } from '@brf/contract/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { getPaymentProvider } from '../../core/billing/payees.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  PAYMENT_WEBHOOK_PATH,
  type PaymentProvider,
} from '../../integrations/payment-provider/payment-provider.ts';
import { settlePayment } from './settle-payment.ts';

function readPaymentReference(
  provider: PaymentProvider,
  { body, headers }: FastifyRequest<{ Body: Buffer }>,
): string | null {
  try {
    return provider.verifyWebhook(body, headers);
  } catch (cause) {
    throw new ApiError('INVALID_INPUT', { issues: ['signature: Invalid'] }, { cause });
  }
}

/** A webhook only names a payment. Its status and amount are then read from the provider. */
export function registerPaymentWebhook(app: FastifyInstance, dependencies: Dependencies): void {
  app.register(async (scope) => {
    // The signature covers the exact bytes of the body.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
      done(null, body),
    );
    scope.post<{ Body: Buffer }>(PAYMENT_WEBHOOK_PATH, async (request, reply) => {
      const reference = readPaymentReference(getPaymentProvider(dependencies), request);
      if (reference !== null) {
        await settlePayment(dependencies, reference);
      }
      return reply.code(204).send();
    });
  });
}
