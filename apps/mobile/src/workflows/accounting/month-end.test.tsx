import { updateTariffsEndpoint } from '@brf/contract/modules/consumption';
import { importFeesEndpoint, issueFeeInvoicesEndpoint } from '@brf/contract/modules/fees';
import { addMonths } from '@brf/contract/values/dates';
import { screen } from '@testing-library/react-native';
import { listTestInvoices } from '../../../../server/test/factories/billing.ts';
import { createTestFeePayer } from '../../../../server/test/factories/fees.ts';
import { setTestModuleEnabled } from '../../../../server/test/factories/members.ts';
import { importTestRegister } from '../../../../server/test/factories/registers.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp, restartApp } from '../../../test/test-phone.tsx';
import {
  openTab,
  pressBackButton,
  pressButton,
  waitUntilHidden,
} from '../../../test/user-actions.ts';

setUpServer();

const month = addMonths(new Date().toISOString().slice(0, 7), -1);

function createLines(header: string, cells: string) {
  return [header, ...Array.from({ length: 84 }, (_row, index) => `${index + 1};${cells}`)];
}

test('a month end for 84 apartments takes 21 taps', async () => {
  const resident = await createTestFeePayer({ apartmentNumber: '1' });
  const { admin } = resident.association;
  await setTestModuleEnabled(admin, 'consumption', true);
  await importTestRegister(
    resident.association,
    createLines('Lägenhetsnummer;Inflyttningsdatum', '2020-01-01'),
  );
  await admin.apiClient.uploadFile(
    importFeesEndpoint,
    { mode: 'save' },
    createLines('Lägenhetsnummer;Månadsavgift;Parkering', '4200;450').join('\n'),
  );
  await admin.apiClient.callEndpoint(updateTariffsEndpoint, {
    waterPriceOre: null,
    electricityPriceOre: 200,
    startMonth: month,
    isBilled: true,
    version: 0,
  });
  const phone = await renderApp(admin);

  phone.pickers.file = phone.files.createFile(
    'el.csv',
    createLines('Lägenhetsnummer;Typ;Månad;Värde', `el;${month};100`).join('\n'),
  );
  await openTab(/Board$/);
  for (const name of [/^Property/, 'Import meter readings', 'Choose file', 'Import']) {
    await pressButton(name);
  }
  await waitUntilHidden('Import');

  // The scheduled job does this on the 1st.
  await admin.apiClient.callEndpoint(issueFeeInvoicesEndpoint, {});
  const [{ ocr }] = await listTestInvoices(resident);
  phone.pickers.file = phone.files.createFile(
    'bank.csv',
    `Bokföringsdag;Text;Belopp\n${month}-28;${ocr};4850,00`,
  );
  await restartApp(phone);
  await openTab(/Board$/);
  for (const name of [/^Letters to/, 'Print 83 letters', 'Share']) {
    await pressButton(name);
  }
  await pressBackButton();
  await pressButton('Mark as delivered');
  await screen.findByText('No letters are waiting');
  await pressBackButton();
  for (const name of [
    /^Finance/,
    'Invoices and payments',
    'Import bank file',
    'Choose file',
    'Import',
    'Export the books',
    'Export',
    'Share',
  ]) {
    await pressButton(name);
  }

  expect(phone.system.confirmations).toHaveLength(1);
  expect(await listTestInvoices(resident)).toEqual([]);
});
