import { ApiError } from '@brf/contract/errors';
import type { GroceryOrder } from '@brf/contract/modules/groceries';
import type { Page } from '@brf/contract/protocol/pagination';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import {
  selectInvoiceRefunds,
  type InvoiceRefunds,
} from '../../../core/billing/invoices/invoice-refunds.ts';
import { getInvoiceForUpdate } from '../../../core/billing/invoices/invoices.ts';
import type { Database, Transaction } from '../../../infrastructure/database/database.ts';
import { fetchPage } from '../../../infrastructure/database/pagination.ts';
import type { DB } from '../../../infrastructure/database/schema.generated.ts';
import { publishChange } from '../../../infrastructure/realtime/publish.ts';

interface OrderSummaryRow extends Selectable<DB['groceryOrders']> {
  totalOre: number;
  refundedOre: number;
}

export interface GroceryOrderRow extends OrderSummaryRow {
  storeName: string;
  storePhone: string;
  storeEmail: string;
  refunds: InvoiceRefunds;
  timeZone: string;
  items: GroceryOrder['items'];
}

/** A resident can access only the membership's orders, and a store only its own paid ones. */
type OrderParty = { membershipId: string } | { supplierId: string };

function selectOrders(
  database: Database,
  party: OrderParty,
): SelectQueryBuilder<DB, 'groceryOrders' | 'invoices', OrderSummaryRow> {
  const query = database
    .selectFrom('groceryOrders')
    .innerJoin('invoices', 'invoices.id', 'groceryOrders.invoiceId')
    .selectAll('groceryOrders')
    .select(['invoices.amountOre as totalOre', 'invoices.refundedOre']);
  return 'membershipId' in party
    ? query.where('membershipId', '=', party.membershipId)
    : query.where('supplierId', '=', party.supplierId).where('placedAt', 'is not', null);
}

export function listGroceryOrders(
  database: Database,
  party: OrderParty,
  cursor: string | undefined,
): Promise<Page<OrderSummaryRow>> {
  return fetchPage(selectOrders(database, party), {
    orderBy: ['groceryOrders.createdAt', 'groceryOrders.id'],
    direction: 'desc',
    cursor,
  });
}

export function getGroceryOrder(
  database: Database,
  party: OrderParty,
  orderId: string,
): Promise<GroceryOrderRow> {
  const items = database
    .selectFrom('groceryOrderItems')
    .select(['sku', 'name', 'quantity', 'missingQuantity', 'priceOre'])
    .where('orderId', '=', orderId)
    .orderBy('name');
  return selectOrders(database, party)
    .innerJoin('suppliers', 'suppliers.id', 'groceryOrders.supplierId')
    .innerJoin('associations', 'associations.id', 'groceryOrders.associationId')
    .select(['suppliers.name as storeName', 'timeZone', jsonArrayFrom(items).as('items')])
    .select(['suppliers.phone as storePhone', 'suppliers.email as storeEmail'])
    .select(selectInvoiceRefunds('groceryOrders.invoiceId').as('refunds'))
    .where('groceryOrders.id', '=', orderId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { orderId }));
}

/** The invoice's row lock guards the order too, so that updates and settlement share one lock. */
export async function lockGroceryOrder(
  transaction: Transaction,
  party: OrderParty,
  orderId: string,
): Promise<GroceryOrderRow> {
  const { invoiceId } = await getGroceryOrder(transaction, party, orderId);
  await getInvoiceForUpdate(transaction, invoiceId);
  return getGroceryOrder(transaction, party, orderId);
}

export async function publishGroceryOrderChange(
  transaction: Transaction,
  { membershipId }: { membershipId: string },
): Promise<void> {
  await publishChange(transaction, { membershipId, topic: 'grocery-orders' });
}
