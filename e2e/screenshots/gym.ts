import { DEMO_ADMIN_EMAIL, DEMO_RESIDENT_EMAIL } from '../../apps/server/dev/demo-data/accounts.ts';
import { captureScreen } from '../capture-screen.ts';

captureScreen('gym-offer', { email: DEMO_RESIDENT_EMAIL, path: 'gym' });
captureScreen('gym-member', { email: 'samira@example.com', path: 'gym' });
captureScreen('gym-admin', { email: DEMO_ADMIN_EMAIL, path: 'admin/gym' });
captureScreen('gym-price', { email: DEMO_ADMIN_EMAIL, path: 'admin/gym/price' });
