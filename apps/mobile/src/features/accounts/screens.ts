import UserRound from 'lucide-react-native/icons/user-round';
import type { ScreenDefinitions, TabDefinition } from '../../navigation/screen-definition.ts';
import { MeScreen } from './me-screen.tsx';
import { MembershipsScreen } from './memberships-screen.tsx';

export type AccountsParamList = {
  Memberships: undefined;
};

export const meTab: TabDefinition = {
  component: MeScreen,
  titleKey: 'accounts.me',
  icon: UserRound,
  path: 'me',
  access: 'member',
};

export const accountsScreens: ScreenDefinitions<AccountsParamList> = {
  Memberships: {
    component: MembershipsScreen,
    titleKey: 'accounts.memberships',
    path: 'memberships',
    access: 'member',
  },
};
