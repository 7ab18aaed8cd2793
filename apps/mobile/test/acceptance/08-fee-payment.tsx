import { screen } from '@testing-library/react-native';
import { submitTestCard } from '../../../server/test/factories/billing.ts';
import { createTestFeeInvoice } from '../../../server/test/factories/fees.ts';
import { renderApp, restartApp } from '../test-phone.tsx';
import { chooseOption, pressButton } from '../user-actions.ts';

test('a 4,200 kr fee that is paid with the test card becomes paid and has a receipt', async () => {
  const { resident } = await createTestFeeInvoice();
  const phone = await renderApp(resident);
  phone.links.openBrowser = (url) => submitTestCard(url);

  await pressButton(/Monthly fee/);
  await pressButton(/^Pay 4\s200,00\skr$/);

  expect(await screen.findByText('Paid')).toBeOnTheScreen();
  await restartApp(phone, 'payments');
  await chooseOption('History');
  expect(await screen.findByText(/4\s200,00\skr · Receipt/)).toBeOnTheScreen();
});
