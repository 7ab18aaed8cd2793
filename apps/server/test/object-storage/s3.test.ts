import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { copyFilesToBucket } from '../../src/integrations/file-storage/copy-files.ts';
import { createDiskFileStorage } from '../../src/integrations/file-storage/disk-file-storage.ts';
import { createS3FileStorage } from '../../src/integrations/file-storage/s3-file-storage.ts';
import { defineFileStorageTests } from '../external-services/file-storage-cases.ts';
import { findFreePort } from '../server/find-free-port.ts';

const credentials = { accessKeyId: 'test', secretAccessKey: 'test-secret' };
const directory = mkdtempSync(path.join(tmpdir(), 'brf-seaweedfs-'));

async function startSeaweedFs() {
  const ports: Record<string, number> = {};
  for (const service of ['master', 'volume', 'filer', 's3']) {
    ports[`${service}.port`] = await findFreePort();
    ports[`${service}.port.grpc`] = await findFreePort();
  }
  const seaweedFs = spawn(
    'weed',
    [
      'server',
      '-s3',
      `-dir=${directory}`,
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      '-master.telemetry=false',
      '-s3.port.iceberg=0',
      '-master.volumeSizeLimitMB=64',
      '-volume.max=0',
      ...Object.entries(ports).map(([name, port]) => `-${name}=${port}`),
    ],
    {
      cwd: directory,
      stdio: 'ignore',
      env: {
        PATH: process.env.PATH,
        AWS_ACCESS_KEY_ID: credentials.accessKeyId,
        AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey,
      },
    },
  );
  afterAll(async () => {
    seaweedFs.kill('SIGKILL');
    await once(seaweedFs, 'exit');
    rmSync(directory, { recursive: true });
  });
  await once(seaweedFs, 'spawn');

  const location = { endpoint: `http://127.0.0.1:${ports['s3.port']}`, region: 'eu-north-1' };
  const client = new S3Client({ ...location, credentials, forcePathStyle: true });
  await vi.waitFor(() => client.send(new CreateBucketCommand({ Bucket: 'files' })), {
    timeout: 50_000,
    interval: 500,
  });
  return { ...location, ...credentials, bucket: 'files' };
}

async function connectToStub(handleRequest: RequestListener) {
  const port = await findFreePort();
  const server = createServer(handleRequest).listen(port, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  return createS3FileStorage({ ...options, endpoint: `http://127.0.0.1:${port}`, timeoutMs: 200 });
}

const options = await startSeaweedFs();
const storage = createS3FileStorage(options);

defineFileStorageTests(storage);

test('rejects when the credentials are refused', async () => {
  const refusedStorage = createS3FileStorage({ ...options, secretAccessKey: 'wrong' });

  await expect(refusedStorage.writeFile('key', Buffer.from('text'))).rejects.toMatchObject({
    name: 'SignatureDoesNotMatch',
  });
});

test('rejects when the service fails', async () => {
  const failingStorage = await connectToStub((_request, response) => response.writeHead(503).end());

  await expect(failingStorage.deleteFile('key')).rejects.toMatchObject({
    $metadata: { httpStatusCode: 503 },
  });
});

test('rejects when the service does not respond', async () => {
  const silentStorage = await connectToStub(() => {});

  await expect(silentStorage.openFile('key')).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('a repeated copy sends only the files that the bucket lacks', async () => {
  const fileDirectory = mkdtempSync(path.join(directory, 'files-'));
  const disk = createDiskFileStorage(fileDirectory);
  await disk.writeFile('aa-full', Buffer.from('first'));
  await copyFilesToBucket(fileDirectory, storage);
  await disk.writeFile('bb-full', Buffer.from('second'));

  expect(await copyFilesToBucket(fileDirectory, storage)).toEqual({
    copiedCount: 1,
    skippedCount: 1,
  });
  expect(String(await buffer(await storage.openFile('bb-full')))).toBe('second');
});
