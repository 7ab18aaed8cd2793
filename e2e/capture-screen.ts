import { expect, type Page, test } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createI18n, selectLanguage } from '../apps/mobile/src/i18n/create-i18n.ts';
import { expectAccessible, openPreview } from './preview.ts';

interface ScreenCapture {
  /** The account to sign in as. */
  email?: string;
  path?: string;
  /** Navigates from `path` to the state to capture. It must not change the demo data. */
  prepareScreen?: (page: Page, t: TFunction) => Promise<unknown>;
}

/** Saves `screenshots/<variant>/<name>.png` and checks the screen with axe. */
export function captureScreen(name: string, { email, path, prepareScreen }: ScreenCapture) {
  test(name, async ({ page, locale }, { project }) => {
    await openPreview(page, email, path);
    await prepareScreen?.(page, createI18n(selectLanguage([locale ?? ''])).t);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await page.waitForLoadState('networkidle');
    await expect(page.locator('[aria-busy=true]')).toHaveCount(0);

    await page.screenshot({
      path: `screenshots/${project.name.replace('screens-', '')}/${name}.png`,
      animations: 'disabled',
    });
    await expectAccessible(page);
  });
}
