import { screen } from '@testing-library/react-native';
import {
  createTestApartment,
  createTestAssociation,
  type TestAssociation,
} from '../../../../server/test/factories/members.ts';
import { importTestRegister } from '../../../../server/test/factories/registers.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp } from '../../../test/test-phone.tsx';
import { pressButton } from '../../../test/user-actions.ts';

setUpServer();

async function openAuditLog({ admin }: TestAssociation) {
  await renderApp(admin, 'admin');
  await pressButton('Settings');
  await pressButton('Audit log');
}

test('labels an apartment number', async () => {
  const association = await createTestAssociation();
  await createTestApartment(association, { apartmentNumber: '2' });

  await openAuditLog(association);

  expect(await screen.findByText(/^Apt 2 /)).toBeOnTheScreen();
});

test('labels a count', async () => {
  const association = await createTestAssociation();
  await importTestRegister(association, ['Lägenhetsnummer', '7', '8']);

  await openAuditLog(association);

  expect(await screen.findByText(/^2 in all /)).toBeOnTheScreen();
});
