import { expect, test } from 'vitest';
import { setUpTestServer } from '../test/server/set-up-test-server.ts';
import { hashToken } from './infrastructure/secrets.ts';

const { database, publicUrl } = (await setUpTestServer({ trustedProxies: ['127.0.0.1'] }))
  .dependencies;

test('behind a trusted proxy, a limit counts the forwarded address', async () => {
  await fetch(`${publicUrl}/v1/sign-in-codes`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': '203.0.113.7' },
    body: JSON.stringify({ email: 'alva@example.com', language: 'sv' }),
  });

  expect(await database.selectFrom('attempts').select('keyHash').execute()).toContainEqual({
    keyHash: hashToken('sign-in-sends-per-ip:203.0.113.7'),
  });
});
