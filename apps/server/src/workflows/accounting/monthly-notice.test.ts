import { getConsumptionEndpoint } from '@brf/contract/modules/consumption';
import {
  distributeFeesEndpoint,
  getApartmentFeesEndpoint,
  importFeesEndpoint,
  issueFeeInvoicesEndpoint,
  previewFeeRunEndpoint,
} from '@brf/contract/modules/fees';
import {
  changeMoveOutDateEndpoint,
  leaveHouseholdEndpoint,
  undoMoveOutEndpoint,
} from '@brf/contract/workflows/move-out';
import { describe, expect, test } from 'vitest';
import {
  listMails,
  runJobs,
  runScheduledJob,
  setServerTime,
} from '../../../test/clients/control-client.ts';
import { listTestInvoices, startTestPayment } from '../../../test/factories/billing.ts';
import {
  createTestMeteredPayer,
  importTestMeterRows,
} from '../../../test/factories/consumption.ts';
import {
  createTestFeeExtra,
  createTestFeeInvoice,
  createTestFeePayer,
  issueTestNotice,
  setTestBankgiro,
  setTestBillingSettings,
  setTestFee,
} from '../../../test/factories/fees.ts';
import {
  getTestAccount,
  recordTestHouseholdPayment,
  sumTestAccounts,
} from '../../../test/factories/ledger.ts';
import {
  createTestApartment,
  createTestAssociation,
  createTestEmail,
  type TestResident,
} from '../../../test/factories/members.ts';
import { sellTestApartment } from '../../../test/factories/move-out.ts';
import { listTestNotifications } from '../../../test/factories/notifications.ts';
import {
  createTestEntry,
  getTestRegister,
  importTestRegister,
} from '../../../test/factories/registers.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { billMeterReadingsJob } from '../../modules/consumption/jobs.ts';

await setUpTestServer();

describe('metered use', () => {
  test('is a line with its period, quantity and unit price, from the first billed month', async () => {
    const resident = await createTestMeteredPayer();

    await importTestMeterRows(resident, 'el;2026-12;99', 'el;2027-01;150,5');

    expect((await issueTestNotice(resident)).lines.slice(1)).toMatchObject([
      { description: 'El januari 2027: 150,5 kWh à 2,10\u00A0kr', amountOre: 31_605, vatOre: 0 },
    ]);
  });

  test('has separate prices for hot and cold water', async () => {
    const resident = await createTestMeteredPayer();
    await importTestMeterRows(resident, 'Kallvatten;2027-01;3,5', 'Varmvatten;2027-01;1,25');

    expect((await issueTestNotice(resident)).lines.slice(1)).toMatchObject([
      { amountOre: 11_250 },
      { amountOre: 14_000 },
    ]);
  });

  test('of hot and cold water is one total in the chart', async () => {
    const resident = await createTestMeteredPayer();
    await importTestMeterRows(resident, 'Kallvatten;2027-01;3,5', 'Varmvatten;2027-01;1,25');

    expect(
      (await resident.apiClient.callEndpoint(getConsumptionEndpoint, {})).water.at(-1),
    ).toMatchObject({ value: 4.75, estimatedCostOre: 25_250 });
  });

  test.each([
    { value: '100', lines: [] },
    {
      value: '90',
      lines: [{ description: expect.stringMatching(/^Justering: El januari/), amountOre: -2100 }],
    },
  ])('of 100 kWh is adjusted only by the difference to $value', async ({ value, lines }) => {
    const resident = await createTestMeteredPayer();
    await importTestMeterRows(resident, 'el;2027-01;100');
    await issueTestNotice(resident);

    await importTestMeterRows(resident, `el;2027-01;${value}`);
    await setServerTime('2027-03-01T08:00:00Z');
    await runScheduledJob(billMeterReadingsJob);

    expect((await issueTestNotice(resident)).lines.slice(1)).toMatchObject(lines);
  });

  test('that is corrected downwards by more than the next notice becomes credit', async () => {
    const resident = await createTestMeteredPayer();
    await importTestMeterRows(resident, 'el;2027-01;10000');
    const notice = await issueTestNotice(resident);
    await recordTestHouseholdPayment(resident, notice.amountOre);

    await importTestMeterRows(resident, 'el;2027-01;100');
    await setServerTime('2027-03-01T08:00:00Z');
    await issueTestNotice(resident);

    expect(await getTestAccount(resident)).toMatchObject({ balanceOre: 420_000 - 9900 * 210 });
  });

  test('in the month of a move is split by days, with a final invoice for the seller', async () => {
    const seller = await createTestMeteredPayer();
    const buyer = await sellTestApartment(seller, '2027-01-11');

    await importTestMeterRows(seller, 'el;2027-01;310');

    expect((await issueTestNotice(buyer)).lines[1]).toMatchObject({ amountOre: 210 * 210 });
    expect(await listTestInvoices(seller)).toMatchObject([
      { description: 'Slutfaktura', amountOre: 100 * 210 },
    ]);
  });

  test("that is corrected downwards after the final invoice becomes the seller's credit, with its VAT", async () => {
    const seller = await createTestMeteredPayer();
    const { admin } = seller.association;
    await setTestBillingSettings(admin, { vatRegisteredFrom: '2027-01-01' });
    await sellTestApartment(seller, '2027-02-01');
    await importTestMeterRows(seller, 'el;2027-01;300');
    await issueTestNotice(seller);
    await recordTestHouseholdPayment(seller, 300 * 210);

    await importTestMeterRows(seller, 'el;2027-01;200');
    await issueTestNotice(seller);
    await issueTestNotice(seller);

    expect(await getTestAccount(seller)).toMatchObject({ balanceOre: -100 * 210 });
    expect(await sumTestAccounts(admin)).toMatchObject({ 2611: -200 * 42, 3022: -200 * 168 });
  });
});

