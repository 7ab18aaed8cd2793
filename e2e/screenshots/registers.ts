import type { Page } from '@playwright/test';
import {
  DEMO_AUDITOR_EMAIL,
  DEMO_ADMIN_EMAIL as email,
} from '../../apps/server/dev/demo-data/accounts.ts';
import { createTestResident } from '../../apps/server/test/factories/members.ts';
import { scheduleTestMoveOut } from '../../apps/server/test/factories/move-out.ts';
import { createTestJoinRequest } from '../../apps/server/test/factories/registers.ts';
import { captureScreen } from '../capture-screen.ts';
import { openPreview, pressButton } from '../preview.ts';

const path = 'admin/apartments';
const openApartment = (page: Page) => pressButton(page, /^\S+\s1102/);

async function openPerson(page: Page) {
  await openApartment(page);
  await pressButton(page, /^Erik Sjöberg/);
}

captureScreen('registers-owners', { email, path: 'admin/registers' });
captureScreen('registers-person', { email, path, prepareScreen: openPerson });
captureScreen('registers-edit-person', {
  email,
  path,
  async prepareScreen(page, t) {
    await openPerson(page);
    await pressButton(page, t('common.edit'));
  },
});
captureScreen('registers-pledge', {
  email,
  path,
  async prepareScreen(page, t) {
    await openApartment(page);
    await pressButton(page, t('registers.detailsAndPledges'));
    await pressButton(page, /^Sparbanken/);
  },
});
captureScreen('registers-apartment-details', {
  email,
  path,
  async prepareScreen(page, t) {
    await openApartment(page);
    await pressButton(page, t('registers.detailsAndPledges'));
    await pressButton(page, t('households.details'));
  },
});
captureScreen('registers-board-documents', {
  email: DEMO_AUDITOR_EMAIL,
  path: 'admin/board-documents',
});
captureScreen('registers-join-request', {
  async prepareScreen(page) {
    const resident = await createTestResident();
    await createTestJoinRequest(resident);
    await openPreview(page, resident.email, 'household');
  },
});
captureScreen('registers-takeover-date', {
  async prepareScreen(page) {
    const seller = await createTestResident();
    await scheduleTestMoveOut(seller, '2099-03-01');
    await openPreview(
      page,
      seller.association.admin.email,
      `${path}/${seller.apartment.id}/move-out/date`,
    );
  },
});
