import { getRemainingOre, invoiceKindRules } from '@brf/contract/core/billing';
import type { InvoiceRow } from '../../core/billing/invoices/invoice-events.ts';
import { createReturnedChargebackNotification } from '../../core/billing/invoices/invoice-notifications.ts';
import { getInvoiceForUpdate } from '../../core/billing/invoices/invoices.ts';
import { saveAllocations } from '../../core/billing/ledger/allocations.ts';
import { revertRefundNote } from '../../core/billing/ledger/credit-notes.ts';
import { coverRefunds } from '../../core/billing/ledger/provider-entries.ts';
import { notifyPayeeJob } from '../../core/billing/payees/payee-notices.ts';
import type { PaymentRow } from '../../core/billing/payments.ts';
import { markChargebacksReturned } from '../../core/billing/transfers/external-refunds.ts';
import { requestTransfer, restorePayout } from '../../core/billing/transfers/transfers.ts';
import { sendNotifications } from '../../core/notifications/send-notifications.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { fulfilments } from './fulfilments.ts';

async function isPurchaseCancelled(transaction: Transaction, invoiceId: string): Promise<boolean> {
  const purchase = await transaction
    .selectFrom('bookings')
    .select('id')
    .where('invoiceId', '=', invoiceId)
    .where('status', '=', 'cancelled')
    .unionAll(
      transaction
        .selectFrom('groceryOrders')
        .select('id')
        .where('invoiceId', '=', invoiceId)
        .where('status', '=', 'cancelled'),
    )
    .unionAll(
      transaction
        .selectFrom('sales')
        .select('id')
        .where('invoiceId', '=', invoiceId)
        .where('status', '=', 'refunded'),
    )
    .executeTakeFirst();
  return purchase !== undefined;
}

/** Pays the invoice that the chargeback has reopened. Returns the amount that the invoice accepts. */
async function payReopenedInvoice(
  transaction: Transaction,
  dependencies: Dependencies,
  invoice: InvoiceRow,
  payment: PaymentRow,
  maxAmountOre: number,
): Promise<number> {
  const remainingOre = invoice.status === 'open' ? getRemainingOre(invoice) : 0;
  const amountOre = Math.min(maxAmountOre, remainingOre);
  if (amountOre === 0) {
    return 0;
  }
  const { fulfilInvoice } = fulfilments[invoice.kind];
  const needsFulfilment = fulfilInvoice !== null && amountOre === remainingOre;
  if (needsFulfilment && !(await fulfilInvoice(transaction, dependencies, invoice.id))) {
    return 0;
  }
  await saveAllocations(transaction, dependencies, [{ payment, invoice, amountOre }]);
  return amountOre;
}

/** Pays the purchase that the chargeback has counted as refunded. Returns the amount that the invoice accepts. */
async function payRefundedInvoice(
  transaction: Transaction,
  dependencies: Dependencies,
  invoice: InvoiceRow,
  payment: PaymentRow,
  maxAmountOre: number,
): Promise<number> {
  const amountOre = Math.min(maxAmountOre, invoice.refundedOre);
  if (amountOre === 0 || (await isPurchaseCancelled(transaction, invoice.id))) {
    return 0;
  }
  await revertRefundNote(transaction, dependencies.clock, invoice, amountOre);
  await saveAllocations(transaction, dependencies, [{ payment, invoice, amountOre }], 'refund');
  return amountOre;
}

/**
 * Records `amountOre` of a lost dispute as returned. It pays the invoice again. A refund that the
 * chargeback had replaced is sent, and the rest becomes the household's credit or is refunded.
 */
export async function returnChargeback(
  transaction: Transaction,
  dependencies: Dependencies,
  payment: PaymentRow,
  amountOre: number,
): Promise<void> {
  const invoice = await getInvoiceForUpdate(transaction, payment.invoiceId);
  const replacedOre = await markChargebacksReturned(transaction, dependencies, payment, amountOre);
  const payInvoice = invoiceKindRules[invoice.kind].reopensOnChargeback
    ? payReopenedInvoice
    : payRefundedInvoice;
  const paidOre = await payInvoice(
    transaction,
    dependencies,
    invoice,
    payment,
    amountOre - replacedOre,
  );
  const refundOre = payment.householdId === null ? amountOre - paidOre : replacedOre;
  if (refundOre > 0) {
    await requestTransfer(transaction, dependencies, payment, {
      kind: 'refund',
      amountOre: refundOre,
    });
  }
  await coverRefunds(transaction, dependencies, payment, { reopensInvoice: false });
  await restorePayout(transaction, dependencies, payment, amountOre - refundOre);
  await sendNotifications(transaction, dependencies, [
    createReturnedChargebackNotification(invoice, amountOre),
  ]);
  await dependencies.jobQueue.enqueueJob(transaction, notifyPayeeJob, {
    type: 'chargebackReturned',
    payeeId: invoice.payeeId,
    invoiceId: invoice.id,
    amountOre,
  });
}
