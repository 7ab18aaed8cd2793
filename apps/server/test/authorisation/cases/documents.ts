import * as documents from '@brf/contract/modules/documents';
import {
  createDocumentInput,
  createTestApartmentDocument,
  createTestBoardDocument,
  createTestHouseholdDocument,
} from '../../factories/documents.ts';
import type { TestResident } from '../../factories/members.ts';
import { defineCase } from '../authorisation-case.ts';

async function createInput(owner: TestResident) {
  const document = await createTestHouseholdDocument(owner);
  return { ...document, documentId: document.id };
}

const resident = { access: 'resident', module: 'documents' } as const;
const reader = { access: 'resident_or_auditor', module: 'documents' } as const;
const admin = { module: 'documents' } as const;
const privateDocument = { ...resident, isPrivate: true, createInput };

export const cases = [
  defineCase(documents.listApartmentDocumentsEndpoint, {
    access: 'manage_content',
    module: 'documents',
    async createInput(owner) {
      await createTestApartmentDocument(owner);
      return { apartmentId: owner.apartment.id };
    },
  }),
  defineCase(documents.listDocumentsEndpoint, reader),
  defineCase(documents.listDocumentFoldersEndpoint, reader),
  defineCase(documents.downloadDocumentEndpoint, { ...privateDocument, ...reader }),
  defineCase(documents.createBoardDocumentEndpoint, {
    ...admin,
    access: 'manage_content',
    createInput: createTestBoardDocument,
  }),
  defineCase(documents.getEditableDocumentEndpoint, privateDocument),
  defineCase(documents.updateDocumentEndpoint, privateDocument),
  defineCase(documents.deleteDocumentEndpoint, privateDocument),
  defineCase(documents.createAssociationDocumentEndpoint, {
    ...admin,
    access: 'manage_content',
    createInput: createDocumentInput,
  }),
  defineCase(documents.createApartmentDocumentEndpoint, {
    ...admin,
    access: 'manage_content',
    createInput: async (owner) => ({
      ...(await createDocumentInput(owner)),
      apartmentId: owner.apartment.id,
    }),
  }),
  defineCase(documents.createHouseholdDocumentEndpoint, {
    ...privateDocument,
    access: 'owner_household',
    createInput: createDocumentInput,
  }),
];
