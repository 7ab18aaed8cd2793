import { randomUUID } from 'node:crypto';
import { getSessionEndpoint } from '@brf/contract/core/accounts';
import {
  createApartmentInviteEndpoint,
  createInviteLettersEndpoint,
  getHouseholdEndpoint,
  redeemInviteEndpoint,
  revokeInviteEndpoint,
} from '@brf/contract/core/households';
import { expect, test } from 'vitest';
import { listMails, runJobs, setServerTime } from '../../../../test/clients/control-client.ts';
import {
  createTestApartment,
  createTestAssociation,
  createTestHouseholdMember,
  createTestInvite,
  createTestResident,
  createTestUser,
  type TestAssociation,
  type TestUser,
} from '../../../../test/factories/members.ts';
import { readPdfPages } from '../../../../test/read-pdf.ts';
import { countResults } from '../../../../test/results.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';

await setUpTestServer();

function redeemInvite(user: TestUser, invite: { code: string; apartmentNumber: string }) {
  return user.apiClient.callEndpoint(redeemInviteEndpoint, invite);
}

async function createLetters({ admin }: TestAssociation) {
  const { content } = await admin.apiClient.downloadFile(createInviteLettersEndpoint, {});
  return readPdfPages(content);
}

test.each(['017', '17', '1102'])(
  'accepts %s for apartment 017 with national number 1102',
  async (apartmentNumber) => {
    const { code } = await createTestInvite(await createTestAssociation(), {
      apartmentNumber: '017',
      nationalApartmentNumber: '1102',
    });

    await expect(
      redeemInvite(await createTestUser(), { code, apartmentNumber }),
    ).resolves.toHaveProperty('membershipId');
  },
);

test('a code ignores letter case and separators', async () => {
  const invite = await createTestInvite(await createTestAssociation());

  const response = redeemInvite(await createTestUser(), {
    ...invite,
    code: invite.code.toLowerCase().replaceAll('-', ' '),
  });

  await expect(response).resolves.toHaveProperty('membershipId');
});

test('a wrong apartment number does not consume the invite', async () => {
  const invite = await createTestInvite(await createTestAssociation());
  const user = await createTestUser();

  await expect(redeemInvite(user, { ...invite, apartmentNumber: '9' })).rejects.toMatchObject({
    code: 'INVITE_INVALID',
  });

  await expect(redeemInvite(user, invite)).resolves.toHaveProperty('membershipId');
});

test('limits wrong codes per user', async () => {
  const user = await createTestUser();

  const results = await countResults(
    Array.from({ length: 11 }, (_value, index) =>
      redeemInvite(user, { code: `CODE${index}`, apartmentNumber: '1' }),
    ),
  );

  expect(results).toEqual({ INVITE_INVALID: 10, TOO_MANY_ATTEMPTS: 1 });
});

test('limits wrong apartment numbers per code, across users', async () => {
  const { code } = await createTestInvite(await createTestAssociation());
  const users = await Promise.all(Array.from({ length: 11 }, () => createTestUser()));

  const results = await countResults(
    users.map((user) => redeemInvite(user, { code, apartmentNumber: '9' })),
  );

  expect(results).toEqual({ INVITE_INVALID: 10, TOO_MANY_ATTEMPTS: 1 });
});

test('two concurrent redemptions create one membership', async () => {
  const invite = await createTestInvite(await createTestAssociation());
  const users = [await createTestUser(), await createTestUser()];

  expect(await countResults(users.map((user) => redeemInvite(user, invite)))).toEqual({
    OK: 1,
    INVITE_INVALID: 1,
  });
});

test('refuses a revoked invite', async () => {
  const association = await createTestAssociation();
  const invite = await createTestInvite(association);
  await association.admin.apiClient.callEndpoint(revokeInviteEndpoint, { inviteId: invite.id });

  await expect(redeemInvite(await createTestUser(), invite)).rejects.toMatchObject({
    code: 'INVITE_INVALID',
  });
});

test('refuses an expired invite', async () => {
  const invite = await createTestInvite(await createTestAssociation());
  await setServerTime(invite.expiresAt);

  await expect(redeemInvite(await createTestUser(), invite)).rejects.toMatchObject({
    code: 'INVITE_INVALID',
  });
});

test('an admin cannot create an invite for a household that has members', async () => {
  const { association, apartment } = await createTestResident();

  const response = association.admin.apiClient.callEndpoint(createApartmentInviteEndpoint, {
    id: randomUUID(),
    apartmentId: apartment.id,
  });

  await expect(response).rejects.toMatchObject({ code: 'HOUSEHOLD_HAS_MEMBERS' });
});

test("an admin's earlier invite needs approval when the household has a member", async () => {
  const association = await createTestAssociation();
  const firstInvite = await createTestInvite(association);
  const secondInvite = await association.admin.apiClient.callEndpoint(
    createApartmentInviteEndpoint,
    { id: randomUUID(), apartmentId: firstInvite.apartment.id },
  );
  await redeemInvite(await createTestUser(), firstInvite);

  expect(await redeemInvite(association.admin, secondInvite)).toMatchObject({ membershipId: null });
});

test('the first admin keeps the role on joining their own apartment', async () => {
  const association = await createTestAssociation();

  await redeemInvite(
    association.admin,
    await createTestInvite(association, { apartmentNumber: '7' }),
  );

  const { memberships } = await association.admin.apiClient.callEndpoint(getSessionEndpoint, {});
  expect(memberships).toMatchObject([{ role: 'admin', apartmentNumber: '7' }]);
});

test('a resident invites another member of the household', async () => {
  const resident = await createTestResident();

  const partner = await createTestHouseholdMember(resident);

  const { members } = await resident.apiClient.callEndpoint(getHouseholdEndpoint, {});
  expect(members.map(({ id }) => id)).toEqual([resident.membershipId, partner.membershipId]);
});

test('the household is notified of a new member by e-mail', async () => {
  const resident = await createTestResident();

  const partner = await createTestHouseholdMember(resident);
  await runJobs();

  expect((await listMails(resident.email)).at(-1)?.text).toContain(partner.email);
});

test('the PDF has one letter per apartment that has not joined', async () => {
  const { association } = await createTestResident(undefined, { apartmentNumber: '1' });
  await createTestApartment(association, { apartmentNumber: '10' });
  await createTestApartment(association, { apartmentNumber: '2' });

  expect(await createLetters(association)).toEqual([
    expect.stringContaining('Lägenhet 2'),
    expect.stringContaining('Lägenhet 10'),
  ]);
});

test('a letter stays valid after a new PDF is issued', async () => {
  const association = await createTestAssociation();
  const { apartmentNumber } = await createTestApartment(association);
  const [firstLetter] = await createLetters(association);
  const [code] = firstLetter.match(/\w{4}-\w{4}-\w{4}/);

  await createLetters(association);

  await expect(
    redeemInvite(await createTestUser(), { code, apartmentNumber }),
  ).resolves.toHaveProperty('membershipId');
});

test("an invite's URL leads to a page that opens the app with the code", async () => {
  const invite = await createTestInvite(await createTestAssociation());

  const response = await fetch(invite.url);

  expect(await response.text()).toContain(`href="minbrf://join?code=${invite.code}"`);
});

test('a letter has the expiry date in both languages', async () => {
  const association = await createTestAssociation();
  await createTestApartment(association);

  const [letter] = await createLetters(association);

  expect(letter).toMatch(/till\s2\smaj\s2027.*until\s2\sMay\s2027/s);
});
