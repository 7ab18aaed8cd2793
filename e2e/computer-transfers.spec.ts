import { readFile } from 'node:fs/promises';
import { expect, test, type Page } from '@playwright/test';
import { createTestAssociation } from '../apps/server/test/factories/members.ts';
import { readPdfPages } from '../apps/server/test/read-pdf.ts';
import { expectAccessible, fillField, openPreview, pressButton } from './preview.ts';

async function connectComputer(phone: Page, computer: Page) {
  await pressButton(phone, 'Use a computer');
  await computer.goto(await phone.getByText(/\/pc$/).innerText());
  await fillField(computer, 'Code', await phone.getByText(/^\w{4}-\w{4}-\w{4}$/).innerText());
  await pressButton(computer, 'Continue');
  await computer.getByRole('heading', { name: 'Brf Test' }).waitFor();
}

test('a computer uploads a register and downloads it as a PDF', async ({ page, context }) => {
  const { admin } = await createTestAssociation();
  const computer = await context.newPage();
  await openPreview(page, admin.email, 'admin/apartments');
  await pressButton(page, 'Import apartments');

  await connectComputer(page, computer);
  await expectAccessible(computer);
  await computer.getByLabel('File').setInputFiles({
    name: 'lägenheter.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Lägenhetsnummer;Namn\r\n1102;Alva Sjöberg'),
  });
  await pressButton(computer, 'Send to the app');
  await page.getByText(/^Preview of lägenheter.csv/).waitFor();
  await pressButton(page, 'Import');

  await pressButton(page, /Apt\s1102/);
  await pressButton(page, 'Details and pledges');
  await pressButton(page, 'Apartment register extract');
  await connectComputer(page, computer);
  const download = computer.waitForEvent('download');
  await pressButton(computer, 'Download');

  const pdf = await readFile(await (await download).path());
  expect(String(await readPdfPages(pdf))).toContain('Alva Sjöberg');
  await expect(page.getByText(/was sent to the computer/)).toBeVisible();
});
