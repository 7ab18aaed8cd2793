import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import {
  getSessionEndpoint,
  requestSignInCodeEndpoint,
  signInEndpoint,
} from '@brf/contract/core/accounts';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createTestApiClient } from '../clients/api-client.ts';
import { createUnprivilegedDatabase } from '../databases/empty-database.ts';
import { startSmtpServer } from '../external-services/smtp-server.ts';
import {
  installProductionServer,
  runNpmScript,
  startProductionServer,
} from './production-install.ts';

const directory = await installProductionServer();
afterAll(() => rm(directory, { recursive: true }));

/** Creates the five required variables, with an empty database and an SMTP server for one test. */
async function createEnvironment() {
  const database = await createUnprivilegedDatabase();
  onTestFinished(() => database.dropDatabase());
  const smtpServer = await startSmtpServer();
  onTestFinished(smtpServer[Symbol.asyncDispose]);
  const variables = {
    DATABASE_URL: database.url,
    PUBLIC_URL: 'https://brf.example.com',
    SECRET_KEY: randomBytes(32).toString('hex'),
    FILE_DIRECTORY: path.join(directory, 'files'),
    SMTP_URL: smtpServer.smtpUrl,
  };
  return { variables, database, mails: smtpServer.mails };
}

async function startServer(variables: object) {
  const server = await startProductionServer(directory, variables);
  onTestFinished(() => server.stopServer());
  return server;
}

function getStatus(url: string) {
  return fetch(url).then(
    ({ status }) => status,
    () => 'unreachable',
  );
}

test('the install has no development or app dependency', () => {
  const packageNames = ['vitest', 'typescript', 'smtp-server', '@fastify/cors', 'expo', 'fastify'];

  const installedNames = packageNames.filter((name) =>
    existsSync(path.join(directory, 'node_modules', name)),
  );

  expect(installedNames).toEqual(['fastify']);
});

test('the first admin signs in with a code sent by SMTP', async () => {
  const { variables, mails } = await createEnvironment();
  const { url } = await startServer(variables);
  const account = { email: 'chair@example.com', language: 'en' } as const;
  await runNpmScript(
    directory,
    variables,
    'cli',
    '--',
    'create-association',
    '--name=Brf Eken',
    `--admin-email=${account.email}`,
  );

  const publicClient = createTestApiClient(undefined, url);
  await publicClient.callEndpoint(requestSignInCodeEndpoint, account);
  const code = String(mails[0].subject).slice(0, 6);
  const { token } = await publicClient.callEndpoint(signInEndpoint, {
    ...account,
    code,
    deviceName: 'Phone',
  });

  const { membership } = await createTestApiClient(token, url).callEndpoint(getSessionEndpoint, {});
  expect(membership).toMatchObject({ role: 'admin', association: { name: 'Brf Eken' } });
});

test('two processes start together on an empty database', async () => {
  const { variables } = await createEnvironment();

  const servers = await Promise.all([startServer(variables), startServer(variables)]);

  expect(await Promise.all(servers.map(({ url }) => getStatus(`${url}/ready`)))).toEqual([
    200, 200,
  ]);
});

test('a database outage fails readiness, but not health, until it ends', async () => {
  const { variables, database } = await createEnvironment();
  const { url } = await startServer(variables);

  await database.refuseConnections();
  await expect.poll(() => getStatus(`${url}/ready`)).toBe(503);
  expect(await getStatus(`${url}/health`)).toBe(200);

  await database.allowConnections();
  await expect.poll(() => getStatus(`${url}/ready`)).toBe(200);
});

test('SIGTERM lets a request in progress finish', async () => {
  const { variables } = await createEnvironment();
  const server = await startServer(variables);
  const pendingRequest = request(server.url + requestSignInCodeEndpoint.path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(pendingRequest, 'continue');

  const exitCode = server.stopServer();
  await expect.poll(() => getStatus(`${server.url}/ready`)).toBe('unreachable');
  pendingRequest.end(JSON.stringify({ email: 'alva@example.com', language: 'en' }));

  const [response] = await once(pendingRequest, 'response');
  expect(response.statusCode).toBe(204);
  expect(await exitCode).toBe(0);
});

test('an unwritable file directory stops the start', async () => {
  const { variables } = await createEnvironment();

  const result = runNpmScript(directory, { ...variables, FILE_DIRECTORY: 'package.json' }, 'start');

  await expect(result).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('FILE_DIRECTORY'),
  });
});
