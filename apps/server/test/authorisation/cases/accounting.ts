import * as accounting from '@brf/contract/workflows/accounting';
import { listTestFailedTransfers, recordTestPayment } from '../../factories/accounting.ts';
import { completeTestPayment, sendTestChargeEvent } from '../../factories/billing.ts';
import { creditTestInvoice } from '../../factories/ledger.ts';
import { defineCase } from '../authorisation-case.ts';
import { createInvoiceInput } from './billing.ts';

export const cases = [
  defineCase(accounting.getMonthOverviewEndpoint, { access: 'read_finance' }),
  defineCase(accounting.downloadNoticesEndpoint, { access: 'read_finance' }),
  defineCase(accounting.listAssociationInvoicesEndpoint, { access: 'read_finance' }),
  defineCase(accounting.importBankFileEndpoint, { access: 'manage_finance' }),
  defineCase(accounting.listFailedTransfersEndpoint, { access: 'manage_finance' }),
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
  defineCase(accounting.creditInvoiceEndpoint, {
    access: 'manage_finance',
    createInput: async (owner) =>
      creditTestInvoice(owner, (await createInvoiceInput(owner)).invoiceId, 100),
  }),
  defineCase(accounting.retryTransferEndpoint, {
    access: 'manage_finance',
    async createInput(owner) {
      const url = await completeTestPayment(owner, (await createInvoiceInput(owner)).invoiceId);
      await sendTestChargeEvent(url, 'refund');
      await sendTestChargeEvent(url, 'refundFailed');
      const [transfer] = await listTestFailedTransfers(owner);
      return { transferId: String(transfer?.id) };
    },
  }),
];
