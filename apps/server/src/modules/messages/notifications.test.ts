import { changeRoleEndpoint } from '@brf/contract/core/associations';
import { expect, test } from 'vitest';
import { createTestHousehold, listTestLetters } from '../../../test/factories/delivery.ts';
import {
  createTestAssociation,
  createTestOfficer,
  createTestResidentOfficer,
  type TestUser,
} from '../../../test/factories/members.ts';
import {
  assignTestThread,
  createMessagesResident,
  createResidentAndThread,
  createTestThreadEntry,
  writeTestThreadToHousehold,
} from '../../../test/factories/messages.ts';
import {
  deliverTestPushes,
  listTestNotifications,
  registerTestPushToken,
} from '../../../test/factories/notifications.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

async function countMessageNotifications(member: TestUser) {
  const notifications = await listTestNotifications(member);
  return notifications.filter(({ title }) => title === 'New message to the board').length;
}

test("only the assignee is notified of the household's next message", async () => {
  const { resident, association, admin, threadId } = await createResidentAndThread();
  const assignee = await createTestResidentOfficer(association, 'board_member');
  const treasurer = await createTestOfficer(association, 'treasurer');
  await assignTestThread(admin, threadId, assignee);

  await createTestThreadEntry(resident, threadId);

  expect(await countMessageNotifications(assignee)).toBe(1);
  expect(await countMessageNotifications(treasurer)).toBe(0);
});

test('the whole board is notified after the assignee has left it', async () => {
  const { resident, association, admin, threadId } = await createResidentAndThread();
  const assignee = await createTestResidentOfficer(association, 'board_member');
  const treasurer = await createTestOfficer(association, 'treasurer');
  await assignTestThread(admin, threadId, assignee);
  await admin.apiClient.callEndpoint(changeRoleEndpoint, {
    membershipId: assignee.membershipId,
    role: 'resident',
  });

  await createTestThreadEntry(resident, threadId);

  expect(await countMessageNotifications(assignee)).toBe(0);
  expect(await countMessageNotifications(treasurer)).toBe(1);
});

test("the household's push has neither the subject nor the text", async () => {
  const resident = await createMessagesResident();
  const pushToken = await registerTestPushToken(resident);

  const thread = await writeTestThreadToHousehold(resident.association.admin, resident.householdId);

  const pushes = await deliverTestPushes(pushToken);
  expect(pushes).toMatchObject([
    { title: 'Message from the board', target: { path: `messages/${thread.id}` } },
  ]);
  expect(JSON.stringify(pushes)).not.toMatch(/Pram|Friday/);
});

test('a household without the app or an e-mail address gets the message as a letter', async () => {
  const association = await createTestAssociation({ modules: ['messages'] });
  const { householdId } = await createTestHousehold(association, [{ name: 'Gunnel Ek' }]);

  await writeTestThreadToHousehold(association.admin, householdId);

  expect(await listTestLetters(association)).toMatchObject([{ heading: 'Pram in the stairwell' }]);
});
