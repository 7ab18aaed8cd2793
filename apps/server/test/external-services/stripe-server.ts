import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import { createStripePaymentProvider } from '../../src/integrations/payment-provider/stripe-payment-provider.ts';
import { addAccountRoutes } from './stripe/account-routes.ts';
import { addChargeRoutes, addCheckoutRoutes, addTransferRoutes } from './stripe/payment-routes.ts';
import { StripeRouter } from './stripe/stripe-router.ts';
import { StripeState, type StripeApiError } from './stripe/stripe-state.ts';

/**
 * Starts a local stand-in for the part of Stripe's API that the adapter uses, and returns an adapter
 * that calls it. It is written from the SDK's types and Stripe's documented behaviour.
 */
export async function startStripeServer() {
  const app = Fastify({ forceCloseConnections: true });
  await app.register(formBody);
  const state = new StripeState();
  const router = new StripeRouter(app);
  addCheckoutRoutes(router, state);
  addChargeRoutes(router, state);
  addTransferRoutes(router, state);
  addAccountRoutes(router, state);
  app.setErrorHandler<StripeApiError>(({ message, statusCode, type }, _request, reply) =>
    reply
      .code(statusCode)
      .header('stripe-should-retry', 'false')
      .send({ error: { type, message } }),
  );

  const { port } = new URL(await app.listen({ host: '127.0.0.1', port: 0 }));
  const provider = createStripePaymentProvider({
    secretKey: 'sk_test_local',
    webhookSecrets: [],
    clientOptions: { host: '127.0.0.1', port, protocol: 'http' },
  });
  return { provider, state, router, stopServer: () => app.close() };
}
