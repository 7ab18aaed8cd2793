import {
  computeServicePrice,
  type PricedWork,
  type ServicePrice,
} from '@brf/contract/values/tax-deduction';
import { sql } from 'kysely';
import type { Dependencies } from '../../../dependencies.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import type { ServiceOrderRow } from '../orders.ts';

/** The user is part of the key, so entering another person's number reveals nothing about them. */
type Taxpayer = Pick<ServiceOrderRow, 'userId' | 'personalIdHash'>;

/** Prices work within what remains of the yearly limits. Hold `lockUserOrders` to rely on the result. */
export async function priceWork(
  database: Database,
  { taxDeductionPeriods }: Dependencies,
  work: PricedWork & Taxpayer,
): Promise<ServicePrice> {
  const usedOre = await database
    .selectFrom('serviceOrders')
    .innerJoin('memberships', 'memberships.id', 'serviceOrders.membershipId')
    .select([
      sql<number>`coalesce(sum(deduction_ore) filter (where deduction_type = 'rot'), 0)`.as('rot'),
      sql<number>`coalesce(sum(deduction_ore) filter (where deduction_type = 'rut'), 0)`.as('rut'),
    ])
    .where('memberships.userId', '=', work.userId)
    .where('personalIdHash', '=', work.personalIdHash)
    .where('status', 'in', ['accepted', 'done', 'disputed', 'paid'])
    .where(sql`to_char(deduction_date, 'YYYY')`, '=', work.date.slice(0, 4))
    .executeTakeFirstOrThrow();
  return computeServicePrice(taxDeductionPeriods, work, usedOre);
}

export function getStoredPrice(order: ServiceOrderRow): ServicePrice | null {
  const { grossOre, labourOre, deductionOre } = order;
  return grossOre === null
    ? null
    : { grossOre, labourOre, deductionOre, payOre: grossOre - deductionOre };
}

/** For an order that is quoted or has a fixed price. */
export function getRequiredPrice(order: ServiceOrderRow): ServicePrice {
  const price = getStoredPrice(order);
  if (price === null) {
    throw new Error(`Service order ${order.id} with status ${order.status} has no grossOre`);
  }
  return price;
}

/** Computes the deduction of the order's gross price again, for work on `date`. */
export function repriceOrder(
  database: Database,
  dependencies: Dependencies,
  order: ServiceOrderRow,
  date: string,
): Promise<ServicePrice> {
  return priceWork(database, dependencies, { ...order, ...getRequiredPrice(order), date });
}
