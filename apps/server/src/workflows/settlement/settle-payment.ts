import { getRemainingOre, invoiceKindRules } from '@brf/contract/core/billing';
import { getAssociationDate } from '../../core/associations/read-association.ts';
import {
  publishInvoiceChange,
  type InvoiceRow,
} from '../../core/billing/invoices/invoice-events.ts';
import {
  getInvoiceForUpdate,
  requestPayout,
  voidInvoice,
} from '../../core/billing/invoices/invoices.ts';
import { saveAllocations } from '../../core/billing/ledger/allocations.ts';
import { postProviderPayment } from '../../core/billing/ledger/provider-entries.ts';
import { callProvider } from '../../core/billing/payees/payees.ts';
import { findProviderPayment, type PaymentRow } from '../../core/billing/payments.ts';
import { recordPaymentFee } from '../../core/billing/provider-fees.ts';
import {
  markPaymentSucceeded,
  recordPaymentFailure,
  refundSurplusPayment,
} from '../../core/billing/provider-payments.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { ProviderPayment } from '../../integrations/payment-provider/payment-provider.ts';
import { fulfilments } from './fulfilments.ts';

async function applyPayment(
  transaction: Transaction,
  dependencies: Dependencies,
  invoice: InvoiceRow,
  payment: PaymentRow,
): Promise<void> {
  const postedPayment = await postProviderPayment(
    transaction,
    dependencies.clock,
    invoice,
    payment.id,
  );
  if (invoice.status !== 'open' || payment.amountOre !== getRemainingOre(invoice)) {
    return refundSurplusPayment(transaction, dependencies, invoice, payment);
  }
  const { fulfilInvoice } = fulfilments[invoice.kind];
  if (fulfilInvoice !== null && !(await fulfilInvoice(transaction, dependencies, invoice.id))) {
    await voidInvoice(transaction, dependencies, invoice.id);
    return refundSurplusPayment(transaction, dependencies, invoice, payment);
  }
  await saveAllocations(transaction, dependencies, [
    { payment: postedPayment, invoice, amountOre: payment.amountOre },
  ]);
  if (invoiceKindRules[invoice.kind].payoutOn === 'payment') {
    await requestPayout(transaction, dependencies, invoice.id);
  }
}

async function recordPaymentSuccess(
  dependencies: Dependencies,
  payment: PaymentRow,
  feeOre: number | null,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const invoice = await getInvoiceForUpdate(transaction, payment.invoiceId);
    const paidOn = await getAssociationDate(transaction, dependencies.clock, invoice.associationId);
    if (await markPaymentSucceeded(transaction, payment.id, paidOn)) {
      await applyPayment(transaction, dependencies, invoice, payment);
      await publishInvoiceChange(transaction, invoice);
    }
    if (feeOre !== null) {
      await recordPaymentFee(transaction, dependencies.clock, payment.id, feeOre);
    }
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
  const { status, amountOre, feeOre } = await callProvider(dependencies, (provider) =>
    provider.getPayment({ reference: providerReference, accountId: payment.providerAccountId }),
  );
  if (status === 'succeeded' && amountOre !== payment.amountOre) {
    dependencies.logger.error(
      { paymentId: payment.id, amountOre, expectedAmountOre: payment.amountOre },
      'The provider reports another amount than the payment has',
    );
    return null;
  }
  if (status === 'succeeded') {
    await recordPaymentSuccess(dependencies, payment, feeOre);
  } else if (status === 'failed') {
    await recordPaymentFailure(dependencies, payment);
  }
  return status;
}
