import { afterAll, describe } from 'vitest';
import { TEST_CARDS } from '../../../dev/fakes/fake-payment-provider-cards.ts';
import { FakePaymentProvider } from '../../../dev/fakes/fake-payment-provider.ts';
import { defineProviderCases } from '../../../test/external-services/payment-provider-cases.ts';
import { startStripeServer } from '../../../test/external-services/stripe-server.ts';
import { systemClock } from '../../infrastructure/clock.ts';

const { provider: stripeProvider, state, router, stopServer } = await startStripeServer();
afterAll(stopServer);

describe('the fake', () => {
  const provider = new FakePaymentProvider('https://brf.example.com', systemClock);
  defineProviderCases({
    provider,
    completeOnboarding: async (accountId) => provider.accounts.activateAccount(accountId),
    completePayment: ({ reference }) => provider.submitCard(reference, TEST_CARDS.succeeds),
    getPaidOutOre: async (accountId) => provider.accounts.getAccount(accountId).balanceOre,
    // The fake's keys never expire.
    expireIdempotencyKeys() {},
  });
});

describe('the Stripe adapter', () => {
  defineProviderCases({
    provider: stripeProvider,
    async completeOnboarding(accountId) {
      state.getAccount(accountId).capabilityStatus = 'active';
    },
    async completePayment({ reference, accountId }) {
      const payment = state.getPayment(reference, accountId);
      Object.assign(payment, { status: 'complete', intentStatus: 'succeeded' });
    },
    getPaidOutOre: async (accountId) => state.getTransferredOre(accountId),
    expireIdempotencyKeys: () => router.expireIdempotencyKeys(),
  });
});
