import { randomUUID } from 'node:crypto';
import {
  createGroceryOrderEndpoint,
  disputeGroceryOrderEndpoint,
  getGroceryOrderEndpoint,
} from '@brf/contract/modules/groceries';
import {
  groceryModeSchema,
  importCatalogueEndpoint,
  listGroceryWindowsEndpoint,
  updateStoreSettingsEndpoint,
} from '@brf/contract/modules/groceries/store';
import type { EndpointInput } from '@brf/contract/protocol/endpoint';
import { startTestPayment, submitTestCard } from './billing.ts';
import {
  createTestAssociation,
  createTestResident,
  type TestAssociation,
  type TestResident,
} from './members.ts';
import { createTestSupplier, submitOrderPage } from './suppliers.ts';

export const TEST_CATALOGUE = [
  'sku;name;category;price;unitPrice;unit;available',
  'milk;Milk 1.5 l;Dairy;21,00;14,00;l;yes',
  'bread;Rye bread;Bread;30,00;;;yes',
  'saffron;Saffron;Pantry;25,00;;;no',
].join('\n');

type OrderInput = EndpointInput<typeof createGroceryOrderEndpoint>;

interface OrderParties {
  resident: TestResident;
  store: { id: string };
}

export function importTestCatalogue({ admin }: TestAssociation, content: string) {
  return admin.apiClient.uploadFile(importCatalogueEndpoint, { mode: 'save' }, content);
}

/** Creates a store with `TEST_CATALOGUE`, a 49 kr delivery fee and a daily 17:00 window per mode. */
export async function createTestStore(association: TestAssociation, capacity = 5) {
  const store = await createTestSupplier(association, {
    name: 'Corner Shop',
    category: 'groceries',
  });
  await importTestCatalogue(association, TEST_CATALOGUE);
  await association.admin.apiClient.callEndpoint(updateStoreSettingsEndpoint, {
    version: 0,
    supplierId: store.id,
    deliveryFeeOre: 4900,
    windowRules: groceryModeSchema.options.map((mode) => ({
      mode,
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      startTime: '17:00',
      endTime: '19:00',
      capacity,
      deadlineHours: 2,
    })),
  });
  return store;
}

export async function createGroceryCustomer(capacity?: number) {
  const association = await createTestAssociation({ modules: ['groceries'] });
  const store = await createTestStore(association, capacity);
  return { association, store, resident: await createTestResident(association) };
}

/** By default, two milk and one bread for 72 kr, picked up in the first open window. */
export async function createGroceryOrderInput(
  { resident, store }: OrderParties,
  fields: Partial<OrderInput> = {},
): Promise<OrderInput> {
  const supplierId = store.id;
  const [window] = await resident.apiClient.callEndpoint(listGroceryWindowsEndpoint, {
    mode: 'pickup',
    supplierId,
  });
  if (window === undefined) {
    throw new Error(`Store ${supplierId} has no open pickup window`);
  }
  return {
    id: randomUUID(),
    supplierId,
    items: [
      { sku: 'milk', quantity: 2, priceOre: 2100 },
      { sku: 'bread', quantity: 1, priceOre: 3000 },
    ],
    mode: 'pickup',
    windowStart: window.windowStart,
    deliveryFeeOre: 0,
    note: '',
    ...fields,
  };
}

export async function createTestGroceryOrder(parties: OrderParties, fields?: Partial<OrderInput>) {
  const input = await createGroceryOrderInput(parties, fields);
  return parties.resident.apiClient.callEndpoint(createGroceryOrderEndpoint, input);
}

export async function createPaidGroceryOrder(parties: OrderParties, fields?: Partial<OrderInput>) {
  const order = await createTestGroceryOrder(parties, fields);
  const paymentUrl = await startTestPayment(parties.resident, order.invoiceId);
  await submitTestCard(paymentUrl);
  return { orderId: order.id, paymentUrl };
}

export function getTestGroceryOrder(resident: TestResident, orderId: string) {
  return resident.apiClient.callEndpoint(getGroceryOrderEndpoint, { orderId });
}

/** Creates a paid order whose window is from 17:00 to 19:00 on the test clock's first day, and sets each of `statuses` from its page. */
export async function createAdvancedGroceryOrder(statuses: string[], fields?: Partial<OrderInput>) {
  const customer = await createGroceryCustomer();
  const order = await createPaidGroceryOrder(customer, fields);
  for (const status of statuses) {
    await submitOrderPage(customer.store, order.orderId, { status });
  }
  return { ...customer, ...order };
}

export function disputeTestGroceryOrder(resident: TestResident, orderId: string) {
  return resident.apiClient.callEndpoint(disputeGroceryOrderEndpoint, {
    orderId,
    message: 'Nothing arrived',
  });
}
