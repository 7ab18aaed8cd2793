import { screen } from '@testing-library/react-native';
import { createServiceCustomer } from '../../../server/test/factories/service-orders.ts';
import { renderApp } from '../test-phone.tsx';
import { pressButton } from '../user-actions.ts';

test('cleaning for 1,000 kr that is all labour has a 500 kr deduction and costs 500 kr', async () => {
  const { resident } = await createServiceCustomer({
    priceOre: 100_000,
    labourPercent: 100,
    deductionType: 'rut',
  });
  await renderApp(resident);

  await pressButton('Services');
  await pressButton(/Home cleaning/);

  expect((await screen.findByText('Price')).parent).toHaveTextContent('Price1 000,00 kr');
  expect(screen.getByText('Preliminary RUT deduction').parent).toHaveTextContent(/−500,00 kr/);
  expect(screen.getByText('You pay').parent).toHaveTextContent('You pay500,00 kr');
});
