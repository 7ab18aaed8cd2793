import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Tablet from 'lucide-react-native/icons/tablet';
import type { GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const bookingsMenuItems: GroupedMenuItem[] = [
  { group: 'everyday', screen: 'Bookings', titleKey: 'bookings.book', icon: CalendarPlus },
  {
    group: 'property',
    screen: 'AdminResources',
    titleKey: 'bookings.admin.resources',
    icon: CalendarDays,
  },
  {
    group: 'property',
    screen: 'WallScreens',
    titleKey: 'bookings.wallScreens.title',
    icon: Tablet,
  },
];
