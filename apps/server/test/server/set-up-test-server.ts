import { afterAll, beforeEach, inject } from 'vitest';
import type { Dependencies } from '../../src/dependencies.ts';
import { resetServer, setTestServerUrls } from '../clients/control-client.ts';
import { startTestServer } from './start-test-server.ts';

/** A Monday, 09:00 in Stockholm. */
const TEST_START_TIME = '2027-02-01T08:00:00Z';

/** Starts one server for the test file. Each test starts at 2027-02-01T08:00Z, with no fake set to fail. */
export async function setUpTestServer(overrides?: Partial<Dependencies>) {
  const server = await startTestServer({
    templateDatabaseName: inject('templateDatabaseName'),
    timeMode: 'manual',
    overrides,
  });
  setTestServerUrls(server.urls);
  await resetServer(TEST_START_TIME);
  beforeEach(async ({ onTestFailed }) => {
    onTestFailed(() => console.error(server.logLines.join('')));
    await resetServer(TEST_START_TIME);
  });
  afterAll(() => server.stopServer());
  return server;
}
