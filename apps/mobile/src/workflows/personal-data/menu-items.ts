import ShieldUser from 'lucide-react-native/icons/shield-user';
import type { MenuItem } from '../../navigation/screen-definition.ts';

export const personalDataSettingsItems: MenuItem[] = [
  { screen: 'Privacy', titleKey: 'personalData.privacy.title', icon: ShieldUser },
];
