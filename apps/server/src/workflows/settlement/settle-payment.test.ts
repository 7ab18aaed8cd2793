import { downloadInvoiceEndpoint } from '@brf/contract/core/billing';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { getProviderReference } from '../../../dev/fakes/fake-payment-provider-cards.ts';
import { runJobs, runScheduledJob, setServerTime } from '../../../test/clients/control-client.ts';
import { connectTestSocket } from '../../../test/clients/socket-client.ts';
import { recordTestPayment, voidTestInvoice } from '../../../test/factories/accounting.ts';
import {
  getTestInvoice,
  listTestLedgerEntries,
  payTestInvoice,
  startTestPayment,
  submitTestCard,
} from '../../../test/factories/billing.ts';
import { createTestFeeInvoice } from '../../../test/factories/fees.ts';
import { setTestModuleEnabled, type TestUser } from '../../../test/factories/members.ts';
import { listTestNotifications } from '../../../test/factories/notifications.ts';
import { readPdfPages } from '../../../test/read-pdf.ts';
import { callBilling } from '../../../test/scenarios/billing-operations.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { refundInvoice } from '../../core/billing/invoices/invoices.ts';
import { reconcilePaymentsJob } from './jobs.ts';

const server = await setUpTestServer({ logger: pino({ level: 'silent' }) });
const provider = server.fakes.paymentProvider;

async function startFeePayment() {
  const fee = await createTestFeeInvoice();
  const url = await startTestPayment(fee.resident, fee.invoiceId);
  return {
    ...fee,
    url,
    reference: getProviderReference(url),
    getInvoice: () => getTestInvoice(fee.resident, fee.invoiceId),
  };
}

test('an attempt that succeeds late pays the invoice and publishes the change', async () => {
  const { resident, url, getInvoice } = await startFeePayment();
  await submitTestCard(url, 'delayed');
  const { changes } = await connectTestSocket(resident);

  await submitTestCard(url, 'succeeds');

  expect(await getInvoice()).toMatchObject({ status: 'paid' });
  await expect.poll(() => changes).toContainEqual({ topic: 'billing' });
});

test('reconciliation settles a payment whose webhook was lost', async () => {
  const { url, getInvoice } = await startFeePayment();
  await submitTestCard(url, 'losesWebhook');
  await setServerTime('2027-02-01T08:02:00Z');

  await runScheduledJob(reconcilePaymentsJob);

  expect(await getInvoice()).toMatchObject({ status: 'paid' });
});

test('reconciliation cancels an abandoned payment', async () => {
  const { getInvoice } = await startFeePayment();
  await setServerTime('2027-02-01T10:02:00Z');

  await runScheduledJob(reconcilePaymentsJob);

  expect(await getInvoice()).toMatchObject({ status: 'open', hasPendingPayment: false });
});

test('duplicate and out-of-order webhooks change nothing', async () => {
  const { url, reference, getInvoice } = await startFeePayment();
  await submitTestCard(url);
  const paidInvoice = await getInvoice();

  await provider.sendWebhook({ reference, status: 'succeeded' });
  await provider.sendWebhook({ reference, status: 'processing' });

  expect(await getInvoice()).toEqual(paidInvoice);
});

test('an unsigned webhook is refused', async () => {
  const { url, reference, getInvoice } = await startFeePayment();
  await submitTestCard(url, 'losesWebhook');

  const response = await fetch(`${server.urls.serverUrl}/webhooks/payments`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ reference, status: 'succeeded' }),
  });

  expect(response.status).toBe(400);
  expect(await getInvoice()).toMatchObject({ status: 'open' });
});

test('a success webhook changes nothing unless the provider confirms it', async () => {
  const { reference, getInvoice } = await startFeePayment();

  await provider.sendWebhook({ reference, status: 'succeeded', amountOre: 420_000 });

  expect(await getInvoice()).toMatchObject({ status: 'open', payments: [] });
});

test('a payment of the wrong amount changes nothing', async () => {
  const { url, reference, getInvoice } = await startFeePayment();
  Object.assign(provider.payments.get(reference) ?? {}, { amountOre: 300 });

  await submitTestCard(url);

  expect(await getInvoice()).toMatchObject({ status: 'open', payments: [] });
});

test('an old attempt’s failure does not reopen a paid invoice', async () => {
  const { resident, invoiceId, url, reference, getInvoice } = await startFeePayment();
  await submitTestCard(url, 'declined');
  await payTestInvoice(resident, invoiceId);

  await provider.sendWebhook({ reference, status: 'failed' });

  expect(await getInvoice()).toMatchObject({ status: 'paid' });
});

test.each([
  { state: 'void', changeInvoice: voidTestInvoice },
  {
    state: 'paid',
    changeInvoice: (admin: TestUser, id: string) => recordTestPayment(admin, id, 420_000),
  },
  {
    state: 'partly paid',
    changeInvoice: (admin: TestUser, id: string) => recordTestPayment(admin, id, 1000),
  },
])(
  'a payment for an invoice that has become $state is refunded once',
  async ({ changeInvoice }) => {
    const { resident, admin, invoiceId, url, reference } = await startFeePayment();
    await submitTestCard(url, 'delayed');
    await changeInvoice(admin, invoiceId);

    await submitTestCard(url, 'succeeds');
    await provider.sendWebhook({ reference });
    await runJobs();

    expect(await listTestLedgerEntries(url)).toEqual([
      { type: 'charge', amountOre: 420_000 },
      { type: 'refund', amountOre: 420_000 },
    ]);
    expect((await listTestNotifications(resident))[0]?.title).toBe(
      'Your payment is being refunded',
    );
  },
);

test('a disabled module blocks neither settlement, a refund nor the receipt', async () => {
  const { resident, admin, invoiceId, url } = await startFeePayment();
  await setTestModuleEnabled(admin, 'fees', false);

  await submitTestCard(url);
  await callBilling(server, refundInvoice, invoiceId, 20_000);
  await runJobs();

  const { content } = await resident.apiClient.downloadFile(downloadInvoiceEndpoint, { invoiceId });
  expect((await readPdfPages(content))[0]).toMatch(/Receipt.*Paid in the app.*Refunded/s);
});
