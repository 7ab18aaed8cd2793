import { screen } from '@testing-library/react-native';
import { createBankFile } from '../../../../server/dev/fakes/bank-file.ts';
import { importTestBankPayments } from '../../../../server/test/factories/accounting.ts';
import { listTestInvoices } from '../../../../server/test/factories/billing.ts';
import {
  createTestFeeInvoice,
  createTestFeePayer,
} from '../../../../server/test/factories/fees.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp, restartApp } from '../../../test/test-phone.tsx';
import {
  fillField,
  pressBackButton,
  pressButton,
  waitUntilHidden,
} from '../../../test/user-actions.ts';

setUpServer();

test('a fee that the admin sets and issues reaches the resident', async () => {
  const resident = await createTestFeePayer();
  const phone = await renderApp(resident.association.admin, 'admin/fees');
  await pressButton(/No fee set/);
  await pressButton('Set the monthly fee');
  await fillField('Amount per month', '4 200,50');
  await pressButton('Save');
  await screen.findByText(/^4\s200,50\skr$/);

  await restartApp(phone, 'admin/fees');
  await pressButton('Issue now');
  await waitUntilHidden('Issue now');

  expect(await listTestInvoices(resident)).toMatchObject([{ amountOre: 420_050 }]);
});

test('a changed percentage needs a new preview before it can be saved', async () => {
  const { admin } = await createTestFeeInvoice();
  await renderApp(admin, 'admin/fees/adjust');
  await fillField('Percent', '2,5');
  await pressButton('Preview');
  await screen.findByText(/4\s305,00\skr/);

  await fillField('Percent', '25');

  expect(await screen.findByRole('button', { name: 'Preview' })).toBeOnTheScreen();
  expect(screen.queryByText(/4\s305,00\skr/)).not.toBeOnTheScreen();
});

test('an imported bank file shows in the month’s overview', async () => {
  const { admin, ocr } = await createTestFeeInvoice();
  const phone = await renderApp(admin, 'admin/accounting');
  const content = createBankFile([{ transactions: [{ amountOre: 420_000, references: ocr }] }]);
  phone.pickers.file = phone.files.createFile('bank.xml', content);

  await pressButton('Import bank file');
  await pressButton('Choose file');
  await pressButton('Import');

  expect(await screen.findByText('1 of 1 invoices paid')).toBeOnTheScreen();
});

test('a partial manual payment shows the remaining amount', async () => {
  const { admin, invoiceId } = await createTestFeeInvoice();
  await renderApp(admin, `admin/invoices/${invoiceId}`);

  await pressButton('Record a payment');
  await fillField('Amount', '4000');
  await pressButton('Save');

  expect(await screen.findByText(/^200,00\skr$/)).toBeOnTheScreen();
});

test('one tap on a suggested household allocates an unknown payment', async () => {
  const { admin, resident } = await createTestFeeInvoice();
  await importTestBankPayments(admin, [{ amountOre: 100_000, payerName: 'SJOBERG, ALVA' }]);
  await renderApp(admin, 'admin/accounting/review');

  await pressButton(/SJOBERG/);
  await pressButton(/Alva Sjöberg/);

  await screen.findByText('Nothing to review');
  expect(await listTestInvoices(resident)).toMatchObject([{ paidOre: 100_000 }]);
});

test('a credit note lowers what remains to be paid', async () => {
  const { admin, invoiceId } = await createTestFeeInvoice();
  await renderApp(admin, `admin/invoices/${invoiceId}`);

  await pressButton('Credit an amount');
  await fillField('Amount', '200');
  await fillField('Reason', 'No hot water');
  await pressButton('Save');

  expect(await screen.findByText(/^4\s000,00\skr$/)).toBeOnTheScreen();
});

test('a resident who has paid too much sees the credit', async () => {
  const { admin, resident, ocr } = await createTestFeeInvoice();
  await importTestBankPayments(admin, [{ amountOre: 500_000, references: ocr }]);

  await renderApp(resident, 'payments');

  expect(await screen.findByText(/^In credit 800,00/)).toBeOnTheScreen();
});

test('leaving a previewed adjustment requires confirmation', async () => {
  const { admin } = await createTestFeeInvoice();
  const phone = await renderApp(admin, 'admin/fees/adjust');
  await fillField('Percent', '2,5');
  await pressButton('Preview');
  await screen.findByText(/4\s305,00\skr/);

  await pressBackButton();

  expect(phone.system.confirmations).toMatchObject([{ title: 'Discard your changes?' }]);
});
