import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { uploadDocumentFileEndpoint } from '@brf/contract/core/files';
import { downloadDocumentEndpoint } from '@brf/contract/modules/documents';
import { UPLOAD_CONTENT_TYPE } from '@brf/contract/uploads';
import { parse as parseContentDisposition } from 'content-disposition';
import { expect, test } from 'vitest';
import { countStoredFiles } from '../../../test/count-stored-files.ts';
import { createTestAssociationDocument } from '../../../test/factories/documents.ts';
import { TEST_PDF, uploadTestDocument } from '../../../test/factories/files.ts';
import { createTestAssociation } from '../../../test/factories/members.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

const server = await setUpTestServer();
const association = await createTestAssociation();
const { admin } = association;

const LIMIT_BYTES = 20 * 1024 * 1024;

function createPdf(sizeBytes: number) {
  return Buffer.concat([TEST_PDF, randomBytes(sizeBytes - TEST_PDF.length)]);
}

async function uploadAndDownload(name: string, content: Buffer) {
  const file = await uploadTestDocument(admin, name, content);
  const { id } = await createTestAssociationDocument(association, { fileId: file.id });
  return admin.apiClient.downloadFile(downloadDocumentEndpoint, { documentId: id });
}

/** Sends `content` without a Content-Length header, and leaves the request open. */
function startChunkedUpload(content: Buffer) {
  const upload = request(`${server.urls.serverUrl}${uploadDocumentFileEndpoint.path}?name=a.pdf`, {
    method: 'POST',
    headers: { authorization: `Bearer ${admin.token}`, 'content-type': UPLOAD_CONTENT_TYPE },
  });
  upload.write(content);
  return upload;
}

test('a file of exactly 20 MB downloads unchanged', async () => {
  const pdf = createPdf(LIMIT_BYTES);

  const { content } = await uploadAndDownload('Large.pdf', pdf);

  expect(content.equals(pdf)).toBe(true);
});

test.each(['Årsredovisning 2026 "slutlig".pdf', 'Łukasz; 100%.pdf', 'a\r\nSet-Cookie: b.pdf'])(
  'the name %j is kept',
  async (name) => {
    const { headers } = await uploadAndDownload(name, TEST_PDF);

    const { parameters } = parseContentDisposition(headers.get('content-disposition') ?? '');
    expect(parameters.filename).toBe(name);
  },
);

test.each([
  { code: 'FILE_TOO_LARGE', content: createPdf(LIMIT_BYTES + 1) },
  { code: 'DOCUMENT_TYPE_UNSUPPORTED', content: Buffer.from('<!doctype html>') },
])('$code leaves nothing on disk', async ({ code, content }) => {
  const fileCount = await countStoredFiles(server.fileDirectory);

  await expect(uploadTestDocument(admin, 'a.pdf', content)).rejects.toMatchObject({ code });

  expect(await countStoredFiles(server.fileDirectory)).toBe(fileCount);
});

test('one byte too many without a declared length leaves nothing on disk', async () => {
  const fileCount = await countStoredFiles(server.fileDirectory);

  const [response] = await once(startChunkedUpload(createPdf(LIMIT_BYTES + 1)).end(), 'response');

  expect(await json(response)).toMatchObject({ code: 'FILE_TOO_LARGE' });
  expect(await countStoredFiles(server.fileDirectory)).toBe(fileCount);
});
