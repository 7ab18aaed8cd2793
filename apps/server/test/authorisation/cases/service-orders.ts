import * as orders from '@brf/contract/modules/service-orders';
import type { TestResident } from '../../factories/members.ts';
import { createServiceOrderInput } from '../../factories/service-orders.ts';
import { createTestService, createTestSupplier } from '../../factories/suppliers.ts';
import { defineCase } from '../authorisation-case.ts';

async function createInput({ association, apiClient }: TestResident) {
  const supplier = await createTestSupplier(association);
  const input = createServiceOrderInput(await createTestService(association, supplier.id));
  await apiClient.callEndpoint(orders.createServiceOrderEndpoint, input);
  return { ...input, orderId: input.id, expectedPayOre: 50_000 };
}

const household = { access: 'household', module: 'service-orders' } as const;
const orderCase = { ...household, createInput, isPrivate: true };

export const cases = [
  defineCase(orders.listServiceSuppliersEndpoint, household),
  defineCase(orders.getServiceOfferEndpoint, { ...household, createInput }),
  defineCase(orders.listServiceOrdersEndpoint, household),
  defineCase(orders.createServiceOrderEndpoint, orderCase),
  defineCase(orders.getServiceOrderEndpoint, orderCase),
  defineCase(orders.acceptQuoteEndpoint, orderCase),
  defineCase(orders.cancelServiceOrderEndpoint, orderCase),
  defineCase(orders.endServiceSeriesEndpoint, orderCase),
];
