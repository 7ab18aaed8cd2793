import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { pageLinkPaths } from '../../src/core/page-links/page-links.ts';
import { SUPPLIER_UPDATES_PATH } from '../../src/core/suppliers/webhooks.ts';
import { PAYMENT_WEBHOOK_PATH } from '../../src/integrations/payment-provider/payment-provider.ts';
import { setUpTestServer } from '../server/set-up-test-server.ts';
import { MALFORMED_BODIES, UNSTORABLE_URL_TEXTS } from './malformed-values.ts';

const MALFORMED_FORMS = ['code=a%00b', 'code=a&code=b', 'code=%'].map((body) => ({
  contentType: 'application/x-www-form-urlencoded',
  body,
}));

const server = await setUpTestServer();

async function getStatusClass(path: string, options?: RequestInit) {
  const response = await fetch(server.urls.serverUrl + path, options);
  await response.body?.cancel();
  return `${Math.floor(response.status / 100)}xx`;
}

test.each(['/guest', '/join', ...Object.values(pageLinkPaths)])(
  'the page %s refuses a malformed link',
  async (path) => {
    const statuses = await Promise.all(
      [...UNSTORABLE_URL_TEXTS, '%ED%A0%80'].map((text) => getStatusClass(`${path}/${text}`)),
    );

    expect(new Set(statuses)).toEqual(new Set(['4xx']));
  },
);

test.each([
  ['the guest code form', '/guest'],
  ['the computer code form', '/pc'],
  ['the computer upload form', '/pc/upload'],
  ['the computer download form', '/pc/download'],
  ['the wall screen', '/screen'],
  ['the payment webhook', PAYMENT_WEBHOOK_PATH],
  ['the supplier webhook', `${SUPPLIER_UPDATES_PATH}/${randomUUID()}`],
])('%s refuses a malformed body', async (_name, path) => {
  const statuses = await Promise.all(
    [...MALFORMED_BODIES, ...MALFORMED_FORMS].map(({ contentType, body }) =>
      getStatusClass(path, { method: 'POST', headers: { 'content-type': contentType }, body }),
    ),
  );

  expect(new Set(statuses)).toEqual(new Set(['4xx']));
});
