import Coins from 'lucide-react-native/icons/coins';
import Gauge from 'lucide-react-native/icons/gauge';
import Leaf from 'lucide-react-native/icons/leaf';
import type { MenuItem } from '../../navigation/screen-definition.ts';

export const consumptionHomeTiles: MenuItem[] = [
  { screen: 'Consumption', titleKey: 'consumption.title', icon: Leaf },
];

export const consumptionAdminItems: MenuItem[] = [
  { screen: 'ImportMeterReadings', titleKey: 'consumption.importReadings', icon: Gauge },
  { screen: 'Tariffs', titleKey: 'consumption.tariffs', icon: Coins },
];
