import type { Service } from '@brf/contract/core/suppliers';
import { ApiError } from '@brf/contract/errors';
import type { getServiceOrderEndpoint } from '@brf/contract/modules/service-orders';
import type { EndpointResult } from '@brf/contract/protocol/endpoint';
import type { Page } from '@brf/contract/protocol/pagination';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { selectInvoiceRefunds } from '../../core/billing/invoices/invoice-refunds.ts';
import { listOrderMessages } from '../../core/suppliers/order-messages.ts';
import { getAssociationSupplier, type SupplierRow } from '../../core/suppliers/read-suppliers.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { fetchPage } from '../../infrastructure/database/pagination.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { getStoredPrice, repriceOrder } from './billing/pricing.ts';
import {
  canResidentCancel,
  canResidentDispute,
  getAnswerDueAt,
  getServiceOrderRow,
  selectServiceOrders,
  type ServiceOrderRow,
} from './orders.ts';
import { findSeries } from './series/series.ts';

export type ServiceOrderResult = EndpointResult<typeof getServiceOrderEndpoint>;

export async function getOfferedService(
  database: Database,
  actor: MemberActor,
  { supplierId, serviceId }: { supplierId: string; serviceId: string },
): Promise<{ supplier: SupplierRow; service: Known<Service> }> {
  const supplier = await getAssociationSupplier(database, actor, supplierId);
  const service = supplier.services.find(({ id }) => id === serviceId);
  if (service === undefined || !supplier.isOnboarded) {
    throw new ApiError('NOT_FOUND', { serviceId });
  }
  return { supplier, service };
}

export function listServiceOrders(
  database: Database,
  actor: MemberActor,
  cursor: string | undefined,
): Promise<Page<ServiceOrderRow>> {
  const query = selectServiceOrders(database)
    .where('membershipId', '=', actor.membershipId)
    .where('isSent', '=', true);
  return fetchPage(query, {
    orderBy: ['preferredDate', 'serviceOrders.id'],
    direction: 'desc',
    cursor,
  });
}

export async function getServiceOrder(
  dependencies: Dependencies,
  actor: MemberActor,
  orderId: string,
): Promise<ServiceOrderResult> {
  const { database } = dependencies;
  const order = await getServiceOrderRow(database, actor, orderId);
  const { refunds } = await database
    .selectFrom('serviceOrders')
    .select(selectInvoiceRefunds('serviceOrders.invoiceId').as('refunds'))
    .where('id', '=', orderId)
    .executeTakeFirstOrThrow();
  return {
    ...order,
    // A quote reserves nothing, so its deduction follows the resident's other orders.
    price:
      order.status === 'quoted'
        ? await repriceOrder(database, dependencies, order, order.preferredDate)
        : getStoredPrice(order),
    isSeriesActive: (await findSeries(database, order)) !== undefined,
    canCancel: canResidentCancel(order, actor.today),
    canDispute: canResidentDispute(order),
    answerDueAt: getAnswerDueAt(order),
    messages: await listOrderMessages(database, order),
    refunds,
  };
}
