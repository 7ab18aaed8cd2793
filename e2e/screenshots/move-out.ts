import { DEMO_ADMIN_EMAIL } from '../../apps/server/dev/demo-data/accounts.ts';
import { createTestPaidSale } from '../../apps/server/test/factories/marketplace.ts';
import { createTestResident } from '../../apps/server/test/factories/members.ts';
import {
  scheduleTestMoveOut,
  sellTestApartment,
} from '../../apps/server/test/factories/move-out.ts';
import { captureScreen } from '../capture-screen.ts';
import { openPreview, pressButton } from '../preview.ts';

captureScreen('move-out-preview', {
  email: DEMO_ADMIN_EMAIL,
  path: 'admin/apartments',
  async prepareScreen(page, t) {
    await pressButton(page, /1102/);
    await pressButton(page, t('moveOut.register'));
  },
});
captureScreen('move-out-scheduled', {
  async prepareScreen(page) {
    const { association, apartment } = await sellTestApartment(
      await createTestResident(),
      '2099-03-01',
    );
    await openPreview(page, association.admin.email, `admin/apartments/${apartment.id}`);
  },
});
captureScreen('move-out-buyer-waiting', {
  prepareScreen: async (page) =>
    openPreview(page, (await sellTestApartment(await createTestResident(), '2099-03-01')).email),
});
for (const path of ['me', 'payouts']) {
  captureScreen(`move-out-former-resident-${path}`, {
    async prepareScreen(page) {
      const { owner } = await createTestPaidSale();
      await scheduleTestMoveOut(owner, '2021-01-01');
      await openPreview(page, owner.email, path);
    },
  });
}
