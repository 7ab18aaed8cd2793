import type { Stripe } from 'stripe';
import type {
  ProviderCharge,
  ProviderDispute,
  ProviderLocator,
  ProviderRefund,
} from './payment-provider.ts';
import { convertToUnixTime, getAccountClient, MAX_PAGE_SIZE } from './stripe-requests.ts';

// A charge reference is a PaymentIntent id, because Stripe finds a Checkout Session only by that.

const CHARGE_EVENT_TYPES: Stripe.Event.Type[] = [
  'refund.created',
  'refund.updated',
  'refund.failed',
  'charge.dispute.created',
  'charge.dispute.closed',
  'charge.dispute.funds_withdrawn',
  'charge.dispute.funds_reinstated',
];

/** Every other status is `open`. */
const closedDisputeStatuses: Partial<Record<string, ProviderDispute['status']>> = {
  lost: 'lost',
  prevented: 'lost',
  won: 'won',
  // An inquiry that has closed without becoming a dispute.
  warning_closed: 'won',
};

/** Returns null unless `event` concerns a refund or a dispute of a PaymentIntent. */
export function findChargeReference({ data: { object } }: Stripe.Event): string | null {
  const intent =
    object.object === 'refund' || object.object === 'dispute' ? object.payment_intent : null;
  return typeof intent === 'string' ? intent : null;
}

export function convertRefund({ id, amount, status, metadata }: Stripe.Refund): ProviderRefund {
  const refund = { reference: id, transferId: metadata?.transferId ?? null, amountOre: amount };
  if (status === 'failed' || status === 'canceled') {
    return { ...refund, status: 'failed' };
  }
  return { ...refund, status: status === 'succeeded' ? 'succeeded' : 'pending' };
}

function convertDispute(dispute: Stripe.Dispute): ProviderDispute {
  const { id, amount, status, balance_transactions: transactions } = dispute;
  return {
    reference: id,
    status: closedDisputeStatuses[status] ?? 'open',
    amountOre: amount,
    withdrawnOre: transactions.reduce((totalOre, transaction) => totalOre - transaction.amount, 0),
    feeOre: transactions.reduce((totalOre, { fee }) => totalOre + fee, 0),
  };
}

export async function findCharge(
  stripe: Stripe,
  { reference, accountId }: ProviderLocator,
): Promise<ProviderCharge | null> {
  const client = getAccountClient(stripe, accountId);
  const filter = { payment_intent: reference, limit: MAX_PAGE_SIZE };
  const [session] = (await client.checkout.sessions.list(filter)).data;
  if (session === undefined) {
    return null;
  }
  const refunds = await client.refunds.list(filter);
  const disputes = await client.disputes.list(filter);
  return {
    paymentReference: session.id,
    refunds: refunds.data.map(convertRefund),
    disputes: disputes.data.map(convertDispute),
  };
}

/** Stripe keeps events for 30 days. */
export async function listChangedCharges(
  stripe: Stripe,
  accountId: string | null,
  startTime: Date,
): Promise<string[]> {
  const references = await Array.fromAsync(
    getAccountClient(stripe, accountId).events.list({
      types: CHARGE_EVENT_TYPES,
      created: { gte: convertToUnixTime(startTime) },
      limit: MAX_PAGE_SIZE,
    }),
    findChargeReference,
  );
  return [...new Set(references)].filter((reference) => reference !== null);
}
