import { randomUUID } from 'node:crypto';
import { invoiceKindRules, type InvoiceKind, type InvoiceLine } from '@brf/contract/core/billing';
import type { BillingSettings } from '@brf/contract/core/billing-settings';
import type { LedgerAccount } from '@brf/contract/core/ledger';
import type { Selectable } from 'kysely';
import type { DatabaseDependencies } from '../../../dependencies.ts';
import type { Clock } from '../../../infrastructure/clock.ts';
import { splitIntoBatches } from '../../../infrastructure/database/batches.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { matchAnyId } from '../../../infrastructure/database/match-any-id.ts';
import type { DB } from '../../../infrastructure/database/schema.generated.ts';
import type { AssociationDay } from '../../associations/local-date.ts';
import { sumAmounts } from '../amounts.ts';
import { getBillingSettings } from '../billing-settings.ts';
import { getLedgerDates, lockLedger, postEntries } from '../ledger/journal.ts';
import {
  createRevenueEntries,
  getDebtorHouseholdId,
  isAssociationInvoice,
} from '../ledger/revenue-entries.ts';
import { settleBalances } from '../ledger/settle-balances.ts';
import { getAssociationPayeeId } from '../payees/payees.ts';
import { deliverInvoices } from './deliver-invoices.ts';
import { publishBulkInvoiceChange, type InvoiceRow } from './invoice-events.ts';
import { createInvoiceOcr } from './ocr.ts';
import { computeIncludedVat, computeVat, listRevenueLines } from './vat.ts';

/** Null for the kinds whose payee is not the association. */
const defaultAccountsByKind: Record<InvoiceKind, LedgerAccount | null> = {
  fee: 'charges',
  gym: 'gym',
  booking: 'bookings',
  market: null,
  service: null,
  grocery: null,
};

export interface InvoiceIssuer {
  associationId: string;
  payeeId: string;
}

interface DraftLine extends InvoiceLine {
  account?: LedgerAccount;
  /** Selects the VAT rate. The default is the start of `recurringMonth`, or else today. */
  supplyDate?: string;
  /** The rate of a payee other than the association. */
  vatPercent?: number;
}

export interface InvoiceDraft {
  kind: InvoiceKind;
  /** Null only for a buyer without a household. */
  householdId: string | null;
  /** Null makes the invoice visible to the whole household. */
  buyerMembershipId: string | null;
  description: string;
  /** A deduction is a line with a negative amount. */
  lines: DraftLine[];
  dueDate: string;
  /** No payment can start after this time. The owning module voids the invoice. */
  expiresAt?: Date;
  /** The month that a recurring invoice covers. */
  recurringMonth?: string;
}

function createLineRows(
  { id: invoiceId, kind, lines, recurringMonth }: InvoiceDraft & { id: string },
  settings: BillingSettings,
  { associationId, today }: AssociationDay,
): Selectable<DB['invoiceLines']>[] {
  const defaultSupplyDate = recurringMonth === undefined ? today : `${recurringMonth}-01`;
  return lines.map((line, lineIndex) => {
    const { description, amountOre, vatPercent, supplyDate = defaultSupplyDate } = line;
    const account = line.account ?? defaultAccountsByKind[kind];
    const vat =
      vatPercent === undefined
        ? computeVat(settings, { account, amountOre }, supplyDate)
        : { vatPercent, vatOre: computeIncludedVat(amountOre, vatPercent) };
    return { ...vat, associationId, invoiceId, lineIndex, account, description, amountOre };
  });
}

async function postInvoices(
  transaction: Transaction,
  clock: Clock,
  associationId: string,
  invoices: InvoiceRow[],
  lines: Selectable<DB['invoiceLines']>[],
): Promise<void> {
  const { today } = await getLedgerDates(transaction, clock, associationId);
  const linesByInvoiceId = Map.groupBy(lines, ({ invoiceId }) => invoiceId);
  const entries = invoices.flatMap((invoice) => {
    const revenue = (linesByInvoiceId.get(invoice.id) ?? []).flatMap(listRevenueLines);
    return createRevenueEntries(invoice, revenue, today, {
      type: revenue[0]?.account === 'opening' ? 'opening' : 'invoice',
    });
  });
  await postEntries(transaction, clock, associationId, entries);
}

/** The payee's row stays locked until the transaction ends, so its invoice numbers have no gaps. */
export async function insertInvoices(
  transaction: Transaction,
  clock: Clock,
  { associationId, payeeId }: InvoiceIssuer,
  drafts: (InvoiceDraft & { id: string })[],
): Promise<InvoiceRow[]> {
  const isPosted = isAssociationInvoice({ associationId, payeeId });
  if (isPosted) {
    await lockLedger(transaction, associationId);
  }
  const { lastInvoiceNumber } = await transaction
    .updateTable('payees')
    .set((builder) => ({ lastInvoiceNumber: builder('lastInvoiceNumber', '+', drafts.length) }))
    .where('id', '=', payeeId)
    .returning('lastInvoiceNumber')
    .executeTakeFirstOrThrow();
  const createdAt = clock.now();
  const invoiceValues = drafts.map(({ lines, recurringMonth, ...fields }, index) => {
    const invoiceNumber = lastInvoiceNumber - drafts.length + index + 1;

    return {
      ...fields,
      associationId,
      payeeId,
      invoiceNumber,
      ocr:
        invoiceKindRules[fields.kind].isPayableByBank && fields.householdId !== null
          ? createInvoiceOcr(fields.householdId, invoiceNumber)
          : null,
      month: recurringMonth ?? fields.dueDate.slice(0, 7),
      isRecurring: recurringMonth !== undefined,
      amountOre: sumAmounts(lines),
      createdAt,
    };
  });
  const { today } = await getLedgerDates(transaction, clock, associationId);
  const settings = await getBillingSettings(transaction, associationId);
  const lineValues = drafts.flatMap((draft) =>
    createLineRows(draft, settings, { associationId, today }),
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
  if (isPosted) {
    await postInvoices(transaction, clock, associationId, invoices, lineValues);
  }
  return invoices;
}

/** Creates invoices whose payee is the association, applies their households' credit, and notifies the payers of the rest. */
export async function issueAssociationInvoices(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  associationId: string,
  drafts: (InvoiceDraft & { id?: string })[],
): Promise<void> {
  if (drafts.length === 0) {
    return;
  }
  await lockLedger(transaction, associationId);
  const payeeId = await getAssociationPayeeId(transaction, associationId);
  const invoices = await insertInvoices(
    transaction,
    dependencies.clock,
    { associationId, payeeId },
    drafts.map((draft) => ({ id: randomUUID(), ...draft })),
  );
  await settleBalances(transaction, dependencies, invoices.map(getDebtorHouseholdId));
  const openInvoices = await transaction
    .selectFrom('invoices')
    .selectAll()
    .where('id', '=', matchAnyId(invoices.map(({ id }) => id)))
    .where('status', '=', 'open')
    .execute();
  await deliverInvoices(transaction, dependencies, openInvoices, 'issuedTitle');
  await publishBulkInvoiceChange(transaction, associationId);
}
