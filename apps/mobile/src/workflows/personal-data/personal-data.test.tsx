import { leaveHouseholdEndpoint } from '@brf/contract/workflows/move-out';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createTestAssociation,
  createTestEmail,
  createTestHouseholdMember,
  createTestResident,
  createTestUser,
  getSignInCode,
} from '../../../../server/test/factories/members.ts';
import { createAuthorAndReader } from '../../../../server/test/factories/moderation.ts';
import { deleteTestAccount } from '../../../../server/test/factories/personal-data.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp, waitUntilStored } from '../../../test/test-phone.tsx';
import { fillField, pressButton, waitUntilHidden } from '../../../test/user-actions.ts';

setUpServer();

async function deleteAccount() {
  await pressButton('Privacy and my data');
  await pressButton('Delete my account');
  await pressButton('Delete permanently');
  await screen.findByRole('button', { name: 'Sign in' });
}

test('a resident exports their data to the share sheet', async () => {
  const phone = await renderApp(await createTestResident(), 'me/privacy');

  await pressButton('Export my data');

  await waitFor(() =>
    expect(phone.files.sharedFiles).toMatchObject([
      { name: 'min-brf-my-data.zip', contentType: 'application/zip' },
    ]),
  );
});

test('deleting the account also erases it from the phone', async () => {
  const resident = await createTestResident();
  const phone = await renderApp(resident, 'me');
  await waitUntilStored(phone, resident.email);

  await deleteAccount();

  await waitFor(() => expect(phone.getStoredText()).not.toContain(resident.email));
});

test('a user without a membership deletes their account', async () => {
  await renderApp(await createTestUser());

  await deleteAccount();

  expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
});

test('a former resident deletes their account', async () => {
  const formerMember = await createTestHouseholdMember(await createTestResident());
  await formerMember.apiClient.callEndpoint(leaveHouseholdEndpoint, {});
  await renderApp(formerMember, 'me');

  await deleteAccount();

  expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
});

test('shows the last admin the deletion blocker', async () => {
  await renderApp((await createTestAssociation()).admin, 'me/delete-account');

  expect(await screen.findByText(/Make another member an admin first/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete permanently' })).toBeDisabled();
});

test("a deleted account's post is shown as a placeholder", async () => {
  const { author, reader } = await createAuthorAndReader();
  await deleteTestAccount(author);

  await renderApp(reader, 'forum');

  expect(await screen.findByText('The author has deleted their account')).toBeOnTheScreen();
});

test('a resident changes their e-mail address', async () => {
  const newEmail = createTestEmail();
  await renderApp(await createTestResident(), 'me/profile');

  await pressButton(/Change e-mail address/);
  await fillField('E-mail address', newEmail);
  await pressButton('Send code');
  await screen.findByLabelText('Code');
  await fillField('Code', await getSignInCode(newEmail));
  await pressButton('Confirm the new address');

  await waitUntilHidden('Confirm the new address');
  expect(await screen.findByText(newEmail)).toBeOnTheScreen();
});
