import { screen } from '@testing-library/react-native';
import {
  createTestAssociation,
  createTestResident,
} from '../../../../server/test/factories/members.ts';
import { createTestOffer } from '../../../../server/test/factories/spaces.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp } from '../../../test/test-phone.tsx';
import { pressButton } from '../../../test/user-actions.ts';

setUpServer();

test('a resident accepts an offer from Home, and then gives notice', async () => {
  const resident = await createTestResident(await createTestAssociation({ modules: ['spaces'] }));
  await createTestOffer(resident);
  await renderApp(resident);
  await pressButton(/It is your turn/);

  await pressButton('Accept');
  await pressButton('Give notice');

  expect(await screen.findByText('Withdraw the notice')).toBeOnTheScreen();
});
