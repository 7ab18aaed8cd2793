import { screen } from '@testing-library/react-native';
import { createServiceCustomer } from '../../../server/test/factories/service-orders.ts';
import { renderApp } from '../test-phone.tsx';
import { fillField, pressButton } from '../user-actions.ts';

test('an ID number that fails the Luhn check shows an inline error and disables submission', async () => {
  const { resident } = await createServiceCustomer();
  await renderApp(resident, 'services');
  await pressButton(/Home cleaning/);

  await fillField('Personal ID number', '19850101-2383');

  expect(await screen.findByText('Check the personal ID number')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send order' })).toBeDisabled();
});
