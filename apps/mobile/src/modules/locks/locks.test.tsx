import { screen, waitFor } from '@testing-library/react-native';
import { setFakeBehaviour } from '../../../../server/test/clients/control-client.ts';
import {
  changeTestLock,
  createDoorResident,
  createTestConnection,
  submitTestAccount,
} from '../../../../server/test/factories/lock-connections.ts';
import {
  approveTestDevice,
  createLockFile,
  createTestDoor,
  createTestGuestAccess,
  importTestLocks,
  listGatewayCommands,
  sendTestCommand,
  unlockWithGuestCode,
} from '../../../../server/test/factories/locks.ts';
import { createTestHouseholdMember } from '../../../../server/test/factories/members.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp } from '../../../test/test-phone.tsx';
import {
  chooseOption,
  fillField,
  pressBackButton,
  pressButton,
  waitUntilHidden,
} from '../../../test/user-actions.ts';

setUpServer();

test('unlocking takes two taps from Home and device authentication', async () => {
  const { resident } = await createTestDoor();
  const phone = await renderApp(resident);

  await pressButton('Door');
  await pressButton('Unlock');

  expect(await screen.findByText('Unlocked')).toBeOnTheScreen();
  expect(await screen.findByText('Alva Sjöberg unlocked')).toBeOnTheScreen();
  expect(phone.deviceAuthentication.reasons).toEqual(['Unlock Front door']);
});

test('a phone without a screen lock shows a prompt to set one and sends no command', async () => {
  const door = await createTestDoor();
  const phone = await renderApp(door.resident, 'door');
  phone.deviceAuthentication.result = 'no-screen-lock';

  await pressButton('Lock');
  await waitFor(() => expect(phone.links.hasOpenedScreenLockSettings).toBe(true));
  await screen.findByRole('button', { name: 'Lock', busy: false });

  expect(phone.system.confirmations).toMatchObject([{ title: 'Set a screen lock first' }]);
  expect(await listGatewayCommands(door)).toEqual([]);
});

test('rejected device authentication creates no guest access', async () => {
  const { resident } = await createTestDoor();
  const phone = await renderApp(resident, 'door/guests/new');
  phone.deviceAuthentication.result = 'rejected';

  await fillField('Guest’s name', 'Plumber');
  await pressButton('Create guest access');
  await waitFor(() => expect(phone.deviceAuthentication.reasons).toHaveLength(1));

  expect(
    await screen.findByRole('button', { name: 'Create guest access', busy: false }),
  ).toBeOnTheScreen();
});

test('leaving the guest form after rejected device authentication requires confirmation', async () => {
  const { resident } = await createTestDoor();
  const phone = await renderApp(resident, 'door/guests/new');
  phone.deviceAuthentication.result = 'rejected';
  await fillField('Guest’s name', 'Plumber');
  await pressButton('Create guest access');
  await waitFor(() => expect(phone.deviceAuthentication.reasons).toHaveLength(1));
  await screen.findByRole('button', { name: 'Create guest access', busy: false });

  await pressBackButton();

  expect(phone.system.confirmations).toMatchObject([{ title: 'Discard your changes?' }]);
});

test('an unlock that loses the connection is not sent after reconnecting', async () => {
  const door = await createTestDoor();
  await sendTestCommand(door, 'lock');
  const phone = await renderApp(door.resident, 'door');
  // The connection is closed after the tap, because the button is disabled once the app is offline.
  phone.deviceAuthentication.authenticateUser = async () => {
    phone.network.goOffline();
    return 'authenticated';
  };

  await pressButton('Unlock');
  await screen.findByText('Door did not respond');
  phone.network.goOnline();
  await screen.findByText('Locked');

  expect(await listGatewayCommands(door)).toMatchObject([{ action: 'lock' }]);
});

test('the buttons are disabled while offline', async () => {
  const { resident } = await createTestDoor();
  const phone = await renderApp(resident, 'door');
  await screen.findByText('Unknown');

  phone.network.goOffline();

  expect(await screen.findByRole('button', { name: 'Unlock', disabled: true })).toBeOnTheScreen();
});

