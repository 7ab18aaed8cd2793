import Building from 'lucide-react-native/icons/building';
import type { GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const associationsMenuItems: GroupedMenuItem[] = [
  {
    group: 'settings',
    screen: 'AssociationSettings',
    titleKey: 'associations.settings',
    icon: Building,
  },
];
