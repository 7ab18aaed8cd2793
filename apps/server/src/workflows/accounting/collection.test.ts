import { updateAssociationEndpoint } from '@brf/contract/core/associations';
import { issueFeeInvoicesEndpoint } from '@brf/contract/modules/fees';
import { FIRST_VERSION } from '@brf/contract/protocol/record-version';
import {
  downloadPledgeNoticesEndpoint,
  sendReminderEndpoint,
  setRemindersPausedEndpoint,
} from '@brf/contract/workflows/accounting/collection';
import { listBoardTasksEndpoint } from '@brf/contract/workflows/board';
import { afterEach, describe, expect, test } from 'vitest';
import { runScheduledJob, setServerTime } from '../../../test/clients/control-client.ts';
import { runCli } from '../../../test/clients/run-cli.ts';
import { importTestBankPayments } from '../../../test/factories/accounting.ts';
import { getTestInvoice, listTestInvoices } from '../../../test/factories/billing.ts';
import { createTestHousehold, printTestLetters } from '../../../test/factories/delivery.ts';
import {
  createTestFeeExtra,
  createTestFeeInvoice,
  createTestFeePayer,
  setTestBillingSettings,
  setTestFee,
} from '../../../test/factories/fees.ts';
import type { TestAssociation, TestUser } from '../../../test/factories/members.ts';
import { scheduleTestMoveOut } from '../../../test/factories/move-out.ts';
import { createTestPledge } from '../../../test/factories/registers.ts';
import { readPdfPages } from '../../../test/read-pdf.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { computeInterestOre } from '../../core/billing/collection/late-interest.ts';
import { sendOverdueRemindersJob } from '../../core/billing/jobs.ts';

const { dependencies } = await setUpTestServer();

/** The invoice is due on 28 February. */
async function runReminders(admin: TestUser, date: string, bankDate = date) {
  await setServerTime(`${date}T09:00:00Z`);
  await importTestBankPayments(admin, [{ amountOre: 100 }], bankDate);
  await runScheduledJob(sendOverdueRemindersJob);
}

async function listTaskTitles(admin: TestUser) {
  return JSON.stringify(await admin.apiClient.callEndpoint(listBoardTasksEndpoint, {}));
}

test.each([
  { date: '2027-03-05', isReminded: false },
  { date: '2027-03-06', isReminded: true },
])('on $date, the grace period gives isReminded $isReminded', async ({ date, isReminded }) => {
  const { admin, resident, invoiceId } = await createTestFeeInvoice();

  await runReminders(admin, date);

  expect((await getTestInvoice(resident, invoiceId)).remindedAt !== null).toBe(isReminded);
});

async function createPaperInvoice() {
  const { association } = await createTestFeePayer();
  const { apiClient } = association.admin;
  await apiClient.callEndpoint(updateAssociationEndpoint, {
    name: association.name,
    organisationNumber: '769999-0003',
    timeZone: 'Europe/Stockholm',
    version: FIRST_VERSION,
  });
  await setTestFee(await createTestHousehold(association, [{ prefersPaper: true }]));
  await apiClient.callEndpoint(issueFeeInvoicesEndpoint, {});
  return association;
}

async function readLetters(association: TestAssociation) {
  const content = await printTestLetters(association);
  return (await readPdfPages(content)).join();
}

test('an invoice on paper has the organisation number', async () => {
  const association = await createPaperInvoice();

  expect(await readLetters(association)).toContain('769999-0003');
});

test('a reminder on paper asks for payment now', async () => {
  const association = await createPaperInvoice();

  await runReminders(association.admin, '2027-03-06');

  expect(await readLetters(association)).toContain('förföll den 28 februari 2027');
});

test.each([
  { bankDate: '2027-02-28', hasBalance: false },
  { bankDate: '2027-03-01', hasBalance: true },
])(
  'with a bank file from $bankDate, the next notice gives hasBalance $hasBalance',
  async ({ bankDate, hasBalance }) => {
    const association = await createPaperInvoice();
    await setServerTime('2027-03-01T09:00:00Z');
    await importTestBankPayments(association.admin, [{ amountOre: 100 }], bankDate);

    await association.admin.apiClient.callEndpoint(issueFeeInvoicesEndpoint, {});

    const pages = await readPdfPages(await printTestLetters(association));
    const notice = pages.find((page) => page.includes('april 2027'));
    expect(notice?.includes('Hushållets saldo')).toBe(hasBalance);
  },
);

test('without a bank file past the due date, the treasurer gets a task instead', async () => {
  const { admin, resident, invoiceId } = await createTestFeeInvoice();

  await runReminders(admin, '2027-03-06', '2027-02-28');

  expect(await getTestInvoice(resident, invoiceId)).toMatchObject({ remindedAt: null });
  expect(await listTaskTitles(admin)).toContain('Import the bank file');
});

