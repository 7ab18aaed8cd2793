import { access, constants, mkdir, open, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { convertDiskError } from '../../infrastructure/convert-disk-error.ts';
import type { FileStorage } from './file-storage.ts';

/** Creates the directory if it is missing, and throws unless it is writable. */
export async function prepareFileDirectory(rootDirectory: string): Promise<void> {
  try {
    await mkdir(rootDirectory, { recursive: true });
    await access(rootDirectory, constants.W_OK);
  } catch (cause) {
    throw new Error(`FILE_DIRECTORY is not a writable directory: ${rootDirectory}`, { cause });
  }
}

export function createDiskFileStorage(rootDirectory: string): FileStorage {
  function getFilePath(key: string): string {
    // A subdirectory per key prefix keeps each directory small.
    return path.join(rootDirectory, key.slice(0, 2), key);
  }

  return {
    async writeFile(key, content) {
      const filePath = getFilePath(key);
      try {
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(filePath, content, { mode: 0o600, flush: true });
      } catch (cause) {
        throw convertDiskError(cause);
      }
      const { size } = await stat(filePath);
      return { sizeBytes: size };
    },
    async openFile(key) {
      const fileHandle = await open(getFilePath(key));
      return fileHandle.createReadStream();
    },
    deleteFile: (key) => rm(getFilePath(key), { force: true }),
  };
}
