import {
  getSessionEndpoint,
  signOutEndpoint,
  switchMembershipEndpoint,
} from '@brf/contract/core/accounts';
import { redeemInviteEndpoint } from '@brf/contract/core/households';
import { expect, test } from 'vitest';
import { setServerTime } from '../../../test/clients/control-client.ts';
import {
  createTestAssociation,
  createTestInvite,
  createTestResident,
  createTestUser,
  type TestUser,
} from '../../../test/factories/members.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

function getSession(user: TestUser) {
  return user.apiClient.callEndpoint(getSessionEndpoint, {});
}

test('sign-out revokes the token', async () => {
  const user = await createTestUser();

  await user.apiClient.callEndpoint(signOutEndpoint, {});

  await expect(getSession(user)).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
});

test('a session expires after 180 days without use', async () => {
  const user = await createTestUser();
  await setServerTime('2027-08-01T08:00:00Z');

  await expect(getSession(user)).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
});

test('use extends a session', async () => {
  const user = await createTestUser();
  await setServerTime('2027-07-01T08:00:00Z');
  await getSession(user);
  await setServerTime('2027-10-01T08:00:00Z');

  await expect(getSession(user)).resolves.toMatchObject({ user: { email: user.email } });
});

test('a user with two memberships switches between them', async () => {
  const resident = await createTestResident();
  await resident.apiClient.callEndpoint(
    redeemInviteEndpoint,
    await createTestInvite(await createTestAssociation()),
  );

  await resident.apiClient.callEndpoint(switchMembershipEndpoint, {
    membershipId: resident.membershipId,
  });

  await expect(getSession(resident)).resolves.toMatchObject({
    membership: { association: { id: resident.association.id } },
  });
});

test.each([
  { time: '2027-02-28T22:59:00Z', hasAccess: false },
  { time: '2027-02-28T23:00:00Z', hasAccess: true },
])(
  'access starts at local midnight on the move-in date: $time gives $hasAccess',
  async ({ time, hasAccess }) => {
    const resident = await createTestResident(undefined, { moveInDate: '2027-03-01' });
    await setServerTime(time);

    const { membership } = await getSession(resident);

    expect(membership !== null).toBe(hasAccess);
  },
);
