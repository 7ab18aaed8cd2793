import { expect, test } from 'vitest';
import { contractEndpoints } from '../contract-endpoints.ts';
import { setUpTestServer } from '../server/set-up-test-server.ts';

const server = await setUpTestServer();

test('the OpenAPI document has one operation per contract endpoint', async () => {
  const response = await fetch(`${server.urls.serverUrl}/v1/openapi.json`);

  const { paths } = await response.json();
  expect(Object.values<object>(paths).flatMap(Object.keys)).toHaveLength(contractEndpoints.length);
});
