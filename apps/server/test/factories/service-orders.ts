import { randomUUID } from 'node:crypto';
import { updateAssociationEndpoint } from '@brf/contract/core/associations';
import type { Service } from '@brf/contract/core/suppliers';
import {
  createServiceOrderEndpoint,
  disputeServiceOrderEndpoint,
  getServiceOrderEndpoint,
  listServiceOrdersEndpoint,
} from '@brf/contract/modules/service-orders';
import type { EndpointInput } from '@brf/contract/protocol/endpoint';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { createTestAssociation, createTestResident, type TestResident } from './members.ts';
import { createTestService, createTestSupplier, submitOrderPage } from './suppliers.ts';

/** One of the Swedish Tax Agency's test numbers. */
export const TEST_PERSONAL_ID_NUMBER = '198501012382';

type OrderInput = EndpointInput<typeof createServiceOrderEndpoint>;

interface OrderParties {
  resident: TestResident;
  service: Service & { supplierId: string };
}

/** Creates a resident whose association has one supplier with one service. */
export async function createServiceCustomer(fields: Partial<Known<Service>> = {}) {
  const association = await createTestAssociation({ modules: ['service-orders'] });
  await association.admin.apiClient.callEndpoint(updateAssociationEndpoint, {
    version: 1,
    name: association.name,
    organisationNumber: '769600-0004',
    timeZone: 'Europe/Stockholm',
  });
  const supplier = await createTestSupplier(association);
  return {
    association,
    supplier,
    service: await createTestService(association, supplier.id, fields),
    resident: await createTestResident(association, { streetAddress: 'Lindvägen 2' }),
  };
}

/** The default `expectedPayOre` fits the default service and any quoted one. */
export function createServiceOrderInput(
  service: OrderParties['service'],
  fields: Partial<OrderInput> = {},
): OrderInput {
  return {
    id: randomUUID(),
    supplierId: service.supplierId,
    serviceId: service.id,
    preferredDate: '2027-02-08',
    description: 'Three rooms and a kitchen',
    intervalWeeks: null,
    isOwnershipConfirmed: true,
    personalIdNumber: TEST_PERSONAL_ID_NUMBER,
    expectedPayOre: service.priceOre === null ? null : 50_000,
    ...fields,
  };
}

export function createTestServiceOrder(
  { resident, service }: OrderParties,
  fields: Partial<OrderInput> = {},
) {
  return resident.apiClient.callEndpoint(
    createServiceOrderEndpoint,
    createServiceOrderInput(service, fields),
  );
}

export function getTestServiceOrder(resident: TestResident, orderId: string) {
  return resident.apiClient.callEndpoint(getServiceOrderEndpoint, { orderId });
}

/** Returns the first page, latest date first. */
export async function listTestServiceOrders(resident: TestResident) {
  const { items } = await resident.apiClient.callEndpoint(listServiceOrdersEndpoint, {});
  return items;
}

/** Invoices an order from its page. The order's date must have come. */
export function invoiceTestOrder(supplier: { email: string }, orderId: string) {
  return submitOrderPage(supplier, orderId, { status: 'done', isWorkDone: 'on' });
}

/** Creates an order for the test clock's first day, and invoices 500 kr for it. */
export async function createInvoicedServiceOrder(
  serviceFields?: Partial<Known<Service>>,
  fields?: Partial<OrderInput>,
) {
  const customer = await createServiceCustomer(serviceFields);
  const { id: orderId } = await createTestServiceOrder(customer, {
    preferredDate: '2027-02-01',
    ...fields,
  });
  await invoiceTestOrder(customer.supplier, orderId);
  const { invoiceId } = await getTestServiceOrder(customer.resident, orderId);
  if (invoiceId === null) {
    throw new Error(`Service order ${orderId} was not invoiced`);
  }
  return { ...customer, orderId, invoiceId };
}

export function disputeTestServiceOrder(resident: TestResident, orderId: string) {
  return resident.apiClient.callEndpoint(disputeServiceOrderEndpoint, {
    orderId,
    message: 'Nobody came',
  });
}
