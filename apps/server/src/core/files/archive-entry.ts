import type { ArchiveEntry } from '../../infrastructure/zip-archive.ts';
import type { FileStorage } from '../../integrations/file-storage/file-storage.ts';
import { getStorageKey } from './files.ts';

const MAX_FILE_NAME_LENGTH = 60;

/** The uploader chose `name`, so it must not be able to add a path segment. */
export function createFileEntry(
  fileStorage: FileStorage,
  { id, name }: { id: string; name: string },
): ArchiveEntry {
  const safeName = name.slice(-MAX_FILE_NAME_LENGTH).replace(/[^\p{L}\p{N} .-]/gu, '_');
  return {
    path: `files/${id}-${safeName}`,
    openContent: () => fileStorage.openFile(getStorageKey(id, 'full')),
  };
}
