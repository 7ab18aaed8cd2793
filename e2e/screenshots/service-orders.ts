import { DEMO_RESIDENT_EMAIL } from '../../apps/server/dev/demo-data/accounts.ts';
import { captureScreen } from '../capture-screen.ts';
import { fillField, pressButton } from '../preview.ts';

const catalogue = { email: DEMO_RESIDENT_EMAIL, path: 'services' };
const orders = { email: DEMO_RESIDENT_EMAIL, path: 'service-orders' };

captureScreen('service-orders-catalogue', catalogue);
captureScreen('service-orders-form', {
  ...catalogue,
  async prepareScreen(page, t) {
    await pressButton(page, /Hemstädning/);
    await fillField(page, t('serviceOrders.personalIdNumber'), '19850101-2383');
    await page.getByText(t('serviceOrders.termsHint')).scrollIntoViewIfNeeded();
  },
});
captureScreen('service-orders-list', orders);
captureScreen('service-orders-quote', {
  ...orders,
  prepareScreen: (page) => pressButton(page, /Platsbyggd/),
});
captureScreen('service-orders-visit', {
  ...orders,
  prepareScreen: (page) => pressButton(page, /Hemstädning/),
});
