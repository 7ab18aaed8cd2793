import { answerJoinRequestEndpoint, sendInviteMailsEndpoint } from '@brf/contract/core/households';
import { expect, test } from 'vitest';
import { listMails, runJobs } from '../../../../test/clients/control-client.ts';
import {
  createTestAssociation,
  createTestEmail,
  createTestResident,
  createTestUser,
  getTestMembership,
  redeemTestInvite,
  type TestUser,
} from '../../../../test/factories/members.ts';
import {
  createTestJoinRequest,
  getTestRegister,
  importTestRegister,
} from '../../../../test/factories/registers.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';

await setUpTestServer();

async function inviteOwnerByMail() {
  const association = await createTestAssociation();
  const email = createTestEmail();
  await importTestRegister(association, ['Lägenhetsnummer;Namn;E-post', `7;Anna Ek;${email}`]);
  await association.admin.apiClient.callEndpoint(sendInviteMailsEndpoint, {});
  await runJobs();
  const [mail] = await listMails(email);
  return {
    association,
    invite: { code: String(mail.text.match(/\w{4}-\w{4}-\w{4}/)), apartmentNumber: '7' },
  };
}

async function getHouseholdId(user: TestUser) {
  return (await getTestMembership(user))?.householdId;
}

test('an e-mailed invite links the account to the owner', async () => {
  const { association, invite } = await inviteOwnerByMail();

  const { membershipId } = await redeemTestInvite(await createTestUser(), invite);

  expect((await getTestRegister(association, '7')).entries).toMatchObject([{ membershipId }]);
});

test('a repeated request sends no second e-mail', async () => {
  const { association } = await inviteOwnerByMail();

  expect(await association.admin.apiClient.callEndpoint(sendInviteMailsEndpoint, {})).toEqual({
    mailCount: 0,
  });
});

test("correcting an owner's address revokes the invite that went to the wrong one", async () => {
  const { association, invite } = await inviteOwnerByMail();

  await importTestRegister(association, [
    'Lägenhetsnummer;Namn;E-post',
    '7;Anna Ek;anna@example.com',
  ]);

  await expect(redeemTestInvite(await createTestUser(), invite)).rejects.toMatchObject({
    code: 'INVITE_INVALID',
  });
});

test('a new member whom the board invited has no access before approval', async () => {
  const { newcomer } = await createTestJoinRequest(await createTestResident());

  expect(await getHouseholdId(newcomer)).toBeUndefined();
});

test('an approved request adds the member to the household', async () => {
  const resident = await createTestResident();
  const { newcomer, requestId } = await createTestJoinRequest(resident);

  await resident.apiClient.callEndpoint(answerJoinRequestEndpoint, { requestId, isApproved: true });

  expect(await getHouseholdId(newcomer)).toBe(resident.householdId);
});

test('a declined request gives no access', async () => {
  const resident = await createTestResident();
  const { newcomer, requestId } = await createTestJoinRequest(resident);

  await resident.apiClient.callEndpoint(answerJoinRequestEndpoint, {
    requestId,
    isApproved: false,
  });

  expect(await getHouseholdId(newcomer)).toBeUndefined();
});
