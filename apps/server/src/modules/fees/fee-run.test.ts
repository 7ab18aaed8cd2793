import { createOneOffInvoiceEndpoint, deleteFeeExtraEndpoint } from '@brf/contract/modules/fees';
import { listAssociationInvoicesEndpoint } from '@brf/contract/workflows/accounting';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { runScheduledJob, setServerTime } from '../../../test/clients/control-client.ts';
import { voidTestInvoice } from '../../../test/factories/accounting.ts';
import { listTestInvoices } from '../../../test/factories/billing.ts';
import {
  createTestFeeExtra,
  createTestFeeInvoice,
  createTestFeePayer,
  createTestOneOffInvoice,
  setTestBankgiro,
  setTestFee,
} from '../../../test/factories/fees.ts';
import {
  createTestApartment,
  createTestAssociation,
  createTestResident,
  setTestModuleEnabled,
  type TestAssociation,
  type TestResident,
} from '../../../test/factories/members.ts';
import { listTestNotifications } from '../../../test/factories/notifications.ts';
import { exhaustInvoiceNumbers } from '../../../test/scenarios/exhaust-invoice-numbers.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { executeFeeRun, executeFeeRunJob } from './fee-run.ts';
import { issueFeeInvoicesJob } from './jobs.ts';

const { dependencies } = await setUpTestServer();

async function createResidentWithFee() {
  const resident = await createTestFeePayer();
  await setTestFee(resident);
  return resident;
}

async function listOpenInvoices({ admin }: TestAssociation) {
  const { items } = await admin.apiClient.callEndpoint(listAssociationInvoicesEndpoint, {
    filter: 'open',
  });
  return items;
}

async function listFeeRunJobs({ id }: TestAssociation) {
  const { rows } = await sql`
    select id from pgboss.job where name = ${executeFeeRunJob.name} and data ->> 'associationId' = ${id}
  `.execute(dependencies.database);
  return rows;
}

async function replaceHousehold({ association, apartment }: TestResident, date: string) {
  const { database } = dependencies;
  await database
    .updateTable('households')
    .set({ endsOn: date })
    .where('apartmentId', '=', apartment.id)
    .execute();
  await database
    .insertInto('households')
    .values({ associationId: association.id, apartmentId: apartment.id, startsOn: date })
    .execute();
}

test('issues next month’s fee with its extras, due on the last day before that month', async () => {
  const resident = await createResidentWithFee();
  await createTestFeeExtra(resident);

  await runScheduledJob(issueFeeInvoicesJob);

  expect(await listTestInvoices(resident)).toMatchObject([
    {
      month: '2027-03',
      dueDate: '2027-02-28',
      amountOre: 465_000,
      lines: [{ amountOre: 420_000 }, { description: 'Parking', amountOre: 45_000 }],
    },
  ]);
});

test('notifies the household of a new invoice', async () => {
  const { resident, invoiceId } = await createTestFeeInvoice();

  expect(await listTestNotifications(resident)).toMatchObject([
    {
      title: 'You have a new invoice',
      body: 'Monthly fee March 2027: 4\u00A0200,00\u00A0kr, due 28 February 2027.',
      path: `payments/${invoiceId}`,
    },
  ]);
});

test('concurrent and repeated runs issue one invoice', async () => {
  const resident = await createResidentWithFee();

  await Promise.all([
    executeFeeRun(dependencies, resident.association.id),
    executeFeeRun(dependencies, resident.association.id),
  ]);
  await runScheduledJob(issueFeeInvoicesJob);

  expect(await listTestInvoices(resident)).toMatchObject([{ invoiceNumber: 1 }]);
});

test('a failure in one association does not stop the run of another', async () => {
  const { resident: failingResident } = await createTestFeeInvoice();
  const { resident } = await createTestFeeInvoice();
  await exhaustInvoiceNumbers(dependencies.database, failingResident.association.id);
  await setServerTime('2027-03-01T08:00:00Z');

  await runScheduledJob(issueFeeInvoicesJob);

  expect(await listTestInvoices(failingResident)).toHaveLength(1);
  expect(await listTestInvoices(resident)).toHaveLength(2);
});

