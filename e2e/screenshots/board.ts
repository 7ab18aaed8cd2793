import {
  DEMO_AUDITOR_EMAIL,
  DEMO_ADMIN_EMAIL as email,
} from '../../apps/server/dev/demo-data/accounts.ts';
import { createTestNews } from '../../apps/server/test/factories/forum.ts';
import {
  createTestAssociation,
  createTestOfficer,
  createTestResident,
  setTestModuleEnabled,
} from '../../apps/server/test/factories/members.ts';
import { captureScreen } from '../capture-screen.ts';
import { fillField, openPreview, pressButton } from '../preview.ts';

captureScreen('home-two-modules', {
  async prepareScreen(page) {
    const resident = await createTestResident();
    for (const module of ['forum', 'contacts', 'bookings'] as const) {
      await setTestModuleEnabled(resident.association.admin, module, false);
    }
    await createTestNews(resident.association);
    await openPreview(page, resident.email);
  },
});
captureScreen('board', { email, path: 'admin' });
captureScreen('board-auditor', { email: DEMO_AUDITOR_EMAIL, path: 'admin' });
captureScreen('board-auditor-home', { email: DEMO_AUDITOR_EMAIL });
captureScreen('board-empty', {
  async prepareScreen(page) {
    const officer = await createTestOfficer(await createTestAssociation(), 'board_member');
    await openPreview(page, officer.email, 'admin');
  },
});
captureScreen('board-checklist', {
  prepareScreen: async (page) =>
    openPreview(page, (await createTestAssociation()).admin.email, 'admin'),
});
captureScreen('board-area', {
  email,
  path: 'admin',
  prepareScreen: (page, t) => pressButton(page, t('board.areas.property')),
});
captureScreen('board-search', {
  email,
  path: 'admin/search',
  async prepareScreen(page, t) {
    const response = page.waitForResponse(/search=1102/);
    await fillField(page, t('common.search'), '1102');
    await response;
  },
});
captureScreen('board-apartment-register', {
  email,
  path: 'admin/apartments',
  async prepareScreen(page, t) {
    await pressButton(page, /^\S+\s1102/);
    await pressButton(page, t('registers.detailsAndPledges'));
  },
});
