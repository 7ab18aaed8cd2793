import { readdir } from 'node:fs/promises';

export async function countStoredFiles(fileDirectory: string) {
  const entries = await readdir(fileDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).length;
}
