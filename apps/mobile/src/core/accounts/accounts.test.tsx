import { getSessionEndpoint, signOutEndpoint } from '@brf/contract/core/accounts';
import { redeemInviteEndpoint } from '@brf/contract/core/households';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestNews } from '../../../../server/test/factories/forum.ts';
import {
  createTestMeeting,
  createTestMeetingOwner,
} from '../../../../server/test/factories/meetings.ts';
import {
  createTestAssociation,
  createTestEmail,
  createTestInvite,
  createTestResident,
  createTestUser,
  signInWithCode,
} from '../../../../server/test/factories/members.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import {
  createTestPhone,
  renderApp,
  restartApp,
  startApp,
  waitUntilStored,
} from '../../../test/test-phone.tsx';
import {
  chooseOption,
  fillField,
  openTab,
  pressBackButton,
  pressButton,
  requestSignInCode,
  signIn,
  waitUntilHidden,
} from '../../../test/user-actions.ts';

setUpServer();

test('a wrong code stays on Sign-in and offers a new one', async () => {
  await renderApp();
  await requestSignInCode(createTestEmail());

  await fillField('Code', 'XXXXXX');
  await pressButton('Sign in');

  expect(await screen.findByText(/The code is wrong or has expired/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
});

test('an invite link opened before sign-in fills in the code', async () => {
  const { email } = await createTestUser();
  await renderApp(undefined, 'join?code=ABCD-EFGH-JKMN');

  await signIn(email);

  expect(await screen.findByDisplayValue('ABCD-EFGH-JKMN')).toBeOnTheScreen();
});

test('a revoked session returns to Sign-in', async () => {
  const resident = await createTestResident();
  await renderApp(resident);
  await screen.findByText(/Brf Test/);

  await resident.apiClient.callEndpoint(signOutEndpoint, {});

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('sign-out erases everything stored on the phone', async () => {
  const resident = await createTestResident();
  await createTestNews(resident.association, { title: 'Cached headline' });
  const phone = await renderApp(resident);
  await waitUntilStored(phone, 'Cached headline');

  await openTab('Me');
  await pressButton('Sign out');

  await waitFor(() => expect(phone.getStoredText()).toBe(''));
  await waitFor(() => expect(phone.secureStorage.getStoredText()).toBe(''));
});

test("switching membership shows the other association's Home", async () => {
  const resident = await createTestResident(await createTestAssociation({ name: 'Brf Linden' }));
  await createTestNews(resident.association, { title: 'Linden headline' });
  const secondMembership = await resident.apiClient.callEndpoint(
    redeemInviteEndpoint,
    await createTestInvite(await createTestAssociation()),
  );
  await renderApp({ ...resident, ...secondMembership }, 'memberships');

  await pressButton(/Brf Linden/);

  expect(await screen.findByText('Linden headline')).toBeOnTheScreen();
});

test('an invalid phone number gets an inline error', async () => {
  await renderApp(await createTestResident(), 'me/profile');

  await fillField('Phone number', '070-12');
  await pressButton('Save');

  expect(await screen.findByText('Check the phone number')).toBeOnTheScreen();
});

test("a chosen language overrides the phone's after a restart", async () => {
  const phone = await renderApp(await createTestResident(), 'me/language');
  await chooseOption('Svenska');
  await screen.findByText('Samma som telefonen');

  await restartApp(phone, 'me');

  expect(await screen.findByText('Inställningar')).toBeOnTheScreen();
});

test('"Same as the phone" ends the override', async () => {
  await renderApp(await createTestResident(), 'me/language');
  await chooseOption('Svenska');

  await chooseOption('Samma som telefonen');

  expect(await screen.findByText('Same as the phone')).toBeOnTheScreen();
});

test('sends a changed device language to the server', async () => {
  const resident = await createTestResident();
  const phone = await createTestPhone(resident);
  phone.system.languageCodes = ['sv'];

  await startApp(phone);

  await waitFor(async () =>
    expect(await resident.apiClient.callEndpoint(getSessionEndpoint, {})).toMatchObject({
      user: { language: 'sv' },
    }),
  );
});

test("Home shows the server's texts in a changed device language", async () => {
  const owner = await createTestMeetingOwner();
  await createTestMeeting(owner.association);
  const phone = await createTestPhone(owner);
  phone.system.languageCodes = ['sv'];

  await startApp(phone);

  expect(await screen.findByText('Ordinarie föreningsstämma')).toBeOnTheScreen();
});

test('a resident signs out another device', async () => {
  const resident = await createTestResident();
  const lostPhone = await createTestUser(resident);
  await renderApp(resident, 'me/devices');

  await pressButton('Sign out');

  await waitUntilHidden(/Last used/);
  await expect(lostPhone.apiClient.callEndpoint(getSessionEndpoint, {})).rejects.toMatchObject({
    code: 'UNAUTHENTICATED',
  });
});

test('the back button returns from the code to the e-mail address', async () => {
  const email = createTestEmail();
  await renderApp();
  await requestSignInCode(email);

  await pressBackButton();

  expect(await screen.findByDisplayValue(email)).toBeOnTheScreen();
});

test("a new device's notification signs it out with one tap", async () => {
  const resident = await createTestResident();
  await signInWithCode(resident.email);
  await renderApp(resident, 'notifications');
  await pressButton(/A new device has signed in/);

  await pressButton('Sign out that device');

  expect(await screen.findByText('That device is signed out')).toBeOnTheScreen();
});

test("an invite's web link fills in the code", async () => {
  const phone = await renderApp(await createTestUser());
  await screen.findByRole('button', { name: 'Join' });

  await act(() => phone.links.receiveUrl(`${phone.network.serverUrl}/join/ABCD-EFGH-JKMN`));

  expect(await screen.findByDisplayValue('ABCD-EFGH-JKMN')).toBeOnTheScreen();
});
