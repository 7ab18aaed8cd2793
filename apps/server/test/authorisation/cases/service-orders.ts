import * as orders from '@brf/contract/modules/service-orders';
import { setTestModuleEnabled, type TestResident } from '../../factories/members.ts';
import { createServiceOrderInput, invoiceTestOrder } from '../../factories/service-orders.ts';
import { createTestService, createTestSupplier } from '../../factories/suppliers.ts';
import { defineCase } from '../authorisation-case.ts';

async function createInput({ association, apiClient }: TestResident) {
  const supplier = await createTestSupplier(association);
  const input = createServiceOrderInput(await createTestService(association, supplier.id));
  await apiClient.callEndpoint(orders.createServiceOrderEndpoint, input);
  return { ...input, orderId: input.id, expectedPayOre: 50_000 };
}

async function createDisputeInput({ association, apiClient }: TestResident) {
  const supplier = await createTestSupplier(association);
  const input = createServiceOrderInput(await createTestService(association, supplier.id), {
    preferredDate: '2027-02-01',
  });
  await apiClient.callEndpoint(orders.createServiceOrderEndpoint, input);
  await invoiceTestOrder(supplier, input.id);
  return { orderId: input.id, message: 'Nobody came' };
}

const payerCase = {
  access: 'payer',
  isPrivate: true,
  prepareCaller: ({ association }: TestResident) =>
    setTestModuleEnabled(association.admin, 'service-orders', true),
} as const;
const household = { access: 'household', module: 'service-orders' } as const;
const orderCase = { ...household, createInput, isPrivate: true };

export const cases = [
  defineCase(orders.listServiceSuppliersEndpoint, household),
  defineCase(orders.getServiceOfferEndpoint, { ...household, createInput }),
  defineCase(orders.listServiceOrdersEndpoint, { access: 'payer' }),
  defineCase(orders.createServiceOrderEndpoint, orderCase),
  defineCase(orders.getServiceOrderEndpoint, { ...payerCase, createInput }),
  defineCase(orders.disputeServiceOrderEndpoint, { ...payerCase, createInput: createDisputeInput }),
  defineCase(orders.acceptQuoteEndpoint, orderCase),
  defineCase(orders.cancelServiceOrderEndpoint, orderCase),
  defineCase(orders.endServiceSeriesEndpoint, orderCase),
];
