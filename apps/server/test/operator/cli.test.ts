import { randomUUID } from 'node:crypto';
import { getSessionEndpoint } from '@brf/contract/core/accounts';
import { expect, test } from 'vitest';
import { runCli, writeTemporaryFile } from '../clients/run-cli.ts';
import { createTestAssociation, signInWithCode } from '../factories/members.ts';
import { findFreePort } from '../server/find-free-port.ts';
import { setUpTestServer } from '../server/set-up-test-server.ts';

await setUpTestServer();

test('migrate applies nothing to a current database', async () => {
  expect(await runCli(['migrate'])).toEqual({ appliedMigrations: [] });
});

test('create-association lets the first admin sign in', async () => {
  const { associationId } = await runCli([
    'create-association',
    '--name',
    'Brf Eken',
    '--admin-email',
    'Chair@Example.com',
  ]);

  const admin = await signInWithCode('chair@example.com');
  const { membership } = await admin.apiClient.callEndpoint(getSessionEndpoint, {});
  expect(membership).toMatchObject({
    role: 'admin',
    association: { id: associationId, name: 'Brf Eken' },
  });
});

test('import-apartments prints the counts', async () => {
  const association = await createTestAssociation();
  const filePath = writeTemporaryFile('apartments.csv', 'apartmentNumber\n1\n2\n');

  const result = await runCli(['import-apartments', '--association', association.id, filePath]);

  expect(result).toMatchObject({ createdCount: 2, updatedCount: 0 });
});

test('an unknown association exits with code 1 and names the id', async () => {
  const associationId = randomUUID();

  const result = runCli(['import-apartments', '--association', associationId, 'apartments.csv']);

  await expect(result).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(associationId),
  });
});

test('an unreachable database gives one line with DATABASE_URL and the cause', async () => {
  const port = await findFreePort();

  const result = runCli(['migrate'], { DATABASE_URL: `postgres://127.0.0.1:${port}/brf` });

  await expect(result).rejects.toMatchObject({
    stderr: `Cannot connect to PostgreSQL at DATABASE_URL: connect ECONNREFUSED 127.0.0.1:${port}\n`,
  });
});
