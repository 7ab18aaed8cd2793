import {
  DEMO_ADMIN_EMAIL,
  DEMO_RESIDENT_EMAIL as email,
} from '../../apps/server/dev/demo-data/accounts.ts';
import { captureScreen } from '../capture-screen.ts';
import { pressButton } from '../preview.ts';

captureScreen('messages-own', { email, path: 'messages' });
captureScreen('messages-new', { email, path: 'messages/new' });
captureScreen('messages-thread', {
  email,
  path: 'messages',
  prepareScreen: (page) => pressButton(page, /Inglasning/),
});
captureScreen('messages-queue', { email: DEMO_ADMIN_EMAIL, path: 'admin/messages' });
captureScreen('messages-handling', {
  email: DEMO_ADMIN_EMAIL,
  path: 'admin/messages',
  prepareScreen: (page) => pressButton(page, /Inglasning/),
});
captureScreen('messages-to-household', { email: DEMO_ADMIN_EMAIL, path: 'admin/messages/new' });
