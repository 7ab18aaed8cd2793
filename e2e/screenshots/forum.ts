import {
  DEMO_ADMIN_EMAIL,
  DEMO_RESIDENT_EMAIL as email,
} from '../../apps/server/dev/demo-data/accounts.ts';
import { captureScreen } from '../capture-screen.ts';
import { chooseOption, pressButton } from '../preview.ts';

captureScreen('forum-feed', { email, path: 'forum' });
captureScreen('forum-post', {
  email,
  path: 'forum',
  prepareScreen: (page) => pressButton(page, /barncykel/),
});
captureScreen('forum-photo', {
  email,
  path: 'forum',
  prepareScreen: (page, t) => pressButton(page, t('files.photo', { number: 1, total: 2 })),
});
captureScreen('forum-new-post', { email, path: 'forum/new' });
captureScreen('forum-news', { email: DEMO_ADMIN_EMAIL, path: 'news' });
captureScreen('forum-news-menu', {
  email: DEMO_ADMIN_EMAIL,
  path: 'news',
  async prepareScreen(page, t) {
    await pressButton(page, /Årsstämman/);
    await pressButton(page, t('forum.postOptions'));
  },
});
captureScreen('forum-paper-copies', {
  email: DEMO_ADMIN_EMAIL,
  path: 'news',
  async prepareScreen(page, t) {
    await pressButton(page, /Årsstämman/);
    await page.getByText(t('forum.paperCopies')).click();
  },
});
captureScreen('forum-new-news', { email: DEMO_ADMIN_EMAIL, path: 'admin/news/new' });
captureScreen('forum-offline', {
  email,
  path: 'forum',
  async prepareScreen(page, t) {
    await page.getByText(/barncykel/).waitFor();
    await page.route('**/v1/**', (route) => route.abort());
    await chooseOption(page, t('forum.filters.question'));
  },
});
