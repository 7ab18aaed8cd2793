import type { Files, LocalFile } from '../src/device/files.ts';
import type { Pickers } from '../src/device/pickers.ts';

// Object URLs end with the page, so a reload loses every file, persisted or not.
const objectUrls = new Set<string>();

function createLocalFile(blob: Blob, name: string): LocalFile {
  const uri = URL.createObjectURL(blob);
  objectUrls.add(uri);
  return { uri, name, contentType: blob.type, sizeBytes: blob.size };
}

function openFileDialog(contentTypes: string[], maxCount: number): Promise<LocalFile[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: contentTypes.join(','),
      multiple: maxCount > 1,
    });
    input.addEventListener('cancel', () => resolve([]));
    input.addEventListener('change', () =>
      resolve(
        Array.from(input.files ?? [], (file) => createLocalFile(file, file.name)).slice(
          0,
          maxCount,
        ),
      ),
    );
    input.click();
  });
}

export const browserPickers: Pickers = {
  pickPhotos: (_source, maxCount) => openFileDialog(['image/*'], maxCount),
  takePendingPhotos: async () => [],
  pickFile: async (contentTypes) => (await openFileDialog(contentTypes, 1))[0] ?? null,
};

const persistedUrisByKey = new Map<string, string>();

export const browserFiles: Files = {
  async uploadFile({ url, headers, file, onProgress }) {
    const content = await fetch(file.uri);
    const response = await fetch(url, { method: 'POST', headers, body: await content.blob() });
    onProgress(1);
    return { status: response.status, body: await response.text() };
  },
  saveResponse: async (response, name) => createLocalFile(await response.blob(), name),
  async shareFile(file) {
    Object.assign(document.createElement('a'), { href: file.uri, download: file.name }).click();
  },
  hasFile: (uri) => objectUrls.has(uri),
  async persistFile(key, file) {
    persistedUrisByKey.set(key, file.uri);
    return file.uri;
  },
  findPersistedFileUri: (key) => persistedUrisByKey.get(key) ?? null,
  listPersistedKeys: () => [...persistedUrisByKey.keys()],
  deletePersistedFile: (key) => void persistedUrisByKey.delete(key),
  eraseFiles: async () => persistedUrisByKey.clear(),
};
