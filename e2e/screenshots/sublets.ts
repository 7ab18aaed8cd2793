import type { Page } from '@playwright/test';
import { DEMO_ADMIN_EMAIL as email } from '../../apps/server/dev/demo-data/accounts.ts';
import { captureScreen } from '../capture-screen.ts';
import { pressButton } from '../preview.ts';

const openSubletApartment = (page: Page) => pressButton(page, /^\S+\s2102/);

captureScreen('sublets-owner', { email: 'lukasz@example.com', path: 'household' });
captureScreen('sublets-subtenant-home', { email: 'tove@example.com' });
captureScreen('sublets-apartment', {
  email,
  path: 'admin/apartments',
  prepareScreen: openSubletApartment,
});
captureScreen('sublets-new', {
  email,
  path: 'admin/apartments',
  async prepareScreen(page, t) {
    await openSubletApartment(page);
    await pressButton(page, t('sublets.record'));
  },
});
captureScreen('sublets-end', {
  email,
  path: 'admin/apartments',
  async prepareScreen(page, t) {
    await openSubletApartment(page);
    await pressButton(page, t('sublets.changeEnd'));
  },
});
