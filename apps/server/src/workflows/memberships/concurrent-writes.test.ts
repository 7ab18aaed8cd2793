import { getSessionEndpoint, updateNameEndpoint } from '@brf/contract/core/accounts';
import { changeRoleEndpoint } from '@brf/contract/core/associations';
import { describe, expect, test } from 'vitest';
import { listMatchingTables } from '../../../test/databases/list-matching-tables.ts';
import {
  createResidentAndResource,
  createTestBooking,
  getTestSlot,
} from '../../../test/factories/bookings.ts';
import {
  createTestAssociation,
  createTestOfficer,
  createTestResident,
  type TestResident,
} from '../../../test/factories/members.ts';
import { scheduleTestMoveOut } from '../../../test/factories/move-out.ts';
import { deleteTestAccount } from '../../../test/factories/personal-data.ts';
import { callDuringTransaction } from '../../../test/scenarios/call-during-transaction.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { blockMemberWrites } from '../../core/accounts/member-writes.ts';
import { deleteAccount } from '../personal-data/delete-account.ts';

const { dependencies } = await setUpTestServer();

/** The requests are authorised first, and then get the association's lock in the given order. */
function sendQueuedRequests(
  { association }: TestResident,
  ...requests: (() => Promise<unknown>)[]
) {
  return callDuringTransaction(
    dependencies.database,
    (transaction) => blockMemberWrites(transaction, association.id),
    ...requests,
  );
}

describe.each([
  { event: 'an account deletion', endAccess: deleteTestAccount },
  { event: 'a move-out', endAccess: (resident: TestResident) => scheduleTestMoveOut(resident) },
])('during $event', ({ endAccess }) => {
  test('a booking that gets the lock first is cancelled', async () => {
    const { resident, resource } = await createResidentAndResource();

    await sendQueuedRequests(
      resident,
      () => createTestBooking(resident, resource),
      () => endAccess(resident),
    );

    expect(await getTestSlot(resident.association.admin, resource)).toMatchObject({
      status: 'free',
    });
  });

  test('a booking that gets the lock second is refused', async () => {
    const { resident, resource } = await createResidentAndResource();

    await sendQueuedRequests(
      resident,
      () => endAccess(resident),
      () =>
        expect(createTestBooking(resident, resource)).rejects.toMatchObject({ code: 'FORBIDDEN' }),
    );

    expect(await getTestSlot(resident.association.admin, resource)).toMatchObject({
      status: 'free',
    });
  });
});

test('a name that is saved during an account deletion does not remain', async () => {
  const { apiClient } = await createTestResident();
  const { user } = await apiClient.callEndpoint(getSessionEndpoint, {});

  await callDuringTransaction(
    dependencies.database,
    (transaction) => deleteAccount(transaction, dependencies, user.id),
    () => apiClient.sendRequest(updateNameEndpoint, { name: 'Late name' }),
  );

  expect(await listMatchingTables(dependencies.database, 'Late name')).toEqual([]);
});

test("removing an external officer waits for the members' transactions", async () => {
  const association = await createTestAssociation();
  const { membershipId, apiClient } = await createTestOfficer(association, 'board_member');

  await callDuringTransaction(
    dependencies.database,
    (transaction) => blockMemberWrites(transaction, association.id),
    () =>
      association.admin.apiClient.callEndpoint(changeRoleEndpoint, {
        membershipId,
        role: 'resident',
        endsOn: null,
      }),
  );

  expect(await apiClient.callEndpoint(getSessionEndpoint, {})).toMatchObject({ memberships: [] });
});
