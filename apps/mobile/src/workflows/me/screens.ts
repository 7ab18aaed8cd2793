import { meLink } from '@brf/contract/core/accounts';
import UserRound from 'lucide-react-native/icons/user-round';
import type { TabDefinition } from '../../navigation/screen-definition.ts';
import { MeScreen } from './me-screen.tsx';

export const meTab: TabDefinition = {
  component: MeScreen,
  titleKey: 'accounts.me',
  icon: UserRound,
  path: meLink.pattern,
  access: 'user',
};
