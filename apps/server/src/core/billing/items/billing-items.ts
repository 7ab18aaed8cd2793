import { randomUUID } from 'node:crypto';
import type { LedgerAccount } from '@brf/contract/core/ledger';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import { splitIntoBatches } from '../../../infrastructure/database/batches.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { matchAnyId } from '../../../infrastructure/database/match-any-id.ts';
import type { QueryValue } from '../../../infrastructure/database/precompile-query.ts';
import type { DB } from '../../../infrastructure/database/schema.generated.ts';
import { publishChange } from '../../../infrastructure/realtime/publish.ts';
import type { AssociationDay } from '../../associations/local-date.ts';
import { sumAmounts } from '../amounts.ts';
import { billingTranslations } from '../translations.ts';

export type NewBillingItem = Insertable<DB['billingItems']>;

/** True if the enclosing query's `billing_items` row belongs on a notice for `month`. */
export function isItemDue(month: QueryValue<string>): RawBuilder<boolean> {
  return sql`(invoice_id is null and start_month <= ${month} and (end_month is null or end_month >= ${month}))`;
}

export async function addBillingItems(
  transaction: Transaction,
  items: NewBillingItem[],
): Promise<void> {
  for (const batch of splitIntoBatches(items)) {
    await transaction.insertInto('billingItems').values(batch).execute();
  }
}

/** `endMonth` is the last month that the recurring items are billed for. */
export async function endBillingItems(
  transaction: Transaction,
  itemIds: string[],
  endMonth: string,
): Promise<void> {
  await transaction
    .updateTable('billingItems')
    .set({ endMonth })
    .where('id', '=', matchAnyId(itemIds))
    .execute();
}

export async function markItemsBilled(
  transaction: Transaction,
  invoices: { id: string; itemIds: string[] }[],
): Promise<void> {
  await sql`
    update billing_items set invoice_id = billed.invoice_id
    from unnest(
      ${invoices.flatMap(({ itemIds }) => itemIds)}::uuid[],
      ${invoices.flatMap(({ id, itemIds }) => itemIds.map(() => id))}::uuid[]
    ) billed (item_id, invoice_id)
    where id = item_id and not is_recurring
  `.execute(transaction);
}

export interface ComputedItem {
  householdId: string;
  sourceKey: string;
  account: LedgerAccount;
  description: string;
  amountOre: number;
  /** The first notice that can have the item. The default is the next one. */
  startMonth?: string;
}

type ComputedSource = 'meter' | 'interest' | 'sublet' | 'apartment_transfer';

/** Replaces the unbilled items of `source` with what `expectedItems` add to the billed ones, so nothing is billed twice. */
export async function syncComputedItems(
  transaction: Transaction,
  { associationId, today }: AssociationDay,
  source: ComputedSource,
  expectedItems: ComputedItem[],
): Promise<void> {
  await transaction
    .deleteFrom('billingItems')
    .where('associationId', '=', associationId)
    .where('source', '=', source)
    .where('invoiceId', 'is', null)
    .execute();
  const billedItems = await transaction
    .selectFrom('billingItems')
    .select(['householdId', 'sourceKey', 'amountOre'])
    .where('associationId', '=', associationId)
    .where('source', '=', source)
    .where(
      'sourceKey',
      '=',
      sql<string>`any(${[...new Set(expectedItems.map(({ sourceKey }) => sourceKey))]})`,
    )
    .execute();
  const billedByKey = Map.groupBy(
    billedItems,
    ({ householdId, sourceKey }) => `${householdId} ${sourceKey}`,
  );
  const currentMonth = today.slice(0, 7);
  const items = expectedItems.map((item) => {
    const billed = billedByKey.get(`${item.householdId} ${item.sourceKey}`) ?? [];
    return {
      ...item,
      id: randomUUID(),
      associationId,
      source,
      isRecurring: false,
      startMonth: billed.length === 0 ? (item.startMonth ?? currentMonth) : currentMonth,
      amountOre: item.amountOre - sumAmounts(billed),
      description:
        billed.length === 0
          ? item.description
          : `${billingTranslations.sv.adjustment}: ${item.description}`,
    };
  });
  await addBillingItems(
    transaction,
    items.filter(({ amountOre }) => amountOre !== 0),
  );
  await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'fees' });
}
