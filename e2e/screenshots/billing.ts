import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import {
  DEMO_ADMIN_EMAIL,
  DEMO_RESIDENT_EMAIL as email,
} from '../../apps/server/dev/demo-data/accounts.ts';
import { captureScreen } from '../capture-screen.ts';
import { chooseOption, pressButton } from '../preview.ts';

function openHistory(page: Page, t: TFunction) {
  return chooseOption(page, t('billing.filters.history'));
}

captureScreen('billing-home', { email });
captureScreen('billing-open', { email, path: 'payments' });
captureScreen('billing-overdue', { email: 'nils@example.com', path: 'payments' });
captureScreen('billing-charged-back', { email: 'lukasz@example.com', path: 'payments' });
captureScreen('billing-invoice', {
  email,
  path: 'payments',
  prepareScreen: (page, t) => pressButton(page, t('billing.pay')),
});
captureScreen('billing-history', { email, path: 'payments', prepareScreen: openHistory });
captureScreen('billing-receipt', {
  email,
  path: 'payments',
  async prepareScreen(page, t) {
    await openHistory(page, t);
    await pressButton(page, new RegExp(t('billing.receipt')));
  },
});
captureScreen('billing-settings', { email: DEMO_ADMIN_EMAIL, path: 'admin/payment-settings' });
