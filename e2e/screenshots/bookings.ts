import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { DEMO_ADMIN_EMAIL, DEMO_RESIDENT_EMAIL } from '../../apps/server/dev/demo-data/accounts.ts';
import { createTestAssociation } from '../../apps/server/test/factories/members.ts';
import { captureScreen } from '../capture-screen.ts';
import { openPreview, pressButton } from '../preview.ts';

const resident = { email: DEMO_RESIDENT_EMAIL, path: 'bookings' };
const admin = { email: DEMO_ADMIN_EMAIL, path: 'admin/resources' };

async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressButton(page, name);
  }
}

async function openLaundryGrid(page: Page, t: TFunction, ...buttonNames: RegExp[]) {
  await pressButton(page, new RegExp(`Tvättstuga.*${t('bookings.allTimes')}`));
  await page.getByRole('radio').nth(1).click();
  await pressButtons(page, ...buttonNames);
}

captureScreen('bookings-tab', resident);
captureScreen('bookings-empty', {
  prepareScreen: async (page) =>
    openPreview(page, (await createTestAssociation()).admin.email, 'bookings'),
});
captureScreen('bookings-grid', {
  ...resident,
  prepareScreen: (page, t) => openLaundryGrid(page, t),
});
captureScreen('bookings-confirmation', {
  ...resident,
  prepareScreen: (page, t) => openLaundryGrid(page, t, /^11:00/),
});
captureScreen('bookings-waitlist', {
  ...resident,
  prepareScreen: (page, t) => openLaundryGrid(page, t, /^08:00/),
});
captureScreen('bookings-booking', {
  ...resident,
  prepareScreen: (page) => pressButton(page, /14:00–17:00/),
});
captureScreen('bookings-nights', {
  ...resident,
  prepareScreen: (page) => pressButton(page, /Gästlägenhet/),
});
captureScreen('bookings-stay', {
  ...resident,
  prepareScreen: (page, t) => pressButtons(page, /Gästlägenhet/, t('time.nextMonth'), /^20 /),
});
captureScreen('bookings-admin-resources', admin);
captureScreen('bookings-admin-resource', {
  ...admin,
  prepareScreen: (page) => pressButton(page, /Tvättstuga/),
});
captureScreen('bookings-admin-form', {
  ...admin,
  prepareScreen: (page, t) => pressButtons(page, /Bastu/, t('bookings.admin.settings')),
});
captureScreen('bookings-admin-block', {
  ...admin,
  prepareScreen: (page, t) => pressButtons(page, /Bastu/, t('bookings.admin.block')),
});
