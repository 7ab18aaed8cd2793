import { billingSettingsLink, invoiceLink, paymentSettingsLink } from '@brf/contract/core/billing';
import { statementLink } from '@brf/contract/core/ledger';
import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { BillingSettingsScreen } from './billing-settings-screen.tsx';
import { PaymentScreen } from './payment-screen.tsx';
import { PaymentSettingsScreen } from './payment-settings-screen.tsx';
import { PaymentsScreen } from './payments-screen.tsx';
import { StatementScreen } from './statement-screen.tsx';

export type BillingParamList = {
  BillingSettings: undefined;
  Payments: undefined;
  Payment: { invoiceId: string };
  Statement: undefined;
  PaymentSettings: undefined;
};

export const billingScreens: ScreenDefinitions<BillingParamList> = {
  Payments: {
    component: PaymentsScreen,
    titleKey: 'billing.title',
    path: 'payments',
    access: 'payer',
  },
  Payment: {
    component: PaymentScreen,
    titleKey: 'billing.invoice',
    path: invoiceLink.pattern,
    access: 'payer',
  },
  Statement: {
    component: StatementScreen,
    titleKey: 'billing.statement',
    path: statementLink.pattern,
    access: 'payer',
  },
  PaymentSettings: {
    component: PaymentSettingsScreen,
    titleKey: 'billing.settings.title',
    path: paymentSettingsLink.pattern,
    access: 'manage_finance',
  },
  BillingSettings: {
    component: BillingSettingsScreen,
    titleKey: 'billing.rules.title',
    path: billingSettingsLink.pattern,
    access: 'manage_finance',
  },
};
