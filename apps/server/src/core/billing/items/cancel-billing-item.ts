import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { publishChange } from '../../../infrastructure/realtime/publish.ts';
import { sumAmounts } from '../amounts.ts';
import { lockLedger } from '../ledger/journal.ts';
import { billingTranslations } from '../translations.ts';
import { addBillingItems } from './billing-items.ts';

interface ItemCancellation {
  associationId: string;
  source: string;
  sourceKey: string;
  /** `Infinity` cancels all that remains. */
  maxAmountOre: number;
}

export interface CancelledItem {
  /** `removed`: no notice will have the amount. `credited`: a negative item returns it. */
  outcome: 'removed' | 'credited';
  amountOre: number;
}

/**
 * Cancels up to `maxAmountOre` of the one-off item with `source` and `sourceKey`. Returns null if
 * nothing remains, or if its invoice is void. It takes the ledger lock, so call `lockLedger` before
 * locking the item's own record.
 */
export async function cancelBillingItem(
  transaction: Transaction,
  { associationId, source, sourceKey, maxAmountOre }: ItemCancellation,
): Promise<CancelledItem | null> {
  await lockLedger(transaction, associationId);
  const rows = await transaction
    .selectFrom('billingItems')
    .leftJoin('invoices', 'invoices.id', 'billingItems.invoiceId')
    .selectAll('billingItems')
    .select('invoices.status as invoiceStatus')
    .where('billingItems.associationId', '=', associationId)
    .where('billingItems.source', '=', source)
    .where('billingItems.sourceKey', '=', sourceKey)
    .execute();
  const item = rows.find(({ amountOre }) => amountOre > 0);
  const amountOre = Math.min(maxAmountOre, sumAmounts(rows));
  if (item === undefined || item.invoiceStatus === 'void' || amountOre <= 0) {
    return null;
  }

  await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'fees' });
  if (item.invoiceId !== null) {
    // A negative item, unlike a credit note, also reverses the VAT of the item's own account.
    await addBillingItems(transaction, [
      {
        id: randomUUID(),
        associationId,
        source,
        sourceKey,
        householdId: item.householdId,
        account: item.account,
        isRecurring: false,
        startMonth: item.startMonth,
        description: `${billingTranslations.sv.adjustment}: ${item.description}`,
        amountOre: -amountOre,
      },
    ]);
    return { outcome: 'credited', amountOre };
  }

  if (amountOre === item.amountOre) {
    await transaction.deleteFrom('billingItems').where('id', '=', item.id).execute();
  } else {
    await transaction
      .updateTable('billingItems')
      .set({ amountOre: item.amountOre - amountOre })
      .where('id', '=', item.id)
      .execute();
  }
  return { outcome: 'removed', amountOre };
}
