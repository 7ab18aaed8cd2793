import CreditCard from 'lucide-react-native/icons/credit-card';
import Wallet from 'lucide-react-native/icons/wallet';
import type { MenuItem } from '../../navigation/screen-definition.ts';

export const billingHomeTiles: MenuItem[] = [
  { screen: 'Payments', titleKey: 'billing.title', icon: Wallet },
];

export const billingAdminItems: MenuItem[] = [
  { screen: 'PaymentSettings', titleKey: 'billing.settings.title', icon: CreditCard },
];
