import BookOpen from 'lucide-react-native/icons/book-open';
import FolderKey from 'lucide-react-native/icons/folder-key';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import type { MenuItem } from '../../navigation/screen-definition.ts';

const binderItem: MenuItem = { screen: 'Binder', titleKey: 'documents.title', icon: BookOpen };

export const documentsHomeTiles: MenuItem[] = [binderItem];

export const documentsAdminItems: MenuItem[] = [
  binderItem,
  { screen: 'BoardDocuments', titleKey: 'documents.boardDocuments', icon: FolderKey },
  { screen: 'ApartmentDocuments', titleKey: 'documents.apartmentDocuments', icon: FolderLock },
];
