import { randomUUID } from 'node:crypto';
import type { EntryType, LedgerAccount } from '@brf/contract/core/ledger';
import { addDays } from '@brf/contract/values/dates';
import { getLocalDate } from '../../../infrastructure/calendar.ts';
import type { Clock } from '../../../infrastructure/clock.ts';
import { splitIntoBatches } from '../../../infrastructure/database/batches.ts';
import {
  acquireTransactionLock,
  type Database,
  type Transaction,
} from '../../../infrastructure/database/database.ts';
import { sumAmounts } from '../amounts.ts';

export interface JournalLine {
  account: LedgerAccount;
  /** A debit is positive. */
  amountOre: number;
  /** The household whose balance includes the line. */
  householdId?: string | null;
}

export interface NewJournalEntry {
  type: EntryType;
  amountOre: number;
  /** The default is today. */
  date?: string;
  /** The entry is not dated before this time. */
  notBefore?: Date;
  invoiceId?: string | null;
  paymentId?: string;
  note?: string;
  lines: JournalLine[];
}

/** Serialises every change to the association's own invoices, payments and journal. */
export async function lockLedger(transaction: Transaction, associationId: string): Promise<void> {
  await acquireTransactionLock(transaction, `ledger:${associationId}`);
}

interface LedgerDates {
  timeZone: string;
  today: string;
  closedThrough: string | null;
}

export async function getLedgerDates(
  database: Database,
  clock: Clock,
  associationId: string,
): Promise<LedgerDates> {
  const { timeZone, closedThrough } = await database
    .selectFrom('associations')
    .select((builder) => [
      'timeZone',
      builder
        .selectFrom('closedPeriods')
        .select(({ fn }) => fn.max('endDate').as('endDate'))
        .where('associationId', '=', associationId)
        .as('closedThrough'),
    ])
    .where('id', '=', associationId)
    .executeTakeFirstOrThrow();
  return { timeZone, closedThrough, today: getLocalDate(clock.now(), timeZone) };
}

function getPostingDate(
  { date, notBefore }: NewJournalEntry,
  { timeZone, today, closedThrough }: LedgerDates,
): string {
  const minDates = [
    notBefore && getLocalDate(notBefore, timeZone),
    closedThrough && addDays(closedThrough, 1),
  ];
  return minDates.reduce<string>(
    (latest, minDate) => (minDate && minDate > latest ? minDate : latest),
    date ?? today,
  );
}

/** An entry that is dated in a closed period is posted on the first open day. The caller has locked the ledger. */
export async function postEntries(
  transaction: Transaction,
  clock: Clock,
  associationId: string,
  newEntries: NewJournalEntry[],
): Promise<void> {
  const unbalancedEntry = newEntries.find(({ lines }) => sumAmounts(lines) !== 0);
  if (unbalancedEntry !== undefined) {
    throw new Error(
      `The journal entry does not sum to zero: ${JSON.stringify(unbalancedEntry.lines)}`,
    );
  }
  for (const batch of splitIntoBatches(newEntries)) {
    const dates = await getLedgerDates(transaction, clock, associationId);
    const entries = batch.map((entry) => ({ ...entry, id: randomUUID() }));
    await transaction
      .insertInto('journalEntries')
      .values(
        entries.map((entry) => {
          const { id, type, amountOre, invoiceId = null, paymentId = null, note = '' } = entry;
          return {
            id,
            associationId,
            type,
            amountOre,
            invoiceId,
            paymentId,
            note,
            postedOn: getPostingDate(entry, dates),
            createdAt: clock.now(),
          };
        }),
      )
      .execute();
    await transaction
      .insertInto('journalLines')
      .values(
        entries.flatMap(({ id: entryId, lines }) =>
          lines.map(({ account, amountOre, householdId = null }, lineIndex) => ({
            associationId,
            entryId,
            lineIndex,
            account,
            amountOre,
            householdId,
          })),
        ),
      )
      .execute();
  }
}
