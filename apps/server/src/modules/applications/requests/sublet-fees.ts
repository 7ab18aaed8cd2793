import { addMonths } from '@brf/contract/values/dates';
import { sql, type NotNull } from 'kysely';
import type { AssociationDay } from '../../../core/associations/local-date.ts';
import { syncComputedItems, type ComputedItem } from '../../../core/billing/items/billing-items.ts';
import { lockLedger } from '../../../core/billing/ledger/journal.ts';
import { formatMonth } from '../../../infrastructure/calendar.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import {
  computeMonthlySubletFee,
  getPriceBaseAmount,
  listPriceBaseAmounts,
} from '../price-base-amounts.ts';
import { applicationsTranslations } from '../translations.ts';

function createFeeItem(householdId: string, month: string, amountOre: number): ComputedItem {
  return {
    householdId,
    sourceKey: month,
    startMonth: month,
    account: 'charges',
    description: `${applicationsTranslations.sv.subletFee} ${formatMonth(month, 'sv')}`,
    amountOre,
  };
}

/** Each calendar month that an approved sublet touches is billed once per household, on that month's notice. */
export async function syncSubletFees(transaction: Transaction, day: AssociationDay): Promise<void> {
  const { associationId } = day;
  await lockLedger(transaction, associationId);
  const priceBaseAmounts = await listPriceBaseAmounts(transaction);
  const billedItems = await transaction
    .selectFrom('billingItems')
    .select(['householdId', 'sourceKey as month'])
    .where('associationId', '=', associationId)
    .where('source', '=', 'sublet')
    .$narrowType<{ month: NotNull }>()
    .execute();
  const applications = await transaction
    .selectFrom('applications')
    .innerJoin('households', 'households.id', 'applications.subletId')
    .select(['householdId', 'firstDay', 'subletFeePercent'])
    .select(sql<string>`least(last_day, ends_on - 1)`.as('lastDay'))
    .where('applications.associationId', '=', associationId)
    .where('status', '=', 'approved')
    .where('subletFeePercent', '>', 0)
    .whereRef('firstDay', '<', 'endsOn')
    .execute();

  // A billed month that no sublet covers any longer keeps this amount, and is credited.
  const items = billedItems.map(({ householdId, month }) => createFeeItem(householdId, month, 0));
  for (const { householdId, firstDay, lastDay, subletFeePercent } of applications) {
    for (
      let month = firstDay.slice(0, 7);
      month <= lastDay.slice(0, 7);
      month = addMonths(month, 1)
    ) {
      const priceBaseAmount = getPriceBaseAmount(priceBaseAmounts, month);
      items.push(
        createFeeItem(
          householdId,
          month,
          computeMonthlySubletFee(priceBaseAmount, subletFeePercent),
        ),
      );
    }
  }
  const itemsByKey = new Map(items.map((item) => [`${item.householdId} ${item.sourceKey}`, item]));
  await syncComputedItems(transaction, day, 'sublet', [...itemsByKey.values()]);
}
