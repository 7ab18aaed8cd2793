import { redeemInviteEndpoint } from '@brf/contract/core/households';
import {
  listNotificationPreferencesEndpoint,
  pushTargetSchema,
} from '@brf/contract/core/notifications';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestFault } from '../../../../server/test/factories/faults.ts';
import { createTestNews } from '../../../../server/test/factories/forum.ts';
import {
  createTestAssociation,
  createTestInvite,
  createTestResident,
  setTestModuleEnabled,
  type TestResident,
} from '../../../../server/test/factories/members.ts';
import {
  deliverTestPushes,
  registerTestPushToken,
} from '../../../../server/test/factories/notifications.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { createTestPhone, renderApp, restartApp, startApp } from '../../../test/test-phone.tsx';
import {
  pressButton,
  setSwitch,
  suspendAndResumeApp,
  waitUntilHidden,
} from '../../../test/user-actions.ts';

setUpServer();

/** Publishes news and returns the target of its push. */
async function pushNews(resident: TestResident) {
  const pushToken = await registerTestPushToken(resident);
  await createTestNews(resident.association);
  const [push] = await deliverTestPushes(pushToken);
  return pushTargetSchema.parse(push?.target);
}

async function signOutOffline(resident: TestResident) {
  const phone = await renderApp(resident, 'me');
  await registerTestPushToken(resident, phone.push.pushToken);
  await screen.findByText(resident.email);
  phone.network.goOffline();
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
  return phone;
}

test('Home counts a new notification, which opens its screen from the inbox', async () => {
  const resident = await createTestResident();
  await renderApp(resident);
  await createTestNews(resident.association);

  await pressButton('Notifications, 1');
  await pressButton(/News from the board/);

  expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
});

test('"Mark all as read" clears the unread marks', async () => {
  const resident = await createTestResident();
  await createTestNews(resident.association);
  await renderApp(resident, 'notifications');

  await pressButton('Mark all as read');

  await waitUntilHidden('New');
  expect(screen.getByText('News from the board')).toBeOnTheScreen();
});

test('a push opens its screen from a cold start', async () => {
  const resident = await createTestResident();
  const phone = await createTestPhone(resident);
  phone.push.initialTarget = await pushNews(resident);

  await startApp(phone);

  expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
});

test('a push for another membership switches to it and opens its screen', async () => {
  const resident = await createTestResident();
  const secondMembership = await resident.apiClient.callEndpoint(
    redeemInviteEndpoint,
    await createTestInvite(await createTestAssociation({ name: 'Brf Eken' })),
  );
  const target = await pushNews(resident);
  const phone = await renderApp({ ...resident, ...secondMembership });
  await screen.findByText(/Brf Eken/);

  await act(() => phone.push.onTap?.(target));

  expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
});

test('an offline sign-out unregisters the device from pushes', async () => {
  const phone = await signOutOffline(await createTestResident());

  expect(phone.push.isStopped).toBe(true);
});

test('a sign-out while offline reaches the server after a restart', async () => {
  const resident = await createTestResident();
  const phone = await signOutOffline(resident);
  phone.network.goOnline();

  await restartApp(phone);

  await waitFor(() => expect(phone.secureStorage.getStoredText()).toBe(''));
  await createTestNews(resident.association);
  expect(await deliverTestPushes(phone.push.pushToken)).toEqual([]);
});

test('a resident subscribes to every forum post', async () => {
  const resident = await createTestResident();
  await renderApp(resident, 'me/notifications');

  await setSwitch('Every new forum post', true);

  await waitFor(async () =>
    expect(
      await resident.apiClient.callEndpoint(listNotificationPreferencesEndpoint, {}),
    ).toContainEqual({ category: 'posts', isEnabled: true }),
  );
});

test('a denied push permission offers the device settings', async () => {
  const phone = await createTestPhone(await createTestResident());
  phone.push.isPermitted = false;
  await startApp(phone, 'me/notifications');

  await pressButton('Turn on notifications');

  expect(phone.links.hasOpenedSettings).toBe(true);
});

test('a denied push permission is not requested again', async () => {
  const phone = await createTestPhone(await createTestResident());
  phone.push.isPermitted = false;
  await startApp(phone);
  await waitFor(() => expect(phone.push.permissionRequestCount).toBe(1));

  await restartApp(phone, 'me/notifications');
  await screen.findByText('Turn on notifications');

  expect(phone.push.permissionRequestCount).toBe(1);
});

test('detects on resume a push permission that was granted in the device settings', async () => {
  const phone = await createTestPhone(await createTestResident());
  phone.push.isPermitted = false;
  await startApp(phone, 'me/notifications');
  await screen.findByText('Turn on notifications');

  phone.push.isPermitted = true;
  await suspendAndResumeApp();

  await waitUntilHidden('Turn on notifications');
});

test('a notification from a disabled module shows the MODULE_DISABLED message', async () => {
  const resident = await createTestResident();
  const { admin } = resident.association;
  await createTestFault(resident);
  await setTestModuleEnabled(admin, 'faults', false);
  await renderApp(admin, 'notifications');

  await pressButton(/fault report/i);

  expect(await screen.findByText(/does not use this feature/)).toBeOnTheScreen();
});

test('a push from a disabled module shows the MODULE_DISABLED message', async () => {
  const resident = await createTestResident();
  const { admin } = resident.association;
  const pushToken = await registerTestPushToken(admin);
  await createTestFault(resident);
  const [push] = await deliverTestPushes(pushToken);
  await setTestModuleEnabled(admin, 'faults', false);
  const phone = await createTestPhone(admin);
  phone.push.initialTarget = pushTargetSchema.parse(push?.target);

  await startApp(phone);

  expect(await screen.findByText(/does not use this feature/)).toBeOnTheScreen();
});

test('an open sheet does not cover the screen that a push opens', async () => {
  const resident = await createTestResident();
  const target = await pushNews(resident);
  const phone = await renderApp(resident, 'household');
  await pressButton('Invite to the household');
  await screen.findByText('Invite code');

  await act(() => phone.push.onTap?.(target));
  await screen.findByText('No comments yet');

  expect(screen.queryByText('Invite code', { includeHiddenElements: true })).toBeNull();
});
