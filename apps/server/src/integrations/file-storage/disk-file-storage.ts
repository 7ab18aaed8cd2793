import { mkdir, open, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileStorage } from './file-storage.ts';

export function createDiskFileStorage(rootDirectory: string): FileStorage {
  function getFilePath(key: string): string {
    // A subdirectory per key prefix keeps each directory small.
    return path.join(rootDirectory, key.slice(0, 2), key);
  }

  return {
    async writeFile(key, content) {
      const filePath = getFilePath(key);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, content, { mode: 0o600, flush: true });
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
