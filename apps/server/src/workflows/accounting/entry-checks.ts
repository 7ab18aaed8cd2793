import { invoiceKindRules } from '@brf/contract/core/billing';
import { ApiError } from '@brf/contract/errors';
import { formatAmount } from '@brf/contract/values/money';
import { type InvoiceRow } from '../../core/billing/invoices/invoice-events.ts';
import { getInvoiceForUpdate } from '../../core/billing/invoices/invoices.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';

export async function getBankInvoiceForUpdate(
  transaction: Transaction,
  actor: MemberActor,
  invoiceId: string,
): Promise<InvoiceRow> {
  const invoice = await getInvoiceForUpdate(transaction, invoiceId);
  if (invoice.payeeId !== actor.associationId) {
    throw new ApiError('NOT_FOUND', { invoiceId });
  }
  if (!invoiceKindRules[invoice.kind].isPayableByBank) {
    throw new ApiError('INVOICE_NOT_PAYABLE_BY_BANK', { invoiceId, kind: invoice.kind });
  }
  return invoice;
}

export function assertOpen({ id, status }: InvoiceRow): void {
  if (status !== 'open') {
    throw new ApiError('INVOICE_NOT_OPEN', { invoiceId: id, status });
  }
}

export function assertAvailable(amountOre: number, availableOre: number): void {
  if (amountOre > availableOre) {
    throw new ApiError('AMOUNT_EXCEEDS_AVAILABLE', { maxAmount: formatAmount(availableOre) });
  }
}
