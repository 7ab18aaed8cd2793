import { acceptQuoteEndpoint } from '@brf/contract/modules/service-orders';
import { describe, expect, test } from 'vitest';
import { setServerTime } from '../../../test/clients/control-client.ts';
import { attachTestWebhook } from '../../../test/external-services/supplier-webhooks.ts';
import { listTestInvoices, payTestInvoice } from '../../../test/factories/billing.ts';
import {
  createGroceryCustomer,
  createPaidGroceryOrder,
  getTestGroceryOrder,
} from '../../../test/factories/groceries.ts';
import { listTestNotifications } from '../../../test/factories/notifications.ts';
import {
  createInvoicedServiceOrder,
  createServiceCustomer,
  createTestServiceOrder,
  disputeTestServiceOrder,
  getTestServiceOrder,
} from '../../../test/factories/service-orders.ts';
import {
  createTestSupplier,
  getOrderPageUrl,
  listSupplierMails,
  requestSupplierPage,
} from '../../../test/factories/suppliers.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { generateWebhookSecret } from '../../core/suppliers/webhooks.ts';

const server = await setUpTestServer();
server.fakes.supplier.stepDelayMs = 0;

async function createRequestedOrder(description = '') {
  const customer = await createServiceCustomer({ priceOre: null });
  const { id: orderId } = await createTestServiceOrder(customer, { description });
  return {
    ...customer,
    orderId,
    pageUrl: await getOrderPageUrl(customer.supplier, orderId),
    webhook: await attachTestWebhook(server, customer.supplier.id),
    quote: {
      type: 'service_order',
      orderId,
      status: 'quoted',
      grossOre: 200_000,
      labourOre: 80_000,
    },
    done: { type: 'service_order', orderId, status: 'done' },
    getOrder: () => getTestServiceOrder(customer.resident, orderId),
  };
}

async function createAcceptedOrder() {
  const context = await createRequestedOrder();
  const { resident, orderId, webhook, quote } = context;
  await webhook.postUpdate(quote);
  await resident.apiClient.callEndpoint(acceptQuoteEndpoint, { orderId, expectedPayOre: 160_000 });
  return context;
}

describe('the webhook', () => {
  test('a repeated quote notifies the resident once', async () => {
    const { resident, webhook, quote } = await createAcceptedOrder();

    expect(await webhook.postUpdate(quote)).toEqual({ code: 'OK' });
    expect(await listTestNotifications(resident)).toMatchObject([
      { title: 'You have received a quote' },
    ]);
  });

  test('the supplier is notified when its quote is accepted', async () => {
    const { webhook, orderId } = await createAcceptedOrder();

    expect(await webhook.listMessages(orderId)).toMatchObject([
      { status: 'accepted', price: { grossOre: 200_000, deductionOre: 40_000 } },
    ]);
  });

  test('concurrent done updates issue one invoice for the accepted price', async () => {
    const { resident, webhook, done } = await createAcceptedOrder();
    await setServerTime('2027-02-08T12:00:00Z');

    await Promise.all([
      webhook.postUpdate(done),
      webhook.postUpdate({ ...done, grossOre: 900_000 }),
    ]);

    expect(await listTestInvoices(resident)).toMatchObject([
      { kind: 'service', amountOre: 160_000 },
    ]);
  });

  test('work cannot be invoiced before its date', async () => {
    const { webhook, done } = await createAcceptedOrder();

    expect(await webhook.postUpdate(done)).toMatchObject({
      code: 'ORDER_TRANSITION_INVALID',
      details: { allowedStatuses: ['confirmed', 'cancelled'] },
    });
  });

  test('the supplier receives the payment date', async () => {
    const { resident, supplier, orderId, invoiceId } = await createInvoicedServiceOrder();
    const webhook = await attachTestWebhook(server, supplier.id);

    await payTestInvoice(resident, invoiceId);

    expect(await webhook.listMessages(orderId)).toMatchObject([
      { status: 'paid', paidOn: '2027-02-01' },
    ]);
  });

  test('a supplier with a webhook gets a dispute by e-mail', async () => {
    const { resident, supplier, orderId } = await createInvoicedServiceOrder();
    await attachTestWebhook(server, supplier.id);

    await disputeTestServiceOrder(resident, orderId);

    expect(await listSupplierMails(supplier, 'Kunden skrev: Nobody came')).toHaveLength(1);
  });

  test('an invalid transition is refused with the allowed ones', async () => {
    const { webhook, done } = await createRequestedOrder();

    expect(await webhook.postUpdate(done)).toMatchObject({
      code: 'ORDER_TRANSITION_INVALID',
      details: { status: 'requested', allowedStatuses: ['quoted', 'cancelled'] },
    });
  });

  test('an accepted price cannot be quoted again', async () => {
    const { webhook, quote } = await createAcceptedOrder();

    expect(await webhook.postUpdate({ ...quote, grossOre: 300_000 })).toMatchObject({
      code: 'ORDER_TRANSITION_INVALID',
    });
  });

  test("a supplier cannot access another supplier's order", async () => {
    const { association, quote } = await createRequestedOrder();
    const otherSupplier = await createTestSupplier(association);
    const webhook = await attachTestWebhook(server, otherSupplier.id);

    expect(await webhook.postUpdate(quote)).toMatchObject({ code: 'NOT_FOUND' });
  });

  test.each([
    ['another secret', { secret: generateWebhookSecret() }],
    ['an old timestamp', { time: new Date(Date.now() - 600_000) }],
  ])('a signature with %s is refused', async (_title, options) => {
    const { webhook, quote } = await createRequestedOrder();

    expect(await webhook.postUpdate(quote, options)).toMatchObject({
      code: 'SUPPLIER_SIGNATURE_INVALID',
    });
  });

  test.each(['{', '', 'null', '{"type":"invoice"}'])(
    'the body "%s" is invalid input',
    async (body) => {
      const { webhook } = await createRequestedOrder();

      expect(await webhook.postUpdate(body)).toMatchObject({ code: 'INVALID_INPUT' });
    },
  );
});

