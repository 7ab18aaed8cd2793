import { switchMembershipEndpoint } from '@brf/contract/core/accounts';
import { expect, test } from 'vitest';
import { listMails, runJobs } from '../../../test/clients/control-client.ts';
import { createTestNews, createTestPost } from '../../../test/factories/forum.ts';
import {
  addTestHome,
  createTestResident,
  type TestResident,
} from '../../../test/factories/members.ts';
import {
  deliverTestPushes,
  listTestNotifications,
  registerTestPushToken,
  setTestPreference,
} from '../../../test/factories/notifications.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

/** The resident has the second home open. */
async function createResidentWithTwoHomes() {
  const resident = await createTestResident();
  const { membershipId } = await addTestHome(resident);
  const membershipIds = { first: resident.membershipId, second: membershipId };
  return { resident, membershipIds, pushToken: await registerTestPushToken(resident) };
}

function switchMembership({ apiClient }: TestResident, membershipId: string) {
  return apiClient.callEndpoint(switchMembershipEndpoint, { membershipId });
}

test.each(['first', 'second'] as const)(
  'news gives one push, for the open %s home',
  async (home) => {
    const { resident, membershipIds, pushToken } = await createResidentWithTwoHomes();
    await switchMembership(resident, membershipIds[home]);

    await createTestNews(resident.association);

    expect(await deliverTestPushes(pushToken)).toMatchObject([
      { target: { membershipId: membershipIds[home] } },
    ]);
  },
);

test('news is pushed if only the other home has the category enabled', async () => {
  const { resident, membershipIds, pushToken } = await createResidentWithTwoHomes();
  await setTestPreference(resident, 'news', false);

  await createTestNews(resident.association);

  expect(await deliverTestPushes(pushToken)).toMatchObject([
    { target: { membershipId: membershipIds.first } },
  ]);
});

test('important news gives one e-mail', async () => {
  const { resident } = await createResidentWithTwoHomes();

  await createTestNews(resident.association, { isImportant: true });
  await runJobs();

  const mails = await listMails(resident.email);
  expect(mails.filter(({ subject }) => subject.includes('Important news'))).toHaveLength(1);
});

test.each(['first', 'second'] as const)('the inbox of the %s home lists the news', async (home) => {
  const { resident, membershipIds } = await createResidentWithTwoHomes();

  await createTestNews(resident.association);

  await switchMembership(resident, membershipIds[home]);
  expect(await listTestNotifications(resident)).toMatchObject([{ category: 'news' }]);
});

test('an author is not notified of their own post through the other home', async () => {
  const { resident, membershipIds, pushToken } = await createResidentWithTwoHomes();
  await setTestPreference(resident, 'posts', true);
  await switchMembership(resident, membershipIds.first);

  await createTestPost(resident);

  expect(await deliverTestPushes(pushToken)).toEqual([]);
});
