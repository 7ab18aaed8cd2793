import { invoiceKindRules } from '@brf/contract/core/billing';
import type { DatabaseDependencies } from '../../../dependencies.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { sendNotifications } from '../../notifications/send-notifications.ts';
import { sumAmounts } from '../amounts.ts';
import {
  createAmountDueNotification,
  createExternalRefundNotification,
} from '../invoices/invoice-notifications.ts';
import { getInvoiceForUpdate } from '../invoices/invoices.ts';
import { coverRefunds, postRefund } from '../ledger/provider-entries.ts';
import type { PaymentRow } from '../payments.ts';
import { getRefundableOre, listRefunds, reducePayout } from './transfers.ts';

export interface ExternalRefund {
  amountOre: number;
  isChargeback: boolean;
  providerReference: string | null;
}

/** Reduces the payment's refunds that have `status` by up to `maxAmountOre`. Returns the reduction. */
async function reduceUnsentRefunds(
  transaction: Transaction,
  paymentId: string,
  status: 'failed' | 'pending',
  maxAmountOre: number,
): Promise<number> {
  const refunds = await listRefunds(transaction, paymentId);
  let remainingOre = maxAmountOre;
  for (const { id, amountOre } of refunds.filter((refund) => refund.status === status)) {
    if (remainingOre < amountOre) {
      await transaction
        .updateTable('transfers')
        .set({ amountOre: amountOre - remainingOre })
        .where('id', '=', id)
        .execute();
      return maxAmountOre;
    }
    await transaction.deleteFrom('transfers').where('id', '=', id).execute();
    remainingOre -= amountOre;
  }
  return maxAmountOre - remainingOre;
}

/**
 * Records a refund or chargeback that this server did not request. So that the payer is not paid
 * twice, it replaces failed refunds, and pending ones that the payment no longer covers.
 * Returns the rest, which is taken from the invoice and the payee.
 */
export async function recordExternalRefund(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  payment: PaymentRow,
  refund: ExternalRefund,
): Promise<number> {
  const { id: paymentId, associationId } = payment;
  const invoice = await getInvoiceForUpdate(transaction, payment.invoiceId);
  const refundableOre = await getRefundableOre(transaction, payment);
  const replacedOre = await reduceUnsentRefunds(transaction, paymentId, 'failed', refund.amountOre);
  const deductedOre = Math.min(refund.amountOre - replacedOre, refundableOre);
  const excessOre = refund.amountOre - replacedOre - deductedOre;
  await reduceUnsentRefunds(transaction, paymentId, 'pending', excessOre);

  const now = dependencies.clock.now();
  await transaction
    .insertInto('transfers')
    .values({
      ...refund,
      replacedOre: refund.amountOre - deductedOre,
      associationId,
      paymentId,
      kind: 'refund',
      status: 'succeeded',
      createdAt: now,
      completedAt: now,
    })
    .execute();
  await postRefund(
    transaction,
    dependencies.clock,
    { paymentId, amountOre: refund.amountOre },
    refund.isChargeback ? 'chargeback' : 'refund',
  );
  const reopensInvoice = refund.isChargeback && invoiceKindRules[invoice.kind].reopensOnChargeback;
  await coverRefunds(transaction, dependencies, payment, { reopensInvoice });
  await sendNotifications(transaction, dependencies, [
    createExternalRefundNotification(invoice, refund),
  ]);
  if (deductedOre === 0) {
    return 0;
  }

  await reducePayout(transaction, dependencies, payment, deductedOre);
  const updatedInvoice = await getInvoiceForUpdate(transaction, invoice.id);
  if (reopensInvoice && updatedInvoice.status === 'open') {
    await sendNotifications(transaction, dependencies, [
      { ...createAmountDueNotification(updatedInvoice, 'reopenedTitle'), sendsMail: true },
    ]);
  }
  return deductedOre;
}

/**
 * Records that the payer's bank has returned `amountOre` of the payment's chargebacks.
 * Returns the part that had replaced refunds, which the payer is owed again.
 */
export async function markChargebacksReturned(
  transaction: Transaction,
  { clock }: DatabaseDependencies,
  { id: paymentId, associationId }: PaymentRow,
  amountOre: number,
): Promise<number> {
  const now = clock.now();
  const chargebacks = await transaction
    .updateTable('transfers')
    .set({ returnedAt: now })
    .where('paymentId', '=', paymentId)
    .where('isChargeback', '=', true)
    .where('returnedAt', 'is', null)
    .returning(['amountOre', 'replacedOre'])
    .execute();
  const replacedOre = chargebacks.reduce((totalOre, row) => totalOre + row.replacedOre, 0);
  const remainingOre = sumAmounts(chargebacks) - amountOre;
  const remainingReplacedOre = Math.min(replacedOre, remainingOre);
  if (remainingOre > 0) {
    await transaction
      .insertInto('transfers')
      .values({
        associationId,
        paymentId,
        kind: 'refund',
        status: 'succeeded',
        isChargeback: true,
        amountOre: remainingOre,
        replacedOre: remainingReplacedOre,
        createdAt: now,
        completedAt: now,
      })
      .execute();
  }
  await postRefund(transaction, clock, { paymentId, amountOre }, 'returned_chargeback');
  return replacedOre - remainingReplacedOre;
}
