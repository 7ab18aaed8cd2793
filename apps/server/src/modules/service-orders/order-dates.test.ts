import { expect, test } from 'vitest';
import { listMails, setServerTime } from '../../../test/clients/control-client.ts';
import { listTestInvoices } from '../../../test/factories/billing.ts';
import { listTestNotifications } from '../../../test/factories/notifications.ts';
import {
  createServiceCustomer,
  createTestServiceOrder,
  invoiceTestOrder,
} from '../../../test/factories/service-orders.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

async function createCompletedOrder() {
  const customer = await createServiceCustomer();
  const { id } = await createTestServiceOrder(customer, { preferredDate: '2027-02-08' });
  await setServerTime('2027-02-08T12:00:00Z');
  await invoiceTestOrder(customer.supplier, id);
  return customer;
}

test("a notification has the date in the resident's language", async () => {
  const { resident } = await createCompletedOrder();

  const [notification] = await listTestNotifications(resident);

  expect(notification?.body).toMatch(/ · 8 February 2027$/);
});

test("the supplier's e-mail has the date in Swedish", async () => {
  const { supplier } = await createCompletedOrder();

  const mails = await listMails(supplier.email);

  expect(mails.at(-1)?.text).toContain('Önskat datum: 8 februari 2027');
});

test('the invoice line has the date in Swedish', async () => {
  const { resident } = await createCompletedOrder();

  const [invoice] = await listTestInvoices(resident);

  expect(invoice?.lines[0]?.description).toMatch(/ 8 februari 2027$/);
});
