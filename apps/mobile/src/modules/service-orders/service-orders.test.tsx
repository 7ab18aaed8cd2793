import { createServiceOrderEndpoint } from '@brf/contract/modules/service-orders';
import { addDays } from '@brf/contract/values/dates';
import { screen, waitFor } from '@testing-library/react-native';
import { setFakeBehaviour } from '../../../../server/test/clients/control-client.ts';
import { createTestAssociation } from '../../../../server/test/factories/members.ts';
import {
  createInvoicedServiceOrder,
  createServiceCustomer,
  createTestServiceOrder,
  listTestServiceOrders,
  TEST_PERSONAL_ID_NUMBER,
} from '../../../../server/test/factories/service-orders.ts';
import { submitOrderPage } from '../../../../server/test/factories/suppliers.ts';
import { submitAndLoseResponse } from '../../../test/lost-responses.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp, waitUntilStored } from '../../../test/test-phone.tsx';
import { chooseOption, fillField, pressButton, setSwitch } from '../../../test/user-actions.ts';

setUpServer();

/** The form's default date. */
const preferredDate = addDays(
  new Date().toLocaleDateString('sv-SE', { timeZone: 'Europe/Stockholm' }),
  7,
);

async function openFilledForm({
  resident,
  service,
}: Awaited<ReturnType<typeof createServiceCustomer>>) {
  const phone = await renderApp(resident, `services/${service.supplierId}/${service.id}`);
  await fillField('Description', 'We have a cat');
  await fillField('Personal ID number', TEST_PERSONAL_ID_NUMBER);
  return phone;
}

test('the phone stores the order but not the ID number', async () => {
  const phone = await openFilledForm(await createServiceCustomer());

  await pressButton('Send order');

  await waitUntilStored(phone, 'We have a cat');
  expect(phone.getStoredText() + phone.secureStorage.getStoredText()).not.toMatch(/850101\W?2382/);
});

test('correcting the ID number enables submission again', async () => {
  await openFilledForm(await createServiceCustomer());
  await fillField('Personal ID number', '850101-2383');
  await screen.findByText('Check the personal ID number');

  await fillField('Personal ID number', '850101-2382');

  expect(
    await screen.findByRole('button', { name: 'Send order', disabled: false }),
  ).toBeOnTheScreen();
});

test('after a failed delivery the form keeps its input, and sending again gives one order', async () => {
  const customer = await createServiceCustomer();
  await openFilledForm(customer);
  await setFakeBehaviour('mailer', { isFailing: true });
  await pressButton('Send order');
  await screen.findByText(/did not reach the supplier/);
  await setFakeBehaviour('mailer', { isFailing: false });

  await pressButton('Send order');

  expect(await screen.findByText('We have a cat')).toBeOnTheScreen();
  expect(await listTestServiceOrders(customer.resident)).toHaveLength(1);
});

test('a price that the yearly limit raises needs a second confirmation', async () => {
  const customer = await createServiceCustomer({ priceOre: 10_000_000 });
  await createTestServiceOrder(customer, { preferredDate, expectedPayOre: 5_000_000 });
  await openFilledForm(customer);

  await pressButton('Send order');
  await pressButton(/^Accept 75\s000,00\skr$/);

  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
});

test('a quote appears live and can be accepted', async () => {
  const customer = await createServiceCustomer({ priceOre: null });
  const order = await createTestServiceOrder(customer, { preferredDate });
  await renderApp(customer.resident, `service-orders/${order.id}`);
  await screen.findByText('Requested');

  await submitOrderPage(customer.supplier, order.id, { status: 'quoted', gross: '3000' });
  await pressButton(/^Accept 1\s500,00\skr$/);

  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
});

test('a resident orders recurring cleaning and skips a visit', async () => {
  await openFilledForm(await createServiceCustomer());
  await chooseOption('Every second week');
  await pressButton('Send order');

  await pressButton('Skip this visit');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'End the series' })).toBeOnTheScreen();
});

test('an admin adds a supplier with a price list', async () => {
  const { admin } = await createTestAssociation({ modules: ['service-orders'] });
  await renderApp(admin, 'admin/suppliers');
  await pressButton('Add supplier');
  await fillField('Company name', 'Clear View');
  await fillField('Organisation number', '5599990008');
  await fillField('E-mail address', 'orders@example.com');
  await pressButton('Save');

  await pressButton('Add service');
  await fillField('Service', 'Window cleaning');
  await fillField('Fixed price', '900');
  await pressButton('Save');

  expect(await screen.findByText('900,00 kr before RUT')).toBeOnTheScreen();
});

test('an order that is resent with another description replaces the first', async () => {
  const customer = await createServiceCustomer();
  await openFilledForm(customer);
  await submitAndLoseResponse('Send order', createServiceOrderEndpoint);
  await fillField('Description', 'We have a dog');
  await pressButton('Send order');

  await pressButton('Replace it with this');

  await screen.findByText('We have a dog');
  const orders = await listTestServiceOrders(customer.resident);
  expect(orders.map(({ status }) => status).toSorted()).toEqual(['accepted', 'cancelled']);
});

test('a resident orders without the deduction and without an ID number', async () => {
  const { resident, service } = await createServiceCustomer();
  await renderApp(resident, `services/${service.supplierId}/${service.id}`);

  await setSwitch('Use the tax deduction', false);
  await pressButton('Send order');

  await screen.findByText('Accepted');
  expect(screen.getByText(/^1\s000,00\skr$/)).toBeOnTheScreen();
});

test('a resident disputes an invoice', async () => {
  const { resident, orderId } = await createInvoicedServiceOrder(
    {},
    { preferredDate: addDays(preferredDate, -7) },
  );
  await renderApp(resident, `service-orders/${orderId}`);

  await pressButton('Dispute the invoice');
  await fillField('What has happened?', 'Nobody came');
  await pressButton('Send');

  expect(await screen.findByText('Disputed')).toBeOnTheScreen();
});

test('turning off Services lists the open orders in its confirmation', async () => {
  const customer = await createServiceCustomer();
  await createTestServiceOrder(customer, { preferredDate });
  const phone = await renderApp(customer.association.admin, 'admin/modules');

  await setSwitch('Services', false);

  await waitFor(() =>
    expect(phone.system.confirmations).toMatchObject([
      { message: expect.stringContaining('Orders and quotes: 1') },
    ]),
  );
});
