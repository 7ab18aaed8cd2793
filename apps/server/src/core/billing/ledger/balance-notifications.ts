import { statementLink, type EntryType } from '@brf/contract/core/ledger';
import type { Language } from '@brf/contract/values/fields';
import { formatAmount } from '@brf/contract/values/money';
import { sql, type RawBuilder } from 'kysely';
import type { DatabaseDependencies } from '../../../dependencies.ts';
import { formatDate } from '../../../infrastructure/calendar.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { matchAnyId } from '../../../infrastructure/database/match-any-id.ts';
import { getAssociationDate } from '../../associations/read-association.ts';
import { replaceNotices } from '../../delivery/deliver-notices.ts';
import { createPlainContent, type Notice } from '../../delivery/notice.ts';
import { publishBulkInvoiceChange } from '../invoices/invoice-events.ts';
import { ledgerTranslations } from './translations.ts';

/** What the enclosing query's `households` row owes. */
export function selectBalanceOre(): RawBuilder<number> {
  return sql`(
    select coalesce(sum(amount_ore), 0)::bigint from journal_lines
    where household_id = households.id
  )`;
}

export function formatBalance(balanceOre: number, language: Language): string {
  const texts = ledgerTranslations[language];
  return balanceOre < 0
    ? texts.formatCredit(formatAmount(-balanceOre))
    : texts.formatDebt(formatAmount(balanceOre));
}

/** Notifies households of a correction of `type`, and of their new balance. */
export async function announceCorrection(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  associationId: string,
  householdIds: (string | null)[],
  type: EntryType,
): Promise<void> {
  const households = await transaction
    .selectFrom('households')
    .select(['id', selectBalanceOre().as('balanceOre')])
    .where('id', '=', matchAnyId(householdIds.filter((id) => id !== null)))
    .execute();
  const today = await getAssociationDate(transaction, dependencies.clock, associationId);
  const notices = households.map(({ id: householdId, balanceOre }): Notice => {
    const content = createPlainContent((language) => ({
      title: ledgerTranslations[language].balanceChanged,
      body: `${ledgerTranslations[language].entryTypes[type]}. ${formatBalance(balanceOre, language)}.`,
    }));
    return {
      ...content,
      // The balance can change before the letter is printed.
      letter: { ...content.letter, subtitle: formatDate(today, 'sv') },
      associationId,
      sourceId: householdId,
      addressees: { householdIds: [householdId], to: 'payers' },
      permission: 'manage_finance',
      category: 'payments',
      path: statementLink.buildPath({}),
    };
  });
  await replaceNotices(transaction, dependencies, associationId, notices);
  await publishBulkInvoiceChange(transaction, associationId);
}
