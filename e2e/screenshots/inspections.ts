import type { Page } from '@playwright/test';
import {
  DEMO_ADMIN_EMAIL,
  DEMO_INSPECTOR_EMAIL,
  DEMO_RESIDENT_EMAIL as email,
} from '../../apps/server/dev/demo-data/accounts.ts';
import { listMails, runJobs } from '../../apps/server/test/clients/control-client.ts';
import { captureScreen } from '../capture-screen.ts';
import { pressButton } from '../preview.ts';

const rounds = { email: DEMO_ADMIN_EMAIL, path: 'admin/inspections' };

function openRound(page: Page) {
  return pressButton(page, /^Ventilationskontroll/);
}

async function openInspectorPage(page: Page) {
  await runJobs();
  const [mail] = await listMails(DEMO_INSPECTOR_EMAIL);
  await page.goto(String(mail.text.match(/http\S+/)?.[0]));
}

captureScreen('inspections-answer', { email, path: 'inspections', prepareScreen: openRound });
captureScreen('inspections-round', { ...rounds, prepareScreen: openRound });
captureScreen('inspections-visit', {
  ...rounds,
  async prepareScreen(page, t) {
    await openRound(page);
    await pressButton(page, new RegExp(`\\d.*${t('inspections.results.remark')}$`));
  },
});
captureScreen('inspections-new-round', {
  ...rounds,
  prepareScreen: (page, t) => pressButton(page, t('inspections.newRound')),
});
captureScreen('inspections-inspector', { prepareScreen: openInspectorPage });
captureScreen('inspections-inspector-remark', {
  async prepareScreen(page) {
    await openInspectorPage(page);
    await page.locator('a[href$="&edit"]').first().click();
  },
});
