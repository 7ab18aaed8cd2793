import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const calendarMenuItems: GroupedMenuItem[] = [
  { group: 'neighbourhood', screen: 'Calendar', titleKey: 'calendar.title', icon: CalendarRange },
];
