import { DEMO_RESIDENT_EMAIL } from '../../apps/server/dev/demo-data/accounts.ts';
import {
  createInvoicedServiceOrder,
  disputeTestServiceOrder,
} from '../../apps/server/test/factories/service-orders.ts';
import { getOrderPageUrl } from '../../apps/server/test/factories/suppliers.ts';
import { captureScreen } from '../capture-screen.ts';
import { fillField, openPreview, pressButton } from '../preview.ts';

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

async function createDisputedOrder() {
  const preferredDate = new Date().toLocaleDateString('sv-SE', { timeZone: 'Europe/Stockholm' });
  const order = await createInvoicedServiceOrder({}, { preferredDate });
  await disputeTestServiceOrder(order.resident, order.orderId);
  return order;
}

captureScreen('service-orders-disputed', {
  async prepareScreen(page) {
    const { resident, orderId } = await createDisputedOrder();
    await openPreview(page, resident.email, `service-orders/${orderId}`);
  },
});
captureScreen('service-orders-supplier-page', {
  async prepareScreen(page) {
    const { supplier, orderId } = await createDisputedOrder();
    await page.goto(await getOrderPageUrl(supplier, orderId));
  },
});
captureScreen('service-orders-module-in-use', {
  async prepareScreen(page, t) {
    const { association } = await createDisputedOrder();
    await openPreview(page, association.admin.email, 'admin/modules');
    await page.getByRole('switch', { name: t('associations.moduleNames.service-orders') }).click();
    await page.getByText(t('moduleSettings.blockedTitle')).waitFor();
  },
});
