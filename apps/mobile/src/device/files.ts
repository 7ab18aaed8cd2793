import type { TextResponse } from '@brf/contract/response';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { getDiskName } from './disk-name.ts';

export interface LocalFile {
  uri: string;
  name: string;
  contentType: string;
  sizeBytes: number;
}

interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  file: LocalFile;
  onProgress: (fraction: number) => void;
}

export interface Files {
  /** Posts the file's bytes. It rejects only if no response arrives. */
  uploadFile: (request: UploadRequest) => Promise<TextResponse>;
  /** Streams the response body to a temporary file. */
  saveResponse: (response: Response, name: string) => Promise<LocalFile>;
  shareFile: (file: LocalFile) => Promise<void>;
  /** The operating system can delete a temporary file while the app is not running. */
  hasFile: (uri: string) => boolean;
  /** Stores a temporary file under `key` and returns its new URI. The operating system can delete it when storage is low. */
  persistFile: (key: string, file: LocalFile) => Promise<string>;
  findPersistedFileUri: (key: string) => string | null;
  listPersistedKeys: () => string[];
  deletePersistedFile: (key: string) => void;
  /** Deletes every persisted, downloaded, picked and cached file. */
  eraseFiles: () => Promise<void>;
}

const temporaryDirectory = new Directory(Paths.cache, 'temporary-files');
// iCloud backs up the document directory, but not the cache directory.
const persistedDirectory = new Directory(Paths.cache, 'persisted-files');

export function deleteDirectory(directory: Directory): void {
  if (directory.exists) {
    directory.delete();
  }
}

/** Each file gets a directory of its own, so that it keeps `name` when it is shared. */
function createTemporaryFile(name: string): File {
  const directory = new Directory(temporaryDirectory, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, getDiskName(name));
}

/** Moves a picker's output to the directory that `eraseFiles` deletes. */
export async function adoptFile(
  uri: string,
  name: string,
  contentType: string,
): Promise<LocalFile> {
  const file = createTemporaryFile(name);
  await new File(uri).move(file);
  return { uri: file.uri, name, contentType, sizeBytes: file.size };
}

export const expoFiles: Files = {
  uploadFile: ({ url, headers, file, onProgress }) =>
    new File(file.uri).upload(url, {
      httpMethod: 'POST',
      headers,
      // A background session waits for a connection instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),

  async saveResponse(response, name) {
    const file = createTemporaryFile(name);
    file.create();
    try {
      await response.body?.pipeTo(file.writableStream());
    } catch (error) {
      deleteDirectory(file.parentDirectory);
      throw error;
    }
    return {
      uri: file.uri,
      name,
      contentType: response.headers.get('content-type') ?? '',
      sizeBytes: file.size,
    };
  },

  shareFile: (file) => shareAsync(file.uri, { mimeType: file.contentType, dialogTitle: file.name }),

  hasFile: (uri) => new File(uri).exists,

  async persistFile(key, file) {
    const directory = new Directory(persistedDirectory, key);
    deleteDirectory(directory);
    directory.create({ intermediates: true });
    const persistedFile = new File(directory, getDiskName(file.name));
    await new File(file.uri).move(persistedFile);
    return persistedFile.uri;
  },

  // The URI is never stored, because an iOS update of the app changes its directory.
  findPersistedFileUri(key) {
    const directory = new Directory(persistedDirectory, key);
    return directory.exists ? (directory.list()[0]?.uri ?? null) : null;
  },

  listPersistedKeys: () =>
    persistedDirectory.exists ? persistedDirectory.list().map(({ name }) => name) : [],

  deletePersistedFile: (key) => deleteDirectory(new Directory(persistedDirectory, key)),

  async eraseFiles() {
    deleteDirectory(temporaryDirectory);
    deleteDirectory(persistedDirectory);
    await Image.clearMemoryCache();
    await Image.clearDiskCache();
  },
};