test('an association with nothing left to invoice gets no second job', async () => {
  const { association } = await createResidentWithFee();
  const apartment = await createTestApartment(association);
  await setTestFee({ association, apartment }, { amountOre: 0 });
  await runScheduledJob(issueFeeInvoicesJob);

  await runScheduledJob(issueFeeInvoicesJob);

  expect(await listFeeRunJobs(association)).toHaveLength(1);
});

test('a later run invoices an apartment that has only an extra', async () => {
  const { resident } = await createTestFeeInvoice();
  const neighbour = await createTestResident(resident.association);
  await createTestFeeExtra(neighbour);

  await runScheduledJob(issueFeeInvoicesJob);

  expect(await listTestInvoices(neighbour)).toMatchObject([{ amountOre: 45_000 }]);
});

test('a run after downtime issues each missed month at that month’s rate', async () => {
  const resident = await createResidentWithFee();
  await setTestFee(resident, { amountOre: 430_000, startMonth: '2027-04' });
  await setServerTime('2027-03-03T08:00:00Z');

  await runScheduledJob(issueFeeInvoicesJob);

  expect(await listTestInvoices(resident)).toMatchObject([
    { month: '2027-03', amountOre: 420_000 },
    { month: '2027-04', amountOre: 430_000 },
  ]);
});

test('months that pass while the module is disabled are never invoiced', async () => {
  const resident = await createResidentWithFee();
  await setTestModuleEnabled(resident.association.admin, 'fees', false);
  await setServerTime('2027-03-03T08:00:00Z');
  await runScheduledJob(issueFeeInvoicesJob);
  await setTestModuleEnabled(resident.association.admin, 'fees', true);

  await runScheduledJob(issueFeeInvoicesJob);

  expect(await listTestInvoices(resident)).toMatchObject([{ month: '2027-04' }]);
});

test('invoices an apartment whose residents have no account', async () => {
  const association = await createTestAssociation({ modules: ['fees'] });
  const apartment = await createTestApartment(association);
  await setTestBankgiro(association.admin);
  await setTestFee({ association, apartment });

  await runScheduledJob(issueFeeInvoicesJob);

  expect(await listOpenInvoices(association)).toMatchObject([
    { apartmentNumber: apartment.apartmentNumber },
  ]);
});

test.each([
  { moveDate: '2027-03-01', sellerInvoiceCount: 0 },
  { moveDate: '2027-03-02', sellerInvoiceCount: 1 },
])(
  'the household on the 1st owes the month, with a move on $moveDate',
  async ({ moveDate, sellerInvoiceCount }) => {
    const seller = await createResidentWithFee();
    await replaceHousehold(seller, moveDate);

    await runScheduledJob(issueFeeInvoicesJob);

    expect(await listOpenInvoices(seller.association)).toHaveLength(1);
    expect(await listTestInvoices(seller)).toHaveLength(sellerInvoiceCount);
  },
);

test('a void invoice is not issued again to its household', async () => {
  const { resident, admin, invoiceId } = await createTestFeeInvoice();
  await voidTestInvoice(admin, invoiceId);

  await runScheduledJob(issueFeeInvoicesJob);

  expect(await listTestInvoices(resident)).toEqual([]);
});

test('a void invoice is issued again to the next household', async () => {
  const { resident, admin, invoiceId } = await createTestFeeInvoice();
  await replaceHousehold(resident, '2027-02-15');
  await voidTestInvoice(admin, invoiceId);

  await runScheduledJob(issueFeeInvoicesJob);

  expect(await listOpenInvoices(resident.association)).toMatchObject([
    { month: '2027-03', invoiceNumber: 2 },
  ]);
});

test('an ended extra is not invoiced', async () => {
  const resident = await createResidentWithFee();
  const { id: extraId } = await createTestFeeExtra(resident);
  await resident.association.admin.apiClient.callEndpoint(deleteFeeExtraEndpoint, { extraId });

  await runScheduledJob(issueFeeInvoicesJob);

  expect(await listTestInvoices(resident)).toMatchObject([{ amountOre: 420_000 }]);
});

test('a repeated request issues one one-off invoice', async () => {
  const resident = await createTestFeePayer();
  const input = await createTestOneOffInvoice(resident);

  await resident.association.admin.apiClient.callEndpoint(createOneOffInvoiceEndpoint, input);

  expect(await listTestInvoices(resident)).toMatchObject([
    { description: 'Extra key', amountOre: 25_000 },
  ]);
});
