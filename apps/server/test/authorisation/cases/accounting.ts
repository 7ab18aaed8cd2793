import * as accounting from '@brf/contract/workflows/accounting';
import {
  failTestTransfers,
  importTestBankPayments,
  listTestReviewItems,
  recordTestPayment,
} from '../../factories/accounting.ts';
import { payTestInvoice } from '../../factories/billing.ts';
import { defineCase } from '../authorisation-case.ts';
import { createInvoiceInput } from './billing.ts';

export const cases = [
  defineCase(accounting.getMonthOverviewEndpoint, { access: 'read_finance' }),
  defineCase(accounting.downloadNoticesEndpoint, { access: 'read_finance' }),
  defineCase(accounting.listAssociationInvoicesEndpoint, { access: 'read_finance' }),
  defineCase(accounting.importBankFileEndpoint, { access: 'manage_finance' }),
  defineCase(accounting.listReviewItemsEndpoint, { access: 'read_finance' }),
  defineCase(accounting.listFailedTransfersEndpoint, { access: 'manage_finance' }),
  defineCase(accounting.exportAccountsEndpoint, { access: 'read_finance' }),
  defineCase(accounting.getAssociationInvoiceEndpoint, {
    access: 'read_finance',
    createInput: createInvoiceInput,
  }),
  defineCase(accounting.recordPaymentEndpoint, {
    access: 'manage_finance',
    createInput: async (owner) =>
      recordTestPayment(owner, (await createInvoiceInput(owner)).invoiceId, 100),
  }),
  defineCase(accounting.voidInvoiceEndpoint, {
    access: 'manage_finance',
    createInput: async (owner) => ({ ...(await createInvoiceInput(owner)), reason: 'Mistake' }),
  }),
  defineCase(accounting.resolveReviewItemEndpoint, {
    access: 'manage_finance',
    async createInput(owner) {
      await importTestBankPayments(owner, [{ amountOre: 100 }]);
      const [item] = await listTestReviewItems(owner);
      return { reviewItemId: String(item?.id), note: 'Paid back' };
    },
  }),
  defineCase(accounting.retryTransferEndpoint, {
    access: 'manage_finance',
    async createInput(owner) {
      await payTestInvoice(owner, (await createInvoiceInput(owner)).invoiceId);
      const [transfer] = await failTestTransfers(owner);
      return { transferId: String(transfer?.id) };
    },
  }),
];
