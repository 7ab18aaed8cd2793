import {
  accountingLink,
  associationInvoiceLink,
  failedTransfersLink,
} from '@brf/contract/core/billing';
import type { InvoiceFilter } from '@brf/contract/workflows/accounting';
import {
  bankImportLink,
  householdAccountLink,
} from '@brf/contract/workflows/accounting/collection';
import {
  creditAccountsLink,
  overdueInvoicesLink,
} from '@brf/contract/workflows/accounting/household-accounts';
import { reviewItemsLink } from '@brf/contract/workflows/accounting/payments';
import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { AccountNumbersScreen } from './account-numbers-screen.tsx';
import { AccountingScreen } from './accounting-screen.tsx';
import {
  AssociationInvoiceScreen,
  AssociationInvoicesScreen,
  OverdueInvoicesScreen,
} from './association-invoice-screens.tsx';
import { ExportAccountsScreen } from './export-accounts-screen.tsx';
import { FailedTransfersScreen } from './failed-transfers-screen.tsx';
import { ApartmentAccountsScreen } from './household-accounts/apartment-accounts-screen.tsx';
import { BalancesScreen, CreditBalancesScreen } from './household-accounts/balances-screens.tsx';
import { HouseholdAccountScreen } from './household-accounts/household-account-screen.tsx';
import { HouseholdPaymentScreen } from './household-accounts/household-payment-screen.tsx';
import { ImportBankFileScreen } from './import-bank-file-screen.tsx';
import { ImportOpeningBalancesScreen } from './import-opening-balances-screen.tsx';
import {
  CreditInvoiceScreen,
  RecordPaymentScreen,
  VoidInvoiceScreen,
} from './invoice-form-screens.tsx';
import { AssociationPaymentScreen } from './payments/association-payment-screen.tsx';
import { MovePaymentScreen } from './payments/move-payment-screen.tsx';
import { AssociationPaymentsScreen, ReviewItemsScreen } from './payments/payment-list-screens.tsx';

export type AccountingParamList = {
  Accounting: undefined;
  AssociationInvoices: { month?: string; filter: InvoiceFilter };
  AssociationInvoice: { invoiceId: string };
  RecordPayment: { invoiceId: string; remainingOre: number };
  VoidInvoice: { invoiceId: string };
  ImportBankFile: undefined;
  ReviewItems: undefined;
  ApartmentAccounts: { apartmentId: string };
  OverdueInvoices: undefined;
  CreditInvoice: { invoiceId: string; remainingOre: number };
  AssociationPayments: undefined;
  AssociationPayment: { paymentId: string };
  MovePayment: { paymentId: string; amountOre: number; fromInvoiceId: string | null };
  Balances: undefined;
  CreditBalances: undefined;
  HouseholdAccount: { householdId: string };
  HouseholdPayment: { householdId: string; repaymentOre?: number };
  AccountNumbers: undefined;
  ImportOpeningBalances: undefined;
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
    path: bankImportLink.pattern,
    access: 'manage_finance',
  },
  ReviewItems: {
    component: ReviewItemsScreen,
    titleKey: 'accounting.review.title',
    path: reviewItemsLink.pattern,
    access: 'read_finance',
  },
  OverdueInvoices: {
    component: OverdueInvoicesScreen,
    titleKey: 'accounting.invoices',
    path: overdueInvoicesLink.pattern,
    access: 'read_finance',
  },
  CreditInvoice: {
    component: CreditInvoiceScreen,
    titleKey: 'accounting.creditInvoice',
    access: 'manage_finance',
  },
  AssociationPayments: {
    component: AssociationPaymentsScreen,
    titleKey: 'accounting.payments.title',
    path: 'admin/payments',
    access: 'read_finance',
  },
  AssociationPayment: {
    component: AssociationPaymentScreen,
    titleKey: 'accounting.payments.payment',
    path: 'admin/payments/:paymentId',
    access: 'read_finance',
  },
  MovePayment: {
    component: MovePaymentScreen,
    titleKey: 'accounting.payments.moveTitle',
    access: 'manage_finance',
  },
  Balances: {
    component: BalancesScreen,
    titleKey: 'accounting.accounts.title',
    path: 'admin/balances',
    access: 'read_finance',
  },
  CreditBalances: {
    component: CreditBalancesScreen,
    titleKey: 'accounting.accounts.title',
    path: creditAccountsLink.pattern,
    access: 'read_finance',
  },
  HouseholdAccount: {
    component: HouseholdAccountScreen,
    titleKey: 'accounting.accounts.household',
    path: householdAccountLink.pattern,
    access: 'read_finance',
  },
  HouseholdPayment: {
    component: HouseholdPaymentScreen,
    titleKey: 'accounting.recordPayment',
    access: 'manage_finance',
  },
  AccountNumbers: {
    component: AccountNumbersScreen,
    titleKey: 'accounting.accountNumbers',
    path: 'admin/accounting/account-numbers',
    access: 'manage_finance',
  },
  ImportOpeningBalances: {
    component: ImportOpeningBalancesScreen,
    titleKey: 'accounting.opening.title',
    path: 'admin/accounting/opening-balances',
    access: 'manage_finance',
  },
  ApartmentAccounts: {
    component: ApartmentAccountsScreen,
    titleKey: 'accounting.title',
    path: 'admin/apartments/:apartmentId/accounts',
    access: 'read_finance',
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
