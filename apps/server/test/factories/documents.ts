import { randomUUID } from 'node:crypto';
import { uploadBoardFileEndpoint } from '@brf/contract/core/files';
import {
  createApartmentDocumentEndpoint,
  createAssociationDocumentEndpoint,
  createBoardDocumentEndpoint,
  createHouseholdDocumentEndpoint,
  type NewDocument,
} from '@brf/contract/modules/documents';
import { TEST_PDF, uploadTestDocument } from './files.ts';
import type { TestAssociation, TestResident, TestUser } from './members.ts';

/** Uploads a PDF unless `fields` has a file id. */
export async function createDocumentInput(uploader: TestUser, fields: Partial<NewDocument> = {}) {
  return {
    id: randomUUID(),
    title: 'Statutes',
    folder: '',
    staysWithApartment: false,
    ...fields,
    fileId: fields.fileId ?? (await uploadTestDocument(uploader)).id,
  };
}

export async function createTestAssociationDocument(
  { admin }: TestAssociation,
  fields?: Partial<NewDocument>,
) {
  return admin.apiClient.callEndpoint(
    createAssociationDocumentEndpoint,
    await createDocumentInput(admin, fields),
  );
}

/** The association's admin uploads the document to the resident's apartment. */
export async function createTestApartmentDocument(
  { association: { admin }, apartment }: TestResident,
  fields?: Partial<NewDocument>,
) {
  return admin.apiClient.callEndpoint(createApartmentDocumentEndpoint, {
    ...(await createDocumentInput(admin, fields)),
    apartmentId: apartment.id,
  });
}

export async function createTestHouseholdDocument(
  resident: TestResident,
  fields?: Partial<NewDocument>,
) {
  return resident.apiClient.callEndpoint(
    createHouseholdDocumentEndpoint,
    await createDocumentInput(resident, fields),
  );
}

export async function createTestBoardDocument({ apiClient }: TestUser, content: Buffer = TEST_PDF) {
  const file = await apiClient.uploadFile(uploadBoardFileEndpoint, { name: 'budget' }, content);
  const input = {
    id: randomUUID(),
    fileId: file.id,
    title: 'Budget',
    folder: '',
    staysWithApartment: false,
  };
  await apiClient.callEndpoint(createBoardDocumentEndpoint, input);
  return input;
}
