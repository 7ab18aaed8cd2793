import { pino } from 'pino';
import { describe, expect, test, vi } from 'vitest';
import { getProviderReference } from '../../../dev/fakes/fake-payment-provider-cards.ts';
import { runJobs, runScheduledJob, setServerTime } from '../../../test/clients/control-client.ts';
import {
  failTestTransfers,
  listTestFailedTransfers,
  retryTestTransfers,
} from '../../../test/factories/accounting.ts';
import {
  getTestInvoice,
  sendTestChargeEvent,
  startTestPayment,
  submitTestCard,
} from '../../../test/factories/billing.ts';
import { createTestFeeInvoice } from '../../../test/factories/fees.ts';
import { listTestNotifications } from '../../../test/factories/notifications.ts';
import { createTestPaidFee } from '../../../test/factories/settlement.ts';
import { callBilling } from '../../../test/scenarios/billing-operations.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { refundInvoice } from '../../core/billing/invoices/invoices.ts';
import { reconcileChargesJob } from './jobs.ts';
import { settleCharge } from './settle-charge.ts';

const server = await setUpTestServer({ logger: pino({ level: 'silent' }) });
const provider = server.fakes.paymentProvider;

function getLocator(url: string) {
  return provider.getLocator(getProviderReference(url));
}

describe('a refund that is made in the provider’s dashboard', () => {
  test.each([
    { amountOre: 20_000, status: 'paid' },
    { amountOre: 420_000, status: 'refunded' },
  ])('of $amountOre öre leaves the invoice $status', async ({ amountOre, status }) => {
    const { url, getInvoice } = await createTestPaidFee();

    await sendTestChargeEvent(url, 'refund', { amountOre });

    expect(await getInvoice()).toMatchObject({
      status,
      refundedOre: amountOre,
      refunds: [{ status: 'succeeded', isChargeback: false, amountOre }],
    });
  });

  test('is recorded once under concurrent events', async () => {
    const { url, getInvoice } = await createTestPaidFee();
    await sendTestChargeEvent(url, 'refund', { amountOre: 20_000, webhook: 'lost' });

    await Promise.all(
      Array.from({ length: 4 }, () => settleCharge(server.dependencies, getLocator(url))),
    );
    await runJobs();

    expect(await getInvoice()).toMatchObject({ refunds: [{ amountOre: 20_000 }] });
  });

  test('notifies the admins', async () => {
    const { admin, url } = await createTestPaidFee();

    await sendTestChargeEvent(url, 'refund', { amountOre: 20_000 });

    expect(await listTestNotifications(admin)).toMatchObject([
      {
        title: 'A payment was refunded at the payment service',
        body: 'Invoice 1: 200,00\u00A0kr has gone back to the payer.',
      },
    ]);
  });

  test('is recorded by reconciliation if its webhook is lost, also after days of downtime', async () => {
    const { url, getInvoice } = await createTestPaidFee();
    await runScheduledJob(reconcileChargesJob);
    await sendTestChargeEvent(url, 'refund', { webhook: 'lost' });
    await setServerTime('2027-02-08T08:00:00Z');

    await runScheduledJob(reconcileChargesJob);

    expect(await getInvoice()).toMatchObject({ status: 'refunded' });
  });

  test('is recorded if its event arrives before the payment’s', async () => {
    const { resident, invoiceId } = await createTestFeeInvoice();
    const url = await startTestPayment(resident, invoiceId);
    await submitTestCard(url, 'losesWebhook');

    await sendTestChargeEvent(url, 'refund');

    expect(await getTestInvoice(resident, invoiceId)).toMatchObject({ status: 'refunded' });
  });

  test('is not recorded if it has failed before the server reads it', async () => {
    const { url, getInvoice } = await createTestPaidFee();
    await sendTestChargeEvent(url, 'refund', { webhook: 'lost' });

    await sendTestChargeEvent(url, 'refundFailed');

    expect(await getInvoice()).toMatchObject({ status: 'paid', refunds: [] });
  });

  test('leaves only the rest for a later refund by the server', async () => {
    const { invoiceId, url, listLedgerAmounts } = await createTestPaidFee();
    await sendTestChargeEvent(url, 'refund', { amountOre: 400_000 });

    await callBilling(server, refundInvoice, invoiceId, 50_000);
    await runJobs();

    expect(await listLedgerAmounts('refund')).toEqual([400_000, 20_000]);
  });

  test('reduces a queued refund that the payment no longer covers', async () => {
    const { invoiceId, url, listLedgerAmounts } = await createTestPaidFee();
    await sendTestChargeEvent(url, 'refund', { amountOre: 400_000, webhook: 'lost' });
    await callBilling(server, refundInvoice, invoiceId, 50_000);

    await settleCharge(server.dependencies, getLocator(url));
    await runJobs();

    expect(await listLedgerAmounts('refund')).toEqual([400_000, 20_000]);
  });

  test('replaces the server’s failed refund', async () => {
    const { admin, invoiceId, url, getInvoice } = await createTestPaidFee();
    await callBilling(server, refundInvoice, invoiceId, 20_000);
    await failTestTransfers(admin);

    await sendTestChargeEvent(url, 'refund', { amountOre: 20_000 });

    expect(await getInvoice()).toMatchObject({
      refundedOre: 20_000,
      refunds: [{ status: 'succeeded' }],
    });
  });
});

