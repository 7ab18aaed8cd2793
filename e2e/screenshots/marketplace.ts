import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import {
  DEMO_ADMIN_EMAIL,
  DEMO_RESIDENT_EMAIL as email,
} from '../../apps/server/dev/demo-data/accounts.ts';
import { captureScreen } from '../capture-screen.ts';
import { chooseOption, pressButton } from '../preview.ts';

const grid = { email, path: 'marketplace' };
const ownTrades = { email, path: 'marketplace/own' };
const threads = { email, path: 'marketplace/messages' };
const disputes = { email: DEMO_ADMIN_EMAIL, path: 'admin/sale-disputes' };

async function openPurchase(page: Page, t: TFunction) {
  await chooseOption(page, t('marketplace.own.views.purchases'));
  await pressButton(page, /Bordslampa/);
}

captureScreen('marketplace-grid', grid);
captureScreen('marketplace-templates', {
  ...grid,
  prepareScreen: (page, t) => pressButton(page, t('marketplace.newListing')),
});
captureScreen('marketplace-new-listing', {
  ...grid,
  async prepareScreen(page, t) {
    await pressButton(page, t('marketplace.newListing'));
    await pressButton(page, new RegExp(t('marketplace.templates.furniture.title')));
    await page.getByLabel(t('marketplace.form.price')).fill('450');
  },
});
captureScreen('marketplace-listing', {
  ...grid,
  prepareScreen: (page) => pressButton(page, /Gul fåtölj/),
});
captureScreen('marketplace-listing-requests', {
  ...grid,
  prepareScreen: (page) => pressButton(page, /Slagborrmaskin/),
});
captureScreen('marketplace-loan-request', {
  ...grid,
  async prepareScreen(page, t) {
    await pressButton(page, /Trappstege/);
    await pressButton(page, t('marketplace.requests.borrow'));
  },
});
captureScreen('marketplace-own-trades', {
  ...ownTrades,
  prepareScreen: (page, t) => chooseOption(page, t('marketplace.own.views.requests')),
});
captureScreen('marketplace-sale', { ...ownTrades, prepareScreen: openPurchase });
captureScreen('marketplace-sale-problem', {
  ...ownTrades,
  async prepareScreen(page, t) {
    await openPurchase(page, t);
    await pressButton(page, t('marketplace.sales.reportProblem'));
  },
});
captureScreen('marketplace-seller-account', { email, path: 'seller-account' });
captureScreen('marketplace-threads', threads);
captureScreen('marketplace-thread', {
  ...threads,
  prepareScreen: (page) => pressButton(page, /Bordslampa/),
});
captureScreen('marketplace-disputes', disputes);
captureScreen('marketplace-dispute', {
  ...disputes,
  prepareScreen: (page) => pressButton(page, /Kaffebryggare/),
});
