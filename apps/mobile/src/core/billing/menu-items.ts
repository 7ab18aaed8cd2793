import BellRing from 'lucide-react-native/icons/bell-ring';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Wallet from 'lucide-react-native/icons/wallet';
import type { GroupedMenuItem } from '../../navigation/screen-definition.ts';

export const billingMenuItems: GroupedMenuItem[] = [
  { group: 'myHome', screen: 'Payments', titleKey: 'billing.title', icon: Wallet },
];

export const billingSettingsItems: GroupedMenuItem[] = [
  {
    group: 'finance',
    screen: 'PaymentSettings',
    titleKey: 'billing.settings.title',
    icon: CreditCard,
  },
  { group: 'finance', screen: 'BillingSettings', titleKey: 'billing.rules.title', icon: BellRing },
];
