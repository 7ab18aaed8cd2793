import { expect, test, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { selectLanguage } from '../apps/mobile/src/i18n/select-language.ts';
import { createI18n } from '../apps/mobile/src/shell/create-i18n.ts';
import { expectAccessible, openPreview } from './preview.ts';

interface ScreenCapture {
  /** The e-mail address of the account to sign in as. */
  email?: string;
  path?: string;
  /** Navigates from `path` to the state to capture. It must not change the demo data. */
  prepareScreen?: (page: Page, t: TFunction) => Promise<unknown>;
}

const IDLE_DURATION_MS = 400;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

/** Playwright's own `networkidle` state covers only the first page load. */
function observeNetwork(page: Page) {
  let pendingCount = 0;
  let lastActivityMs = Date.now();
  function recordActivity(countChange: number) {
    pendingCount += countChange;
    lastActivityMs = Date.now();
  }
  page.on('request', () => recordActivity(1));
  page.on('requestfinished', () => recordActivity(-1));
  page.on('requestfailed', () => recordActivity(-1));
  return () => pendingCount === 0 && Date.now() - lastActivityMs > IDLE_DURATION_MS;
}

/** The browser reports a new size in the next frame, and React renders after that. */
function waitForRendering(page: Page) {
  return page.evaluate(
    () =>
      new Promise((resolve) =>
        requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 2000 })),
      ),
  );
}

async function captureViewports(page: Page, variantPrefix: string, name: string) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await waitForRendering(page);
    await expectAccessible(page);
    await page.screenshot({
      path: `screenshots/${variantPrefix}-${viewport.width}/${name}.png`,
      animations: 'disabled',
    });
  }
}

async function switchToDarkScheme(page: Page) {
  const heading = page.getByRole('heading').first();
  const lightColour = await heading.evaluate((element) => getComputedStyle(element).color);
  // Chromium drops the change event if a render reads the scheme first.
  await expect(async () => {
    await page.emulateMedia({ colorScheme: 'light' });
    await waitForRendering(page);
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(heading).not.toHaveCSS('color', lightColour, { timeout: 2000 });
  }).toPass();
}

/** Saves `screenshots/<variant>/<name>.png` per colour scheme and width, and checks each with axe. */
export function captureScreen(name: string, { email, path, prepareScreen }: ScreenCapture) {
  test(name, async ({ page, locale }) => {
    const isNetworkIdle = observeNetwork(page);
    const failedUrls: string[] = [];
    page.on('response', (response) => response.status() >= 500 && failedUrls.push(response.url()));
    await openPreview(page, email, path);
    await prepareScreen?.(page, createI18n(selectLanguage([locale ?? ''])).t);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect.poll(isNetworkIdle, { intervals: [50] }).toBe(true);
    await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
    expect(failedUrls).toEqual([]);

    await captureViewports(page, `light-${locale}`, name);
    await switchToDarkScheme(page);
    await captureViewports(page, `dark-${locale}`, name);
  });
}
