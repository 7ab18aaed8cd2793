import Archive from 'lucide-react-native/icons/archive';
import type { GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const associationDataMenuItems: GroupedMenuItem[] = [
  {
    group: 'settings',
    screen: 'ExportAssociation',
    titleKey: 'associationData.export',
    icon: Archive,
  },
];
