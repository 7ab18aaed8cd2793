import KeyRound from 'lucide-react-native/icons/key-round';
import type { MenuItem } from '../../navigation/screen-definition.ts';

export const locksHomeTiles: MenuItem[] = [
  { screen: 'Door', titleKey: 'locks.title', icon: KeyRound },
];
