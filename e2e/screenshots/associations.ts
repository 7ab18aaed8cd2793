import {
  DEMO_AUDITOR_EMAIL,
  DEMO_ADMIN_EMAIL as email,
} from '../../apps/server/dev/demo-data/accounts.ts';
import { captureScreen } from '../capture-screen.ts';

captureScreen('associations-admin', { email, path: 'admin' });
captureScreen('associations-settings', { email, path: 'admin/association' });
captureScreen('associations-modules', { email, path: 'admin/modules' });
captureScreen('associations-members', { email, path: 'admin/members' });
captureScreen('associations-appoint', { email, path: 'admin/members/appoint' });
captureScreen('associations-auditor', { email: DEMO_AUDITOR_EMAIL, path: 'admin' });
