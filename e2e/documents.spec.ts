import { expect, test } from '@playwright/test';
import { TEST_IMAGE } from '../apps/server/test/factories/files.ts';
import { createTestResident } from '../apps/server/test/factories/members.ts';
import { chooseFiles, fillField, openPreview, pressButton } from './preview.ts';

test("a resident finds and opens an admin's upload", async ({ page, context }) => {
  const resident = await createTestResident();
  await openPreview(page, resident.email, 'documents');
  await fillField(page, 'Search', 'gård');

  const adminPage = await context.newPage();
  await openPreview(adminPage, resident.association.admin.email, 'documents');
  await pressButton(adminPage, 'Upload');
  await chooseFiles(adminPage, 'Choose file', [{ name: 'Gårdsplan.png', buffer: TEST_IMAGE }]);
  await pressButton(adminPage, 'Save');
  await pressButton(page, /^Gårdsplan/);

  await expect(page.getByAltText('Gårdsplan.png')).toHaveJSProperty('naturalWidth', 4);
});
