import { expect, test } from '@playwright/test';
import {
  DEMO_ADMIN_EMAIL,
  DEMO_AUDITOR_EMAIL,
  DEMO_CARETAKER_EMAIL,
  DEMO_RESIDENT_EMAIL,
} from '../apps/server/dev/demo-data/accounts.ts';
import { createTestApiClient } from '../apps/server/test/clients/api-client.ts';
import { callControlRoute, setTestServerUrls } from '../apps/server/test/clients/control-client.ts';
import { contractEndpoints } from '../apps/server/test/contract-endpoints.ts';

setTestServerUrls(JSON.parse(process.env.TEST_SERVER_URLS ?? '{}'));

const readEndpoints = contractEndpoints
  .map(({ endpoint }) => endpoint)
  .filter(({ method, input }) => method === 'GET' && input.safeParse({}).success);

// The demo association has every module enabled, so each combined read runs all their queries.
for (const email of [
  DEMO_ADMIN_EMAIL,
  DEMO_AUDITOR_EMAIL,
  DEMO_CARETAKER_EMAIL,
  DEMO_RESIDENT_EMAIL,
]) {
  test(`no read without input fails for ${email}`, async () => {
    const { token } = await callControlRoute('/sessions', { email });
    const apiClient = createTestApiClient(token);
    const failedPaths: string[] = [];

    for (const endpoint of readEndpoints) {
      const response = await apiClient.sendRequest(endpoint, {});
      await response.arrayBuffer();
      if (response.status >= 500) {
        failedPaths.push(endpoint.path);
      }
    }

    expect(readEndpoints).not.toHaveLength(0);
    expect(failedPaths).toEqual([]);
  });
}
