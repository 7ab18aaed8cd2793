import {
  getPaymentSettingsEndpoint,
  openPayoutAccountEndpoint,
  replacePayoutAccountEndpoint,
  startAssociationOnboardingEndpoint,
} from '@brf/contract/core/billing';
import { listBoardTasksEndpoint } from '@brf/contract/workflows/board';
import { pino } from 'pino';
import { expect, test, vi } from 'vitest';
import {
  runJobs,
  runScheduledJob,
  setServerTime,
} from '../../../../test/clients/control-client.ts';
import {
  completeTestPayment,
  getTestAccountId,
  getTestInvoice,
  onboardTestAssociation,
  sendTestAccountEvent,
  startTestPayment,
} from '../../../../test/factories/billing.ts';
import { createTestFeeInvoice } from '../../../../test/factories/fees.ts';
import { createTestPaidSale } from '../../../../test/factories/marketplace.ts';
import {
  createTestAssociation,
  createTestOfficer,
  type TestUser,
} from '../../../../test/factories/members.ts';
import { listTestNotifications } from '../../../../test/factories/notifications.ts';
import { createTestPaidFee } from '../../../../test/factories/settlement.ts';
import { createTestSupplier, listSupplierMails } from '../../../../test/factories/suppliers.ts';
import { callBilling } from '../../../../test/scenarios/billing-operations.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';
import { ProviderRefusalError } from '../../../integrations/payment-provider/payment-provider.ts';
import { refundInvoice } from '../invoices/invoices.ts';
import { refreshOnboardingsJob } from '../jobs.ts';
import { applyPayeeChangesJob } from '../payee-changes/jobs.ts';

const server = await setUpTestServer({ logger: pino({ level: 'silent' }) });
const { database } = server.dependencies;
const provider = server.fakes.paymentProvider;

const RESTRICTED_TITLE = 'Payments in the app are stopped';

async function createRestrictedFee(webhook: 'sent' | 'lost' = 'sent') {
  const fee = await createTestFeeInvoice();
  const payeeId = fee.resident.association.id;
  await sendTestAccountEvent(payeeId, 'restricted', webhook);
  return { ...fee, payeeId, getInvoice: () => getTestInvoice(fee.resident, fee.invoiceId) };
}

test('a restricted payee takes no payment', async () => {
  const { resident, invoiceId } = await createRestrictedFee();

  await expect(startTestPayment(resident, invoiceId)).rejects.toMatchObject({
    code: 'PAYEE_NOT_ONBOARDED',
  });
});

test('a repeated restriction event notifies the treasurers once', async () => {
  const { admin, payeeId } = await createRestrictedFee();

  await sendTestAccountEvent(payeeId, 'restricted');

  expect(await listTestNotifications(admin)).toMatchObject([{ title: RESTRICTED_TITLE }]);
});

test('a restriction is a board task', async () => {
  const { admin } = await createRestrictedFee();

  const tasks = await admin.apiClient.callEndpoint(listBoardTasksEndpoint, {});

  expect(JSON.stringify(tasks)).toContain(RESTRICTED_TITLE);
});

test('a job detects a restriction whose event was lost', async () => {
  const { getInvoice } = await createRestrictedFee('lost');
  await setServerTime('2027-02-02T09:00:00Z');

  await runScheduledJob(refreshOnboardingsJob);

  expect(await getInvoice()).toMatchObject({ isPayableInApp: false });
});

test('a refused payment detects a restriction whose event was lost', async () => {
  const { resident, invoiceId, getInvoice } = await createRestrictedFee('lost');
  await expect(startTestPayment(resident, invoiceId)).rejects.toMatchObject({
    code: 'PAYMENT_NOT_COMPLETED',
  });

  await runJobs();

  expect(await getInvoice()).toMatchObject({ isPayableInApp: false });
});

test('a removed restriction allows payments again', async () => {
  const { payeeId, getInvoice } = await createRestrictedFee();

  await sendTestAccountEvent(payeeId, 'activated');

  expect(await getInvoice()).toMatchObject({ isPayableInApp: true });
});