test('a jammed lock shows an unknown state and the cause', async () => {
  const door = await createTestDoor();
  await sendTestCommand(door, 'lock');
  await setFakeBehaviour('lockGateway', { isFailing: true });
  await renderApp(door.resident, 'door');

  await pressButton('Lock');

  expect(await screen.findByRole('alert', { name: 'The lock is jammed' })).toBeOnTheScreen();
  expect(screen.getByText('Unknown')).toBeOnTheScreen();
});

test('a new phone is approved with the activation code', async () => {
  const { resident, activationCode } = await createTestDoor();
  await renderApp(await createTestHouseholdMember(resident), 'door');

  await fillField('Activation code', activationCode);
  await pressButton('Approve');

  expect(await screen.findByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
});

test('a resident removes another device', async () => {
  const { resident, activationCode } = await createTestDoor();
  await approveTestDevice(await createTestHouseholdMember(resident), activationCode);
  await renderApp(resident, 'door/devices');

  await pressButton('Remove Test phone');
  await waitUntilHidden(/Erik Sjöberg/);

  expect(screen.getByText('This phone')).toBeOnTheScreen();
});

test('replacing the activation code needs device authentication', async () => {
  const { resident } = await createTestDoor();
  const phone = await renderApp(resident, 'door/devices');

  await pressButton('Replace activation code');

  expect(await screen.findByText(/^\w{4}-\w{4}-\w{4}$/)).toBeOnTheScreen();
  expect(phone.deviceAuthentication.reasons).toEqual(['Replace activation code']);
});

test('a resident revokes a guest', async () => {
  const door = await createTestDoor();
  const { code } = await createTestGuestAccess(door);
  await renderApp(door.resident, 'door');

  await pressButton(/Plumber/);
  await pressButton('Revoke access');
  await waitUntilHidden('Plumber');

  expect(await unlockWithGuestCode(code)).toMatchObject({ status: 403 });
});

test('a phone that cannot open its screen lock settings shows instructions without a button', async () => {
  const door = await createTestDoor();
  const phone = await renderApp(door.resident, 'door');
  phone.deviceAuthentication.result = 'no-screen-lock';
  phone.links.openScreenLockSettings = null;

  await pressButton('Lock');

  await waitFor(() => expect(phone.system.alertTitles).toEqual(['Set a screen lock first']));
  expect(phone.system.confirmations).toEqual([]);
});

test('a resident connects a lock account and gets its activation code', async () => {
  const phone = await renderApp(await createDoorResident(), 'door');
  phone.links.openAuthSession = (url) => submitTestAccount(url);

  await pressButton('Connect a lock account');

  expect(await screen.findByText(/^\w{4}-\w{4}-\w{4}$/)).toBeOnTheScreen();
});

test('a guest gets a keypad code until a chosen end time', async () => {
  const phone = await renderApp((await createTestConnection()).resident, 'door/guests/new');

  await fillField('Guest’s name', 'Plumber');
  await chooseOption('Choose end time');
  await chooseOption('Link and keypad code');
  await pressButton('Create guest access');
  await pressButton('Share');

  expect(phone.system.sharedTexts[0]).toMatch(/12:00:.*enter \d{6} on the lock’s keypad/s);
});

test('the revocation of a keypad code is pending while the lock is offline', async () => {
  const connection = await createTestConnection();
  await createTestGuestAccess(connection, { hasKeypadCode: true });
  await changeTestLock(connection, 'offline');
  await renderApp(connection.resident, 'door');

  await pressButton(/Plumber/);
  await pressButton('Revoke access');

  expect(await screen.findByText(/Revocation pending/)).toBeOnTheScreen();
});

test('guest access defaults to the front door', async () => {
  const resident = await createDoorResident();
  const { apartmentNumber, id } = resident.apartment;
  const { activationCodes } = await importTestLocks(
    resident.association.id,
    createLockFile(`${apartmentNumber};${id}-1;Förråd`, `${apartmentNumber};${id}-2;Ytterdörr`),
  );
  await approveTestDevice(resident, activationCodes[0].code);

  await renderApp(resident, 'door/guests/new');

  expect(await screen.findByRole('radio', { name: 'Ytterdörr', checked: true })).toBeOnTheScreen();
});
