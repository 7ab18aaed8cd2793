import { DEMO_ADMIN_EMAIL as email } from '../../apps/server/dev/demo-data/accounts.ts';
import { captureScreen } from '../capture-screen.ts';

captureScreen('associations-settings', { email, path: 'admin/association' });
captureScreen('associations-modules', { email, path: 'admin/modules' });
captureScreen('associations-members', { email, path: 'admin/members' });
captureScreen('associations-appoint', { email, path: 'admin/members/appoint' });
