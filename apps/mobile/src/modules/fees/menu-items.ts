import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const feesMenuItems: GroupedMenuItem[] = [
  { group: 'finance', screen: 'Fees', titleKey: 'fees.title', icon: CalendarSync },
];
