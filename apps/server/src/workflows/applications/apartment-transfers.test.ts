import { randomUUID } from 'node:crypto';
import { createPersonalInviteEndpoint } from '@brf/contract/core/registers';
import {
  cancelApartmentTransferEndpoint,
  downloadBrokerStatementEndpoint,
  getApartmentTransferEndpoint,
  inviteBuyersEndpoint,
  updateApartmentTransferEndpoint,
} from '@brf/contract/modules/applications/apartment-transfers';
import { issueFeeInvoicesEndpoint } from '@brf/contract/modules/fees';
import { listBoardTasksEndpoint } from '@brf/contract/workflows/board';
import { undoMoveOutEndpoint } from '@brf/contract/workflows/move-out';
import { describe, expect, test } from 'vitest';
import {
  listMails,
  runJobs,
  runScheduledJob,
  setServerTime,
} from '../../../test/clients/control-client.ts';
import {
  createOwnerInput,
  createTestApartmentTransfer,
  createTestApplicant,
  decideTestApartmentTransfer,
  setTestApplicationSettings,
} from '../../../test/factories/applications.ts';
import { listTestInvoices } from '../../../test/factories/billing.ts';
import {
  createTestMeteredPayer,
  importTestMeterRows,
} from '../../../test/factories/consumption.ts';
import { listTestLetters } from '../../../test/factories/delivery.ts';
import { issueTestNotice, setTestFee } from '../../../test/factories/fees.ts';
import { getTestAccount, recordTestHouseholdPayment } from '../../../test/factories/ledger.ts';
import {
  createTestEmail,
  createTestResident,
  createTestResidentAdmin,
  createTestUser,
  redeemTestInvite,
  setTestModuleEnabled,
  type TestResident,
} from '../../../test/factories/members.ts';
import { scheduleTestMoveOut } from '../../../test/factories/move-out.ts';
import {
  createTestEntry,
  createTestPledge,
  getTestRegister,
  registerTestOwner,
} from '../../../test/factories/registers.ts';
import {
  assignTestSpace,
  createTestSpace,
  getTestSpaces,
  joinTestQueue,
} from '../../../test/factories/spaces.ts';
import { readPdfPages } from '../../../test/read-pdf.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { advanceOffersJob } from '../../modules/spaces/jobs.ts';
import { completeMoveOutsJob } from '../move-out/jobs.ts';

await setUpTestServer();

/** The fee is 4,200 kr, electricity 2,10 kr per kWh, parking 650 kr and the transfer fee 1,490 kr. */
async function createSeller() {
  const seller = await createTestMeteredPayer();
  const { association } = seller;
  await setTestModuleEnabled(association.admin, 'applications', true);
  await setTestModuleEnabled(association.admin, 'spaces', true);
  await setTestApplicationSettings(association, { transferFeePercent: 2.5 });
  const entry = await registerTestOwner(seller);
  await assignTestSpace(seller, await createTestSpace(association));
  return { ...seller, entry };
}

async function approveTransfer(seller: TestResident, fields: object = {}) {
  const transfer = await createTestApartmentTransfer(seller, fields);
  await decideTestApartmentTransfer(seller.association, transfer);
  return transfer;
}

function getTransfer({ association }: TestResident, { transferId }: { transferId: string }) {
  return association.admin.apiClient.callEndpoint(getApartmentTransferEndpoint, { transferId });
}

async function listOwners({ association, apartment }: TestResident) {
  const { entries } = await getTestRegister(association, apartment.apartmentNumber);
  return entries.map(({ name, effectiveShare, entryDate, exitDate }) => [
    name,
    effectiveShare,
    entryDate,
    exitDate,
  ]);
}

async function joinAsBuyer(seller: TestResident, transfer: { transferId: string }) {
  const { buyers } = await getTransfer(seller, transfer);
  const invite = await seller.association.admin.apiClient.callEndpoint(
    createPersonalInviteEndpoint,
    {
      id: randomUUID(),
      entryId: buyers[0].entryId,
    },
  );
  const user = await createTestUser();
  return { ...seller, ...user, ...(await redeemTestInvite(user, invite)) };
}

async function startMonth(month: string, seller: TestResident, reading: string) {
  await setServerTime(`${month}-01T08:00:00Z`);
  await runScheduledJob(completeMoveOutsJob);
  await importTestMeterRows(seller, reading);
  await seller.association.admin.apiClient.callEndpoint(issueFeeInvoicesEndpoint, {});
}

const listAmounts = async (payer: TestResident) =>
  (await listTestInvoices(payer)).map(({ lines }) => lines.map(({ amountOre }) => amountOre));

