import { expect, test } from '@playwright/test';
import { getLocalDate } from '../apps/server/src/infrastructure/calendar.ts';
import {
  answerTestVisit,
  createTestVisit,
  getInspectorUrl,
  getTestVisit,
  VISIT_PERIOD,
} from '../apps/server/test/factories/inspections.ts';
import './preview.ts';

test("the inspector's page follows a withdrawn consent, and saves a remark", async ({
  page,
  context,
}) => {
  const date = getLocalDate(new Date(), 'Europe/Stockholm');
  const { resident, round } = await createTestVisit({ ...VISIT_PERIOD, date });
  await answerTestVisit(resident, 'service_key');
  await page.goto(await getInspectorUrl(round));
  const consent = page.getByText('You may use the service key.');
  await expect(consent).toBeVisible();

  await context.setOffline(true);
  await expect(consent).toBeHidden({ timeout: 10_000 });
  await answerTestVisit(resident, 'unavailable');
  await context.setOffline(false);
  await expect(page.getByText('The time does not work.')).toBeVisible({ timeout: 10_000 });

  await page.getByRole('link', { name: 'Remark' }).click();
  await page.getByLabel('Remark').fill('The vent is blocked');
  await page.getByRole('button', { name: 'Save the remark' }).click();
  await expect(page.getByText('Remark: The vent is blocked')).toBeVisible();
  expect(await getTestVisit(round, resident)).toMatchObject({ result: 'remark', photo: null });
});
