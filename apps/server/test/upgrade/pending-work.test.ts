import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { getReturnUrl } from '../../src/core/billing/return-page.ts';
import { completeMoveOutsJob } from '../../src/workflows/move-out/jobs.ts';
import { runJobs, runScheduledJob, setServerTime } from '../clients/control-client.ts';
import { importTestBankFile } from '../factories/accounting.ts';
import {
  getTestInvoice,
  listTestInvoices,
  listTestLedgerEntries,
  submitTestCard,
} from '../factories/billing.ts';
import { deliverTestPushes } from '../factories/notifications.ts';
import { setUpUpgradedServer } from './set-up-upgraded-server.ts';

const { server, state, getUser, readFixtureFile } = await setUpUpgradedServer('format-1');
for (const [reference, payment] of Object.entries<object>(state.providerPayments)) {
  server.fakes.paymentProvider.payments.set(reference, {
    ...payment,
    accountId: null,
    returnUrl: getReturnUrl(server.dependencies),
  });
}

function getAuthorisationUrl({ reference }: { reference: string }) {
  return `${server.urls.serverUrl}/fake-provider/pay/${reference}`;
}

test('a queued notification is pushed', async () => {
  expect(await deliverTestPushes('ExpoPushToken[part-payer]')).toHaveLength(1);
});

test('a queued payout is sent', async () => {
  await runJobs();

  expect(await listTestLedgerEntries(getAuthorisationUrl(state.queuedPayout))).toEqual([
    { type: 'payout', amountOre: 420_000 },
  ]);
});

test('a pending payment can be completed', async () => {
  await submitTestCard(getAuthorisationUrl(state.pendingPayment));

  expect(
    await getTestInvoice(getUser('pendingPayer'), state.pendingPayment.invoiceId),
  ).toMatchObject({ status: 'paid', paidOre: 420_000 });
});

test('an imported bank file is recognised as a duplicate', async () => {
  const result = await importTestBankFile(
    getUser('treasurer'),
    await readFixtureFile('bank-file.xml'),
  );

  expect(result).toMatchObject({ duplicateCount: 6, matchedCount: 0, unmatchedCount: 0 });
});

test('every queued job completes', async () => {
  await setServerTime('2027-02-02T08:00:00Z');
  await runJobs();

  const { rows } = await sql`select distinct state from pgboss.job`.execute(
    server.dependencies.database,
  );

  expect(rows).toEqual([{ state: 'completed' }]);
});

test("a scheduled move-out issues the seller's later fee to the buyer", async () => {
  await setServerTime('2027-03-01T08:00:00Z');
  await runScheduledJob(completeMoveOutsJob);

  expect(await listTestInvoices(getUser('buyer'))).toMatchObject([
    { month: '2027-03', amountOre: 420_000 },
  ]);
});
