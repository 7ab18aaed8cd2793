import { getRemainingOre, type InvoiceKind } from '@brf/contract/core/billing';
import {
  createSurplusNotification,
  publishInvoiceChange,
  type InvoiceRow,
} from '../../core/billing/invoices/invoice-events.ts';
import {
  getInvoiceForUpdate,
  requestPayout,
  voidInvoice,
} from '../../core/billing/invoices/invoices.ts';
import { callProvider } from '../../core/billing/payees.ts';
import {
  cancelPendingPayments,
  findProviderPayment,
  updatePaidAmounts,
  type PaymentRow,
} from '../../core/billing/payments.ts';
import { requestTransfer } from '../../core/billing/transfers/transfers.ts';
import { sendNotifications } from '../../core/notifications/send-notifications.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getLocalDate } from '../../infrastructure/calendar.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { ProviderPayment } from '../../integrations/payment-provider/payment-provider.ts';
import { fulfilInvoice } from './fulfil-invoice.ts';

/** The marketplace and groceries request their payouts on delivery. */
const KINDS_PAID_OUT_ON_PAYMENT: InvoiceKind[] = ['fee', 'gym', 'booking', 'service'];

async function refundSurplusPayment(
  transaction: Transaction,
  dependencies: Dependencies,
  invoice: InvoiceRow,
  payment: PaymentRow,
): Promise<void> {
  const { id, amountOre } = payment;
  await transaction.updateTable('payments').set({ isSurplus: true }).where('id', '=', id).execute();
  await requestTransfer(transaction, dependencies, payment, { kind: 'refund', amountOre });
  await sendNotifications(transaction, dependencies, [
    createSurplusNotification(invoice, amountOre),
  ]);
}

async function applyPayment(
  transaction: Transaction,
  dependencies: Dependencies,
  invoice: InvoiceRow,
  payment: PaymentRow,
): Promise<void> {
  if (invoice.status !== 'open' || payment.amountOre !== getRemainingOre(invoice)) {
    return refundSurplusPayment(transaction, dependencies, invoice, payment);
  }
  if (!(await fulfilInvoice(transaction, dependencies, invoice))) {
    await voidInvoice(transaction, dependencies, invoice.id);
    return refundSurplusPayment(transaction, dependencies, invoice, payment);
  }
  await updatePaidAmounts(transaction, [invoice.id]);
  await cancelPendingPayments(transaction, dependencies, [invoice.id]);
  if (KINDS_PAID_OUT_ON_PAYMENT.includes(invoice.kind)) {
    await requestPayout(transaction, dependencies, invoice.id);
  }
}

async function recordSuccess(dependencies: Dependencies, payment: PaymentRow): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const invoice = await getInvoiceForUpdate(transaction, payment.invoiceId);
    const { timeZone } = await transaction
      .selectFrom('associations')
      .select('timeZone')
      .where('id', '=', invoice.associationId)
      .executeTakeFirstOrThrow();
    const { numUpdatedRows } = await transaction
      .updateTable('payments')
      .set({ status: 'succeeded', paidOn: getLocalDate(dependencies.clock.now(), timeZone) })
      .where('id', '=', payment.id)
      .where('status', '<>', 'succeeded')
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) {
      await applyPayment(transaction, dependencies, invoice, payment);
      await publishInvoiceChange(transaction, invoice);
    }
  });
}

/** Marks `payment` failed, unless it has been settled or has got a provider reference since it was read. */
export async function recordFailure(
  { database }: Dependencies,
  payment: PaymentRow,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const invoice = await getInvoiceForUpdate(transaction, payment.invoiceId);
    await transaction
      .updateTable('payments')
      .set({ status: 'failed' })
      .where('id', '=', payment.id)
      .where('status', '=', 'pending')
      .where('providerReference', 'is not distinct from', payment.providerReference)
      .execute();
    await publishInvoiceChange(transaction, invoice);
  });
}

/**
 * Records the provider's own status of a payment, and returns it. It is idempotent.
 * Returns null if the reference is unknown or the amounts differ.
 */
export async function settlePayment(
  dependencies: Dependencies,
  providerReference: string,
): Promise<ProviderPayment['status'] | null> {
  const payment = await findProviderPayment(dependencies.database, providerReference);
  if (payment === undefined) {
    return null;
  }
  const { status, amountOre } = await callProvider(dependencies, (provider) =>
    provider.getPayment(providerReference),
  );
  if (status === 'succeeded' && amountOre !== payment.amountOre) {
    dependencies.logger.error(
      { paymentId: payment.id, amountOre, expectedAmountOre: payment.amountOre },
      'The provider reports another amount than the payment has',
    );
    return null;
  }
  if (status === 'succeeded') {
    await recordSuccess(dependencies, payment);
  } else if (status === 'failed') {
    await recordFailure(dependencies, payment);
  }
  return status;
}
