import type { LedgerAccount } from '@brf/contract/core/ledger';
import { sumAmounts } from '../amounts.ts';
import type { InvoiceRow } from '../invoices/invoice-events.ts';
import type { JournalLine, NewJournalEntry } from './journal.ts';

export interface RevenueLine {
  account: LedgerAccount;
  amountOre: number;
}

/** False for a purchase from a neighbour or a supplier, which stays outside the journal. */
export function isAssociationInvoice({
  payeeId,
  associationId,
}: Pick<InvoiceRow, 'payeeId' | 'associationId'>): boolean {
  return payeeId === associationId;
}

/** Returns the household whose balance includes `invoice`. One member's invoice and a booking are in none. */
export function getDebtorHouseholdId({
  ocr,
  buyerMembershipId,
  householdId,
}: InvoiceRow): string | null {
  return ocr !== null && buyerMembershipId === null ? householdId : null;
}

/** Splits `totalOre` in proportion to `lines`. The parts total `totalOre` exactly. */
export function splitProportionally(lines: RevenueLine[], totalOre: number): RevenueLine[] {
  const getCumulativeOre = (lineCount: number): number =>
    Math.round(totalOre * (sumAmounts(lines.slice(0, lineCount)) / sumAmounts(lines)));
  return lines.map(({ account }, index) => ({
    account,
    amountOre: getCumulativeOre(index + 1) - getCumulativeOre(index),
  }));
}

/** `revenue` is negative for a credit note. A later month's revenue waits in prepaid income until that month. */
export function createRevenueEntries(
  invoice: InvoiceRow,
  revenue: RevenueLine[],
  today: string,
  fields: Pick<NewJournalEntry, 'type' | 'note'>,
): NewJournalEntry[] {
  const amountOre = sumAmounts(revenue);
  const entry = { invoiceId: invoice.id, amountOre };
  const receivable: JournalLine = {
    account: 'receivables',
    amountOre,
    householdId: getDebtorHouseholdId(invoice),
  };
  const revenueLines = revenue
    .filter((line) => line.amountOre !== 0)
    .map((line) => ({ account: line.account, amountOre: -line.amountOre }));
  const earnedOn = `${invoice.month}-01`;
  if (!invoice.isRecurring || earnedOn <= today || fields.type === 'write_off') {
    return [{ ...entry, ...fields, lines: [receivable, ...revenueLines] }];
  }
  return [
    { ...entry, ...fields, lines: [receivable, { account: 'prepaid', amountOre: -amountOre }] },
    {
      ...entry,
      type: 'accrual',
      date: earnedOn,
      lines: [{ account: 'prepaid', amountOre }, ...revenueLines],
    },
  ];
}
