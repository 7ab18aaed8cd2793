import { expect, test } from '@playwright/test';
import { testServerUrls } from '../apps/server/test/clients/control-client.ts';
import { getSignInCode } from '../apps/server/test/factories/members.ts';
import { createAuthorAndReader } from '../apps/server/test/factories/moderation.ts';
import { expectAccessible, fillField, openPreview, pressButton } from './preview.ts';

test("deleting an account on the web page replaces its post in a neighbour's feed", async ({
  page,
  context,
}) => {
  const { author, reader } = await createAuthorAndReader();
  const readerPage = await context.newPage();
  await openPreview(readerPage, reader.email, 'forum');
  await expect(readerPage.getByText('A rude post')).toBeVisible();

  await page.goto(`${testServerUrls.serverUrl}/delete-account`);
  await fillField(page, 'E-mail address', author.email);
  await pressButton(page, 'Send code');
  await expect(page.getByText('We have sent a six-digit code')).toBeVisible();
  await expectAccessible(page);
  await fillField(page, 'Code', await getSignInCode(author.email));
  await pressButton(page, 'Delete my account');

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(readerPage.getByText('The author has deleted their account')).toBeVisible();
});
