import type { Stripe } from 'stripe';
import type { ProviderTransfer } from './payment-provider.ts';

// Stripe keeps an idempotency key for only 24 hours, so each function first looks for the
// result of an earlier attempt.

export const MAX_PAGE_SIZE = 100;

async function getCharge(stripe: Stripe, paymentReference: string): Promise<Stripe.Charge> {
  const { payment_intent: intent } = await stripe.checkout.sessions.retrieve(paymentReference, {
    expand: ['payment_intent.latest_charge.balance_transaction'],
  });
  const charge = typeof intent === 'object' ? intent?.latest_charge : null;
  if (typeof charge !== 'object' || charge === null) {
    throw new Error(`Checkout Session ${paymentReference} has no charge`);
  }
  return charge;
}

async function findPayout(
  stripe: Stripe,
  charge: Stripe.Charge,
): Promise<Stripe.Transfer | undefined> {
  // Stripe assigns the charge a transfer_group when a transfer names it as source_transaction.
  if (charge.transfer_group === null) {
    return undefined;
  }
  const transfers = await stripe.transfers.list({ transfer_group: charge.transfer_group });
  return transfers.data[0];
}

export async function refundPayment(
  stripe: Stripe,
  { transferId, paymentReference, amountOre }: ProviderTransfer,
): Promise<string> {
  const charge = await getCharge(stripe, paymentReference);
  const refunds = await stripe.refunds.list({ charge: charge.id, limit: MAX_PAGE_SIZE });
  const attempts = refunds.data.filter(({ metadata }) => metadata?.transferId === transferId);
  const refund =
    attempts.find(({ status }) => status !== 'failed' && status !== 'canceled') ??
    (await stripe.refunds.create(
      { charge: charge.id, amount: amountOre, metadata: { transferId } },
      // Stripe refuses a key that was used with another amount, and an unsent refund can be reduced.
      { idempotencyKey: `${transferId}-${attempts.length}-${amountOre}` },
    ));
  if (refund.status !== 'succeeded') {
    throw new Error(`Refund ${refund.id} has status ${refund.status}`);
  }
  return refund.id;
}

export async function createPayout(
  stripe: Stripe,
  { transferId, paymentReference, amountOre }: ProviderTransfer,
  accountId: string,
): Promise<number> {
  const charge = await getCharge(stripe, paymentReference);
  if (typeof charge.balance_transaction !== 'object' || charge.balance_transaction === null) {
    throw new Error(`Charge ${charge.id} has no balance_transaction yet`);
  }
  const feeOre = charge.balance_transaction.fee;
  const earlierPayout = await findPayout(stripe, charge);
  if (earlierPayout !== undefined) {
    return earlierPayout.amount + feeOre;
  }
  if (amountOre > feeOre) {
    await stripe.transfers.create(
      {
        amount: amountOre - feeOre,
        currency: 'sek',
        destination: accountId,
        source_transaction: charge.id,
        metadata: { transferId },
      },
      { idempotencyKey: transferId },
    );
  }
  return amountOre;
}

export async function reversePayout(
  stripe: Stripe,
  { transferId, paymentReference, amountOre }: ProviderTransfer,
): Promise<void> {
  const payout = await findPayout(stripe, await getCharge(stripe, paymentReference));
  if (payout === undefined || payout.reversed) {
    return;
  }
  const reversals = await stripe.transfers.listReversals(payout.id, { limit: MAX_PAGE_SIZE });
  if (reversals.data.some(({ metadata }) => metadata?.transferId === transferId)) {
    return;
  }
  await stripe.transfers.createReversal(
    payout.id,
    {
      amount: Math.min(amountOre, payout.amount - payout.amount_reversed),
      metadata: { transferId },
    },
    { idempotencyKey: transferId },
  );
}
