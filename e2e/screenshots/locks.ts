import { revokeGuestAccessEndpoint } from '@brf/contract/modules/locks';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { DEMO_RESIDENT_EMAIL } from '../../apps/server/dev/demo-data/accounts.ts';
import {
  changeTestLock,
  createDoorResident,
  createTestConnection,
} from '../../apps/server/test/factories/lock-connections.ts';
import {
  createTestDoor,
  createTestGuestAccess,
  sendTestCommand,
  unlockWithGuestCode,
} from '../../apps/server/test/factories/locks.ts';
import { captureScreen } from '../capture-screen.ts';
import { chooseOption, fillField, openPreview, pressButton } from '../preview.ts';

async function openApprovedDoor(page: Page, t: TFunction) {
  const door = await createTestDoor();
  await sendTestCommand(door, 'unlock');
  await sendTestCommand(door, 'lock');
  await unlockWithGuestCode((await createTestGuestAccess(door)).code);
  await sendTestCommand(door, 'lock');
  await openPreview(page, door.resident.email, 'door');
  await fillField(page, t('locks.activationCode'), door.activationCode);
  await pressButton(page, t('locks.approve'));
  await page.getByText(t('locks.recentEvents')).waitFor();
}

async function openConnectedDoor(page: Page, t: TFunction) {
  const connection = await createTestConnection();
  const { resident } = connection;
  await createTestGuestAccess(connection, { guestName: 'Maja', hasKeypadCode: true });
  const { id } = await createTestGuestAccess(connection, { hasKeypadCode: true });
  for (const change of ['keypad', 'lock', 'lowBattery', 'offline'] as const) {
    await changeTestLock(connection, change);
  }
  await resident.apiClient.callEndpoint(revokeGuestAccessEndpoint, { guestAccessId: id });
  await openPreview(page, resident.email, 'door');
  await fillField(page, t('locks.activationCode'), connection.activationCode);
  await pressButton(page, t('locks.approve'));
  await page.getByText(t('locks.recentEvents')).waitFor();
}

function captureApprovedScreen(
  name: string,
  prepareScreen: (page: Page, t: TFunction) => Promise<void>,
) {
  captureScreen(name, {
    async prepareScreen(page, t) {
      await openApprovedDoor(page, t);
      await prepareScreen(page, t);
    },
  });
}

captureScreen('locks-activation', { email: DEMO_RESIDENT_EMAIL, path: 'door' });
captureScreen('locks-door', { prepareScreen: openApprovedDoor });
captureScreen('locks-connect', {
  prepareScreen: async (page) => openPreview(page, (await createDoorResident()).email, 'door'),
});
captureScreen('locks-connected', { prepareScreen: openConnectedDoor });
captureScreen('locks-lock-accounts', {
  async prepareScreen(page, t) {
    await openConnectedDoor(page, t);
    await page.getByText(t('locks.connect')).scrollIntoViewIfNeeded();
  },
});
captureScreen('locks-keypad-code', {
  async prepareScreen(page, t) {
    await openConnectedDoor(page, t);
    await pressButton(page, t('locks.newGuest'));
    await fillField(page, t('locks.guestName'), 'Bo');
    await chooseOption(page, t('locks.linkAndKeypad'));
    await pressButton(page, t('locks.createAccess'));
  },
});
captureApprovedScreen('locks-no-response', async (page, t) => {
  await page.route('**/v1/**', (route) => route.abort());
  await pressButton(page, t('locks.actions.unlock'));
});
captureApprovedScreen('locks-log', (page, t) => pressButton(page, t('locks.showAll')));
captureApprovedScreen('locks-devices', (page, t) => pressButton(page, t('locks.approvedDevices')));
captureApprovedScreen('locks-guest', (page) => pressButton(page, /Plumber/));
captureApprovedScreen('locks-new-guest', async (page, t) => {
  await pressButton(page, t('locks.newGuest'));
  await chooseOption(page, t('locks.chooseEnd'));
});
captureApprovedScreen('locks-share', async (page, t) => {
  await pressButton(page, t('locks.newGuest'));
  await fillField(page, t('locks.guestName'), 'Maja');
  await pressButton(page, t('locks.createAccess'));
});
captureScreen('locks-guest-page', {
  async prepareScreen(page, t) {
    await page.goto((await createTestGuestAccess(await createTestDoor())).url);
    await pressButton(page, t('locks.actions.unlock'));
  },
});
captureScreen('locks-guest-page-expired', { path: 'guest/expired' });
