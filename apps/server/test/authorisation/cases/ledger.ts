import {
  getBillingSettingsEndpoint,
  updateBillingSettingsEndpoint,
} from '@brf/contract/core/billing-settings';
import * as ledger from '@brf/contract/core/ledger';
import {
  downloadPledgeNoticesEndpoint,
  getCollectionEndpoint,
  markPledgeNoticesSentEndpoint,
  sendReminderEndpoint,
  setRemindersPausedEndpoint,
} from '@brf/contract/workflows/accounting/collection';
import * as books from '@brf/contract/workflows/accounting/exports';
import * as accounts from '@brf/contract/workflows/accounting/household-accounts';
import * as payments from '@brf/contract/workflows/accounting/payments';
import { createTestOneOffInvoice, setTestFee } from '../../factories/fees.ts';
import {
  importTestArrears,
  moveTestPayment,
  recordTestHouseholdPayment,
} from '../../factories/ledger.ts';
import { setTestModuleEnabled, type TestResident } from '../../factories/members.ts';
import { createTestPledge } from '../../factories/registers.ts';
import { defineCase } from '../authorisation-case.ts';

async function createPaymentInput(owner: TestResident) {
  return { paymentId: (await recordTestHouseholdPayment(owner, 10_000)).id };
}

const reader = { access: 'read_finance' } as const;
const treasurer = { access: 'manage_finance' } as const;
const accountReader = {
  ...reader,
  createInput: async ({ householdId }: TestResident) => ({ householdId }),
};

export const cases = [
  defineCase(ledger.getOwnBalanceEndpoint, { access: 'payer' }),
  defineCase(ledger.listOwnStatementEndpoint, { access: 'payer' }),
  defineCase(ledger.downloadOwnStatementEndpoint, { access: 'payer' }),
  defineCase(payments.listReviewItemsEndpoint, reader),
  defineCase(payments.listPaymentsEndpoint, reader),
  defineCase(payments.getPaymentEndpoint, { ...reader, createInput: createPaymentInput }),
  defineCase(payments.undoPaymentEndpoint, { ...treasurer, createInput: createPaymentInput }),
  defineCase(payments.reopenPaymentEndpoint, { ...treasurer, createInput: createPaymentInput }),
  defineCase(payments.movePaymentEndpoint, {
    ...treasurer,
    createInput: async (owner) =>
      moveTestPayment(owner, { ...(await createPaymentInput(owner)), amountOre: 100 }),
  }),
  defineCase(payments.resolveReviewItemsEndpoint, {
    ...treasurer,
    createInput: async (owner) => ({
      paymentIds: [(await createPaymentInput(owner)).paymentId],
      resolution: 'other_income' as const,
    }),
  }),
  defineCase(accounts.getArrearsEndpoint, reader),
  defineCase(accounts.getReceivablesEndpoint, reader),
  defineCase(accounts.listHouseholdAccountsEndpoint, {
    ...reader,
    createInput: async ({ apartment }) => ({ apartmentId: apartment.id }),
  }),
  defineCase(accounts.getHouseholdAccountEndpoint, accountReader),
  defineCase(accounts.listStatementEndpoint, accountReader),
  defineCase(accounts.downloadStatementEndpoint, accountReader),
  defineCase(accounts.recordHouseholdPaymentEndpoint, {
    ...treasurer,
    createInput: (owner) => recordTestHouseholdPayment(owner, 10_000),
  }),
  defineCase(accounts.importOpeningBalancesEndpoint, treasurer),
  defineCase(getBillingSettingsEndpoint, treasurer),
  defineCase(updateBillingSettingsEndpoint, treasurer),
  defineCase(sendReminderEndpoint, {
    ...treasurer,
    async createInput(owner) {
      await setTestModuleEnabled(owner, 'fees', true);
      return { invoiceId: (await createTestOneOffInvoice(owner)).id };
    },
  }),
  defineCase(getCollectionEndpoint, accountReader),
  defineCase(setRemindersPausedEndpoint, {
    ...treasurer,
    createInput: async ({ householdId }) => ({ householdId, isPaused: true }),
  }),
  defineCase(downloadPledgeNoticesEndpoint, {
    ...treasurer,
    async createInput(owner) {
      await setTestModuleEnabled(owner, 'fees', true);
      await setTestFee(owner);
      await createTestPledge(owner);
      await importTestArrears(owner);
      return { householdId: owner.householdId };
    },
  }),
  defineCase(markPledgeNoticesSentEndpoint, { ...accountReader, ...treasurer }),
  defineCase(books.exportAccountsEndpoint, reader),
  defineCase(books.exportSieEndpoint, reader),
  defineCase(books.getLedgerSettingsEndpoint, reader),
  defineCase(books.updateAccountNumbersEndpoint, treasurer),
  defineCase(books.closePeriodEndpoint, treasurer),
];
