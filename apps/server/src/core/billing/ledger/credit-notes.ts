import { getRemainingOre } from '@brf/contract/core/billing';
import type { EntryType, LedgerAccount } from '@brf/contract/core/ledger';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { DatabaseDependencies } from '../../../dependencies.ts';
import type { Clock } from '../../../infrastructure/clock.ts';
import type { Database, Transaction } from '../../../infrastructure/database/database.ts';
import type { CreditNoteKind, DB } from '../../../infrastructure/database/schema.generated.ts';
import { takeAmounts } from '../amounts.ts';
import { publishInvoiceChange, type InvoiceRow } from '../invoices/invoice-events.ts';
import { computeIncludedVat, listRevenueLines } from '../invoices/vat.ts';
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
  /** Limits the note to the revenue of one account, and its VAT. */
  account?: LedgerAccount;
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

function selectRevenue(
  database: Database,
  invoiceId: string,
): SelectQueryBuilder<DB, 'journalEntries' | 'journalLines', RevenueLine> {
  return database
    .selectFrom('journalEntries')
    .innerJoin('journalLines', 'journalLines.entryId', 'journalEntries.id')
    .select(['account', sql<number>`-sum(journal_lines.amount_ore)::bigint`.as('amountOre')])
    .where('invoiceId', '=', invoiceId)
    .where('paymentId', 'is', null)
    .where('account', 'not in', ['receivables', 'prepaid', 'losses'])
    .groupBy('account')
    .orderBy('account');
}

/** The invoice's revenue and VAT per account, net of credit notes. */
export function listRemainingRevenue(
  database: Database,
  invoiceId: string,
): Promise<RevenueLine[]> {
  return selectRevenue(database, invoiceId).execute();
}

/** The amounts are negative. */
async function listCreditedRevenue(
  database: Database,
  invoiceId: string,
  { kind, amountOre, account }: NewCreditNote,
): Promise<RevenueLine[]> {
  if (kind === 'write_off') {
    return [{ account: 'losses', amountOre: -amountOre }];
  }
  if (account === undefined) {
    return splitProportionally(await listRemainingRevenue(database, invoiceId), -amountOre);
  }
  const line = await database
    .selectFrom('invoiceLines')
    .select('vatPercent')
    .where('invoiceId', '=', invoiceId)
    .where('account', '=', account)
    .executeTakeFirst();
  const vatPercent = line?.vatPercent ?? 0;
  const vatOre = computeIncludedVat(-amountOre, vatPercent);
  return listRevenueLines({ account, amountOre: -amountOre, vatPercent, vatOre });
}

/** Reduces a locked invoice. The caller releases what is then paid beyond its total. */
export async function saveCreditNote(
  transaction: Transaction,
  clock: Clock,
  invoice: InvoiceRow,
  { account, ...note }: NewCreditNote,
): Promise<void> {
  const { id: invoiceId, associationId } = invoice;
  const { kind, reason } = note;
  await transaction
    .insertInto('creditNotes')
    .values({ ...note, associationId, invoiceId, createdAt: clock.now() })
    .execute();
  await deriveInvoiceBalances(transaction, [invoiceId]);
  if (isAssociationInvoice(invoice)) {
    const { today } = await getLedgerDates(transaction, clock, associationId);
    const revenue = await listCreditedRevenue(transaction, invoiceId, { ...note, account });
    await postEntries(
      transaction,
      clock,
      associationId,
      createRevenueEntries(invoice, revenue, today, { type: entryTypesByKind[kind], note: reason }),
    );
  }
}

/** Reverts `amountOre` of the refund notes of a locked purchase. The caller allocates the money. */
export async function revertRefundNote(
  transaction: Transaction,
  clock: Clock,
  invoice: InvoiceRow,
  amountOre: number,
): Promise<void> {
  const { id: invoiceId, associationId } = invoice;
  await transaction
    .insertInto('creditNotes')
    .values({
      associationId,
      invoiceId,
      kind: 'refund',
      amountOre: -amountOre,
      reason: '',
      createdAt: clock.now(),
    })
    .execute();
  if (isAssociationInvoice(invoice)) {
    const { today } = await getLedgerDates(transaction, clock, associationId);
    const invoicedRevenue = await selectRevenue(transaction, invoiceId)
      .where('type', '=', 'invoice')
      .execute();
    await postEntries(
      transaction,
      clock,
      associationId,
      createRevenueEntries(invoice, splitProportionally(invoicedRevenue, amountOre), today, {
        type: 'credit',
      }),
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
