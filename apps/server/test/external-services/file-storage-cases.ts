import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import type { FileStorage } from '../../src/integrations/file-storage/file-storage.ts';

/** Defines the behaviour that every `FileStorage` has. */
export function defineFileStorageTests(storage: FileStorage) {
  test.each([
    { title: 'an empty file', content: Buffer.alloc(0) },
    { title: 'a small file', content: randomBytes(100) },
  ])('returns $title unchanged', async ({ content }) => {
    const key = randomUUID();

    expect(await storage.writeFile(key, content)).toEqual({ sizeBytes: content.length });
    expect(await buffer(await storage.openFile(key))).toEqual(content);
  });

  test('stores a stream of unknown length', async () => {
    const key = randomUUID();
    const chunks = Array.from({ length: 12 }, () => randomBytes(1_000_000));

    const { sizeBytes } = await storage.writeFile(key, Readable.from(chunks));

    expect(sizeBytes).toBe(12_000_000);
    expect((await buffer(await storage.openFile(key))).equals(Buffer.concat(chunks))).toBe(true);
  });

  test('rejects with the error of a failing source', async () => {
    async function* generateChunks() {
      yield randomBytes(100);
      throw new Error('Source failed');
    }

    await expect(storage.writeFile(randomUUID(), generateChunks())).rejects.toThrow(
      'Source failed',
    );
  });

  test('cannot open a deleted file', async () => {
    const key = randomUUID();
    await storage.writeFile(key, randomBytes(100));

    await storage.deleteFile(key);

    await expect(storage.openFile(key)).rejects.toThrow(/ENOENT|does not exist/);
  });

  test('accepts the deletion of a missing file', async () => {
    await expect(storage.deleteFile(randomUUID())).resolves.toBeUndefined();
  });
}
