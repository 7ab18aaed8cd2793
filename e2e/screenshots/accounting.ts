import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { DEMO_ADMIN_EMAIL as email } from '../../apps/server/dev/demo-data/accounts.ts';
import { createBankFile } from '../../apps/server/dev/fakes/bank-file.ts';
import { captureScreen } from '../capture-screen.ts';
import { chooseFiles, pressButton } from '../preview.ts';

const path = 'admin/accounting';
const bankFile = {
  name: 'camt054.xml',
  buffer: Buffer.from(createBankFile([{ transactions: [{ amountOre: 420_000 }] }])),
};

async function openOverdueInvoice(page: Page, t: TFunction) {
  await pressButton(page, t('accounting.allOverdue'));
  await pressButton(page, /2001/);
}

captureScreen('accounting-overview', { email, path });
captureScreen('accounting-invoices', {
  email,
  path,
  prepareScreen: (page, t) => pressButton(page, t('accounting.showInvoices')),
});
captureScreen('accounting-invoice', { email, path, prepareScreen: openOverdueInvoice });
captureScreen('accounting-record-payment', {
  email,
  path,
  async prepareScreen(page, t) {
    await openOverdueInvoice(page, t);
    await pressButton(page, t('accounting.recordPayment'));
  },
});
captureScreen('accounting-void', {
  email,
  path,
  async prepareScreen(page, t) {
    await openOverdueInvoice(page, t);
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
  prepareScreen: (page, t) => pressButton(page, t('accounting.review.resolve')),
});
captureScreen('accounting-export', { email, path: `${path}/export` });
captureScreen('accounting-transfers', { email, path: 'admin/failed-transfers' });
