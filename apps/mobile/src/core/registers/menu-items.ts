import BookUser from 'lucide-react-native/icons/book-user';
import FileText from 'lucide-react-native/icons/file-text';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ApartmentMenuItem, GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const registersMenuItems: GroupedMenuItem[] = [
  { group: 'apartments', screen: 'Registers', titleKey: 'registers.title', icon: BookUser },
];

export const registersApartmentItems: ApartmentMenuItem[] = [
  { screen: 'ApartmentHistory', titleKey: 'registers.otherPersons', icon: UsersRound },
  { screen: 'ApartmentRegister', titleKey: 'registers.detailsAndPledges', icon: FileText },
];
