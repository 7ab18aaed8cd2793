import {
  DEMO_ADMIN_EMAIL,
  DEMO_RESIDENT_EMAIL as email,
} from '../../apps/server/dev/demo-data/accounts.ts';
import { captureScreen } from '../capture-screen.ts';
import { pressButton } from '../preview.ts';

const admin = { email: DEMO_ADMIN_EMAIL };

captureScreen('applications-own', { email, path: 'applications' });
captureScreen('applications-new-sublet', { email, path: 'applications/new/sublet' });
captureScreen('applications-new-renovation', { email, path: 'applications/new/renovation' });
captureScreen('applications-approved', {
  email,
  path: 'applications',
  prepareScreen: (page) => pressButton(page, /Lindens Rör/),
});
captureScreen('applications-noise', { email, path: 'noisy-work' });
captureScreen('applications-undecided', {
  ...admin,
  path: 'admin/applications',
  prepareScreen: (page) => pressButton(page, /Jonas Falk/),
});
captureScreen('applications-decision', {
  ...admin,
  path: 'admin/applications',
  async prepareScreen(page, t) {
    await pressButton(page, /Jonas Falk/);
    await pressButton(page, t('applications.recordDecision'));
  },
});
captureScreen('applications-settings', { ...admin, path: 'admin/application-settings' });
captureScreen('apartment-transfers', { ...admin, path: 'admin/apartment-transfers' });
captureScreen('apartment-transfer', {
  ...admin,
  path: 'admin/apartment-transfers',
  prepareScreen: (page) => pressButton(page, /2001/),
});
captureScreen('apartment-transfer-edit', {
  ...admin,
  path: 'admin/apartment-transfers',
  async prepareScreen(page, t) {
    await pressButton(page, /2001/);
    await pressButton(page, t('apartmentTransfers.edit'));
  },
});
