import { randomUUID } from 'node:crypto';
import { getSessionEndpoint } from '@brf/contract/core/accounts';
import {
  createApartmentInviteEndpoint,
  createInviteLettersEndpoint,
  getApartmentEndpoint,
  updateApartmentEndpoint,
} from '@brf/contract/core/households';
import { getFaultEndpoint } from '@brf/contract/modules/faults';
import {
  changeMoveOutDateEndpoint,
  leaveHouseholdEndpoint,
  undoMoveOutEndpoint,
} from '@brf/contract/workflows/move-out';
import { describe, expect, test } from 'vitest';
import { listMails, runJobs, setServerTime } from '../../../test/clients/control-client.ts';
import { createTestHousehold, listTestLetters } from '../../../test/factories/delivery.ts';
import { createTestFault } from '../../../test/factories/faults.ts';
import {
  createTestAssociation,
  createTestEmail,
  createTestResident,
  createTestUser,
  redeemTestInvite,
  type TestResident,
  type TestUser,
} from '../../../test/factories/members.ts';
import { scheduleTestMoveOut, sellTestApartment } from '../../../test/factories/move-out.ts';
import { deleteTestAccount } from '../../../test/factories/personal-data.ts';
import { importTestRegister } from '../../../test/factories/registers.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

function inviteHousehold({ association, apartment }: TestResident) {
  return association.admin.apiClient.callEndpoint(createApartmentInviteEndpoint, {
    id: randomUUID(),
    apartmentId: apartment.id,
  });
}

async function listMailSubjects({ email }: TestUser) {
  await runJobs();
  return (await listMails(email)).map(({ subject }) => subject).join('\n');
}

describe.each([
  {
    departure: 'left',
    depart: (resident: TestResident) => resident.apiClient.callEndpoint(leaveHouseholdEndpoint, {}),
  },
  { departure: 'deleted their account', depart: deleteTestAccount },
])('after the only member has $departure', ({ depart }) => {
  test('no other user can join the household', async () => {
    const resident = await createTestResident();
    await depart(resident);

    await expect(
      redeemTestInvite(await createTestUser(), await inviteHousehold(resident)),
    ).rejects.toMatchObject({ code: 'HOUSEHOLD_HAS_FORMER_MEMBER' });
  });

  test('the same person can return', async () => {
    const resident = await createTestResident();
    await depart(resident);

    const { householdId } = await redeemTestInvite(
      await createTestUser(resident),
      await inviteHousehold(resident),
    );

    expect(householdId).toBe(resident.householdId);
  });
});

test("no invite letter for the buyer goes to the seller's door", async () => {
  const seller = await createTestResident();
  await scheduleTestMoveOut(seller, '2027-03-01');

  await expect(
    seller.association.admin.apiClient.downloadFile(createInviteLettersEndpoint, {}),
  ).rejects.toMatchObject({ code: 'NO_APARTMENTS_TO_INVITE' });
});

test("the seller cannot redeem the buyer's invite", async () => {
  const seller = await createTestResident();

  await expect(
    redeemTestInvite(seller, await scheduleTestMoveOut(seller, '2027-03-01')),
  ).rejects.toMatchObject({ code: 'SELLER_CANNOT_JOIN' });
});

test('consent to the service key ends with the household', async () => {
  const seller = await createTestResident(await createTestAssociation({ modules: ['faults'] }));
  const { id: faultId } = await createTestFault(seller, { allowsServiceKey: true });

  await scheduleTestMoveOut(seller);

  expect(
    await seller.association.admin.apiClient.callEndpoint(getFaultEndpoint, { faultId }),
  ).toMatchObject({ allowsServiceKey: false });
});

test('an import refuses a future move-in date for an occupied apartment', async () => {
  const { association, apartment } = await createTestResident();

  await expect(
    importTestRegister(association, [
      'Lägenhetsnummer;Inflyttningsdatum',
      `${apartment.apartmentNumber};2027-06-01`,
    ]),
  ).rejects.toMatchObject({ code: 'ROW_MOVE_IN_DATE_FIXED' });
});

describe('a takeover that is postponed from March to April', () => {
  async function postponeTakeover() {
    const seller = await createTestResident();
    const buyer = await sellTestApartment(seller, '2027-03-01');
    await seller.association.admin.apiClient.callEndpoint(changeMoveOutDateEndpoint, {
      apartmentId: seller.apartment.id,
      moveOutDate: '2027-04-01',
    });
    return [seller, buyer];
  }

  test.each([
    { time: '2027-03-15T12:00:00Z', activeStates: [true, false] },
    { time: '2027-04-01T12:00:00Z', activeStates: [false, true] },
  ])('gives one household access at $time', async ({ time, activeStates }) => {
    const parties = await postponeTakeover();

    await setServerTime(time);

    const sessions = await Promise.all(
      parties.map(({ apiClient }) => apiClient.callEndpoint(getSessionEndpoint, {})),
    );
    expect(sessions.map(({ memberships }) => memberships[0].isActive)).toEqual(activeStates);
  });

  test('is e-mailed to both households', async () => {
    const [seller, buyer] = await postponeTakeover();

    expect(await listMailSubjects(seller)).toContain('The takeover date has changed');
    expect(await listMailSubjects(buyer)).toContain('The takeover date has changed');
  });
});

describe('an owner without the app', () => {
  test('gets an e-mail about a move-out', async () => {
    const email = createTestEmail();
    const household = await createTestHousehold(await createTestAssociation(), [{ email }]);

    await scheduleTestMoveOut(household, '2027-03-01');
    await runJobs();

    expect(await listMails(email)).toMatchObject([
      { subject: 'Brf Test: Styrelsen har registrerat en utflytt' },
    ]);
  });

  test('gets a letter about a move-out if they have no e-mail address', async () => {
    const household = await createTestHousehold(await createTestAssociation(), [{ email: '' }]);

    await scheduleTestMoveOut(household, '2027-03-01');

    expect(await listTestLetters(household.association)).toMatchObject([
      { heading: 'Styrelsen har registrerat en utflytt' },
    ]);
  });
});

test("the buyer's move-in date cannot be edited apart from the seller's end", async () => {
  const seller = await createTestResident();
  const { apiClient } = seller.association.admin;
  await scheduleTestMoveOut(seller, '2027-03-01');
  const apartment = await apiClient.callEndpoint(getApartmentEndpoint, {
    apartmentId: seller.apartment.id,
  });

  await expect(
    apiClient.callEndpoint(updateApartmentEndpoint, {
      ...apartment,
      apartmentId: apartment.id,
      moveInDate: '2027-04-01',
    }),
  ).rejects.toMatchObject({ code: 'MOVE_IN_DATE_FIXED' });
});

test('undoing a move-out is e-mailed to the buyer', async () => {
  const seller = await createTestResident();
  const buyer = await sellTestApartment(seller, '2027-03-01');

  await seller.association.admin.apiClient.callEndpoint(undoMoveOutEndpoint, {
    apartmentId: seller.apartment.id,
  });

  expect(await listMailSubjects(buyer)).toContain('Your move-in has been cancelled');
});
