import { randomUUID } from 'node:crypto';
import { chargeOreSchema } from '@brf/contract/billing';
import { ApiError } from '@brf/contract/errors';
import { formatAmount } from '@brf/contract/money';
import type { DatabaseDependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { publishInvoiceChange, type InvoiceRow } from './invoice-events.ts';
import {
  insertInvoices,
  sumAmounts,
  type InvoiceDraft,
  type InvoiceIssuer,
} from './issue-invoices.ts';
import { cancelPendingPayments, findAcceptedProviderPayment } from './payments.ts';
import { hasPayout, requestTransfer } from './transfers.ts';

export async function createInvoice(
  transaction: Transaction,
  { clock }: DatabaseDependencies,
  draft: InvoiceIssuer & InvoiceDraft,
): Promise<{ id: string }> {
  const amountOre = sumAmounts(draft.lines);
  if (!chargeOreSchema.safeParse(amountOre).success) {
    throw new ApiError('INVOICE_AMOUNT_INVALID', { amountOre });
  }
  const id = randomUUID();
  for (const invoice of await insertInvoices(transaction, clock, draft, [{ ...draft, id }])) {
    await publishInvoiceChange(transaction, invoice);
  }
  return { id };
}

/** To avoid deadlocks, a transaction locks the invoice before its payments and the owning module's row. */
export async function getInvoiceForUpdate(
  transaction: Transaction,
  invoiceId: string,
): Promise<InvoiceRow> {
  return transaction
    .selectFrom('invoices')
    .selectAll()
    .where('id', '=', invoiceId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { invoiceId }));
}

/** Voids the invoice if it is open, and cancels its pending payment. */
export async function voidInvoice(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  invoiceId: string,
  voidReason: string | null = null,
): Promise<void> {
  const invoice = await transaction
    .updateTable('invoices')
    .set({ status: 'void', voidedAt: dependencies.clock.now(), voidReason })
    .where('id', '=', invoiceId)
    .where('status', '=', 'open')
    .returningAll()
    .executeTakeFirst();
  if (invoice !== undefined) {
    await cancelPendingPayments(transaction, dependencies, [invoiceId]);
    await publishInvoiceChange(transaction, invoice);
  }
}

/** Refunds part or all of what was paid through the provider, and reverses that part of a payout. */
export async function refundInvoice(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  invoiceId: string,
  amountOre: number,
): Promise<void> {
  if (amountOre === 0) {
    return;
  }
  const invoice = await getInvoiceForUpdate(transaction, invoiceId);
  const payment = await findAcceptedProviderPayment(transaction, invoiceId);
  const refundableOre = (payment?.amountOre ?? 0) - invoice.refundedOre;
  if (payment === undefined || amountOre > refundableOre) {
    throw new ApiError('REFUND_TOO_LARGE', { invoiceId, maxAmount: formatAmount(refundableOre) });
  }

  const refundedOre = invoice.refundedOre + amountOre;
  await transaction
    .updateTable('invoices')
    .set({ refundedOre, status: refundedOre === invoice.amountOre ? 'refunded' : 'paid' })
    .where('id', '=', invoiceId)
    .execute();
  await requestTransfer(transaction, dependencies, payment, { kind: 'refund', amountOre });
  if (await hasPayout(transaction, payment.id)) {
    await requestTransfer(transaction, dependencies, payment, {
      kind: 'payout_reversal',
      amountOre,
    });
  }
  await publishInvoiceChange(transaction, invoice);
}

/** Voids an open invoice, or refunds the rest of what was paid through the provider. It is idempotent. */
export async function voidOrRefundInvoice(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  invoiceId: string,
): Promise<void> {
  const invoice = await getInvoiceForUpdate(transaction, invoiceId);
  const payment = await findAcceptedProviderPayment(transaction, invoiceId);
  if (payment === undefined) {
    await voidInvoice(transaction, dependencies, invoiceId);
  } else {
    await refundInvoice(
      transaction,
      dependencies,
      invoiceId,
      payment.amountOre - invoice.refundedOre,
    );
  }
}

/** Sends the payee what was paid through the provider, net of refunds. It is idempotent. */
export async function requestPayout(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  invoiceId: string,
): Promise<void> {
  const invoice = await getInvoiceForUpdate(transaction, invoiceId);
  const payment = await findAcceptedProviderPayment(transaction, invoiceId);
  if (payment === undefined || (await hasPayout(transaction, payment.id))) {
    return;
  }
  const amountOre = payment.amountOre - invoice.refundedOre;
  if (amountOre > 0) {
    await requestTransfer(transaction, dependencies, payment, { kind: 'payout', amountOre });
  }
}
