import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { downloadInvoiceEndpoint } from '@brf/contract/core/billing';
import { downloadPostFileEndpoint, getPostEndpoint } from '@brf/contract/modules/forum';
import { afterAll, expect, test } from 'vitest';
import { createDevelopmentServer } from '../../dev/create-development-server.ts';
import { createTestApiClient } from '../clients/api-client.ts';
import { createEmptyDatabase } from '../databases/empty-database.ts';
import { onboardTestAssociation, payTestInvoice } from '../factories/billing.ts';
import { createTestBooking, createTestResource } from '../factories/bookings.ts';
import { uploadTestPhoto } from '../factories/files.ts';
import { createTestPost } from '../factories/forum.ts';
import { createTestResident } from '../factories/members.ts';
import { readPdfPages } from '../read-pdf.ts';
import { setUpTestServer } from '../server/set-up-test-server.ts';

const runProgram = promisify(execFile);
const server = await setUpTestServer();

/** Backs up and restores as docs/deployment.md describes, and returns the URL of a server on the copy. */
async function startRestoredServer() {
  const backupDirectory = await mkdtemp(path.join(tmpdir(), 'brf-backup-'));
  const dumpPath = path.join(backupDirectory, 'database.dump');
  const fileDirectory = path.join(backupDirectory, 'files');
  await runProgram('pg_dump', ['--format=custom', '--file', dumpPath, server.urls.databaseUrl]);
  await cp(server.fileDirectory, fileDirectory, { recursive: true });

  const { url: databaseUrl, dropDatabase } = await createEmptyDatabase();
  await runProgram('pg_restore', [
    '--no-owner',
    '--single-transaction',
    '--dbname',
    databaseUrl,
    dumpPath,
  ]);
  const { app } = await createDevelopmentServer({
    databaseUrl,
    fileDirectory,
    publicUrl: server.urls.serverUrl,
    jobQueueOptions: { schedule: false },
    overrides: { clock: server.dependencies.clock },
  });
  afterAll(async () => {
    await app.close();
    await dropDatabase();
    await rm(backupDirectory, { recursive: true });
  });
  return app.listen({ host: '127.0.0.1', port: 0 });
}

const resident = await createTestResident();
const photo = await uploadTestPhoto(resident);
const post = await createTestPost(resident, { body: 'Städdag på lördag', photoIds: [photo.id] });
await onboardTestAssociation(resident.association);
const resource = await createTestResource(resident.association, { priceOre: 10_000 });
const invoiceId = String((await createTestBooking(resident, resource)).invoiceId);
await payTestInvoice(resident, invoiceId);

const restoredClient = createTestApiClient(resident.token, await startRestoredServer());

test('a restored server returns the same post', async () => {
  expect(await restoredClient.callEndpoint(getPostEndpoint, { postId: post.id })).toEqual(post);
});

test('a restored server returns the same file', async () => {
  const input = { postId: post.id, fileId: photo.id, variant: 'full' } as const;
  const original = await resident.apiClient.downloadFile(downloadPostFileEndpoint, input);

  const restored = await restoredClient.downloadFile(downloadPostFileEndpoint, input);

  expect(restored.content).toEqual(original.content);
});

test('a restored server returns the same receipt', async () => {
  const original = await resident.apiClient.downloadFile(downloadInvoiceEndpoint, { invoiceId });

  const restored = await restoredClient.downloadFile(downloadInvoiceEndpoint, { invoiceId });

  const pages = await readPdfPages(restored.content);
  expect(pages).toEqual(await readPdfPages(original.content));
  expect(pages[0]).toContain('Receipt');
});
