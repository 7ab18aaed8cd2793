import type { QueryClient } from '@tanstack/react-query';
import type { Files } from '../device/files.ts';
import { getVisibleData } from './visible-data.ts';

const KEY_PREFIX = 'attachment-';
const CHECK_DELAY_MS = 1000;

export function getAttachmentKey(fileId: string): string {
  return KEY_PREFIX + fileId;
}

function deleteOrphanedAttachments(queryClient: QueryClient, files: Files): void {
  const keys = files.listPersistedKeys().filter((key) => key.startsWith(KEY_PREFIX));
  // A corrected record is absent from the cache during its refetch.
  if (keys.length === 0 || queryClient.isFetching() > 0) {
    return;
  }
  const cachedText = JSON.stringify(
    queryClient
      .getQueryCache()
      .getAll()
      .map(({ state }) => getVisibleData(state)),
  );
  keys
    .filter((key) => !cachedText.includes(key.slice(KEY_PREFIX.length)))
    .forEach(files.deletePersistedFile);
}

/** Keeps an opened attachment only while a cached record refers to it. Returns the function that unsubscribes. */
export function deleteAttachmentsWithRecords(queryClient: QueryClient, files: Files): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated') {
      clearTimeout(timer);
      timer = setTimeout(() => deleteOrphanedAttachments(queryClient, files), CHECK_DELAY_MS);
    }
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
