import { once } from 'node:events';
import { request } from 'node:http';
import { PassThrough, Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { defineEndpoint } from '@brf/contract/protocol/endpoint';
import { UPLOAD_CONTENT_TYPE } from '@brf/contract/uploads';
import { pino } from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { createApp } from './create-app.ts';
import { Router } from './router.ts';

const baseEndpoint = {
  method: 'GET',
  access: 'user',
  input: z.object({ search: z.string().optional() }),
} as const;
const listEndpoint = defineEndpoint({ ...baseEndpoint, path: '/v1/list', output: z.void() });
const bulkEndpoint = defineEndpoint({ ...listEndpoint, path: '/v1/bulk', isHeavy: true });
const reportEndpoint = defineEndpoint({ ...baseEndpoint, path: '/v1/report', output: 'file' });
const photoEndpoint = defineEndpoint({ ...baseEndpoint, path: '/v1/photo', output: 'file' });
const uploadEndpoint = defineEndpoint({
  ...baseEndpoint,
  method: 'POST',
  path: '/v1/upload',
  maxUploadBytes: 100,
  output: z.string(),
});

/** A token is the id of its user. */
async function createTestRouter(maxRequestsPerMinute = 100) {
  const app = await createApp(pino({ level: 'silent' }), []);
  onTestFinished(() => app.close());
  const router = new Router(
    app,
    {
      findActor: async (token) => ({ userId: token, sessionId: token, language: 'en' }),
      guardMemberWrite: (_actor, _module, operation) => operation(),
    },
    maxRequestsPerMinute,
  );
  const createFile = async () => ({
    name: 'file.txt',
    contentType: 'text/plain',
    content: Readable.from(['first ', 'second']),
  });
  router.registerRoute(listEndpoint, async () => {});
  router.registerRoute(bulkEndpoint, async () => {});
  router.registerDownloadRoute(reportEndpoint, createFile);
  router.registerStoredFileRoute(photoEndpoint, createFile);
  router.registerUploadRoute(uploadEndpoint, ({ upload }) => text(upload));
  app.get('/page', () => 'Page');
  app.get('/other-page', () => 'Page');

  async function sendRequest(userId: string, url: string, payload?: Readable | string) {
    const headers = { authorization: `Bearer ${userId}`, 'content-type': UPLOAD_CONTENT_TYPE };
    return app.inject({ method: payload ? 'POST' : 'GET', url, headers, payload });
  }
  return { app, router, sendRequest };
}

test('answers 429 with Retry-After above the rate limit', async () => {
  const { sendRequest } = await createTestRouter(1);
  await sendRequest('anna', '/v1/list');

  const response = await sendRequest('anna', '/v1/photo');

  expect(response.statusCode).toBe(429);
  expect(response.json()).toMatchObject({ code: 'TOO_MANY_REQUESTS' });
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

test('accounts at one address have separate rate limits', async () => {
  const { sendRequest } = await createTestRouter(1);
  await sendRequest('anna', '/v1/list');

  expect((await sendRequest('bo', '/v1/list')).statusCode).toBe(204);
});

test.each([
  { url: '/page', remoteAddress: '192.0.2.1', expectedStatus: 429 },
  { url: '/page', remoteAddress: '192.0.2.2', expectedStatus: 200 },
  { url: '/other-page', remoteAddress: '192.0.2.1', expectedStatus: 200 },
])(
  'after 192.0.2.1 has reached the limit of /page, $url from $remoteAddress answers $expectedStatus',
  async ({ expectedStatus, ...options }) => {
    const { app } = await createTestRouter(1);
    await app.inject({ url: '/page', remoteAddress: '192.0.2.1' });

    expect((await app.inject(options)).statusCode).toBe(expectedStatus);
  },
);

test.each([
  { url: '/v1/list?search=sauna', expectedGroupIds: ['anna'] },
  { url: '/v1/bulk', expectedGroupIds: ['anna'] },
  { url: '/v1/report', expectedGroupIds: ['anna'] },
  { url: '/v1/upload', payload: 'content', expectedGroupIds: ['anna'] },
  { url: '/v1/list?search=', expectedGroupIds: [] },
  { url: '/v1/photo', expectedGroupIds: [] },
])('$url takes a heavy slot of $expectedGroupIds', async ({ url, payload, expectedGroupIds }) => {
  const { router, sendRequest } = await createTestRouter();
  const runRequest = vi.spyOn(router.heavyRequestLimiter, 'runRequest');

  await sendRequest('anna', url, payload);

  expect(runRequest.mock.calls.map(([groupId]) => groupId)).toEqual(expectedGroupIds);
});

test('unfinished uploads hold no slot', async () => {
  const { sendRequest } = await createTestRouter();
  const bodies = Array.from({ length: 5 }, () => new PassThrough());
  const uploads = bodies.map((body) => sendRequest('anna', '/v1/upload', body));

  const report = await sendRequest('anna', '/v1/report');
  bodies.forEach((body) => body.end('late'));

  expect(report.body).toBe('first second');
  expect((await Promise.all(uploads)).map(({ body }) => body)).toEqual(Array(5).fill('late'));
});

test("refuses an account's 31st unfinished upload", async () => {
  const { sendRequest } = await createTestRouter();
  const bodies = Array.from({ length: 31 }, () => new PassThrough());
  const uploads = bodies.map((body) => sendRequest('anna', '/v1/upload', body));

  const firstResponse = await Promise.race(uploads);
  bodies.forEach((body) => body.end('late'));
  await Promise.all(uploads);

  expect(firstResponse.json()).toMatchObject({ code: 'TOO_MANY_REQUESTS' });
});

test('an interrupted upload does not reach its handler', async () => {
  const { app, router } = await createTestRouter();
  const errorCodes: string[] = [];
  app.addHook('onError', async (_request, _reply, { code }) => void errorCodes.push(code));
  router.registerUploadRoute(
    { ...uploadEndpoint, path: '/v1/ignored-upload' },
    async () => 'Handled',
  );
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const upload = request(`${url}/v1/ignored-upload`, {
    method: 'POST',
    headers: { authorization: 'Bearer anna', 'content-type': UPLOAD_CONTENT_TYPE },
  });
  upload.write('partial');
  await once(app.server, 'request');

  await once(upload.destroy(), 'error');

  await expect.poll(() => errorCodes).toEqual(['UPLOAD_INTERRUPTED']);
});
