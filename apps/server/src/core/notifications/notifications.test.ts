import { signOutEndpoint } from '@brf/contract/core/accounts';
import {
  markAllNotificationsReadEndpoint,
  markNotificationReadEndpoint,
} from '@brf/contract/core/notifications';
import { getHomeEndpoint } from '@brf/contract/workflows/home';
import { expect, test } from 'vitest';
import {
  listMails,
  runJobs,
  runScheduledJob,
  setFakeBehaviour,
  setServerTime,
} from '../../../test/clients/control-client.ts';
import { connectTestSocket } from '../../../test/clients/socket-client.ts';
import {
  createTestHouseholdMember,
  createTestResident,
  createTestUser,
  type TestResident,
} from '../../../test/factories/members.ts';
import {
  deliverTestPushes,
  listTestNotifications,
  registerTestPushToken,
  setTestPreference,
} from '../../../test/factories/notifications.ts';
import { callDuringSignOut } from '../../../test/scenarios/call-during-sign-out.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { deliverNotifications } from './deliver-notifications.ts';
import { deleteOldNotificationsJob } from './jobs.ts';
import { sendNotifications, type NewNotification } from './send-notifications.ts';

const { dependencies } = await setUpTestServer();

function createNotification(
  resident: TestResident,
  fields: Partial<NewNotification> = {},
): NewNotification {
  return {
    associationId: resident.association.id,
    recipients: { householdId: resident.householdId },
    category: 'payments',
    path: 'payments',
    getText: (language) => ({ title: `Title in ${language}`, body: 'Private detail' }),
    ...fields,
  };
}

async function commitNotifications(notifications: NewNotification[]) {
  await dependencies.database
    .transaction()
    .execute((transaction) => sendNotifications(transaction, dependencies, notifications));
}

async function notifyHousehold(resident: TestResident, fields?: Partial<NewNotification>) {
  await commitNotifications([createNotification(resident, fields)]);
}

async function getUnreadCount(resident: TestResident) {
  const home = await resident.apiClient.callEndpoint(getHomeEndpoint, {});
  return home.unreadNotificationCount;
}

test('a household notification reaches its members and no neighbour', async () => {
  const resident = await createTestResident();
  const partner = await createTestHouseholdMember(resident);
  const neighbour = await createTestResident(resident.association);

  await notifyHousehold(resident);

  expect(await listTestNotifications(partner)).toMatchObject([
    { title: 'Title in en', body: 'Private detail', path: 'payments', isRead: false },
  ]);
  expect(await listTestNotifications(neighbour)).toEqual([]);
});

test('a member of another association is never a recipient', async () => {
  const resident = await createTestResident();
  const stranger = await createTestResident();

  await notifyHousehold(resident, { recipients: { membershipIds: [stranger.membershipId] } });

  expect(await listTestNotifications(stranger)).toEqual([]);
});

test('a resident who has not moved in is not a recipient', async () => {
  const resident = await createTestResident(undefined, { moveInDate: '2027-03-01' });

  await notifyHousehold(resident, { recipients: { access: 'household' } });

  await setServerTime('2027-03-01T08:00:00Z');
  expect(await listTestNotifications(resident)).toEqual([]);
});

test('a rollback stores nothing and sends nothing', async () => {
  const resident = await createTestResident();
  const pushToken = await registerTestPushToken(resident);
  const transaction = await dependencies.database.startTransaction().execute();
  await sendNotifications(transaction, dependencies, [createNotification(resident)]);

  await transaction.rollback().execute();

  expect(await listTestNotifications(resident)).toEqual([]);
  expect(await deliverTestPushes(pushToken)).toEqual([]);
});

test('one call stores 2,000 notifications', async () => {
  const resident = await createTestResident();

  await commitNotifications(Array.from({ length: 2000 }, () => createNotification(resident)));

  expect(await getUnreadCount(resident)).toBe(2000);
});

test('the recipient gets a live update', async () => {
  const resident = await createTestResident();
  const { changes } = await connectTestSocket(resident);

  await notifyHousehold(resident);

  await expect.poll(() => changes).toEqual([{ topic: 'notifications' }]);
});

