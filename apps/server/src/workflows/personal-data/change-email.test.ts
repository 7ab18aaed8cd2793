import { getSessionEndpoint, signInEndpoint } from '@brf/contract/core/accounts';
import {
  changeEmailEndpoint,
  requestEmailChangeEndpoint,
} from '@brf/contract/workflows/personal-data';
import { expect, test } from 'vitest';
import { listMails, runJobs, setServerTime } from '../../../test/clients/control-client.ts';
import {
  createTestEmail,
  createTestResident,
  createTestUser,
  getSignInCode,
  signInWithCode,
} from '../../../test/factories/members.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

async function requestChange(email = createTestEmail()) {
  const resident = await createTestResident();
  await resident.apiClient.callEndpoint(requestEmailChangeEndpoint, { email });
  return { resident, email, code: await getSignInCode(email) };
}

test('keeps the old address until the code is confirmed', async () => {
  const { resident } = await requestChange();

  const { user } = await resident.apiClient.callEndpoint(getSessionEndpoint, {});

  expect(user.email).toBe(resident.email);
});

test('moves the account from the old address to the new one', async () => {
  const { resident, email, code } = await requestChange();

  await resident.apiClient.callEndpoint(changeEmailEndpoint, { email, code });

  expect(await signInWithCode(email)).toMatchObject({ membershipId: resident.membershipId });
  expect(await signInWithCode(resident.email)).toMatchObject({ membershipId: null });
});

test('announces the change to the old address', async () => {
  const { resident, email, code } = await requestChange();

  await resident.apiClient.callEndpoint(changeEmailEndpoint, { email, code });
  await runJobs();

  const mails = await listMails(resident.email);
  expect(mails.at(-1)?.text).toContain(`Your account now uses ${email}`);
});

test('refuses an expired code', async () => {
  const { resident, email, code } = await requestChange();
  await setServerTime('2027-02-01T08:11:00Z');

  const response = resident.apiClient.callEndpoint(changeEmailEndpoint, { email, code });

  await expect(response).rejects.toMatchObject({ code: 'SIGN_IN_CODE_INVALID' });
});

test('refuses a code that another user requested', async () => {
  const { email, code } = await requestChange();
  const { apiClient } = await createTestUser();

  const response = apiClient.callEndpoint(changeEmailEndpoint, { email, code });

  await expect(response).rejects.toMatchObject({ code: 'SIGN_IN_CODE_INVALID' });
});

test('does not accept the code for signing in', async () => {
  const { resident, email, code } = await requestChange();

  const response = resident.apiClient.callEndpoint(signInEndpoint, {
    email,
    code,
    language: 'en',
    deviceName: 'Test phone',
  });

  await expect(response).rejects.toMatchObject({ code: 'SIGN_IN_CODE_INVALID' });
});

test("refuses another account's address, but only after the code", async () => {
  const { resident, email, code } = await requestChange((await createTestUser()).email);

  const response = resident.apiClient.callEndpoint(changeEmailEndpoint, { email, code });

  await expect(response).rejects.toMatchObject({ code: 'EMAIL_TAKEN' });
});

test('refuses the current address', async () => {
  const { apiClient, email } = await createTestUser();

  const response = apiClient.callEndpoint(requestEmailChangeEndpoint, {
    email: email.toUpperCase(),
  });

  await expect(response).rejects.toMatchObject({ code: 'EMAIL_UNCHANGED' });
});
