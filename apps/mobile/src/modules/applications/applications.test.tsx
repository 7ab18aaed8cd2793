import { listOwnApplicationsEndpoint } from '@brf/contract/modules/applications';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  createTestApplicant,
  decideTestApplication,
} from '../../../../server/test/factories/applications.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp } from '../../../test/test-phone.tsx';
import { fillField, pressButton } from '../../../test/user-actions.ts';

setUpServer();

test('an owner applies to sublet, and can invite the subtenant after the approval', async () => {
  const resident = await createTestApplicant();
  await renderApp(resident, 'applications');
  await pressButton('Apply to sublet');
  await fillField('Why do you want to sublet?', 'Studies');
  await fillField('Subtenant', 'Tove Sand');
  await pressButton('Send the application');
  await screen.findByText('With the board');
  const { items } = await resident.apiClient.callEndpoint(listOwnApplicationsEndpoint, {});

  await decideTestApplication(resident.association, { ...items[0], applicationId: items[0].id });

  await pressButton('Invite the subtenant');
  expect(await screen.findByText('Invite code')).toBeOnTheScreen();
});

test('selecting a work type shows that the renovation requires permission', async () => {
  await renderApp(await createTestApplicant(), 'applications/new/renovation');
  await screen.findByText(/you need no permission/);

  await fireEvent.press(screen.getByRole('checkbox', { name: /Pipes/ }));

  expect(await screen.findByText(/You need the board’s permission before/)).toBeOnTheScreen();
});

test('the board records a sale and approves the membership', async () => {
  const { association, apartment } = await createTestApplicant();
  await renderApp(association.admin, 'admin/apartment-transfers');
  await pressButton('Record a sale');
  await pressButton(new RegExp(apartment.apartmentNumber));
  await fillField('Price (kr)', '3 250 000');
  await fillField('Name', 'Maja Lind');
  await pressButton('Save');
  await screen.findByText('Decide membership');
  await pressButton('Record the decision');
  await screen.findByText(/The seller moves out on/);

  await pressButton('Record the decision');

  expect(await screen.findByText('Membership approved')).toBeOnTheScreen();
});
