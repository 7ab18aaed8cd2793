import { apartmentBinderLink, type DocumentScope } from '@brf/contract/modules/documents';
import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import {
  ApartmentBinderScreen,
  ApartmentDocumentsScreen,
  BinderScreen,
  BoardDocumentsScreen,
  DownloadsScreen,
} from './document-list-screens.tsx';
import { DocumentsFromBoardScreen } from './documents-from-board-screen.tsx';
import { EditDocumentScreen } from './edit-document-screen.tsx';
import { NewDocumentScreen } from './new-document-screen.tsx';

export type DocumentsParamList = {
  Binder: undefined;
  ApartmentBinder: undefined;
  BoardDocuments: undefined;
  Downloads: undefined;
  ApartmentDocuments: undefined;
  DocumentsFromBoard: { apartmentId: string };
  NewDocument: { scope: DocumentScope; apartment?: { id: string; apartmentNumber: string } };
  EditDocument: { documentId: string; scope: DocumentScope };
};

export const documentsScreens: ScreenDefinitions<DocumentsParamList> = {
  Binder: {
    component: BinderScreen,
    titleKey: 'documents.title',
    path: 'documents',
    access: 'resident_or_auditor',
    module: 'documents',
  },
  ApartmentBinder: {
    component: ApartmentBinderScreen,
    titleKey: 'documents.title',
    path: apartmentBinderLink.pattern,
    access: 'owner_household',
    module: 'documents',
  },
  BoardDocuments: {
    component: BoardDocumentsScreen,
    titleKey: 'documents.boardDocuments',
    path: 'admin/board-documents',
    access: 'read_board_documents',
    module: 'documents',
  },
  Downloads: {
    component: DownloadsScreen,
    titleKey: 'documents.downloads',
    path: 'documents/downloads',
    access: 'resident_or_auditor',
    module: 'documents',
  },
  ApartmentDocuments: {
    component: ApartmentDocumentsScreen,
    titleKey: 'documents.apartmentDocuments',
    path: 'admin/documents',
    access: 'manage_content',
    module: 'documents',
  },
  DocumentsFromBoard: {
    component: DocumentsFromBoardScreen,
    titleKey: 'documents.documentsFromBoard',
    access: 'manage_content',
    module: 'documents',
  },
  NewDocument: {
    component: NewDocumentScreen,
    titleKey: 'documents.newDocument',
    access: 'resident',
    module: 'documents',
  },
  EditDocument: {
    component: EditDocumentScreen,
    titleKey: 'documents.edit',
    access: 'resident',
    module: 'documents',
  },
};
