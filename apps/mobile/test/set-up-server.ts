import { resetServer, setTestServerUrls } from '../../server/test/clients/control-client.ts';

/** Points the test file at its worker's server. Each test starts at the real time, with no fake set to fail. */
export function setUpServer() {
  const serverUrls = JSON.parse(String(process.env.TEST_SERVER_URLS));
  setTestServerUrls(serverUrls[Number(process.env.JEST_WORKER_ID) - 1]);
  beforeEach(() => resetServer(new Date().toISOString()));
}