describe('the order page', () => {
  test('GET changes nothing', async () => {
    const { pageUrl, getOrder } = await createRequestedOrder();

    await requestSupplierPage(`${pageUrl}?status=cancelled`);

    expect(await getOrder()).toMatchObject({ status: 'requested' });
  });

  test("a resident's markup stays text", async () => {
    const { pageUrl } = await createRequestedOrder('<b>Sink</b>');

    expect((await requestSupplierPage(pageUrl)).html).toContain('&lt;b&gt;Sink');
  });

  test('an invalid quote is refused and stays in the form', async () => {
    const { pageUrl } = await createRequestedOrder();

    const page = await requestSupplierPage(pageUrl, {
      status: 'quoted',
      gross: '500',
      labour: '600',
    });

    expect(page).toEqual({ status: 400, html: expect.stringContaining('value="600"') });
  });

  test('the link expires 30 days after the preferred date', async () => {
    const { pageUrl } = await createRequestedOrder();

    await setServerTime('2027-03-10T00:00:00Z');

    expect(await requestSupplierPage(pageUrl)).toMatchObject({ status: 404 });
  });

  test('an order link does not open onboarding', async () => {
    const { pageUrl } = await createRequestedOrder();

    expect(await requestSupplierPage(pageUrl.replace('service-order', 'onboarding'))).toMatchObject(
      { status: 404 },
    );
  });
});

describe('the development supplier', () => {
  test('quotes a request automatically', async () => {
    const customer = await createServiceCustomer({ priceOre: null });
    await attachTestWebhook(server, customer.supplier.id, 'automatic');

    const { id } = await createTestServiceOrder(customer);

    await expect
      .poll(() => getTestServiceOrder(customer.resident, id), { timeout: 10_000 })
      .toMatchObject({ status: 'quoted' });
  });

  test('completes a grocery order automatically', async () => {
    const customer = await createGroceryCustomer();
    const webhook = await attachTestWebhook(server, customer.store.id, 'automatic');
    const { orderId } = await createPaidGroceryOrder(customer);

    await webhook.listMessages(orderId);

    await expect
      .poll(() => getTestGroceryOrder(customer.resident, orderId), { timeout: 10_000 })
      .toMatchObject({ status: 'completed' });
  });
});
