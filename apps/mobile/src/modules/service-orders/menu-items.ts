import Sparkles from 'lucide-react-native/icons/sparkles';
import type { GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const serviceOrdersMenuItems: GroupedMenuItem[] = [
  { group: 'neighbourhood', screen: 'Services', titleKey: 'serviceOrders.title', icon: Sparkles },
];
