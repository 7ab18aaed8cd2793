import {
  createApartmentDocumentEndpoint,
  createAssociationDocumentEndpoint,
  createBoardDocumentEndpoint,
  createHouseholdDocumentEndpoint,
  deleteDocumentEndpoint,
  downloadDocumentEndpoint,
  getEditableDocumentEndpoint,
  listApartmentDocumentsEndpoint,
  listDocumentFoldersEndpoint,
  listDocumentsEndpoint,
  updateDocumentEndpoint,
} from '@brf/contract/modules/documents';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import {
  createApartmentDocument,
  createAssociationDocument,
  createBoardDocument,
  createHouseholdDocument,
  deleteDocument,
  updateDocument,
} from './documents.ts';
import {
  downloadDocument,
  getEditableDocument,
  listApartmentDocuments,
  listDocumentFolders,
  listDocuments,
} from './read-documents.ts';

export function registerDocumentsRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(listDocumentsEndpoint, ({ actor, input }) =>
    listDocuments(dependencies, actor, input),
  );
  router.registerRoute(listDocumentFoldersEndpoint, ({ actor, input }) =>
    listDocumentFolders(dependencies, actor, input.scope),
  );
  router.registerRoute(listApartmentDocumentsEndpoint, ({ actor, input }) =>
    listApartmentDocuments(dependencies, actor, input),
  );
  router.registerStoredFileRoute(downloadDocumentEndpoint, ({ actor, input }) =>
    downloadDocument(dependencies, actor, input.documentId),
  );
  router.registerRoute(createAssociationDocumentEndpoint, ({ actor, input }) =>
    createAssociationDocument(dependencies, actor, input),
  );
  router.registerRoute(createBoardDocumentEndpoint, ({ actor, input }) =>
    createBoardDocument(dependencies, actor, input),
  );
  router.registerRoute(createApartmentDocumentEndpoint, ({ actor, input }) =>
    createApartmentDocument(dependencies, actor, input),
  );
  router.registerRoute(createHouseholdDocumentEndpoint, ({ actor, input }) =>
    createHouseholdDocument(dependencies, actor, input),
  );
  router.registerRoute(getEditableDocumentEndpoint, ({ actor, input }) =>
    getEditableDocument(dependencies.database, actor, input.documentId),
  );
  router.registerRoute(updateDocumentEndpoint, ({ actor, input }) =>
    updateDocument(dependencies, actor, input),
  );
  router.registerRoute(deleteDocumentEndpoint, ({ actor, input }) =>
    deleteDocument(dependencies, actor, input.documentId),
  );
}
