import { screen } from '@testing-library/react-native';
import { createTestDoor } from '../../../../server/test/factories/locks.ts';
import { createTestResident } from '../../../../server/test/factories/members.ts';
import {
  createTestSublet,
  createTestSubtenant,
} from '../../../../server/test/factories/sublets.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp } from '../../../test/test-phone.tsx';
import { fillField, pressButton } from '../../../test/user-actions.ts';

setUpServer();

const OPEN_PERIOD = { startsOn: '2020-01-01', endsOn: '2199-01-01' };

test('the board records a sublet', async () => {
  const owner = await createTestResident();
  await renderApp(owner.association.admin, `admin/apartments/${owner.apartment.id}`);

  await pressButton('Record');
  await fillField('Subtenant’s name', 'Tove Sand');
  await pressButton('Save');

  expect(await screen.findByText('Has not joined the app')).toBeOnTheScreen();
});

test('an owner invites the subtenant', async () => {
  const owner = await createTestResident();
  await createTestSublet(owner, OPEN_PERIOD);
  await renderApp(owner, 'household');

  await pressButton('Invite the subtenant');

  expect(await screen.findByText(/^\w{4}-\w{4}-\w{4}$/)).toBeOnTheScreen();
});

test("an owner who has sublet the apartment creates the subtenant's activation code", async () => {
  const { resident } = await createTestDoor();
  await createTestSubtenant(resident, OPEN_PERIOD);
  await renderApp(resident, 'door');
  await screen.findByText('You cannot operate the door while the whole apartment is sublet.');

  await pressButton('Activation code for Tove Sand');

  expect(await screen.findByText(/^\w{4}-\w{4}-\w{4}$/)).toBeOnTheScreen();
});
