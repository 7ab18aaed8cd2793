import {
  createGroceryOrderEndpoint,
  listGroceryOrdersEndpoint,
} from '@brf/contract/modules/groceries';
import { updateStoreSettingsEndpoint } from '@brf/contract/modules/groceries/store';
import { screen } from '@testing-library/react-native';
import { submitTestCard } from '../../../../server/test/factories/billing.ts';
import {
  createGroceryCustomer,
  createPaidGroceryOrder,
  importTestCatalogue,
} from '../../../../server/test/factories/groceries.ts';
import { submitOrderPage } from '../../../../server/test/factories/suppliers.ts';
import { submitAndLoseResponse } from '../../../test/lost-responses.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp, restartApp } from '../../../test/test-phone.tsx';
import { chooseOption, pressBackButton, pressButton } from '../../../test/user-actions.ts';

setUpServer();

test('an order goes from the cart to completed', async () => {
  const { resident, store } = await createGroceryCustomer();
  const phone = await renderApp(resident);
  phone.links.openBrowser = (url) => submitTestCard(url);
  await pressButton('Groceries');
  await pressButton('Add Milk 1.5 l');
  await pressButton('Increase: Milk 1.5 l');
  await pressButton(/^Cart · 42,00/);
  await chooseOption('Tomorrow');
  await pressButton('Go to payment');
  await pressButton(/^Pay 91,00\skr$/);
  await screen.findByText('Show receipt');
  await pressBackButton();
  await screen.findByLabelText('Placed, done');

  const { items: orders } = await resident.apiClient.callEndpoint(listGroceryOrdersEndpoint, {});
  for (const status of ['packed', 'out', 'completed']) {
    await submitOrderPage(store, orders[0].id, { status });
  }

  expect(await screen.findByLabelText('Completed, done')).toBeOnTheScreen();
});

test('the cart survives a restart', async () => {
  const { resident } = await createGroceryCustomer();
  const phone = await renderApp(resident, 'groceries');
  await pressButton('Add Rye bread');

  await restartApp(phone, 'groceries/cart');

  expect(await screen.findByText('Rye bread')).toBeOnTheScreen();
});

test('ordering again shows a changed price and an unavailable product before payment', async () => {
  const customer = await createGroceryCustomer();
  const { orderId } = await createPaidGroceryOrder(customer);
  await importTestCatalogue(customer.association, 'sku;name;category;price\nmilk;Milk;Dairy;25');
  await renderApp(customer.resident, `grocery-orders/${orderId}`);

  await pressButton('Order again');

  expect(await screen.findByText(/25,00 kr · New price. It was 21,00 kr/)).toBeOnTheScreen();
  expect(screen.getByText(/Not available/)).toBeOnTheScreen();
  expect(screen.getByText('99,00 kr')).toBeOnTheScreen();
});

test('shows an error when two windows have the same start time', async () => {
  const { association } = await createGroceryCustomer();
  await renderApp(association.admin, 'admin/grocery-store/settings');
  await pressButton('Add a time');

  await pressButton('Save');

  expect(await screen.findByText(/cannot start together/)).toBeOnTheScreen();
});

test('a cart that is resent with another quantity replaces the first order', async () => {
  const { resident } = await createGroceryCustomer();
  await renderApp(resident, 'groceries');
  await pressButton('Add Milk 1.5 l');
  await pressButton(/^Cart/);
  await chooseOption('Tomorrow');
  await submitAndLoseResponse('Go to payment', createGroceryOrderEndpoint);
  await pressButton('Increase: Milk 1.5 l');
  await pressButton('Go to payment');

  await pressButton('Replace it with this');

  await screen.findByText(/^Pay 91,00\skr$/);
  const { items } = await resident.apiClient.callEndpoint(listGroceryOrdersEndpoint, {});
  expect(items).toMatchObject([{ status: 'unpaid' }, { status: 'cancelled' }]);
});

test('pickup is not offered without pickup times', async () => {
  const { association, store, resident } = await createGroceryCustomer();
  await association.admin.apiClient.callEndpoint(updateStoreSettingsEndpoint, {
    supplierId: store.id,
    version: 1,
    deliveryFeeOre: 0,
    windowRules: [
      {
        mode: 'delivery',
        weekdays: [1],
        startTime: '17:00',
        endTime: '19:00',
        capacity: 5,
        deadlineHours: 2,
      },
    ],
  });
  await renderApp(resident, 'groceries');
  await pressButton('Add Rye bread');

  await pressButton(/^Cart · 30,00/);

  await screen.findByText('Delivery');
  expect(screen.queryByText('Pickup')).not.toBeOnTheScreen();
});
