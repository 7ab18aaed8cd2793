import type { Stripe } from 'stripe';
import type {
  CreatedProviderPayment,
  NewProviderPayment,
  ProviderLocator,
  ProviderPayment,
} from './payment-provider.ts';
import { getAccountClient, throwRequestError } from './stripe-requests.ts';

export async function createPayment(
  stripe: Stripe,
  { paymentId, accountId, amountOre, description, returnUrl }: NewProviderPayment,
): Promise<CreatedProviderPayment> {
  const session = await getAccountClient(stripe, accountId)
    .checkout.sessions.create(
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
    )
    .catch(throwRequestError);
  if (session.url === null) {
    throw new Error(`Checkout Session ${session.id} has no url`);
  }
  return { reference: session.id, authorisationUrl: session.url };
}

function getSession(
  stripe: Stripe,
  { reference, accountId }: ProviderLocator,
): Promise<Stripe.Checkout.Session> {
  return getAccountClient(stripe, accountId).checkout.sessions.retrieve(reference, {
    expand: ['payment_intent.latest_charge.balance_transaction'],
  });
}

function findSessionCharge({
  payment_intent: intent,
}: Stripe.Checkout.Session): Stripe.Charge | null {
  const charge = typeof intent === 'object' ? intent?.latest_charge : null;
  return typeof charge === 'object' ? charge : null;
}

export async function getCharge(stripe: Stripe, payment: ProviderLocator): Promise<Stripe.Charge> {
  const charge = findSessionCharge(await getSession(stripe, payment));
  if (charge === null) {
    throw new Error(`Checkout Session ${payment.reference} has no charge`);
  }
  return charge;
}

/** Stripe creates the balance transaction asynchronously, after the charge has succeeded. */
export function findFeeOre(charge: Stripe.Charge | null): number | null {
  const transaction = charge?.balance_transaction;
  return typeof transaction === 'object' && transaction !== null ? transaction.fee : null;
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

export async function getPayment(
  stripe: Stripe,
  payment: ProviderLocator,
): Promise<ProviderPayment> {
  const session = await getSession(stripe, payment);
  if (session.currency !== 'sek' || session.amount_total === null) {
    throw new Error(`Checkout Session ${payment.reference} has no amount_total in SEK`);
  }
  return {
    status: getSessionStatus(session),
    amountOre: session.amount_total,
    feeOre: findFeeOre(findSessionCharge(session)),
  };
}

export async function cancelPayment(stripe: Stripe, payment: ProviderLocator): Promise<void> {
  const { status } = await getPayment(stripe, payment);
  if (status === 'open') {
    await getAccountClient(stripe, payment.accountId).checkout.sessions.expire(payment.reference);
  }
}
