import { screen } from '@testing-library/react-native';
import { enableTestVisibility, setTestPhone } from '../../../server/test/factories/contacts.ts';
import { createTestResident } from '../../../server/test/factories/members.ts';
import { renderApp } from '../test-phone.tsx';

async function openContactsAsNeighbour() {
  const resident = await createTestResident(undefined, { name: 'Nils Berg' });
  await setTestPhone(resident, '070-123 45 67');
  await enableTestVisibility(resident, ['isListed']);
  await renderApp(await createTestResident(resident.association), 'contacts');
  return resident;
}

test('a neighbour sees no phone number while showing it is off', async () => {
  await openContactsAsNeighbour();

  expect(await screen.findByText('Nils Berg')).toBeOnTheScreen();
  expect(screen.queryByText('070-123 45 67')).not.toBeOnTheScreen();
});

test('a neighbour sees the phone number once showing it is on', async () => {
  const resident = await openContactsAsNeighbour();

  await enableTestVisibility(resident, ['showsPhone']);

  expect(await screen.findByText('070-123 45 67')).toBeOnTheScreen();
});
