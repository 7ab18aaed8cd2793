import { screen } from '@testing-library/react-native';
import { setServerTime } from '../../../../server/test/clients/control-client.ts';
import { uploadFromComputer } from '../../../../server/test/factories/computer-transfers.ts';
import { createTestAssociation } from '../../../../server/test/factories/members.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp } from '../../../test/test-phone.tsx';
import { pressButton, suspendAndResumeApp } from '../../../test/user-actions.ts';

setUpServer();

async function readCode() {
  const element = await screen.findByText(/^\w{4}-\w{4}-\w{4}$/);
  return String(element.props.children);
}

async function openImportCode() {
  await renderApp((await createTestAssociation()).admin, 'admin/apartments/import');
  await pressButton('Use a computer');
  return readCode();
}

test('an upload from a computer opens in the preview', async () => {
  await uploadFromComputer(await openImportCode());

  expect(await screen.findByText(/^Preview of lägenheter.csv/)).toBeOnTheScreen();
});

test('a refused file shows the reason, and a corrected file replaces it', async () => {
  await uploadFromComputer(await openImportCode(), 'Lägenhetsnummer');
  await screen.findByText('The file has no rows to import.');

  await pressButton('Send another file');
  await uploadFromComputer(await readCode());

  expect(await screen.findByText(/^Preview of lägenheter.csv/)).toBeOnTheScreen();
});

test('an expired code can be replaced', async () => {
  const expiredCode = await openImportCode();
  await setServerTime(new Date(Date.now() + 11 * 60_000).toISOString());
  await suspendAndResumeApp();

  await pressButton('Get a new code');

  expect(await readCode()).not.toBe(expiredCode);
});