test('the server’s refund counts once if its event is handled during the provider call', async () => {
  const { invoiceId, getInvoice } = await createTestPaidFee();
  vi.spyOn(provider, 'refundPayment').mockImplementationOnce(async (refund) => {
    const result = await provider.refundPayment(refund);
    await settleCharge(server.dependencies, refund.payment);
    return result;
  });

  await callBilling(server, refundInvoice, invoiceId, 20_000);
  await runJobs();

  expect(await getInvoice()).toMatchObject({
    refundedOre: 20_000,
    refunds: [{ status: 'succeeded' }],
  });
});

test('a refund that was reduced during its provider call counts with the amount that was sent', async () => {
  const { invoiceId, url, getInvoice, listLedgerAmounts } = await createTestPaidFee();
  const payment = getLocator(url);
  await sendTestChargeEvent(url, 'refund', { amountOre: 200_000, webhook: 'lost' });
  await callBilling(server, refundInvoice, invoiceId, 200_000);
  await callBilling(server, refundInvoice, invoiceId, 200_000);
  const [{ id: transferId, amountOre }] = (await getInvoice()).refunds;
  await settleCharge(server.dependencies, payment);

  await provider.refundPayment({ transferId, attempt: 0, payment, amountOre });
  await settleCharge(server.dependencies, payment);
  await runJobs();

  expect(await listLedgerAmounts('refund')).toEqual([200_000, 200_000, 20_000]);
});

test('a refund that is listed as failed is completed when the provider reports its success', async () => {
  const { admin, invoiceId, url, getInvoice } = await createTestPaidFee();
  await callBilling(server, refundInvoice, invoiceId, 20_000);
  await failTestTransfers(admin);
  const [{ id, amountOre }] = (await getInvoice()).refunds;

  await provider.refundPayment({
    transferId: id,
    attempt: 0,
    payment: getLocator(url),
    amountOre,
  });
  await runJobs();

  expect(await getInvoice()).toMatchObject({ refunds: [{ id, status: 'succeeded' }] });
});

test('reconciliation does not read a charge again after the overlap', async () => {
  const { url } = await createTestPaidFee();
  await sendTestChargeEvent(url, 'refund');
  await setServerTime('2027-03-01T08:00:00Z');
  await runScheduledJob(reconcileChargesJob);
  using findCharge = vi.spyOn(provider, 'findCharge');

  await runScheduledJob(reconcileChargesJob);

  expect(findCharge).not.toHaveBeenCalled();
});

describe('a refund that fails after it has succeeded', () => {
  async function createRefundedFee() {
    const fee = await createTestPaidFee();
    await callBilling(server, refundInvoice, fee.invoiceId, 20_000);
    await runJobs();
    return fee;
  }

  test('is still owed to the payer', async () => {
    const { url, getInvoice } = await createRefundedFee();

    await sendTestChargeEvent(url, 'refundFailed');

    expect(await getInvoice()).toMatchObject({
      refundedOre: 20_000,
      refunds: [{ status: 'failed', amountOre: 20_000 }],
    });
  });

  test('is reported to the admins once', async () => {
    const { admin, url } = await createRefundedFee();

    await sendTestChargeEvent(url, 'refundFailed');
    await settleCharge(server.dependencies, getLocator(url));

    expect(await listTestFailedTransfers(admin)).toMatchObject([{ kind: 'refund' }]);
    expect(await listTestNotifications(admin)).toMatchObject([
      { title: 'A refund or payout failed' },
    ]);
  });

  test('is sent again by the admin’s retry', async () => {
    const { admin, url, listLedgerAmounts } = await createRefundedFee();
    await sendTestChargeEvent(url, 'refundFailed');

    await retryTestTransfers(admin);

    expect(await listLedgerAmounts('refund')).toEqual([20_000, 20_000]);
  });

  test('stays failed when an outdated response reports it as succeeded', async () => {
    const { url, getInvoice } = await createRefundedFee();
    const outdatedCharge = await provider.findCharge(getLocator(url));
    await sendTestChargeEvent(url, 'refundFailed');
    vi.spyOn(provider, 'findCharge').mockResolvedValueOnce(outdatedCharge);

    await settleCharge(server.dependencies, getLocator(url));

    expect(await getInvoice()).toMatchObject({ refunds: [{ status: 'failed' }] });
  });
});
