import { DEMO_ADMIN_EMAIL } from '../../apps/server/dev/demo-data/accounts.ts';
import { captureScreen } from '../capture-screen.ts';
import { pressButton } from '../preview.ts';

const duties = { email: DEMO_ADMIN_EMAIL, path: 'admin/duties' };

captureScreen('duties-list', duties);
captureScreen('duties-duty', {
  ...duties,
  prepareScreen: (page) => pressButton(page, /^Hissbesiktning/),
});
captureScreen('duties-new', {
  ...duties,
  async prepareScreen(page, t) {
    await pressButton(page, t('duties.add'));
    await pressButton(page, new RegExp(t('duties.templates.radon')));
  },
});
