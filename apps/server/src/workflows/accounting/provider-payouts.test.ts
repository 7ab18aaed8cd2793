import { resolveReviewItemsEndpoint } from '@brf/contract/workflows/accounting/payments';
import { expect, test, vi } from 'vitest';
import { runScheduledJob, setServerTime } from '../../../test/clients/control-client.ts';
import { importTestBankPayments, listTestReviewItems } from '../../../test/factories/accounting.ts';
import { sendTestAccountEvent, sendTestChargeEvent } from '../../../test/factories/billing.ts';
import { sumTestAccounts } from '../../../test/factories/ledger.ts';
import { createTestPaidFee } from '../../../test/factories/settlement.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { reconcileChargesJob, reconcilePaymentsJob } from '../settlement/jobs.ts';

const server = await setUpTestServer();

const FEE_ORE = 6480;
const NET_ORE = 420_000 - FEE_ORE;
const PAID_OUT_ACCOUNTS = { 1930: NET_ORE, 1686: 0, 6570: FEE_ORE };

async function createPayout() {
  const { admin, resident } = await createTestPaidFee();
  const payeeId = resident.association.id;
  const steps = {
    provider: () => sendTestAccountEvent(payeeId, 'bankPayoutPaid'),
    bank: () =>
      importTestBankPayments(admin, [{ amountOre: NET_ORE, payerName: 'Test Provider AB' }]),
    unnamedBank: () => importTestBankPayments(admin, [{ amountOre: NET_ORE, payerName: 'EK, BO' }]),
    async treasurer() {
      await admin.apiClient.callEndpoint(resolveReviewItemsEndpoint, {
        paymentIds: (await listTestReviewItems(admin)).map(({ id }) => id),
        resolution: 'provider_payout',
      });
    },
  };
  return { admin, payeeId, steps };
}

test('the provider’s fee leaves the net amount on the clearing account', async () => {
  const { admin } = await createTestPaidFee();

  expect(await sumTestAccounts(admin)).toMatchObject({ 1686: NET_ORE, 6570: FEE_ORE });
});

test('reconciliation posts a fee that the provider reports late', async () => {
  const provider = server.fakes.paymentProvider;
  vi.spyOn(provider, 'getPayment').mockResolvedValueOnce({
    status: 'succeeded',
    amountOre: 420_000,
    feeOre: null,
  });
  const { admin } = await createTestPaidFee();
  expect(await sumTestAccounts(admin)).toMatchObject({ 1686: 420_000 });
  await setServerTime('2027-02-01T08:02:00Z');

  await runScheduledJob(reconcilePaymentsJob);

  expect(await sumTestAccounts(admin)).toMatchObject({ 6570: FEE_ORE });
});

test('a dispute’s fee is a payment cost', async () => {
  const { admin, url } = await createTestPaidFee();

  await sendTestChargeEvent(url, 'disputeOpened');
  await sendTestChargeEvent(url, 'disputeLost');

  expect(await sumTestAccounts(admin)).toMatchObject({ 6570: FEE_ORE + 20_000 });
});

test.each([
  { stepNames: ['provider'] },
  { stepNames: ['provider', 'bank'] },
  { stepNames: ['bank', 'provider'] },
  { stepNames: ['provider', 'unnamedBank', 'treasurer'] },
  { stepNames: ['unnamedBank', 'treasurer', 'provider'] },
] as const)('a payout is posted once after $stepNames', async ({ stepNames }) => {
  const { admin, steps } = await createPayout();

  for (const name of stepNames) {
    await steps[name]();
  }

  expect(await sumTestAccounts(admin)).toMatchObject(PAID_OUT_ACCOUNTS);
  expect(await listTestReviewItems(admin)).toEqual([]);
});

test('another payer’s equal amount is not matched to a payout', async () => {
  const { admin, steps } = await createPayout();
  await steps.provider();

  await steps.unnamedBank();

  expect(await listTestReviewItems(admin)).toHaveLength(1);
});

test('repeated reconciliation posts a payout whose event was lost once', async () => {
  const { admin, payeeId } = await createPayout();
  await sendTestAccountEvent(payeeId, 'bankPayoutPaid', 'lost');

  await runScheduledJob(reconcileChargesJob);
  await runScheduledJob(reconcileChargesJob);

  expect(await sumTestAccounts(admin)).toMatchObject(PAID_OUT_ACCOUNTS);
});

test('a payout that fails returns to the clearing account', async () => {
  const { admin, payeeId, steps } = await createPayout();
  await steps.provider();

  await sendTestAccountEvent(payeeId, 'bankPayoutFailed');

  expect(await sumTestAccounts(admin)).toMatchObject({ 1930: 0, 1686: NET_ORE });
});
