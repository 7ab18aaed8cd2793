import { newDeviceLink } from '@brf/contract/core/accounts';
import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { DevicesScreen, NewDeviceScreen } from './devices-screen.tsx';
import { LanguageScreen } from './language-screen.tsx';
import { MembershipsScreen } from './memberships-screen.tsx';
import { ProfileScreen } from './profile-screen.tsx';

export type AccountsParamList = {
  Memberships: undefined;
  Profile: undefined;
  Language: undefined;
  Devices: undefined;
  NewDevice: { sessionId: string };
};

export const accountsScreens: ScreenDefinitions<AccountsParamList> = {
  Memberships: {
    component: MembershipsScreen,
    titleKey: 'accounts.memberships',
    path: 'memberships',
    access: 'user',
  },
  Profile: {
    component: ProfileScreen,
    titleKey: 'accounts.profile',
    path: 'me/profile',
    access: 'user',
  },
  Language: {
    component: LanguageScreen,
    titleKey: 'accounts.language',
    path: 'me/language',
    access: 'user',
  },
  NewDevice: {
    component: NewDeviceScreen,
    titleKey: 'accounts.newDevice',
    path: newDeviceLink.pattern,
    access: 'user',
  },
  Devices: {
    component: DevicesScreen,
    titleKey: 'accounts.devices',
    path: 'me/devices',
    access: 'user',
  },
};
