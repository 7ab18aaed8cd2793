import {
  DEMO_ADMIN_EMAIL,
  DEMO_RESIDENT_EMAIL as email,
} from '../../apps/server/dev/demo-data/accounts.ts';
import { captureScreen } from '../capture-screen.ts';

captureScreen('contacts-directory', { email, path: 'contacts' });
captureScreen('contacts-visibility', { email, path: 'me/visibility' });
captureScreen('contacts-admin', { email: DEMO_ADMIN_EMAIL, path: 'contacts' });
captureScreen('contacts-new', { email: DEMO_ADMIN_EMAIL, path: 'admin/contacts/new' });
