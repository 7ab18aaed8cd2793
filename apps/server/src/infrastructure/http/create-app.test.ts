import { APP_VERSION_HEADER } from '@brf/contract/protocol/app-version';
import { expect, test } from 'vitest';
import { createLogger } from '../logger.ts';
import { createApp } from './create-app.ts';
import { requireAppVersion } from './require-app-version.ts';

async function createTestApp(trustedProxies: string[] = []) {
  const logLines: string[] = [];
  const destination = { write: (line: string) => void logLines.push(line) };
  const app = await createApp(
    createLogger({ level: 'info', monitoring: null, destination }),
    trustedProxies,
  );
  app.get('/address', (request) => request.ip);
  app.get('/failure/:token', () => Promise.reject(new Error('Failed')));
  return { app, logLines };
}

test.each([
  { trustedProxies: [], expected: '127.0.0.1' },
  { trustedProxies: ['192.0.2.0/24'], expected: '127.0.0.1' },
  { trustedProxies: ['127.0.0.1'], expected: '203.0.113.7' },
])(
  'the client address is $expected with the proxies $trustedProxies',
  async ({ trustedProxies, expected }) => {
    const { app } = await createTestApp(trustedProxies);

    const response = await app.inject({
      url: '/address',
      headers: { 'x-forwarded-for': '198.51.100.1, 203.0.113.7' },
    });

    expect(response.body).toBe(expected);
  },
);

test.each([
  ['1.9.5', 426],
  ['1.10.0', 200],
  ['2.0.0', 200],
])('app version %s gets status %i when the minimum is 1.10.0', async (appVersion, status) => {
  const { app } = await createTestApp();
  requireAppVersion(app, '1.10.0');

  const response = await app.inject({
    url: '/address',
    headers: { [APP_VERSION_HEADER]: appVersion },
  });

  expect(response.statusCode).toBe(status);
});

test('a response has the security headers', async () => {
  const { app } = await createTestApp();

  const { headers } = await app.inject('/address');

  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'referrer-policy': 'no-referrer',
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
  });
});

test('the request id of an error response identifies its log entries', async () => {
  const { app, logLines } = await createTestApp();

  const { headers } = await app.inject('/failure/secret');

  expect(logLines.map((line) => JSON.parse(line))).toMatchObject([
    { reqId: headers['x-request-id'], err: { message: 'Failed' } },
    { reqId: headers['x-request-id'], status: 500 },
  ]);
});

test('the log has the route pattern and not the URL', async () => {
  const { app, logLines } = await createTestApp();

  await app.inject('/failure/link-token');

  expect(logLines.join('')).toContain('/failure/:token');
  expect(logLines.join('')).not.toContain('link-token');
});

test('a malformed URL gets an error code', async () => {
  const { app } = await createTestApp();

  const response = await app.inject('/failure/%E0%A4%A');

  expect(response.json()).toMatchObject({ code: 'INVALID_INPUT' });
});
