import { addDays, addMonths } from '@brf/contract/values/dates';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import {
  endRecurringItems,
  loadFirstUninvoicedMonths,
  replaceFeeExtra,
  startRecurringItems,
  type RecurringItem,
} from '../../core/billing/items/recurring-items.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { formatSpaceName, type SpaceLabel } from './space-notices.ts';

// A household owes each month on whose first day it has the space, as with the monthly fee.

export type ContractRow = Selectable<DB['spaceContracts']> &
  SpaceLabel & { monthlyPriceOre: number };

export function selectContracts(
  database: Database,
  associationId: string,
): SelectQueryBuilder<DB, 'spaceContracts' | 'spaces', ContractRow> {
  return database
    .selectFrom('spaceContracts')
    .innerJoin('spaces', 'spaces.id', 'spaceContracts.spaceId')
    .selectAll('spaceContracts')
    .select(['type', 'spaceNumber', 'monthlyPriceOre'])
    .where('spaceContracts.associationId', '=', associationId);
}

/** True for the enclosing query's `space_contracts` row unless it has ended or is cancelled. */
export function isContractOpen(today: string): RawBuilder<boolean> {
  return sql`coalesce(space_contracts.ends_on > greatest(space_contracts.starts_on, ${today}::date), true)`;
}

/** The first month whose first day is on or after `date`. */
function getFirstMonthFrom(date: string): string {
  return addMonths(addDays(date, -1).slice(0, 7), 1);
}

function createContractItem(contract: ContractRow, minMonth: string): RecurringItem {
  const { id, associationId, householdId, type, startsOn, endsOn } = contract;
  const firstMonth = getFirstMonthFrom(startsOn);
  return {
    associationId,
    householdId,
    source: 'space',
    sourceKey: id,
    account: type === 'storage' ? 'extras' : 'parking',
    description: formatSpaceName(contract, 'sv'),
    amountOre: contract.monthlyPriceOre,
    startMonth: firstMonth > minMonth ? firstMonth : minMonth,
    endMonth: endsOn === null ? null : addMonths(getFirstMonthFrom(endsOn), -1),
  };
}

/** A contract that started earlier, or that replaces a fee extra, is billed from the first notice that is not issued. */
export async function startContractBilling(
  transaction: Transaction,
  today: string,
  contracts: ContractRow[],
): Promise<void> {
  const householdIds = contracts.map(({ householdId }) => householdId);
  const getUninvoicedMonth = await loadFirstUninvoicedMonths(transaction, householdIds, today);
  const items: RecurringItem[] = [];
  for (const contract of contracts) {
    const { startsOn, replacedItemId, householdId } = contract;
    const isNew = startsOn >= today && replacedItemId === null;
    const item = createContractItem(
      contract,
      isNew ? today.slice(0, 7) : getUninvoicedMonth(householdId),
    );
    if (replacedItemId !== null) {
      await replaceFeeExtra(transaction, replacedItemId, item);
    }
    items.push(item);
  }
  await startRecurringItems(transaction, items);
}

/** `contract` has its previous end. */
export async function moveBillingEnd(
  transaction: Transaction,
  contract: ContractRow,
  endsOn: string | null,
): Promise<void> {
  const item = createContractItem(
    { ...contract, endsOn },
    getFirstMonthFrom(contract.endsOn ?? contract.startsOn),
  );
  if (contract.endsOn !== null && (endsOn === null || endsOn > contract.endsOn)) {
    await startRecurringItems(transaction, [item]);
  } else if (item.endMonth !== null) {
    await endRecurringItems(transaction, item, item.endMonth);
  }
}

/** Applies the space's current price and name from the first notice that is not issued. Returns that month. */
export async function renewContractBilling(
  transaction: Transaction,
  today: string,
  contract: ContractRow,
): Promise<string> {
  const getUninvoicedMonth = await loadFirstUninvoicedMonths(
    transaction,
    [contract.householdId],
    today,
  );
  const item = createContractItem(contract, getUninvoicedMonth(contract.householdId));
  await endRecurringItems(transaction, item, addMonths(item.startMonth, -1));
  await startRecurringItems(transaction, [item]);
  return item.startMonth;
}
