import { getPaymentSettingsEndpoint } from '@brf/contract/core/billing';
import { expect, test } from 'vitest';
import { importTestBankPayments } from '../../../test/factories/accounting.ts';
import { getTestInvoice, startTestPayment } from '../../../test/factories/billing.ts';
import { createTestFeeInvoice, createTestFeePayer } from '../../../test/factories/fees.ts';
import { createTestAssociation } from '../../../test/factories/members.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer({ paymentProvider: null });

async function createBankOnlyInvoice() {
  return createTestFeeInvoice(await createTestFeePayer(), { isOnboarded: false });
}

test('a fee is paid through the bank', async () => {
  const { resident, admin, invoiceId, ocr } = await createBankOnlyInvoice();

  await importTestBankPayments(admin, [{ amountOre: 420_000, references: ocr }]);

  expect(await getTestInvoice(resident, invoiceId)).toMatchObject({
    status: 'paid',
    isPayableInApp: false,
  });
});

test('a payment in the app is refused', async () => {
  const { resident, invoiceId } = await createBankOnlyInvoice();

  const response = startTestPayment(resident, invoiceId);

  await expect(response).rejects.toMatchObject({ code: 'PAYMENT_PROVIDER_MISSING' });
});

test('the payment settings give the admin the reason', async () => {
  const { admin } = await createTestAssociation();

  const settings = await admin.apiClient.callEndpoint(getPaymentSettingsEndpoint, {});

  expect(settings.onboardingStatus).toBe('providerMissing');
});
