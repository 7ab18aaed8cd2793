import KeyRound from 'lucide-react-native/icons/key-round';
import type { GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const locksMenuItems: GroupedMenuItem[] = [
  { group: 'everyday', screen: 'Door', titleKey: 'locks.title', icon: KeyRound },
];
