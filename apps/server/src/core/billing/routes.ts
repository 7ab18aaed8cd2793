import {
  downloadInvoiceEndpoint,
  getInvoiceEndpoint,
  getPaymentSettingsEndpoint,
  listInvoicesEndpoint,
  openPayoutAccountEndpoint,
  replacePayoutAccountEndpoint,
  startAssociationOnboardingEndpoint,
  updateBankgiroEndpoint,
} from '@brf/contract/core/billing';
import {
  getBillingSettingsEndpoint,
  updateBillingSettingsEndpoint,
} from '@brf/contract/core/billing-settings';
import {
  downloadOwnStatementEndpoint,
  getOwnBalanceEndpoint,
  listOwnStatementEndpoint,
} from '@brf/contract/core/ledger';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { getBillingSettings, updateBillingSettings } from './billing-settings.ts';
import { downloadInvoice } from './invoices/invoice-pdf.ts';
import { getInvoice, listInvoices } from './invoices/read-invoices.ts';
import {
  downloadStatement,
  getOwnBalance,
  getOwnStatementScope,
  listStatement,
} from './ledger/statement.ts';
import { requestPayeeChange } from './payee-changes/payee-changes.ts';
import {
  getPaymentSettings,
  openAssociationPayoutAccount,
  startAssociationOnboarding,
  updateBankgiro,
} from './payment-settings.ts';
import { registerReturnPage } from './return-page.ts';

export function registerBillingRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(listInvoicesEndpoint, ({ actor, input }) =>
    listInvoices(dependencies, actor, input),
  );
  router.registerRoute(getInvoiceEndpoint, ({ actor, input }) =>
    getInvoice(dependencies, actor, input.invoiceId),
  );
  router.registerDownloadRoute(downloadInvoiceEndpoint, ({ actor, input }) =>
    downloadInvoice(dependencies, actor, input.invoiceId),
  );

  router.registerRoute(getOwnBalanceEndpoint, ({ actor }) =>
    getOwnBalance(dependencies.database, actor),
  );
  router.registerRoute(listOwnStatementEndpoint, ({ actor, input }) =>
    listStatement(dependencies.database, actor, getOwnStatementScope(actor), input),
  );
  router.registerDownloadRoute(downloadOwnStatementEndpoint, ({ actor }) =>
    downloadStatement(dependencies.database, actor, getOwnStatementScope(actor)),
  );
  router.registerRoute(getBillingSettingsEndpoint, ({ actor }) =>
    getBillingSettings(dependencies.database, actor.associationId),
  );
  router.registerRoute(updateBillingSettingsEndpoint, ({ actor, input }) =>
    updateBillingSettings(dependencies, actor, input),
  );
  router.registerRoute(getPaymentSettingsEndpoint, ({ actor }) =>
    getPaymentSettings(dependencies, actor),
  );
  router.registerRoute(updateBankgiroEndpoint, ({ actor, input }) =>
    updateBankgiro(dependencies, actor, input.bankgiro),
  );
  router.registerRoute(startAssociationOnboardingEndpoint, ({ actor }) =>
    startAssociationOnboarding(dependencies, actor),
  );
  router.registerRoute(openPayoutAccountEndpoint, ({ actor }) =>
    openAssociationPayoutAccount(dependencies, actor),
  );
  router.registerRoute(replacePayoutAccountEndpoint, ({ actor }) =>
    requestPayeeChange(dependencies, actor, { kind: 'payout_account', bankgiro: '' }),
  );
  registerReturnPage(router.app);
}
