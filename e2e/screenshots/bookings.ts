import { addDays } from '@brf/contract/values/dates';
import { test, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { DEMO_ADMIN_EMAIL, DEMO_RESIDENT_EMAIL } from '../../apps/server/dev/demo-data/accounts.ts';
import { createTestNews } from '../../apps/server/test/factories/forum.ts';
import { createTestAssociation } from '../../apps/server/test/factories/members.ts';
import { captureScreen } from '../capture-screen.ts';
import { expectAccessible, fillField, openPreview, pressButton } from '../preview.ts';
import { enterWallBooking, openWallScreen } from '../wall-screen.ts';

const resident = { email: DEMO_RESIDENT_EMAIL, path: 'bookings' };
const admin = { email: DEMO_ADMIN_EMAIL, path: 'admin/resources' };

async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressButton(page, name);
  }
}

async function openLaundryGrid(page: Page, t: TFunction, ...buttonNames: RegExp[]) {
  await pressButton(page, new RegExp(`Tvättstuga.*${t('bookings.allTimes')}`));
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
  prepareScreen: (page, t) =>
    openLaundryGrid(
      page,
      t,
      new RegExp(`11:00–14:00 .*(${t('bookings.freeCount', { count: 2 })})`),
    ),
});
captureScreen('bookings-waitlist', {
  ...resident,
  prepareScreen: (page, t) =>
    openLaundryGrid(page, t, new RegExp(`08:00–11:00 ${t('bookings.slotStatuses.taken')}`)),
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
captureScreen('bookings-day-grid', {
  ...resident,
  prepareScreen: (page) => pressButton(page, /Padelbana/),
});
captureScreen('bookings-admin-block-preview', {
  ...admin,
  async prepareScreen(page, t) {
    await pressButtons(page, /Gästlägenhet/, t('bookings.admin.block'));
    await fillField(page, t('bookings.admin.reason'), 'Vattenskada');
    await pressButton(page, new RegExp(t('bookings.admin.endDate')));
    await page.locator('input[type=date]').fill(addDays(new Date().toISOString().slice(0, 10), 14));
    await pressButton(page, t('common.continue'));
  },
});
captureScreen('bookings-pin', { ...resident, path: 'booking-pin' });
captureScreen('bookings-wall-screens', { ...admin, path: 'admin/wall-screens' });
captureScreen('bookings-new-wall-screen', {
  ...admin,
  path: 'admin/wall-screens',
  prepareScreen: (page, t) => pressButton(page, t('bookings.wallScreens.add')),
});

test('bookings-wall', async ({ page, locale }) => {
  async function captureStep(name: string) {
    await expectAccessible(page);
    await page.screenshot({ path: `screenshots/wall-${locale}/${name}.png` });
  }
  const {
    resident: { association },
    credentials,
  } = await openWallScreen(page);
  await createTestNews(association, {
    title: 'Ny torktumlare',
    body: 'Den installeras på torsdag. Tvättstugan är öppen som vanligt.',
    isOnWallScreen: true,
  });
  await enterWallBooking(page, credentials);
  await captureStep('sign-in');
  await page.locator('button.primary').click();
  await page.locator('.success').waitFor();
  await captureStep('booked');
  await page.locator('button.primary').click();
  await page.locator('.taken').waitFor();
  await captureStep('week');
});
