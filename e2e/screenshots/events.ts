import {
  DEMO_ADMIN_EMAIL,
  DEMO_RESIDENT_EMAIL as email,
} from '../../apps/server/dev/demo-data/accounts.ts';
import { captureScreen } from '../capture-screen.ts';
import { pressButton } from '../preview.ts';

captureScreen('events-calendar', { email, path: 'calendar' });
captureScreen('events-event', {
  email,
  path: 'calendar',
  prepareScreen: (page) => pressButton(page, /^Städdag/),
});
captureScreen('events-sign-up', {
  email,
  path: 'calendar',
  async prepareScreen(page, t) {
    await pressButton(page, /^Städdag/);
    await pressButton(page, t('events.signUp'));
  },
});
captureScreen('events-list', { email: DEMO_ADMIN_EMAIL, path: 'admin/events' });
captureScreen('events-new', { email: DEMO_ADMIN_EMAIL, path: 'admin/events/new' });
captureScreen('events-participants', {
  email: DEMO_ADMIN_EMAIL,
  path: 'admin/events',
  async prepareScreen(page) {
    await pressButton(page, /^Städdag/);
    await pressButton(page, /^7 /);
  },
});
