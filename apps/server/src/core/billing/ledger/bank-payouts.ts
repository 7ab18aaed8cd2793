import { addDays } from '@brf/contract/values/dates';
import { sql, type NotNull } from 'kysely';
import type { DatabaseDependencies } from '../../../dependencies.ts';
import type { Database, Transaction } from '../../../infrastructure/database/database.ts';
import type { BankPayout } from '../../../integrations/payment-provider/payment-provider.ts';
import { selectAdjustedOre, selectRetainedOre, withdrawPayment } from './correct-payments.ts';
import { postEntries, type NewJournalEntry } from './journal.ts';

/** A bank books a payout within this many days of the date that the provider expects. */
const MATCH_DAYS = 5;

/** A bank transaction that names no invoice or household. */
interface BankCredit {
  bankTransactionId: string;
  amountOre: number;
  paidOn: string;
  payerName?: string;
  reference?: string;
  /** The treasurer has marked it as a payout, so its text does not matter. */
  isMarkedAsPayout?: boolean;
}

export interface PayoutMatch {
  providerReference: string;
  bankTransactionId: string;
}

function isSameMoney(
  credit: BankCredit,
  { amountOre, arrivedOn, descriptor }: Omit<BankPayout, 'reference' | 'status'>,
): boolean {
  const text = [credit.payerName, credit.reference].join(' ').toUpperCase();
  return (
    credit.amountOre === amountOre &&
    credit.paidOn >= addDays(arrivedOn, -MATCH_DAYS) &&
    credit.paidOn <= addDays(arrivedOn, MATCH_DAYS) &&
    (credit.isMarkedAsPayout === true || text.includes(descriptor.toUpperCase()))
  );
}

/** Pairs the payouts that have no bank transaction with `credits`, the oldest first. */
export async function findPayoutMatches(
  database: Database,
  associationId: string,
  credits: BankCredit[],
): Promise<PayoutMatch[]> {
  const payouts = await database
    .selectFrom('bankPayouts')
    .selectAll()
    .where('associationId', '=', associationId)
    .where('bankTransactionId', 'is', null)
    .where('returnedAt', 'is', null)
    .where('amountOre', '=', sql<number>`any(${credits.map(({ amountOre }) => amountOre)})`)
    .orderBy('arrivedOn')
    .execute();
  const unmatchedCredits = new Set(
    credits.toSorted((first, second) => first.paidOn.localeCompare(second.paidOn)),
  );
  const matches: PayoutMatch[] = [];
  for (const payout of payouts) {
    const credit = unmatchedCredits.values().find((candidate) => isSameMoney(candidate, payout));
    if (credit !== undefined) {
      unmatchedCredits.delete(credit);
      const { bankTransactionId } = credit;
      matches.push({ providerReference: payout.providerReference, bankTransactionId });
    }
  }
  return matches;
}

export async function savePayoutMatches(
  transaction: Transaction,
  matches: PayoutMatch[],
): Promise<void> {
  for (const { providerReference, bankTransactionId } of matches) {
    await transaction
      .updateTable('bankPayouts')
      .set({ bankTransactionId })
      .where('providerReference', '=', providerReference)
      .execute();
  }
}

/** Withdraws each imported payment that is a stored payout, which has its own entry. The caller has locked the ledger. */
export async function matchImportedPayouts(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  associationId: string,
): Promise<void> {
  const payments = await transaction
    .selectFrom('payments')
    .select(['id', 'bankTransactionId', 'amountOre', 'paidOn', 'payerName', 'reference'])
    .select(sql<boolean>`${selectAdjustedOre('provider_payout')} <> 0`.as('isMarkedAsPayout'))
    .where('associationId', '=', associationId)
    .where('bankTransactionId', 'is not', null)
    .where('householdId', 'is', null)
    .where('invoiceId', 'is', null)
    .where('isPosted', '=', true)
    .whereRef('amountOre', '=', selectRetainedOre())
    .where('amountOre', '=', (builder) =>
      builder
        .selectFrom('bankTransactions')
        .select('bankTransactions.amountOre')
        .whereRef('bankTransactions.id', '=', 'payments.bankTransactionId'),
    )
    .$narrowType<{ bankTransactionId: NotNull; paidOn: NotNull }>()
    .execute();
  const matches = await findPayoutMatches(transaction, associationId, payments);
  await savePayoutMatches(transaction, matches);
  for (const { id, bankTransactionId, paidOn } of payments) {
    if (matches.some((match) => match.bankTransactionId === bankTransactionId)) {
      await withdrawPayment(transaction, dependencies, id, { date: paidOn });
    }
  }
}

function createPayoutEntry(amountOre: number, date?: string): NewJournalEntry {
  return {
    type: 'provider_payout',
    amountOre,
    date,
    lines: [
      { account: 'bank', amountOre },
      { account: 'provider_clearing', amountOre: -amountOre },
    ],
  };
}

/** Posts a paid payout once, and reverts it once if it then fails. The caller has locked the ledger. */
export async function recordBankPayout(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  associationId: string,
  { reference: providerReference, status, ...payout }: BankPayout,
): Promise<void> {
  const { clock } = dependencies;
  const stored = await transaction
    .selectFrom('bankPayouts')
    .select(['bankTransactionId', 'returnedAt'])
    .where('providerReference', '=', providerReference)
    .executeTakeFirst();
  if (stored === undefined && status === 'paid') {
    await transaction
      .insertInto('bankPayouts')
      .values({ ...payout, associationId, providerReference })
      .execute();
    await postEntries(transaction, clock, associationId, [
      createPayoutEntry(payout.amountOre, payout.arrivedOn),
    ]);
    await matchImportedPayouts(transaction, dependencies, associationId);
  } else if (stored?.returnedAt === null && status === 'failed') {
    await transaction
      .updateTable('bankPayouts')
      .set({ returnedAt: clock.now() })
      .where('providerReference', '=', providerReference)
      .execute();
    // If the bank has booked the payout, it also reports the return, which the treasurer marks as a payout.
    if (stored.bankTransactionId === null) {
      await postEntries(transaction, clock, associationId, [createPayoutEntry(-payout.amountOre)]);
    }
  }
}
