import Wind from 'lucide-react-native/icons/wind';
import type { GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const inspectionsMenuItems: GroupedMenuItem[] = [
  { group: 'myHome', screen: 'OwnVisits', titleKey: 'inspections.title', icon: Wind },
  { group: 'property', screen: 'Rounds', titleKey: 'inspections.rounds', icon: Wind },
];
