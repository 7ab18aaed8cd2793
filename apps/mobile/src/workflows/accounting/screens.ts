import {
  accountingLink,
  associationInvoiceLink,
  failedTransfersLink,
} from '@brf/contract/core/billing';
import type { InvoiceFilter } from '@brf/contract/workflows/accounting';
import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { AccountingScreen } from './accounting-screen.tsx';
import {
  AssociationInvoiceScreen,
  AssociationInvoicesScreen,
} from './association-invoice-screens.tsx';
import { ExportAccountsScreen } from './export-accounts-screen.tsx';
import { FailedTransfersScreen } from './failed-transfers-screen.tsx';
import { ImportBankFileScreen } from './import-bank-file-screen.tsx';
import { RecordPaymentScreen, VoidInvoiceScreen } from './invoice-form-screens.tsx';
import { ResolveReviewItemScreen, ReviewItemsScreen } from './review-screens.tsx';

export type AccountingParamList = {
  Accounting: undefined;
  AssociationInvoices: { month?: string; filter: InvoiceFilter };
  AssociationInvoice: { invoiceId: string };
  RecordPayment: { invoiceId: string; remainingOre: number };
  VoidInvoice: { invoiceId: string };
  ImportBankFile: undefined;
  ReviewItems: undefined;
  ResolveReviewItem: { reviewItemId: string; amountOre: number; payerName: string };
  FailedTransfers: undefined;
  ExportAccounts: undefined;
};

export const accountingScreens: ScreenDefinitions<AccountingParamList> = {
  Accounting: {
    component: AccountingScreen,
    titleKey: 'accounting.title',
    path: accountingLink.pattern,
    access: 'read_finance',
  },
  AssociationInvoices: {
    component: AssociationInvoicesScreen,
    titleKey: 'accounting.invoices',
    access: 'read_finance',
  },
  AssociationInvoice: {
    component: AssociationInvoiceScreen,
    titleKey: 'billing.invoice',
    path: associationInvoiceLink.pattern,
    access: 'read_finance',
  },
  RecordPayment: {
    component: RecordPaymentScreen,
    titleKey: 'accounting.recordPayment',
    access: 'manage_finance',
  },
  VoidInvoice: {
    component: VoidInvoiceScreen,
    titleKey: 'accounting.voidInvoice',
    access: 'manage_finance',
  },
  ImportBankFile: {
    component: ImportBankFileScreen,
    titleKey: 'accounting.bankImport.title',
    path: 'admin/accounting/import',
    access: 'manage_finance',
  },
  ReviewItems: {
    component: ReviewItemsScreen,
    titleKey: 'accounting.review.title',
    path: 'admin/accounting/review',
    access: 'read_finance',
  },
  ResolveReviewItem: {
    component: ResolveReviewItemScreen,
    titleKey: 'accounting.review.resolve',
    access: 'manage_finance',
  },
  FailedTransfers: {
    component: FailedTransfersScreen,
    titleKey: 'accounting.transfers.title',
    path: failedTransfersLink.pattern,
    access: 'manage_finance',
  },
  ExportAccounts: {
    component: ExportAccountsScreen,
    titleKey: 'accounting.export.title',
    path: 'admin/accounting/export',
    access: 'read_finance',
  },
};