test('a paused household is not reminded', async () => {
  const { admin, resident, invoiceId } = await createTestFeeInvoice();
  await admin.apiClient.callEndpoint(setRemindersPausedEndpoint, {
    householdId: resident.householdId,
    isPaused: true,
  });

  await runReminders(admin, '2027-03-06');

  expect(await getTestInvoice(resident, invoiceId)).toMatchObject({ remindedAt: null });
});

test('two reminders give one fee, which joins the interest on the next notice', async () => {
  const { admin, resident, invoiceId, ocr } = await createTestFeeInvoice();
  await setTestBillingSettings(admin, { reminderFeeOre: 6000, interestFrom: '2027-01-01' });
  await runReminders(admin, '2027-03-06');
  await setServerTime('2027-03-20T08:00:00Z');
  await admin.apiClient.callEndpoint(sendReminderEndpoint, { invoiceId });
  await importTestBankPayments(admin, [{ amountOre: 420_000, references: ocr }], '2027-03-20');

  await admin.apiClient.callEndpoint(issueFeeInvoicesEndpoint, {});

  // 4,200 kr at 10 percent for 20 days.
  expect((await listTestInvoices(resident))[0].lines.slice(1)).toMatchObject([
    { amountOre: 2301 },
    { amountOre: 6000 },
  ]);
});

test('interest follows the reference rate of each half-year', () => {
  const rates = [
    { startsOn: '2025-01-01', percent: 3 },
    { startsOn: '2025-07-01', percent: 2 },
  ];
  const lateParts = [{ amountOre: 1_000_000, paidOn: '2025-07-10' }];

  // 10,000 kr at 11 percent for 10 days, and at 10 percent for 10 days.
  expect(computeInterestOre(rates, { dueDate: '2025-06-20', lateParts })).toBe(5753);
});

/** The invoice is due on 28 February 2027. */
async function createLatePaidInvoice(paidOn: string) {
  const { admin, resident, ocr } = await createTestFeeInvoice();
  await setTestBillingSettings(admin, { interestFrom: '2027-01-01' });
  await setServerTime(`${paidOn}T09:00:00Z`);
  await importTestBankPayments(admin, [{ amountOre: 420_000, references: ocr }], paidOn);
  return { admin, resident };
}

async function billInterest(admin: TestUser, resident: TestUser) {
  await admin.apiClient.callEndpoint(issueFeeInvoicesEndpoint, {});
  const invoices = await listTestInvoices(resident);
  return invoices
    .flatMap(({ lines }) => lines)
    .filter(({ description }) => description.includes('Dröjsmålsränta'));
}

describe('a half-year without a reference rate', () => {
  afterEach(async () => {
    await dependencies.database
      .deleteFrom('referenceRates')
      .where('startsOn', '=', '2027-07-01')
      .execute();
  });

  test('defers the interest', async () => {
    const { admin, resident } = await createLatePaidInvoice('2027-07-10');

    expect(await billInterest(admin, resident)).toEqual([]);
  });

  test('creates a task for the treasurer', async () => {
    const { admin } = await createLatePaidInvoice('2027-07-10');

    expect(await listTaskTitles(admin)).toContain('reference rate');
  });

  test('is billed after set-reference-rate', async () => {
    const { admin, resident } = await createLatePaidInvoice('2027-07-10');

    await runCli(['set-reference-rate', '--from', '2027-07-01', '--percent', '2.5']);

    // 4,200 kr at 10 percent for 122 days, and at 10.5 percent for 10 days.
    expect(await billInterest(admin, resident)).toMatchObject([{ amountOre: 15_247 }]);
    expect(await listTaskTitles(admin)).not.toContain('reference rate');
  });
});

test('arrears above one fee for more than two weeks give a letter to the pledge holder', async () => {
  const resident = await createTestFeePayer();
  await createTestFeeExtra(resident);
  await createTestPledge(resident);
  const { admin } = await createTestFeeInvoice(resident);

  await setServerTime('2027-03-15T08:00:00Z');

  const { content } = await admin.apiClient.downloadFile(downloadPledgeNoticesEndpoint, {
    householdId: resident.householdId,
  });
  expect(await listTaskTitles(admin)).toContain('Notify the lender');
  expect((await readPdfPages(content))[0]).toMatch(/Sparbanken Syd.*LN-4711.*4\s650,00/s);
});

test("the buyer's lender gets no letter about the seller's arrears", async () => {
  const seller = await createTestFeePayer();
  await createTestFeeExtra(seller);
  await createTestPledge(seller);
  const { admin } = await createTestFeeInvoice(seller);
  await scheduleTestMoveOut(seller, '2027-03-10');
  await setServerTime('2027-03-15T08:00:00Z');
  await createTestPledge(seller, { lender: 'Nya Banken', pledgedOn: '2027-03-10' });

  const { content } = await admin.apiClient.downloadFile(downloadPledgeNoticesEndpoint, {
    householdId: seller.householdId,
  });

  expect(await readPdfPages(content)).toEqual([expect.stringContaining('Sparbanken Syd')]);
});
