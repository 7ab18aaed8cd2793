import { switchMembershipEndpoint } from '@brf/contract/core/accounts';
import {
  appointOfficerEndpoint,
  changeRoleEndpoint,
  listMembersEndpoint,
} from '@brf/contract/core/associations';
import { inviteCaretakerEndpoint } from '@brf/contract/modules/faults/caretakers';
import { expect, test } from 'vitest';
import { runScheduledJob, setServerTime } from '../../../test/clients/control-client.ts';
import { sendTestChargeEvent } from '../../../test/factories/billing.ts';
import {
  addTestHome,
  createTestAssociation,
  createTestOfficer,
  createTestResident,
  createTestResidentOfficer,
  createTestUser,
  getTestMembership,
  type TestAssociation,
} from '../../../test/factories/members.ts';
import { scheduleTestMoveOut } from '../../../test/factories/move-out.ts';
import { listTestNotifications } from '../../../test/factories/notifications.ts';
import { createTestPaidFee } from '../../../test/factories/settlement.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { endExpiredOfficesJob } from './jobs.ts';

await setUpTestServer();

async function listMembers({ admin }: TestAssociation, search?: string) {
  return (await admin.apiClient.callEndpoint(listMembersEndpoint, { search })).items;
}

test('an office continues after a move within the association', async () => {
  const treasurer = await createTestResidentOfficer(await createTestAssociation(), 'treasurer');
  const { householdId } = await addTestHome(treasurer);

  await scheduleTestMoveOut(treasurer);

  expect(await getTestMembership(treasurer)).toMatchObject({ role: 'treasurer', householdId });
});

test('an office that ended with the last household does not return with a new one', async () => {
  const treasurer = await createTestResidentOfficer(await createTestAssociation(), 'treasurer');
  await scheduleTestMoveOut(treasurer);

  await addTestHome(treasurer);

  expect(await getTestMembership(treasurer)).toMatchObject({ role: 'resident' });
});

test("a caretaker's membership does not extend an office past a move-out", async () => {
  const treasurer = await createTestResidentOfficer(await createTestAssociation(), 'treasurer');
  await treasurer.association.admin.apiClient.callEndpoint(inviteCaretakerEndpoint, {
    name: treasurer.name,
    email: treasurer.email,
  });

  await scheduleTestMoveOut(treasurer);

  expect(await getTestMembership(treasurer)).toMatchObject({ role: 'caretaker' });
});

test('the session opens the remaining home after one of two is sold', async () => {
  const resident = await createTestResident();
  const { householdId } = await addTestHome(resident);
  await resident.apiClient.callEndpoint(switchMembershipEndpoint, {
    membershipId: resident.membershipId,
  });

  await scheduleTestMoveOut(resident);

  expect(await getTestMembership(resident)).toMatchObject({ role: 'resident', householdId });
});

test.each([
  { time: '2027-02-28T22:59:00Z', expectedRole: 'auditor' },
  { time: '2027-02-28T23:00:00Z', expectedRole: undefined },
])('an office ends at local midnight without the job: $time', async ({ time, expectedRole }) => {
  const auditor = await createTestOfficer(await createTestAssociation(), 'auditor', '2027-03-01');

  await setServerTime(time);

  expect((await getTestMembership(auditor))?.role).toBe(expectedRole);
});

test('the job removes an external officer after the end date', async () => {
  const association = await createTestAssociation();
  await createTestOfficer(association, 'auditor', '2027-03-01');

  await setServerTime('2027-03-01T08:00:00Z');
  await runScheduledJob(endExpiredOfficesJob);

  expect(await listMembers(association)).toMatchObject([{ role: 'admin' }]);
});

test('the last admin cannot get an end date', async () => {
  const { admin } = await createTestAssociation();

  await expect(
    admin.apiClient.callEndpoint(changeRoleEndpoint, {
      membershipId: admin.membershipId,
      role: 'admin',
      endsOn: '2027-06-01',
    }),
  ).rejects.toMatchObject({ code: 'LAST_ADMIN' });
});

test('the last admin cannot be appointed to another office', async () => {
  const { admin } = await createTestAssociation();

  await expect(
    admin.apiClient.callEndpoint(appointOfficerEndpoint, { email: admin.email, role: 'auditor' }),
  ).rejects.toMatchObject({ code: 'LAST_ADMIN' });
});

test('an appointed account is listed by its address, not its name, until it opens the association', async () => {
  const association = await createTestAssociation();
  const { email } = await createTestUser({ name: 'Zorn' });

  await association.admin.apiClient.callEndpoint(appointOfficerEndpoint, {
    email,
    role: 'auditor',
  });

  expect(await listMembers(association, email)).toMatchObject([
    { name: '', email, role: 'auditor' },
  ]);
  expect(await listMembers(association, 'Zorn')).toEqual([]);
});

test('a chargeback notifies the treasurer and not a board member', async () => {
  const { resident, url } = await createTestPaidFee();
  const treasurer = await createTestResidentOfficer(resident.association, 'treasurer');
  const boardMember = await createTestResidentOfficer(resident.association, 'board_member');

  await sendTestChargeEvent(url, 'disputeLost');

  expect(await listTestNotifications(treasurer)).toContainEqual(
    expect.objectContaining({ category: 'payments' }),
  );
  expect(await listTestNotifications(boardMember)).toEqual([]);
});
