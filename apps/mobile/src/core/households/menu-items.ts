import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const householdsMenuItems: GroupedMenuItem[] = [
  {
    group: 'apartments',
    screen: 'Apartments',
    titleKey: 'households.apartments',
    icon: DoorClosed,
  },
];
