import BookOpen from 'lucide-react-native/icons/book-open';
import FolderKey from 'lucide-react-native/icons/folder-key';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import type { ApartmentMenuItem, GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const documentsMenuItems: GroupedMenuItem[] = [
  { group: 'myHome', screen: 'Binder', titleKey: 'documents.title', icon: BookOpen },
  { group: 'information', screen: 'Binder', titleKey: 'documents.title', icon: BookOpen },
  {
    group: 'information',
    screen: 'BoardDocuments',
    titleKey: 'documents.boardDocuments',
    icon: FolderKey,
  },
  {
    group: 'information',
    screen: 'ApartmentDocuments',
    titleKey: 'documents.apartmentDocuments',
    icon: FolderLock,
  },
];

export const documentsApartmentItems: ApartmentMenuItem[] = [
  { screen: 'DocumentsFromBoard', titleKey: 'documents.documentsFromBoard', icon: FolderLock },
];
