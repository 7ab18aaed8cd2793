import { expect, test } from '@playwright/test';
import {
  createMonthRows,
  createTestMeteredResident,
  getPreviousMonth,
} from '../apps/server/test/factories/consumption.ts';
import { chooseFiles, openPreview, pressButton } from './preview.ts';

test("an import updates a resident's open chart", async ({ page, context }) => {
  const resident = await createTestMeteredResident();
  await openPreview(page, resident.email, 'consumption');
  await page.getByText('No data yet').waitFor();
  const rows = createMonthRows(getPreviousMonth(), [6, 7, 8, 9, 10]);

  const adminPage = await context.newPage();
  await openPreview(adminPage, resident.association.admin.email, 'admin/meter-readings');
  await chooseFiles(adminPage, 'Choose file', [
    { name: 'readings.csv', buffer: Buffer.from(rows.join('\r\n')) },
  ]);
  await pressButton(adminPage, 'Import');

  await expect(page.getByText('25 % below the median')).toBeVisible();
});
