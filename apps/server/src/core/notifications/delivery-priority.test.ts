import { requestSignInCodeEndpoint } from '@brf/contract/core/accounts';
import type { NotificationCategory } from '@brf/contract/core/notifications';
import { expect, test } from 'vitest';
import { listMails, runJobs } from '../../../test/clients/control-client.ts';
import { createTestResident, type TestResident } from '../../../test/factories/members.ts';
import {
  deliverTestPushes,
  listTestNotifications,
  registerTestPushToken,
} from '../../../test/factories/notifications.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { deliverNotifications } from './deliver-notifications.ts';
import { sendNotifications } from './send-notifications.ts';

const { dependencies } = await setUpTestServer();

/** Commits one notification per category, in order, with the category as its title. */
async function notifyResident(resident: TestResident, categories: NotificationCategory[]) {
  for (const category of categories) {
    await dependencies.database.transaction().execute((transaction) =>
      sendNotifications(transaction, dependencies, [
        {
          associationId: resident.association.id,
          recipients: { householdId: resident.householdId },
          category,
          path: 'me',
          sendsMail: true,
          getText: () => ({ title: category, body: '' }),
        },
      ]),
    );
  }
}

/** Creates the push and e-mail jobs, oldest notification first, without running them. */
async function enqueueDeliveries(resident: TestResident) {
  const notifications = await listTestNotifications(resident);
  for (const { id } of notifications.toReversed()) {
    await deliverNotifications(dependencies, [id]);
  }
}

async function listMailSubjects({ email }: TestResident) {
  const mails = await listMails(email);
  return mails.map(({ subject }) => subject);
}

test.each(['locks', 'consumption', 'faults', 'bookings', 'marketplace'] as const)(
  'a %s notification precedes earlier news, which precedes an earlier invoice',
  async (category) => {
    const resident = await createTestResident();
    const pushToken = await registerTestPushToken(resident);
    await notifyResident(resident, ['payments', 'news', category]);

    const pushes = await deliverTestPushes(pushToken);

    expect(pushes.map(({ title }) => title)).toEqual([category, 'news', 'payments']);
  },
);

test('an urgent push precedes the pushes that are already queued', async () => {
  const resident = await createTestResident();
  const pushToken = await registerTestPushToken(resident);
  await notifyResident(resident, ['payments', 'locks']);
  await enqueueDeliveries(resident);

  const pushes = await deliverTestPushes(pushToken);

  expect(pushes.map(({ title }) => title)).toEqual(['locks', 'payments']);
});

test('an urgent e-mail precedes the e-mails that are already queued', async () => {
  const resident = await createTestResident();
  await notifyResident(resident, ['news', 'faults']);
  await enqueueDeliveries(resident);

  await runJobs();

  expect(await listMailSubjects(resident)).toEqual(['Brf Test: faults', 'Brf Test: news']);
});

test('a sign-in code does not wait for queued e-mails', async () => {
  const resident = await createTestResident();
  await notifyResident(resident, ['news']);
  await enqueueDeliveries(resident);

  await resident.apiClient.callEndpoint(requestSignInCodeEndpoint, {
    email: resident.email,
    language: 'en',
  });

  expect(await listMailSubjects(resident)).toEqual([expect.stringContaining('sign-in code')]);
});
