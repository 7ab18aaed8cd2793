import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const dutiesMenuItems: GroupedMenuItem[] = [
  { group: 'property', screen: 'Duties', titleKey: 'duties.title', icon: CalendarSync },
];
