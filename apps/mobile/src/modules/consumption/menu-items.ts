import Coins from 'lucide-react-native/icons/coins';
import Gauge from 'lucide-react-native/icons/gauge';
import Leaf from 'lucide-react-native/icons/leaf';
import type { GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const consumptionMenuItems: GroupedMenuItem[] = [
  { group: 'myHome', screen: 'Consumption', titleKey: 'consumption.title', icon: Leaf },
  {
    group: 'property',
    screen: 'ImportMeterReadings',
    titleKey: 'consumption.importReadings',
    icon: Gauge,
  },
  { group: 'property', screen: 'Tariffs', titleKey: 'consumption.tariffs', icon: Coins },
];
