import { DELETED_USER_NAME } from '@brf/contract/core/accounts';
import type { StatementRow } from '@brf/contract/core/ledger';
import { ApiError } from '@brf/contract/errors';
import type { EndpointResult, ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Page } from '@brf/contract/protocol/pagination';
import type { Known } from '@brf/contract/protocol/unknown-values';
import {
  type getHouseholdAccountEndpoint,
  type HouseholdAccount,
  type listHouseholdAccountsEndpoint,
  type listStatementEndpoint,
} from '@brf/contract/workflows/accounting/household-accounts';
import { sql, type SelectQueryBuilder } from 'kysely';
import { createHouseholdOcr } from '../../core/billing/invoices/ocr.ts';
import { selectInvoiceSummaries } from '../../core/billing/invoices/read-invoices.ts';
import { selectBalanceOre } from '../../core/billing/ledger/balance-notifications.ts';
import { getDebtorHouseholdId } from '../../core/billing/ledger/revenue-entries.ts';
import { getBankgiro, listStatement } from '../../core/billing/ledger/statement.ts';
import { getApartmentRow } from '../../core/households/apartments/apartments.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { fetchPage } from '../../infrastructure/database/pagination.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { matchSearch } from '../../infrastructure/database/search.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';

export type AccountRow = Known<HouseholdAccount> & {
  apartmentId: string;
  normalisedNumber: string;
  nationalApartmentNumber: string;
};

/** `names` has the registered owners, except a protected identity, and the members with an account. */
export function selectHouseholdAccounts(
  database: Database,
  associationId: string,
): SelectQueryBuilder<DB, 'households' | 'apartments', AccountRow> {
  const names = sql<string[]>`array(
    select name collate swedish from household_persons join persons on persons.id = person_id
    where household_id = households.id and relation = 'owner' and not is_protected
    union
    select name collate swedish from memberships join users on users.id = user_id
    where household_id = households.id and person_id is null and name not in ('', ${DELETED_USER_NAME})
    order by 1
  )`;
  return database
    .selectFrom('households')
    .innerJoin('apartments', 'apartments.id', 'households.apartmentId')
    .select([
      'households.id',
      'apartmentId',
      'apartmentNumber',
      'normalisedNumber',
      'nationalApartmentNumber',
      'startsOn',
      'endsOn',
      names.as('names'),
      selectBalanceOre().as('balanceOre'),
    ])
    .where('households.associationId', '=', associationId)
    .where('apartments.associationId', '=', associationId)
    .where('sublessorId', 'is', null);
}

/**
 * Each household's total that is posted after `date`, and no rows without `date`. Subtracting it
 * from the current balance reads only the recent journal entries.
 */
function selectLaterAmounts(
  database: Database,
  associationId: string,
  date: string | undefined,
): SelectQueryBuilder<
  DB,
  'journalEntries' | 'journalLines',
  { householdId: string | null; laterOre: number }
> {
  return database
    .selectFrom('journalEntries')
    .innerJoin('journalLines', 'journalLines.entryId', 'journalEntries.id')
    .select(['householdId', sql<number>`sum(journal_lines.amount_ore)::bigint`.as('laterOre')])
    .where('journalEntries.associationId', '=', associationId)
    .where('journalLines.associationId', '=', associationId)
    .where(date === undefined ? sql<boolean>`false` : sql<boolean>`posted_on > ${date}`)
    .groupBy('householdId');
}

export async function listHouseholdAccounts(
  { database }: Dependencies,
  actor: MemberActor,
  { apartmentId, date, filter, search, cursor }: ParsedInput<typeof listHouseholdAccountsEndpoint>,
): Promise<Page<AccountRow>> {
  const accounts = database
    .selectFrom(
      selectHouseholdAccounts(database, actor.associationId).select('isCancelled').as('accounts'),
    )
    .leftJoin(
      selectLaterAmounts(database, actor.associationId, date).as('laterAmounts'),
      'laterAmounts.householdId',
      'accounts.id',
    )
    .select([
      'id',
      'apartmentId',
      'apartmentNumber',
      'normalisedNumber',
      'nationalApartmentNumber',
      'startsOn',
      'endsOn',
      'isCancelled',
      'names',
      sql<string>`array_to_string(names, ' ')`.as('nameText'),
      sql<number>`balance_ore - coalesce(later_ore, 0)`.as('balanceOre'),
    ]);
  let query = database
    .selectFrom(accounts.as('datedAccounts'))
    .selectAll()
    .where((builder) => builder('isCancelled', '=', false).or('balanceOre', '<>', 0))
    .where((builder) => matchSearch(builder, ['apartmentNumber', 'nameText'], search));
  if (apartmentId !== undefined) {
    await getApartmentRow(database, actor, apartmentId);
    query = query.where('apartmentId', '=', apartmentId);
  }
  if (filter !== 'all') {
    query = query.where('balanceOre', filter === 'debt' ? '>' : '<', 0);
  }
  return fetchPage(query, {
    orderBy: ['normalisedNumber', 'startsOn', 'id'],
    direction: 'asc',
    cursor,
  });
}

export async function getHouseholdAccount(
  database: Database,
  actor: MemberActor,
  householdId: string,
): Promise<EndpointResult<typeof getHouseholdAccountEndpoint>> {
  const account = await selectHouseholdAccounts(database, actor.associationId)
    .select(
      sql<number>`(select greatest(sum(unallocated_ore), 0)::bigint from payments where household_id = households.id and is_posted)`.as(
        'creditOre',
      ),
    )
    .where('households.id', '=', householdId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { householdId }));
  const invoices = await selectInvoiceSummaries(database, actor)
    .where('householdId', '=', householdId)
    .where('status', '=', 'open')
    .orderBy('dueDate')
    .execute();
  return {
    ...account,
    ocr: createHouseholdOcr(householdId),
    bankgiro: await getBankgiro(database, actor.associationId),
    openInvoices: invoices.filter((invoice) => getDebtorHouseholdId(invoice) !== null),
  };
}

export async function listHouseholdStatement(
  { database }: Dependencies,
  actor: MemberActor,
  { householdId, cursor }: ParsedInput<typeof listStatementEndpoint>,
): Promise<Page<StatementRow>> {
  await selectHouseholdAccounts(database, actor.associationId)
    .where('households.id', '=', householdId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { householdId }));
  return listStatement(database, actor, { householdId }, { cursor });
}
