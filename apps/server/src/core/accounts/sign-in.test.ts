import {
  listDevicesEndpoint,
  requestSignInCodeEndpoint,
  signInEndpoint,
} from '@brf/contract/core/accounts';
import { expect, test } from 'vitest';
import { createTestApiClient } from '../../../test/clients/api-client.ts';
import {
  listMails,
  setFakeBehaviour,
  setServerTime,
} from '../../../test/clients/control-client.ts';
import {
  createTestEmail,
  createTestResident,
  createTestUser,
  getSignInCode,
} from '../../../test/factories/members.ts';
import {
  deliverTestPushes,
  listTestNotifications,
  registerTestPushToken,
} from '../../../test/factories/notifications.ts';
import { countResults } from '../../../test/results.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();
const apiClient = createTestApiClient();

async function requestCode(email = createTestEmail()) {
  await apiClient.callEndpoint(requestSignInCodeEndpoint, { email, language: 'en' });
  return { email, code: await getSignInCode(email) };
}

function submitCode(credentials: { email: string; code: string }) {
  return apiClient.callEndpoint(signInEndpoint, {
    ...credentials,
    language: 'en',
    deviceName: 'Phone',
  });
}

function submitWrongCodes(email: string, count: number) {
  return countResults(Array.from({ length: count }, () => submitCode({ email, code: 'XXXXXX' })));
}

test('a code works only once', async () => {
  const credentials = await requestCode();
  await submitCode(credentials);

  await expect(submitCode(credentials)).rejects.toMatchObject({ code: 'SIGN_IN_CODE_INVALID' });
});

test.each([
  { time: '2027-02-01T08:09:59Z', expected: { OK: 1 } },
  { time: '2027-02-01T08:10:01Z', expected: { SIGN_IN_CODE_INVALID: 1 } },
])('a code is valid for 10 minutes: $time gives $expected', async ({ time, expected }) => {
  const credentials = await requestCode();
  await setServerTime(time);

  expect(await countResults([submitCode(credentials)])).toEqual(expected);
});

test.each([
  { failureCount: 4, expected: { OK: 1 } },
  { failureCount: 5, expected: { SIGN_IN_CODE_INVALID: 1 } },
])(
  'a code allows 5 attempts: $failureCount failures give $expected',
  async ({ failureCount, expected }) => {
    const credentials = await requestCode();
    await submitWrongCodes(credentials.email, failureCount);

    expect(await countResults([submitCode(credentials)])).toEqual(expected);
  },
);

test('a new code does not reset the failure count', async () => {
  const { email } = await requestCode();
  await submitWrongCodes(email, 4);
  const credentials = await requestCode(email);
  await submitWrongCodes(email, 1);

  await expect(submitCode(credentials)).rejects.toMatchObject({ code: 'SIGN_IN_CODE_INVALID' });
});

test("an attacker's failed attempts do not block the owner's sign-in", async () => {
  const { email } = await requestCode();
  await submitWrongCodes(email, 30);
  const credentials = await requestCode(email);
  await submitWrongCodes(email, 30);

  expect(credentials.code).toMatch(/^\d{4} \d{4} \d{4} \d{4}$/);
  await expect(submitCode(credentials)).resolves.toHaveProperty('token');
});

test('the code is short again an hour after the latest one', async () => {
  const { email } = await requestCode();
  await submitWrongCodes(email, 10);
  await setServerTime('2027-02-01T09:00:01Z');

  expect((await requestCode(email)).code).toHaveLength(6);
});

test('sends at most 10 codes per address and hour', async () => {
  const email = createTestEmail();

  const results = await countResults(Array.from({ length: 12 }, () => requestCode(email)));

  expect(results).toEqual({ OK: 10, TOO_MANY_EMAIL_CODES: 2 });
});

test('the latest code is valid for as long as no other can be requested', async () => {
  const email = createTestEmail();
  for (let index = 0; index < 10; index += 1) {
    await requestCode(email);
  }
  await setServerTime('2027-02-01T08:59:00Z');

  await expect(submitCode({ email, code: await getSignInCode(email) })).resolves.toHaveProperty(
    'token',
  );
});

test("notifies the user's other devices, with a link to the new one", async () => {
  const resident = await createTestResident();
  const pushToken = await registerTestPushToken(resident);

  await submitCode(await requestCode(resident.email));

  const { items } = await resident.apiClient.callEndpoint(listDevicesEndpoint, {});
  expect(await deliverTestPushes(pushToken)).toMatchObject([
    { title: 'A new device has signed in to your account' },
  ]);
  expect(await listTestNotifications(resident)).toMatchObject([
    { path: `me/devices/${items[0].id}` },
  ]);
});

test.each([
  { kind: 'known', getEmail: async () => (await createTestUser()).email },
  { kind: 'unknown', getEmail: async () => createTestEmail() },
])('a code request for a $kind address gets an empty response', async ({ getEmail }) => {
  const response = await apiClient.sendRequest(requestSignInCodeEndpoint, {
    email: await getEmail(),
    language: 'en',
  });

  expect(response.status).toBe(204);
});

test('an address ignores letter case and surrounding spaces', async () => {
  const { email, code } = await requestCode();

  await expect(submitCode({ email: ` ${email.toUpperCase()} `, code })).resolves.toHaveProperty(
    'token',
  );
});

test('ten concurrent submissions of the right code create one session', async () => {
  const credentials = await requestCode();

  const results = await countResults(Array.from({ length: 10 }, () => submitCode(credentials)));

  expect(results).toEqual({ OK: 1, SIGN_IN_CODE_INVALID: 9 });
});

test("the mail uses the phone's language", async () => {
  const email = createTestEmail();

  await apiClient.callEndpoint(requestSignInCodeEndpoint, { email, language: 'sv' });

  expect(await listMails(email)).toMatchObject([
    { subject: expect.stringContaining('inloggningskod') },
  ]);
});

test('reports a mail server failure', async () => {
  await setFakeBehaviour('mailer', { isFailing: true });

  await expect(requestCode()).rejects.toMatchObject({ code: 'MAIL_UNAVAILABLE' });
});
