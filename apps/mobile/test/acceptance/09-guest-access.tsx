import { setServerTime } from '../../../server/test/clients/control-client.ts';
import {
  createTestDoor,
  listGatewayCommands,
  unlockWithGuestCode,
} from '../../../server/test/factories/locks.ts';
import { renderApp } from '../test-phone.tsx';
import { chooseOption, fillField, pressButton } from '../user-actions.ts';

async function unlockAfterMinutes(code: string, minuteCount: number) {
  await setServerTime(new Date(Date.now() + minuteCount * 60_000).toISOString());
  return unlockWithGuestCode(code);
}

test('a guest code for 2 hours works inside the window and is rejected afterwards', async () => {
  const door = await createTestDoor();
  const phone = await renderApp(door.resident, 'door');

  await pressButton('New guest');
  await fillField('Guest’s name', 'Plumber');
  await chooseOption('2 hours');
  await pressButton('Create guest access');
  await pressButton('Share');
  const code = String(phone.system.sharedTexts[0]?.match(/code (\S+)/)?.[1]);

  expect(await unlockAfterMinutes(code, 119)).toMatchObject({ status: 200 });
  expect(await unlockAfterMinutes(code, 121)).toMatchObject({ status: 403 });
  expect(await listGatewayCommands(door)).toMatchObject([{ action: 'unlock' }]);
});
