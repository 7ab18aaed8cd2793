import * as billing from '@brf/contract/core/billing';
import { createTestFeeInvoice } from '../../factories/fees.ts';
import { setTestModuleEnabled, type TestResident } from '../../factories/members.ts';
import { defineCase } from '../authorisation-case.ts';

export async function createInvoiceInput(owner: TestResident) {
  await setTestModuleEnabled(owner, 'fees', true);
  const { invoiceId } = await createTestFeeInvoice(owner);
  return { invoiceId };
}

const ownInvoice = {
  access: 'payer',
  isPrivate: true,
  createInput: createInvoiceInput,
} as const;

export const cases = [
  defineCase(billing.listInvoicesEndpoint, { access: 'payer' }),
  defineCase(billing.getInvoiceEndpoint, ownInvoice),
  defineCase(billing.downloadInvoiceEndpoint, ownInvoice),
  defineCase(billing.startPaymentEndpoint, ownInvoice),
  defineCase(billing.confirmPaymentEndpoint, ownInvoice),
  defineCase(billing.getPaymentSettingsEndpoint, { access: 'manage_finance' }),
  defineCase(billing.updateBankgiroEndpoint, { access: 'manage_finance' }),
  defineCase(billing.startAssociationOnboardingEndpoint, { access: 'manage_finance' }),
  defineCase(billing.openPayoutAccountEndpoint, { access: 'manage_finance' }),
  defineCase(billing.replacePayoutAccountEndpoint, { access: 'manage_finance' }),
];
