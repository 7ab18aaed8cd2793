import SquareParking from 'lucide-react-native/icons/square-parking';
import type { ApartmentMenuItem, GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const spacesMenuItems: GroupedMenuItem[] = [
  { group: 'myHome', screen: 'OwnSpaces', titleKey: 'spaces.shortTitle', icon: SquareParking },
  { group: 'property', screen: 'Spaces', titleKey: 'spaces.title', icon: SquareParking },
];

export const spacesApartmentItems: ApartmentMenuItem[] = [
  { screen: 'Spaces', titleKey: 'spaces.title', icon: SquareParking },
];
