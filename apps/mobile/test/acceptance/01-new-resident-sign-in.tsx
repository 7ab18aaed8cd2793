import { screen } from '@testing-library/react-native';
import {
  createTestAssociation,
  createTestEmail,
  createTestInvite,
  setTestModuleEnabled,
} from '../../../server/test/factories/members.ts';
import { renderApp } from '../test-phone.tsx';
import { fillField, pressButton, signIn } from '../user-actions.ts';

test('a new resident with an invite reaches Home, which shows only the enabled modules', async () => {
  const association = await createTestAssociation({ name: 'Brf Linden' });
  await setTestModuleEnabled(association.admin, 'forum', false);
  const invite = await createTestInvite(association, { apartmentNumber: '1102' });
  await renderApp();

  await signIn(createTestEmail());
  await fillField('Name', 'Alva Sjöberg');
  await pressButton('Continue');
  await fillField('Invite code', invite.code);
  await fillField('Apartment number', '1102');
  await pressButton('Join');

  expect(await screen.findByText('Brf Linden · Apt 1102')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'News' })).toBeOnTheScreen();
  expect(screen.queryByText('Forum')).not.toBeOnTheScreen();
});
