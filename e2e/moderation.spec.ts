import { expect, test } from '@playwright/test';
import { createAuthorAndReader } from '../apps/server/test/factories/moderation.ts';
import { chooseOption, openPreview, pressButton } from './preview.ts';

test("a report reaches an admin's open queue, and the removal reaches the reporter", async ({
  page,
  context,
}) => {
  const { reader, admin, post } = await createAuthorAndReader();
  const adminPage = await context.newPage();
  await openPreview(adminPage, admin.email, 'admin/reports');
  await openPreview(page, reader.email, `posts/${post.id}`);

  await pressButton(page, 'Post options');
  await pressButton(page, 'Report to the board');
  await chooseOption(page, 'Offensive');
  await pressButton(page, 'Send report');
  await pressButton(adminPage, 'Remove the content');

  await expect(page.getByText('Removed by the board')).toBeVisible();
});
