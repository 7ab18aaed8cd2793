import { Stripe } from 'stripe';
import {
  PROVIDER_TIMEOUT_MS,
  type CreatedProviderPayment,
  type NewPayeeAccount,
  type NewProviderPayment,
  type PaymentProvider,
  type ProviderEvent,
  type ProviderPayment,
} from './payment-provider.ts';
import { findCharge, findChargeReference, listChangedCharges } from './stripe-charges.ts';
import { createPayout, refundPayment, reversePayout } from './stripe-transfers.ts';

interface StripeOptions {
  secretKey: string;
  webhookSecret: string;
  clientOptions?: Stripe.StripeConfig;
}

async function createPayment(
  stripe: Stripe,
  { paymentId, amountOre, description, returnUrl }: NewProviderPayment,
): Promise<CreatedProviderPayment> {
  const session = await stripe.checkout.sessions.create(
    {
      mode: 'payment',
      client_reference_id: paymentId,
      adaptive_pricing: { enabled: false },
      line_items: [
        {
          quantity: 1,
          price_data: {
            currency: 'sek',
            unit_amount: amountOre,
            product_data: { name: description },
          },
        },
      ],
      success_url: returnUrl,
      cancel_url: returnUrl,
    },
    { idempotencyKey: paymentId },
  );
  if (session.url === null) {
    throw new Error(`Checkout Session ${session.id} has no url`);
  }
  return { reference: session.id, authorisationUrl: session.url };
}

function getSessionStatus(session: Stripe.Checkout.Session): ProviderPayment['status'] {
  if (session.payment_status === 'paid') {
    return 'succeeded';
  }
  // A declined card leaves the session open, so that the payer can try another.
  if (session.status === 'open') {
    return 'open';
  }
  const intent = typeof session.payment_intent === 'object' ? session.payment_intent : null;
  const hasFailed =
    session.status === 'expired' ||
    intent?.status === 'canceled' ||
    intent?.status === 'requires_payment_method';
  return hasFailed ? 'failed' : 'processing';
}

async function getPayment(stripe: Stripe, reference: string): Promise<ProviderPayment> {
  const session = await stripe.checkout.sessions.retrieve(reference, {
    expand: ['payment_intent'],
  });
  if (session.currency !== 'sek' || session.amount_total === null) {
    throw new Error(`Checkout Session ${reference} has no amount_total in SEK`);
  }
  return { status: getSessionStatus(session), amountOre: session.amount_total };
}

async function cancelPayment(stripe: Stripe, reference: string): Promise<void> {
  const { status } = await getPayment(stripe, reference);
  if (status === 'open') {
    await stripe.checkout.sessions.expire(reference);
  }
}

async function createPayeeAccount(
  stripe: Stripe,
  { payeeId, isIndividual }: NewPayeeAccount,
): Promise<string> {
  const account = await stripe.accounts.create(
    {
      country: 'SE',
      business_type: isIndividual ? 'individual' : undefined,
      capabilities: { transfers: { requested: true } },
      controller: {
        fees: { payer: 'application' },
        losses: { payments: 'application' },
        stripe_dashboard: { type: 'express' },
      },
      metadata: { payeeId },
    },
    { idempotencyKey: payeeId },
  );
  return account.id;
}

function convertEvent(event: Stripe.Event): ProviderEvent | null {
  const { object } = event.data;
  if (object.object === 'checkout.session') {
    return { subject: 'payment', reference: object.id };
  }
  const reference = findChargeReference(event);
  return reference === null ? null : { subject: 'charge', reference };
}

/** Takes payments with Checkout, and pays payees with Connect's separate charges and transfers. */
export function createStripePaymentProvider({
  secretKey,
  webhookSecret,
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
    getPayment: (reference) => getPayment(stripe, reference),
    cancelPayment: (reference) => cancelPayment(stripe, reference),
    findCharge: (chargeReference) => findCharge(stripe, chargeReference),
    listChangedCharges: (startTime) => listChangedCharges(stripe, startTime),
    refundPayment: (refund) => refundPayment(stripe, refund),
    createPayout: (payout, accountId) => createPayout(stripe, payout, accountId),
    reversePayout: (reversal) => reversePayout(stripe, reversal),
    createPayeeAccount: (account) => createPayeeAccount(stripe, account),
    async createOnboardingUrl(accountId, returnUrl) {
      const link = await stripe.accountLinks.create({
        account: accountId,
        type: 'account_onboarding',
        refresh_url: returnUrl,
        return_url: returnUrl,
      });
      return link.url;
    },
    async isPayeeOnboarded(accountId) {
      const account = await stripe.accounts.retrieve(accountId);
      return account.capabilities?.transfers === 'active';
    },
    verifyWebhook(rawBody, headers) {
      const signature = headers['stripe-signature'] ?? '';
      return convertEvent(stripe.webhooks.constructEvent(rawBody, signature, webhookSecret));
    },
  };
}
