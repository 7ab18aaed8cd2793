import { PassThrough, Readable } from 'node:stream';
import { ZipFile } from 'yazl';

export interface ArchiveEntry {
  path: string;
  openContent: () => Promise<Readable>;
}

export function createTextEntry(path: string, text: string): ArchiveEntry {
  return { path, openContent: () => Promise.resolve(Readable.from(Buffer.from(text))) };
}

/** Returns an uncompressed ZIP archive, which can exceed 4 GB. It opens each entry when the reader reaches it. */
export function createZipArchive(entries: ArchiveEntry[]): Readable {
  const archive = new ZipFile();
  const output = archive.outputStream.pipe(new PassThrough());
  let openEntry: Readable | undefined;
  archive.on('error', (error: Error) => output.destroy(error));
  output.on('close', () => openEntry?.destroy());

  for (const { path, openContent } of entries) {
    archive.addReadStreamLazy(path, { compress: false }, (provideStream) => {
      openContent().then(
        (content) => {
          openEntry = content.on('error', (error) => output.destroy(error));
          return output.destroyed ? content.destroy() : provideStream(null, content);
        },
        (error: Error) => output.destroy(error),
      );
    });
  }
  archive.end();
  return output;
}
