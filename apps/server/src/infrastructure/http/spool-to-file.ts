import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { convertDiskError } from '../convert-disk-error.ts';

/**
 * Copies `source` to a temporary file and returns a stream of the copy. The file has no name, so it
 * is deleted when the stream closes or the process ends.
 */
export async function spoolToFile(source: AsyncIterable<Buffer>): Promise<Readable> {
  const filePath = path.join(tmpdir(), `brf-spool-${randomUUID()}`);
  const file = await open(filePath, 'wx+', 0o600);
  try {
    await unlink(filePath);
    await writeFile(file, source);
    return file.createReadStream({ start: 0 });
  } catch (error) {
    await file.close();
    throw convertDiskError(error);
  }
}
