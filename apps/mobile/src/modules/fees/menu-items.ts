import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { MenuItem } from '../../navigation/screen-definition.ts';

export const feesAdminItems: MenuItem[] = [
  { screen: 'Fees', titleKey: 'fees.title', icon: CalendarSync },
];
