import { afterAll, expect, test, vi } from 'vitest';
import { runJobs, setServerTime } from '../../../test/clients/control-client.ts';
import { startExpoPushServer } from '../../../test/external-services/expo-push-server.ts';
import { createTestResident } from '../../../test/factories/members.ts';
import { registerTestPushToken } from '../../../test/factories/notifications.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import {
  sendNotifications,
  type NewNotification,
} from '../../core/notifications/send-notifications.ts';

const expoServer = await startExpoPushServer();
afterAll(() => expoServer.stopServer());

// The SDK reads its base URL once, when it is imported.
vi.stubEnv('EXPO_BASE_URL', expoServer.url);
const { createExpoPushSender } = await import('./expo-push-sender.ts');
const { dependencies } = await setUpTestServer({
  pushSender: createExpoPushSender({ accessToken: 'test-access-token' }),
});

async function createRecipient() {
  const resident = await createTestResident();
  return { ...resident, pushToken: await registerTestPushToken(resident) };
}
type Recipient = Awaited<ReturnType<typeof createRecipient>>;

async function notifyRecipient({ association, householdId }: Recipient, notificationCount = 1) {
  const notifications = Array.from({ length: notificationCount }, (): NewNotification => ({
    associationId: association.id,
    recipients: { householdId },
    category: 'news',
    path: 'news',
    getText: () => ({ title: 'Title', body: 'Private detail' }),
  }));
  await dependencies.database
    .transaction()
    .execute((transaction) => sendNotifications(transaction, dependencies, notifications));
  await runJobs();
}

async function runJobsAt(time: string) {
  await setServerTime(`2027-02-01T${time}Z`);
  await runJobs();
}

function listRequests({ pushToken }: Recipient) {
  return expoServer.requests.filter(({ messages }) => messages[0]?.to === pushToken);
}

test('sends the title and the target with the access token', async () => {
  const recipient = await createRecipient();

  await notifyRecipient(recipient);

  expect(listRequests(recipient)).toMatchObject([
    {
      authorization: 'Bearer test-access-token',
      messages: [{ title: 'Title', data: { membershipId: recipient.membershipId, path: 'news' } }],
    },
  ]);
});

test('sends at most 100 messages per request', async () => {
  const recipient = await createRecipient();

  await notifyRecipient(recipient, 250);

  const batchSizes = listRequests(recipient).map(({ messages }) => messages.length);
  expect(batchSizes.toSorted((first, second) => first - second)).toEqual([50, 100, 100]);
});

test.each(['ticketErrorsByToken', 'receiptErrorsByToken'] as const)(
  'DeviceNotRegistered in %s removes the token',
  async (errors) => {
    const recipient = await createRecipient();
    expoServer[errors].set(recipient.pushToken, 'DeviceNotRegistered');
    await notifyRecipient(recipient);
    await runJobsAt('08:16:00');

    await notifyRecipient(recipient);

    expect(listRequests(recipient)).toHaveLength(1);
  },
);

test('a successful receipt keeps the token', async () => {
  const recipient = await createRecipient();
  await notifyRecipient(recipient);
  await runJobsAt('08:16:00');

  await notifyRecipient(recipient);

  expect(listRequests(recipient)).toHaveLength(2);
});

test.each([429, 503])('a request that fails with status %i is retried', async (status) => {
  const recipient = await createRecipient();
  expoServer.failureStatuses.push(status);
  await notifyRecipient(recipient);

  await runJobsAt('08:05:00');

  expect(listRequests(recipient)).toHaveLength(1);
});

test.each([
  { time: '08:03:00', requestCount: 2 },
  { time: '08:03:20', requestCount: 3 },
])(
  'MessageRateExceeded doubles the delay: $requestCount requests at $time',
  async ({ time, requestCount }) => {
    const recipient = await createRecipient();
    expoServer.ticketErrorsByToken.set(recipient.pushToken, 'MessageRateExceeded');
    await notifyRecipient(recipient);
    await runJobsAt('08:01:10');

    await runJobsAt(time);

    expect(listRequests(recipient)).toHaveLength(requestCount);
  },
);

test('a request without a response fails at the timeout', async () => {
  const pushToken = 'ExponentPushToken[hanging]';
  expoServer.hangingTokens.add(pushToken);
  const pushSender = createExpoPushSender({ accessToken: undefined, timeoutMs: 100 });

  const result = pushSender.sendPushes([
    { pushToken, title: 'Title', target: { notificationId: '', membershipId: '', path: 'news' } },
  ]);

  await expect(result).rejects.toMatchObject({ cause: { code: 'UND_ERR_HEADERS_TIMEOUT' } });
});
