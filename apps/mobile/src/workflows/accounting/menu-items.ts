import Landmark from 'lucide-react-native/icons/landmark';
import type { ApartmentMenuItem, GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const accountingMenuItems: GroupedMenuItem[] = [
  { group: 'finance', screen: 'Accounting', titleKey: 'accounting.title', icon: Landmark },
];

export const accountingApartmentItems: ApartmentMenuItem[] = [
  { screen: 'ApartmentAccounts', titleKey: 'accounting.title', icon: Landmark },
];
