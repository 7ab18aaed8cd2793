import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createTestIdentity,
  linkTestBankId,
  submitTestIdentity,
} from '../../../../server/test/factories/bank-id.ts';
import { createTestResident } from '../../../../server/test/factories/members.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp } from '../../../test/test-phone.tsx';
import { pressButton } from '../../../test/user-actions.ts';

setUpServer();

test('a resident links BankID', async () => {
  const phone = await renderApp(await createTestResident(), 'me');
  phone.links.openAuthSession = (url) => submitTestIdentity(url, createTestIdentity());
  await pressButton('BankID');

  await pressButton('Link BankID');

  expect(await screen.findByText(/BankID was linked on/)).toBeOnTheScreen();
});

test('a sign-in completes when its link arrives after the browser was dismissed', async () => {
  const identity = await linkTestBankId(await createTestResident());
  const phone = await renderApp();
  const openAuthSession = jest.spyOn(phone.links, 'openAuthSession');
  await pressButton('Sign in with BankID');
  await waitFor(() => expect(openAuthSession).toHaveBeenCalled());

  const resultUrl = await submitTestIdentity(openAuthSession.mock.calls[0][0], identity);
  await act(() => phone.links.receiveUrl(resultUrl));

  expect(await screen.findByText(/Brf Test/)).toBeOnTheScreen();
});
