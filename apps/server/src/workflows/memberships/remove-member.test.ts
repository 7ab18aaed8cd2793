import { getHouseholdEndpoint } from '@brf/contract/core/households';
import { leaveHouseholdEndpoint, removeMemberEndpoint } from '@brf/contract/workflows/move-out';
import { expect, test } from 'vitest';
import { listTestInvoices } from '../../../test/factories/billing.ts';
import { createTestFeePayer, createTestOneOffInvoice } from '../../../test/factories/fees.ts';
import {
  createTestDoor,
  createTestGuestAccess,
  unlockWithGuestCode,
} from '../../../test/factories/locks.ts';
import {
  createTestHouseholdMember,
  createTestResident,
  type TestResident,
} from '../../../test/factories/members.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

function removeMember({ association, membershipId }: TestResident) {
  return association.admin.apiClient.callEndpoint(removeMemberEndpoint, { membershipId });
}

test('the household stays when one person leaves', async () => {
  const resident = await createTestResident();
  const partner = await createTestHouseholdMember(resident);

  await partner.apiClient.callEndpoint(leaveHouseholdEndpoint, {});

  expect(await resident.apiClient.callEndpoint(getHouseholdEndpoint, {})).toMatchObject({
    members: [{ id: resident.membershipId }],
  });
});

test("a person who has left does not see the household's later invoices", async () => {
  const resident = await createTestFeePayer();
  const partner = await createTestHouseholdMember(resident);
  const earlierInvoice = await createTestOneOffInvoice(resident);
  await partner.apiClient.callEndpoint(leaveHouseholdEndpoint, {});

  await createTestOneOffInvoice(resident);

  expect(await listTestInvoices(partner)).toMatchObject([{ id: earlierInvoice.id }]);
});

test('removing a person revokes the guest access that they created', async () => {
  const door = await createTestDoor();
  const { code } = await createTestGuestAccess(door);
  await createTestHouseholdMember(door.resident);

  await removeMember(door.resident);

  expect(await unlockWithGuestCode(code)).toMatchObject({ status: 403 });
});

test("an admin cannot remove a household's last member", async () => {
  await expect(removeMember(await createTestResident())).rejects.toMatchObject({
    code: 'LAST_HOUSEHOLD_MEMBER',
  });
});
