import ToggleRight from 'lucide-react-native/icons/toggle-right';
import type { GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const moduleSettingsMenuItems: GroupedMenuItem[] = [
  { group: 'settings', screen: 'Modules', titleKey: 'moduleSettings.modules', icon: ToggleRight },
];
