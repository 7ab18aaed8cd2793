import { randomUUID } from 'node:crypto';
import { invoiceKindRules, type InvoiceKind, type InvoiceLine } from '@brf/contract/core/billing';
import type { DatabaseDependencies } from '../../../dependencies.ts';
import type { Clock } from '../../../infrastructure/clock.ts';
import { splitIntoBatches } from '../../../infrastructure/database/batches.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { sendNotifications } from '../../notifications/send-notifications.ts';
import { getAssociationPayeeId } from '../payees.ts';
import {
  createAmountDueNotification,
  publishBulkInvoiceChange,
  type InvoiceRow,
} from './invoice-events.ts';
import { createOcr } from './ocr.ts';

const OCR_INVOICE_NUMBER_LENGTH = 6;

export interface InvoiceIssuer {
  associationId: string;
  payeeId: string;
}

export interface InvoiceDraft {
  kind: InvoiceKind;
  /** Null only for a buyer without a household. */
  householdId: string | null;
  /** Null makes the invoice visible to the whole household. */
  buyerMembershipId: string | null;
  description: string;
  /** A deduction is a line with a negative amount. */
  lines: InvoiceLine[];
  dueDate: string;
  /** No payment can start after this time. The owning module voids the invoice. */
  expiresAt?: Date;
  /** The month that a recurring invoice covers. */
  recurringMonth?: string;
}

export function sumAmounts(items: { amountOre: number }[]): number {
  return items.reduce((totalOre, { amountOre }) => totalOre + amountOre, 0);
}

/** The payee's row stays locked until the transaction ends, so its invoice numbers have no gaps. */
export async function insertInvoices(
  transaction: Transaction,
  clock: Clock,
  { associationId, payeeId }: InvoiceIssuer,
  drafts: (InvoiceDraft & { id: string })[],
): Promise<InvoiceRow[]> {
  const { payeeNumber, lastInvoiceNumber } = await transaction
    .updateTable('payees')
    .set((builder) => ({ lastInvoiceNumber: builder('lastInvoiceNumber', '+', drafts.length) }))
    .where('id', '=', payeeId)
    .returning(['payeeNumber', 'lastInvoiceNumber'])
    .executeTakeFirstOrThrow();
  const createdAt = clock.now();
  const invoiceValues = drafts.map(({ lines, recurringMonth, ...fields }, index) => {
    const invoiceNumber = lastInvoiceNumber - drafts.length + index + 1;
    const paddedNumber = String(invoiceNumber).padStart(OCR_INVOICE_NUMBER_LENGTH, '0');
    return {
      ...fields,
      associationId,
      payeeId,
      invoiceNumber,
      ocr: invoiceKindRules[fields.kind].isPayableByBank
        ? createOcr(`${payeeNumber}${paddedNumber}`)
        : null,
      month: recurringMonth ?? fields.dueDate.slice(0, 7),
      isRecurring: recurringMonth !== undefined,
      amountOre: sumAmounts(lines),
      createdAt,
    };
  });
  const lineValues = drafts.flatMap(({ id: invoiceId, lines }) =>
    lines.map(({ description, amountOre }, lineIndex) => ({
      associationId,
      invoiceId,
      lineIndex,
      description,
      amountOre,
    })),
  );

  const invoices: InvoiceRow[] = [];
  for (const batch of splitIntoBatches(invoiceValues)) {
    invoices.push(
      ...(await transaction.insertInto('invoices').values(batch).returningAll().execute()),
    );
  }
  for (const batch of splitIntoBatches(lineValues)) {
    await transaction.insertInto('invoiceLines').values(batch).execute();
  }
  return invoices;
}

/** Creates invoices whose payee is the association, and notifies their payers. */
export async function issueAssociationInvoices(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  associationId: string,
  drafts: (InvoiceDraft & { id?: string })[],
): Promise<void> {
  if (drafts.length === 0) {
    return;
  }
  const payeeId = await getAssociationPayeeId(transaction, associationId);
  const invoices = await insertInvoices(
    transaction,
    dependencies.clock,
    { associationId, payeeId },
    drafts.map((draft) => ({ id: randomUUID(), ...draft })),
  );
  await sendNotifications(
    transaction,
    dependencies,
    invoices.map((invoice) => createAmountDueNotification(invoice, 'issuedTitle')),
  );
  await publishBulkInvoiceChange(transaction, associationId);
}
