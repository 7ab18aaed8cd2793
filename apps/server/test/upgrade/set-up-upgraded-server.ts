import { cp, readFile } from 'node:fs/promises';
import { afterAll, beforeEach } from 'vitest';
import { connectClient } from '../../src/infrastructure/database/connect-client.ts';
import { createTestApiClient } from '../clients/api-client.ts';
import { resetServer, setTestServerUrls } from '../clients/control-client.ts';
import { createEmptyDatabase } from '../databases/empty-database.ts';
import { startTestServer } from '../server/start-test-server.ts';

/** Loads the database and the files that a release wrote, migrates them, and starts a server on them. */
export async function setUpUpgradedServer(fixtureName: string) {
  const getFixtureUrl = (name: string) => new URL(`${fixtureName}/${name}`, import.meta.url);
  const readFixtureFile = (name: string) => readFile(getFixtureUrl(name), 'utf8');
  const state = JSON.parse(await readFixtureFile('state.json'));

  const releasedDatabase = await createEmptyDatabase();
  const client = await connectClient(releasedDatabase.url);
  await client.query(await readFixtureFile('database.sql'));
  await client.end();

  const server = await startTestServer({
    templateDatabaseName: releasedDatabase.name,
    timeMode: 'manual',
  }).finally(releasedDatabase.dropDatabase);
  await cp(getFixtureUrl('files'), server.fileDirectory, { recursive: true });
  setTestServerUrls(server.urls);
  beforeEach(() => resetServer(state.time));
  afterAll(() => server.stopServer());

  const getUser = (name: string) => ({
    token: state.tokens[name],
    apiClient: createTestApiClient(state.tokens[name]),
  });
  return { server, state, getUser, readFixtureFile };
}
