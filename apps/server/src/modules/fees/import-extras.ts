import { randomUUID } from 'node:crypto';
import type { ImportMode } from '@brf/contract/core/spreadsheets';
import { ApiError } from '@brf/contract/errors';
import { addMonths } from '@brf/contract/values/dates';
import { sql } from 'kysely';
import { sumAmounts } from '../../core/billing/amounts.ts';
import {
  addBillingItems,
  endBillingItems,
  isItemDue,
  type NewBillingItem,
} from '../../core/billing/items/billing-items.ts';
import { hasNotMovedOutBy } from '../../core/households/occupancy.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { assertMonthNotInvoiced, type NewFeeRate } from './fee-rates.ts';
import type { FeeFileRow } from './read-fee-file.ts';
import { feesTranslations } from './translations.ts';

export type ImportedRate = NewFeeRate & Pick<FeeFileRow, 'extras'>;

/** An amount replaces the household's recurring extra with the same name, and 0 ends it. Returns the number of changes. */
export async function importExtras(
  transaction: Transaction,
  associationId: string,
  rates: ImportedRate[],
  mode: ImportMode,
): Promise<number> {
  let changeCount = 0;
  for (const [startMonth, monthRates] of Map.groupBy(
    rates.filter(({ extras }) => extras.length > 0),
    (rate) => rate.startMonth,
  )) {
    const households = await transaction
      .selectFrom('households')
      .select(['id', 'apartmentId'])
      .where('associationId', '=', associationId)
      .where(hasNotMovedOutBy(`${startMonth}-01`))
      .orderBy('startsOn', 'desc')
      .execute();
    const householdIds = new Map(households.map(({ id, apartmentId }) => [apartmentId, id]));
    const storedItems = await transaction
      .selectFrom('billingItems')
      .selectAll()
      .where('associationId', '=', associationId)
      .where('isRecurring', '=', true)
      .where(isItemDue(sql<string>`greatest(start_month, ${startMonth})`))
      .execute();
    const storedByKey = Map.groupBy(
      storedItems,
      ({ householdId, description }) => `${householdId} ${description}`,
    );
    const contractKeys = new Set(
      storedItems
        .filter(({ source }) => source === 'space')
        .map(({ householdId, account }) => `${householdId} ${account}`),
    );

    const changes = monthRates.flatMap(({ apartment, extras }) =>
      extras.flatMap(({ name, amountOre }) => {
        const householdId = householdIds.get(apartment.id);
        const description = feesTranslations.sv.extras[name];
        const replacedItems = storedByKey.get(`${householdId} ${description}`) ?? [];
        if (householdId === undefined || sumAmounts(replacedItems) === amountOre) {
          return [];
        }
        const account = name === 'parking' || name === 'garage' ? 'parking' : 'extras';
        const isSpace = account === 'parking' || name === 'storage';
        if (isSpace && amountOre > 0 && contractKeys.has(`${householdId} ${account}`)) {
          const { apartmentNumber } = apartment;
          throw new ApiError('FEE_EXTRA_HAS_CONTRACT', { apartmentNumber });
        }
        assertMonthNotInvoiced(apartment, startMonth);
        const item: NewBillingItem = {
          id: randomUUID(),
          associationId,
          householdId,
          description,
          amountOre,
          startMonth,
          account,
        };
        return [{ item, replacedItems }];
      }),
    );
    changeCount += changes.length;
    if (mode === 'save') {
      await endBillingItems(
        transaction,
        changes.flatMap(({ replacedItems }) => replacedItems.map(({ id }) => id)),
        addMonths(startMonth, -1),
      );
      await addBillingItems(
        transaction,
        changes.map(({ item }) => item).filter(({ amountOre }) => amountOre > 0),
      );
    }
  }
  return changeCount;
}
