import {
  DEMO_ADMIN_EMAIL,
  DEMO_RESIDENT_EMAIL as email,
} from '../../apps/server/dev/demo-data/accounts.ts';
import { captureScreen } from '../capture-screen.ts';
import { chooseOption, pressButton } from '../preview.ts';

captureScreen('documents-association', { email, path: 'documents' });
captureScreen('documents-apartment', {
  email,
  path: 'documents',
  prepareScreen: (page, t) => chooseOption(page, t('documents.scopes.apartment')),
});
captureScreen('documents-downloads', { email, path: 'documents/downloads' });
captureScreen('documents-managed', { email: DEMO_ADMIN_EMAIL, path: 'admin/documents' });
captureScreen('documents-new', {
  email: DEMO_ADMIN_EMAIL,
  path: 'admin/documents',
  prepareScreen: (page, t) => pressButton(page, t('documents.upload')),
});
captureScreen('documents-edit', {
  email: DEMO_ADMIN_EMAIL,
  path: 'documents',
  async prepareScreen(page, t) {
    await pressButton(page, t('documents.options', { title: 'Underhållsplan' }));
    await pressButton(page, t('documents.edit'));
  },
});