test('reading one notification lowers the unread count by one', async () => {
  const resident = await createTestResident();
  await commitNotifications([createNotification(resident), createNotification(resident)]);
  const [notification] = await listTestNotifications(resident);

  await resident.apiClient.callEndpoint(markNotificationReadEndpoint, {
    notificationId: String(notification?.id),
  });

  expect(await getUnreadCount(resident)).toBe(1);
});

test('marking all as read affects only the own inbox', async () => {
  const resident = await createTestResident();
  const partner = await createTestHouseholdMember(resident);
  await notifyHousehold(resident);

  await resident.apiClient.callEndpoint(markAllNotificationsReadEndpoint, {});

  expect(await getUnreadCount(resident)).toBe(0);
  expect(await getUnreadCount(partner)).toBe(1);
});

test('a push has the title and the target, but not the body', async () => {
  const resident = await createTestResident();
  const pushToken = await registerTestPushToken(resident);

  await notifyHousehold(resident);

  expect(await deliverTestPushes(pushToken)).toEqual([
    {
      pushToken,
      title: 'Title in en',
      target: {
        notificationId: expect.any(String),
        membershipId: resident.membershipId,
        path: 'payments',
      },
    },
  ]);
});

test('a disabled category reaches the inbox without a push', async () => {
  const resident = await createTestResident();
  const pushToken = await registerTestPushToken(resident);
  await setTestPreference(resident, 'payments', false);

  await notifyHousehold(resident);

  expect(await deliverTestPushes(pushToken)).toEqual([]);
  expect(await getUnreadCount(resident)).toBe(1);
});

test.each(['locks', 'account'] as const)('the category %s cannot be disabled', async (category) => {
  await expect(
    setTestPreference(await createTestResident(), category, false),
  ).rejects.toMatchObject({
    code: 'NOTIFICATION_CATEGORY_REQUIRED',
  });
});

test("a phone does not receive its previous account's pushes", async () => {
  const previousUser = await createTestResident();
  const pushToken = await registerTestPushToken(previousUser);
  await registerTestPushToken(await createTestUser(), pushToken);

  await notifyHousehold(previousUser);

  expect(await deliverTestPushes(pushToken)).toEqual([]);
});

test('registering a push token during a sign-out gives UNAUTHENTICATED', async () => {
  const resident = await createTestResident();

  const response = callDuringSignOut(dependencies.database, resident, () =>
    registerTestPushToken(resident),
  );

  await expect(response).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
});

test('a sign-out stops a push that awaits a retry', async () => {
  const resident = await createTestResident();
  const pushToken = await registerTestPushToken(resident);
  await setFakeBehaviour('pushSender', { isFailing: true });
  await notifyHousehold(resident);
  await runJobs();
  await setFakeBehaviour('pushSender', { isFailing: false });

  await resident.apiClient.callEndpoint(signOutEndpoint, {});

  await setServerTime('2027-02-01T09:00:00Z');
  expect(await deliverTestPushes(pushToken)).toEqual([]);
});

test('a repeated delivery job sends one e-mail', async () => {
  const resident = await createTestResident();
  await notifyHousehold(resident, { sendsMail: true });
  const notifications = await listTestNotifications(resident);

  await deliverNotifications(
    dependencies,
    notifications.map(({ id }) => id),
  );
  await runJobs();

  const mails = await listMails(resident.email);
  expect(mails.filter(({ subject }) => subject === 'Brf Test: Title in en')).toHaveLength(1);
});

test('a notification is deleted after a year', async () => {
  const resident = await createTestResident();
  await notifyHousehold(resident, { path: 'recent' });
  await setServerTime('2026-01-31T08:00:00Z');
  await notifyHousehold(resident, { path: 'old' });
  await setServerTime('2027-02-01T09:00:00Z');

  await runScheduledJob(deleteOldNotificationsJob);

  expect(await listTestNotifications(resident)).toMatchObject([{ path: 'recent' }]);
});
