import { expect, test, type Page } from '@playwright/test';
import { TEST_IMAGE } from '../apps/server/test/factories/files.ts';
import {
  createTestAssociation,
  createTestEmail,
  createTestResident,
  getSignInCode,
} from '../apps/server/test/factories/members.ts';
import { chooseFiles, fillField, openPreview, pressButton } from './preview.ts';

async function signUp(page: Page) {
  const email = createTestEmail();
  await openPreview(page);
  await pressButton(page, 'Sign in');
  await fillField(page, 'E-mail address', email);
  await pressButton(page, 'Send code');
  await page.getByText('Check your e-mail').waitFor();
  await fillField(page, 'Code', await getSignInCode(email));
  await pressButton(page, 'Sign in');
  await fillField(page, 'Name', 'Alva Sjöberg');
  await pressButton(page, 'Continue');
}

test('a resident joins one of 120 imported apartments', async ({ page, context }) => {
  const { admin } = await createTestAssociation();
  const lines = [
    'Lägenhetsnummer',
    ...Array.from({ length: 120 }, (_value, index) => 1001 + index),
  ];
  await openPreview(page, admin.email, 'admin/apartments');
  await pressButton(page, 'Import apartments');
  await chooseFiles(page, 'Choose file', [
    { name: 'register.csv', buffer: Buffer.from(lines.join('\r\n')) },
  ]);
  await pressButton(page, 'Import');
  await fillField(page, 'Search', '1120');
  await pressButton(page, /Apt\s1120/);
  await pressButton(page, 'Invite the household');
  const inviteCode = await page.getByText(/^\w{4}-\w{4}-\w{4}$/).innerText();

  const residentPage = await context.newPage();
  await signUp(residentPage);
  await fillField(residentPage, 'Invite code', inviteCode);
  await fillField(residentPage, 'Apartment number', '1120');
  await pressButton(residentPage, 'Join');

  await expect(residentPage.getByText('Brf Test · Apt 1120')).toBeVisible();
});

test("a post's photos load on a second client", async ({ page, context }) => {
  const resident = await createTestResident();
  const adminPage = await context.newPage();
  await openPreview(adminPage, resident.association.admin.email, 'forum');
  await adminPage.getByText('No posts yet').waitFor();

  await openPreview(page, resident.email, 'forum/new');
  await fillField(page, 'Text', 'Two photos');
  await chooseFiles(
    page,
    'Choose photos',
    ['1.png', '2.png'].map((name) => ({ name, buffer: TEST_IMAGE })),
  );
  await pressButton(page, 'Publish');

  await expect(adminPage.getByLabel('Photo 2 of 2').locator('img')).toHaveJSProperty(
    'naturalWidth',
    4,
  );
});
