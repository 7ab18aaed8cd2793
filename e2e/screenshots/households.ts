import { DEMO_ADMIN_EMAIL as email } from '../../apps/server/dev/demo-data/accounts.ts';
import { createTestResident } from '../../apps/server/test/factories/members.ts';
import { captureScreen } from '../capture-screen.ts';
import { chooseFiles, openPreview, pressButton } from '../preview.ts';

const register = {
  name: 'lägenheter.csv',
  buffer: Buffer.from(
    'Lägenhetsnummer;Adress;Balkong\n1001;Lindvägen 2 A;ja\n3001;Lindvägen 6;nej\nAntal: 2',
  ),
};

captureScreen('households-apartments', { email, path: 'admin/apartments' });
captureScreen('households-apartment', {
  email,
  path: 'admin/apartments',
  prepareScreen: (page) => pressButton(page, /1102/),
});
captureScreen('households-new-apartment', { email, path: 'admin/apartments/new' });
captureScreen('households-import', { email, path: 'admin/apartments/import' });
captureScreen('households-import-preview', {
  email,
  path: 'admin/apartments/import',
  prepareScreen: (page, t) => chooseFiles(page, t('spreadsheets.chooseFile'), [register]),
});
captureScreen('households-import-assign-column', {
  email,
  path: 'admin/apartments/import',
  async prepareScreen(page, t) {
    const buffer = Buffer.from('Objekt;Adress\n3001;Lindvägen 6');
    await chooseFiles(page, t('spreadsheets.chooseFile'), [{ ...register, buffer }]);
    await pressButton(page, /Objekt/);
  },
});
captureScreen('households-join', { email, path: 'join' });
captureScreen('households-invite', {
  async prepareScreen(page, t) {
    await openPreview(page, (await createTestResident()).email, 'household');
    await pressButton(page, t('households.inviteMember'));
  },
});