describe('a sale with two buyers, a pledge, a space, electricity and credit', () => {
  async function completeSale() {
    const seller = await createSeller();
    const waitingNeighbour = await createTestResident(seller.association);
    await joinTestQueue(waitingNeighbour);
    await createTestPledge(seller);
    await startMonth('2027-02', seller, 'el;2027-01;100');
    await recordTestHouseholdPayment(seller, 420_000 + 65_000 + 21_000 + 30_000);

    const transfer = await approveTransfer(seller);
    const buyer = await joinAsBuyer(seller, transfer);
    await startMonth('2027-03', seller, 'el;2027-02;150');
    await startMonth('2027-04', seller, 'el;2027-03;120');
    await runScheduledJob(advanceOffersJob);
    return { seller, buyer, waitingNeighbour, transfer };
  }

  test('bills the buyers the monthly fee, and the transfer fee once', async () => {
    const { buyer } = await completeSale();

    expect(await listAmounts(buyer)).toEqual([[420_000, 149_000], [420_000]]);
  });

  test("bills the seller the remaining electricity, less the seller's credit", async () => {
    const { seller } = await completeSale();

    expect(await listAmounts(seller)).toEqual([[31_500, 25_200]]);
    expect(await getTestAccount(seller)).toMatchObject({ balanceOre: 31_500 + 25_200 - 30_000 });
  });

  test('changes the owners on the takeover date', async () => {
    const { seller } = await completeSale();

    expect(await listOwners(seller)).toEqual([
      ['Ali Aziz', 50, '2027-04-01', null],
      ['Maja Lind', 50, '2027-04-01', null],
      ['Alva Sjöberg', 100, '2020-01-01', '2027-04-01'],
    ]);
  });

  test("has the billed fee and the seller's pledge in its checklist", async () => {
    const { seller, transfer } = await completeSale();

    expect(await getTransfer(seller, transfer)).toMatchObject({
      fee: { isBilled: true },
      sellerPledges: [{ lender: 'Sparbanken Syd' }],
    });
  });

  test('offers the space to the queue', async () => {
    const { waitingNeighbour } = await completeSale();

    expect((await getTestSpaces(waitingNeighbour)).offers).toMatchObject([{ spaceNumber: '14' }]);
  });
});

test("a takeover in an invoiced month credits the seller's fee and parking", async () => {
  const seller = await createSeller();
  await issueTestNotice(seller);
  await recordTestHouseholdPayment(seller, 485_000);

  await approveTransfer(seller, { takeoverDate: '2027-03-01' });
  await startMonth('2027-03', seller, 'el;2027-02;100');

  expect(await getTestAccount(seller)).toMatchObject({ balanceOre: 21_000 - 485_000 });
});

describe.each([
  {
    title: 'a refusal',
    endTransfer: async (seller: TestResident) =>
      decideTestApartmentTransfer(seller.association, await createTestApartmentTransfer(seller), {
        status: 'refused',
        decisionText: 'A company cannot be a member',
      }),
  },
  {
    title: 'a cancelled sale',
    endTransfer: async (seller: TestResident) =>
      seller.association.admin.apiClient.callEndpoint(
        cancelApartmentTransferEndpoint,
        await approveTransfer(seller),
      ),
  },
  {
    title: 'a cancelled transfer of a share',
    endTransfer: async (seller: TestResident) =>
      seller.association.admin.apiClient.callEndpoint(
        cancelApartmentTransferEndpoint,
        await approveTransfer(seller, { kind: 'share' }),
      ),
  },
])('$title', ({ endTransfer }) => {
  test('changes neither the register nor the notices', async () => {
    const seller = await createSeller();

    await endTransfer(seller);
    await startMonth('2027-02', seller, 'el;2027-01;0');
    await startMonth('2027-03', seller, 'el;2027-02;0');

    expect(await listOwners(seller)).toEqual([['Alva Sjöberg', 100, '2020-01-01', null]]);
    expect(await listAmounts(seller)).toEqual([
      [420_000, 65_000],
      [420_000, 65_000],
    ]);
  });

  test('leaves no letter to the buyers', async () => {
    const seller = await createSeller();

    await endTransfer(seller);

    expect(await listTestLetters(seller.association)).toEqual([]);
  });
});

test('the Board tab lists the takeover of an approved sale once', async () => {
  const seller = await createTestApplicant();
  await approveTransfer(seller);

  const { admin } = seller.association;
  const { upcomingTasks } = await admin.apiClient.callEndpoint(listBoardTasksEndpoint, {});

  expect(upcomingTasks.filter(({ title }) => title.startsWith('Takeover'))).toHaveLength(1);
});

