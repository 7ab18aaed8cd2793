import { DEMO_ADMIN_EMAIL, DEMO_RESIDENT_EMAIL } from '../../apps/server/dev/demo-data/accounts.ts';
import {
  blockTestUser,
  createAuthorAndReader,
} from '../../apps/server/test/factories/moderation.ts';
import { captureScreen } from '../capture-screen.ts';
import { openPreview, pressButton } from '../preview.ts';

captureScreen('moderation-report', {
  email: DEMO_RESIDENT_EMAIL,
  path: 'forum',
  async prepareScreen(page, t) {
    await pressButton(page, /barncykel/);
    await pressButton(page, t('forum.postOptions'));
    await pressButton(page, t('userBlocks.report'));
  },
});
captureScreen('moderation-blocks', {
  async prepareScreen(page) {
    const { author, reader } = await createAuthorAndReader();
    await blockTestUser(reader, author);
    await openPreview(page, reader.email, 'me/blocked');
  },
});
captureScreen('moderation-queue', { email: DEMO_ADMIN_EMAIL, path: 'admin/reports' });
captureScreen('moderation-suspensions', { email: DEMO_ADMIN_EMAIL, path: 'admin/suspensions' });
captureScreen('moderation-audit-log', { email: DEMO_ADMIN_EMAIL, path: 'admin/audit-log' });
captureScreen('moderation-terms', { email: DEMO_RESIDENT_EMAIL, path: 'me/terms' });
