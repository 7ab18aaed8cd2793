import { updateDutyEndpoint } from '@brf/contract/modules/duties';
import { expect, test } from 'vitest';
import { runScheduledJob } from '../../../test/clients/control-client.ts';
import { createTestDuty } from '../../../test/factories/duties.ts';
import {
  createTestAssociation,
  createTestOfficer,
  type TestUser,
} from '../../../test/factories/members.ts';
import { listTestNotifications } from '../../../test/factories/notifications.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { remindDutiesJob } from './jobs.ts';

await setUpTestServer();

async function createAssignedDuty(dueOn: string) {
  const association = await createTestAssociation({ modules: ['duties'] });
  const { admin } = association;
  const duty = await createTestDuty(association, { dueOn, responsibleId: admin.membershipId });
  return { association, admin, duty };
}

async function listReminders(officer: TestUser) {
  const notifications = await listTestNotifications(officer);
  return notifications.filter(({ path }) => path.startsWith('admin/duties/'));
}

test.each([
  { dueOn: '2027-02-15', reminderCount: 1 },
  { dueOn: '2027-02-16', reminderCount: 0 },
])(
  'two runs send $reminderCount reminders for a duty due on $dueOn',
  async ({ dueOn, reminderCount }) => {
    const { admin } = await createAssignedDuty(dueOn);

    await runScheduledJob(remindDutiesJob);
    await runScheduledJob(remindDutiesJob);

    expect(await listReminders(admin)).toHaveLength(reminderCount);
  },
);

test('reminds a member who becomes responsible after the first reminder', async () => {
  const { association, admin, duty } = await createAssignedDuty('2027-02-10');
  const successor = await createTestOfficer(association, 'board_member');
  await runScheduledJob(remindDutiesJob);

  await admin.apiClient.callEndpoint(updateDutyEndpoint, {
    ...duty,
    responsibleId: successor.membershipId,
  });
  await runScheduledJob(remindDutiesJob);

  expect(await listReminders(successor)).toHaveLength(1);
});
