import Landmark from 'lucide-react-native/icons/landmark';
import type { MenuItem } from '../../navigation/screen-definition.ts';

export const accountingAdminItems: MenuItem[] = [
  { screen: 'Accounting', titleKey: 'accounting.title', icon: Landmark },
];
