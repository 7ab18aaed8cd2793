import { changeRoleEndpoint } from '@brf/contract/core/associations';
import { moduleNameSchema } from '@brf/contract/protocol/module-names';
import { listBoardTasksEndpoint } from '@brf/contract/workflows/board';
import { leaveHouseholdEndpoint } from '@brf/contract/workflows/move-out';
import { expect, test } from 'vitest';
import { setServerTime } from '../../../test/clients/control-client.ts';
import {
  assignTestFault,
  createTestFault,
  setTestFaultStatus,
} from '../../../test/factories/faults.ts';
import { createTestPost } from '../../../test/factories/forum.ts';
import { createTestDispute } from '../../../test/factories/marketplace.ts';
import {
  createTestAssociation,
  createTestHouseholdMember,
  createTestOfficer,
  createTestResident,
  createTestResidentOfficer,
  setTestModuleEnabled,
  type TestUser,
} from '../../../test/factories/members.ts';
import { reportTestContent } from '../../../test/factories/moderation.ts';
import { scheduleTestMoveOut } from '../../../test/factories/move-out.ts';
import { createTestSublet } from '../../../test/factories/sublets.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

function listTasks({ apiClient }: TestUser) {
  return apiClient.callEndpoint(listBoardTasksEndpoint, {});
}

async function listWaitingTasks(officer: TestUser) {
  return (await listTasks(officer)).waitingTasks;
}

test('a new association has no tasks', async () => {
  const { association } = await createTestResident();

  expect(await listTasks(association.admin)).toEqual({ waitingTasks: [], upcomingTasks: [] });
});

test('lists the tasks when every module is enabled', async () => {
  const association = await createTestAssociation({ modules: moduleNameSchema.options });
  await createTestFault(await createTestResident(association));

  expect(await listWaitingTasks(association.admin)).toContainEqual(
    expect.objectContaining({ kind: 'fault' }),
  );
});

test('names an urgent fault first, and counts the other new ones with the oldest time', async () => {
  const resident = await createTestResident();
  await createTestFault(resident);
  await setServerTime('2027-02-02T08:00:00Z');
  await createTestFault(resident);
  const lift = await createTestFault(resident, {
    location: 'common',
    locationDetail: '12B',
    category: 'lift',
    isUrgent: true,
  });

  expect(await listWaitingTasks(resident.association.admin)).toMatchObject([
    { title: 'Lift · 12B', isUrgent: true, count: null, path: `faults/${lift.id}` },
    {
      title: 'New fault reports',
      count: 2,
      waitingSince: expect.stringMatching(/^2027-02-01T08:00/),
      path: 'admin/faults',
    },
  ]);
});

test('counts the urgent faults beyond the first ten', async () => {
  const resident = await createTestResident();
  await Promise.all(
    Array.from({ length: 12 }, () => createTestFault(resident, { isUrgent: true })),
  );

  const tasks = await listWaitingTasks(resident.association.admin);

  expect(tasks.map(({ count }) => count)).toEqual([...Array(10).fill(null), 2]);
});

test('a started fault waits only for its assignee', async () => {
  const resident = await createTestResident();
  const { association } = resident;
  const assignee = await createTestOfficer(association, 'board_member');
  const fault = await createTestFault(resident);
  await assignTestFault(association, fault, assignee);
  await setTestFaultStatus(association, fault, 'in_progress');

  expect(await listWaitingTasks(assignee)).toMatchObject([
    { title: 'Faults in progress', count: 1 },
  ]);
  expect(await listWaitingTasks(association.admin)).toEqual([]);
});

test('omits the tasks of a disabled module', async () => {
  const resident = await createTestResident();
  await createTestFault(resident);

  await setTestModuleEnabled(resident.association.admin, 'faults', false);

  expect(await listWaitingTasks(resident.association.admin)).toEqual([]);
});

