import { uploadBoardFileEndpoint } from '@brf/contract/core/files';
import {
  createAssociationDocumentEndpoint,
  downloadDocumentEndpoint,
  listDocumentsEndpoint,
} from '@brf/contract/modules/documents';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { createDocumentInput, createTestBoardDocument } from '../../../test/factories/documents.ts';
import {
  createTestAssociation,
  createTestOfficer,
  createTestResident,
} from '../../../test/factories/members.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

const WORKBOOK = await writeXlsxFile([['Budget']]).toBuffer();

test('an auditor who lives elsewhere opens a workbook of the board', async () => {
  const association = await createTestAssociation();
  const { id: documentId } = await createTestBoardDocument(association.admin, WORKBOOK);
  const auditor = await createTestOfficer(association, 'auditor');

  expect(
    (await auditor.apiClient.downloadFile(downloadDocumentEndpoint, { documentId })).content,
  ).toEqual(WORKBOOK);
});

test('a resident cannot open a document of the board', async () => {
  const resident = await createTestResident();
  const { id: documentId } = await createTestBoardDocument(resident.association.admin);

  await expect(
    resident.apiClient.downloadFile(downloadDocumentEndpoint, { documentId }),
  ).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test("a resident cannot list the board's documents", async () => {
  const { apiClient } = await createTestResident();

  await expect(
    apiClient.callEndpoint(listDocumentsEndpoint, { scope: 'board' }),
  ).rejects.toMatchObject({ code: 'FORBIDDEN' });
});

test("the association's binder omits the board's documents", async () => {
  const { admin } = await createTestAssociation();
  await createTestBoardDocument(admin);

  expect(
    (await admin.apiClient.callEndpoint(listDocumentsEndpoint, { scope: 'association' })).items,
  ).toEqual([]);
});

test("a workbook cannot be added to the residents' binder", async () => {
  const { admin } = await createTestAssociation();
  const { id: fileId } = await admin.apiClient.uploadFile(
    uploadBoardFileEndpoint,
    { name: 'budget.xlsx' },
    WORKBOOK,
  );

  await expect(
    admin.apiClient.callEndpoint(
      createAssociationDocumentEndpoint,
      await createDocumentInput(admin, { fileId }),
    ),
  ).rejects.toMatchObject({ code: 'NOT_FOUND' });
});
