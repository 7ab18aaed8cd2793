import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Wrench from 'lucide-react-native/icons/wrench';
import type { MenuItem } from '../../navigation/screen-definition.ts';

const queueItem: MenuItem = { screen: 'FaultQueue', titleKey: 'faults.queue', icon: ClipboardList };

export const faultsHomeTiles: MenuItem[] = [
  { screen: 'Faults', titleKey: 'faults.title', icon: Wrench },
  queueItem,
];

export const faultsAdminItems: MenuItem[] = [
  queueItem,
  { screen: 'Caretakers', titleKey: 'faults.caretakers', icon: HardHat },
];
