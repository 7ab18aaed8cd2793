import {
  DEMO_ADMIN_EMAIL,
  DEMO_CARETAKER_EMAIL,
  DEMO_RESIDENT_EMAIL as email,
} from '../../apps/server/dev/demo-data/accounts.ts';
import { captureScreen } from '../capture-screen.ts';
import { pressButton } from '../preview.ts';

captureScreen('faults-own', { email, path: 'faults' });
captureScreen('faults-common', { email, path: 'faults?view=common' });
captureScreen('faults-new', { email, path: 'faults/new' });
captureScreen('faults-report', {
  email,
  path: 'faults',
  prepareScreen: (page) => pressButton(page, /Köket/),
});
captureScreen('faults-caretaker-home', { email: DEMO_CARETAKER_EMAIL });
captureScreen('faults-queue', { email: DEMO_CARETAKER_EMAIL, path: 'admin/faults' });
captureScreen('faults-handling', {
  email: DEMO_CARETAKER_EMAIL,
  path: 'admin/faults',
  prepareScreen: (page) => pressButton(page, /Köket/),
});
captureScreen('faults-status', {
  email: DEMO_ADMIN_EMAIL,
  path: 'admin/faults',
  async prepareScreen(page, t) {
    await pressButton(page, /Port 2/);
    await pressButton(page, t('faults.changeStatus'));
  },
});
captureScreen('faults-staff-report', { email: DEMO_CARETAKER_EMAIL, path: 'admin/faults/new' });
captureScreen('faults-contractor', {
  email: DEMO_ADMIN_EMAIL,
  path: 'admin/faults',
  prepareScreen: (page) => pressButton(page, /Port 2/),
});
captureScreen('faults-caretakers', { email: DEMO_ADMIN_EMAIL, path: 'admin/caretakers' });
captureScreen('faults-new-caretaker', { email: DEMO_ADMIN_EMAIL, path: 'admin/caretakers/new' });
