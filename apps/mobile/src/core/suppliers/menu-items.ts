import Hammer from 'lucide-react-native/icons/hammer';
import type { GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const suppliersMenuItems: GroupedMenuItem[] = [
  { group: 'property', screen: 'Suppliers', titleKey: 'suppliers.title', icon: Hammer },
];
