import {
  downloadInvoiceEndpoint,
  getInvoiceEndpoint,
  getPaymentSettingsEndpoint,
  listInvoicesEndpoint,
  startAssociationOnboardingEndpoint,
  updateBankgiroEndpoint,
} from '@brf/contract/core/billing';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { downloadInvoice } from './invoices/invoice-pdf.ts';
import { getInvoice, listInvoices } from './invoices/read-invoices.ts';
import {
  getPaymentSettings,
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

  router.registerRoute(getPaymentSettingsEndpoint, ({ actor }) =>
    getPaymentSettings(dependencies, actor),
  );
  router.registerRoute(updateBankgiroEndpoint, ({ actor, input }) =>
    updateBankgiro(dependencies, actor, input.bankgiro),
  );
  router.registerRoute(startAssociationOnboardingEndpoint, ({ actor }) =>
    startAssociationOnboarding(dependencies, actor),
  );
  registerReturnPage(router.app);
}