test('undoing the move-out cancels the sale', async () => {
  const seller = await createSeller();
  const transfer = await approveTransfer(seller);

  await seller.association.admin.apiClient.callEndpoint(undoMoveOutEndpoint, transfer);

  expect(await getTransfer(seller, transfer)).toMatchObject({ status: 'cancelled' });
});

test('an approval keeps a move-out that is registered for the same date', async () => {
  const seller = await createSeller();
  await scheduleTestMoveOut(seller, '2027-04-01');

  await approveTransfer(seller);

  expect(await listOwners(seller)).toHaveLength(3);
});

test('a transfer of a share changes the owners and moves nobody out', async () => {
  const owner = await createSeller();
  const partner = await createTestEntry(owner, { name: 'Erik Sjöberg', relation: 'co_resident' });

  await approveTransfer(owner, {
    kind: 'share',
    takeoverDate: '2027-02-01',
    owners: [
      createOwnerInput('Alva Sjöberg', { personId: owner.entry.id, ownershipShare: 70 }),
      createOwnerInput('Erik Sjöberg', { personId: partner.id, ownershipShare: 30 }),
    ],
  });

  expect((await listOwners(owner)).slice(0, 2)).toEqual([
    ['Alva Sjöberg', 70, '2027-02-01', null],
    ['Erik Sjöberg', 30, '2027-02-01', null],
  ]);
  expect((await getTestSpaces(owner)).contracts).toMatchObject([{ endsOn: null }]);
});

test('shares that do not total 100 percent are refused', async () => {
  const owners = [createOwnerInput('Maja Lind', { ownershipShare: 60 })];

  const request = createTestApartmentTransfer(await createTestApplicant(), { owners });

  await expect(request).rejects.toMatchObject({ code: 'SHARES_NOT_WHOLE' });
});

test('the seller cannot decide the membership', async () => {
  const { association } = await createTestApplicant();
  const seller = await createTestResidentAdmin(association);
  const transfer = await createTestApartmentTransfer(seller);

  const request = decideTestApartmentTransfer({ ...association, admin: seller }, transfer);

  await expect(request).rejects.toMatchObject({ code: 'CASE_IS_OWN' });
});

test('a decision on an agreement that has since been corrected is refused', async () => {
  const seller = await createTestApplicant();
  const transfer = await createTestApartmentTransfer(seller);
  await seller.association.admin.apiClient.callEndpoint(updateApartmentTransferEndpoint, {
    ...transfer,
    takeoverDate: '2027-02-01',
  });

  await expect(decideTestApartmentTransfer(seller.association, transfer)).rejects.toMatchObject({
    code: 'EDIT_CONFLICT',
  });
});

test('a buyer gets the decision and one invite by e-mail', async () => {
  const seller = await createTestApplicant();
  const email = createTestEmail();
  const transfer = await approveTransfer(seller, {
    owners: [createOwnerInput('Maja Lind', { email })],
  });

  await seller.association.admin.apiClient.callEndpoint(inviteBuyersEndpoint, transfer);
  await seller.association.admin.apiClient.callEndpoint(inviteBuyersEndpoint, transfer);
  await runJobs();

  expect((await listMails(email)).map(({ subject }) => subject).toSorted()).toEqual([
    expect.stringContaining('Beslut om medlemskap'),
    expect.stringContaining('Välkommen'),
  ]);
});

test("the broker's statement has the owners, pledges, fees, arrears and the board's facts", async () => {
  const seller = await createSeller();
  const { association, apartment } = seller;
  await createTestPledge(seller);
  await issueTestNotice(seller);
  await setTestFee(seller, { amountOre: 440_000, startMonth: '2027-07' });
  await setTestApplicationSettings(association, { brokerFacts: 'Heating is included.' });
  await setServerTime('2027-03-05T08:00:00Z');

  const { content } = await association.admin.apiClient.downloadFile(
    downloadBrokerStatementEndpoint,
    {
      apartmentId: apartment.id,
    },
  );

  expect((await readPdfPages(content)).join(' ').replaceAll(/\s/g, ' ')).toMatch(
    /Alva Sjöberg.*Sparbanken Syd.*4 200.*July 2027 4 400.*unpaid 4 850.*Parking 14.*Heating is included/,
  );
});

test("the broker's statement masks an owner with a protected identity", async () => {
  const owner = await createTestApplicant();
  await registerTestOwner(owner, { isProtected: true });

  const { content } = await owner.association.admin.apiClient.downloadFile(
    downloadBrokerStatementEndpoint,
    { apartmentId: owner.apartment.id },
  );

  const text = (await readPdfPages(content)).join(' ');
  expect(text).toContain('Protected identity');
  expect(text).not.toContain(owner.name);
});
