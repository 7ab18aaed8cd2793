import { pino } from 'pino';
import { describe, expect, test, vi } from 'vitest';
import {
  runJobs,
  runScheduledJob,
  setServerTime,
} from '../../../../test/clients/control-client.ts';
import {
  listTestFailedTransfers,
  retryTestTransfers,
} from '../../../../test/factories/accounting.ts';
import { sendTestChargeEvent } from '../../../../test/factories/billing.ts';
import { createTestPaidFee } from '../../../../test/factories/settlement.ts';
import { callBilling } from '../../../../test/scenarios/billing-operations.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';
import { reconcileChargesJob } from '../../../workflows/settlement/jobs.ts';
import { refundInvoice } from '../invoices/invoices.ts';

const server = await setUpTestServer({ logger: pino({ level: 'silent' }) });

async function retryJobs() {
  await setServerTime('2027-02-01T10:00:00Z');
  await runJobs();
}

test('a direct charge has no payout', async () => {
  const { listLedgerAmounts } = await createTestPaidFee();

  expect(await listLedgerAmounts('payout')).toEqual([]);
});

test('a refused refund succeeds at the first retry after the cause is resolved', async () => {
  const { invoiceId, url, getInvoice } = await createTestPaidFee();
  await sendTestChargeEvent(url, 'disputeOpened');
  await callBilling(server, refundInvoice, invoiceId, 20_000);
  await runJobs();
  await sendTestChargeEvent(url, 'disputeWon');

  await retryJobs();

  expect(await getInvoice()).toMatchObject({ refunds: [{ status: 'succeeded' }] });
});

test('a refund with an unknown outcome is retried with the same idempotency key', async () => {
  const { invoiceId } = await createTestPaidFee();
  using refundPayment = vi
    .spyOn(server.fakes.paymentProvider, 'refundPayment')
    .mockRejectedValueOnce(new Error('Timeout'));
  await callBilling(server, refundInvoice, invoiceId, 20_000);
  await runJobs();

  await retryJobs();

  expect(refundPayment.mock.calls.map(([{ attempt }]) => attempt)).toEqual([0, 0]);
});

describe('a refund that is pending at the provider', () => {
  async function createPendingRefund() {
    const fee = await createTestPaidFee();
    await sendTestChargeEvent(fee.url, 'refundsDelayed');
    await callBilling(server, refundInvoice, fee.invoiceId, 20_000);
    await runJobs();
    return fee;
  }

  test('stays pending, and is not retried', async () => {
    const { getInvoice } = await createPendingRefund();
    using refundPayment = vi.spyOn(server.fakes.paymentProvider, 'refundPayment');

    await retryJobs();

    expect(refundPayment).not.toHaveBeenCalled();
    expect(await getInvoice()).toMatchObject({ refunds: [{ status: 'pending' }] });
  });

  test.each([
    ['refundSucceeded', 'succeeded'],
    ['refundFailed', 'failed'],
  ] as const)('after the event %s is %s', async (type, status) => {
    const { url, getInvoice } = await createPendingRefund();

    await sendTestChargeEvent(url, type);

    expect(await getInvoice()).toMatchObject({ refunds: [{ status }] });
  });

  test('is listed as failed by reconciliation if the event is lost', async () => {
    const { admin, url } = await createPendingRefund();
    await sendTestChargeEvent(url, 'refundFailed', { webhook: 'lost' });

    await runScheduledJob(reconcileChargesJob);

    expect(await listTestFailedTransfers(admin)).toHaveLength(1);
  });

  test('can be sent again after it has failed', async () => {
    const { admin, url, listLedgerAmounts } = await createPendingRefund();
    await sendTestChargeEvent(url, 'refundFailed');

    await retryTestTransfers(admin);
    await sendTestChargeEvent(url, 'refundSucceeded');

    expect(await listLedgerAmounts('refund')).toEqual([20_000]);
  });
});
