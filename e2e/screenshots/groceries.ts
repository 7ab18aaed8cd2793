import { DEMO_ADMIN_EMAIL, DEMO_RESIDENT_EMAIL } from '../../apps/server/dev/demo-data/accounts.ts';
import { captureScreen } from '../capture-screen.ts';
import { chooseOption, pressButton } from '../preview.ts';

const orders = { email: DEMO_RESIDENT_EMAIL, path: 'grocery-orders' };

captureScreen('groceries-catalogue', {
  email: DEMO_RESIDENT_EMAIL,
  path: 'groceries',
  prepareScreen: (page, t) =>
    pressButton(page, t('groceries.addProduct', { name: 'Bananer 1 kg' })),
});
captureScreen('groceries-cart', {
  ...orders,
  async prepareScreen(page, t) {
    await pressButton(page, /\d\d:00–/);
    await pressButton(page, t('groceries.orderAgain'));
    await chooseOption(page, t('time.tomorrow'));
  },
});
captureScreen('groceries-orders', orders);
captureScreen('groceries-order', {
  ...orders,
  prepareScreen: (page) => pressButton(page, /\d\d:00–/),
});
captureScreen('groceries-store', { email: DEMO_ADMIN_EMAIL, path: 'admin/grocery-store' });
captureScreen('groceries-settings', {
  email: DEMO_ADMIN_EMAIL,
  path: 'admin/grocery-store/settings',
});
captureScreen('groceries-import', { email: DEMO_ADMIN_EMAIL, path: 'admin/grocery-store/import' });
