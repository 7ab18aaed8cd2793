import { getSessionEndpoint, requestSignInCodeEndpoint } from '@brf/contract/core/accounts';
import { expect, test } from 'vitest';
import {
  createTestAssociation,
  createTestEmail,
  createTestUser,
  getSignInCode,
} from '../../../test/factories/members.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

const server = await setUpTestServer();

async function submitForm(fields: Record<string, string>) {
  const response = await fetch(`${server.urls.serverUrl}/delete-account`, {
    method: 'POST',
    headers: { 'accept-language': 'en' },
    body: new URLSearchParams(fields),
  });
  return response.text();
}

async function requestCode(email: string) {
  await submitForm({ email });
  return getSignInCode(email);
}

test('deletes the account with the code from the e-mail', async () => {
  const { email, apiClient } = await createTestUser();

  const html = await submitForm({ email, code: await requestCode(email) });

  expect(html).toContain('Your account has been deleted');
  await expect(apiClient.callEndpoint(getSessionEndpoint, {})).rejects.toMatchObject({
    code: 'UNAUTHENTICATED',
  });
});

test('refuses a sign-in code', async () => {
  const { email, apiClient } = await createTestUser();
  await apiClient.callEndpoint(requestSignInCodeEndpoint, { email, language: 'en' });

  const html = await submitForm({ email, code: await getSignInCode(email) });

  expect(html).toContain('The code is wrong');
});

test('refuses the correct code after five wrong ones', async () => {
  const { email } = await createTestUser();
  const code = await requestCode(email);
  await Promise.all(Array.from({ length: 5 }, () => submitForm({ email, code: 'wrong' })));

  expect(await submitForm({ email, code })).toContain('The code is wrong');
});

test('does not reveal before the code whether an address has an account', async () => {
  const { email } = await createTestUser();
  const unknownEmail = createTestEmail();

  const html = await submitForm({ email: unknownEmail });

  expect(html.replaceAll(unknownEmail, email)).toBe(await submitForm({ email }));
});

test('reports after the code that the address has no account', async () => {
  const email = createTestEmail();

  const html = await submitForm({ email, code: await requestCode(email) });

  expect(html).toContain('This address has no account');
});

test('lists the deletion blockers', async () => {
  const { email } = (await createTestAssociation()).admin;

  const html = await submitForm({ email, code: await requestCode(email) });

  expect(html).toContain('Make another member an admin first');
});

test('shows an invalid address again as text', async () => {
  const html = await submitForm({ email: '"><b>' });

  expect(html).toContain('Check what you have entered');
  expect(html).toContain('value="&quot;&gt;&lt;b&gt;"');
});

test.each([
  ['no fields', {}],
  ['NUL in the address', { email: 'a\0@example.com' }],
  ['NUL in the code', { email: 'alva@example.com', code: '12\0' }],
  ['an oversized code', { email: 'alva@example.com', code: '1'.repeat(100_000) }],
])('shows the form again after %s', async (_title, fields) => {
  expect(await submitForm(fields)).toMatch(/role="alert".*<form/s);
});
