import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { MenuItem } from '../../navigation/screen-definition.ts';

export const bookingsAdminItems: MenuItem[] = [
  { screen: 'AdminResources', titleKey: 'bookings.admin.resources', icon: CalendarDays },
];
