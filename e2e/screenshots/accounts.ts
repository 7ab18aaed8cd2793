import { DEMO_RESIDENT_EMAIL } from '../../apps/server/dev/demo-data/accounts.ts';
import {
  createTestAssociation,
  createTestEmail,
  createTestUser,
} from '../../apps/server/test/factories/members.ts';
import { captureScreen } from '../capture-screen.ts';
import { fillField, openPreview, pressButton } from '../preview.ts';

captureScreen('accounts-welcome', {});
captureScreen('accounts-email-error', {
  async prepareScreen(page, t) {
    await pressButton(page, t('accounts.signIn'));
    await fillField(page, t('accounts.email'), 'alva@example');
    await pressButton(page, t('accounts.sendCode'));
  },
});
captureScreen('accounts-code', {
  async prepareScreen(page, t) {
    await pressButton(page, t('accounts.signIn'));
    await fillField(page, t('accounts.email'), DEMO_RESIDENT_EMAIL);
    await pressButton(page, t('accounts.sendCode'));
  },
});
captureScreen('accounts-name', { email: createTestEmail() });
captureScreen('accounts-first-join', {
  prepareScreen: async (page) => openPreview(page, (await createTestUser()).email),
});
captureScreen('accounts-me', { email: DEMO_RESIDENT_EMAIL, path: 'me' });
captureScreen('accounts-profile', { email: DEMO_RESIDENT_EMAIL, path: 'me/profile' });
captureScreen('accounts-language', { email: DEMO_RESIDENT_EMAIL, path: 'me/language' });
captureScreen('accounts-devices', { email: DEMO_RESIDENT_EMAIL, path: 'me/devices' });
captureScreen('accounts-memberships', { email: DEMO_RESIDENT_EMAIL, path: 'memberships' });
captureScreen('home', { email: DEMO_RESIDENT_EMAIL });
captureScreen('home-checklist', {
  prepareScreen: async (page) => openPreview(page, (await createTestAssociation()).admin.email),
});
