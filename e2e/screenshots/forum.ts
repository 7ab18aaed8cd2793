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
captureScreen('forum-news-delivery', {
  email: DEMO_ADMIN_EMAIL,
  path: 'news',
  async prepareScreen(page, t) {
    await pressButton(page, /Vattnet/);
    await page.getByText(t('forum.deliveryHint')).click();
  },
});
captureScreen('forum-print-queue', { email: DEMO_ADMIN_EMAIL, path: 'admin/letters' });
captureScreen('forum-news-entrance', {
  email: DEMO_ADMIN_EMAIL,
  path: 'admin/news/new',
  async prepareScreen(page, t) {
    await chooseOption(page, t('forum.audience.types.entrances'));
    await page.getByRole('checkbox', { name: 'Lindvägen 2' }).click();
    await page.getByRole('switch', { name: t('forum.markImportant') }).click();
    await page.getByText(t('delivery.letterWaiting')).scrollIntoViewIfNeeded();
  },
});
captureScreen('forum-news-apartments', {
  email: DEMO_ADMIN_EMAIL,
  path: 'admin/news/new',
  async prepareScreen(page, t) {
    await chooseOption(page, t('forum.audience.types.apartments'));
    await page.getByText(t('forum.audience.chooseApartments')).click();
    await page.getByRole('checkbox', { name: '1002' }).click();
  },
});
captureScreen('forum-news-period', {
  email: DEMO_ADMIN_EMAIL,
  path: 'admin/news/new',
  async prepareScreen(page, t) {
    await page.getByRole('switch', { name: t('forum.period.label') }).click();
    await page.getByRole('switch', { name: t('forum.schedule.label') }).click();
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

function createConflict(code: string, details = {}) {
  return {
    status: 409,
    headers: { 'access-control-allow-origin': '*' },
    json: { code, message: '', details },
  };
}

const ALREADY_CREATED = createConflict('ALREADY_CREATED', {
  storedFields: { category: 'general', body: 'Vi ses på gården klockan 18.', photoIds: [] },
});

captureScreen('forum-first-attempt', {
  email,
  path: 'forum/new',
  async prepareScreen(page, t) {
    await page.route('**/v1/posts', (route) => route.fulfill(ALREADY_CREATED));
    await page.getByLabel(t('forum.body'), { exact: true }).fill('Vi ses på gården klockan 19.');
    await pressButton(page, t('forum.publish'));
  },
});
captureScreen('forum-comment-first-attempt', {
  email,
  path: 'forum',
  async prepareScreen(page, t) {
    await pressButton(page, /barncykel/);
    await page.route('**/comments', (route) =>
      route.request().method() === 'POST' ? route.fulfill(ALREADY_CREATED) : route.continue(),
    );
    await page.getByLabel(t('forum.writeComment')).fill('Vi ses på gården klockan 19.');
    await pressButton(page, t('common.send'));
  },
});
captureScreen('forum-edit-conflict', {
  email: DEMO_ADMIN_EMAIL,
  path: 'news',
  async prepareScreen(page, t) {
    await pressButton(page, /Årsstämman/);
    await pressButton(page, t('forum.postOptions'));
    await pressButton(page, t('common.edit'));
    await page.getByLabel(t('forum.newsTitle')).fill('Årsstämma på tisdag');
    await page.route('**/v1/news/*', async (route) => {
      if (route.request().method() === 'PUT') {
        return route.fulfill(createConflict('EDIT_CONFLICT'));
      }
      const response = await route.fetch();
      return route.fulfill({
        response,
        json: { ...(await response.json()), title: 'Årsstämma på onsdag' },
      });
    });
    await pressButton(page, t('common.save'));
  },
});