test('an auditor gets no fault, report, dispute or takeover', async () => {
  const { owner, neighbour, listingId } = await createTestDispute();
  await createTestFault(owner, { isUrgent: true });
  await reportTestContent(neighbour, 'listing', listingId);
  await scheduleTestMoveOut(owner, '2027-03-01');

  const auditor = await createTestOfficer(owner.association, 'auditor', '2027-06-01');

  expect(await listTasks(auditor)).toEqual({ waitingTasks: [], upcomingTasks: [] });
});

test('a content report waits for every moderator except its subject', async () => {
  const resident = await createTestResident();
  const author = await createTestResidentOfficer(resident.association, 'board_member');
  await reportTestContent(resident, 'post', (await createTestPost(author)).id);

  expect(await listWaitingTasks(resident.association.admin)).toMatchObject([
    { title: 'Reports to review', count: 1, path: 'admin/reports' },
  ]);
  expect(await listWaitingTasks(author)).toEqual([]);
});

test('a dispute waits for every moderator who is not a party to it', async () => {
  const { owner } = await createTestDispute();
  const { admin } = owner.association;
  await admin.apiClient.callEndpoint(changeRoleEndpoint, {
    membershipId: owner.membershipId,
    role: 'board_member',
  });

  expect(await listWaitingTasks(admin)).toMatchObject([
    {
      title: 'Disputes to decide',
      count: 1,
      waitingSince: expect.stringMatching(/^2027-02-01T08:00/),
    },
  ]);
  expect(await listWaitingTasks(owner)).toEqual([]);
});

test('a household whose last member has left is a waiting task', async () => {
  const resident = await createTestResident();

  await resident.apiClient.callEndpoint(leaveHouseholdEndpoint, {});

  expect(await listWaitingTasks(resident.association.admin)).toMatchObject([
    { kind: 'household', path: `admin/apartments/${resident.apartment.id}` },
  ]);
});

test('the task of an abandoned household ends when its move-out is registered', async () => {
  const resident = await createTestResident();
  await resident.apiClient.callEndpoint(leaveHouseholdEndpoint, {});

  await scheduleTestMoveOut(resident, '2027-03-01');

  expect(await listWaitingTasks(resident.association.admin)).toEqual([]);
});

test('the task of an abandoned household ends after 30 days', async () => {
  const resident = await createTestResident();
  await resident.apiClient.callEndpoint(leaveHouseholdEndpoint, {});

  await setServerTime('2027-03-03T08:01:00Z');

  expect(await listWaitingTasks(resident.association.admin)).toEqual([]);
});

test('a household with a remaining member is not a task', async () => {
  const resident = await createTestResident();
  await createTestHouseholdMember(resident);

  await resident.apiClient.callEndpoint(leaveHouseholdEndpoint, {});

  expect(await listWaitingTasks(resident.association.admin)).toEqual([]);
});

test('lists takeovers and the ends of sublets and offices by date', async () => {
  const association = await createTestAssociation();
  await createTestSublet(await createTestResident(association, { apartmentNumber: '1101' }));
  await scheduleTestMoveOut(
    await createTestResident(association, { apartmentNumber: '1102' }),
    '2027-03-01',
  );
  await createTestOfficer(association, 'treasurer', '2027-05-18');
  await createTestOfficer(association, 'auditor', '2027-05-18');

  const { upcomingTasks } = await listTasks(association.admin);

  expect(upcomingTasks).toMatchObject([
    { title: 'Takeover of apt 1102', dueOn: '2027-03-01' },
    { title: 'Terms of office end', dueOn: '2027-05-18', count: 2 },
    { title: 'The sublet of apt 1101 ends', dueOn: '2027-06-30' },
  ]);
});

test('the only task of a new association with every module is the bankgiro number', async () => {
  const { admin } = await createTestAssociation({ modules: moduleNameSchema.options });

  const { waitingTasks } = await listTasks(admin);

  expect(waitingTasks).toMatchObject([{ path: 'admin/payment-settings' }]);
});
