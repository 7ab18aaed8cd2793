import { buffer } from 'node:stream/consumers';
import {
  creditInvoiceEndpoint,
  downloadNoticesEndpoint,
  getAssociationInvoiceEndpoint,
  getMonthOverviewEndpoint,
  importBankFileEndpoint,
  listAssociationInvoicesEndpoint,
  listFailedTransfersEndpoint,
  recordPaymentEndpoint,
  retryTransferEndpoint,
  voidInvoiceEndpoint,
} from '@brf/contract/workflows/accounting';
import {
  downloadPledgeNoticesEndpoint,
  getCollectionEndpoint,
  markPledgeNoticesSentEndpoint,
  sendReminderEndpoint,
  setRemindersPausedEndpoint,
} from '@brf/contract/workflows/accounting/collection';
import {
  closePeriodEndpoint,
  exportAccountsEndpoint,
  exportSieEndpoint,
  getLedgerSettingsEndpoint,
  updateAccountNumbersEndpoint,
} from '@brf/contract/workflows/accounting/exports';
import {
  downloadStatementEndpoint,
  getArrearsEndpoint,
  getHouseholdAccountEndpoint,
  getReceivablesEndpoint,
  importOpeningBalancesEndpoint,
  listHouseholdAccountsEndpoint,
  listStatementEndpoint,
  recordHouseholdPaymentEndpoint,
} from '@brf/contract/workflows/accounting/household-accounts';
import {
  getPaymentEndpoint,
  listPaymentsEndpoint,
  listReviewItemsEndpoint,
  movePaymentEndpoint,
  reopenPaymentEndpoint,
  resolveReviewItemsEndpoint,
  undoPaymentEndpoint,
} from '@brf/contract/workflows/accounting/payments';
import { getLedgerDates } from '../../core/billing/ledger/journal.ts';
import { downloadStatement } from '../../core/billing/ledger/statement.ts';
import { retryTransfer } from '../../core/billing/transfers/retry-transfer.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import {
  downloadNotices,
  getAssociationInvoice,
  getMonthOverview,
  listAssociationInvoices,
} from './association-invoices.ts';
import { importBankFile } from './bank-files/import-bank-file.ts';
import {
  downloadPledgeNotices,
  getCollection,
  sendReminder,
  updateCollection,
} from './collection.ts';
import { exportAccounts } from './exports/export-csv.ts';
import { exportSie } from './exports/export-sie.ts';
import { closePeriod, getLedgerSettings, updateAccountNumbers } from './exports/ledger-settings.ts';
import { listFailedTransfers } from './failed-transfers.ts';
import {
  getHouseholdAccount,
  listHouseholdAccounts,
  listHouseholdStatement,
} from './household-accounts.ts';
import { importOpeningBalances } from './import-opening-balances.ts';
import { creditInvoiceManually, voidInvoiceManually } from './manual-credits.ts';
import { recordHouseholdPayment, recordManualPayment } from './manual-payments.ts';
import {
  movePayment,
  reopenPayment,
  resolveReviewItems,
  undoPayment,
} from './payment-corrections.ts';
import { getPayment, listPayments } from './read-payments.ts';
import { getArrears, getReceivables } from './receivables.ts';

function registerPaymentRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(listReviewItemsEndpoint, ({ actor, input }) =>
    listPayments(dependencies, actor, 'review', input),
  );
  router.registerRoute(listPaymentsEndpoint, ({ actor, input }) =>
    listPayments(dependencies, actor, 'all', input),
  );
  router.registerRoute(getPaymentEndpoint, ({ actor, input }) =>
    getPayment(dependencies, actor, input.paymentId),
  );
  router.registerRoute(movePaymentEndpoint, ({ actor, input }) =>
    movePayment(dependencies, actor, input),
  );
  router.registerRoute(undoPaymentEndpoint, ({ actor, input }) =>
    undoPayment(dependencies, actor, input.paymentId),
  );
  router.registerRoute(reopenPaymentEndpoint, ({ actor, input }) =>
    reopenPayment(dependencies, actor, input.paymentId),
  );
  router.registerRoute(resolveReviewItemsEndpoint, ({ actor, input }) =>
    resolveReviewItems(dependencies, actor, input),
  );
}

function registerHouseholdAccountRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;
  router.registerRoute(getArrearsEndpoint, ({ actor }) => getArrears(database, actor));
  router.registerRoute(getReceivablesEndpoint, ({ actor, input }) =>
    getReceivables(database, actor, input.date),
  );
  router.registerRoute(listHouseholdAccountsEndpoint, ({ actor, input }) =>
    listHouseholdAccounts(dependencies, actor, input),
  );
  router.registerRoute(getHouseholdAccountEndpoint, ({ actor, input }) =>
    getHouseholdAccount(database, actor, input.householdId),
  );
  router.registerRoute(listStatementEndpoint, ({ actor, input }) =>
    listHouseholdStatement(dependencies, actor, input),
  );
  router.registerDownloadRoute(downloadStatementEndpoint, ({ actor, input }) =>
    downloadStatement(database, actor, input),
  );
  router.registerRoute(recordHouseholdPaymentEndpoint, ({ actor, input }) =>
    recordHouseholdPayment(dependencies, actor, input),
  );
  router.registerUploadRoute(importOpeningBalancesEndpoint, async ({ actor, input, upload }) =>
    importOpeningBalances(dependencies, actor, { ...input, content: await buffer(upload) }),
  );
}

function registerCollectionRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;
  router.registerRoute(sendReminderEndpoint, ({ actor, input }) =>
    sendReminder(dependencies, actor, input.invoiceId),
  );
  router.registerRoute(getCollectionEndpoint, ({ actor, input }) =>
    getCollection(database, actor, input.householdId),
  );
  router.registerRoute(setRemindersPausedEndpoint, ({ actor, input }) =>
    updateCollection(
      dependencies,
      actor,
      input,
      input.isPaused ? 'reminders_paused' : 'reminders_resumed',
    ),
  );
  router.registerDownloadRoute(downloadPledgeNoticesEndpoint, ({ actor, input }) =>
    downloadPledgeNotices(database, actor, input.householdId),
  );
  router.registerRoute(markPledgeNoticesSentEndpoint, ({ actor, input }) =>
    updateCollection(
      dependencies,
      actor,
      { ...input, pledgeNotifiedOn: actor.today },
      'pledge_holders_notified',
    ),
  );
}

function registerExportRoutes(router: Router, dependencies: Dependencies): void {
  const { database, clock } = dependencies;
  router.registerDownloadRoute(exportAccountsEndpoint, ({ actor, input }) =>
    exportAccounts(dependencies, actor, input),
  );
  router.registerDownloadRoute(exportSieEndpoint, ({ actor, input }) =>
    exportSie(database, actor, input),
  );
  router.registerRoute(getLedgerSettingsEndpoint, async ({ actor }) => ({
    ...(await getLedgerSettings(database, actor.associationId)),
    ...(await getLedgerDates(database, clock, actor.associationId)),
  }));
  router.registerRoute(updateAccountNumbersEndpoint, ({ actor, input }) =>
    updateAccountNumbers(dependencies, actor, input),
  );
  router.registerRoute(closePeriodEndpoint, ({ actor, input }) =>
    closePeriod(dependencies, actor, input.endDate),
  );
}

export function registerAccountingRoutes(router: Router, dependencies: Dependencies): void {
  registerPaymentRoutes(router, dependencies);
  registerHouseholdAccountRoutes(router, dependencies);
  registerCollectionRoutes(router, dependencies);
  registerExportRoutes(router, dependencies);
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

  router.registerRoute(recordPaymentEndpoint, ({ actor, input }) =>
    recordManualPayment(dependencies, actor, input),
  );
  router.registerRoute(voidInvoiceEndpoint, ({ actor, input }) =>
    voidInvoiceManually(dependencies, actor, input),
  );
  router.registerUploadRoute(importBankFileEndpoint, async ({ actor, input, upload }) =>
    importBankFile(dependencies, actor, await buffer(upload), input.mode),
  );

  router.registerRoute(creditInvoiceEndpoint, ({ actor, input }) =>
    creditInvoiceManually(dependencies, actor, input),
  );
  router.registerRoute(listFailedTransfersEndpoint, ({ actor, input }) =>
    listFailedTransfers(dependencies, actor, input.cursor),
  );
  router.registerRoute(retryTransferEndpoint, ({ actor, input }) =>
    retryTransfer(dependencies, actor, input.transferId),
  );
}
