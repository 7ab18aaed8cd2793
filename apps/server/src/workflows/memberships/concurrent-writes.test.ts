import { setTimeout as sleep } from 'node:timers/promises';
import { getSessionEndpoint, updateNameEndpoint } from '@brf/contract/core/accounts';
import { changeRoleEndpoint } from '@brf/contract/core/associations';
import { describe, expect, test } from 'vitest';
import { createResidentAndResource, createTestBooking } from '../../../test/factories/bookings.ts';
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

const { dependencies } = await setUpTestServer();

/** The write starts this long after the request that ends the membership. */
const DELAYS_MS = [0, 2, 4, 8, 16, 32];

async function sendDelayed(delayMs: number, sendWrite: () => Promise<unknown>) {
  await sleep(delayMs);
  return sendWrite().then(
    () => 'OK',
    ({ code }) => code,
  );
}

describe.each([
  { event: 'an account deletion', endAccess: deleteTestAccount },
  { event: 'a move-out', endAccess: (resident: TestResident) => scheduleTestMoveOut(resident) },
])('during $event', ({ endAccess }) => {
  test.each(DELAYS_MS)('a booking that starts after %i ms does not remain', async (delayMs) => {
    const { resident, resource } = await createResidentAndResource();
    const neighbour = await createTestResident(resident.association);

    const [, code] = await Promise.all([
      endAccess(resident),
      sendDelayed(delayMs, () => createTestBooking(resident, resource)),
    ]);

    expect(['OK', 'FORBIDDEN', 'UNAUTHENTICATED']).toContain(code);
    await expect(createTestBooking(neighbour, resource)).resolves.toBeDefined();
  });
});

test.each(DELAYS_MS)(
  'a name that is saved %i ms into an account deletion does not remain',
  async (delayMs) => {
    const resident = await createTestResident();
    const name = `Late name ${delayMs}`;

    await Promise.all([
      deleteTestAccount(resident),
      sendDelayed(delayMs, () => resident.apiClient.callEndpoint(updateNameEndpoint, { name })),
    ]);

    expect(
      await dependencies.database
        .selectFrom('users')
        .select('id')
        .where('name', '=', name)
        .execute(),
    ).toEqual([]);
  },
);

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
