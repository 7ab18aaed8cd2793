import { randomUUID } from 'node:crypto';
import { invoiceAmountOreSchema } from '@brf/contract/core/billing';
import { ApiError } from '@brf/contract/errors';
import type { DatabaseDependencies } from '../../../dependencies.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { sumAmounts } from '../amounts.ts';
import { creditInvoice, getCreditableOre } from '../ledger/credit-notes.ts';
import { lockLedger } from '../ledger/journal.ts';
import { coverRefunds } from '../ledger/provider-entries.ts';
import { isAssociationInvoice } from '../ledger/revenue-entries.ts';
import { listAcceptedProviderPayments } from '../payments.ts';
import {
  findPayout,
  getRefundableOre,
  reducePayout,
  requestTransfer,
} from '../transfers/transfers.ts';
import { publishInvoiceChange, type InvoiceRow } from './invoice-events.ts';
import { insertInvoices, type InvoiceDraft, type InvoiceIssuer } from './issue-invoices.ts';

export async function createInvoice(
  transaction: Transaction,
  { clock }: DatabaseDependencies,
  draft: InvoiceIssuer & InvoiceDraft,
): Promise<{ id: string }> {
  const amountOre = sumAmounts(draft.lines);
  if (!invoiceAmountOreSchema.safeParse(amountOre).success) {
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
  const issuer = await transaction
    .selectFrom('invoices')
    .select(['associationId', 'payeeId'])
    .where('id', '=', invoiceId)
    .executeTakeFirst();
  if (issuer !== undefined && isAssociationInvoice(issuer)) {
    await lockLedger(transaction, issuer.associationId);
  }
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
  reason = '',
): Promise<void> {
  const invoice = await getInvoiceForUpdate(transaction, invoiceId);
  if (invoice.status === 'open') {
    await creditInvoice(transaction, dependencies, invoice, {
      kind: 'void',
      amountOre: getCreditableOre(invoice),
      reason,
    });
  }
}

/** Refunds `maxAmountOre`, or what remains of the payments through the provider if that is less. */
export async function refundInvoice(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  invoiceId: string,
  maxAmountOre: number,
): Promise<void> {
  const invoice = await getInvoiceForUpdate(transaction, invoiceId);
  let remainingOre = maxAmountOre;
  for (const payment of await listAcceptedProviderPayments(transaction, invoiceId)) {
    const amountOre = Math.min(remainingOre, await getRefundableOre(transaction, payment));
    if (amountOre > 0) {
      await requestTransfer(transaction, dependencies, payment, { kind: 'refund', amountOre });
      await coverRefunds(transaction, dependencies, payment, { reopensInvoice: false });
      await reducePayout(transaction, dependencies, payment, amountOre);
      remainingOre -= amountOre;
    }
  }
  await publishInvoiceChange(transaction, invoice);
}

/** Voids an open invoice, and refunds the rest of what was paid through the provider. It is idempotent. */
export async function voidOrRefundInvoice(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  invoiceId: string,
): Promise<void> {
  await refundInvoice(transaction, dependencies, invoiceId, Infinity);
  await voidInvoice(transaction, dependencies, invoiceId);
}

/** Sends the payee what the platform holds, net of refunds. A direct charge needs no payout. It is idempotent. */
export async function requestPayout(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  invoiceId: string,
): Promise<void> {
  await getInvoiceForUpdate(transaction, invoiceId);
  const payments = await listAcceptedProviderPayments(transaction, invoiceId);
  for (const payment of payments.filter(({ providerAccountId }) => providerAccountId === null)) {
    const amountOre = await getRefundableOre(transaction, payment);
    if (amountOre > 0 && (await findPayout(transaction, payment.id)) === undefined) {
      await requestTransfer(transaction, dependencies, payment, { kind: 'payout', amountOre });
    }
  }
}
