import Scale from 'lucide-react-native/icons/scale';
import Tag from 'lucide-react-native/icons/tag';
import type { MenuItem } from '../../navigation/screen-definition.ts';

export const marketplaceHomeTiles: MenuItem[] = [
  { screen: 'Marketplace', titleKey: 'marketplace.title', icon: Tag },
];

export const marketplaceAdminItems: MenuItem[] = [
  { screen: 'SaleDisputes', titleKey: 'marketplace.disputes.title', icon: Scale },
];
