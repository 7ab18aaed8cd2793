import { readdir } from 'node:fs/promises';
import type { FileVariant } from '@brf/contract/core/files';
import { deletePostEndpoint, downloadPostFileEndpoint } from '@brf/contract/modules/forum';
import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { runScheduledJob, setServerTime } from '../../../test/clients/control-client.ts';
import {
  TEST_IMAGE,
  TEST_PDF,
  uploadTestDocument,
  uploadTestPhoto,
} from '../../../test/factories/files.ts';
import { createTestPost } from '../../../test/factories/forum.ts';
import { createTestResident } from '../../../test/factories/members.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { deleteUnusedFilesJob } from './jobs.ts';

const server = await setUpTestServer();

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
const HTML = '<!doctype html><p>Text</p>';

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'red' } });
}

async function createEncryptedPdf(passwords: { userPassword?: string; ownerPassword: string }) {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  pdf.encrypt(passwords);
  return pdf.save();
}

async function getStoredMetadata(image: Buffer, variant: FileVariant) {
  const resident = await createTestResident();
  const photo = await uploadTestPhoto(resident, image);
  const post = await createTestPost(resident, { photoIds: [photo.id] });
  const { content } = await resident.apiClient.downloadFile(downloadPostFileEndpoint, {
    postId: post.id,
    fileId: photo.id,
    variant,
  });
  return sharp(content).metadata();
}

async function isOnDisk(fileId: string) {
  const paths = await readdir(server.fileDirectory, { recursive: true });
  return paths.some((path) => path.includes(fileId));
}

test('applies the EXIF orientation', async () => {
  const image = await createImage(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  expect(await getStoredMetadata(image, 'full')).toMatchObject({ width: 20, height: 40 });
});

test('strips the GPS position', async () => {
  const image = await createImage(40, 20)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '59/1 20/1 0/1' } })
    .jpeg()
    .toBuffer();

  expect(await getStoredMetadata(image, 'full')).not.toHaveProperty('exif');
});

test('stores a thumbnail of at most 720 pixels', async () => {
  const image = await createImage(2000, 1000).jpeg().toBuffer();

  expect(await getStoredMetadata(image, 'thumbnail')).toMatchObject({ width: 720, height: 360 });
});

test.each([
  ['SVG', SVG],
  ['HTML', HTML],
  ['an empty file', ''],
  ['a truncated image', TEST_IMAGE.subarray(0, 70)],
])('refuses %s as a photo', async (_kind, content) => {
  await expect(uploadTestPhoto(await createTestResident(), content)).rejects.toMatchObject({
    code: 'PHOTO_INVALID',
  });
});

test.each([
  ['SVG', SVG],
  ['HTML', HTML],
  ['an empty file', ''],
])('refuses %s as a document', async (_kind, content) => {
  await expect(
    uploadTestDocument(await createTestResident(), 'file.pdf', content),
  ).rejects.toMatchObject({ code: 'DOCUMENT_TYPE_UNSUPPORTED' });
});

test('refuses a photo over 50 megapixels', async () => {
  const image = await createImage(8000, 6300).jpeg({ optimiseCoding: false }).toBuffer();

  await expect(uploadTestPhoto(await createTestResident(), image)).rejects.toMatchObject({
    code: 'PHOTO_TOO_MANY_PIXELS',
  });
});

test('refuses a 16-bit photo over 25 megapixels', async () => {
  const image = await createImage(5100, 5000)
    .toColourspace('grey16')
    .png({ compressionLevel: 1 })
    .toBuffer();

  await expect(uploadTestPhoto(await createTestResident(), image)).rejects.toMatchObject({
    code: 'PHOTO_TOO_MANY_PIXELS',
    details: { maxMegapixels: 25 },
  });
});

test('refuses an interlaced photo over 25 megapixels', async () => {
  const image = await createImage(5100, 5000).jpeg({ progressive: true }).toBuffer();

  await expect(uploadTestPhoto(await createTestResident(), image)).rejects.toMatchObject({
    code: 'PHOTO_TOO_MANY_PIXELS',
    details: { maxMegapixels: 25 },
  });
});

test('accepts a JPEG that causes only a decoder warning', async () => {
  const image = await createImage(40, 20).jpeg().toBuffer();
  // A sequential scan must end at coefficient 63, but some cameras write 0.
  const spectralEndIndex = image.indexOf(Buffer.from([0xff, 0xda])) + 12;
  image[spectralEndIndex] = 0;

  expect(await getStoredMetadata(image, 'full')).toMatchObject({ width: 40, height: 20 });
});

test('refuses a truncated JPEG', async () => {
  const image = await createImage(800, 600).jpeg().toBuffer();

  await expect(
    uploadTestPhoto(await createTestResident(), image.subarray(0, image.length / 2)),
  ).rejects.toMatchObject({ code: 'PHOTO_INVALID' });
});

test('accepts a PDF with bytes before its header', async () => {
  const content = Buffer.concat([Buffer.from('\r\n'), TEST_PDF]);

  const file = await uploadTestDocument(await createTestResident(), 'file.pdf', content);

  expect(file.contentType).toBe('application/pdf');
});

test('refuses a PDF that needs a password', async () => {
  const content = await createEncryptedPdf({ userPassword: 'user', ownerPassword: 'owner' });

  await expect(
    uploadTestDocument(await createTestResident(), 'file.pdf', content),
  ).rejects.toMatchObject({ code: 'PDF_PASSWORD_REQUIRED' });
});

test('accepts a PDF that has only usage restrictions', async () => {
  const content = await createEncryptedPdf({ ownerPassword: 'owner' });

  const file = await uploadTestDocument(await createTestResident(), 'file.pdf', content);

  expect(file.contentType).toBe('application/pdf');
});

test("a member cannot attach a neighbour's upload", async () => {
  const resident = await createTestResident();
  const photo = await uploadTestPhoto(await createTestResident(resident.association));

  await expect(createTestPost(resident, { photoIds: [photo.id] })).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});

test.each([
  { time: '2027-02-02T07:00:00Z', expected: true },
  { time: '2027-02-02T09:00:00Z', expected: false },
])(
  'an unattached upload is stored for 24 hours: $time gives $expected',
  async ({ time, expected }) => {
    const photo = await uploadTestPhoto(await createTestResident());
    await setServerTime(time);

    await runScheduledJob(deleteUnusedFilesJob);

    expect(await isOnDisk(photo.id)).toBe(expected);
  },
);

test('an attached file stays on disk', async () => {
  const resident = await createTestResident();
  const photo = await uploadTestPhoto(resident);
  await createTestPost(resident, { photoIds: [photo.id] });
  await setServerTime('2027-03-01T08:00:00Z');

  await runScheduledJob(deleteUnusedFilesJob);

  expect(await isOnDisk(photo.id)).toBe(true);
});

test("a deleted post's file is deleted from disk", async () => {
  const resident = await createTestResident();
  const photo = await uploadTestPhoto(resident);
  const post = await createTestPost(resident, { photoIds: [photo.id] });
  await resident.apiClient.callEndpoint(deletePostEndpoint, { postId: post.id });

  await runScheduledJob(deleteUnusedFilesJob);

  expect(await isOnDisk(photo.id)).toBe(false);
});
