import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { requestSignInCodeEndpoint } from '@brf/contract/core/accounts';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { DEMO_RESIDENT_EMAIL } from '../../dev/demo-data/accounts.ts';
import { createTestApiClient } from '../clients/api-client.ts';
import { createEmptyDatabase } from '../databases/empty-database.ts';
import { findFreePort } from '../server/find-free-port.ts';

const START_TIMEOUT_MS = 50_000;

const database = await createEmptyDatabase();
const fileDirectory = await mkdtemp(path.join(tmpdir(), 'brf-files-'));
const serverPort = await findFreePort();
const metroPort = await findFreePort();
const child = spawn('npm', ['run', 'dev'], {
  detached: true,
  env: {
    ...process.env,
    // Vitest sets it, but a developer's shell does not.
    NODE_ENV: undefined,
    DATABASE_URL: database.url,
    FILE_DIRECTORY: fileDirectory,
    LAN_ADDRESS: '127.0.0.1',
    PORT: String(serverPort),
    METRO_PORT: String(metroPort),
  },
});
const closeEvent = once(child, 'close');
let output = '';
for (const stream of [child.stdout, child.stderr]) {
  stream.on('data', (chunk) => (output += chunk));
}

beforeAll(() =>
  vi.waitFor(
    () => {
      if (!output.includes('Unused invite')) {
        throw new Error(`The server has not printed its summary. Output:\n${output}`);
      }
    },
    { timeout: START_TIMEOUT_MS },
  ),
);

afterAll(async () => {
  // Like Ctrl-C, this signals the whole process group.
  process.kill(-Number(child.pid), 'SIGINT');
  await closeEvent;
  await database.dropDatabase();
  await rm(fileDirectory, { recursive: true });
});

test("prints the demo resident's sign-in code", async () => {
  const apiClient = createTestApiClient(undefined, `http://127.0.0.1:${serverPort}`);

  await apiClient.callEndpoint(requestSignInCodeEndpoint, {
    email: DEMO_RESIDENT_EMAIL,
    language: 'en',
  });

  await expect.poll(() => output).toMatch(/Mail to alva@example\.com: .*\d{6}/);
});

test.each([
  { name: 'a phone', port: metroPort },
  { name: 'the preview', port: metroPort + 1 },
])('starts Metro for $name', async ({ port }) => {
  const fetchStatus = async () => (await fetch(`http://localhost:${port}/status`)).text();

  await expect.poll(fetchStatus, { timeout: START_TIMEOUT_MS }).toBe('packager-status:running');
});
