import { DEMO_ADMIN_EMAIL as email } from '../../apps/server/dev/demo-data/accounts.ts';
import { createTestComputerTransfer } from '../../apps/server/test/factories/computer-transfers.ts';
import { createTestAssociation } from '../../apps/server/test/factories/members.ts';
import { captureScreen } from '../capture-screen.ts';
import { pressButton } from '../preview.ts';

captureScreen('computer-code', {
  email,
  path: 'admin/apartments/import',
  prepareScreen: (page, t) => pressButton(page, t('computerTransfers.title')),
});
captureScreen('computer-file-viewer', {
  email,
  path: 'admin/registers',
  prepareScreen: (page, t) => pressButton(page, new RegExp(`^${t('registers.apartmentRegister')}`)),
});
captureScreen('computer-page', { path: 'pc' });
captureScreen('computer-page-upload', {
  path: 'pc',
  async prepareScreen(page, t) {
    const { code } = await createTestComputerTransfer((await createTestAssociation()).admin);
    await page.getByRole('textbox').fill(code);
    await pressButton(page, t('common.continue'));
  },
});
