import { expect, test } from '@playwright/test';
import {
  createTestDoor,
  createTestGuestAccess,
  listGatewayCommands,
  sendTestCommand,
} from '../apps/server/test/factories/locks.ts';
import { expectAccessible, fillField, pressButton } from './preview.ts';

test('a guest unlocks from the link, and a reload does not repeat the command', async ({
  page,
}) => {
  const door = await createTestDoor();
  await page.goto((await createTestGuestAccess(door)).url);

  await pressButton(page, 'Unlock');
  await expect(page.getByRole('alert')).toHaveText('The door is unlocked.');
  await page.reload();

  expect(await listGatewayCommands(door)).toMatchObject([{ action: 'unlock' }]);
  await expectAccessible(page);
});

test('a reload and Back show the current state', async ({ page }) => {
  const door = await createTestDoor();
  const { code, codePageUrl } = await createTestGuestAccess(door);
  await page.goto(codePageUrl);
  await fillField(page, 'Guest code', code);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Lock');
  await expect(page.getByRole('alert')).toHaveText('The door is locked.');
  await sendTestCommand(door, 'unlock');

  await page.reload();
  await expect(page.getByRole('alert')).toHaveText('The door is unlocked.');
  await page.goto(codePageUrl);
  await page.goBack();

  await expect(page.getByRole('alert')).toHaveText('The door is unlocked.');
  expect(await listGatewayCommands(door)).toHaveLength(2);
});

test.describe('in Swedish', () => {
  test.use({ locale: 'sv' });

  test('a guest enters the code and locks', async ({ page }) => {
    const { code, codePageUrl } = await createTestGuestAccess(await createTestDoor());
    await page.goto(codePageUrl);

    await fillField(page, 'Gästkod', code);
    await pressButton(page, 'Fortsätt');
    await pressButton(page, 'Lås');

    await expect(page.getByRole('alert')).toHaveText('Dörren är låst.');
  });
});
