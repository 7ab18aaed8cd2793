import Sparkles from 'lucide-react-native/icons/sparkles';
import type { MenuItem } from '../../navigation/screen-definition.ts';

export const serviceOrdersHomeTiles: MenuItem[] = [
  { screen: 'Services', titleKey: 'serviceOrders.title', icon: Sparkles },
];
