import Scale from 'lucide-react-native/icons/scale';
import Tag from 'lucide-react-native/icons/tag';
import type { GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const marketplaceMenuItems: GroupedMenuItem[] = [
  { group: 'neighbourhood', screen: 'Marketplace', titleKey: 'marketplace.title', icon: Tag },
  {
    group: 'moderation',
    screen: 'SaleDisputes',
    titleKey: 'marketplace.disputes.title',
    icon: Scale,
  },
];
