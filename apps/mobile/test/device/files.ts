import { randomUUID } from 'node:crypto';
import type { Files, LocalFile } from '../../src/device/files.ts';
import type { Pickers } from '../../src/device/pickers.ts';

export class FakeFiles implements Files {
  readonly contentsByUri = new Map<string, Buffer>();
  readonly persistedUrisByKey = new Map<string, string>();
  readonly sharedFiles: LocalFile[] = [];

  createFile(name: string, content: Uint8Array | string, contentType = ''): LocalFile {
    const uri = `file:///${randomUUID()}`;
    this.contentsByUri.set(uri, Buffer.from(content));
    return { uri, name, contentType, sizeBytes: Buffer.byteLength(content) };
  }

  uploadFile: Files['uploadFile'] = async ({ url, headers, file, onProgress }) => {
    const response = await fetch(url, {
      method: 'POST',
      headers,
      body: new Uint8Array(this.contentsByUri.get(file.uri) ?? []),
    });
    onProgress(1);
    return { status: response.status, body: await response.text() };
  };

  saveResponse = async (response: Response, name: string) =>
    this.createFile(
      name,
      new Uint8Array(await response.arrayBuffer()),
      response.headers.get('content-type') ?? '',
    );
  shareFile = async (file: LocalFile) => void this.sharedFiles.push(file);
  hasFile = (uri: string) => this.contentsByUri.has(uri);

  persistFile = async (key: string, file: LocalFile) => {
    this.persistedUrisByKey.set(key, file.uri);
    return file.uri;
  };
  findPersistedFileUri = (key: string) => this.persistedUrisByKey.get(key) ?? null;
  listPersistedKeys = () => [...this.persistedUrisByKey.keys()];
  deletePersistedFile = (key: string) => void this.persistedUrisByKey.delete(key);
  eraseFiles = async () => {
    this.contentsByUri.clear();
    this.persistedUrisByKey.clear();
  };
}

/** The files that the next picker call returns. */
export class FakePickers implements Pickers {
  photos: LocalFile[] | 'permission-denied' = [];
  pendingPhotos: LocalFile[] = [];
  file: LocalFile | null = null;

  takePendingPhotos = async () => this.pendingPhotos.splice(0);
  pickPhotos = async () => this.photos;
  pickFile = async () => this.file;
}
