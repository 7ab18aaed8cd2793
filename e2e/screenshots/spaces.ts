import {
  DEMO_ADMIN_EMAIL,
  DEMO_RESIDENT_EMAIL as email,
} from '../../apps/server/dev/demo-data/accounts.ts';
import { captureScreen } from '../capture-screen.ts';
import { pressButton } from '../preview.ts';

const admin = { email: DEMO_ADMIN_EMAIL };

captureScreen('spaces-own', { email, path: 'spaces' });
captureScreen('spaces-offer', { email: 'samira@example.com', path: 'spaces' });
captureScreen('spaces-list', { ...admin, path: 'admin/spaces' });
captureScreen('spaces-space', {
  ...admin,
  path: 'admin/spaces',
  prepareScreen: (page) => pressButton(page, / 15/),
});
captureScreen('spaces-assign', {
  ...admin,
  path: 'admin/spaces',
  async prepareScreen(page, t) {
    await pressButton(page, / 15/);
    await pressButton(page, t('spaces.assign'));
  },
});
captureScreen('spaces-queues', { ...admin, path: 'admin/space-queues' });
