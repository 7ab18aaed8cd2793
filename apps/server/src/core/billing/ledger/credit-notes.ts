import { getRemainingOre } from '@brf/contract/core/billing';
import type { EntryType } from '@brf/contract/core/ledger';
import type { NotNull } from 'kysely';
import type { DatabaseDependencies } from '../../../dependencies.ts';
import type { Clock } from '../../../infrastructure/clock.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import type { CreditNoteKind } from '../../../infrastructure/database/schema.generated.ts';
import { takeAmounts } from '../amounts.ts';
import { publishInvoiceChange, type InvoiceRow } from '../invoices/invoice-events.ts';
import { cancelPendingPayments } from '../payments.ts';
import { listAllocations, releaseAllocations } from './allocations.ts';
import { deriveInvoiceBalances } from './derive-balances.ts';
import { getLedgerDates, postEntries } from './journal.ts';
import {
  createRevenueEntries,
  isAssociationInvoice,
  splitProportionally,
  type RevenueLine,
} from './revenue-entries.ts';
import { settleBalances } from './settle-balances.ts';

interface NewCreditNote {
  id?: string;
  kind: CreditNoteKind;
  amountOre: number;
  reason: string;
}

const entryTypesByKind: Record<CreditNoteKind, EntryType> = {
  credit: 'credit',
  refund: 'credit',
  void: 'void',
  write_off: 'write_off',
};

/** The part of the invoice that no credit note covers. */
export function getCreditableOre({
  status,
  amountOre,
  creditedOre,
  refundedOre,
}: InvoiceRow): number {
  return status === 'void' ? 0 : amountOre - creditedOre - refundedOre;
}

/** The split is cumulative, so that credit notes for the whole invoice reverse each line exactly. */
async function listReversedRevenue(
  transaction: Transaction,
  invoice: InvoiceRow,
  amountOre: number,
): Promise<RevenueLine[]> {
  const lines = await transaction
    .selectFrom('invoiceLines')
    .select(['account', 'amountOre'])
    .where('invoiceId', '=', invoice.id)
    .orderBy('lineIndex')
    .$narrowType<{ account: NotNull }>()
    .execute();
  const earlierOre = invoice.creditedOre + invoice.refundedOre;
  const earlierLines = splitProportionally(lines, earlierOre);
  return splitProportionally(lines, earlierOre + amountOre).map((line, index) => ({
    account: line.account,
    amountOre: (earlierLines[index]?.amountOre ?? 0) - line.amountOre,
  }));
}

/** Reduces a locked invoice. The caller releases what is then paid beyond its total. */
export async function saveCreditNote(
  transaction: Transaction,
  clock: Clock,
  invoice: InvoiceRow,
  note: NewCreditNote,
): Promise<void> {
  const { id: invoiceId, associationId } = invoice;
  const { kind, amountOre, reason } = note;
  await transaction
    .insertInto('creditNotes')
    .values({ ...note, associationId, invoiceId, createdAt: clock.now() })
    .execute();
  await deriveInvoiceBalances(transaction, [invoiceId]);
  if (isAssociationInvoice(invoice)) {
    const { today } = await getLedgerDates(transaction, clock, associationId);
    const revenue: RevenueLine[] =
      kind === 'write_off'
        ? [{ account: 'losses', amountOre: -amountOre }]
        : await listReversedRevenue(transaction, invoice, amountOre);
    await postEntries(
      transaction,
      clock,
      associationId,
      createRevenueEntries(invoice, revenue, today, { type: entryTypesByKind[kind], note: reason }),
    );
  }
}

/** Reduces a locked invoice. What is then paid beyond its total becomes the household's credit. */
export async function creditInvoice(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  invoice: InvoiceRow,
  note: NewCreditNote,
): Promise<void> {
  const { clock } = dependencies;
  const isVoid = note.kind === 'void';
  await saveCreditNote(transaction, clock, invoice, note);
  if (isVoid) {
    await transaction
      .updateTable('invoices')
      .set({ voidedAt: clock.now(), voidReason: note.reason || null })
      .where('id', '=', invoice.id)
      .execute();
  }
  const excess = takeAmounts(
    await listAllocations(transaction, 'invoices.id', invoice.id),
    note.amountOre - getRemainingOre(invoice),
  );
  await releaseAllocations(transaction, dependencies, excess, isVoid ? 'void' : 'payment');
  await settleBalances(
    transaction,
    dependencies,
    excess.map(({ payment }) => payment.householdId),
  );
  await cancelPendingPayments(transaction, dependencies, [invoice.id]);
  await publishInvoiceChange(transaction, invoice);
}
