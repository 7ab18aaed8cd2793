import {
  chooseLanguageEndpoint,
  getSessionEndpoint,
  listDevicesEndpoint,
  reportDeviceLanguageEndpoint,
  signOutDeviceEndpoint,
} from '@brf/contract/core/accounts';
import { expect, test } from 'vitest';
import { setTestPhone } from '../../../test/factories/contacts.ts';
import { createTestUser, signInWithCode, type TestUser } from '../../../test/factories/members.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

async function getProfile({ apiClient }: TestUser) {
  const { user } = await apiClient.callEndpoint(getSessionEndpoint, {});
  return user;
}

test('a phone number is stored as E.164', async () => {
  const user = await createTestUser();

  await setTestPhone(user, '070-123 45 67');

  expect(await getProfile(user)).toMatchObject({ phone: '+46701234567' });
});

test('a chosen language survives a sign-in on a phone with another language', async () => {
  const user = await createTestUser();
  await user.apiClient.callEndpoint(chooseLanguageEndpoint, { language: 'sv' });

  await signInWithCode(user.email);

  expect(await getProfile(user)).toMatchObject({ language: 'sv', hasChosenLanguage: true });
});

test('without a choice, the language follows the phone', async () => {
  const user = await createTestUser();

  await user.apiClient.callEndpoint(reportDeviceLanguageEndpoint, { language: 'sv' });

  expect(await getProfile(user)).toMatchObject({ language: 'sv', hasChosenLanguage: false });
});

test('a remote sign-out revokes only that device', async () => {
  const user = await createTestUser();
  const lostPhone = await createTestUser({ email: user.email });
  const { items } = await user.apiClient.callEndpoint(listDevicesEndpoint, {});
  const sessionId = String(items.find(({ isCurrent }) => !isCurrent)?.id);

  await user.apiClient.callEndpoint(signOutDeviceEndpoint, { sessionId });

  await expect(getProfile(lostPhone)).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  expect(await getProfile(user)).toMatchObject({ email: user.email });
});
