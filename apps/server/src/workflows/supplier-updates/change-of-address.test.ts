import { updateSupplierEndpoint, type Supplier } from '@brf/contract/core/suppliers';
import { expect, test } from 'vitest';
import { createAdvancedGroceryOrder } from '../../../test/factories/groceries.ts';
import { createTestEmail, type TestAssociation } from '../../../test/factories/members.ts';
import {
  createServiceCustomer,
  createTestServiceOrder,
} from '../../../test/factories/service-orders.ts';
import {
  createSupplierInput,
  getOrderPageUrl,
  requestSupplierPage,
  submitOrderPage,
} from '../../../test/factories/suppliers.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

async function changeEmail({ admin }: TestAssociation, { id, version, category }: Supplier) {
  const email = createTestEmail();
  await admin.apiClient.callEndpoint(updateSupplierEndpoint, {
    ...createSupplierInput({ email, category: category === 'groceries' ? category : 'cleaning' }),
    supplierId: id,
    version,
  });
  return { email };
}

test('a link to the previous address stops working', async () => {
  const customer = await createServiceCustomer();
  const { id } = await createTestServiceOrder(customer);
  const previousUrl = await getOrderPageUrl(customer.supplier, id);

  await changeEmail(customer.association, customer.supplier);

  expect(await requestSupplierPage(previousUrl)).toMatchObject({ status: 404 });
});

test('the new address can answer an open service order', async () => {
  const customer = await createServiceCustomer();
  const { id } = await createTestServiceOrder(customer);

  const recipient = await changeEmail(customer.association, customer.supplier);

  expect(await submitOrderPage(recipient, id, { status: 'confirmed' })).toMatchObject({
    status: 200,
  });
});

test('the new address can answer an open grocery order', async () => {
  const { association, store, orderId } = await createAdvancedGroceryOrder(['packed']);

  const recipient = await changeEmail(association, store);

  expect(await submitOrderPage(recipient, orderId, { status: 'ready' })).toMatchObject({
    status: 200,
  });
});
