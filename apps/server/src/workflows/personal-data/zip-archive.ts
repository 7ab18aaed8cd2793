import { Zip, ZipPassThrough } from 'fflate';

export interface ArchiveEntry {
  path: string;
  openContent: () => Promise<AsyncIterable<Uint8Array> | Iterable<Uint8Array>>;
}

/** Yields an uncompressed ZIP archive. It reads the entries only as fast as the caller consumes it. */
export async function* generateZipArchive(entries: ArchiveEntry[]): AsyncGenerator<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    outputChunks.push(chunk);
  });

  for (const { path, openContent } of entries) {
    const file = new ZipPassThrough(path);
    archive.add(file);
    for await (const chunk of await openContent()) {
      file.push(chunk);
      yield* outputChunks.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  archive.end();
  yield* outputChunks;
}
