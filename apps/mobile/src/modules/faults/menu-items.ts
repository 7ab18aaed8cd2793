import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ApartmentMenuItem, GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const faultsMenuItems: GroupedMenuItem[] = [
  { group: 'everyday', screen: 'NewFault', titleKey: 'faults.reportShort', icon: Wrench },
  { group: 'myHome', screen: 'Faults', titleKey: 'faults.title', icon: ClipboardList },
  { group: 'property', screen: 'FaultQueue', titleKey: 'faults.queue', icon: ClipboardList },
  { group: 'property', screen: 'Caretakers', titleKey: 'faults.caretakers', icon: HardHat },
];

export const faultsApartmentItems: ApartmentMenuItem[] = [
  { screen: 'ApartmentFaults', titleKey: 'faults.title', icon: Wrench },
];
