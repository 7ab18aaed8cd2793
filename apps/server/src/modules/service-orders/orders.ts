import { ApiError } from '@brf/contract/errors';
import { OPEN_SERVICE_STATUSES } from '@brf/contract/modules/service-orders';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { getInvoiceForUpdate } from '../../core/billing/invoices/invoices.ts';
import { addMilliseconds, DAY_MS } from '../../infrastructure/clock.ts';
import {
  acquireTransactionLock,
  type Database,
  type Transaction,
} from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';

const DISPUTE_ANSWER_PERIOD_MS = 14 * DAY_MS;

export interface ServiceOrderRow extends Selectable<DB['serviceOrders']> {
  userId: string;
  timeZone: string;
  supplierName: string;
  supplierPhone: string;
  supplierEmail: string;
  isVatRegistered: boolean;
  payeeId: string;
}

/** A resident can access only the membership's orders, and a supplier only its own. */
export type OrderParty = { membershipId: string } | { supplierId: string };

type JoinedTable = 'serviceOrders' | 'memberships' | 'associations' | 'suppliers';

/** From its date, accepted work may have been carried out, so only the supplier can cancel it. */
export function canResidentCancel(order: ServiceOrderRow, today: string): boolean {
  return order.status === 'accepted'
    ? order.preferredDate > today
    : OPEN_SERVICE_STATUSES.includes(order.status);
}

/** An invoice that the supplier has upheld cannot be disputed again. */
export function canResidentDispute({ status, disputedAt }: ServiceOrderRow): boolean {
  return status === 'done' && disputedAt === null;
}

/** Null unless a dispute waits for the supplier. */
export function getAnswerDueAt({ status, disputedAt }: ServiceOrderRow): Date | null {
  return status === 'disputed' && disputedAt !== null
    ? addMilliseconds(disputedAt, DISPUTE_ANSWER_PERIOD_MS)
    : null;
}

export function selectServiceOrders(
  database: Database,
): SelectQueryBuilder<DB, JoinedTable, ServiceOrderRow> {
  return database
    .selectFrom('serviceOrders')
    .innerJoin('memberships', 'memberships.id', 'serviceOrders.membershipId')
    .innerJoin('associations', 'associations.id', 'serviceOrders.associationId')
    .innerJoin('suppliers', 'suppliers.id', 'serviceOrders.supplierId')
    .selectAll('serviceOrders')
    .select(['memberships.userId', 'associations.timeZone'])
    .select(['suppliers.name as supplierName', 'suppliers.phone as supplierPhone'])
    .select(['suppliers.email as supplierEmail', 'suppliers.payeeId', 'isVatRegistered']);
}

export function getServiceOrderRow(
  database: Database,
  party: OrderParty,
  orderId: string,
): Promise<ServiceOrderRow> {
  const query = selectServiceOrders(database).where('serviceOrders.id', '=', orderId);
  const partyQuery =
    'membershipId' in party
      ? query.where('membershipId', '=', party.membershipId).where('isSent', '=', true)
      : query.where('supplierId', '=', party.supplierId);
  return partyQuery.executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { orderId }));
}

/** One lock covers all of a user's orders and series, because they share the yearly limit. */
export async function lockUserOrders(transaction: Transaction, userId: string): Promise<void> {
  await acquireTransactionLock(transaction, `service-orders:${userId}`);
}

/** Also locks the order's invoice, which is the only lock that settlement holds. */
export async function lockServiceOrder(
  transaction: Transaction,
  party: OrderParty,
  orderId: string,
): Promise<ServiceOrderRow> {
  const { userId } = await getServiceOrderRow(transaction, party, orderId);
  await lockUserOrders(transaction, userId);
  const { invoiceId } = await getServiceOrderRow(transaction, party, orderId);
  if (invoiceId !== null) {
    await getInvoiceForUpdate(transaction, invoiceId);
  }
  return getServiceOrderRow(transaction, party, orderId);
}

export async function publishServiceOrderChange(
  transaction: Transaction,
  { membershipId }: { membershipId: string },
): Promise<void> {
  await publishChange(transaction, { membershipId, topic: 'service-orders' });
}