describe('a final invoice', () => {
  async function issueFinalInvoice(seller: TestResident) {
    await sellTestApartment(seller, '2027-02-02');
    await setServerTime('2027-02-03T08:00:00Z');
    await importTestMeterRows(seller, 'el;2027-01;300');
    await seller.association.admin.apiClient.callEndpoint(issueFeeInvoicesEndpoint, {});
    await runJobs();
  }

  async function listFinalInvoiceMails(email: string) {
    return (await listMails(email)).filter(({ text }) => text.includes('Slutfaktura'));
  }

  test("is e-mailed to the seller's account", async () => {
    const seller = await createTestMeteredPayer();

    await issueFinalInvoice(seller);

    expect(await listFinalInvoiceMails(seller.email)).toHaveLength(1);
  });

  test('is e-mailed to a seller without the app', async () => {
    const seller = await createTestMeteredPayer();
    const { email } = await createTestEntry(seller, { email: createTestEmail() });
    await seller.apiClient.callEndpoint(leaveHouseholdEndpoint, {});

    await issueFinalInvoice(seller);

    expect(await listFinalInvoiceMails(email)).toHaveLength(1);
  });

  test('is not e-mailed to a member who left before the move-out', async () => {
    const formerMember = await createTestMeteredPayer();
    await formerMember.apiClient.callEndpoint(leaveHouseholdEndpoint, {});

    await issueFinalInvoice(formerMember);

    expect(await listFinalInvoiceMails(formerMember.email)).toEqual([]);
  });
});

test('VAT is rounded per line and posted to its own account', async () => {
  const resident = await createTestMeteredPayer();
  const { admin } = resident.association;
  await setTestBillingSettings(admin, { vatRegisteredFrom: '2027-01-01' });
  await importTestMeterRows(resident, 'el;2027-01;100,3');

  expect((await issueTestNotice(resident)).lines).toMatchObject([
    { vatOre: 0 },
    { amountOre: 21_063, vatPercent: 25, vatOre: 4213 },
  ]);
  expect(await sumTestAccounts(admin)).toMatchObject({ 2611: -4213, 3022: -16_850 });
});

test.each([
  { time: '2027-02-01T08:00:00Z', vatOre: 0 },
  { time: '2027-03-01T08:00:00Z', vatOre: 10_000 },
])(
  'parking from the fee file has $vatOre öre of VAT on the notice of $time',
  async ({ time, vatOre }) => {
    await setServerTime(time);
    const resident = await createTestFeePayer({ apartmentNumber: '7' });
    const { admin } = resident.association;
    await setTestBillingSettings(admin, { vatRegisteredFrom: '2027-01-01' });

    await admin.apiClient.uploadFile(
      importFeesEndpoint,
      { mode: 'save' },
      'Lägenhetsnummer;Månadsavgift;Parkering\n7;4200;400',
    );
    await admin.apiClient.uploadFile(
      importFeesEndpoint,
      { mode: 'save' },
      'Lägenhetsnummer;Månadsavgift;Parkering\n7;4200;500',
    );

    expect((await issueTestNotice(resident)).lines.slice(1)).toMatchObject([
      { description: 'Parkering', amountOre: 50_000, vatOre },
    ]);
  },
);

test('nothing is issued while there is no way to pay', async () => {
  const resident = await createTestMeteredPayer();
  await setTestBankgiro(resident.association.admin, '');

  await expect(issueTestNotice(resident)).rejects.toMatchObject({ code: 'NO_WAY_TO_PAY' });
});

