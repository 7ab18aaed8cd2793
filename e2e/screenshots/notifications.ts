import { DEMO_RESIDENT_EMAIL as email } from '../../apps/server/dev/demo-data/accounts.ts';
import { captureScreen } from '../capture-screen.ts';

captureScreen('notifications-inbox', { email, path: 'notifications' });
captureScreen('notifications-settings', { email, path: 'me/notifications' });
