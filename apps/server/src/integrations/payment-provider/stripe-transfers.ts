import type { Stripe } from 'stripe';
import type { ProviderRefund, ProviderTransfer } from './payment-provider.ts';
import { convertRefund } from './stripe-charges.ts';
import { findFeeOre, getCharge } from './stripe-checkout.ts';
import { getAccountClient, MAX_PAGE_SIZE, throwRequestError } from './stripe-requests.ts';

// Stripe keeps an idempotency key for only 24 hours, so each function first looks for the
// result of an earlier attempt.

async function listTransfers(stripe: Stripe, group: string | null): Promise<Stripe.Transfer[]> {
  if (group === null) {
    return [];
  }
  return (await stripe.transfers.list({ transfer_group: group, limit: MAX_PAGE_SIZE })).data;
}

/** A payout is in the charge's own `transfer_group`, which Stripe assigns to a `source_transaction`. */
function getRestorationGroup(charge: Stripe.Charge): string {
  return `restorations-${charge.id}`;
}

export async function refundPayment(
  stripe: Stripe,
  { transferId, attempt, payment, amountOre }: ProviderTransfer,
): Promise<ProviderRefund> {
  const client = getAccountClient(stripe, payment.accountId);
  const charge = await getCharge(stripe, payment);
  const refunds = await client.refunds.list({ charge: charge.id, limit: MAX_PAGE_SIZE });
  const earlierRefunds = refunds.data.filter(({ metadata }) => metadata?.transferId === transferId);
  const refund =
    earlierRefunds.find((earlier) => convertRefund(earlier).status !== 'failed') ??
    earlierRefunds.find(({ metadata }) => Number(metadata?.attempt ?? 0) === attempt) ??
    (await client.refunds
      .create(
        { charge: charge.id, amount: amountOre, metadata: { transferId, attempt } },
        // Stripe refuses a key that was used with another amount, and an unsent refund can be reduced.
        { idempotencyKey: `${transferId}-${attempt}-${amountOre}` },
      )
      .catch(throwRequestError));
  return convertRefund(refund);
}

async function createTransfer(
  stripe: Stripe,
  { transferId, attempt }: ProviderTransfer,
  fields: Omit<Stripe.TransferCreateParams, 'currency'>,
): Promise<void> {
  await stripe.transfers
    .create(
      { ...fields, currency: 'sek', metadata: { transferId } },
      { idempotencyKey: `${transferId}-${attempt}` },
    )
    .catch(throwRequestError);
}

export async function createPayout(
  stripe: Stripe,
  payout: ProviderTransfer,
  accountId: string,
): Promise<number> {
  const charge = await getCharge(stripe, payout.payment);
  const feeOre = findFeeOre(charge);
  if (feeOre === null) {
    throw new Error(`Charge ${charge.id} has no balance_transaction yet`);
  }
  const [earlierPayout] = await listTransfers(stripe, charge.transfer_group);
  if (earlierPayout !== undefined) {
    return earlierPayout.amount + feeOre;
  }
  if (payout.amountOre > feeOre) {
    await createTransfer(stripe, payout, {
      amount: payout.amountOre - feeOre,
      destination: accountId,
      source_transaction: charge.id,
    });
  }
  return payout.amountOre;
}

export async function restorePayout(
  stripe: Stripe,
  restoration: ProviderTransfer,
  accountId: string,
): Promise<void> {
  const group = getRestorationGroup(await getCharge(stripe, restoration.payment));
  const earlierTransfers = await listTransfers(stripe, group);
  if (earlierTransfers.every(({ metadata }) => metadata.transferId !== restoration.transferId)) {
    await createTransfer(stripe, restoration, {
      amount: restoration.amountOre,
      destination: accountId,
      transfer_group: group,
    });
  }
}

/** Returns the amount that `reversal` has taken from `transfer`, in this call or an earlier one. */
async function reverseTransfer(
  stripe: Stripe,
  transfer: Stripe.Transfer,
  { transferId, attempt, amountOre }: ProviderTransfer,
): Promise<number> {
  const reversals = await stripe.transfers.listReversals(transfer.id, { limit: MAX_PAGE_SIZE });
  const earlierReversal = reversals.data.find(
    ({ metadata }) => metadata?.transferId === transferId,
  );
  if (earlierReversal !== undefined) {
    return earlierReversal.amount;
  }
  const amount = Math.min(amountOre, transfer.amount - transfer.amount_reversed);
  if (amount > 0) {
    await stripe.transfers
      .createReversal(
        transfer.id,
        { amount, metadata: { transferId } },
        { idempotencyKey: `${transferId}-${attempt}-${transfer.id}` },
      )
      .catch(throwRequestError);
  }
  return amount;
}

export async function reversePayout(stripe: Stripe, reversal: ProviderTransfer): Promise<void> {
  const charge = await getCharge(stripe, reversal.payment);
  const transfers = [
    ...(await listTransfers(stripe, charge.transfer_group)),
    // The oldest first, so that a repeated call finds its earlier reversals before it creates one.
    ...(await listTransfers(stripe, getRestorationGroup(charge))).toReversed(),
  ];
  let amountOre = reversal.amountOre;
  for (const transfer of transfers) {
    amountOre -= await reverseTransfer(stripe, transfer, { ...reversal, amountOre });
  }
}