test('a notice is due at least 10 days after it is issued', async () => {
  await setServerTime('2027-02-25T08:00:00Z');

  expect(await issueTestNotice(await createTestMeteredPayer())).toMatchObject({
    month: '2027-03',
    dueDate: '2027-03-07',
  });
});

test('an owner without the app gets the notice as a PDF by e-mail', async () => {
  const { association } = await createTestFeePayer();
  const apartment = await createTestApartment(association);
  const { email } = await createTestEntry(
    {
      association,
      householdId: (await getTestRegister(association, apartment.apartmentNumber)).households[0].id,
    },
    { email: createTestEmail() },
  );
  await setTestFee({ association, apartment });

  await association.admin.apiClient.callEndpoint(issueFeeInvoicesEndpoint, {});
  await runJobs();

  expect(await listMails(email)).toMatchObject([{ attachments: [{ filename: 'Faktura.pdf' }] }]);
});

test('the preview compares each type with the month before', async () => {
  const resident = await createTestMeteredPayer();
  await issueTestNotice(resident);
  await importTestMeterRows(resident, 'el;2027-01;100');

  expect(
    await resident.association.admin.apiClient.callEndpoint(previewFeeRunEndpoint, {}),
  ).toMatchObject({
    month: '2027-04',
    totals: [
      { account: 'fees', amountOre: 420_000, previousOre: 420_000 },
      { account: 'electricity', amountOre: 21_000, previousOre: 0 },
    ],
  });
});

test('a fee cannot be paid by card once the treasurer has turned that off', async () => {
  const { admin, resident, invoiceId } = await createTestFeeInvoice();

  await setTestBillingSettings(admin, { acceptsCardsForFees: false });

  await expect(startTestPayment(resident, invoiceId)).rejects.toMatchObject({
    code: 'PAYEE_NOT_ONBOARDED',
  });
});

test('a yearly total is split by the participation shares', async () => {
  const association = await createTestAssociation({ modules: ['fees'] });
  await importTestRegister(association, ['Lägenhetsnummer;Andelstal', '1;25', '2;75']);

  const { changes } = await association.admin.apiClient.callEndpoint(distributeFeesEndpoint, {
    mode: 'preview',
    yearlyTotalOre: 12_000_000,
    startMonth: '2027-04',
  });

  expect(changes).toMatchObject([{ amountOre: 250_000 }, { amountOre: 750_000 }]);
});

test('a raise replaces a fee that was scheduled for a later month', async () => {
  const { admin, resident } = await createTestFeeInvoice();
  await setTestFee(resident, { amountOre: 430_000, startMonth: '2027-07' });

  await setTestFee(resident, { amountOre: 450_000, startMonth: '2027-05' });

  const { rates } = await admin.apiClient.callEndpoint(getApartmentFeesEndpoint, {
    apartmentId: resident.apartment.id,
  });
  expect(rates[0]).toEqual({ amountOre: 450_000, startMonth: '2027-05' });
});

test('the household is notified of a raise', async () => {
  const { resident } = await createTestFeeInvoice();

  await setTestFee(resident, { amountOre: 450_000, startMonth: '2027-05' });

  expect((await listTestNotifications(resident)).map(({ title }) => title)).toContain(
    'The monthly fee changes',
  );
});

describe('a move-out that is registered for an invoiced month', () => {
  async function registerMoveOut() {
    const seller = await createTestFeePayer();
    await createTestFeeExtra(seller);
    await createTestFeeInvoice(seller);
    return { seller, buyer: await sellTestApartment(seller, '2027-03-01') };
  }

  test("bills the fee to the buyer at once, and leaves the seller's other lines", async () => {
    const { seller, buyer } = await registerMoveOut();

    expect(await getTestAccount(seller)).toMatchObject({ balanceOre: 45_000 });
    expect(await getTestAccount(buyer)).toMatchObject({ balanceOre: 420_000 });
  });

  test.each([undoMoveOutEndpoint, changeMoveOutDateEndpoint])(
    'returns the fee to the seller after $method $path',
    async (endpoint) => {
      const { seller, buyer } = await registerMoveOut();

      await seller.association.admin.apiClient.callEndpoint(endpoint, {
        apartmentId: seller.apartment.id,
        moveOutDate: '2027-04-01',
      });

      expect(await getTestAccount(seller)).toMatchObject({ balanceOre: 465_000 });
      expect(await getTestAccount(buyer)).toMatchObject({ balanceOre: 0 });
    },
  );
});
