import type { z } from 'zod';
import type { storageEnvironmentSchema } from './configuration.ts';
import {
  createDiskFileStorage,
  prepareFileDirectory,
} from './integrations/file-storage/disk-file-storage.ts';
import type { FileStorage } from './integrations/file-storage/file-storage.ts';
import type { S3FileStorage } from './integrations/file-storage/s3-file-storage.ts';

type StorageEnvironment = z.output<typeof storageEnvironmentSchema>;

/** Returns null unless a bucket is configured. The SDK is large, so it is loaded only then. */
export async function openBucket(environment: StorageEnvironment): Promise<S3FileStorage | null> {
  const {
    S3_BUCKET: bucket,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = environment;
  if (!bucket || !accessKeyId || !secretAccessKey) {
    return null;
  }
  const { createS3FileStorage } = await import('./integrations/file-storage/s3-file-storage.ts');
  const { S3_ENDPOINT: endpoint, S3_REGION: region } = environment;
  return createS3FileStorage({ endpoint, region, bucket, accessKeyId, secretAccessKey });
}

/** A bucket takes precedence over `FILE_DIRECTORY`. */
export async function openFileStorage(environment: StorageEnvironment): Promise<FileStorage> {
  const { FILE_DIRECTORY: directory = '' } = environment;
  const bucket = await openBucket(environment);
  if (bucket !== null) {
    return bucket;
  }
  await prepareFileDirectory(directory);
  return createDiskFileStorage(directory);
}
