import { randomUUID } from 'node:crypto';
import { setFaultFollowedEndpoint } from '@brf/contract/modules/faults';
import { expect, test } from 'vitest';
import { listMails, runJobs } from '../../../test/clients/control-client.ts';
import {
  assignTestFault,
  createTestCaretaker,
  createTestFault,
  createTestFaultMessage,
  setTestFaultStatus,
} from '../../../test/factories/faults.ts';
import { addTestHome, createTestResident } from '../../../test/factories/members.ts';
import {
  deliverTestPushes,
  listTestNotifications,
  listTestNotificationTitles,
  registerTestPushToken,
} from '../../../test/factories/notifications.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

const MESSAGE_TITLE = 'New message about a fault report';

test("the board's push for a new report has no details", async () => {
  const resident = await createTestResident();
  const pushToken = await registerTestPushToken(resident.association.admin);

  const fault = await createTestFault(resident);

  expect(await deliverTestPushes(pushToken)).toMatchObject([
    { title: 'New fault report', target: { path: `faults/${fault.id}` } },
  ]);
});

test('an urgent report is also sent by e-mail', async () => {
  const resident = await createTestResident();

  await createTestFault(resident, { isUrgent: true });
  await runJobs();

  const mails = await listMails(resident.association.admin.email);
  expect(mails.at(-1)?.subject).toBe('Brf Test: Urgent fault report');
});

test('setting the same status twice notifies the household once', async () => {
  const resident = await createTestResident();
  const fault = await createTestFault(resident);

  await setTestFaultStatus(resident.association, fault, 'in_progress');
  await setTestFaultStatus(resident.association, fault, 'in_progress');

  expect(await listTestNotificationTitles(resident)).toEqual(['Work on the fault has started']);
});

test('a follower is notified of a status change but not of a message', async () => {
  const { association, ...follower } = await createTestResident();
  const fault = await createTestFault(association.admin, {
    location: 'common',
    locationDetail: 'Attic',
  });
  await follower.apiClient.callEndpoint(setFaultFollowedEndpoint, {
    faultId: fault.id,
    isFollowed: true,
  });

  await createTestFaultMessage(association.admin, fault);
  await setTestFaultStatus(association, fault, 'resolved');

  expect(await listTestNotifications(follower)).toMatchObject([
    {
      title: 'The fault has been fixed',
      body: 'Water and drains · Attic',
      path: `common-faults/${fault.id}`,
    },
  ]);
});

test('a reporter who follows the fault from a second home gets one push', async () => {
  const resident = await createTestResident();
  const fault = await createTestFault(resident, { location: 'common', locationDetail: 'Attic' });
  await addTestHome(resident);
  await resident.apiClient.callEndpoint(setFaultFollowedEndpoint, {
    faultId: fault.id,
    isFollowed: true,
  });
  const pushToken = await registerTestPushToken(resident);

  await setTestFaultStatus(resident.association, fault, 'resolved');

  expect(await deliverTestPushes(pushToken)).toMatchObject([
    { target: { path: `faults/${fault.id}` } },
  ]);
});

test('a repeated message from the board notifies the household once', async () => {
  const resident = await createTestResident();
  const fault = await createTestFault(resident);
  const messageId = randomUUID();

  await createTestFaultMessage(resident.association.admin, fault, { id: messageId });
  await createTestFaultMessage(resident.association.admin, fault, { id: messageId });

  expect(await listTestNotificationTitles(resident)).toEqual([MESSAGE_TITLE]);
});

test("the reporter's message notifies only the assignee", async () => {
  const resident = await createTestResident();
  const caretaker = await createTestCaretaker(resident.association);
  const fault = await createTestFault(resident);
  await assignTestFault(resident.association, fault, caretaker);

  await createTestFaultMessage(resident, fault);

  expect(await listTestNotificationTitles(caretaker)).toContain(MESSAGE_TITLE);
  expect(await listTestNotificationTitles(resident.association.admin)).not.toContain(MESSAGE_TITLE);
});

test("the board's message on an assigned fault notifies the caretaker", async () => {
  const resident = await createTestResident();
  const caretaker = await createTestCaretaker(resident.association);
  const fault = await createTestFault(resident);
  await assignTestFault(resident.association, fault, caretaker);

  const entryId = await createTestFaultMessage(resident.association.admin, fault);

  expect(await listTestNotifications(caretaker)).toContainEqual(
    expect.objectContaining({
      title: MESSAGE_TITLE,
      path: `faults/${fault.id}?entryId=${entryId}`,
    }),
  );
});

test("the resident's answer notifies the board member who wrote", async () => {
  const resident = await createTestResident();
  const { association } = resident;
  const fault = await createTestFault(resident);
  await assignTestFault(association, fault, await createTestCaretaker(association));
  await createTestFaultMessage(association.admin, fault);

  await createTestFaultMessage(resident, fault);

  expect(await listTestNotificationTitles(association.admin)).toContain(MESSAGE_TITLE);
});

test('an assignment notifies the household', async () => {
  const resident = await createTestResident();
  const fault = await createTestFault(resident);

  await assignTestFault(resident.association, fault, resident.association.admin);

  expect(await listTestNotificationTitles(resident)).toEqual([
    'The fault report has been assigned',
  ]);
});
