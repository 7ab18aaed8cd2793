import { DEMO_ADMIN_EMAIL } from '../../apps/server/dev/demo-data/accounts.ts';
import { captureScreen } from '../capture-screen.ts';
import { pressButton } from '../preview.ts';

const list = { email: DEMO_ADMIN_EMAIL, path: 'admin/suppliers' };

captureScreen('suppliers-list', list);
captureScreen('suppliers-new', {
  ...list,
  prepareScreen: (page, t) => pressButton(page, t('suppliers.add')),
});
captureScreen('suppliers-detail', {
  ...list,
  prepareScreen: (page) => pressButton(page, /Exempelstäd/),
});
captureScreen('suppliers-service', {
  ...list,
  async prepareScreen(page) {
    await pressButton(page, /Exempelstäd/);
    await pressButton(page, /Hemstädning/);
  },
});
