import { DEMO_ADMIN_EMAIL as email } from '../../apps/server/dev/demo-data/accounts.ts';
import { captureScreen } from '../capture-screen.ts';
import { fillField, pressButton } from '../preview.ts';

const path = 'admin/fees';
const formButtons = {
  set: 'fees.setFee',
  extra: 'common.add',
  invoice: 'fees.oneOffInvoice',
} as const;

captureScreen('fees-list', { email, path });
captureScreen('fees-apartment', {
  email,
  path,
  prepareScreen: (page) => pressButton(page, /1102/),
});
for (const [name, labelKey] of Object.entries(formButtons)) {
  captureScreen(`fees-${name}`, {
    email,
    path,
    async prepareScreen(page, t) {
      await pressButton(page, /1102/);
      await pressButton(page, t(labelKey));
    },
  });
}
captureScreen('fees-import', { email, path: 'admin/fees/import' });
captureScreen('fees-adjust', {
  email,
  path: 'admin/fees/adjust',
  async prepareScreen(page, t) {
    await fillField(page, t('fees.percent'), '3,5');
    await pressButton(page, t('fees.preview'));
  },
});

captureScreen('fees-next-run', { email, path: 'admin/fees/next-run' });
captureScreen('fees-distribute', { email, path: 'admin/fees/distribute' });
captureScreen('fees-billing-settings', { email, path: 'admin/billing-settings' });
captureScreen('fees-meter-readings', { email, path: 'admin/readings' });
