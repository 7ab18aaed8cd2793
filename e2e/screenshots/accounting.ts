import type { Page } from '@playwright/test';
import { DEMO_ADMIN_EMAIL as email } from '../../apps/server/dev/demo-data/accounts.ts';
import { createBankFile } from '../../apps/server/dev/fakes/bank-file.ts';
import { captureScreen } from '../capture-screen.ts';
import { chooseFiles, pressButton } from '../preview.ts';

const path = 'admin/accounting';
const bankFile = {
  name: 'camt054.xml',
  buffer: Buffer.from(createBankFile([{ transactions: [{ amountOre: 420_000 }] }])),
};

const overduePath = 'admin/overdue';
const openOverdueInvoice = (page: Page) => pressButton(page, /2001/);
const openReviewItem = (page: Page) => pressButton(page, /BERG, NILS/);

captureScreen('accounting-overview', { email, path });
captureScreen('accounting-invoices', {
  email,
  path,
  prepareScreen: (page, t) => pressButton(page, t('accounting.showInvoices')),
});
captureScreen('accounting-invoice', {
  email,
  path: overduePath,
  prepareScreen: openOverdueInvoice,
});
captureScreen('accounting-record-payment', {
  email,
  path: overduePath,
  async prepareScreen(page, t) {
    await openOverdueInvoice(page);
    await pressButton(page, t('accounting.recordPayment'));
  },
});
captureScreen('accounting-void', {
  email,
  path: overduePath,
  async prepareScreen(page, t) {
    await openOverdueInvoice(page);
    await pressButton(page, t('accounting.voidInvoice'));
  },
});
captureScreen('accounting-import', {
  email,
  path: `${path}/import`,
  prepareScreen: (page, t) => chooseFiles(page, t('spreadsheets.chooseFile'), [bankFile]),
});
captureScreen('accounting-review', { email, path: `${path}/review` });
captureScreen('accounting-resolve', {
  email,
  path: `${path}/review`,
  prepareScreen: openReviewItem,
});
captureScreen('accounting-export', { email, path: `${path}/export` });
captureScreen('accounting-transfers', { email, path: 'admin/failed-transfers' });
captureScreen('accounting-credit', {
  email,
  path: overduePath,
  async prepareScreen(page, t) {
    await openOverdueInvoice(page);
    await pressButton(page, t('accounting.creditInvoice'));
  },
});
captureScreen('accounting-move', {
  email,
  path: `${path}/review`,
  async prepareScreen(page, t) {
    await openReviewItem(page);
    await pressButton(page, t('accounting.review.chooseOrSplit'));
  },
});
captureScreen('accounting-payments', { email, path: 'admin/payments' });
captureScreen('accounting-balances', { email, path: 'admin/balances' });
captureScreen('accounting-household', {
  email,
  path: 'admin/balances',
  prepareScreen: (page) => pressButton(page, /1001/),
});
captureScreen('accounting-account-numbers', { email, path: `${path}/account-numbers` });
captureScreen('accounting-own-statement', { email, path: 'statement' });
