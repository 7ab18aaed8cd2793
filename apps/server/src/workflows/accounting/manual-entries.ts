import { getRemainingOre, invoiceKindRules } from '@brf/contract/core/billing';
import { ApiError } from '@brf/contract/errors';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { formatAmount } from '@brf/contract/values/money';
import type {
  recordPaymentEndpoint,
  voidInvoiceEndpoint,
} from '@brf/contract/workflows/accounting';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import {
  publishInvoiceChange,
  type InvoiceRow,
} from '../../core/billing/invoices/invoice-events.ts';
import { getInvoiceForUpdate, voidInvoice } from '../../core/billing/invoices/invoices.ts';
import { recordReceivedPayments } from '../../core/billing/payments.ts';
import { addInvoiceToReview } from '../../core/billing/review-items.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { assertSameContent } from '../../infrastructure/write-conflicts.ts';

async function getBankInvoiceForUpdate(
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

function assertOpen({ id, status }: InvoiceRow): void {
  if (status !== 'open') {
    throw new ApiError('INVOICE_NOT_OPEN', { invoiceId: id, status });
  }
}

export async function recordManualPayment(
  dependencies: Dependencies,
  actor: MemberActor,
  payment: ParsedInput<typeof recordPaymentEndpoint>,
): Promise<void> {
  const { id, invoiceId, amountOre, paidOn } = payment;
  if (paidOn > actor.today) {
    throw new ApiError('INVALID_INPUT', { paidOn, maxDate: actor.today });
  }
  await dependencies.database.transaction().execute(async (transaction) => {
    const invoice = await getBankInvoiceForUpdate(transaction, actor, invoiceId);
    const storedPayment = await transaction
      .selectFrom('payments')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (storedPayment?.associationId === actor.associationId && storedPayment.method === 'manual') {
      assertSameContent(storedPayment, payment);
      return;
    }
    if (storedPayment !== undefined) {
      throw new ApiError('NOT_FOUND', { id });
    }
    assertOpen(invoice);
    if (amountOre > getRemainingOre(invoice)) {
      throw new ApiError('PAYMENT_EXCEEDS_REMAINDER', {
        maxAmount: formatAmount(getRemainingOre(invoice)),
      });
    }

    await recordReceivedPayments(transaction, dependencies, actor.associationId, [
      { ...payment, method: 'manual' },
    ]);
    const subject = `${invoice.invoiceNumber}, ${formatAmount(amountOre)}`;
    await recordAuditEvent(transaction, dependencies.clock, actor, 'payment_recorded', subject);
    await publishInvoiceChange(transaction, invoice);
  });
}

export async function voidInvoiceManually(
  dependencies: Dependencies,
  actor: MemberActor,
  { invoiceId, reason }: ParsedInput<typeof voidInvoiceEndpoint>,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const invoice = await getBankInvoiceForUpdate(transaction, actor, invoiceId);
    if (invoice.status === 'void') {
      return;
    }
    assertOpen(invoice);

    await voidInvoice(transaction, dependencies, invoiceId, reason);
    await addInvoiceToReview(transaction, invoice, 'invoice_void', actor.today);
    const subject = `${invoice.invoiceNumber}, ${reason}`;
    await recordAuditEvent(transaction, dependencies.clock, actor, 'invoice_voided', subject);
  });
}
