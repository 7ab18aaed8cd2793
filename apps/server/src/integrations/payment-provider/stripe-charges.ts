import type { Stripe } from 'stripe';
import type { ProviderCharge, ProviderRefund } from './payment-provider.ts';
import { MAX_PAGE_SIZE } from './stripe-transfers.ts';

// A charge reference is a PaymentIntent id, because Stripe finds a Checkout Session only by that.

const CHARGE_EVENT_TYPES: Stripe.Event.Type[] = [
  'refund.created',
  'refund.updated',
  'refund.failed',
  'charge.dispute.closed',
  'charge.dispute.funds_withdrawn',
  'charge.dispute.funds_reinstated',
];

/** Returns null unless `event` concerns a refund or a dispute of a PaymentIntent. */
export function findChargeReference({ data: { object } }: Stripe.Event): string | null {
  const intent =
    object.object === 'refund' || object.object === 'dispute' ? object.payment_intent : null;
  return typeof intent === 'string' ? intent : null;
}

function convertRefund({ id, amount, status, metadata }: Stripe.Refund): ProviderRefund {
  const refund = { reference: id, transferId: metadata?.transferId ?? null, amountOre: amount };
  if (status === 'failed' || status === 'canceled') {
    return { ...refund, status: 'failed' };
  }
  return { ...refund, status: status === 'succeeded' ? 'succeeded' : 'pending' };
}

/** Sums the funds that were withdrawn and not reinstated. A prevented dispute may have withdrawn none. */
function sumLostDisputes(disputes: Stripe.Dispute[]): number {
  return disputes
    .filter(({ status }) => status === 'lost' || status === 'prevented')
    .flatMap((dispute) => dispute.balance_transactions)
    .reduce((totalOre, { amount }) => totalOre - amount, 0);
}

export async function findCharge(
  stripe: Stripe,
  chargeReference: string,
): Promise<ProviderCharge | null> {
  const filter = { payment_intent: chargeReference, limit: MAX_PAGE_SIZE };
  const [session] = (await stripe.checkout.sessions.list(filter)).data;
  if (session === undefined) {
    return null;
  }
  const refunds = await stripe.refunds.list(filter);
  const disputes = await stripe.disputes.list(filter);
  return {
    paymentReference: session.id,
    refunds: refunds.data.map(convertRefund),
    chargedBackOre: sumLostDisputes(disputes.data),
  };
}

/** Stripe keeps events for 30 days. */
export async function listChangedCharges(stripe: Stripe, startTime: Date): Promise<string[]> {
  const references = await Array.fromAsync(
    stripe.events.list({
      types: CHARGE_EVENT_TYPES,
      created: { gte: Math.floor(startTime.getTime() / 1000) },
      limit: MAX_PAGE_SIZE,
    }),
    findChargeReference,
  );
  return [...new Set(references)].filter((reference) => reference !== null);
}
