import { screen, waitFor } from '@testing-library/react-native';
import { createTestResident } from '../../../../server/test/factories/members.ts';
import {
  createTestEntry,
  createTestJoinRequest,
  createTestPledge,
} from '../../../../server/test/factories/registers.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp } from '../../../test/test-phone.tsx';
import { fillField, pressButton } from '../../../test/user-actions.ts';

setUpServer();

test('the board adds an owner with a share', async () => {
  const { association, apartment } = await createTestResident();
  await renderApp(association.admin, `admin/apartments/${apartment.id}`);

  await pressButton('Add a person');
  await fillField('Name', 'Bo Ek');
  await fillField('Ownership share in percent', '12,5');
  await pressButton('Save');

  expect(await screen.findByText(/^Owner.+12,5\s%/)).toBeOnTheScreen();
});

test('the board records a pledge', async () => {
  const { association, apartment } = await createTestResident();
  await renderApp(association.admin, `admin/apartments/${apartment.id}`);

  await pressButton('Details and pledges');
  await pressButton('Add a pledge');
  await fillField('Lender', 'Sparbanken Syd');
  await pressButton('Save');

  expect(await screen.findByText('Sparbanken Syd')).toBeOnTheScreen();
});

test('deleting a pledge shows "Deleted"', async () => {
  const resident = await createTestResident();
  const { id } = await createTestPledge(resident);
  await renderApp(resident.association.admin, `admin/pledges/${id}`);

  await pressButton('Delete');

  expect(await screen.findByText('Deleted')).toBeOnTheScreen();
});

test('the board is warned before it prints a member register with a protected identity', async () => {
  const resident = await createTestResident();
  await createTestEntry(resident, { isProtected: true });
  const phone = await renderApp(resident.association.admin, 'admin/registers');

  await pressButton(/^Member register/);

  await waitFor(() =>
    expect(phone.system.confirmations).toMatchObject([
      { title: 'A member has a protected identity' },
    ]),
  );
});

test('a member approves a newcomer whom the board invited', async () => {
  const resident = await createTestResident();
  await createTestJoinRequest(resident);
  await renderApp(resident, 'household');

  await pressButton('Approve');

  expect(await screen.findByText('Erik Sjöberg')).toBeOnTheScreen();
});

test('a newcomer sees that the household must approve them', async () => {
  const { newcomer } = await createTestJoinRequest(await createTestResident());

  await renderApp(newcomer);

  expect(await screen.findByText(/must approve you/)).toBeOnTheScreen();
});
