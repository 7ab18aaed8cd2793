import { writeFileSync } from 'node:fs';
import { writeFile, type FileHandle } from 'node:fs/promises';
import PQueue from 'p-queue';
import { expect, onTestFinished, test, vi } from 'vitest';
import { countStoredFiles } from '../../../test/count-stored-files.ts';
import { uploadTestDocument, uploadTestPhoto } from '../../../test/factories/files.ts';
import { createTestPost } from '../../../test/factories/forum.ts';
import { createTestResident } from '../../../test/factories/members.ts';
import { countResults } from '../../../test/results.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

vi.mock('node:fs/promises', { spy: true });

const MEGABYTE = 1024 ** 2;
const { dependencies, fileDirectory } = await setUpTestServer();

const DISK_FULL_ERROR = Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });

/** The next upload is received. Its write to the storage stores a few bytes and then fails with ENOSPC. */
function simulateFullDisk() {
  vi.mocked(writeFile)
    .mockImplementationOnce((spoolFile, content) =>
      (spoolFile as FileHandle).writeFile(content as Buffer),
    )
    .mockImplementationOnce(async (filePath) => {
      writeFileSync(filePath as string, 'partial');
      throw DISK_FULL_ERROR;
    });
  onTestFinished(() => void vi.mocked(writeFile).mockReset());
}

async function createResidentWithStoredBytes(sizeBytes: number) {
  const resident = await createTestResident();
  const { id } = await uploadTestDocument(resident);
  await dependencies.database
    .updateTable('files')
    .set({ sizeBytes })
    .where('id', '=', id)
    .execute();
  return resident;
}

test.each([
  ['photo', uploadTestPhoto],
  ['document', uploadTestDocument],
])('a full disk fails a %s upload and leaves no partial file', async (_kind, uploadFile) => {
  const resident = await createTestResident();
  const fileCount = await countStoredFiles(fileDirectory);
  simulateFullDisk();

  await expect(uploadFile(resident)).rejects.toMatchObject({ code: 'STORAGE_FULL' });
  expect(await countStoredFiles(fileDirectory)).toBe(fileCount);
});

test('a full temporary directory fails an upload with STORAGE_FULL', async () => {
  const resident = await createTestResident();
  vi.mocked(writeFile).mockRejectedValueOnce(DISK_FULL_ERROR);

  await expect(uploadTestPhoto(resident)).rejects.toMatchObject({ code: 'STORAGE_FULL' });
});

test('an earlier photo can be posted while the disk is full', async () => {
  const resident = await createTestResident();
  const photo = await uploadTestPhoto(resident);
  simulateFullDisk();
  await Promise.allSettled([uploadTestPhoto(resident)]);

  const post = await createTestPost(resident, { photoIds: [photo.id] });

  expect(post.photos).toEqual([photo]);
});

test('an account can upload 300 files in an hour', async () => {
  const resident = await createTestResident();

  const queue = new PQueue({ concurrency: 10 });

  const results = await countResults(
    Array.from({ length: 301 }, () =>
      queue.add(() => uploadTestDocument(resident.association.admin)),
    ),
  );

  expect(results).toEqual({ OK: 300, TOO_MANY_ATTEMPTS: 1 });
});

test("refuses an upload that could exceed a resident's 2 GB", async () => {
  const resident = await createResidentWithStoredBytes(2040 * MEGABYTE);

  await expect(uploadTestPhoto(resident)).rejects.toMatchObject({ code: 'STORAGE_LIMIT_REACHED' });
});

test("a neighbour's files do not count against the storage limit", async () => {
  const { association } = await createResidentWithStoredBytes(2040 * MEGABYTE);

  const photo = await uploadTestPhoto(await createTestResident(association));

  expect(photo).toMatchObject({ width: 4, height: 3 });
});
