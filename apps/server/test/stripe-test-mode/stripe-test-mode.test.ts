import { Stripe } from 'stripe';
import { vi } from 'vitest';
import { createStripePaymentProvider } from '../../src/integrations/payment-provider/stripe-payment-provider.ts';
import { defineProviderCases } from '../external-services/payment-provider-cases.ts';

// Stripe has no API that completes its hosted pages, so the operator does that in a browser.
const OPERATOR_POLL_OPTIONS = { timeout: 15 * 60_000, interval: 2000 };

const secretKey = process.env.STRIPE_TEST_SECRET_KEY ?? '';
if (!secretKey.startsWith('sk_test_')) {
  throw new Error('STRIPE_TEST_SECRET_KEY must be a key that starts with sk_test_');
}
const stripe = new Stripe(secretKey);
const provider = createStripePaymentProvider({ secretKey, webhookSecrets: [] });

defineProviderCases({
  provider,
  async completeOnboarding(accountId, onboardingUrl) {
    process.stdout.write(`\nComplete the onboarding with Stripe's test data:\n${onboardingUrl}\n`);
    await vi.waitUntil(() => provider.isAccountActive(accountId), OPERATOR_POLL_OPTIONS);
  },
  async completePayment(payment) {
    // The money of this card is available at once, which a payout restoration needs.
    process.stdout.write(`\nPay with 4000 0000 0000 0077:\n${payment.authorisationUrl}\n`);
    await vi.waitUntil(
      async () => (await provider.getPayment(payment)).feeOre !== null,
      OPERATOR_POLL_OPTIONS,
    );
  },
  async getPaidOutOre(accountId) {
    const transfers = await Array.fromAsync(stripe.transfers.list({ destination: accountId }));
    return transfers.reduce(
      (total, { amount, amount_reversed }) => total + amount - amount_reversed,
      0,
    );
  },
  // Stripe's keys cannot be expired early.
  expireIdempotencyKeys() {},
});
