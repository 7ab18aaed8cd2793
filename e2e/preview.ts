import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import {
  callControlRoute,
  setTestServerUrls,
  testServerUrls,
} from '../apps/server/test/clients/control-client.ts';

setTestServerUrls(JSON.parse(process.env.TEST_SERVER_URLS ?? '{}'));

/** Opens the preview at `path`, signed in as `email` if one is given. */
export async function openPreview(page: Page, email?: string, path = '') {
  if (email !== undefined) {
    const session = await callControlRoute('/sessions', { email });
    await page.addInitScript(({ token, membershipId }) => {
      sessionStorage.setItem('session-token', token);
      sessionStorage.setItem('membership-id', membershipId ?? '');
    }, session);
  }
  page.removeAllListeners('dialog').on('dialog', (dialog) => void dialog.accept());
  await page.goto(`${testServerUrls.serverUrl}/${path}`);
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).first().click();
}

/** Selects a chip or a segment. */
export async function chooseOption(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: { name: string; buffer: Buffer }[],
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(files.map((file) => ({ ...file, mimeType: '' })));
}

export async function expectAccessible(page: Page) {
  // The keyboard focus of a scroll view is a property of the browser preview, not of a phone.
  const { violations } = await new AxeBuilder({ page })
    .disableRules('scrollable-region-focusable')
    .setLegacyMode()
    .analyze();
  const seriousViolations = violations.filter(
    ({ impact }) => impact === 'serious' || impact === 'critical',
  );
  expect(seriousViolations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}
