import { Stripe } from 'stripe';
import { PROVIDER_TIMEOUT_MS, type PaymentProvider } from './payment-provider.ts';
import {
  createDashboardUrl,
  createOnboardingUrl,
  createPayeeAccount,
  isAccountActive,
  listBankPayouts,
} from './stripe-accounts.ts';
import { findCharge, listChangedCharges } from './stripe-charges.ts';
import { cancelPayment, createPayment, getPayment } from './stripe-checkout.ts';
import { createPayout, refundPayment, restorePayout, reversePayout } from './stripe-transfers.ts';
import { verifyWebhook } from './stripe-webhooks.ts';

interface StripeOptions {
  secretKey: string;
  webhookSecrets: string[];
  clientOptions?: Stripe.StripeConfig;
}

/** Takes payments with Checkout: as direct charges, or as separate charges and transfers. */
export function createStripePaymentProvider({
  secretKey,
  webhookSecrets,
  clientOptions,
}: StripeOptions): PaymentProvider {
  const stripe = new Stripe(secretKey, {
    timeout: PROVIDER_TIMEOUT_MS,
    maxNetworkRetries: 1,
    telemetry: false,
    ...clientOptions,
  });
  return {
    createPayment: (payment) => createPayment(stripe, payment),
    getPayment: (payment) => getPayment(stripe, payment),
    cancelPayment: (payment) => cancelPayment(stripe, payment),
    findCharge: (charge) => findCharge(stripe, charge),
    listChangedCharges: (accountId, startTime) => listChangedCharges(stripe, accountId, startTime),
    refundPayment: (refund) => refundPayment(stripe, refund),
    createPayout: (payout, accountId) => createPayout(stripe, payout, accountId),
    reversePayout: (reversal) => reversePayout(stripe, reversal),
    restorePayout: (restoration, accountId) => restorePayout(stripe, restoration, accountId),
    listBankPayouts: (accountId, startTime) => listBankPayouts(stripe, accountId, startTime),
    createPayeeAccount: (account) => createPayeeAccount(stripe, account),
    createOnboardingUrl: (accountId, returnUrl) =>
      createOnboardingUrl(stripe, accountId, returnUrl),
    createDashboardUrl: (accountId, returnUrl) => createDashboardUrl(stripe, accountId, returnUrl),
    isAccountActive: (accountId) => isAccountActive(stripe, accountId),
    verifyWebhook: (rawBody, headers) =>
      verifyWebhook(
        stripe,
        { rawBody, signature: headers['stripe-signature'] ?? '' },
        { secrets: webhookSecrets, isLiveMode: secretKey.includes('_live_') },
      ),
  };
}
