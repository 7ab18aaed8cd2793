import type { getGroceryOrderEndpoint } from '@brf/contract/modules/groceries';
import type { EndpointResult } from '@brf/contract/protocol/endpoint';
import { listOrderMessages } from '../../../core/suppliers/order-messages.ts';
import type { DatabaseDependencies } from '../../../dependencies.ts';
import { canResidentDispute } from './dispute-order.ts';
import type { GroceryOrderRow } from './orders.ts';

export async function createOrderResult(
  { database, clock }: DatabaseDependencies,
  order: GroceryOrderRow,
): Promise<EndpointResult<typeof getGroceryOrderEndpoint>> {
  return {
    ...order,
    messages: await listOrderMessages(database, order),
    canDispute: canResidentDispute(order, clock.now()),
  };
}
