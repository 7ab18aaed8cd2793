import { sql } from 'kysely';
import type { LedgerPayment } from '../../core/billing/ledger/allocations.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { selectHouseholdAccounts, type AccountRow } from './household-accounts.ts';

const MAX_SUGGESTION_COUNT = 3;

/** Banks write names in capitals, and often without diacritics. */
function splitWords(text: string): string[] {
  return (
    text
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .toLowerCase()
      .match(/\p{L}{2,}|\d+/gu) ?? []
  );
}

function scoreAccount(
  account: AccountRow & { openAmountsOre: number[] },
  words: Set<string>,
  amountOre: number,
): number {
  const nameWordCount = Math.max(
    0,
    ...account.names.map((name) => splitWords(name).filter((word) => words.has(word)).length),
  );
  const hasNumber = words.has(account.apartmentNumber) || words.has(account.normalisedNumber);
  return (
    2 * nameWordCount +
    3 * Number(hasNumber) +
    Number(words.has(account.nationalApartmentNumber)) +
    Number(account.openAmountsOre.includes(amountOre))
  );
}

/** Ranks households by the names, the apartment number and the amount in `payment`. A related invoice or payment comes first. */
export async function suggestHouseholds(
  database: Database,
  payment: LedgerPayment,
): Promise<AccountRow[]> {
  const accounts = await selectHouseholdAccounts(database, payment.associationId)
    .select([
      sql<number[]>`array(
        select amount_ore - credited_ore - paid_ore from invoices
        where household_id = households.id and status = 'open' and payee_id = households.association_id
      )`.as('openAmountsOre'),
      sql<boolean | null>`households.id in (
        (select household_id from invoices where id = ${payment.invoiceId}),
        (select household_id from payments where id = ${payment.matchingPaymentId})
      )`.as('isRelated'),
    ])
    .orderBy('startsOn', 'desc')
    .execute();
  const words = new Set(splitWords(`${payment.payerName} ${payment.reference}`));
  return accounts
    .map((account) => ({
      account,
      score: account.isRelated ? Infinity : scoreAccount(account, words, payment.unallocatedOre),
    }))
    .filter(({ score }) => score > 0)
    .toSorted((first, second) => second.score - first.score)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ account }) => account);
}
