import { acceptQuoteEndpoint } from '@brf/contract/modules/service-orders';
import { expect, test } from 'vitest';
import { setServerTime } from '../../../../test/clients/control-client.ts';
import { listTestNotifications } from '../../../../test/factories/notifications.ts';
import {
  createServiceCustomer,
  createTestServiceOrder,
  getTestServiceOrder,
} from '../../../../test/factories/service-orders.ts';
import { submitOrderPage } from '../../../../test/factories/suppliers.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';

await setUpTestServer();

async function createQuote() {
  const customer = await createServiceCustomer({ priceOre: null, deductionType: 'none' });
  const { id: orderId } = await createTestServiceOrder(customer);
  await submitOrderPage(customer.supplier, orderId, {
    status: 'quoted',
    gross: '450',
    message: 'Paint is included',
  });
  return { ...customer, orderId };
}

test('a revised quote replaces the price', async () => {
  const { resident, supplier, orderId } = await createQuote();

  await submitOrderPage(supplier, orderId, { status: 'quoted', gross: '4 500' });

  await expect(
    resident.apiClient.callEndpoint(acceptQuoteEndpoint, { orderId, expectedPayOre: 45_000 }),
  ).rejects.toMatchObject({ code: 'SERVICE_PRICE_CHANGED', details: { payOre: 450_000 } });
});

test('a quote cannot be accepted after its date', async () => {
  const { resident, orderId } = await createQuote();

  await setServerTime('2027-02-08T23:00:00Z');

  await expect(
    resident.apiClient.callEndpoint(acceptQuoteEndpoint, { orderId, expectedPayOre: 45_000 }),
  ).rejects.toMatchObject({ code: 'ORDER_TRANSITION_INVALID' });
});

test("the quote's terms, a reply and the reason for a refusal are all kept", async () => {
  const { resident, supplier, orderId } = await createQuote();
  await resident.apiClient.callEndpoint(acceptQuoteEndpoint, { orderId, expectedPayOre: 45_000 });

  await submitOrderPage(supplier, orderId, { status: 'confirmed' });
  await submitOrderPage(supplier, orderId, { status: 'confirmed', message: 'We come at 9' });
  await submitOrderPage(supplier, orderId, { status: 'cancelled', message: 'The painter is ill' });

  const { messages } = await getTestServiceOrder(resident, orderId);
  expect(messages.map(({ body }) => body)).toEqual([
    'Paint is included',
    'We come at 9',
    'The painter is ill',
  ]);
});

test('a repeated confirmation notifies the resident once', async () => {
  const customer = await createServiceCustomer();
  const { id } = await createTestServiceOrder(customer);
  const fields = { status: 'confirmed', message: 'We come at 9' };

  await submitOrderPage(customer.supplier, id, fields);
  await submitOrderPage(customer.supplier, id, fields);

  expect(await listTestNotifications(customer.resident)).toMatchObject([
    { title: 'The supplier has confirmed your order' },
  ]);
});
