import Landmark from 'lucide-react-native/icons/landmark';
import type { ApartmentMenuItem, MenuItem } from '../../navigation/screen-definition.ts';

export const accountingAdminItems: MenuItem[] = [
  { screen: 'Accounting', titleKey: 'accounting.title', icon: Landmark },
];

export const accountingApartmentItems: ApartmentMenuItem[] = [
  { screen: 'ApartmentAccounts', titleKey: 'accounting.title', icon: Landmark },
];