test('a restricted supplier gets an onboarding link', async () => {
  const supplier = await createTestSupplier(await createTestAssociation());
  const { payeeId } = await database
    .selectFrom('suppliers')
    .select('payeeId')
    .where('id', '=', supplier.id)
    .executeTakeFirstOrThrow();

  await sendTestAccountEvent(payeeId, 'restricted');

  expect(await listSupplierMails(supplier, 'Ingen kan betala')).toMatchObject([
    { text: expect.stringContaining('/supplier/onboarding/') },
  ]);
});

test('a restricted seller is notified', async () => {
  const { owner } = await createTestPaidSale();
  const { payeeId } = await database
    .selectFrom('sellers')
    .select('payeeId')
    .where('membershipId', '=', owner.membershipId)
    .executeTakeFirstOrThrow();

  await sendTestAccountEvent(payeeId, 'restricted');

  expect(await listTestNotifications(owner)).toContainEqual(
    expect.objectContaining({ title: RESTRICTED_TITLE, path: 'seller-account' }),
  );
});

test.each([
  { error: new ProviderRefusalError('Refused'), attempts: [0, 1] },
  { error: new Error('Timeout'), attempts: [0, 0] },
])(
  'after "$error.message", the account is requested with attempts $attempts',
  async ({ error, attempts }) => {
    const { apiClient } = (await createTestAssociation()).admin;
    using createAccount = vi.spyOn(provider, 'createPayeeAccount').mockRejectedValueOnce(error);
    await expect(
      apiClient.callEndpoint(startAssociationOnboardingEndpoint, {}),
    ).rejects.toMatchObject({
      code: 'PAYMENT_PROVIDER_UNAVAILABLE',
    });

    await apiClient.callEndpoint(startAssociationOnboardingEndpoint, {});

    expect(createAccount.mock.calls.map(([{ attempt }]) => attempt)).toEqual(attempts);
  },
);

test('a new treasurer opens the payout account that someone else activated', async () => {
  const association = await createTestAssociation();
  await onboardTestAssociation(association);
  const treasurer = await createTestOfficer(association, 'treasurer');

  const { dashboardUrl } = await treasurer.apiClient.callEndpoint(openPayoutAccountEndpoint, {});

  expect(dashboardUrl).toContain(`dashboard/${getTestAccountId(association.id)}`);
});

async function replaceAccount({ apiClient }: TestUser) {
  await apiClient.callEndpoint(replacePayoutAccountEndpoint, {});
  await setServerTime('2027-02-04T09:00:00Z');
  await runScheduledJob(applyPayeeChangesJob);
}

test('a replacement stops payments', async () => {
  const { admin } = await createTestFeeInvoice();

  await replaceAccount(admin);

  expect(await admin.apiClient.callEndpoint(getPaymentSettingsEndpoint, {})).toMatchObject({
    onboardingStatus: 'notStarted',
  });
});

test('a replacement cancels an open payment to the old account', async () => {
  const { admin, resident, invoiceId } = await createTestFeeInvoice();
  await startTestPayment(resident, invoiceId);

  await replaceAccount(admin);
  await runJobs();

  expect(await getTestInvoice(resident, invoiceId)).toMatchObject({ hasPendingPayment: false });
});

test('a payment after a replacement goes to the new account', async () => {
  const { admin, resident, invoiceId } = await createTestFeeInvoice();
  await replaceAccount(admin);
  await onboardTestAssociation(resident.association);

  await completeTestPayment(resident, invoiceId);

  expect(provider.accounts.getAccount(`account-${resident.association.id}-1`).balanceOre).toBe(
    413_520,
  );
});

test('a payment on a replaced account stays refundable', async () => {
  const { admin, invoiceId, listLedgerAmounts } = await createTestPaidFee();
  await replaceAccount(admin);

  await callBilling(server, refundInvoice, invoiceId, 20_000);
  await runJobs();

  expect(await listLedgerAmounts('refund')).toEqual([20_000]);
});
