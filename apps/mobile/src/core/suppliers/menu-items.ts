import Hammer from 'lucide-react-native/icons/hammer';
import type { MenuItem } from '../../navigation/screen-definition.ts';

export const suppliersAdminItems: MenuItem[] = [
  { screen: 'Suppliers', titleKey: 'suppliers.title', icon: Hammer },
];
