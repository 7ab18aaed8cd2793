import { buffer } from 'node:stream/consumers';
import {
  downloadNoticesEndpoint,
  exportAccountsEndpoint,
  getAssociationInvoiceEndpoint,
  getMonthOverviewEndpoint,
  importBankFileEndpoint,
  listAssociationInvoicesEndpoint,
  listFailedTransfersEndpoint,
  listReviewItemsEndpoint,
  recordPaymentEndpoint,
  resolveReviewItemEndpoint,
  retryTransferEndpoint,
  voidInvoiceEndpoint,
} from '@brf/contract/workflows/accounting';
import { listReviewItems, resolveReviewItem } from '../../core/billing/review-items.ts';
import { retryTransfer } from '../../core/billing/transfers/retry-transfer.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import {
  downloadNotices,
  getAssociationInvoice,
  getMonthOverview,
  listAssociationInvoices,
} from './association-invoices.ts';
import { exportAccounts } from './export-accounts.ts';
import { listFailedTransfers } from './failed-transfers.ts';
import { importBankFile } from './import-bank-file.ts';
import { recordManualPayment, voidInvoiceManually } from './manual-entries.ts';

export function registerAccountingRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(getMonthOverviewEndpoint, ({ actor, input }) =>
    getMonthOverview(dependencies, actor, input.month),
  );
  router.registerRoute(listAssociationInvoicesEndpoint, ({ actor, input }) =>
    listAssociationInvoices(dependencies, actor, input),
  );
  router.registerRoute(getAssociationInvoiceEndpoint, ({ actor, input }) =>
    getAssociationInvoice(dependencies, actor, input.invoiceId),
  );
  router.registerDownloadRoute(downloadNoticesEndpoint, ({ actor, input }) =>
    downloadNotices(dependencies, actor, input.month),
  );
  router.registerDownloadRoute(exportAccountsEndpoint, ({ actor, input }) =>
    exportAccounts(dependencies, actor, input),
  );

  router.registerRoute(recordPaymentEndpoint, ({ actor, input }) =>
    recordManualPayment(dependencies, actor, input),
  );
  router.registerRoute(voidInvoiceEndpoint, ({ actor, input }) =>
    voidInvoiceManually(dependencies, actor, input),
  );
  router.registerUploadRoute(importBankFileEndpoint, async ({ actor, input, upload }) =>
    importBankFile(dependencies, actor, await buffer(upload), input.mode),
  );

  router.registerRoute(listReviewItemsEndpoint, ({ actor, input }) =>
    listReviewItems(dependencies, actor, input.cursor),
  );
  router.registerRoute(resolveReviewItemEndpoint, ({ actor, input }) =>
    resolveReviewItem(dependencies, actor, input),
  );
  router.registerRoute(listFailedTransfersEndpoint, ({ actor, input }) =>
    listFailedTransfers(dependencies, actor, input.cursor),
  );
  router.registerRoute(retryTransferEndpoint, ({ actor, input }) =>
    retryTransfer(dependencies, actor, input.transferId),
  );
}
