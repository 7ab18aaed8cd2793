import Printer from 'lucide-react-native/icons/printer';
import type { GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const deliveryMenuItems: GroupedMenuItem[] = [
  { group: 'information', screen: 'PrintQueue', titleKey: 'delivery.printQueue', icon: Printer },
];
