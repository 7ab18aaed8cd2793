import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const eventsMenuItems: GroupedMenuItem[] = [
  { group: 'information', screen: 'Events', titleKey: 'events.title', icon: CalendarRange },
];
