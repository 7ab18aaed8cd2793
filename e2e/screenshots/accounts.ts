import { updateBankgiroEndpoint } from '@brf/contract/core/billing';
import { DEMO_ADMIN_EMAIL, DEMO_RESIDENT_EMAIL } from '../../apps/server/dev/demo-data/accounts.ts';
import { createTestFeePayer } from '../../apps/server/test/factories/fees.ts';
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
captureScreen('accounts-bank-id', { email: DEMO_RESIDENT_EMAIL, path: 'me/bank-id' });
captureScreen('payee-changes', {
  async prepareScreen(page) {
    const { admin } = (await createTestFeePayer()).association;
    await admin.apiClient.callEndpoint(updateBankgiroEndpoint, { bankgiro: '999-9996' });
    await openPreview(page, admin.email, 'admin/payee-changes');
  },
});
captureScreen('association-export', { email: DEMO_ADMIN_EMAIL, path: 'admin/export' });
captureScreen('accounts-memberships', { email: DEMO_RESIDENT_EMAIL, path: 'memberships' });
captureScreen('home', { email: DEMO_RESIDENT_EMAIL });
captureScreen('home-checklist', {
  prepareScreen: async (page) => openPreview(page, (await createTestAssociation()).admin.email),
});
