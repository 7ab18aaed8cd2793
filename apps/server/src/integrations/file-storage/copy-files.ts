import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { processConcurrently } from '../../infrastructure/jobs/process-concurrently.ts';
import type { S3FileStorage } from './s3-file-storage.ts';

/** Copies the disk storage's files, except those that the bucket has with the same size. It deletes nothing. */
export async function copyFilesToBucket(
  directory: string,
  bucket: S3FileStorage,
): Promise<{ copiedCount: number; skippedCount: number }> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile());
  let copiedCount = 0;
  await processConcurrently(files, async ({ parentPath, name: key }) => {
    const filePath = path.join(parentPath, key);
    if ((await bucket.findFileSize(key)) !== (await stat(filePath)).size) {
      await bucket.writeFile(key, createReadStream(filePath));
      copiedCount += 1;
    }
  });
  return { copiedCount, skippedCount: files.length - copiedCount };
}
