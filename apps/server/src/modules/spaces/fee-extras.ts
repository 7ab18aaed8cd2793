import { addMonths } from '@brf/contract/values/dates';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { AssociationDay } from '../../core/associations/local-date.ts';
import { isItemDue } from '../../core/billing/items/billing-items.ts';
import { hasNotMovedOutBy } from '../../core/households/occupancy.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';

export interface FeeExtra {
  id: string;
  householdId: string;
  apartmentNumber: string;
  description: string;
  amountOre: number;
}

/** The treasurer's own recurring extras that are still billed. */
export function selectFeeExtras(
  database: Database,
  { associationId, today }: AssociationDay,
): SelectQueryBuilder<DB, 'billingItems' | 'households' | 'apartments', FeeExtra> {
  return database
    .selectFrom('billingItems')
    .innerJoin('households', 'households.id', 'billingItems.householdId')
    .innerJoin('apartments', 'apartments.id', 'households.apartmentId')
    .select(['billingItems.id', 'householdId', 'apartmentNumber', 'description', 'amountOre'])
    .where('billingItems.associationId', '=', associationId)
    .where('source', 'is', null)
    .where('isRecurring', '=', true)
    .where('amountOre', '>', 0)
    .where(isItemDue(sql<string>`greatest(start_month, ${addMonths(today.slice(0, 7), 1)})`))
    .where(hasNotMovedOutBy(today))
    .orderBy('normalisedNumber')
    .orderBy('description');
}
