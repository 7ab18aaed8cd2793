import Coins from 'lucide-react-native/icons/coins';
import Gauge from 'lucide-react-native/icons/gauge';
import Leaf from 'lucide-react-native/icons/leaf';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const consumptionMenuItems: GroupedMenuItem[] = [
  { group: 'myHome', screen: 'Consumption', titleKey: 'consumption.title', icon: Leaf },
  {
    group: 'property',
    screen: 'ImportMeterReadings',
    titleKey: 'consumption.importReadings',
    icon: Gauge,
  },
  {
    group: 'property',
    screen: 'MeterReadings',
    titleKey: 'consumption.readings',
    icon: ListChecks,
  },
  { group: 'property', screen: 'Tariffs', titleKey: 'consumption.tariffs', icon: Coins },
];
