import { startPaymentEndpoint } from '@brf/contract/core/billing';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { runJobs, setFakeBehaviour, setServerTime } from '../../../test/clients/control-client.ts';
import { recordTestPayment, voidTestInvoice } from '../../../test/factories/accounting.ts';
import {
  getTestInvoice,
  listTestLedgerEntries,
  payTestInvoice,
  startTestPayment,
  submitTestCard,
} from '../../../test/factories/billing.ts';
import { createTestFeeInvoice, createTestFeePayer } from '../../../test/factories/fees.ts';
import { createTestHouseholdMember, createTestResident } from '../../../test/factories/members.ts';
import { createPurchaseInvoice } from '../../../test/scenarios/billing-operations.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

const server = await setUpTestServer({ logger: pino({ level: 'error' }) });

test('a paid fee is charged once, without a payout', async () => {
  const { resident, invoiceId } = await createTestFeeInvoice();
  const url = await startTestPayment(resident, invoiceId);

  await submitTestCard(url);
  await runJobs();

  expect(await getTestInvoice(resident, invoiceId)).toMatchObject({
    status: 'paid',
    paidOn: '2027-02-01',
  });
  expect(await listTestLedgerEntries(url)).toEqual([{ type: 'charge', amountOre: 420_000 }]);
});

test.each([
  { name: 'an unreachable', behaviour: { isFailing: true } },
  { name: 'a slow', behaviour: { delayMs: 60_000 } },
])('$name provider leaves the invoice open', async ({ behaviour }) => {
  const { resident, invoiceId } = await createTestFeeInvoice();
  await setFakeBehaviour('paymentProvider', behaviour);

  const response = startTestPayment(resident, invoiceId);

  await expect(response).rejects.toMatchObject({ code: 'PAYMENT_NOT_COMPLETED' });
  expect(await getTestInvoice(resident, invoiceId)).toMatchObject({
    status: 'open',
    hasPendingPayment: false,
  });
});

test('an invoice can be paid after a declined card', async () => {
  const { resident, invoiceId } = await createTestFeeInvoice();
  await submitTestCard(await startTestPayment(resident, invoiceId), 'declined');

  const invoice = await payTestInvoice(resident, invoiceId);

  expect(invoice).toMatchObject({ status: 'paid', payments: [{ amountOre: 420_000 }] });
});

test('paying again resumes an open attempt', async () => {
  const { resident, invoiceId } = await createTestFeeInvoice();
  const firstUrl = await startTestPayment(resident, invoiceId);

  expect(await startTestPayment(resident, invoiceId)).toBe(firstUrl);
});

test('paying again starts nothing while an attempt is processing', async () => {
  const { resident, invoiceId } = await createTestFeeInvoice();
  await submitTestCard(await startTestPayment(resident, invoiceId), 'delayed');

  const result = await resident.apiClient.callEndpoint(startPaymentEndpoint, { invoiceId });

  expect(result).toEqual({ authorisationUrl: null });
});

test('paying again cancels an attempt whose amount is outdated', async () => {
  const { resident, admin, invoiceId } = await createTestFeeInvoice();
  const firstUrl = await startTestPayment(resident, invoiceId);
  await recordTestPayment(admin, invoiceId, 20_000);

  const secondUrl = await startTestPayment(resident, invoiceId);
  await Promise.all([submitTestCard(firstUrl), submitTestCard(secondUrl)]);

  expect(await listTestLedgerEntries(firstUrl)).toEqual([]);
  expect(await listTestLedgerEntries(secondUrl)).toEqual([{ type: 'charge', amountOre: 400_000 }]);
});

test('two household members who each tap twice cause one charge', async () => {
  const { resident, invoiceId } = await createTestFeeInvoice();
  const partner = await createTestHouseholdMember(resident);

  const urls = await Promise.all(
    [resident, resident, partner, partner].map((payer) => startTestPayment(payer, invoiceId)),
  );
  await Promise.all(urls.map((url) => submitTestCard(url)));

  expect(new Set(urls).size).toBe(1);
  expect(await getTestInvoice(partner, invoiceId)).toMatchObject({
    status: 'paid',
    payments: [{ amountOre: 420_000 }],
  });
});

test('paying again after a crash that followed the charge records it and charges nothing', async () => {
  const { resident, invoiceId } = await createTestFeeInvoice();
  await submitTestCard(await startTestPayment(resident, invoiceId), 'losesWebhook');

  const result = await resident.apiClient.callEndpoint(startPaymentEndpoint, { invoiceId });

  expect(result).toEqual({ authorisationUrl: null });
  expect(await getTestInvoice(resident, invoiceId)).toMatchObject({
    status: 'paid',
    payments: [{ amountOre: 420_000 }],
  });
});

test('rejects a void invoice', async () => {
  const { resident, admin, invoiceId } = await createTestFeeInvoice();
  await voidTestInvoice(admin, invoiceId);

  await expect(startTestPayment(resident, invoiceId)).rejects.toMatchObject({
    code: 'INVOICE_NOT_OPEN',
  });
});

test('rejects an expired invoice', async () => {
  const buyer = await createTestResident();
  const expiresAt = new Date('2027-02-01T08:10:00Z');
  const invoiceId = await createPurchaseInvoice(server, buyer, { expiresAt });
  await setServerTime(expiresAt.toISOString());

  await expect(startTestPayment(buyer, invoiceId)).rejects.toMatchObject({
    code: 'INVOICE_EXPIRED',
  });
});

test('rejects a remainder under 3 kr', async () => {
  const { resident, admin, invoiceId } = await createTestFeeInvoice();
  await recordTestPayment(admin, invoiceId, 419_800);

  await expect(startTestPayment(resident, invoiceId)).rejects.toMatchObject({
    code: 'PAYMENT_TOO_SMALL',
  });
});

test('rejects a payee that is not onboarded', async () => {
  const resident = await createTestFeePayer();
  const { invoiceId } = await createTestFeeInvoice(resident, { isOnboarded: false });

  await expect(startTestPayment(resident, invoiceId)).rejects.toMatchObject({
    code: 'PAYEE_NOT_ONBOARDED',
  });
});
