import { forwardFaultEndpoint } from '@brf/contract/modules/faults/handling';
import { expect, test } from '@playwright/test';
import {
  createTestCaretaker,
  createTestFault,
  createTestFaultMessage,
} from '../apps/server/test/factories/faults.ts';
import { TEST_IMAGE, uploadTestPhoto } from '../apps/server/test/factories/files.ts';
import { createTestEmail, createTestResident } from '../apps/server/test/factories/members.ts';
import { getSupplierPageUrl } from '../apps/server/test/factories/suppliers.ts';
import { chooseFiles, chooseOption, fillField, openPreview, pressButton } from './preview.ts';

test('a resident reports a fault, an admin assigns it and a caretaker fixes it', async ({
  page,
  context,
}) => {
  const resident = await createTestResident();
  const caretaker = await createTestCaretaker(resident.association);
  await openPreview(page, resident.email, 'faults/new');
  await chooseOption(page, 'Heating');
  await fillField(page, 'Description', 'The radiator is cold');
  await chooseFiles(page, 'Choose photos', [{ name: 'radiator.png', buffer: TEST_IMAGE }]);
  await pressButton(page, 'Send report');

  const adminPage = await context.newPage();
  await openPreview(adminPage, resident.association.admin.email, 'admin/faults');
  await pressButton(adminPage, /Heating/);
  await pressButton(adminPage, /Assigned to/);
  await chooseOption(adminPage, caretaker.name);

  const caretakerPage = await context.newPage();
  await openPreview(caretakerPage, caretaker.email, 'notifications');
  await pressButton(caretakerPage, /assigned to you/);
  await fillField(caretakerPage, 'Write a message', 'I have bled the radiator');
  await pressButton(caretakerPage, 'Send');
  await pressButton(caretakerPage, 'Change status');
  await chooseOption(caretakerPage, 'Resolved');

  await expect(page.getByText('Resolved').last()).toBeVisible();
  await expect(page.getByText('I have bled the radiator')).toBeVisible();
});

test("a message's notification opens at the message", async ({ page }) => {
  const resident = await createTestResident();
  const fault = await createTestFault(resident);
  for (let index = 0; index < 12; index++) {
    await createTestFaultMessage(resident, fault);
  }
  await createTestFaultMessage(resident.association.admin, fault, { body: 'We come on Monday' });
  await openPreview(page, resident.email, 'notifications');

  await pressButton(page, /New message about a fault report/);

  await expect(page.getByText('We come on Monday')).toBeInViewport();
});

test('a contractor marks a fault as fixed without JavaScript', async ({ browser }) => {
  const resident = await createTestResident();
  const photo = await uploadTestPhoto(resident);
  const { id: faultId } = await createTestFault(resident, {
    photoIds: [photo.id],
    contactPhone: '0701740605',
  });
  const contractor = { name: 'Rör AB', email: createTestEmail() };
  await resident.association.admin.apiClient.callEndpoint(forwardFaultEndpoint, {
    faultId,
    ...contractor,
  });
  const page = await browser.newPage({ javaScriptEnabled: false, locale: 'en-GB' });
  await page.goto(await getSupplierPageUrl(contractor, '/contractor/fault/'));
  await page.getByLabel('Message to the reporter').fill('I changed the washer');

  await page.getByRole('button', { name: 'Mark as fixed' }).click();

  await expect(page.getByText('The fault is marked as fixed.')).toBeVisible();
});
