import { pino } from 'pino';
import { expect, test, vi } from 'vitest';
import { runJobs } from '../../../../test/clients/control-client.ts';
import {
  failTestTransfers,
  listTestFailedTransfers,
  retryTestTransfers,
} from '../../../../test/factories/accounting.ts';
import {
  getTestInvoice,
  listTestLedgerEntries,
  startTestPayment,
  submitTestCard,
} from '../../../../test/factories/billing.ts';
import { createTestReservation } from '../../../../test/factories/marketplace.ts';
import { listTestNotifications } from '../../../../test/factories/notifications.ts';
import { callBilling } from '../../../../test/scenarios/billing-operations.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';
import { refundInvoice, requestPayout, voidOrRefundInvoice } from '../invoices/invoices.ts';
import { registerBillingJobs } from '../jobs.ts';
import { executeTransfer } from './execute-transfer.ts';

const server = await setUpTestServer({ logger: pino({ level: 'silent' }) });

async function createPaidPurchase() {
  const { neighbour: buyer, invoiceId } = await createTestReservation();
  const url = await startTestPayment(buyer, invoiceId);
  await submitTestCard(url);
  return { buyer, admin: buyer.association.admin, invoiceId, url };
}

/** Returns the ledger without the charge. */
async function listTransfers(url: string) {
  return (await listTestLedgerEntries(url)).slice(1);
}

test('a seller is not paid out before the module requests it', async () => {
  const { url } = await createPaidPurchase();

  await runJobs();

  expect(await listTransfers(url)).toEqual([]);
});

test('a payout that is requested twice is sent once, net of refunds', async () => {
  const { invoiceId, url } = await createPaidPurchase();
  await callBilling(server, refundInvoice, invoiceId, 10_000);
  await runJobs();

  await callBilling(server, requestPayout, invoiceId);
  await callBilling(server, requestPayout, invoiceId);
  await runJobs();

  expect(await listTransfers(url)).toEqual([
    { type: 'refund', amountOre: 10_000 },
    { type: 'payout', amountOre: 40_000 },
  ]);
});

test('a refund after a payout reverses that part of it', async () => {
  const { invoiceId, url } = await createPaidPurchase();
  await callBilling(server, requestPayout, invoiceId);
  await runJobs();

  await callBilling(server, refundInvoice, invoiceId, 10_000);
  await runJobs();

  expect(await listTransfers(url)).toContainEqual({ type: 'payoutReversal', amountOre: 10_000 });
});

test('a refund reduces a queued payout', async () => {
  const { invoiceId, url } = await createPaidPurchase();
  await callBilling(server, requestPayout, invoiceId);

  await callBilling(server, refundInvoice, invoiceId, 10_000);
  await runJobs();

  const transfers = await listTransfers(url);
  expect(transfers).toHaveLength(2);
  expect(transfers).toContainEqual({ type: 'payout', amountOre: 40_000 });
});

test('a refund during the payout’s provider call reverses that part of it', async () => {
  const { invoiceId, url } = await createPaidPurchase();
  const provider = server.fakes.paymentProvider;
  vi.spyOn(provider, 'createPayout').mockImplementationOnce(async (payout, accountId) => {
    await callBilling(server, refundInvoice, invoiceId, 10_000);
    return provider.createPayout(payout, accountId);
  });

  await callBilling(server, requestPayout, invoiceId);
  await runJobs();

  const transfers = await listTransfers(url);
  expect(transfers).toContainEqual({ type: 'payout', amountOre: 50_000 });
  expect(transfers).toContainEqual({ type: 'payoutReversal', amountOre: 10_000 });
});

test('a full refund reduces a failed payout to 0', async () => {
  const { admin, invoiceId, url } = await createPaidPurchase();
  await callBilling(server, requestPayout, invoiceId);
  await failTestTransfers(admin);

  await callBilling(server, voidOrRefundInvoice, invoiceId);
  await runJobs();

  expect(await listTestFailedTransfers(admin)).toEqual([]);
  expect(await listTransfers(url)).toEqual([{ type: 'refund', amountOre: 50_000 }]);
});

test('concurrent refunds never total more than was paid', async () => {
  const { buyer, invoiceId } = await createPaidPurchase();

  await Promise.all(
    Array.from({ length: 4 }, () => callBilling(server, refundInvoice, invoiceId, 20_000)),
  );

  const { refunds } = await getTestInvoice(buyer, invoiceId);
  expect(refunds.map(({ amountOre }) => amountOre)).toEqual([20_000, 20_000, 10_000]);
});

test('voidOrRefundInvoice refunds a paid invoice once', async () => {
  const { buyer, invoiceId, url } = await createPaidPurchase();

  await callBilling(server, voidOrRefundInvoice, invoiceId);
  await callBilling(server, voidOrRefundInvoice, invoiceId);
  await runJobs();

  expect(await listTransfers(url)).toEqual([{ type: 'refund', amountOre: 50_000 }]);
  expect(await getTestInvoice(buyer, invoiceId)).toMatchObject({ status: 'refunded' });
});

test('a queued refund and payout survive a restart of the workers', async () => {
  const { invoiceId, url } = await createPaidPurchase();
  await callBilling(server, refundInvoice, invoiceId, 10_000);
  await callBilling(server, requestPayout, invoiceId);
  await server.dependencies.jobQueue.stop();

  await server.dependencies.jobQueue.start();
  await registerBillingJobs(server.dependencies);
  await runJobs();

  expect((await listTransfers(url)).map(({ type }) => type).toSorted()).toEqual([
    'payout',
    'refund',
  ]);
});

test('a refund that two workers execute is sent once', async () => {
  const { buyer, invoiceId, url } = await createPaidPurchase();
  await callBilling(server, refundInvoice, invoiceId, 10_000);
  const { refunds } = await getTestInvoice(buyer, invoiceId);

  await Promise.all(
    [...refunds, ...refunds].map(({ id }) =>
      executeTransfer(server.dependencies, id, { isLastAttempt: false }),
    ),
  );

  expect(await listTransfers(url)).toEqual([{ type: 'refund', amountOre: 10_000 }]);
});

test('a refund that finally fails is shown to the admin, without the purchase', async () => {
  const { admin, invoiceId } = await createPaidPurchase();
  await callBilling(server, voidOrRefundInvoice, invoiceId);

  const failedTransfers = await failTestTransfers(admin);

  expect(failedTransfers).toMatchObject([
    { kind: 'refund', amountOre: 50_000, invoiceNumber: null },
  ]);
  expect(await listTestNotifications(admin)).toMatchObject([
    { title: 'A refund or payout failed' },
  ]);
});

test('the admin’s retry sends a failed payout', async () => {
  const { admin, invoiceId, url } = await createPaidPurchase();
  await callBilling(server, requestPayout, invoiceId);
  await failTestTransfers(admin);

  await retryTestTransfers(admin);

  expect(await listTransfers(url)).toEqual([{ type: 'payout', amountOre: 50_000 }]);
});
