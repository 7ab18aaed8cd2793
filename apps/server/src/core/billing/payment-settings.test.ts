import {
  getPaymentSettingsEndpoint,
  startAssociationOnboardingEndpoint,
  updateBankgiroEndpoint,
} from '@brf/contract/core/billing';
import { expect, test } from 'vitest';
import { runScheduledJob } from '../../../test/clients/control-client.ts';
import {
  applyTestPayeeChange,
  completeTestOnboarding,
  getTestInvoice,
} from '../../../test/factories/billing.ts';
import { createTestFeeInvoice, createTestFeePayer } from '../../../test/factories/fees.ts';
import { createTestAssociation } from '../../../test/factories/members.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { refreshOnboardingsJob } from './jobs.ts';

await setUpTestServer();

test('opening the onboarding page does not complete the onboarding', async () => {
  const { admin } = await createTestAssociation();

  await admin.apiClient.callEndpoint(startAssociationOnboardingEndpoint, {});

  const settings = await admin.apiClient.callEndpoint(getPaymentSettingsEndpoint, {});
  expect(settings.onboardingStatus).toBe('started');
});

test('a job detects an onboarding that the provider approves later', async () => {
  const resident = await createTestFeePayer();
  const { admin, invoiceId } = await createTestFeeInvoice(resident, { isOnboarded: false });
  await applyTestPayeeChange(admin, 'payout_account');
  const onboarding = await admin.apiClient.callEndpoint(startAssociationOnboardingEndpoint, {});
  await completeTestOnboarding(onboarding.onboardingUrl);

  await runScheduledJob(refreshOnboardingsJob);

  expect(await getTestInvoice(resident, invoiceId)).toMatchObject({ isPayableInApp: true });
});

test('rejects a bankgiro number with a wrong check digit', async () => {
  const { admin } = await createTestAssociation();

  const response = admin.apiClient.callEndpoint(updateBankgiroEndpoint, { bankgiro: '999-9995' });

  await expect(response).rejects.toMatchObject({ code: 'INVALID_INPUT' });
});
