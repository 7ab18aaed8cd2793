import { DEMO_RESIDENT_EMAIL as email } from '../../apps/server/dev/demo-data/accounts.ts';
import { createTestResident, createTestUser } from '../../apps/server/test/factories/members.ts';
import { captureScreen } from '../capture-screen.ts';
import { openPreview, pressButton } from '../preview.ts';

captureScreen('personal-data-privacy', { email, path: 'me/privacy' });
captureScreen('personal-data-change-email', { email, path: 'me/email' });
captureScreen('personal-data-deletion-blocked', { email, path: 'me/delete-account' });
captureScreen('personal-data-deletion', {
  prepareScreen: async (page) =>
    openPreview(page, (await createTestResident()).email, 'me/delete-account'),
});
captureScreen('personal-data-without-membership', {
  async prepareScreen(page, t) {
    await openPreview(page, (await createTestUser()).email);
    await pressButton(page, t('personalData.privacy.title'));
  },
});
captureScreen('personal-data-deletion-page', { path: 'delete-account' });
