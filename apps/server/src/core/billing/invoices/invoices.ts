import { randomUUID } from 'node:crypto';
import { invoiceAmountOreSchema } from '@brf/contract/core/billing';
import { ApiError } from '@brf/contract/errors';
import { sql } from 'kysely';
import type { DatabaseDependencies } from '../../../dependencies.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import {
  cancelPendingPayments,
  listAcceptedProviderPayments,
  type PaymentRow,
} from '../payments.ts';
import {
  findPayout,
  getRefundableOre,
  reducePayout,
  requestTransfer,
} from '../transfers/transfers.ts';
import { publishInvoiceChange, type InvoiceRow } from './invoice-events.ts';
import {
  insertInvoices,
  sumAmounts,
  type InvoiceDraft,
  type InvoiceIssuer,
} from './issue-invoices.ts';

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

/** Records on a locked invoice that `amountOre` of `payment` is refunded, and takes it from the payee. */
export async function creditInvoice(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  payment: PaymentRow,
  amountOre: number,
): Promise<void> {
  const refundedOre = sql<number>`refunded_ore + ${amountOre}`;
  await transaction
    .updateTable('invoices')
    .set({
      refundedOre,
      status: sql`case when ${refundedOre} = amount_ore then 'refunded' else status end`,
    })
    .where('id', '=', payment.invoiceId)
    .execute();
  await reducePayout(transaction, dependencies, payment, amountOre);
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
      await creditInvoice(transaction, dependencies, payment, amountOre);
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
  await voidInvoice(transaction, dependencies, invoiceId);
  await refundInvoice(transaction, dependencies, invoiceId, Infinity);
}

/** Sends the payee what was paid through the provider, net of refunds. It is idempotent. */
export async function requestPayout(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  invoiceId: string,
): Promise<void> {
  await getInvoiceForUpdate(transaction, invoiceId);
  for (const payment of await listAcceptedProviderPayments(transaction, invoiceId)) {
    const amountOre = await getRefundableOre(transaction, payment);
    if (amountOre > 0 && (await findPayout(transaction, payment.id)) === undefined) {
      await requestTransfer(transaction, dependencies, payment, { kind: 'payout', amountOre });
    }
  }
}
